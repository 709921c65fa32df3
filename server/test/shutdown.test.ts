import { once } from 'node:events';
import { request } from 'node:http';
import { beforeEach, expect, it, vi } from 'vitest';
import { createCapturedLog } from './support/capturedLog.ts';
import { openEventStream } from './support/eventStream.ts';
import { createHousehold } from './support/factories.ts';
import { holdLocks, waitForBlockedQuery } from './support/locks.ts';
import { startTestServer } from './support/testServer.ts';

const ERROR_LEVEL = 50;

let server, peer, household, logLines;

const listLoggedErrors = () =>
  logLines
    .map(line => JSON.parse(line))
    .filter(({ level }) => level >= ERROR_LEVEL)
    .map(({ err }) => err.message);

/** Sends a request to `peer`, and disconnects once its query waits for a lock. */
async function abortBlockedRequest(method, path, body?) {
  const clientRequest = request(peer.url + path, {
    method,
    agent: false,
    headers: {
      authorization: `Bearer ${household.owner.token}`,
      ...(body && { 'content-type': 'application/json' }),
    },
  });
  const requestError = once(clientRequest, 'error');
  clientRequest.end(JSON.stringify(body));
  await waitForBlockedQuery(server);
  clientRequest.destroy();
  await requestError;
}

/** Closes `peer`, and releases `locks` only when nothing but the blocked work delays its shutdown. */
async function closePeerWhileBlocked(locks) {
  const { jobQueue, eventBus } = peer.context;
  const stopJobQueue = vi.spyOn(jobQueue, 'stop');
  const stopEventBus = vi.spyOn(eventBus, 'stop');
  const shutdown = peer.close();
  await expect.poll(() => stopJobQueue).toHaveResolved();
  await waitForBlockedQuery(server);
  // A shutdown that does not wait for the blocked work ends the pool right after this.
  await stopEventBus.mock.results[0]?.value;
  await locks.commit();
  await shutdown;
}

beforeEach(async () => {
  const { lines, logger } = createCapturedLog();
  logLines = lines;
  server = await startTestServer({ logger });
  peer = await server.startPeer();
  household = await createHousehold(server);
});

it('keeps the pool for a disconnected request that is in its access check', async () => {
  const locks = await holdLocks(server, 'lock table sessions');
  await abortBlockedRequest('GET', '/appliances');

  await closePeerWhileBlocked(locks);

  expect(listLoggedErrors()).toEqual([]);
});

it('keeps the pool for a disconnected request that is in its handler', async () => {
  const locks = await holdLocks(server, 'select from appliances for update');
  await abortBlockedRequest('PATCH', household.path, { nickname: 'Basement' });

  await closePeerWhileBlocked(locks);

  expect(listLoggedErrors()).toEqual([]);
});

it('completes after a handler has replied to a disconnected client', async () => {
  const locks = await holdLocks(server, 'select from appliances for update');
  await abortBlockedRequest('DELETE', household.path);

  await closePeerWhileBlocked(locks);

  expect(
    (await server.request(household.owner, 'GET', '/appliances')).body,
  ).toEqual([]);
});

it('keeps the pool for an event that is being authorized', async () => {
  await openEventStream(peer, household.owner);
  // The lookup is then followed by a second query, which stores the session's last use.
  server.clock.advance({ hours: 1 });
  const locks = await holdLocks(server, 'lock table sessions');
  peer.context.eventBus.emit('message', {
    type: 'statusChanged',
    applianceId: household.applianceId,
  });
  await waitForBlockedQuery(server);

  await closePeerWhileBlocked(locks);

  expect(listLoggedErrors()).toEqual([]);
});

it('refuses an event stream that is authorized after the shutdown began', async () => {
  const locks = await holdLocks(server, 'lock table sessions');
  const response = peer.request(household.owner, 'GET', '/events');
  await waitForBlockedQuery(server);

  await closePeerWhileBlocked(locks);

  expect((await response).body.code).toBe('serviceUnavailable');
});

it('drops the reports that are still queued for the pool', async () => {
  // More than the pool's share for device messages.
  const deviceCount = 9;
  const devices = [];
  while (devices.length < deviceCount) {
    const { device } = await createHousehold(server);
    await device.connect({}, peer);
    devices.push(device);
  }
  const locks = await holdLocks(server, 'select from appliances for update');
  for (const { connection, registrationId, sequence } of devices) {
    const report = { registrationId, sequence: sequence + 1, state: 'off' };
    connection.send({ type: 'report', ...report });
    // The reply shows that the server has received the report.
    await connection.exchange({ type: 'heartbeat' }, 'heartbeat');
  }

  await closePeerWhileBlocked(locks);

  const { rowCount } = await server.context.pool.query(
    `select from appliance_statuses where last_known_state = 'off'`,
  );
  expect(rowCount).toBeLessThan(deviceCount);
  expect(listLoggedErrors()).toEqual([]);
});
