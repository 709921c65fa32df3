import type { FastifyInstance } from 'fastify';
import { buildApp, type AppOptions } from './app.ts';
import { migrateDatabase } from './db/migrate.ts';

/** Connects to a migrated database and listens. Periodic tasks and workers are not started. */
export async function listenApp(options: AppOptions): Promise<FastifyInstance> {
  const app = await buildApp(options);
  try {
    await app.context.jobQueue.prepare();
    await app.context.eventBus.start();
    await app.listen({ host: options.config.host, port: options.config.port });
  } catch (error) {
    await app.close();
    throw error;
  }
  return app;
}

export async function startServer(
  options: AppOptions,
): Promise<FastifyInstance> {
  await migrateDatabase(options.config.database);
  const app = await listenApp(options);
  app.context.jobQueue.start();
  return app;
}
