import type { FastifyInstance } from 'fastify';
import { buildApp, type AppOptions } from './app.ts';
import { migrateDatabase } from './db/migrate.ts';

/** A fleet that reconnects overflows Node's default of 511. The kernel caps this at `somaxconn`. */
const LISTEN_BACKLOG = 65_535;

/** Connects to a migrated database and listens. Periodic tasks and workers are not started. */
export async function listenApp(options: AppOptions): Promise<FastifyInstance> {
  const app = await buildApp(options);
  try {
    await app.context.jobQueue.prepare();
    await app.context.eventBus.start();
    const { host, port } = options.config;
    await app.listen({ host, port, backlog: LISTEN_BACKLOG });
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
