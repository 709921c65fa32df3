import { beforeEach, describe, expect, it, vi } from 'vitest';
import { sendPasswordReset } from '../src/modules/auth/passwordReset.ts';
import { RATE_LIMITS } from '../src/modules/auth/rateLimits.ts';
import {
  convertToFullWidth,
  CREDENTIALS,
  isSignedIn,
  sendConcurrently,
  sendSignIn,
  signUpUser,
} from './support/accounts.ts';
import { holdLocks, waitForBlockedQuery } from './support/locks.ts';
import { startTestServer } from './support/testServer.ts';

const NEW_PASSWORD = 'battery staple';
const NEW_EMAIL = 'corrected@example.com';
const UNKNOWN_EMAIL = 'unknown@example.com';

let server;
let user;

beforeEach(async () => {
  server = await startTestServer();
  user = await signUpUser(server);
});

function requestReset(email = CREDENTIALS.email) {
  return server.request(null, 'POST', '/auth/password-reset', { email });
}

function readLatestCode() {
  return server.gateways.mailer.sentMessages.at(-1).text.match(/\d{8}/)[0];
}

async function receiveCode() {
  await requestReset();
  await server.runPeriodicTasks();
  return readLatestCode();
}

function confirmReset(code, overrides = {}) {
  const body = {
    email: CREDENTIALS.email,
    code,
    password: NEW_PASSWORD,
    ...overrides,
  };
  return server.request(null, 'POST', '/auth/password-reset/confirm', body);
}

describe('POST /auth/password-reset', () => {
  it('answers a known and an unknown email alike, and mails only the known one afterwards', async () => {
    const responses = [await requestReset(), await requestReset(UNKNOWN_EMAIL)];
    expect(responses).toMatchObject([{ status: 204 }, { status: 204 }]);
    expect(server.gateways.mailer.sentMessages).toEqual([]);

    await server.runPeriodicTasks();

    expect(server.gateways.mailer.sentMessages).toMatchObject([
      { to: CREDENTIALS.email },
    ]);
  });

  it.each([CREDENTIALS.email, UNKNOWN_EMAIL])(
    'is rate limited for %s',
    async email => {
      await sendConcurrently(
        RATE_LIMITS.resetRequestByEmail.maxAttemptCount,
        () => requestReset(email),
      );

      expect((await requestReset(email)).body.code).toBe('rateLimited');
    },
  );

  it('retries a failed delivery', async () => {
    vi.spyOn(server.gateways.mailer, 'sendMail').mockRejectedValueOnce(
      new Error('Connection refused'),
    );
    await requestReset();
    await server.runPeriodicTasks();

    await server.retryJobs();

    expect((await confirmReset(readLatestCode())).status).toBe(200);
  });

  it('mails no code to an address that a concurrent email change replaces', async () => {
    const emailChange = await holdLocks(
      server,
      `update users set email = '${NEW_EMAIL}'`,
    );
    const delivery = sendPasswordReset(server.context, {
      email: CREDENTIALS.email,
    });
    await waitForBlockedQuery(server);

    await emailChange.commit();
    await delivery;

    expect(server.gateways.mailer.sentMessages).toEqual([]);
  });

  it('reports an unconfigured mailer', async () => {
    server.gateways.mailer.isAvailable = false;

    expect(await requestReset()).toMatchObject({
      status: 503,
      body: { code: 'mailUnavailable' },
    });
  });
});

describe('POST /auth/password-reset/confirm', () => {
  it('replaces the password', async () => {
    await confirmReset(await receiveCode());

    expect((await sendSignIn(server)).status).toBe(401);
    expect((await sendSignIn(server, { password: NEW_PASSWORD })).status).toBe(
      200,
    );
  });

  it('replaces all sessions with a new one', async () => {
    const { body } = await confirmReset(await receiveCode());

    expect(body.user).not.toHaveProperty('passwordHash');
    expect(await isSignedIn(server, body)).toBe(true);
    expect(await isSignedIn(server, user)).toBe(false);
  });

  it('accepts a code with spaces and full-width digits', async () => {
    const code = await receiveCode();

    expect(
      (
        await confirmReset(
          ` ${convertToFullWidth(code.slice(0, 4))} ${code.slice(4)}\n`,
        )
      ).status,
    ).toBe(200);
  });

  it('accepts a code once, also for concurrent requests', async () => {
    const code = await receiveCode();

    const responses = await sendConcurrently(3, () => confirmReset(code));

    expect(responses.map(({ status }) => status).sort()).toEqual([
      200, 422, 422,
    ]);
  });

  it('keeps the code valid when the new password is too short', async () => {
    const code = await receiveCode();

    expect((await confirmReset(code, { password: 'short' })).status).toBe(400);
    expect((await confirmReset(code)).status).toBe(200);
  });

  it('refuses a code after 15 minutes', async () => {
    const code = await receiveCode();
    server.clock.advance({ minutes: 15 });

    expect((await confirmReset(code)).body.code).toBe('invalidResetCode');
  });

  it('refuses a code that a newer one replaced', async () => {
    const earlierCode = await receiveCode();
    await receiveCode();

    expect((await confirmReset(earlierCode)).body.code).toBe(
      'invalidResetCode',
    );
  });

  it("refuses another account's code", async () => {
    const otherUser = await signUpUser(server, { email: 'other@example.com' });

    expect(
      (await confirmReset(await receiveCode(), { email: otherUser.email })).body
        .code,
    ).toBe('invalidResetCode');
  });

  it('refuses a code from before a password change', async () => {
    const code = await receiveCode();
    await server.request(user, 'PUT', '/account/password', {
      currentPassword: CREDENTIALS.password,
      newPassword: 'another one',
    });

    expect((await confirmReset(code)).body.code).toBe('invalidResetCode');
  });

  it('refuses a code from before an email change', async () => {
    const code = await receiveCode();
    await server.request(user, 'PUT', '/account/email', {
      email: NEW_EMAIL,
      password: CREDENTIALS.password,
    });

    expect((await confirmReset(code, { email: NEW_EMAIL })).body.code).toBe(
      'invalidResetCode',
    );
  });

  it('refuses the correct code after five wrong ones, until a new code is requested', async () => {
    const code = await receiveCode();
    await sendConcurrently(5, () => confirmReset('0'));

    expect((await confirmReset(code)).body.code).toBe('rateLimited');
    expect((await confirmReset(await receiveCode())).status).toBe(200);
  });
});

it('deletes an expired reset code', async () => {
  await receiveCode();
  server.clock.advance({ minutes: 15 });

  await server.runPeriodicTasks();

  expect(
    await server.database.selectFrom('passwordResets').selectAll().execute(),
  ).toEqual([]);
});
