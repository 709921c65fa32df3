import { resolve } from 'node:path';
import { loadConfig } from '../src/config.ts';
import {
  createDatabase,
  createPool,
  type Database,
} from '../src/db/database.ts';
import { migrateDatabase } from '../src/db/migrate.ts';

/** Runs an operator's script against the migrated database at `DATABASE_URL`. */
export async function runWithDatabase(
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

/** npm runs a script in the package's directory; `INIT_CWD` is the caller's. */
export function resolvePathArgument(path: string): string {
  return resolve(process.env.INIT_CWD ?? '.', path);
}

export function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}
