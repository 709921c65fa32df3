import { randomBytes } from 'node:crypto';

import pg from 'pg';

import { seedPurchaseSites } from '../../../dev/fakes/purchaseSites.ts';
import {
  replaceDatabaseName,
  runQuery,
} from '../../../dev/scripts/databases.ts';
import { DEFAULT_DATABASE_URL } from '../../../dev/scripts/devSettings.ts';
import { createDatabase, createPool } from '../../../server/src/db/database.ts';
import { migrateDatabase } from '../../../server/src/db/migrate.ts';
import { insertSampleLocations } from '../../../server/test/support/sampleLocations.ts';

const RETAINED_TABLES = [
  'kysely_migration',
  'kysely_migration_lock',
  'purchase_sites',
  'cities',
  'postcodes',
];

/** Names a new database on the PostgreSQL server of `DATABASE_URL`. */
export function createTestDatabaseUrl(): string {
  return replaceDatabaseName(
    process.env.DATABASE_URL || DEFAULT_DATABASE_URL,
    `spinwell_stack_${randomBytes(6).toString('hex')}`,
  );
}

export async function prepareTestDatabase(url: string): Promise<void> {
  const config = { url, poolSize: 2 };
  await migrateDatabase(config);
  const database = createDatabase(createPool(config));
  await seedPurchaseSites(database);
  await insertSampleLocations(database);
  await database.destroy();
}

/** Deletes queued jobs and every row that is not reference data. */
export async function emptyTestDatabase(url: string): Promise<void> {
  const { rows } = await runQuery(
    url,
    `select schemaname, tablename from pg_tables
     where (schemaname = 'public' and tablename <> all($1))
        or (schemaname = 'pgboss' and tablename = 'job')`,
    [RETAINED_TABLES],
  );
  const tableNames = rows.map(row =>
    [row.schemaname, row.tablename].map(pg.escapeIdentifier).join('.'),
  );
  await runQuery(url, `truncate ${tableNames.join(', ')}`);
}
