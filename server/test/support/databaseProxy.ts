import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { onTestFinished } from 'vitest';

/** A TCP relay in front of PostgreSQL, whose `stop` and `start` look like an outage to the server. */
export async function startDatabaseProxy(databaseUrl) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set();
  const relay = createServer(socket => {
    sockets.add(socket);
    pipeline(socket, connect(target), socket, () => sockets.delete(socket));
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  const { port } = relay.address();
  url.host = `127.0.0.1:${port}`;

  const stop = () => {
    relay.close();
    sockets.forEach(socket => socket.destroy());
  };
  onTestFinished(stop);
  return {
    url: url.href,
    stop,
    start: () => once(relay.listen(port, '127.0.0.1'), 'listening'),
  };
}
