import { StyleSheet, View } from 'react-native';

import type { Notification } from '../../api/generated';
import {
  AppText,
  Card,
  IconBox,
  useIsCompactLayout,
} from '../../components/ui';
import { useTheme } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme';
import { formatTime } from '../../utils/formatTime';
import { getKindPresentation } from '../notifications/notificationKinds';

type Props = { notification: Notification; onPress: () => void };

export function NotificationRow({
  notification: { kind, title, body, occurredAt, readAt },
  onPress,
}: Props) {
  const { colors } = useTheme();
  const isCompact = useIsCompactLayout();
  const { icon, tone } = getKindPresentation(kind);
  const isUnread = readAt === null;
  const time = formatTime(occurredAt);

  return (
    <Card
      aria-label={`${isUnread ? 'Unread. ' : ''}${title}. ${body} ${time}`}
      onPress={onPress}
      style={styles.row}
    >
      <IconBox icon={icon} tone={tone} size={isCompact ? 36 : 44} />
      <View style={styles.texts}>
        <AppText variant={isUnread ? 'cardTitle' : 'bodyMedium'}>
          {title}
        </AppText>
        <AppText variant="secondary">{body}</AppText>
        <AppText
          variant={isUnread ? 'captionStrong' : 'caption'}
          color={isUnread ? 'primary' : 'textSecondary'}
          tabular
        >
          {time}
        </AppText>
      </View>
      {isUnread && (
        <View style={[styles.unreadDot, { backgroundColor: colors.primary }]} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  texts: { flex: 1, gap: spacing.xxs },
  unreadDot: { width: 10, height: 10, marginTop: 6, borderRadius: radii.pill },
});
