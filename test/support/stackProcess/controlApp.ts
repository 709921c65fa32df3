import Fastify, { type FastifyInstance } from 'fastify';

import type { ForecastBehavior } from '../../../dev/fakes/forecastSource.ts';
import type { RetailerBehavior } from '../../../dev/fakes/retailer.ts';
import { getDatabaseUrl } from '../../../server/tools/temporaryDatabase.ts';
import { setErrorLogMuted } from './errorLog.ts';
import { emptyTestDatabase } from './testDatabase.ts';
import {
  startTestEnvironment,
  type TestEnvironment,
} from './testEnvironment.ts';

/** The routes behind stack/stackClient.ts, which is their only caller. */
export function buildControlApp(databaseName: string): FastifyInstance {
  const app = Fastify();
  let environment: TestEnvironment | undefined;

  function getEnvironment(): TestEnvironment {
    if (!environment) throw new Error('POST /reset must be the first request');
    return environment;
  }

  app.post<{ Body: { corsOrigins: string[] } }>('/reset', async ({ body }) => {
    setErrorLogMuted(true);
    await environment?.close();
    environment = undefined;
    await emptyTestDatabase(databaseName);
    setErrorLogMuted(false);
    environment = await startTestEnvironment(
      getDatabaseUrl(databaseName),
      body.corsOrigins,
    );
    return environment.addresses;
  });

  app.post<{ Body: { modelCode: string } }>('/appliances', ({ body }) =>
    getEnvironment().addAppliance(body.modelCode),
  );

  app.get('/time', () => ({ time: getEnvironment().clock.now() }));
  app.post<{ Body: { time: string; isFrozen: boolean } }>('/time', ({ body }) =>
    getEnvironment().setTime(new Date(body.time), body.isFrozen),
  );
  app.post('/periodic-tasks', () => getEnvironment().runPeriodicTasks());

  app.post('/server/stop', () => getEnvironment().stopServer());
  app.post('/server/start', () => getEnvironment().startServer());

  app.get('/pushes', () => getEnvironment().gateways.pushSender.sentPushes);
  app.get('/mail', () => getEnvironment().gateways.mailer.sentMail);
  app.get('/retailer/orders', () => getEnvironment().retailer.orders);

  app.post<{ Body: { behavior: RetailerBehavior } }>(
    '/retailer/behavior',
    async ({ body }) => getEnvironment().retailer.setBehavior(body.behavior),
  );
  app.post<{ Body: { behavior: ForecastBehavior } }>(
    '/forecast/behavior',
    async ({ body }) =>
      getEnvironment().gateways.forecastSource.setBehavior(body.behavior),
  );

  return app;
}
