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
import { formatNotificationBody } from '../notifications/formatNotificationBody';
import { getKindPresentation } from '../notifications/notificationKinds';

type Props = { notification: Notification; onPress: () => void };

export function NotificationRow({ notification, onPress }: Props) {
  const { kind, title, occurredAt, readAt } = notification;
  const { colors } = useTheme();
  const isCompact = useIsCompactLayout();
  const { icon, tone } = getKindPresentation(kind);
  const isUnread = readAt === null;
  const body = formatNotificationBody(notification);
  const time = formatTime(occurredAt);

  return (
    <Card
      aria-label={`${isUnread ? 'Unread. ' : ''}${title}. ${body} ${time}`}
      onPress={onPress}
      style={styles.row}
    >
      <IconBox icon={icon} tone={tone} size={isCompact ? 36 : 44} />
      <View style={styles.texts}>
        <View style={styles.heading}>
          <AppText
            variant={isUnread ? 'cardTitle' : 'bodyMedium'}
            style={styles.title}
          >
            {title}
          </AppText>
          {isUnread && (
            <View
              style={[styles.unreadDot, { backgroundColor: colors.primary }]}
            />
          )}
        </View>
        <AppText variant="secondary">{body}</AppText>
        <AppText
          variant={isUnread ? 'captionStrong' : 'caption'}
          color={isUnread ? 'primary' : 'textSecondary'}
          tabular
        >
          {time}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  texts: { flex: 1, gap: spacing.xxs },
  heading: { flexDirection: 'row', gap: spacing.sm },
  title: { flex: 1 },
  unreadDot: { width: 10, height: 10, marginTop: 6, borderRadius: radii.pill },
});
