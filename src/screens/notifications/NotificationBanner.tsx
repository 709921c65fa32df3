import { useEffect, useEffectEvent } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  AppText,
  IconBox,
  IconButton,
  Touchable,
  useAnnouncement,
} from '../../components/ui';
import { useEntranceProgress } from '../../components/ui/useEntranceProgress';
import { useTheme } from '../../context/ThemeContext';
import type { PushNotification } from '../../services/pushGateway';
import { radii, shadows, spacing } from '../../theme';
import { getKindPresentation } from './notificationKinds';

type Props = {
  notification: PushNotification;
  onOpen: () => void;
  onDismiss: () => void;
};

const DISPLAY_DURATION_MS = 8000;

/** Takes the place of the system's banner while the app is in the foreground. */
export function NotificationBanner({
  notification: { kind, title, body },
  onOpen,
  onDismiss,
}: Props) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const progress = useEntranceProgress();
  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [-24, 0],
  });
  const { icon, tone } = getKindPresentation(kind);
  useAnnouncement(`${title}. ${body}`, { onMount: true });

  const dismiss = useEffectEvent(onDismiss);
  useEffect(() => {
    const timeout = setTimeout(() => dismiss(), DISPLAY_DURATION_MS);
    return () => clearTimeout(timeout);
  }, []);

  return (
    <Animated.View
      role="status"
      style={[
        styles.banner,
        {
          top: insets.top + spacing.xs,
          backgroundColor: colors.card,
          borderColor: colors.border,
          opacity: progress,
          transform: [{ translateY }],
        },
      ]}
    >
      <Touchable onPress={onOpen} style={styles.content}>
        <IconBox icon={icon} tone={tone} />
        <View style={styles.texts}>
          <AppText variant="cardTitle" maxFontSizeMultiplier={1.4}>
            {title}
          </AppText>
          <AppText variant="secondary" maxFontSizeMultiplier={1.4}>
            {body}
          </AppText>
        </View>
      </Touchable>
      <IconButton
        icon="close"
        label="Dismiss notice"
        color="textSecondary"
        onPress={onDismiss}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  banner: {
    ...shadows.raised,
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    borderWidth: 1,
    borderRadius: radii.card,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.card,
    paddingRight: 0,
  },
  texts: { flex: 1 },
});
