import { beforeEach, expect, it } from 'vitest';
import { openEventStream } from './support/eventStream.ts';
import {
  createHousehold,
  createUser,
  sendCommand,
} from './support/factories.ts';
import { holdLocks, waitForBlockedQuery } from './support/locks.ts';
import { startTestServer } from './support/testServer.ts';

let server, household;

beforeEach(async () => {
  server = await startTestServer();
  household = await createHousehold(server);
});

it('repeats a transaction that PostgreSQL aborted in a deadlock', async () => {
  const locks = await holdLocks(
    server,
    'select from care_reminders for update',
  );
  // The request's backend then detects the deadlock first, and is the one that is aborted.
  await locks.execute(`set local deadlock_timeout = '1min'`);
  const response = server.request(household.owner, 'DELETE', household.path);
  await waitForBlockedQuery(server);

  await locks.execute('select from appliances for key share');
  await locks.commit();

  expect((await response).status).toBe(204);
});

it('answers 404 to a command whose appliance is unregistered during the request', async () => {
  const deletion = await holdLocks(server, 'delete from appliances');
  const response = sendCommand(server, household, 'start', {
    courseId: 'standard',
  });
  await waitForBlockedQuery(server);

  await deletion.commit();

  expect((await response).status).toBe(404);
});

it('keeps pool connections free for the API while every event stream waits', async () => {
  const user = await createUser(server);
  for (let count = 0; count < server.context.pool.options.max; count += 1) {
    await openEventStream(server, user);
  }
  await holdLocks(server, 'lock table appliance_members');

  server.context.eventBus.emit('reconnected');
  await waitForBlockedQuery(server);

  expect((await server.request(null, 'GET', '/health/ready')).status).toBe(200);
});

it('limits how long an idle transaction can hold its locks', async () => {
  const { rows } = await server.context.pool.query(
    'show idle_in_transaction_session_timeout',
  );

  expect(rows).toEqual([{ idle_in_transaction_session_timeout: '30s' }]);
});
