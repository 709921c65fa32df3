import PgBoss from 'pg-boss';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { PUSH_QUEUE } from '../src/modules/push/delivery.ts';
import { MAX_PHONES_PER_USER } from '../src/modules/push/repository.ts';
import {
  addSharedUser,
  createHousehold,
  createUser,
} from './support/factories.ts';
import {
  addSession,
  createTestNotification,
  deliverPushes,
  finishRun,
  listNotifications,
  registerPushToken,
} from './support/notifications.ts';
import { startTestServer } from './support/testServer.ts';

let server, household, owner, ownerToken, pushSender;

beforeEach(async () => {
  server = await startTestServer();
  household = await createHousehold(server);
  ({ owner } = household);
  ({ pushSender } = server.gateways);
  ownerToken = await registerPushToken(server, owner);
});

const deliverToTokens = async () =>
  (await deliverPushes(server)).map(({ token }) => token).sort();

describe('push delivery', () => {
  it("sends the notification to each of the user's phones", async () => {
    const secondToken = await registerPushToken(
      server,
      await addSession(server, owner),
      { platform: 'android' },
    );

    await finishRun(household);

    const [{ id, applianceId, kind, title, body }] = await listNotifications(
      server,
      owner,
    );
    const expectedFields = {
      notificationId: id,
      applianceId,
      kind,
      title,
      body,
      channelId: 'runs',
    };
    const pushes = await deliverPushes(server);
    expect(pushes).toHaveLength(2);
    expect(pushes).toContainEqual({
      ...expectedFields,
      platform: 'ios',
      token: ownerToken,
    });
    expect(pushes).toContainEqual({
      ...expectedFields,
      platform: 'android',
      token: secondToken,
    });
  });

  it(`sends to the ${MAX_PHONES_PER_USER} most recently used phones`, async () => {
    server.clock.advance({ seconds: 1 });
    const expectedTokens = [];
    for (let count = 0; count < MAX_PHONES_PER_USER; count += 1) {
      expectedTokens.push(
        await registerPushToken(server, await addSession(server, owner)),
      );
    }

    await finishRun(household);

    expect(await deliverToTokens()).toEqual(expectedTokens.sort());
  });

  it('stores and sends nothing when the transaction rolls back', async () => {
    const transaction = await server.database.startTransaction().execute();
    await createTestNotification(server, household, {}, transaction);
    await transaction.rollback().execute();

    expect(await listNotifications(server, owner)).toEqual([]);
    expect(await deliverPushes(server)).toEqual([]);
  });

  it('sends one push for concurrent requests with the same deduplication key', async () => {
    await Promise.all(
      [1, 2, 3].map(() =>
        server.database
          .transaction()
          .execute(transaction =>
            createTestNotification(server, household, {}, transaction),
          ),
      ),
    );

    expect(await deliverPushes(server)).toHaveLength(1);
  });

  it('retries a failure after a delay, with the same notification id', async () => {
    pushSender.isFailing = true;
    await finishRun(household);
    await server.runPeriodicTasks();
    await server.runPeriodicTasks();
    expect(pushSender.attempts).toHaveLength(1);

    pushSender.isFailing = false;
    await server.retryJobs();

    expect(pushSender.sentMessages).toEqual([pushSender.attempts[0]]);
  });

  it('sends a job that a crashed instance had claimed', async () => {
    await finishRun(household);
    await server.context.pool.query(
      `update pgboss.job set state = 'active', started_on = now() - interval '1 minute' where name = $1`,
      [PUSH_QUEUE.name],
    );
    const peer = await server.startPeer();

    // The step of pg-boss's maintenance timer that releases timed-out jobs.
    await new PgBoss({
      db: { executeSql: text => peer.context.pool.query(text) },
    }).expire();
    await peer.retryJobs();

    expect(pushSender.sentMessages).toMatchObject([{ kind: 'runFinished' }]);
  });

  it('drops the retry of a notification that was read in the meantime', async () => {
    pushSender.isFailing = true;
    await finishRun(household);
    await server.runPeriodicTasks();
    await server.request(owner, 'PUT', '/notifications/read');

    await server.retryJobs();

    expect(pushSender.attempts).toHaveLength(1);
  });

  it('stores the notification and enqueues nothing without a relay', async () => {
    pushSender.isAvailable = false;
    await finishRun(household);

    expect(await listNotifications(server, owner)).toHaveLength(1);
    expect(await deliverPushes(server)).toEqual([]);
  });

  it('logs a warning at start without a relay', async () => {
    pushSender.isAvailable = false;
    const logWarning = vi.spyOn(server.context.logger, 'warn');

    await server.startPeer();

    expect(logWarning).toHaveBeenCalledWith(
      expect.stringContaining('PUSH_RELAY_URL is not set'),
    );
  });

  it("cancels a removed member's queued push", async () => {
    const member = await addSharedUser(server, household);
    const memberToken = await registerPushToken(server, member);
    await finishRun(household);

    await server.request(
      owner,
      'DELETE',
      `${household.path}/members/${member.id}`,
    );

    const pushes = await deliverPushes(server);
    expect(pushes.filter(({ token }) => token === memberToken)).toMatchObject([
      { kind: 'accessLost' },
    ]);
  });
});

