import { beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import {
  createDeviceAuthenticator,
  HANDSHAKE_QUEUE_TIMEOUT_MS,
} from '../src/modules/device/authentication.ts';
import {
  CLOSE_CODES,
  MAX_BUFFERED_BYTES,
  MAX_MESSAGE_BYTES,
  MAX_PENDING_MESSAGE_COUNT,
  MESSAGE_RATE_LIMIT,
} from '../src/modules/device/protocol.ts';
import { openDeviceSocket } from './support/deviceSocket.ts';
import { createHousehold, getStatus } from './support/factories.ts';
import { holdLocks, waitForBlockedQuery } from './support/locks.ts';
import { createTestDevice } from './support/testDevice.ts';
import { startTestServer } from './support/testServer.ts';

let server, device;

beforeEach(async () => {
  server = await startTestServer();
  device = await createTestDevice(server);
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

it('closes a connection with too many messages waiting for the database', async () => {
  const { applianceId: registrationId } = await createHousehold(server, {
    device,
  });
  await holdLocks(server, 'select from appliance_statuses for update');

  for (let index = 0; index <= MAX_PENDING_MESSAGE_COUNT; index += 1) {
    device.connection.send({
      type: 'report',
      registrationId,
      sequence: 10 + index,
    });
  }

  expect(await device.connection.closeCode).toBe(CLOSE_CODES.rateLimited);
});

it('closes a connection that does not read its replies', async () => {
  await device.connect();
  const [serverSocket] = server.app.websocketServer.clients;
  vi.spyOn(serverSocket, 'bufferedAmount', 'get').mockReturnValue(
    MAX_BUFFERED_BYTES + 1,
  );

  device.connection.send({ type: 'heartbeat' });

  expect(await device.connection.closeCode).toBe(CLOSE_CODES.rateLimited);
});

it("stores a connected device's report while handshakes are queued", async () => {
  const household = await createHousehold(server);
  const locks = await holdLocks(server, 'lock table devices');
  const handshakes = Promise.allSettled(
    Array.from({ length: 30 }, () =>
      openDeviceSocket(server, { ...device, factorySecret: 'wrong' }),
    ),
  );
  await waitForBlockedQuery(server);

  await household.device.report({ doorClosed: false });

  expect(await getStatus(server, household)).toMatchObject({
    doorClosed: false,
  });
  await locks.commit();
  await handshakes;
});

it('refuses a handshake that was queued for longer than the timeout', async () => {
  const authenticateDevice = createDeviceAuthenticator(server.context);
  const credentials = btoa(`${device.serialNumber}:${device.factorySecret}`);
  const locks = await holdLocks(server, 'lock table devices');
  const handshakes = Promise.allSettled(
    Array.from({ length: 10 }, () =>
      authenticateDevice(`Basic ${credentials}`),
    ),
  );
  await waitForBlockedQuery(server);

  const getTime = vi
    .spyOn(performance, 'now')
    .mockReturnValue(performance.now() + HANDSHAKE_QUEUE_TIMEOUT_MS);
  onTestFinished(() => getTime.mockRestore());
  await locks.commit();

  expect((await handshakes).at(-1)).toMatchObject({
    reason: { code: 'serviceUnavailable' },
  });
});
