import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { DEFAULT_DATABASE_URL } from './defaultDatabaseUrl.ts';

/** The address of another database on the PostgreSQL server at `DATABASE_URL`. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

export async function executeSql<Row extends pg.QueryResultRow>(
  databaseName: string,
  text: string,
): Promise<pg.QueryResult<Row>> {
  const client = new pg.Client(getDatabaseUrl(databaseName));
  await client.connect();
  try {
    return await client.query<Row>(text);
  } finally {
    await client.end();
  }
}

export async function createTemporaryDatabase(
  templateName = 'template0',
): Promise<string> {
  const name = `spinwell_temporary_${randomBytes(6).toString('hex')}`;
  await executeSql(
    'postgres',
    `create database ${name} template ${templateName}`,
  );
  return name;
}

export async function dropDatabase(name: string): Promise<void> {
  await executeSql('postgres', `drop database ${name} with (force)`);
}

/** Lists the tables that hold data, including queued jobs. */
export async function listDataTables(databaseName: string): Promise<string[]> {
  const { rows } = await executeSql<{ name: string }>(
    databaseName,
    `select format('%I.%I', schemaname, tablename)::regclass::text as name from pg_tables
     where (schemaname = 'public' and tablename not like 'kysely%')
        or (schemaname = 'pgboss' and tablename = 'job')`,
  );
  return rows.map(row => row.name);
}

export async function emptyDatabase(
  databaseName: string,
  retainedTables: string[] = [],
): Promise<void> {
  // One statement, so that foreign keys are checked after all the deletes.
  const deletes = (await listDataTables(databaseName))
    .filter(table => !retainedTables.includes(table))
    .map((table, index) => `delete_${index} as (delete from ${table})`);
  await executeSql(databaseName, `with ${deletes.join(', ')} select`);
}
