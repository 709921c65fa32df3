import { inject } from 'vitest';
import {
  createTemporaryDatabase,
  dropDatabase,
  executeSql,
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

export async function listTableNames() {
  const { rows } = await executeSql(
    databaseName,
    `select tablename from pg_tables where schemaname = 'public' and tablename not like 'kysely%'`,
  );
  return [...rows.map(row => row.tablename), 'pgboss.job'];
}

/** Returns the name of the test file's own database, emptied. It is created on first use. */
export async function resetTestDatabase() {
  databaseName ??= await createTestDatabase();
  // One statement, so that foreign keys are checked after all the deletes.
  const deletes = (await listTableNames()).map(
    (table, index) => `delete_${index} as (delete from ${table})`,
  );
  await executeSql(databaseName, `with ${deletes.join(', ')} select`);
  return databaseName;
}

export async function dropTestDatabase() {
  if (databaseName) {
    await dropDatabase(databaseName);
  }
}
