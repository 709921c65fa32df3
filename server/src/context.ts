import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { Clock } from './clock.ts';
import type { Database } from './db/database.ts';
import type { ForecastSource } from './gateways/forecastSource.ts';
import type { Mailer } from './gateways/mailer.ts';
import type { PushSender } from './gateways/pushSender.ts';
import type { RetailerClient } from './gateways/retailerClient.ts';
import type { JobQueue } from './jobs/jobQueue.ts';
import type { AccessLoader } from './modules/access/repository.ts';
import type { Catalog } from './modules/catalog/catalog.ts';
import type { EventBus } from './modules/events/eventBus.ts';
import type { PendingTasks } from './utils/pendingTasks.ts';

export interface Gateways {
  pushSender: PushSender;
  retailerClient: RetailerClient;
  forecastSource: ForecastSource;
  mailer: Mailer;
}

export interface ServerContext {
  database: Database;
  /** `database` with prepared statements, for frequent queries whose SQL text never varies. */
  preparedDatabase: Database;
  /**
   * The pool under both. The access lookup, the report update and NOTIFY send named statements
   * through it directly, because Kysely costs Node a third more per query even for raw SQL.
   */
  pool: Pool;
  accessLoader: AccessLoader;
  clock: Clock;
  gateways: Gateways;
  catalog: Catalog;
  jobQueue: JobQueue;
  eventBus: EventBus;
  /** Work outside the job queue that a shutdown must wait for before it ends the pool. */
  pendingTasks: PendingTasks;
  logger: Logger;
}

declare module 'fastify' {
  interface FastifyInstance {
    context: ServerContext;
  }
}
