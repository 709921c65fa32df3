import { CompiledQuery } from 'kysely';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { createDatabase, createPool } from '../src/db/database.ts';
import { importBundledLocations } from '../src/modules/locations/bundledLocations.ts';
import { searchLocations } from '../src/modules/locations/search.ts';
import { getDatabaseUrl } from '../tools/temporaryDatabase.ts';
import { insertSampleLocations } from './support/sampleLocations.ts';
import { resetTestDatabase } from './support/testDatabase.ts';

const IMPORT_TIMEOUT_MS = 240_000;

let database;

beforeAll(async () => {
  const url = getDatabaseUrl(await resetTestDatabase());
  database = createDatabase(createPool({ url, poolSize: 2 }));
  // The import must replace existing rows.
  await insertSampleLocations(database);
  await importBundledLocations(database);
}, IMPORT_TIMEOUT_MS);

afterAll(() => database.destroy());

it.each([
  ['München', 'Munich', 'Germany'],
  ['Wien', 'Vienna', 'Austria'],
  ['Köln', 'Köln', 'Germany'],
  ['Cologne', 'Köln', 'Germany'],
  ['Roma', 'Rome', 'Italy'],
  ['東京', 'Tokyo', 'Japan'],
  ['Москва', 'Moscow', 'Russia'],
  ['York', 'York', 'United Kingdom'],
  ['Los', 'Los Angeles', 'United States'],
  ['Springfield IL', 'Springfield', 'United States'],
])('the best match of "%s" is %s, %s', async (query, name, country) => {
  const [match] = await searchLocations(database, query);

  expect(match).toMatchObject({ name, country });
});

it.each(['Springfield IL', 'sa', '東京'])(
  'the lookup of "%s" scans no whole table',
  async query => {
    const executeQuery = vi.spyOn(database.getExecutor(), 'executeQuery');
    await searchLocations(database, query);
    const statements = executeQuery.mock.calls.map(([statement]) => statement);
    executeQuery.mockRestore();

    expect(statements).not.toEqual([]);
    for (const { sql, parameters } of statements) {
      const { rows } = await database.executeQuery(
        CompiledQuery.raw(`explain ${sql}`, parameters),
      );
      expect(JSON.stringify(rows), sql).not.toContain('Seq Scan');
    }
  },
);
