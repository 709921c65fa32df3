import type { FastifyPluginAsync } from 'fastify';
import { ApiError } from '../../errors.ts';
import type { DeviceHub } from './hub.ts';
import {
  findDevice,
  type Device,
  type DeviceCredentials,
} from './repository.ts';

const PRESENCE_INTERVAL_MS = 5_000;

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

export const deviceRoutes: FastifyPluginAsync<{
  deviceHub: DeviceHub;
}> = async (app, { deviceHub }) => {
  const { database, jobQueue } = app.context;

  jobQueue.addPeriodicTask({
    name: 'updatePresence',
    intervalMs: PRESENCE_INTERVAL_MS,
    run: () => deviceHub.updatePresence(),
  });

  app.decorateRequest('device', null);
  app.get(
    '/device',
    {
      websocket: true,
      // Devices authenticate below, with their factory secret instead of a bearer token.
      config: { access: 'public', rateLimit: false },
      schema: { hide: true },
      onRequest: async request => {
        const credentials = parseCredentials(request.headers.authorization);
        const device =
          credentials &&
          (await deviceHub.limitTask(() => findDevice(database, credentials)));
        if (!device) {
          throw new ApiError(
            'unauthenticated',
            'Unknown serialNumber or wrong factorySecret',
          );
        }
        request.setDecorator('device', device);
      },
    },
    (socket, request) =>
      deviceHub.accept(socket, request.getDecorator<Device>('device')),
  );
};
