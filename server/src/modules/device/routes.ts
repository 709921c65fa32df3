import type { FastifyPluginAsync } from 'fastify';
import { createDeviceAuthenticator } from './authentication.ts';
import type { DeviceHub } from './hub.ts';
import type { Device } from './repository.ts';

export const deviceRoutes: FastifyPluginAsync<{
  deviceHub: DeviceHub;
}> = async (app, { deviceHub }) => {
  const authenticateDevice = createDeviceAuthenticator(app.context);
  app.decorateRequest('device', null);
  app.get(
    '/device',
    {
      websocket: true,
      // Devices authenticate below, with their factory secret instead of a bearer token.
      config: { access: 'public', rateLimit: false },
      schema: { hide: true },
      onRequest: async request => {
        const device = await authenticateDevice(request.headers.authorization);
        request.setDecorator('device', device);
      },
    },
    (socket, request) =>
      deviceHub.accept(socket, request.getDecorator<Device>('device')),
  );
};
