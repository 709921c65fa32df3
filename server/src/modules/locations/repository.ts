import { sql, type Selectable } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { Cities, Postcodes } from '../../db/schema.generated.ts';
import { runTransaction } from '../../db/transaction.ts';
import { createSearchKey } from './searchKey.ts';

export type CityRecord = Omit<Selectable<Cities>, 'searchKey'>;
export type PostcodeRecord = Omit<Selectable<Postcodes>, 'searchKey'>;

/** "Paris" ranks Paris, Texas above a somewhat larger city whose name only starts that way. */
const WHOLE_NAME_WEIGHT = 20;

export function findCitiesByPrefix(
  database: Database,
  searchKey: string,
  limit: number,
): Promise<CityRecord[]> {
  const weight = sql`case when search_key = ${searchKey} then ${sql.lit(WHOLE_NAME_WEIGHT)} else 1 end`;
  return database
    .selectFrom('cities')
    .selectAll()
    .where('searchKey', 'like', `${searchKey}%`)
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

// Both imports send their rows as one JSON parameter: a statement takes only 65,535 parameters.

export async function replaceCities(
  database: Database,
  cities: CityRecord[],
): Promise<void> {
  const rows = cities.map(({ regionCode, countryCode, ...city }) => ({
    ...city,
    search_key: createSearchKey(city.name),
    region_code: regionCode,
    country_code: countryCode,
  }));
  await runTransaction(database, async transaction => {
    await transaction.deleteFrom('cities').execute();
    await sql`insert into cities select * from json_populate_recordset(null::cities, ${JSON.stringify(rows)})`.execute(
      transaction,
    );
    await sql`analyze cities`.execute(transaction);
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
    await sql`insert into postcodes select * from json_populate_recordset(null::postcodes, ${JSON.stringify(rows)})`.execute(
      transaction,
    );
    await sql`analyze postcodes`.execute(transaction);
  });
}
