import { randomBytes } from 'node:crypto';
import pg from 'pg';

const DEFAULT_DATABASE_URL =
  'postgres://postgres:postgres@localhost:5432/spinwell_dev';

export function getDatabaseUrl(databaseName) {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

export async function executeSql(databaseName, text) {
  const client = new pg.Client(getDatabaseUrl(databaseName));
  await client.connect();
  try {
    return await client.query(text);
  } finally {
    await client.end();
  }
}

export async function createTemporaryDatabase(templateName = 'template0') {
  const name = `spinwell_test_${randomBytes(6).toString('hex')}`;
  await executeSql(
    'postgres',
    `create database ${name} template ${templateName}`,
  );
  // Tests never crash PostgreSQL, so commits need not wait for the disk.
  await executeSql(
    'postgres',
    `alter database ${name} set synchronous_commit = off`,
  );
  return name;
}

export async function dropDatabase(name) {
  await executeSql('postgres', `drop database ${name} with (force)`);
}

export async function deleteAllRows(databaseName) {
  const { rows } = await executeSql(
    databaseName,
    `select tablename from pg_tables where schemaname = 'public' and tablename not like 'kysely%'`,
  );
  const tables = [...rows.map(row => row.tablename), 'pgboss.job'];
  // One statement, so that foreign keys are checked after all the deletes.
  const deletes = tables.map(
    (table, index) => `delete_${index} as (delete from ${table})`,
  );
  await executeSql(databaseName, `with ${deletes.join(', ')} select`);
}
