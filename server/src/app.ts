import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import websocket from '@fastify/websocket';
import Fastify, {
  LogController,
  type FastifyBaseLogger,
  type FastifyInstance,
} from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import type { Logger } from 'pino';
import type { Clock } from './clock.ts';
import type { Config } from './config.ts';
import type { Gateways, ServerContext } from './context.ts';
import { createDatabase, createPool } from './db/database.ts';
import { createPreparedDatabase } from './db/preparedDatabase.ts';
import { JobQueue } from './jobs/jobQueue.ts';
import { createAccessLoader } from './modules/access/repository.ts';
import { loadCatalog } from './modules/catalog/catalog.ts';
import { DeviceHub } from './modules/device/hub.ts';
import { MAX_MESSAGE_BYTES } from './modules/device/protocol.ts';
import { EventBus } from './modules/events/eventBus.ts';
import { StreamHub } from './modules/events/streamHub.ts';
import { registerModules } from './modules/index.ts';
import { accessPlugin } from './plugins/access.ts';
import { errorHandlerPlugin, sendError } from './plugins/errorHandler.ts';
import { metricsPlugin } from './plugins/metrics.ts';
import { openApiPlugin } from './plugins/openApi.ts';
import { rateLimitPlugin } from './plugins/rateLimit.ts';
import { requestLogPlugin } from './plugins/requestLog.ts';
import { shutdownPlugin } from './plugins/shutdown.ts';
import { PendingTasks } from './utils/pendingTasks.ts';

export const MAX_BODY_BYTES = 16 * 1_024;
const REQUEST_TIMEOUT_MS = 30_000;
const SOCKET_CLOSE_TIMEOUT_MS = 2_000;
const CORS_MAX_AGE_SECONDS = 600;

export interface AppOptions {
  config: Config;
  clock: Clock;
  gateways: Gateways;
  logger: Logger;
}

function createContext({
  config,
  clock,
  gateways,
  logger,
}: AppOptions): ServerContext {
  const pool = createPool(config.database, config.databaseTimeoutMs);
  return {
    database: createDatabase(pool),
    preparedDatabase: createPreparedDatabase(pool),
    pool,
    accessLoader: createAccessLoader(pool),
    clock,
    gateways,
    logger,
    catalog: loadCatalog(),
    jobQueue: new JobQueue(pool, logger),
    eventBus: new EventBus(pool, logger, config.databaseTimeoutMs),
    pendingTasks: new PendingTasks(),
  };
}

/** Assembles the server without connecting to anything; `startServer` connects and listens. */
export async function buildApp(options: AppOptions): Promise<FastifyInstance> {
  const { config } = options;
  const loggerInstance: FastifyBaseLogger = options.logger;
  const context = createContext(options);
  const hubs = {
    deviceHub: new DeviceHub(context),
    streamHub: new StreamHub(context),
  };

  const app = Fastify({
    loggerInstance,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: sendError,
    trustProxy: config.trustedProxies.length > 0 && config.trustedProxies,
  });
  app.decorate('context', context);
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);

  await app.register(shutdownPlugin, hubs);
  await app.register(errorHandlerPlugin);
  // The API serves no documents, and the plugin rebuilds this policy for every request.
  await app.register(helmet, { contentSecurityPolicy: false });
  await app.register(cors, {
    origin: config.corsOrigins.length > 0 && config.corsOrigins,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    maxAge: CORS_MAX_AGE_SECONDS,
  });
  const socketOptions = {
    maxPayload: MAX_MESSAGE_BYTES,
    closeTimeout: SOCKET_CLOSE_TIMEOUT_MS,
  };
  await app.register(websocket, { options: socketOptions });
  await app.register(openApiPlugin);
  await app.register(accessPlugin);
  await app.register(rateLimitPlugin, { max: config.requestsPerMinute });
  await app.register(requestLogPlugin);
  await app.register(metricsPlugin, { ...config.metrics, ...hubs });
  await registerModules(app, hubs);

  await app.ready();
  return app;
}
