import { expect, it } from 'vitest';
import { createCapturedLog } from './support/capturedLog.ts';
import { createHousehold, pairDevice } from './support/factories.ts';
import { startTestServer } from './support/testServer.ts';

const ACCOUNT = {
  email: 'owner@example.com',
  password: 'correct horse battery',
  displayName: 'Owner',
};

it('logs no password, token, secret or email address', async () => {
  const { lines, logger } = createCapturedLog();
  const server = await startTestServer({ logger });
  const { body: owner } = await server.request(
    null,
    'POST',
    '/auth/sign-up',
    ACCOUNT,
  );
  const { device, path } = await createHousehold(server, { owner });
  const pairing = await pairDevice(server, owner, device);
  const { body: invitation } = await server.request(
    owner,
    'POST',
    `${path}/invitations`,
  );
  await server.request(owner, 'PUT', '/push-token', {
    platform: 'android',
    token: 'push-token-value',
  });
  await server.request(null, 'POST', '/auth/sign-in', {
    ...ACCOUNT,
    password: 'mistyped password',
  });
  await server.request(
    null,
    'POST',
    '/auth/sign-in',
    `{"password":"${ACCOUNT.password}`,
    { 'content-type': 'application/json' },
  );
  await server.request(null, 'GET', `/events?token=${owner.token}`);

  const secrets = [
    ACCOUNT.email,
    ACCOUNT.password,
    'mistyped password',
    owner.token,
    device.factorySecret,
    pairing.token,
    invitation.code,
    'push-token-value',
  ];
  const log = lines.join('');
  expect(log).toContain('/auth/sign-in');
  expect(secrets.filter(secret => log.includes(secret))).toEqual([]);
});

it('omits the row that a database error quotes', async () => {
  const { lines, logger } = createCapturedLog();
  const server = await startTestServer({ logger });
  await server.context.pool.query(
    'alter table users add constraint refuse_all check (false)',
  );

  await server.request(null, 'POST', '/auth/sign-up', ACCOUNT);
  await server.context.pool.query(
    'alter table users drop constraint refuse_all',
  );

  expect(lines.join('')).toContain('refuse_all');
  expect(lines.join('')).not.toContain('$argon2id');
});

it('logs the cause of an error', () => {
  const { lines, logger } = createCapturedLog();

  logger.warn({
    err: new Error('fetch failed', { cause: new Error('ECONNREFUSED') }),
  });

  expect(JSON.parse(lines[0]).err.cause.message).toBe('ECONNREFUSED');
});
