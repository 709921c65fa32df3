import type { PushMessage, PushSender } from '../../src/gateways/pushSender.ts';

export interface FakePushSender extends PushSender {
  isAvailable: boolean;
  /** Every call of `send`, including the failed ones. */
  attempts: PushMessage[];
  sentMessages: PushMessage[];
  invalidTokens: Set<string>;
  /** While true, `send` rejects. */
  isFailing: boolean;
}

export function createFakePushSender(): FakePushSender {
  const sender: FakePushSender = {
    isAvailable: true,
    attempts: [],
    sentMessages: [],
    invalidTokens: new Set(),
    isFailing: false,
    send(message) {
      sender.attempts.push(message);
      if (sender.isFailing) {
        return Promise.reject(new Error('Push relay responded with HTTP 503'));
      }
      if (sender.invalidTokens.has(message.token)) {
        return Promise.resolve('invalidToken');
      }
      sender.sentMessages.push(message);
      return Promise.resolve('sent');
    },
  };
  return sender;
}
