import { beforeEach, describe, expect, it } from 'vitest';
import { replacePostcodes } from '../src/modules/locations/repository.ts';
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

  it.each([
    ['LONDRES', 'London'],
    ['Londres, UK', 'London'],
    ['лондон', 'London'],
    ['大阪', 'Osaka'],
    ['大阪市, Japan', 'Osaka'],
    ['오사카'.normalize('NFD'), 'Osaka'],
  ])('finds the alternate name "%s" as %s', async (query, expectedName) => {
    expect(await listMatches(query)).toEqual([expectedName]);
  });

  it.each([
    ['a Latin prefix', 'Londr'],
    ['a transliteration', 'Dabanshi'],
  ])('does not match %s of an alternate name', async (_description, query) => {
    expect(await listMatches(query)).toEqual([]);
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

  it.each(['nowhere', 'Paris, Japan', '%%', '__', 'p', '\0', '😀😀'])(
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
});
