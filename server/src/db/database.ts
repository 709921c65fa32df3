import { Socket } from 'node:net';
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
/** Releases the locks of an instance that froze or lost its network in a transaction. */
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;
/** Lets PostgreSQL's own statement timeout arrive first, which keeps the connection. */
const SOCKET_TIMEOUT_MARGIN_MS = 2_000;

pg.types.setTypeParser(pg.types.builtins.INT8, Number);
// A calendar date stays `YYYY-MM-DD`; the default parser would apply the process's time zone.
pg.types.setTypeParser(pg.types.builtins.DATE, String);

/**
 * Fails a connection whose host stopped answering. `query_timeout` is no substitute: it rejects
 * the query but leaves it running, and Kysely would return the blocked connection to the pool.
 */
function createSocketWithTimeout(timeoutMs: number): Socket {
  const socket = new Socket();
  return socket.setTimeout(timeoutMs, () => {
    const error = new Error(
      `The database connection was silent for ${timeoutMs} ms`,
    );
    socket.destroy(Object.assign(error, { code: 'ETIMEDOUT' }));
  });
}

function buildTimeoutOptions(timeoutMs: number): pg.PoolConfig {
  return {
    statement_timeout: timeoutMs,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    // The pool closes an unused connection before its socket times out.
    idleTimeoutMillis: timeoutMs,
    stream: () => createSocketWithTimeout(timeoutMs + SOCKET_TIMEOUT_MARGIN_MS),
  };
}

/** Without `timeoutMs`, as for migrations and imports, a statement can take any time. */
export function createPool(
  { url, poolSize }: Config['database'],
  timeoutMs?: number,
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: url,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEPALIVE_DELAY_MS,
    ...(timeoutMs && buildTimeoutOptions(timeoutMs)),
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
