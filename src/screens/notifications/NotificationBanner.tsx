import { useEffect, useEffectEvent, useMemo } from 'react';
import { PanResponder, StyleSheet, View } from 'react-native';

import {
  AppText,
  IconBox,
  IconButton,
  TopOverlay,
  Touchable,
  useAnnouncement,
  useToastOffset,
} from '../../components/ui';
import { useTheme } from '../../context/ThemeContext';
import type { PushNotification } from '../../services/pushGateway';
import { MIN_TOUCH_TARGET, spacing } from '../../theme';
import { getKindPresentation } from './notificationKinds';

type Props = {
  notification: PushNotification;
  /** Earlier notifications whose banner this one replaced. */
  replacedCount: number;
  onOpen: () => void;
  onDismiss: () => void;
};

const DISPLAY_DURATION_MS = 8000;
const SWIPE_DISTANCE = 10;
const MAX_TEXT_SCALE = 1.4;

/** Takes the place of the system's banner while the app is in the foreground. */
export function NotificationBanner({
  notification: { kind, title, body },
  replacedCount,
  onOpen,
  onDismiss,
}: Props) {
  const { colors, isDark } = useTheme();
  const { icon, tone } = getKindPresentation(kind);
  const updateToastOffset = useToastOffset();
  useAnnouncement(`${title}. ${body}`, { onMount: true });

  const dismiss = useEffectEvent(onDismiss);
  useEffect(() => {
    const timeout = setTimeout(() => dismiss(), DISPLAY_DURATION_MS);
    return () => clearTimeout(timeout);
  }, []);

  const swipeUp = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponderCapture: (_event, { dy }) =>
          dy < -SWIPE_DISTANCE,
        onPanResponderGrant: onDismiss,
      }),
    [onDismiss],
  );

  return (
    <TopOverlay
      onLayout={updateToastOffset}
      style={[
        styles.banner,
        {
          backgroundColor: colors.card,
          // A shadow does not separate the banner from dark cards.
          borderColor: isDark ? colors.borderStrong : colors.border,
        },
      ]}
    >
      <View style={styles.swipeArea} {...swipeUp.panHandlers}>
        <Touchable onPress={onOpen} style={styles.content}>
          <IconBox icon={icon} tone={tone} size={36} />
          <View style={styles.texts}>
            <AppText
              variant="bodyStrong"
              maxFontSizeMultiplier={MAX_TEXT_SCALE}
              style={styles.title}
            >
              {title}
            </AppText>
            <AppText
              variant="secondary"
              numberOfLines={3}
              maxFontSizeMultiplier={MAX_TEXT_SCALE}
            >
              {body}
            </AppText>
            {replacedCount > 0 && (
              <AppText
                variant="captionStrong"
                color="primary"
                maxFontSizeMultiplier={MAX_TEXT_SCALE}
              >
                {`${replacedCount} more in Activity`}
              </AppText>
            )}
          </View>
        </Touchable>
      </View>
      <View style={styles.closeButton}>
        <IconButton
          icon="close"
          label="Dismiss notice"
          color="textSecondary"
          onPress={onDismiss}
        />
      </View>
    </TopOverlay>
  );
}

const styles = StyleSheet.create({
  banner: { borderWidth: 1 },
  swipeArea: { flex: 1 },
  content: { flexDirection: 'row', gap: spacing.md, padding: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
  title: { paddingRight: MIN_TOUCH_TARGET - spacing.md },
  closeButton: { position: 'absolute', top: 0, right: 0 },
});
