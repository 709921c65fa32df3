import type {
  PushMessage,
  PushSender,
} from '../../server/src/gateways/pushSender.ts';

function printPush({ title, body }: PushMessage): void {
  console.log(`[push] ${title}: ${body}`);
}

/** Passes each push to `onSend` instead of a relay. */
export function createDevPushSender(onSend = printPush): PushSender {
  return {
    isConfigured: true,
    send(message) {
      onSend(message);
      return Promise.resolve('sent');
    },
  };
}
