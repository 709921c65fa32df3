import { CompiledQuery } from 'kysely';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { importBundledLocations } from '../src/modules/locations/bundledLocations.ts';
import { replacePostcodes } from '../src/modules/locations/repository.ts';
import { searchLocations } from '../src/modules/locations/search.ts';
import { createUser } from './support/factories.ts';
import { insertSampleLocations } from './support/sampleLocations.ts';
import { startTestServer } from './support/testServer.ts';

let server;
let user;

beforeEach(async () => {
  server = await startTestServer();
  user = await createUser(server);
  await insertSampleLocations(server.database);
});

function getLocations(query) {
  return server.request(
    user,
    'GET',
    `/locations?${new URLSearchParams({ q: query })}`,
  );
}

async function listMatches(query, field = 'name') {
  const { body } = await getLocations(query);
  return body.map(match => match[field]);
}

describe('GET /locations', () => {
  it.each([
    ['OSAKA', 'Osaka'],
    ['Ōsaka', 'Osaka'],
    ['ｏｓａｋａ', 'Osaka'],
    ['lodz', 'Łódź'],
    [' sao-paulo ', 'São Paulo'],
    ['SãoPaulo'.normalize('NFD'), 'São Paulo'],
    ['Saint Louis', 'St. Louis'],
    ['new york', 'New York City'],
    ['New York City, NY', 'New York City'],
    ['New York, NY', 'New York City'],
    ['London UK', 'London'],
    ['10001', '10001'],
    ['10001-1234', '10001'],
    ['〒５３０−０００１', '530-0001 Umeda'],
    ['5300001', '530-0001 Umeda'],
    ['sw1a 1aa', 'SW1A London'],
  ])('finds "%s" as %s', async (query, expectedName) => {
    expect(await listMatches(query)).toEqual([expectedName]);
  });

  it('offers each city of an ambiguous name with its region and country', async () => {
    expect((await getLocations('Paris')).body).toMatchObject([
      {
        name: 'Paris',
        region: 'Île-de-France',
        country: 'France',
        lat: 48.85,
        lon: 2.35,
      },
      { name: 'Paris', region: 'Texas', country: 'United States' },
    ]);
  });

  it('ranks by population, with whole names before longer ones of a similar size', async () => {
    expect(await listMatches('Springfield', 'region')).toEqual([
      'Missouri',
      'Massachusetts',
      'Illinois',
      'New York',
    ]);
  });

  it.each([
    'Paris, TX',
    'paris texas',
    'Paris, Texas, USA',
    'Paris US',
    'Paris, United',
  ])('narrows "%s" by region or country', async query => {
    expect(await listMatches(query, 'region')).toEqual(['Texas']);
  });

  it.each(['nowhere', 'Paris, Japan', '%%', '__', 'p', '\0'])(
    'finds nothing for %j',
    async query => {
      expect(await listMatches(query)).toEqual([]);
    },
  );

  it.each([' ', 'x'.repeat(101)])(
    'refuses a blank or oversized query',
    async query => {
      expect((await getLocations(query)).status).toBe(400);
    },
  );
});

describe('location imports', () => {
  it("replace one country's postcodes and keep the others", async () => {
    const postcode = {
      countryCode: 'JP',
      postcode: '10001',
      locality: null,
      region: null,
      lat: 35,
      lon: 139,
    };

    await replacePostcodes(server.database, [postcode]);

    expect(await listMatches('530-0001')).toEqual([]);
    expect(await listMatches('10001', 'country')).toEqual([
      'Japan',
      'United States',
    ]);
  });

  it(
    'leave every lookup on an index at full data size',
    { timeout: 120_000 },
    async () => {
      const { cityCount } = await importBundledLocations(server.database);
      const executeQuery = vi.spyOn(
        server.database.getExecutor(),
        'executeQuery',
      );

      const matches = await searchLocations(server.database, 'Springfield IL');
      await searchLocations(server.database, 'sa');

      expect(cityCount).toBeGreaterThan(100_000);
      expect(matches).toMatchObject([
        { name: 'Springfield', region: 'Illinois' },
      ]);
      const queries = executeQuery.mock.calls.map(([query]) => query);
      expect(queries).not.toEqual([]);
      for (const { sql, parameters } of queries) {
        const { rows } = await server.database.executeQuery(
          CompiledQuery.raw(`explain ${sql}`, parameters),
        );
        expect(JSON.stringify(rows), sql).toContain('Index Cond');
      }
    },
  );
});
