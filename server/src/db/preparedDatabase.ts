import type { PostgresPoolClient } from 'kysely';
import type { Pool } from 'pg';
import { createDatabase, type Database } from './database.ts';

/**
 * Kysely sends unnamed statements, which PostgreSQL plans on every call. This names each SQL
 * text, so every connection keeps its plan. Texts are never evicted: their number must be fixed.
 */
export function createPreparedDatabase(pool: Pool): Database {
  const namesByText = new Map<string, string>();

  function getStatementName(text: string): string {
    const name = namesByText.get(text) ?? `statement${namesByText.size}`;
    namesByText.set(text, name);
    return name;
  }

  return createDatabase({
    end: () => pool.end(),
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values: unknown[]) =>
        client.query({ name: getStatementName(text), text, values });
      // The cast drops the overload for cursors, which only streaming uses.
      return {
        query: query as unknown as PostgresPoolClient['query'],
        release: destroy => client.release(destroy),
      };
    },
  });
}
