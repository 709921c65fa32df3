import { beforeEach, describe, expect, it } from 'vitest';
import { createNotifications } from '../src/modules/notifications/service.ts';
import { openEventStream } from './support/eventStream.ts';
import {
  addSharedUser,
  createHousehold,
  createUser,
} from './support/factories.ts';
import { startTestServer } from './support/testServer.ts';

const MEMBER_TABLES = ['notificationPrefs', 'courseHistory', 'notifications'];

let server;
let household;
let sharedUser;

beforeEach(async () => {
  server = await startTestServer();
  household = await createHousehold(server);
  sharedUser = await addSharedUser(server, household);
});

function removeMember(user, requester = household.owner) {
  return server.request(
    requester,
    'DELETE',
    `${household.path}/members/${user.id}`,
  );
}

async function createMemberData(user) {
  const { applianceId, path } = household;
  const now = server.clock.now();
  await server.request(user, 'PUT', `${path}/notification-prefs`, {
    care: false,
  });
  await server.database
    .insertInto('courseHistory')
    .values({
      applianceId,
      userId: user.id,
      courseId: 'standard',
      count: 1,
      lastUsedAt: now,
      lastOptions: {},
    })
    .execute();
  await createNotifications(server.context, server.database, {
    applianceId,
    recipientIds: [user.id],
    kind: 'runFinished',
    deduplicationKey: 'run',
    title: 'Title',
    body: 'Body',
    occurredAt: now,
  });
}

describe('GET /appliances/:id/members', () => {
  it('lists the owner first, without email addresses', async () => {
    const { body } = await server.request(
      sharedUser,
      'GET',
      `${household.path}/members`,
    );

    const joinedAt = server.clock.now().toISOString();
    expect(body).toEqual([
      {
        userId: household.owner.id,
        displayName: 'Owner',
        role: 'owner',
        joinedAt,
      },
      {
        userId: sharedUser.id,
        displayName: 'Shared user',
        role: 'shared',
        joinedAt,
      },
    ]);
  });
});

describe('DELETE /appliances/:id/members/:userId', () => {
  it("ends the member's access at once", async () => {
    expect((await removeMember(sharedUser)).status).toBe(204);

    expect(
      (await server.request(sharedUser, 'GET', `${household.path}/status`))
        .status,
    ).toBe(404);
  });

  it("stops status events on the member's stream at another instance", async () => {
    const peer = await server.startPeer();
    const ownerStream = await openEventStream(peer, household.owner);
    const memberStream = await openEventStream(peer, sharedUser);
    await removeMember(sharedUser);
    await memberStream.waitForEvent({
      type: 'changed',
      resource: 'appliances',
    });

    await household.device.report({ doorClosed: false });

    await ownerStream.waitForEvent({
      type: 'status',
      status: { doorClosed: false },
    });
    expect(
      memberStream.events.filter(event => event.status?.doorClosed === false),
    ).toEqual([]);
  });

  it("deletes only that member's preferences, history and notifications", async () => {
    await createMemberData(household.owner);
    await createMemberData(sharedUser);

    await removeMember(sharedUser);

    for (const table of MEMBER_TABLES) {
      const rows = await server.database
        .selectFrom(table)
        .select('userId')
        .where('applianceId', '=', household.applianceId)
        .execute();
      expect(rows, table).toEqual([{ userId: household.owner.id }]);
    }
  });

  it('lets a shared user leave', async () => {
    await removeMember(sharedUser, sharedUser);

    expect(
      (await server.request(sharedUser, 'GET', '/appliances')).body,
    ).toEqual([]);
  });

  it('does not let a shared user remove the owner', async () => {
    expect((await removeMember(household.owner, sharedUser)).body.code).toBe(
      'ownerOnly',
    );
  });

  it('does not let the owner leave', async () => {
    expect((await removeMember(household.owner)).body.code).toBe(
      'ownerCannotLeave',
    );
  });

  it('answers 404 for a user who is not a member', async () => {
    expect((await removeMember(await createUser(server))).status).toBe(404);
  });
});
