import type { PropsWithChildren } from 'react';
import {
  Animated,
  StyleSheet,
  type StyleProp,
  type ViewProps,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, shadows, spacing } from '../../theme';
import { useEntranceProgress } from './useEntranceProgress';

type Props = PropsWithChildren<{
  style: StyleProp<ViewStyle>;
  onLayout?: ViewProps['onLayout'];
}>;

/** A row that slides in at the top of the window, where no footer or keyboard covers it. */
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
          top: insets.top + spacing.xs,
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
