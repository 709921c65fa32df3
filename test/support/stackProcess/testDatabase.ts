import { seedPurchaseSites } from '../../../dev/fakes/purchaseSites.ts';
import { createDatabase, createPool } from '../../../server/src/db/database.ts';
import { migrateDatabase } from '../../../server/src/db/migrate.ts';
import { insertSampleLocations } from '../../../server/test/support/sampleLocations.ts';
import {
  emptyDatabase,
  getDatabaseUrl,
} from '../../../server/tools/temporaryDatabase.ts';

const REFERENCE_TABLES = [
  'purchase_sites',
  'cities',
  'city_alternate_names',
  'postcodes',
];

export async function prepareTestDatabase(name: string): Promise<void> {
  const config = { url: getDatabaseUrl(name), poolSize: 2 };
  await migrateDatabase(config);
  const database = createDatabase(createPool(config));
  await seedPurchaseSites(database);
  await insertSampleLocations(database);
  await database.destroy();
}

/** Deletes queued jobs and every row that is not reference data. */
export function emptyTestDatabase(name: string): Promise<void> {
  return emptyDatabase(name, REFERENCE_TABLES);
}
