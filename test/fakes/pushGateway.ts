import { randomUUID } from 'node:crypto';

import type {
  PushGateway,
  PushNotification,
  PushPermission,
  PushReference,
  PushToken,
} from '../../src/services/pushGateway';

export interface FakePushGateway extends PushGateway {
  token: PushToken;
  permission: PushPermission;
  /** The user's answer to the system prompt. */
  promptResult: PushPermission;
  promptCount: number;
  /** Every push that the server sent to this phone. */
  sentPushes: PushNotification[];
  /** Records a push that is addressed to `token` and delivers it to the handlers. */
  send(push: PushNotification & { token: string }): void;
  /** Taps a push. Without a subscriber, it is the push that launches the app. */
  open(reference: PushReference): void;
  rotateToken(): void;
}

const createToken = (): PushToken => ({ platform: 'ios', token: randomUUID() });

function subscribe<Handler>(handlers: Set<Handler>, handler: Handler) {
  handlers.add(handler);
  return () => void handlers.delete(handler);
}

export function createFakePushGateway(
  overrides: Partial<FakePushGateway> = {},
): FakePushGateway {
  const tokenHandlers = new Set<(token: PushToken) => void>();
  const notificationHandlers = new Set<
    (notification: PushNotification) => void
  >();
  const openHandlers = new Set<(reference: PushReference) => void>();
  const launchReferences: PushReference[] = [];

  const gateway: FakePushGateway = {
    token: createToken(),
    permission: 'granted',
    promptResult: 'granted',
    promptCount: 0,
    sentPushes: [],

    getPermission: async () => gateway.permission,
    async requestPermission() {
      if (gateway.permission === 'undetermined') {
        gateway.promptCount += 1;
        gateway.permission = gateway.promptResult;
      }
      return gateway.permission;
    },
    registerToken: async () => gateway.token,
    async unregisterToken() {
      gateway.token = createToken();
    },
    onTokenChange: handler => subscribe(tokenHandlers, handler),
    onNotification: handler => subscribe(notificationHandlers, handler),
    onNotificationOpen(handler) {
      launchReferences.splice(0).forEach(reference => handler(reference));
      return subscribe(openHandlers, handler);
    },

    send(push) {
      if (push.token !== gateway.token.token) return;
      gateway.sentPushes.push(push);
      notificationHandlers.forEach(handler => handler(push));
    },
    open(reference) {
      if (openHandlers.size === 0) launchReferences.push(reference);
      openHandlers.forEach(handler => handler(reference));
    },
    rotateToken() {
      gateway.token = createToken();
      tokenHandlers.forEach(handler => handler(gateway.token));
    },
    ...overrides,
  };
  return gateway;
}
