import { beforeEach, describe, expect, it } from 'vitest';
import { MAX_APPLIANCES_PER_USER } from '../src/modules/appliances/service.ts';
import { RATE_LIMITS } from '../src/modules/auth/rateLimits.ts';
import {
  MAX_MEMBER_COUNT,
  MAX_OPEN_INVITATION_COUNT,
} from '../src/modules/members/invitations.ts';
import { convertToFullWidth, sendConcurrently } from './support/accounts.ts';
import { openEventStream } from './support/eventStream.ts';
import {
  addSharedUser,
  createHousehold,
  createUser,
} from './support/factories.ts';
import { startTestServer } from './support/testServer.ts';

let server;
let household;
let invitee;

beforeEach(async () => {
  server = await startTestServer();
  household = await createHousehold(server);
  invitee = await createUser(server);
});

async function createInvitation() {
  return (
    await server.request(
      household.owner,
      'POST',
      `${household.path}/invitations`,
    )
  ).body;
}

async function listInvitations() {
  return (
    await server.request(
      household.owner,
      'GET',
      `${household.path}/invitations`,
    )
  ).body;
}

function revokeInvitation({ id }, { owner, path } = household) {
  return server.request(owner, 'DELETE', `${path}/invitations/${id}`);
}

function acceptInvitation(code, user = invitee) {
  return server.request(user, 'POST', '/invitations/accept', { code });
}

describe('creating an invitation', () => {
  it('returns the code once; the list has only its suffix', async () => {
    const { code, ...invitation } = await createInvitation();

    expect(code).toMatch(/^[A-HJKMNP-Z2-9]{4}-[A-HJKMNP-Z2-9]{4}$/);
    expect(await listInvitations()).toEqual([
      { ...invitation, codeSuffix: code.slice(-2) },
    ]);
  });

  it('keeps the limit on open invitations for concurrent requests', async () => {
    const results = await sendConcurrently(
      MAX_OPEN_INVITATION_COUNT + 2,
      createInvitation,
    );

    expect(
      results.filter(({ code }) => code === 'invitationLimitReached'),
    ).toHaveLength(2);
  });

  it('is refused for a full household', async () => {
    await sendConcurrently(MAX_MEMBER_COUNT - 1, () =>
      addSharedUser(server, household),
    );

    expect((await createInvitation()).code).toBe('memberLimitReached');
  });
});

describe('accepting an invitation', () => {
  it('makes the user a shared member and tells the owner', async () => {
    const stream = await openEventStream(server, household.owner);

    const response = await acceptInvitation((await createInvitation()).code);

    expect(response.body).toEqual({ applianceId: household.applianceId });
    expect(
      (await server.request(invitee, 'GET', '/appliances')).body,
    ).toMatchObject([{ role: 'shared' }]);
    await stream.waitForEvent({ type: 'changed', resource: 'members' });
  });

  it.each([
    ['in lower case', code => code.toLowerCase()],
    ['with spaces', code => ` ${code.replace('-', ' ')}\n`],
    ['without the hyphen', code => code.replace('-', '')],
    ['in full-width characters', convertToFullWidth],
  ])('reads a code typed %s', async (_description, typeCode) => {
    const { code } = await createInvitation();

    expect((await acceptInvitation(typeCode(code))).status).toBe(200);
  });

  it('admits one of several concurrent users', async () => {
    const { code } = await createInvitation();

    const responses = await sendConcurrently(3, async () =>
      acceptInvitation(code, await createUser(server)),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([
      200, 422, 422,
    ]);
  });

  it('refuses a code after 48 hours', async () => {
    const { code } = await createInvitation();
    server.clock.advance({ hours: 48 });

    expect((await acceptInvitation(code)).body.code).toBe('invalidInvitation');
    expect(await listInvitations()).toEqual([]);
  });

  it('refuses a member without consuming the code', async () => {
    const { code } = await createInvitation();

    expect((await acceptInvitation(code, household.owner)).body.code).toBe(
      'alreadyMember',
    );
    expect((await acceptInvitation(code)).status).toBe(200);
  });

  it('keeps the member limit for concurrent users', async () => {
    await sendConcurrently(MAX_MEMBER_COUNT - 2, () =>
      addSharedUser(server, household),
    );
    const invitations = await sendConcurrently(3, createInvitation);

    const responses = await Promise.all(
      invitations.map(async ({ code }) =>
        acceptInvitation(code, await createUser(server)),
      ),
    );

    expect(
      responses.filter(({ body }) => body.code === 'memberLimitReached'),
    ).toHaveLength(2);
  });

  it("keeps the user's appliance limit", async () => {
    for (let index = 0; index < MAX_APPLIANCES_PER_USER; index += 1) {
      await createHousehold(server, { owner: invitee });
    }

    expect(
      (await acceptInvitation((await createInvitation()).code)).body.code,
    ).toBe('applianceLimitReached');
  });

  it('refuses the correct code after too many wrong ones, until the window ends', async () => {
    const { maxAttemptCount, windowMinutes } = RATE_LIMITS.invitationCodeByUser;
    const { code } = await createInvitation();
    await sendConcurrently(maxAttemptCount, () =>
      acceptInvitation('0000-0000'),
    );
    expect((await acceptInvitation(code)).body.code).toBe('rateLimited');

    server.clock.advance({ minutes: windowMinutes });

    expect((await acceptInvitation(code)).status).toBe(200);
  });
});

describe('revoking an invitation', () => {
  it('invalidates the code', async () => {
    const invitation = await createInvitation();

    await revokeInvitation(invitation);

    expect((await acceptInvitation(invitation.code)).body.code).toBe(
      'invalidInvitation',
    );
  });

  it("publishes a change to the owner's other sessions", async () => {
    const invitation = await createInvitation();
    const stream = await openEventStream(server, household.owner);

    await revokeInvitation(invitation);

    await stream.waitForEvent({
      type: 'changed',
      resource: 'members',
      applianceId: household.applianceId,
    });
  });

  it("does not reach another household's invitation", async () => {
    const response = await revokeInvitation(
      await createInvitation(),
      await createHousehold(server),
    );

    expect(response.status).toBe(404);
    expect(await listInvitations()).toHaveLength(1);
  });
});

it('deletes an expired invitation', async () => {
  await createInvitation();
  server.clock.advance({ hours: 48 });

  await server.runPeriodicTasks();

  expect(
    await server.database.selectFrom('invitations').selectAll().execute(),
  ).toEqual([]);
});
