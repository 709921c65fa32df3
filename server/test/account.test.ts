import { beforeEach, describe, expect, it } from 'vitest';
import { RATE_LIMITS } from '../src/modules/auth/rateLimits.ts';
import {
  CREDENTIALS,
  isSignedIn,
  sendConcurrently,
  sendSignIn,
  sendSignUp,
  signUpUser,
} from './support/accounts.ts';
import { openEventStream } from './support/eventStream.ts';
import { addSharedUser, createHousehold } from './support/factories.ts';
import { holdLocks, waitForBlockedQuery } from './support/locks.ts';
import { startTestServer } from './support/testServer.ts';

const NEW_PASSWORD = 'battery staple';
const NEW_EMAIL = 'corrected@example.com';

let server;
let user;

beforeEach(async () => {
  server = await startTestServer();
  user = await signUpUser(server);
});

function changePassword(currentPassword = CREDENTIALS.password) {
  return server.request(user, 'PUT', '/account/password', {
    currentPassword,
    newPassword: NEW_PASSWORD,
  });
}

function changeEmail(overrides = {}) {
  return server.request(user, 'PUT', '/account/email', {
    email: NEW_EMAIL,
    password: CREDENTIALS.password,
    ...overrides,
  });
}

function deleteAccount(password = CREDENTIALS.password) {
  return server.request(user, 'POST', '/account/deletion', { password });
}

describe('GET /account', () => {
  it('returns the user without the password hash', async () => {
    const { body } = await server.request(user, 'GET', '/account');

    expect({ ...body, token: user.token }).toEqual(user);
  });
});

describe('PATCH /account', () => {
  it('changes the display name and nothing else', async () => {
    await server.request(user, 'PATCH', '/account', {
      displayName: ' New name ',
      email: 'other@example.com',
    });

    const { body } = await server.request(user, 'GET', '/account');
    expect(body).toMatchObject({
      displayName: 'New name',
      email: CREDENTIALS.email,
    });
  });

  it('tells other members to refetch the member list', async () => {
    const household = await createHousehold(server, { owner: user });
    const stream = await openEventStream(
      server,
      await addSharedUser(server, household),
    );

    await server.request(user, 'PATCH', '/account', {
      displayName: 'New name',
    });

    await stream.waitForEvent({
      type: 'changed',
      resource: 'members',
      applianceId: household.applianceId,
    });
  });
});

describe('PUT /account/email', () => {
  it('moves sign-in to the normalized address', async () => {
    const { body } = await changeEmail({ email: ' Corrected@Example.com ' });

    expect(body.email).toBe(NEW_EMAIL);
    expect((await sendSignIn(server)).status).toBe(401);
    expect((await sendSignIn(server, { email: NEW_EMAIL })).status).toBe(200);
  });

  it('frees the previous address for a sign-up', async () => {
    await changeEmail();

    expect((await sendSignUp(server)).status).toBe(201);
  });

  it('refuses a wrong password', async () => {
    expect((await changeEmail({ password: 'wrong' })).body.code).toBe(
      'wrongPassword',
    );
    expect((await sendSignIn(server)).status).toBe(200);
  });

  it("refuses another account's address", async () => {
    await signUpUser(server, { email: NEW_EMAIL });

    expect(await changeEmail()).toMatchObject({
      status: 409,
      body: { code: 'emailTaken' },
    });
  });
});

describe('PUT /account/password', () => {
  it('replaces the password', async () => {
    await changePassword();

    expect((await sendSignIn(server)).status).toBe(401);
    expect((await sendSignIn(server, { password: NEW_PASSWORD })).status).toBe(
      200,
    );
  });

  it('revokes other sessions, ends their streams and keeps the calling one', async () => {
    const { body: otherSession } = await sendSignIn(server);
    const stream = await openEventStream(
      await server.startPeer(),
      otherSession,
    );

    await changePassword();

    expect(await isSignedIn(server, user)).toBe(true);
    expect(await isSignedIn(server, otherSession)).toBe(false);
    await expect.poll(() => stream.response.closed).toBe(true);
  });

  it('refuses a wrong current password', async () => {
    expect(await changePassword('wrong')).toMatchObject({
      status: 422,
      body: { code: 'wrongPassword' },
    });
    expect((await sendSignIn(server)).status).toBe(200);
  });

  it('shares a limit on wrong passwords with account deletion', async () => {
    await sendConcurrently(
      RATE_LIMITS.passwordCheckByUser.maxAttemptCount,
      () => deleteAccount('wrong'),
    );

    expect((await changePassword()).body.code).toBe('rateLimited');
  });
});

describe('POST /account/deletion', () => {
  it('revokes the session and frees the email', async () => {
    expect((await deleteAccount()).status).toBe(204);

    expect(await isSignedIn(server, user)).toBe(false);
    expect((await sendSignUp(server)).status).toBe(201);
  });

  it('refuses a wrong password', async () => {
    expect((await deleteAccount('wrong')).body.code).toBe('wrongPassword');
    expect(await isSignedIn(server, user)).toBe(true);
  });

  it('unregisters an owned appliance for all its members', async () => {
    const sharedUser = await addSharedUser(
      server,
      await createHousehold(server, { owner: user }),
    );
    const stream = await openEventStream(server, sharedUser);

    await deleteAccount();

    await stream.waitForEvent({ type: 'changed', resource: 'appliances' });
    expect(
      (await server.request(sharedUser, 'GET', '/appliances')).body,
    ).toEqual([]);
  });

  it('leaves an appliance that the user only shares with its owner', async () => {
    const { owner, path } = await createHousehold(server);
    const { body: invitation } = await server.request(
      owner,
      'POST',
      `${path}/invitations`,
    );
    await server.request(user, 'POST', '/invitations/accept', {
      code: invitation.code,
    });

    await deleteAccount();

    expect(
      (await server.request(owner, 'GET', `${path}/members`)).body,
    ).toMatchObject([{ userId: owner.id }]);
  });
});

it.each([
  ['a password change', changePassword],
  ['an email change', changeEmail],
  ['a deletion', deleteAccount],
])(
  'refuses %s whose password is replaced during its verification',
  async (_description, sendRequest) => {
    const reset = await holdLocks(
      server,
      `update users set password_hash = 'replaced'`,
    );
    const response = sendRequest();
    await waitForBlockedQuery(server);

    await reset.commit();

    expect((await response).body?.code).toBe('wrongPassword');
  },
);
