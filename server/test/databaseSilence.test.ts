import { once } from 'node:events';
import { sql } from 'kysely';
import { beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import pg from 'pg';
import { runTransaction } from '../src/db/transaction.ts';
import { isDatabaseUnavailable } from '../src/db/unavailability.ts';
import { getDatabaseUrl } from '../tools/temporaryDatabase.ts';
import { startDatabaseProxy } from './support/databaseProxy.ts';
import { createUser } from './support/factories.ts';
import { resetTestDatabase } from './support/testDatabase.ts';
import { startTestServer } from './support/testServer.ts';

let proxy, server;

beforeEach(async () => {
  proxy = await startDatabaseProxy(getDatabaseUrl(await resetTestDatabase()));
  server = await startTestServer({
    environment: { DATABASE_URL: proxy.url, DATABASE_TIMEOUT_SECONDS: '3' },
  });
});

it('answers 503 to a request whose query gets no reply', async () => {
  const user = await createUser(server);
  proxy.stopForwarding();

  const response = await server.request(user, 'GET', '/appliances');

  expect(response).toMatchObject({
    status: 503,
    body: { code: 'serviceUnavailable' },
  });
});

it('removes the connection of a transaction that gets no reply from the pool', async () => {
  const result = runTransaction(server.database, transaction => {
    proxy.stopForwarding();
    return sql`select 1`.execute(transaction);
  });

  await expect(result).rejects.toSatisfy(isDatabaseUnavailable);
  await expect.poll(() => server.context.pool.totalCount).toBe(0);
});

it('replaces a silent LISTEN connection and becomes ready again', async () => {
  const reconnection = once(server.context.eventBus, 'reconnected');

  proxy.stopForwarding();
  proxy.forwardNewConnections();

  await reconnection;
  await expect
    .poll(
      async () => (await server.request(null, 'GET', '/health/ready')).status,
    )
    .toBe(200);
});

it('keeps an idle LISTEN connection beyond the timeout', async () => {
  const handleReconnection = vi.fn();
  server.context.eventBus.on('reconnected', handleReconnection);
  const query = vi.spyOn(pg.Client.prototype, 'query');
  onTestFinished(() => query.mockRestore());

  // Seven pings take longer than the socket's timeout of 5 s.
  await expect
    .poll(
      () => query.mock.calls.filter(([text]) => text === 'select 1').length,
      { timeout: 25_000 },
    )
    .toBeGreaterThanOrEqual(7);

  expect(handleReconnection).not.toHaveBeenCalled();
});
