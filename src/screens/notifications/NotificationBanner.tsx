import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';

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
import { spacing } from '../../theme';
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
  const { icon, tone } = getKindPresentation(kind);
  const updateToastOffset = useToastOffset();
  useAnnouncement(`${title}. ${body}`, { onMount: true });

  const dismiss = useEffectEvent(onDismiss);
  useEffect(() => {
    const timeout = setTimeout(() => dismiss(), DISPLAY_DURATION_MS);
    return () => clearTimeout(timeout);
  }, []);

  return (
    <TopOverlay
      onLayout={updateToastOffset}
      style={[
        styles.banner,
        { backgroundColor: colors.card, borderColor: colors.border },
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
    </TopOverlay>
  );
}

const styles = StyleSheet.create({
  banner: { borderWidth: 1 },
  content: {
    flex: 1,
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.card,
    paddingRight: 0,
  },
  texts: { flex: 1 },
});
