import { inject } from 'vitest';
import {
  createTemporaryDatabase,
  deleteAllRows,
  dropDatabase,
} from './postgres.ts';

let databaseName;

/** Returns the test file's own database, emptied. It is created on first use. */
export async function resetTestDatabase() {
  databaseName ??= await createTemporaryDatabase(
    inject('templateDatabaseName'),
  );
  await deleteAllRows(databaseName);
  return databaseName;
}

export async function dropTestDatabase() {
  if (databaseName) {
    await dropDatabase(databaseName);
  }
}
