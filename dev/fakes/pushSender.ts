import type {
  PushMessage,
  PushSender,
} from '../../server/src/gateways/pushSender.ts';

interface DevPushSender extends PushSender {
  sentPushes: PushMessage[];
}

/** Records each push and passes it to `onSend` instead of a relay. */
export function createDevPushSender(
  onSend?: (message: PushMessage) => void,
): DevPushSender {
  const sentPushes: PushMessage[] = [];
  return {
    isAvailable: true,
    sentPushes,
    send(message) {
      sentPushes.push(message);
      onSend?.(message);
      return Promise.resolve('sent');
    },
  };
}
