import { beforeEach, expect, it } from 'vitest';
import {
  CLOSE_CODES,
  MAX_MESSAGE_BYTES,
  MESSAGE_RATE_LIMIT,
} from '../src/modules/device/protocol.ts';
import { openDeviceSocket } from './support/deviceSocket.ts';
import { createHousehold, getStatus } from './support/factories.ts';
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

it('closes the connection on an oversized message', async () => {
  await device.connect();

  device.connection.send({
    type: 'heartbeat',
    padding: 'x'.repeat(MAX_MESSAGE_BYTES),
  });

  expect(await device.connection.closeCode).toBe(1009);
});

it('closes a flooding connection and keeps serving other devices', async () => {
  const household = await createHousehold(server);
  await device.connect();

  for (let index = 0; index <= MESSAGE_RATE_LIMIT.messageCount; index += 1) {
    device.connection.send({ type: 'heartbeat' });
  }
  await household.device.report({ doorClosed: false });

  expect(await device.connection.closeCode).toBe(CLOSE_CODES.rateLimited);
  expect(await getStatus(server, household)).toMatchObject({
    online: true,
    doorClosed: false,
  });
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
