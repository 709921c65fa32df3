import type { Database } from '../../db/database.ts';
import {
  findCitiesByName,
  findPostcodesByKeys,
  type CityRecord,
  type PostcodeRecord,
} from './repository.ts';
import type { LocationMatch } from './schemas.ts';
import { createSearchKey, listPostcodeKeys, splitWords } from './searchKey.ts';

const MAX_MATCH_COUNT = 10;
const MAX_CANDIDATE_COUNT = 300;
const MAX_QUALIFIER_WORD_COUNT = 5;
/** A shorter prefix would sort a large part of the table. */
const MIN_PREFIX_LENGTH = 2;

const countryNames = new Intl.DisplayNames(['en'], { type: 'region' });
const COUNTRY_ALIASES: Record<string, string[]> = { US: ['USA'], GB: ['UK'] };

function getCountryName(countryCode: string): string {
  return countryNames.of(countryCode) ?? countryCode;
}

/** Whether `qualifierKey` begins the city's region, its country, or one after the other. */
function matchesQualifier(city: CityRecord, qualifierKey: string): boolean {
  const { region, regionCode, countryCode } = city;
  const regions = ['', region ?? '', regionCode];
  const countries = [
    getCountryName(countryCode),
    countryCode,
    ...(COUNTRY_ALIASES[countryCode] ?? []),
  ];
  return regions.some(regionText =>
    countries.some(countryText =>
      createSearchKey(`${regionText} ${countryText}`).startsWith(qualifierKey),
    ),
  );
}

/** Reads "Paris TX" or "Paris, France" by trying each of the last words as the qualifier's first. */
async function findQualifiedCities(
  database: Database,
  query: string,
  { isWholeName }: { isWholeName: boolean },
): Promise<CityRecord[]> {
  const words = splitWords(query);
  const maxQualifierWordCount = Math.min(
    words.length - 1,
    MAX_QUALIFIER_WORD_COUNT,
  );
  for (let wordCount = 1; wordCount <= maxQualifierWordCount; wordCount += 1) {
    const name = words.slice(0, -wordCount).join(' ');
    const nameKey = createSearchKey(name);
    const qualifierKey = createSearchKey(words.slice(-wordCount).join(' '));
    if (nameKey.length < MIN_PREFIX_LENGTH) {
      break;
    }

    const candidates = await findCitiesByName(
      database,
      name,
      MAX_CANDIDATE_COUNT,
    );
    const cities = candidates.filter(
      city =>
        (!isWholeName || createSearchKey(city.name) === nameKey) &&
        matchesQualifier(city, qualifierKey),
    );
    if (cities.length > 0) {
      return cities;
    }
  }
  return [];
}

function createCityMatch({
  id,
  name,
  region,
  countryCode,
  lat,
  lon,
}: CityRecord): LocationMatch {
  return {
    id: `city-${id}`,
    name,
    region,
    country: getCountryName(countryCode),
    lat,
    lon,
  };
}

function createPostcodeMatch(record: PostcodeRecord): LocationMatch {
  const { countryCode, postcode, locality, region, lat, lon } = record;
  return {
    id: `postcode-${countryCode}-${postcode}`,
    name: locality ? `${postcode} ${locality}` : postcode,
    region,
    country: getCountryName(countryCode),
    lat,
    lon,
  };
}

/** Returns the best match first. */
export async function searchLocations(
  database: Database,
  query: string,
): Promise<LocationMatch[]> {
  const searchKey = createSearchKey(query);
  if (searchKey.length < MIN_PREFIX_LENGTH) {
    return [];
  }

  const postcodes = await findPostcodesByKeys(
    database,
    listPostcodeKeys(query),
  );
  const cities = await findCitiesByName(database, query, MAX_MATCH_COUNT);
  // Otherwise "Saint Louis" would also list every Saint-something in Louisiana.
  const isWholeName = postcodes.length + cities.length > 0;
  const qualifiedCities = await findQualifiedCities(database, query, {
    isWholeName,
  });

  const cityMatches = [
    ...cities,
    ...qualifiedCities.filter(({ id }) => !cities.some(city => city.id === id)),
  ].map(createCityMatch);
  return [...postcodes.map(createPostcodeMatch), ...cityMatches].slice(
    0,
    MAX_MATCH_COUNT,
  );
}
