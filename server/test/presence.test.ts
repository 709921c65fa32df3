import { beforeEach, expect, it, vi } from 'vitest';
import { CLOSE_CODES } from '../src/modules/device/protocol.ts';
import { openEventStream } from './support/eventStream.ts';
import { createHousehold, getStatus } from './support/factories.ts';
import { holdLocks, waitForBlockedQuery } from './support/locks.ts';
import { startTestServer } from './support/testServer.ts';

let server, household, device;

const readStatus = () => getStatus(server, household);

beforeEach(async () => {
  server = await startTestServer();
  household = await createHousehold(server);
  device = household.device;
});

it('is offline after 60 s of silence and keeps the last report', async () => {
  await device.startRun({ remainingMin: 5 });

  server.clock.advance({ minutes: 20 });

  expect(await readStatus()).toMatchObject({
    online: false,
    lastSeenAt: '2027-01-11T10:00:00.000Z',
    state: 'running',
    remainingMin: 5,
  });
});

it('stays online on heartbeats alone', async () => {
  server.clock.advance({ seconds: 40 });
  await device.connection.exchange({ type: 'heartbeat' }, 'heartbeat');
  await server.runPeriodicTasks();

  server.clock.advance({ seconds: 40 });

  expect(await readStatus()).toMatchObject({ online: true });
});

it('closes a silent connection', async () => {
  server.clock.advance({ seconds: 60 });

  await server.runPeriodicTasks();

  expect(await device.connection.closeCode).toBe(CLOSE_CODES.silent);
});

it('publishes the offline status when the socket closes', async () => {
  const stream = await openEventStream(server, household.owner);

  await device.disconnect();

  await stream.waitForEvent({ type: 'status', status: { online: false } });
});

it('publishes the offline status of a connection whose instance runs no tasks', async () => {
  await device.connect({}, await server.startPeer());
  const stream = await openEventStream(server, household.owner);

  server.clock.advance({ seconds: 60 });
  await server.runPeriodicTasks();

  await stream.waitForEvent({ type: 'status', status: { online: false } });
});

it('takes its appliances offline on shutdown', async () => {
  const peer = await server.startPeer();
  await device.connect({}, peer);

  await peer.close();

  expect(await readStatus()).toMatchObject({ online: false });
});

it('publishes a disconnect that is still being stored at shutdown', async () => {
  const peer = await server.startPeer();
  await device.connect({}, peer);
  const stream = await openEventStream(server, household.owner);
  const locks = await holdLocks(
    server,
    'select from appliance_statuses for update',
  );
  await device.disconnect();
  await waitForBlockedQuery(server);

  await Promise.all([peer.close(), locks.commit()]);

  await stream.waitForEvent({ type: 'status', status: { online: false } });
});

it('replaces the old connection on another instance and stays online', async () => {
  const oldConnection = device.connection;

  await device.connect({}, await server.startPeer());

  expect(await oldConnection.closeCode).toBe(CLOSE_CODES.replaced);
  await server.runPeriodicTasks();
  expect(await readStatus()).toMatchObject({ online: true });
});

it('writes no presence for a device without a new contact', async () => {
  const getRowVersion = async () =>
    (await server.context.pool.query('select xmin from appliance_statuses'))
      .rows[0].xmin;
  server.clock.advance({ seconds: 5 });
  await server.runPeriodicTasks();
  const rowVersion = await getRowVersion();

  server.clock.advance({ seconds: 5 });
  await server.runPeriodicTasks();

  expect(await getRowVersion()).toBe(rowVersion);
});

it('asks for a reconnect with backoff when another instance marked the connection silent', async () => {
  await server.database
    .updateTable('applianceStatuses')
    .set({ connectionId: null })
    .execute();

  await server.runPeriodicTasks();

  expect(await device.connection.closeCode).toBe(CLOSE_CODES.replaced);
});

it('keeps a connection when the announcement of an older one arrives late', async () => {
  const { eventBus } = server.context;
  const publish = vi.spyOn(eventBus, 'publish');
  await device.connect();
  const [announcement] = publish.mock.calls.find(
    ([{ type }]) => type === 'deviceConnected',
  );
  await device.connect();

  eventBus.emit('message', announcement);

  expect(
    await device.connection.exchange({ type: 'heartbeat' }, 'heartbeat'),
  ).toBeDefined();
});
