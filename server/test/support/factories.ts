import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { startSession } from '../../src/modules/auth/service.ts';
import { createTestDevice } from './testDevice.ts';

/** A signed-in user without a usable password. Tests of passwords sign up through the API. */
export async function createUser(server, overrides = {}) {
  const now = server.clock.now();
  const row = await server.database
    .insertInto('users')
    .values({
      email: `${randomUUID()}@example.com`,
      displayName: 'Owner',
      passwordHash: '',
      createdAt: now,
      ...overrides,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  const { token } = await startSession(server.database, row, now);
  return { ...row, token };
}

/** Connects `device` with a new pairing token of `user`, and returns the pairing. */
export async function pairDevice(server, user, device, hello = {}) {
  const { body: pairing } = await server.request(user, 'POST', '/pairings');
  await device.connect({ pairingToken: pairing.token, ...hello });
  return pairing;
}

/** An owner with a registered appliance that is online, idle and ready for a remote start. */
export async function createHousehold(
  server,
  {
    modelCode = 'SW-DD900',
    timeZone = 'UTC',
    nickname = 'Laundry room',
    owner = undefined,
    device = undefined,
  } = {},
) {
  owner ??= await createUser(server);
  device ??= await createTestDevice(server, modelCode);
  const pairing = await pairDevice(server, owner, device);
  const response = await server.request(owner, 'POST', '/appliances', {
    pairingId: pairing.id,
    nickname,
    timeZone,
  });
  expect(response.status).toBe(201);
  await device.connection.closeCode;
  await device.connect();
  await device.report();
  const applianceId = response.body.id;
  return { owner, device, applianceId, path: `/appliances/${applianceId}` };
}

export async function addSharedUser(server, { applianceId }, overrides = {}) {
  const user = await createUser(server, {
    displayName: 'Shared user',
    ...overrides,
  });
  await server.database
    .insertInto('applianceMembers')
    .values({
      applianceId,
      userId: user.id,
      role: 'shared',
      joinedAt: server.clock.now(),
    })
    .execute();
  return user;
}

export function sendCommand(
  server,
  { path, owner },
  type,
  payload = {},
  { user = owner, idempotencyKey = randomUUID() } = {},
) {
  return server.request(
    user,
    'POST',
    `${path}/commands`,
    { type, payload },
    { 'idempotency-key': idempotencyKey },
  );
}

export async function getStatus(server, { path, owner }) {
  const { body } = await server.request(owner, 'GET', `${path}/status`);
  return body;
}
