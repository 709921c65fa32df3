import { randomBytes } from 'node:crypto';
import pg from 'pg';

const DEFAULT_DATABASE_URL =
  'postgres://postgres:postgres@localhost:5432/spinwell_dev';

/** The address of another database on the PostgreSQL server at `DATABASE_URL`. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

export async function executeSql(
  databaseName: string,
  text: string,
): Promise<pg.QueryResult> {
  const client = new pg.Client(getDatabaseUrl(databaseName));
  await client.connect();
  try {
    return await client.query(text);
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
