import { getErrorMessage } from '../../api/errors';
import type { Appliance } from '../../api/generated';
import { TimeZoneNote } from '../../components/TimeZoneNote';
import { EmptyState, SectionTitle, useToast } from '../../components/ui';
import {
  useMarkAllRead,
  useNotifications,
  useRefreshNotifications,
  useUnreadCount,
} from '../../queries/notifications';
import { PushPermissionBanner } from '../notifications/PushPermissionBanner';
import { useOpenNotification } from '../notifications/useOpenNotification';
import { DayGroupedList } from './DayGroupedList';
import { NotificationRow } from './NotificationRow';

export function NotificationList({ appliance }: { appliance?: Appliance }) {
  const notificationsQuery = useNotifications();
  const refreshNotifications = useRefreshNotifications();
  const openNotification = useOpenNotification();

  return (
    <DayGroupedList
      label="Notices"
      query={notificationsQuery}
      getInstant={notification => notification.occurredAt}
      onRefresh={refreshNotifications}
      renderItem={notification => (
        <NotificationRow
          notification={notification}
          onPress={() =>
            void openNotification({
              ...notification,
              notificationId: notification.id,
            })
          }
        />
      )}
      header={
        <>
          {appliance && <PushPermissionBanner />}
          {appliance && Boolean(notificationsQuery.data?.length) && (
            <TimeZoneNote applianceTimeZone={appliance.timeZone} />
          )}
          <UnreadSummary />
        </>
      }
      emptyState={
        <EmptyState
          illustration="noNotifications"
          title="No notices yet"
          message="When a wash finishes or your washer needs you, it shows up here."
        />
      }
    />
  );
}

function UnreadSummary() {
  const unreadCount = useUnreadCount();
  const markAllRead = useMarkAllRead();
  const showToast = useToast();

  if (unreadCount === 0) return null;
  return (
    <SectionTitle
      title={`${unreadCount} unread`}
      actionLabel="Mark all read"
      isActionPending={markAllRead.isPending}
      onAction={() =>
        markAllRead.mutate(undefined, {
          onError: error => showToast(getErrorMessage(error), 'danger'),
        })
      }
    />
  );
}
