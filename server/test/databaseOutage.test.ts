import { beforeEach, expect, it } from 'vitest';
import { CLOSE_CODES } from '../src/modules/device/protocol.ts';
import { startDatabaseProxy } from './support/databaseProxy.ts';
import { openEventStream } from './support/eventStream.ts';
import { createHousehold, getStatus } from './support/factories.ts';
import { getDatabaseUrl } from '../tools/temporaryDatabase.ts';
import { resetTestDatabase } from './support/testDatabase.ts';
import { startTestServer } from './support/testServer.ts';

let proxy, server, household;

const getHealthStatus = async name =>
  (await server.request(null, 'GET', `/health/${name}`)).status;

beforeEach(async () => {
  proxy = await startDatabaseProxy(getDatabaseUrl(await resetTestDatabase()));
  server = await startTestServer({ environment: { DATABASE_URL: proxy.url } });
  household = await createHousehold(server);
  proxy.stop();
});

it('answers 503 and not 401, which would sign the user out', async () => {
  const response = await server.request(household.owner, 'GET', '/appliances');

  expect(response).toMatchObject({
    status: 503,
    body: { code: 'serviceUnavailable' },
  });
});

it('is live but not ready', async () => {
  expect([
    await getHealthStatus('live'),
    await getHealthStatus('ready'),
  ]).toEqual([200, 503]);
});

it('closes a reporting device without an ack', async () => {
  const report = {
    type: 'report',
    registrationId: household.applianceId,
    sequence: 9,
    state: 'running',
  };

  expect(
    await household.device.connection.exchange(report, 'ack'),
  ).toBeUndefined();
  expect(await household.device.connection.closeCode).toBe(
    CLOSE_CODES.serverError,
  );
});

it('streams reports again when the database returns', async () => {
  await expect.poll(() => getHealthStatus('ready')).toBe(503);
  await proxy.start();
  await expect.poll(() => getHealthStatus('ready')).toBe(200);
  const stream = await openEventStream(server, household.owner);

  await household.device.startRun();

  await stream.waitForEvent({ type: 'status', status: { state: 'running' } });
  expect(await getStatus(server, household)).toMatchObject({ online: true });
});
