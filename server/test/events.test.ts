import { once } from 'node:events';
import { get } from 'node:http';
import { beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import { publishUserChange } from '../src/modules/events/messages.ts';
import {
  MAX_STREAMS_PER_USER,
  StreamHub,
} from '../src/modules/events/streamHub.ts';
import { openEventStream } from './support/eventStream.ts';
import {
  addSharedUser,
  createHousehold,
  createUser,
  sendCommand,
} from './support/factories.ts';
import { holdLocks, waitForBlockedQuery } from './support/locks.ts';
import { startTestServer } from './support/testServer.ts';

let server, household;

/** Events are ordered, so everything published earlier has arrived when this resolves. */
async function flushStream(stream, user) {
  await publishUserChange(server.database, user.id, 'account');
  await stream.waitForEvent({ resource: 'account' });
}

function listStatuses(stream) {
  return stream.events
    .filter(({ type }) => type === 'status')
    .map(({ status }) => status);
}

function dropListenConnections() {
  return server.context.pool.query(`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = 'spinwell-listener'`);
}

beforeEach(async () => {
  server = await startTestServer();
  household = await createHousehold(server);
});

it('streams a report from a device on another instance', async () => {
  const stream = await openEventStream(
    await server.startPeer(),
    household.owner,
  );

  await household.device.startRun();

  await stream.waitForEvent({
    type: 'status',
    status: { applianceId: household.applianceId, state: 'running' },
  });
});

it('streams an appliance that was registered after the stream opened', async () => {
  const stream = await openEventStream(server, household.owner);
  const second = await createHousehold(server, { owner: household.owner });

  await second.device.startRun();

  await stream.waitForEvent({
    type: 'status',
    status: { applianceId: second.applianceId, state: 'running' },
  });
});

it('sends no event for a report that changes nothing', async () => {
  const stream = await openEventStream(server, household.owner);

  await household.device.report();
  await household.device.report({ doorClosed: false });

  await stream.waitForEvent({ type: 'status', status: { doorClosed: false } });
  await flushStream(stream, household.owner);
  expect(listStatuses(stream)).toHaveLength(1);
});

it("sends nothing about another household's appliance", async () => {
  const user = await createUser(server);
  const stream = await openEventStream(server, user);

  await household.device.startRun();
  await flushStream(stream, user);

  expect(listStatuses(stream)).toEqual([]);
});

it('stops sending an appliance as soon as the membership row is gone', async () => {
  const user = await addSharedUser(server, household);
  const stream = await openEventStream(server, user);
  await server.database
    .deleteFrom('applianceMembers')
    .where('userId', '=', user.id)
    .execute();

  await household.device.startRun();
  await flushStream(stream, user);

  expect(listStatuses(stream)).toEqual([]);
});

it('ends the stream instead of sending an event to a deleted session', async () => {
  const stream = await openEventStream(server, household.owner);
  await server.database.deleteFrom('sessions').execute();

  await household.device.startRun();
  await stream.ended;

  expect(listStatuses(stream)).toEqual([]);
});

it('sends heartbeats', async () => {
  const stream = await openEventStream(server, household.owner);

  await server.runPeriodicTasks();

  await stream.waitForEvent({ type: 'heartbeat' });
});

it('sends ready again after the LISTEN connection dropped', async () => {
  const stream = await openEventStream(server, household.owner);

  await dropListenConnections();

  await expect
    .poll(() => stream.events.filter(({ type }) => type === 'ready'))
    .toHaveLength(2);
});

it('delivers a command that was issued while the LISTEN connection was down', async () => {
  await dropListenConnections();

  const { body } = await sendCommand(server, household, 'start', {
    courseId: 'standard',
  });

  expect(await household.device.waitForCommand(body.id)).toMatchObject({
    commandType: 'start',
  });
});

it('repeats a NOTIFY whose connection was dropped', async () => {
  const stream = await openEventStream(server, household.owner);
  const { pool, eventBus } = server.context;
  vi.spyOn(pool, 'query').mockRejectedValueOnce(
    new Error('Connection terminated unexpectedly'),
  );

  eventBus.publish({
    type: 'userEvent',
    userId: household.owner.id,
    event: { type: 'changed', resource: 'account', applianceId: null },
  });

  await stream.waitForEvent({ resource: 'account' });
});

it(`refuses more than ${MAX_STREAMS_PER_USER} streams per user`, async () => {
  for (let count = 0; count < MAX_STREAMS_PER_USER; count += 1) {
    await openEventStream(server, household.owner);
  }

  const response = await server.request(household.owner, 'GET', '/events');

  expect(response.body.code).toBe('streamLimitReached');
});

it('frees the slot of a stream that the client closed', async () => {
  const streams = await Promise.all(
    Array.from({ length: MAX_STREAMS_PER_USER }, () =>
      openEventStream(server, household.owner),
    ),
  );

  streams[0].response.destroy();

  await expect
    .poll(
      async () =>
        (
          await fetch(`${server.url}/events`, {
            headers: { authorization: `Bearer ${household.owner.token}` },
          })
        ).status,
    )
    .toBe(200);
});

it('frees the slot of a stream whose client left during the access check', async () => {
  const open = vi.spyOn(StreamHub.prototype, 'open');
  onTestFinished(() => open.mockRestore());
  const locks = await holdLocks(server, 'lock table sessions');
  const connection = once(server.app.server, 'connection');
  const request = get(`${server.url}/events`, {
    agent: false,
    headers: { authorization: `Bearer ${household.owner.token}` },
  });
  const [serverSocket] = await connection;
  await waitForBlockedQuery(server);
  request.destroy();
  await Promise.all([once(request, 'error'), once(serverSocket, 'close')]);

  await locks.commit();

  await expect.poll(() => open.mock.contexts[0]?.streamCount).toBe(0);
});

it('ends streams on shutdown', async () => {
  const stream = await openEventStream(server, household.owner);

  await server.close();
  await stream.ended;

  expect(stream.response.complete).toBe(true);
});
