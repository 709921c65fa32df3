import path from 'node:path';
import { Kysely, Migrator, PostgresDialect, sql } from 'kysely';
import { onTestFinished } from 'vitest';
import { createPool } from '../../src/db/database.ts';
import {
  createTemporaryDatabase,
  dropDatabase,
  getDatabaseUrl,
} from '../../tools/temporaryDatabase.ts';
import { startTestServer } from './testServer.ts';

// Kysely's file provider would import the migrations without Vitest's TypeScript transform.
const MIGRATIONS = Object.fromEntries(
  Object.entries(
    import.meta.glob('../../migrations/*.ts', { eager: true }),
  ).map(([file, migration]) => [path.basename(file, '.ts'), migration]),
);

async function migrateTo(database, migrationName) {
  const provider = { getMigrations: async () => MIGRATIONS };
  const { error } = await new Migrator({ db: database, provider }).migrateTo(
    migrationName,
  );
  if (error) {
    throw error;
  }
}

/** Runs `statements` on the schema of `migrationName`, applies the later migrations and starts the server. */
export async function startUpgradedServer(migrationName, statements) {
  const name = await createTemporaryDatabase();
  onTestFinished(() => dropDatabase(name));
  const url = getDatabaseUrl(name);
  const database = new Kysely({
    dialect: new PostgresDialect({ pool: createPool({ url, poolSize: 1 }) }),
  });
  try {
    await migrateTo(database, migrationName);
    await sql.raw(statements).execute(database);
    await migrateTo(database, Object.keys(MIGRATIONS).sort().at(-1));
  } finally {
    await database.destroy();
  }
  return startTestServer({ environment: { DATABASE_URL: url } });
}
