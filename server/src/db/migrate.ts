import fs from 'node:fs/promises';
import path from 'node:path';
import {
  FileMigrationProvider,
  Kysely,
  Migrator,
  PostgresDialect,
} from 'kysely';
import type { Config } from '../config.ts';
import { createPool } from './database.ts';

const MIGRATION_DIRECTORY = path.join(import.meta.dirname, '../../migrations');

/** Applies pending migrations. Kysely's advisory lock serializes instances that start together. */
export async function migrateDatabase(
  config: Config['database'],
): Promise<void> {
  const database = new Kysely({
    dialect: new PostgresDialect({ pool: createPool(config) }),
  });
  const provider = new FileMigrationProvider({
    fs,
    path,
    migrationFolder: MIGRATION_DIRECTORY,
  });
  const { error } = await new Migrator({
    db: database,
    provider,
  }).migrateToLatest();
  await database.destroy();
  if (error) {
    throw new Error('Database migration failed', { cause: error });
  }
}
