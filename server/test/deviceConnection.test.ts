import { beforeEach, expect, it } from 'vitest';
import { CLOSE_CODES } from '../src/modules/device/protocol.ts';
import { openDeviceSocket } from './support/deviceSocket.ts';
import { createHousehold, getStatus } from './support/factories.ts';
import { holdLocks } from './support/locks.ts';
import { createTestDevice } from './support/testDevice.ts';
import { startTestServer } from './support/testServer.ts';

let server, device;

beforeEach(async () => {
  server = await startTestServer();
  device = await createTestDevice(server);
});

it('welcomes an unregistered device with the server time', async () => {
  expect(await device.connect()).toEqual({
    v: 1,
    type: 'welcome',
    serverTime: '2027-01-11T10:00:00.000Z',
    registrationId: null,
    pairing: null,
  });
});

it.each(['', 'wrong'])(
  'refuses the upgrade with factorySecret %j',
  async factorySecret => {
    await expect(
      openDeviceSocket(server, { ...device, factorySecret }),
    ).rejects.toThrow('401');
  },
);

it('closes the connection when the first message is not a hello', async () => {
  const connection = await openDeviceSocket(server, device);

  connection.send({ type: 'heartbeat' });

  expect(await connection.closeCode).toBe(CLOSE_CODES.protocolViolation);
});

it.each([
  '{',
  '{"v":2,"type":"heartbeat"}',
  '{"v":1,"type":"hello"}',
  '{"v":1,"type":"report"}',
])('closes the connection on the message %s', async text => {
  await device.connect();

  device.connection.socket.send(text);

  expect(await device.connection.closeCode).toBe(CLOSE_CODES.protocolViolation);
});

it('ignores a message type that newer firmware added', async () => {
  await device.connect();

  device.connection.send({ type: 'diagnostics', motorTemperatureC: 41 });

  expect(
    await device.connection.exchange({ type: 'heartbeat' }, 'heartbeat'),
  ).toBeDefined();
});

it.each(['x'.repeat(500), 42])(
  'welcomes a device whose pairingToken is malformed (%#)',
  async pairingToken => {
    const connection = await openDeviceSocket(server, device);

    expect(
      await connection.exchange({ type: 'hello', pairingToken }, 'welcome'),
    ).toMatchObject({ registrationId: null });
  },
);

it('stores the reports that arrived before the device closed the connection', async () => {
  const household = await createHousehold(server);
  const { connection, registrationId } = household.device;
  const locks = await holdLocks(
    server,
    'select from appliance_statuses for update',
  );

  connection.send({
    type: 'report',
    registrationId,
    sequence: 8,
    state: 'running',
  });
  connection.send({
    type: 'report',
    registrationId,
    sequence: 9,
    state: 'finished',
  });
  await household.device.disconnect();
  await locks.commit();

  await expect
    .poll(() => getStatus(server, household))
    .toMatchObject({ state: 'finished', online: false });
});

it('sends no ack and stores nothing when a side effect of the report fails', async () => {
  const household = await createHousehold(server);
  await server.context.pool.query(
    'alter table runs add constraint refuse_all check (false)',
  );

  const report = {
    type: 'report',
    registrationId: household.applianceId,
    sequence: 9,
    state: 'running',
    runId: household.applianceId,
  };
  const ack = await household.device.connection.exchange(report, 'ack');
  await server.context.pool.query(
    'alter table runs drop constraint refuse_all',
  );

  expect(ack).toBeUndefined();
  expect(await getStatus(server, household)).toMatchObject({ state: 'idle' });
});
