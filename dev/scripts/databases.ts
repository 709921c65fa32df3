import pg from 'pg';

import { getDatabaseName } from './devSettings.ts';

const CONNECTION_TIMEOUT_MS = 5000;
const MAINTENANCE_DATABASE_NAME = 'postgres';

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

export async function runQuery(
  databaseUrl: string,
  text: string,
  values?: unknown[],
) {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

function runMaintenanceQuery(
  databaseUrl: string,
  text: string,
  values?: unknown[],
) {
  const maintenanceUrl = replaceDatabaseName(
    databaseUrl,
    MAINTENANCE_DATABASE_NAME,
  );
  return runQuery(maintenanceUrl, text, values);
}

export async function createDatabaseIfMissing(
  databaseUrl: string,
): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const { rowCount } = await runMaintenanceQuery(
    databaseUrl,
    'select from pg_database where datname = $1',
    [name],
  );
  if (rowCount === 0) {
    await runMaintenanceQuery(
      databaseUrl,
      `create database ${pg.escapeIdentifier(name)}`,
    );
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await runMaintenanceQuery(
    databaseUrl,
    `drop database if exists ${name} with (force)`,
  );
}
