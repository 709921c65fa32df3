import type { Database } from '../../src/db/database.ts';
import {
  replaceCities,
  replacePostcodes,
} from '../../src/modules/locations/repository.ts';

const CITIES = [
  ['Osaka', 'Osaka', '32', 'JP', 2_600_000, 34.69, 135.5],
  ['London', 'England', 'ENG', 'GB', 7_500_000, 51.51, -0.13],
  ['Paris', 'Île-de-France', '11', 'FR', 2_100_000, 48.85, 2.35],
  ['Paris', 'Texas', 'TX', 'US', 25_000, 33.66, -95.56],
  ['Springfield', 'Illinois', 'IL', 'US', 117_000, 39.8, -89.64],
  ['Springfield', 'Missouri', 'MO', 'US', 167_000, 37.22, -93.3],
  ['Springfield', 'Massachusetts', 'MA', 'US', 154_000, 42.1, -72.59],
  ['Springfield Gardens', 'New York', 'NY', 'US', 300_000, 40.66, -73.76],
  ['New York City', 'New York', 'NY', 'US', 8_200_000, 40.71, -74.01],
  ['St. Louis', 'Missouri', 'MO', 'US', 316_000, 38.63, -90.2],
  ['São Paulo', 'São Paulo', '27', 'BR', 10_000_000, -23.55, -46.64],
  ['Łódź', 'Łódź Voivodeship', '74', 'PL', 770_000, 51.77, 19.47],
] as const;

const ALTERNATE_NAMES: Record<string, string[]> = {
  Osaka: ['大阪市', '오사카'],
  London: ['Londres', 'Лондон', 'London UK'],
};

const POSTCODES = [
  ['US', '10001', null, null, 40.75, -74],
  ['JP', '530-0001', 'Umeda', 'Osaka', 34.7, 135.5],
  ['GB', 'SW1A', 'London', 'England', 51.5, -0.14],
] as const;

export async function insertSampleLocations(database: Database): Promise<void> {
  await replaceCities(
    database,
    CITIES.map(
      ([name, region, regionCode, countryCode, population, lat, lon], id) => {
        return {
          id,
          name,
          alternateNames: ALTERNATE_NAMES[name] ?? [],
          region,
          regionCode,
          countryCode,
          population,
          lat,
          lon,
        };
      },
    ),
  );
  await replacePostcodes(
    database,
    POSTCODES.map(([countryCode, postcode, locality, region, lat, lon]) => {
      return { countryCode, postcode, locality, region, lat, lon };
    }),
  );
}
