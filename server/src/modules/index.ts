import type { FastifyInstance } from 'fastify';
import { accountRoutes } from './account/routes.ts';
import { activityRoutes } from './activity/routes.ts';
import { applianceRoutes } from './appliances/routes.ts';
import { registerAuthJobs } from './auth/jobs.ts';
import { authRoutes } from './auth/routes.ts';
import { registerCareJobs } from './care/jobs.ts';
import { careRoutes } from './care/routes.ts';
import { catalogRoutes } from './catalog/routes.ts';
import { registerCommandJobs } from './commands/jobs.ts';
import { commandRoutes } from './commands/routes.ts';
import type { DeviceHub } from './device/hub.ts';
import { registerDeviceJobs } from './device/jobs.ts';
import { deviceRoutes } from './device/routes.ts';
import { dosingRoutes } from './dosing/routes.ts';
import { registerEventJobs } from './events/jobs.ts';
import { eventRoutes } from './events/routes.ts';
import type { StreamHub } from './events/streamHub.ts';
import { healthRoutes } from './health/routes.ts';
import { historyRoutes } from './history/routes.ts';
import { locationRoutes } from './locations/routes.ts';
import { memberRoutes } from './members/routes.ts';
import { registerNotificationJobs } from './notifications/jobs.ts';
import { notificationRoutes } from './notifications/routes.ts';
import { registerOrderJobs } from './orders/jobs.ts';
import { orderRoutes } from './orders/routes.ts';
import { registerPairingJobs } from './pairing/jobs.ts';
import { pairingRoutes } from './pairing/routes.ts';
import { registerPushJobs } from './push/jobs.ts';
import { pushRoutes } from './push/routes.ts';
import { statusRoutes } from './status/routes.ts';
import { supplyRoutes } from './supplies/routes.ts';
import { registerWeatherJobs } from './weather/jobs.ts';
import { weatherRoutes } from './weather/routes.ts';

export interface Hubs {
  deviceHub: DeviceHub;
  streamHub: StreamHub;
}

export async function registerModules(
  app: FastifyInstance,
  hubs: Hubs,
): Promise<void> {
  await app.register(healthRoutes);
  await app.register(deviceRoutes, hubs);
  await app.register(eventRoutes, hubs);
  await app.register(authRoutes);
  await app.register(accountRoutes);
  await app.register(catalogRoutes);
  await app.register(pairingRoutes);
  await app.register(applianceRoutes);
  await app.register(memberRoutes);
  await app.register(statusRoutes);
  await app.register(commandRoutes);
  await app.register(historyRoutes);
  await app.register(notificationRoutes);
  await app.register(pushRoutes);
  await app.register(activityRoutes);
  await app.register(dosingRoutes);
  await app.register(supplyRoutes);
  await app.register(orderRoutes);
  await app.register(careRoutes);
  await app.register(weatherRoutes);
  await app.register(locationRoutes);

  registerDeviceJobs(app.context, hubs.deviceHub);
  registerEventJobs(app.context, hubs.streamHub);
  registerAuthJobs(app.context);
  registerPairingJobs(app.context);
  registerCommandJobs(app.context);
  registerCareJobs(app.context);
  registerOrderJobs(app.context);
  registerNotificationJobs(app.context);
  registerPushJobs(app.context);
  registerWeatherJobs(app.context);
}
