import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { openEventStream } from './support/eventStream.ts';
import { addSharedUser, createHousehold } from './support/factories.ts';
import { waitForBlockedQuery } from './support/locks.ts';
import {
  createTestNotification,
  finishRun,
  getUnreadCount,
  listNotifications,
} from './support/notifications.ts';
import { startTestServer } from './support/testServer.ts';

let server, household, owner, member;

beforeEach(async () => {
  server = await startTestServer();
  household = await createHousehold(server);
  ({ owner } = household);
  member = await addSharedUser(server, household);
  await finishRun(household);
  await finishRun(household);
});

const markAllRead = (query = '') =>
  server.request(owner, 'PUT', `/notifications/read${query}`);

async function getLatestUnreadSequence() {
  const { body } = await server.request(owner, 'GET', '/notifications');
  return body.latestUnreadSequence;
}

describe('marking one notification as read', () => {
  it('leaves the others unread', async () => {
    const [{ id }] = await listNotifications(server, owner);

    await server.request(owner, 'PUT', `/notifications/${id}/read`);

    expect(await listNotifications(server, owner)).toMatchObject([
      { readAt: '2027-01-11T10:00:00.000Z' },
      { readAt: null },
    ]);
    expect(await getUnreadCount(server, owner)).toBe(1);
  });

  it("has no effect on another user's notification", async () => {
    const [{ id }] = await listNotifications(server, owner);

    await server.request(member, 'PUT', `/notifications/${id}/read`);

    expect(await getUnreadCount(server, owner)).toBe(2);
  });
});

describe('marking all notifications as read', () => {
  it("marks the user's and no other member's", async () => {
    await markAllRead();

    expect(await getUnreadCount(server, owner)).toBe(0);
    expect(await getUnreadCount(server, member)).toBe(2);
  });

  it("tells the user's other phones to refetch", async () => {
    const stream = await openEventStream(server, owner);

    await markAllRead();

    await expect
      .poll(() => stream.events)
      .toContainEqual({
        type: 'changed',
        resource: 'notifications',
        applianceId: null,
      });
  });

  it('leaves a later notification of an earlier event unread', async () => {
    await markAllRead();

    await finishRun(household, { endedAt: '2027-01-11T08:00:00Z' });

    expect(await listNotifications(server, owner)).toMatchObject([
      { readAt: '2027-01-11T10:00:00.000Z' },
      { readAt: '2027-01-11T10:00:00.000Z' },
      { readAt: null },
    ]);
  });

  it('leaves a notification after maxSequence unread', async () => {
    const maxSequence = await getLatestUnreadSequence();
    await finishRun(household);

    await markAllRead(`?maxSequence=${maxSequence}`);

    expect(await getUnreadCount(server, owner)).toBe(1);
  });

  it('makes nothing unread again with an outdated maxSequence', async () => {
    const maxSequence = await getLatestUnreadSequence();
    await finishRun(household);
    await markAllRead();

    await markAllRead(`?maxSequence=${maxSequence}`);

    expect(await getUnreadCount(server, owner)).toBe(0);
  });

  it('covers no future notification with a maxSequence that is too high', async () => {
    await markAllRead(`?maxSequence=${Number.MAX_SAFE_INTEGER}`);

    await finishRun(household);

    expect(await getUnreadCount(server, owner)).toBe(1);
  });

  it('leaves notifications unread whose transactions were still open', async () => {
    const firstTransaction = await server.database.startTransaction().execute();
    onTestFinished(async () => {
      if (!firstTransaction.isCommitted) {
        await firstTransaction.rollback().execute();
      }
    });
    await createTestNotification(server, household, {}, firstTransaction);
    const secondTransaction = server.database
      .transaction()
      .execute(transaction =>
        createTestNotification(
          server,
          household,
          { deduplicationKey: 'event-2' },
          transaction,
        ),
      );
    await waitForBlockedQuery(server);

    await markAllRead();
    await firstTransaction.commit().execute();
    await secondTransaction;

    expect(await getUnreadCount(server, owner)).toBe(2);
  });
});
