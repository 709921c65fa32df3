import { sql } from 'kysely';
import { expect, onTestFinished } from 'vitest';

/** Runs `statement` in a transaction that keeps its locks until the test ends it. */
export async function holdLocks(server, statement) {
  const transaction = await server.database.startTransaction().execute();
  onTestFinished(async () => {
    if (!transaction.isCommitted) {
      await transaction.rollback().execute();
    }
  });
  const execute = text => sql.raw(text).execute(transaction);
  await execute(statement);
  return { execute, commit: () => transaction.commit().execute() };
}

export async function waitForBlockedQuery(server) {
  const countBlockedQueries = async () => {
    const { rowCount } = await server.context.pool.query(
      `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
    );
    return rowCount;
  };
  await expect.poll(countBlockedQueries).toBeGreaterThan(0);
}
