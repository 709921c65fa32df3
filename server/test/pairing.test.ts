import { beforeEach, describe, expect, it } from 'vitest';
import {
  addSharedUser,
  createHousehold,
  createUser,
  pairDevice,
} from './support/factories.ts';
import { holdLocks, waitForBlockedQuery } from './support/locks.ts';
import { createTestDevice } from './support/testDevice.ts';
import { startTestServer } from './support/testServer.ts';

let server, user, device;

async function createPairing() {
  const { body } = await server.request(user, 'POST', '/pairings');
  return body;
}

async function getPairing({ id }, reader = user) {
  const { body } = await server.request(reader, 'GET', `/pairings/${id}`);
  return body;
}

async function listAppliances(reader) {
  const { body } = await server.request(reader, 'GET', '/appliances');
  return body;
}

function register({ id }, registrant = user) {
  return server.request(registrant, 'POST', '/appliances', {
    pairingId: id,
    nickname: 'Washer',
    timeZone: 'UTC',
  });
}

beforeEach(async () => {
  server = await startTestServer();
  user = await createUser(server);
  device = await createTestDevice(server, 'SW-T300');
});

describe('token', () => {
  it('waits until a device connects', async () => {
    expect(await getPairing(await createPairing())).toMatchObject({
      status: 'waiting',
      modelCode: null,
    });
  });

  it("reports the connected device's own model", async () => {
    const pairing = await pairDevice(server, user, device);

    expect(await getPairing(pairing)).toMatchObject({
      status: 'connected',
      modelCode: 'SW-T300',
    });
  });

  it('expires after 10 minutes', async () => {
    const pairing = await createPairing();
    server.clock.advance({ minutes: 10 });

    expect(await device.connect({ pairingToken: pairing.token })).toMatchObject(
      { pairing: 'invalidToken' },
    );
    expect(await getPairing(pairing)).toMatchObject({ status: 'expired' });
  });

  it('is refused for a second device', async () => {
    const pairing = await pairDevice(server, user, device);
    const secondDevice = await createTestDevice(server);

    expect(
      await secondDevice.connect({ pairingToken: pairing.token }),
    ).toMatchObject({ pairing: 'invalidToken' });
  });

  it('is hidden from other users', async () => {
    expect(
      await getPairing(await createPairing(), await createUser(server)),
    ).toMatchObject({ code: 'notFound' });
  });
});

describe('registration', () => {
  it('makes the user the owner', async () => {
    const response = await register(await pairDevice(server, user, device));

    expect(response.body).toMatchObject({
      role: 'owner',
      modelCode: 'SW-T300',
      family: 'top',
      firmware: '1.0.0',
    });
  });

  it('returns the same appliance when it is repeated', async () => {
    const pairing = await pairDevice(server, user, device);

    const [first, second] = await Promise.all([
      register(pairing),
      register(pairing),
    ]);

    expect(second.body.id).toBe(first.body.id);
    expect(await listAppliances(user)).toHaveLength(1);
  });

  it('is refused before a device has connected', async () => {
    expect((await register(await createPairing())).body.code).toBe(
      'pairingNotConnected',
    );
  });

  it("is refused with another user's pairing", async () => {
    const pairing = await pairDevice(server, user, device);

    expect((await register(pairing, await createUser(server))).body.code).toBe(
      'notFound',
    );
  });

  it('is refused when the pairing is expired while the request waits for its lock', async () => {
    const pairing = await pairDevice(server, user, device);
    const expiry = await holdLocks(
      server,
      `update pairings set expires_at = '2027-01-11T10:00:01Z'`,
    );
    const response = register(pairing);
    await waitForBlockedQuery(server);

    server.clock.advance({ seconds: 1 });
    await expiry.commit();

    expect((await response).body.code).toBe('pairingNotConnected');
  });

  it('is refused after someone else paired the device', async () => {
    const pairing = await pairDevice(server, user, device);
    await pairDevice(server, await createUser(server), device);

    expect((await register(pairing)).body.code).toBe('pairingNotConnected');
  });
});

describe('registered device', () => {
  let household;

  beforeEach(async () => {
    household = await createHousehold(server, { device });
  });

  it('is refused to a user of another household', async () => {
    const pairing = await pairDevice(server, user, device);

    expect(await getPairing(pairing)).toMatchObject({
      status: 'otherHousehold',
      applianceId: null,
    });
    expect((await register(pairing)).body.code).toBe('otherHousehold');
  });

  it('keeps its registration when a member pairs it again', async () => {
    const member = await addSharedUser(server, household);

    const pairing = await pairDevice(server, member, device);

    expect(await getPairing(pairing, member)).toMatchObject({
      status: 'reconnected',
      applianceId: household.applianceId,
    });
  });

  it('is unregistered by a factory reset', async () => {
    await device.connect({ factoryReset: true });

    expect(await listAppliances(household.owner)).toEqual([]);
  });

  it('can be registered by a new owner after a factory reset', async () => {
    const pairing = await pairDevice(server, user, device, {
      factoryReset: true,
    });

    expect((await register(pairing)).status).toBe(201);
  });

  it('keeps the new registration when the hello with the factory reset is repeated', async () => {
    const pairing = await pairDevice(server, user, device, {
      factoryReset: true,
    });
    await register(pairing);

    await device.connect({ factoryReset: true, pairingToken: pairing.token });

    expect(await listAppliances(user)).toHaveLength(1);
  });
});
