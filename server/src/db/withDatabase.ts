import { loadConfig } from '../config.ts';
import { createDatabase, createPool, type Database } from './database.ts';
import { migrateDatabase } from './migrate.ts';

/** Runs an operator's script against the migrated database at `DATABASE_URL`. */
export async function withDatabase(
  run: (database: Database) => Promise<void>,
): Promise<void> {
  const config = loadConfig(process.env);
  await migrateDatabase(config.database);
  const database = createDatabase(createPool(config.database));
  try {
    await run(database);
  } finally {
    await database.destroy();
  }
}
