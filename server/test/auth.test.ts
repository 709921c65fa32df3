import { beforeEach, describe, expect, it } from 'vitest';
import { RATE_LIMITS } from '../src/modules/auth/rateLimits.ts';
import { hashToken } from '../src/utils/tokens.ts';
import {
  CREDENTIALS,
  isSignedIn,
  sendConcurrently,
  sendSignIn,
  sendSignUp,
  signUpUser,
} from './support/accounts.ts';
import { openEventStream } from './support/eventStream.ts';
import { startTestServer } from './support/testServer.ts';

let server;

beforeEach(async () => {
  server = await startTestServer({
    environment: { TRUSTED_PROXIES: '127.0.0.1' },
  });
});

describe('POST /auth/sign-up', () => {
  it('creates a user and a working token', async () => {
    const { status, body } = await sendSignUp(server, {
      email: ' Owner@Example.COM\n',
      displayName: ' Ｊo  🧺 ',
    });

    expect(status).toBe(201);
    expect(body.user).toEqual({
      id: expect.any(String),
      accountId: expect.any(String),
      email: 'owner@example.com',
      displayName: 'Ｊo 🧺',
      createdAt: server.clock.now().toISOString(),
    });
    expect(await isSignedIn(server, body)).toBe(true);
  });

  it('stores only hashes of the password and the token', async () => {
    const { token } = await signUpUser(server);

    const user = await server.database
      .selectFrom('users')
      .selectAll()
      .executeTakeFirstOrThrow();
    const session = await server.database
      .selectFrom('sessions')
      .selectAll()
      .executeTakeFirstOrThrow();
    expect(user.passwordHash).toMatch(/^\$argon2id\$/);
    expect(session.tokenHash).toEqual(hashToken(token));
  });

  it('creates one account for concurrent requests with one email', async () => {
    const responses = await sendConcurrently(3, () => sendSignUp(server));

    expect(responses.map(({ body }) => body.code ?? 'created').sort()).toEqual([
      'created',
      'emailTaken',
      'emailTaken',
    ]);
  });

  it.each([
    ['a password of 7 characters', { password: 'x'.repeat(7) }],
    ['a password of 129 characters', { password: 'x'.repeat(129) }],
    ['an email without a domain', { email: 'owner' }],
    ['two email addresses', { email: 'owner@example.com, other@example.com' }],
    ['a blank name', { displayName: '  ' }],
    ['a NUL character in the name', { displayName: 'A\0B' }],
  ])('refuses %s', async (_description, overrides) => {
    expect(await sendSignUp(server, overrides)).toMatchObject({
      status: 400,
      body: { code: 'invalidRequest' },
    });
  });
});

describe('POST /auth/sign-in', () => {
  it('accepts the email in another case, width and padding', async () => {
    const user = await signUpUser(server);

    const { body } = await sendSignIn(server, {
      email: ' OWNER＠example.com ',
    });

    expect(body.user.id).toBe(user.id);
    expect(await isSignedIn(server, body)).toBe(true);
  });

  it('accepts a password whose accents are composed differently', async () => {
    await signUpUser(server, { password: 'crème brûlée'.normalize('NFC') });

    expect(
      (await sendSignIn(server, { password: 'crème brûlée'.normalize('NFD') }))
        .status,
    ).toBe(200);
  });

  it('answers a wrong password and an unknown email alike', async () => {
    await signUpUser(server);

    const wrongPassword = await sendSignIn(server, {
      password: `${CREDENTIALS.password} `,
    });
    const unknownEmail = await sendSignIn(server, {
      email: 'unknown@example.com',
    });

    expect(wrongPassword).toMatchObject({
      status: 401,
      body: { code: 'invalidCredentials' },
    });
    expect(unknownEmail).toMatchObject({
      status: 401,
      body: wrongPassword.body,
    });
  });
});

describe('sign-in rate limit', () => {
  const { maxAttemptCount, windowMinutes } =
    RATE_LIMITS.signInByEmailAndAddress;

  async function exhaustLimit() {
    await signUpUser(server);
    await sendConcurrently(maxAttemptCount, () =>
      sendSignIn(server, { password: 'wrong' }),
    );
  }

  it('holds for concurrent failures on two instances', async () => {
    const instances = [server, await server.startPeer()];

    const responses = await sendConcurrently(maxAttemptCount + 5, index =>
      sendSignIn(instances[index % 2]),
    );

    expect(responses.filter(({ status }) => status === 401)).toHaveLength(
      maxAttemptCount,
    );
    expect(responses.filter(({ status }) => status === 429)).toHaveLength(5);
  });

  it('refuses the correct password until the window ends', async () => {
    await exhaustLimit();
    expect((await sendSignIn(server)).body.code).toBe('rateLimited');

    server.clock.advance({ minutes: windowMinutes });

    expect((await sendSignIn(server)).status).toBe(200);
  });

  it('does not lock the account for another client address', async () => {
    await exhaustLimit();

    expect(
      (await sendSignIn(server, {}, { 'x-forwarded-for': '192.0.2.1' })).status,
    ).toBe(200);
  });

  it('does not count successful sign-ins', async () => {
    await signUpUser(server);
    await sendConcurrently(maxAttemptCount, () => sendSignIn(server));

    expect((await sendSignIn(server)).status).toBe(200);
  });

  it('deletes its counters after their windows', async () => {
    await exhaustLimit();
    server.clock.advance({ hours: 1 });

    await server.runPeriodicTasks();

    expect(
      await server.database.selectFrom('rateLimits').selectAll().execute(),
    ).toEqual([]);
  });
});

describe('POST /auth/sign-out', () => {
  it('revokes only the calling session', async () => {
    const firstSession = await signUpUser(server);
    const { body: secondSession } = await sendSignIn(server);

    await server.request(firstSession, 'POST', '/auth/sign-out');

    expect(await isSignedIn(server, firstSession)).toBe(false);
    expect(await isSignedIn(server, secondSession)).toBe(true);
  });

  it("ends the session's event stream", async () => {
    const user = await signUpUser(server);
    const stream = await openEventStream(server, user);

    await server.request(user, 'POST', '/auth/sign-out');

    await expect.poll(() => stream.response.closed).toBe(true);
  });
});

describe('session expiry', () => {
  it('keeps a session that is used weekly for a year', async () => {
    const user = await signUpUser(server);

    for (let week = 1; week <= 53; week += 1) {
      server.clock.advance({ weeks: 1 });
      await server.runPeriodicTasks();
      expect(await isSignedIn(server, user), `week ${week}`).toBe(true);
    }
  });

  it.each([
    [89, true],
    [90, false],
  ])(
    'after %i days without use, signed in is %s',
    async (dayCount, isExpectedSignedIn) => {
      const user = await signUpUser(server);

      server.clock.advance({ hours: dayCount * 24 });

      expect(await isSignedIn(server, user)).toBe(isExpectedSignedIn);
    },
  );

  it('deletes an expired session', async () => {
    await signUpUser(server);
    server.clock.advance({ days: 91 });

    await server.runPeriodicTasks();

    expect(
      await server.database.selectFrom('sessions').selectAll().execute(),
    ).toEqual([]);
  });
});
