import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { startSession } from '../../src/modules/auth/service.ts';
import { createNotifications } from '../../src/modules/notifications/service.ts';

export async function listNotifications(server, user) {
  const { body } = await server.request(user, 'GET', '/notifications');
  return body.items;
}

export async function getUnreadCount(server, user) {
  const { body } = await server.request(
    user,
    'GET',
    '/notifications/unread-count',
  );
  return body.count;
}

export function createTestNotification(
  server,
  { applianceId },
  overrides = {},
  transaction = server.database,
) {
  return createNotifications(server.context, transaction, {
    applianceId,
    kind: 'runFinished',
    deduplicationKey: 'event-1',
    title: 'Title',
    body: 'Body.',
    occurredAt: server.clock.now(),
    ...overrides,
  });
}

export async function registerPushToken(server, user, overrides = {}) {
  const pushToken = { platform: 'ios', token: randomUUID(), ...overrides };
  const response = await server.request(user, 'PUT', '/push-token', pushToken);
  expect(response.status).toBe(204);
  return pushToken.token;
}

/** The same user, signed in on another phone. */
export async function addSession(server, user) {
  const { token } = await startSession(
    server.database,
    user,
    server.clock.now(),
  );
  return { ...user, token };
}

/** Runs the due jobs and returns every push sent so far. */
export async function deliverPushes(server) {
  await server.runPeriodicTasks();
  return server.gateways.pushSender.sentMessages;
}

export async function finishRun({ device }, lastRun = {}) {
  await device.startRun();
  return device.endRun(lastRun);
}
