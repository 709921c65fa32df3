import { setTimeout as sleep } from 'node:timers/promises';

import type { PushMessage } from '../../../server/src/gateways/pushSender';

const POLL_INTERVAL_MS = 50;

type PushListener = (message: PushMessage) => void;

export function createPushPoller(listPushes: () => Promise<PushMessage[]>) {
  const listeners = new Set<PushListener>();
  const pollLoops: Promise<void>[] = [];

  async function pollPushes(listener: PushListener) {
    let deliveredCount = 0;
    while (listeners.has(listener)) {
      const pushes = await listPushes();
      if (listeners.has(listener)) {
        pushes.slice(deliveredCount).forEach(message => listener(message));
      }
      deliveredCount = pushes.length;
      await sleep(POLL_INTERVAL_MS);
    }
  }

  return {
    /** Delivers every push of this test, earlier ones too. Returns an unsubscribe function. */
    onPush(listener: PushListener): () => void {
      listeners.add(listener);
      pollLoops.push(pollPushes(listener));
      return () => void listeners.delete(listener);
    },
    /** Resolves when no poll is in flight, so that a reset of the stack cannot fail one. */
    async removePushListeners() {
      listeners.clear();
      await Promise.all(pollLoops);
    },
  };
}
