import { sql, type Selectable } from 'kysely';
import type { Database } from '../../db/database.ts';
import type { Forecasts } from '../../db/schema.generated.ts';
import type { ForecastHour } from './schemas.ts';

/** A 0.1 degree cell, named by its center in tenths of a degree. */
export interface Cell {
  latTenths: number;
  lonTenths: number;
}

export type ForecastRow = Selectable<Forecasts>;

export function findForecast(
  database: Database,
  cell: Cell,
): Promise<ForecastRow | undefined> {
  return database
    .selectFrom('forecasts')
    .selectAll()
    .where(builder => builder.and(cell))
    .executeTakeFirst();
}

/** Of all concurrent callers on all instances, one gets true. The claim lapses at `retryAt`. */
export async function claimFetch(
  database: Database,
  cell: Cell,
  now: Date,
  retryAt: Date,
): Promise<boolean> {
  const claim = { isFetching: true, nextFetchAt: retryAt };
  const claimedRow = await database
    .insertInto('forecasts')
    .values({ ...cell, ...claim })
    .onConflict(conflict =>
      conflict
        .columns(['latTenths', 'lonTenths'])
        .doUpdateSet(claim)
        .where('forecasts.nextFetchAt', '<=', now),
    )
    .returning('latTenths')
    .executeTakeFirst();
  return claimedRow !== undefined;
}

export async function saveForecast(
  database: Database,
  cell: Cell,
  forecast: {
    timeZone: string;
    hours: ForecastHour[];
    fetchedAt: Date;
    nextFetchAt: Date;
  },
): Promise<void> {
  // The driver would send an array as a PostgreSQL array, not as JSON.
  const hours = sql<ForecastHour[]>`${JSON.stringify(forecast.hours)}`;
  await database
    .updateTable('forecasts')
    .set({ ...forecast, hours, isFetching: false })
    .where(builder => builder.and(cell))
    .execute();
}

export async function releaseClaim(
  database: Database,
  cell: Cell,
): Promise<void> {
  await database
    .updateTable('forecasts')
    .set({ isFetching: false })
    .where(builder => builder.and(cell))
    .execute();
}

export async function deleteUnusedForecasts(
  database: Database,
  cutoff: Date,
): Promise<void> {
  await database
    .deleteFrom('forecasts')
    .where('nextFetchAt', '<=', cutoff)
    .execute();
}
