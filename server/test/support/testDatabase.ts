import { inject } from 'vitest';
import {
  createTemporaryDatabase,
  dropDatabase,
  emptyDatabase,
  executeSql,
  listDataTables,
} from '../../tools/temporaryDatabase.ts';

let databaseName;

async function createTestDatabase() {
  const name = await createTemporaryDatabase(inject('templateDatabaseName'));
  // Tests never crash PostgreSQL, so commits need not wait for the disk.
  await executeSql(
    'postgres',
    `alter database ${name} set synchronous_commit = off`,
  );
  return name;
}

export function listTableNames() {
  return listDataTables(databaseName);
}

/** Returns the name of the test file's own database, emptied. It is created on first use. */
export async function resetTestDatabase() {
  databaseName ??= await createTestDatabase();
  await emptyDatabase(databaseName);
  return databaseName;
}

export async function dropTestDatabase() {
  if (databaseName) {
    await dropDatabase(databaseName);
  }
}
