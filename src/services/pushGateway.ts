import * as Notifications from 'expo-notifications';
import { z } from 'zod';

/** `undetermined`: the system prompt can be shown. `denied`: only the system settings can grant it. */
export type PushPermission = 'granted' | 'undetermined' | 'denied';

const pushTokenSchema = z.object({
  type: z.enum(['ios', 'android']),
  data: z.string(),
});

export interface PushToken {
  platform: 'ios' | 'android';
  token: string;
}

// `kind` is a plain string because a newer server can send kinds that this version does not know.
const pushDataSchema = z.object({
  notificationId: z.string(),
  applianceId: z.string().nullable().default(null),
  kind: z.string(),
});

export type PushReference = z.infer<typeof pushDataSchema>;

export interface PushNotification extends PushReference {
  title: string;
  body: string;
}

type Unsubscribe = () => void;

export interface PushGateway {
  getPermission(): Promise<PushPermission>;
  requestPermission(): Promise<PushPermission>;
  /** Returns the native APNs or FCM token. Needs a network connection, but no permission. */
  registerToken(): Promise<PushToken>;
  /** Stops pushes to this phone and removes the delivered ones. Android needs a network connection. */
  unregisterToken(): Promise<void>;
  onTokenChange(handler: (token: PushToken) => void): Unsubscribe;
  /** Calls `handler` for a push that arrives in the foreground, which the system does not display. */
  onNotification(
    handler: (notification: PushNotification) => void,
  ): Unsubscribe;
  /** Calls `handler` once per tapped push, including the one that launched the app. */
  onNotificationOpen(handler: (reference: PushReference) => void): Unsubscribe;
}

// The server addresses these channels by id.
const ANDROID_CHANNELS: Record<string, Notifications.NotificationChannelInput> =
  {
    runs: {
      name: 'Runs and reservations',
      importance: Notifications.AndroidImportance.HIGH,
    },
    problems: {
      name: 'Problems',
      importance: Notifications.AndroidImportance.HIGH,
    },
    care: {
      name: 'Care reminders',
      importance: Notifications.AndroidImportance.DEFAULT,
    },
    supplies: {
      name: 'Supplies and orders',
      importance: Notifications.AndroidImportance.DEFAULT,
    },
  };

/** Has no effect on iOS. Android 13 and later shows the permission prompt only if a channel exists. */
async function createAndroidChannels(): Promise<void> {
  await Promise.all(
    Object.entries(ANDROID_CHANNELS).map(([channelId, channel]) =>
      Notifications.setNotificationChannelAsync(channelId, channel),
    ),
  );
}

function toPermission(
  status: Notifications.NotificationPermissionsStatus,
): PushPermission {
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'undetermined' : 'denied';
}

function toPushToken(deviceToken: Notifications.DevicePushToken): PushToken {
  const { type, data } = pushTokenSchema.parse(deviceToken);
  return { platform: type, token: data };
}

function parseReference({
  request,
}: Notifications.Notification): PushReference | undefined {
  return pushDataSchema.safeParse(request.content.data).data;
}

export function createPushGateway(): PushGateway {
  return {
    async getPermission() {
      return toPermission(await Notifications.getPermissionsAsync());
    },

    async requestPermission() {
      await createAndroidChannels();
      return toPermission(await Notifications.requestPermissionsAsync());
    },

    async registerToken() {
      await createAndroidChannels();
      return toPushToken(await Notifications.getDevicePushTokenAsync());
    },

    async unregisterToken() {
      await Notifications.dismissAllNotificationsAsync();
      await Notifications.unregisterForNotificationsAsync();
    },

    onTokenChange(handler) {
      const subscription = Notifications.addPushTokenListener(token =>
        handler(toPushToken(token)),
      );
      return () => subscription.remove();
    },

    onNotification(handler) {
      const subscription = Notifications.addNotificationReceivedListener(
        notification => {
          const reference = parseReference(notification);
          const { title, body } = notification.request.content;
          if (reference && title && body)
            handler({ ...reference, title, body });
        },
      );
      return () => subscription.remove();
    },

    onNotificationOpen(handler) {
      const handleResponse = (response: Notifications.NotificationResponse) => {
        // Otherwise the next subscriber, after another sign-in, would receive this tap again.
        Notifications.clearLastNotificationResponse();
        const reference = parseReference(response.notification);
        if (reference) handler(reference);
      };
      const subscription =
        Notifications.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}