describe('toggles', () => {
  it.each([
    ['finished', 'runFinished'],
    ['unloadReminder', 'unloadReminder'],
    ['error', 'applianceError'],
    ['error', 'reservationLost'],
    ['error', 'offlineDuringRun'],
    ['care', 'careDue'],
    ['lowSupply', 'lowSupply'],
  ])(
    'with %s off, %s is stored as muted and pushed to other members only',
    async (toggle, kind) => {
      const memberToken = await registerPushToken(
        server,
        await addSharedUser(server, household),
      );
      await server.request(
        owner,
        'PUT',
        `${household.path}/notification-prefs`,
        { [toggle]: false },
      );

      await createTestNotification(server, household, { kind });

      expect(await listNotifications(server, owner)).toMatchObject([
        { kind, muted: true },
      ]);
      expect(await deliverToTokens()).toEqual([memberToken]);
    },
  );
});

describe('push tokens', () => {
  it('deletes a token that the relay reports as invalid', async () => {
    pushSender.invalidTokens.add(ownerToken);
    await finishRun(household);
    await server.runPeriodicTasks();

    await finishRun(household);
    await server.retryJobs();

    expect(pushSender.attempts).toHaveLength(1);
  });

  it("sends a queued push to the session's replacement token only", async () => {
    await finishRun(household);

    const newToken = await registerPushToken(server, owner);

    expect(await deliverToTokens()).toEqual([newToken]);
  });

  it('cancels a queued push on sign-out', async () => {
    await finishRun(household);

    await server.request(owner, 'POST', '/auth/sign-out');

    expect(await deliverPushes(server)).toEqual([]);
  });

  it("moves a token to another account without the first account's queued push", async () => {
    await finishRun(household);
    const otherHousehold = await createHousehold(server, {
      owner: await createUser(server),
      nickname: 'Cabin',
    });

    await registerPushToken(server, otherHousehold.owner, {
      token: ownerToken,
    });
    await finishRun(otherHousehold);

    expect(await deliverPushes(server)).toMatchObject([
      { token: ownerToken, title: 'Cabin has finished' },
    ]);
  });

  it('keeps one token after concurrent registrations of one session', async () => {
    await Promise.all([1, 2, 3, 4].map(() => registerPushToken(server, owner)));
    await finishRun(household);

    expect(await deliverPushes(server)).toHaveLength(1);
  });

  it.each(['', 'a/b', 'a\0b', 'a'.repeat(1025)])(
    'rejects malformed token %#',
    async token => {
      const response = await server.request(owner, 'PUT', '/push-token', {
        platform: 'ios',
        token,
      });

      expect(response.body.code).toBe('invalidRequest');
    },
  );
});
