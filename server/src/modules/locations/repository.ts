import { sql, type Selectable } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { Cities, Postcodes } from '../../db/schema.generated.ts';
import { runTransaction } from '../../db/transaction.ts';
import {
  createAlternateNameKey,
  createSearchKey,
  hasLatinLetter,
} from './searchKey.ts';

export type CityRecord = Omit<Selectable<Cities>, 'searchKey'>;
export type CityDefinition = CityRecord & { alternateNames: string[] };
export type PostcodeRecord = Omit<Selectable<Postcodes>, 'searchKey'>;

/** "Paris" ranks Paris, Texas above a somewhat larger city whose name only starts that way. */
const WHOLE_NAME_WEIGHT = 20;

function selectIdsByAlternateName(database: Database, name: string) {
  const key = createAlternateNameKey(name);
  const query = database.selectFrom('cityAlternateNames').select('cityId');
  // "大阪" must find "大阪市". A Latin prefix would match the nicknames and
  // foreign spellings of unrelated cities.
  return hasLatinLetter(name) || key === ''
    ? query.where('searchKey', '=', key)
    : query.where('searchKey', 'like', `${key}%`);
}

/** Finds the cities whose name starts with `name`, and those with that alternate name. */
export function findCitiesByName(
  database: Database,
  name: string,
  limit: number,
): Promise<CityRecord[]> {
  const searchKey = createSearchKey(name);
  // With an array, unlike `in`, PostgreSQL uses an index for both sides of the `or`.
  const hasAlternateName = sql<boolean>`id = any(array(${selectIdsByAlternateName(database, name)}))`;
  const weight = sql`case when search_key = ${searchKey} then ${sql.lit(WHOLE_NAME_WEIGHT)} else 1 end`;
  return database
    .selectFrom('cities')
    .selectAll()
    .where(builder =>
      builder.or([
        builder('searchKey', 'like', `${searchKey}%`),
        hasAlternateName,
      ]),
    )
    .orderBy(sql`(population + 1) * ${weight}`, 'desc')
    .orderBy('id')
    .limit(limit)
    .execute();
}

/** A full postcode comes before the area that contains it. */
export function findPostcodesByKeys(
  database: Database,
  searchKeys: string[],
): Promise<PostcodeRecord[]> {
  return database
    .selectFrom('postcodes')
    .selectAll()
    .where('searchKey', 'in', searchKeys)
    .orderBy('searchKey', 'desc')
    .orderBy('countryCode')
    .execute();
}

/** Sends `rows`, keyed by column name, as one JSON parameter: a statement takes only 65,535 parameters. */
async function insertRows(
  transaction: Database,
  tableName: string,
  rows: object[],
): Promise<void> {
  const table = sql.table(tableName);
  await sql`insert into ${table} select * from json_populate_recordset(null::${table}, ${JSON.stringify(rows)})`.execute(
    transaction,
  );
  await sql`analyze ${table}`.execute(transaction);
}

function listAlternateNameRows({ id, name, alternateNames }: CityDefinition) {
  const keys = new Set(alternateNames.map(createAlternateNameKey));
  keys.delete(createSearchKey(name));
  return [...keys].map(key => ({ search_key: key, city_id: id }));
}

export async function replaceCities(
  database: Database,
  cities: CityDefinition[],
): Promise<void> {
  const cityRows = cities.map(city => ({
    id: city.id,
    search_key: createSearchKey(city.name),
    name: city.name,
    region: city.region,
    region_code: city.regionCode,
    country_code: city.countryCode,
    population: city.population,
    lat: city.lat,
    lon: city.lon,
  }));
  const nameRows = cities.flatMap(listAlternateNameRows);
  await runTransaction(database, async transaction => {
    await transaction.deleteFrom('cities').execute();
    await transaction.deleteFrom('cityAlternateNames').execute();
    await insertRows(transaction, 'cities', cityRows);
    await insertRows(transaction, 'city_alternate_names', nameRows);
  });
}

/** Replaces the postcodes of the countries that occur in `postcodes`. */
export async function replacePostcodes(
  database: Database,
  postcodes: PostcodeRecord[],
): Promise<void> {
  const countryCodes = [
    ...new Set(postcodes.map(record => record.countryCode)),
  ];
  const rows = postcodes.map(({ countryCode, ...record }) => ({
    ...record,
    search_key: createSearchKey(record.postcode),
    country_code: countryCode,
  }));
  await runTransaction(database, async transaction => {
    await transaction
      .deleteFrom('postcodes')
      .where('countryCode', 'in', countryCodes)
      .execute();
    await insertRows(transaction, 'postcodes', rows);
  });
}
