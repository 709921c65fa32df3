import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { Notification } from '../../api/generated';
import { useToast } from '../../components/ui';
import { useServices } from '../../context/ServicesContext';
import {
  findRemovalNotification,
  useRefreshNotifications,
} from '../../queries/notifications';
import { usePushTokenRegistration } from '../../queries/push';
import { useServerEvent } from '../../queries/serverEvents';
import { useApplianceRemoval } from '../../queries/useApplianceListSync';
import type { PushNotification } from '../../services/pushGateway';
import { formatDayAndTime } from '../../utils/formatTime';
import { formatNotificationBody } from './formatNotificationBody';
import { NotificationBanner } from './NotificationBanner';
import { useOpenNotification } from './useOpenNotification';
import { usePermissionPrompt } from './usePermissionPrompt';

const LATE_THRESHOLD_MS = 5 * 60_000;

interface BannerState {
  notification: PushNotification;
  replacedCount: number;
}

function toBannerContent(notification: Notification): PushNotification {
  const { id, applianceId, kind, title, occurredAt, createdAt } = notification;
  const body = formatNotificationBody(notification);
  const isLate =
    Date.parse(createdAt) - Date.parse(occurredAt) >= LATE_THRESHOLD_MS;
  return {
    notificationId: id,
    applianceId,
    kind,
    title,
    body: isLate
      ? `${body} This notice is from ${formatDayAndTime(occurredAt)}.`
      : body,
  };
}

/** Registers the phone for pushes, displays notifications in the foreground and handles taps. */
export function NotificationListener() {
  const { pushGateway } = useServices();
  const showToast = useToast();
  const openNotification = useOpenNotification();
  const refreshNotifications = useRefreshNotifications();
  const [banner, setBanner] = useState<BannerState | null>(null);
  const displayedIds = useRef(new Set<string>());
  usePushTokenRegistration();
  usePermissionPrompt();

  // One notification can arrive as a server event, as a push, and again as a retried push.
  function displayOnce(notification: PushNotification): boolean {
    if (displayedIds.current.has(notification.notificationId)) return false;
    displayedIds.current.add(notification.notificationId);
    setBanner(previous => ({
      notification,
      replacedCount: previous ? previous.replacedCount + 1 : 0,
    }));
    return true;
  }

  useServerEvent(event => {
    if (event.type === 'notification' && !event.notification.muted) {
      displayOnce(toBannerContent(event.notification));
    }
  });

  // The app may have missed the event and the push. The user's own action has no notification.
  useApplianceRemoval(async ({ id, nickname }) => {
    const notification = await findRemovalNotification(id).catch(
      () => undefined,
    );
    if (notification) displayOnce(toBannerContent(notification));
    else showToast(`${nickname} is no longer in your account`, 'neutral');
  });

  const handlePush = useEffectEvent((notification: PushNotification) => {
    if (displayOnce(notification)) void refreshNotifications();
  });
  const handleOpen = useEffectEvent(openNotification);
  useEffect(
    () => pushGateway.onNotification(notification => handlePush(notification)),
    [pushGateway],
  );
  useEffect(
    () =>
      pushGateway.onNotificationOpen(reference => void handleOpen(reference)),
    [pushGateway],
  );

  if (!banner) return null;
  return (
    <NotificationBanner
      key={banner.notification.notificationId}
      {...banner}
      onDismiss={() => setBanner(null)}
      onOpen={() => {
        setBanner(null);
        void openNotification(banner.notification);
      }}
    />
  );
}
