import { z } from 'zod';

type PushPlatform = 'ios' | 'android';

export interface PushMessage {
  platform: PushPlatform;
  token: string;
  /** Identical on every retry, so the phone replaces a duplicate instead of adding it. */
  notificationId: string;
  applianceId: string | null;
  kind: string;
  title: string;
  body: string;
  /** An Android notification channel that the app creates. */
  channelId: string;
}

type PushResult = 'sent' | 'invalidToken';

export interface PushSender {
  readonly isAvailable: boolean;
  /** Rejects on every failure that a retry may resolve. */
  send(message: PushMessage): Promise<PushResult>;
}

export interface PushSenderOptions {
  /** The push endpoint of a gorush relay, including its path. */
  url: string | undefined;
  /** The bundle identifier of the iOS app. */
  iosTopic: string | undefined;
  /** One of the relay's `api.auth.tokens`. */
  accessToken?: string | undefined;
  timeoutMs?: number;
}

const DEFAULT_TIMEOUT_MS = 10_000;
const GORUSH_PLATFORM_CODES = { ios: 1, android: 2 };

// gorush passes on only the error text of APNs and FCM. BadDeviceToken and DeviceTokenNotForTopic
// are excluded: a misconfigured relay returns them for every valid token.
const INVALID_TOKEN_PATTERN =
  /unregistered|notregistered|expiredtoken|requested entity was not found|not a valid FCM registration token/i;

const relayResponseSchema = z.object({
  counts: z.number(),
  logs: z.array(z.object({ type: z.string(), error: z.string() })),
});

function buildRelayNotification(
  message: PushMessage,
  iosTopic: string | undefined,
) {
  const { notificationId, applianceId, kind } = message;
  const commonFields = {
    notif_id: notificationId,
    platform: GORUSH_PLATFORM_CODES[message.platform],
    tokens: [message.token],
    title: message.title,
    message: message.body,
    priority: 'high',
    sound: 'default',
    // expo-notifications exposes the `body` key as `content.data` on both platforms.
    data: { body: { notificationId, applianceId, kind } },
  };
  if (message.platform === 'android') {
    // `topic` must be absent: on Android, gorush treats it as an FCM broadcast topic.
    return {
      ...commonFields,
      android: {
        notification: { channel_id: message.channelId, tag: notificationId },
      },
    };
  }
  return {
    ...commonFields,
    topic: iosTopic,
    push_type: 'alert',
    collapse_id: notificationId,
    'thread-id': applianceId ?? undefined,
  };
}

export function createPushSender({
  url,
  iosTopic,
  accessToken,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: PushSenderOptions): PushSender {
  return {
    isAvailable: url !== undefined,

    async send(message) {
      if (url === undefined) {
        throw new Error('Push relay is unavailable: PUSH_RELAY_URL is not set');
      }
      const response = await fetch(url, {
        method: 'POST',
        headers: {
          'content-type': 'application/json',
          ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        },
        body: JSON.stringify({
          notifications: [buildRelayNotification(message, iosTopic)],
        }),
        redirect: 'error',
        signal: AbortSignal.timeout(timeoutMs),
      });
      if (!response.ok) {
        await response.body?.cancel();
        throw new Error(`Push relay responded with HTTP ${response.status}`);
      }

      const { counts, logs } = relayResponseSchema.parse(await response.json());
      if (counts === 0) {
        throw new Error(`Push relay has platform ${message.platform} disabled`);
      }
      const failure = logs.find(entry => entry.type === 'failed-push');
      if (!failure) {
        return 'sent';
      }
      if (INVALID_TOKEN_PATTERN.test(failure.error)) {
        return 'invalidToken';
      }
      // An APNs transport error quotes the request URL, which contains the token.
      throw new Error(
        `Push relay failed: ${failure.error.replaceAll(message.token, '[token]')}`,
      );
    },
  };
}
