import type { PropsWithChildren } from 'react';
import {
  Animated,
  StyleSheet,
  type StyleProp,
  type ViewProps,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_HEADER_HEIGHT, radii, shadows, spacing } from '../../theme';
import { useEntranceProgress } from './useEntranceProgress';

type Props = PropsWithChildren<{
  style: StyleProp<ViewStyle>;
  onLayout?: ViewProps['onLayout'];
}>;

/** A row that slides in below the header, clear of its buttons, the footer and the keyboard. */
export function TopOverlay({ style, onLayout, children }: Props) {
  const insets = useSafeAreaInsets();
  const progress = useEntranceProgress();
  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [-24, 0],
  });

  return (
    <Animated.View
      role="status"
      onLayout={onLayout}
      style={[
        styles.overlay,
        {
          top: insets.top + MIN_HEADER_HEIGHT + spacing.sm,
          opacity: progress,
          transform: [{ translateY }],
        },
        style,
      ]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    ...shadows.raised,
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    borderRadius: radii.card,
  },
});
