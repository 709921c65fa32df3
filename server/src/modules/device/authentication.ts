import type { ServerContext } from '../../context.ts';
import { createPoolLimiter } from '../../db/poolLimiter.ts';
import { ApiError } from '../../errors.ts';
import {
  findDevice,
  type Device,
  type DeviceCredentials,
} from './repository.ts';

/** Handshakes queue separately, so that a reconnect loop cannot delay connected devices. */
const HANDSHAKE_POOL_SHARE = 0.2;
/** Bounds the queue while handshakes arrive faster than the database answers. */
export const HANDSHAKE_QUEUE_TIMEOUT_MS = 30_000;

function parseCredentials(authorization = ''): DeviceCredentials | undefined {
  const encoded = authorization.match(/^Basic (\S+)$/i)?.[1] ?? '';
  const [, serialNumber, factorySecret] =
    Buffer.from(encoded, 'base64')
      .toString()
      .match(/^([\w-]+):(.+)$/) ?? [];
  return serialNumber && factorySecret
    ? { serialNumber, factorySecret }
    : undefined;
}

/** Returns a function that resolves an `Authorization` header to its device, or throws. */
export function createDeviceAuthenticator({
  pool,
  preparedDatabase,
  pendingTasks,
}: ServerContext) {
  const limitHandshake = createPoolLimiter(pool, HANDSHAKE_POOL_SHARE);

  function queueLookup(credentials: DeviceCredentials) {
    const deadlineMs = performance.now() + HANDSHAKE_QUEUE_TIMEOUT_MS;
    return limitHandshake(() => {
      if (performance.now() >= deadlineMs) {
        throw new ApiError(
          'serviceUnavailable',
          `The handshake was queued for more than ${HANDSHAKE_QUEUE_TIMEOUT_MS} ms`,
        );
      }
      return findDevice(preparedDatabase, credentials);
    });
  }

  return async (authorization: string | undefined): Promise<Device> => {
    const credentials = parseCredentials(authorization);
    const device =
      credentials && (await pendingTasks.track(queueLookup(credentials)));
    if (!device) {
      throw new ApiError(
        'unauthenticated',
        'Unknown serialNumber or wrong factorySecret',
      );
    }
    return device;
  };
}
