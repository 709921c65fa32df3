import {
  type InfiniteData,
  queryOptions,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import {
  getNotificationPrefs,
  getUnreadCount,
  listNotifications,
  markAllNotificationsRead,
  markNotificationRead,
  type Notification,
  type NotificationPage,
  type NotificationPrefs,
  updateNotificationPrefs,
} from '../api/generated';
import { usePagedQuery } from './usePagedQuery';

const LIST_KEY = ['notifications', 'list'];

export function useNotifications() {
  return usePagedQuery(LIST_KEY, cursor =>
    listNotifications({ query: { cursor } }),
  );
}

/** The unread notification that reports the loss of `applianceId`, if it is on the first page. */
export async function findRemovalNotification(
  applianceId: string,
): Promise<Notification | undefined> {
  const { data } = await listNotifications();
  return data.items.find(
    ({ formerApplianceId, readAt }) =>
      formerApplianceId === applianceId && readAt === null,
  );
}

export function useUnreadCount(): number {
  const { data } = useQuery({
    queryKey: ['notifications', 'unreadCount'],
    queryFn: async () => (await getUnreadCount()).data.count,
  });
  return data ?? 0;
}

export function useRefreshNotifications() {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ queryKey: ['notifications'] });
}

export function useMarkRead() {
  return useMutation({
    mutationFn: (notificationId: string) =>
      markNotificationRead({ path: { notificationId } }),
    onSuccess: useRefreshNotifications(),
  });
}

/** A notification that is newer than the loaded list stays unread. */
export function useMarkAllRead() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn() {
      const list =
        queryClient.getQueryData<InfiniteData<NotificationPage>>(LIST_KEY);
      return markAllNotificationsRead({
        query: { maxSequence: list?.pages[0]?.latestUnreadSequence },
      });
    },
    onSuccess: useRefreshNotifications(),
  });
}

function prefsQueryOptions(applianceId: string) {
  return queryOptions({
    queryKey: ['notificationPrefs', applianceId],
    queryFn: async () =>
      (await getNotificationPrefs({ path: { id: applianceId } })).data,
  });
}

export function useNotificationPrefs(applianceId: string) {
  return useQuery(prefsQueryOptions(applianceId));
}

export function useUpdateNotificationPref(
  applianceId: string,
  key: keyof NotificationPrefs,
) {
  const queryClient = useQueryClient();
  return useMutation({
    // Runs the saves of one appliance in sequence, so the last tap wins.
    scope: { id: `notificationPrefs:${applianceId}` },
    mutationFn: async (value: boolean) =>
      (
        await updateNotificationPrefs({
          path: { id: applianceId },
          body: { [key]: value },
        })
      ).data,
    async onSuccess(prefs) {
      const { queryKey } = prefsQueryOptions(applianceId);
      // A read that started before this save would overwrite it with the old value.
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, prefs);
    },
  });
}
