import type { FastifyPluginAsync } from 'fastify';
import { ApiError } from '../../errors.ts';
import type { DeviceHub } from './hub.ts';
import type { Device, DeviceCredentials } from './repository.ts';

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
          credentials && (await deviceHub.authenticate(credentials));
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
