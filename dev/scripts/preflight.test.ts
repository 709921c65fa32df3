import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { test, type TestContext } from 'node:test';

import { loadDevSettings } from './devSettings.ts';
import {
  assertPortsFree,
  assertServerPackagesInstalled,
  ensureDatabase,
} from './preflight.ts';

/** Returns the port of a server that closes every connection. */
async function occupyPort(context: TestContext): Promise<number> {
  const server = createServer(socket => socket.destroy());
  await once(server.listen(0, '127.0.0.1'), 'listening');
  context.after(() => server.close());
  return (server.address() as AddressInfo).port;
}

test('missing server packages give the install command', () => {
  assert.throws(
    () => assertServerPackagesInstalled(import.meta.dirname),
    /npm ci --prefix server/,
  );
});

test('a port in use is named with its variable', async context => {
  const port = await occupyPort(context);

  await assert.rejects(
    assertPortsFree(loadDevSettings({ API_PORT: String(port) })),
    new RegExp(`Port ${port} is in use.*API_PORT`),
  );
});

test('an unusable database gives one line without the password', async context => {
  const port = await occupyPort(context);

  await assert.rejects(
    ensureDatabase(`postgres://user:hunter2@127.0.0.1:${port}/db`),
    (error: Error) => {
      assert.match(
        error.message,
        new RegExp(
          `^Cannot use PostgreSQL at 127.0.0.1:${port} .*DATABASE_URL.*$`,
        ),
      );
      return !error.message.includes('hunter2');
    },
  );
});
