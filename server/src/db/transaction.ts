import pRetry from 'p-retry';
import pg from 'pg';
import type { Database } from './database.ts';

const DEADLOCK_DETECTED = '40P01';
const DEADLOCK_BACKOFF = { retries: 3, minTimeout: 20, randomize: true };

/**
 * Repeats the transaction if PostgreSQL aborts it to end a deadlock, so `execute` must have no
 * effect outside the database. Deleting an appliance or a user cascades through most tables,
 * which makes one lock order for all transactions impractical.
 */
export function runTransaction<Result>(
  database: Database,
  execute: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return pRetry(() => database.transaction().execute(execute), {
    ...DEADLOCK_BACKOFF,
    shouldRetry: error =>
      error instanceof pg.DatabaseError && error.code === DEADLOCK_DETECTED,
  });
}
