import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline, Transform } from 'node:stream';
import { onTestFinished } from 'vitest';

/** A TCP relay in front of PostgreSQL, which simulates outages. */
export async function startDatabaseProxy(databaseUrl) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set();
  const silentSockets = new WeakSet();
  let isSilent = false;
  const relay = createServer(socket => {
    sockets.add(socket);
    if (isSilent) {
      silentSockets.add(socket);
    }
    const createFilter = () =>
      new Transform({
        transform: (chunk, _encoding, done) =>
          done(null, silentSockets.has(socket) ? undefined : chunk),
      });
    pipeline(
      socket,
      createFilter(),
      connect(target),
      createFilter(),
      socket,
      () => sockets.delete(socket),
    );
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
    /** Closes every connection and refuses new ones until `start`. */
    stop,
    start: () => once(relay.listen(port, '127.0.0.1'), 'listening'),
    /** Discards all traffic and closes nothing. */
    stopForwarding() {
      isSilent = true;
      sockets.forEach(socket => silentSockets.add(socket));
    },
    /** Earlier connections stay silent, as after a failover to another host. */
    forwardNewConnections() {
      isSilent = false;
    },
  };
}
