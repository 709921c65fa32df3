import { onTestFinished } from 'vitest';
import { loadConfig } from '../../src/config.ts';
import { createLogger } from '../../src/logger.ts';
import { listenApp } from '../../src/server.ts';
import { createFakeForecastSource } from '../fakes/forecastSource.ts';
import { createFakeMailer } from '../fakes/mailer.ts';
import { createFakePushSender } from '../fakes/pushSender.ts';
import { createFakeRetailerClient } from '../fakes/retailerClient.ts';
import { getDatabaseUrl } from '../../tools/temporaryDatabase.ts';
import { createTestClock } from './testClock.ts';
import { resetTestDatabase } from './testDatabase.ts';

async function startInstance(options) {
  const app = await listenApp(options);
  onTestFinished(() => app.close());
  const { context } = app;
  return {
    app,
    context,
    database: context.database,
    clock: options.clock,
    gateways: options.gateways,
    url: app.listeningOrigin,

    /** Resolves with `{ status, body, headers }`. `user` is null for an anonymous request. */
    async request(user, method, url, body?, headers = {}) {
      const authorization = user
        ? { authorization: `Bearer ${user.token}` }
        : {};
      const response = await app.inject({
        method,
        url,
        body,
        headers: { ...authorization, ...headers },
      });
      return {
        status: response.statusCode,
        headers: response.headers,
        body: response.body ? response.json() : undefined,
      };
    },

    /** Timers never run in tests: this runs every periodic task and worker once. */
    runPeriodicTasks: () => context.jobQueue.runPeriodicTasks(),

    /** Skips the backoff of failed jobs and runs them again. */
    async retryJobs() {
      await context.pool.query(
        `update pgboss.job set start_after = now() - interval '1 second' where state < 'active'`,
      );
      await context.jobQueue.runPeriodicTasks();
    },

    /** Starts another instance on the same database, clock and gateways. */
    startPeer: () => startInstance(options),
    close: () => app.close(),
  };
}

/** Starts the real server on an empty database. Call it once, in a test or in `beforeEach`. */
export async function startTestServer({
  gateways = {},
  environment = {},
  time = undefined,
  logger = undefined,
} = {}) {
  const config = loadConfig({
    DATABASE_URL: getDatabaseUrl(await resetTestDatabase()),
    PORT: '0',
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
    ...environment,
  });
  return startInstance({
    config,
    logger: logger ?? createLogger(config.logLevel),
    clock: createTestClock(time),
    gateways: {
      pushSender: createFakePushSender(),
      retailerClient: createFakeRetailerClient(),
      forecastSource: createFakeForecastSource(),
      mailer: createFakeMailer(),
      ...gateways,
    },
  });
}
