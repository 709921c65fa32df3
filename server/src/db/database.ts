import {
  CamelCasePlugin,
  Kysely,
  PostgresDialect,
  type PostgresPool,
} from 'kysely';
import pg from 'pg';
import type { Config } from '../config.ts';
import type { DB } from './schema.generated.ts';

/** A connection pool or a transaction: repositories accept either. */
export type Database = Kysely<DB>;

const CONNECTION_TIMEOUT_MS = 3_000;
const KEEPALIVE_DELAY_MS = 10_000;

pg.types.setTypeParser(pg.types.builtins.INT8, Number);
// A calendar date stays `YYYY-MM-DD`; the default parser would apply the process's time zone.
pg.types.setTypeParser(pg.types.builtins.DATE, String);

export function createPool(
  { url, poolSize }: Config['database'],
  statementTimeoutMs?: number,
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: url,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: statementTimeoutMs,
    // Releases the locks of an instance that froze or lost its network in a transaction.
    idle_in_transaction_session_timeout: statementTimeoutMs,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEPALIVE_DELAY_MS,
  });
  // A dropped connection rejects its query and leaves the pool. Without these
  // listeners, its 'error' event would also end the process.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));
  return pool;
}

export function createDatabase(pool: PostgresPool): Database {
  return new Kysely<DB>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}
