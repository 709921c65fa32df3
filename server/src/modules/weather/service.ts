import { setTimeout as sleep } from 'node:timers/promises';
import { tz } from '@date-fns/tz';
import { addHours, addSeconds, format } from 'date-fns';
import type { ServerContext } from '../../context.ts';
import { ApiError } from '../../errors.ts';
import {
  FORECAST_TIMEOUT_MS,
  type Coordinates,
} from '../../gateways/forecastSource.ts';
import { searchLocations } from '../locations/search.ts';
import {
  claimFetch,
  findForecast,
  releaseClaim,
  saveForecast,
  type Cell,
  type ForecastRow,
} from './repository.ts';
import type { Forecast, WeatherQuery } from './schemas.ts';

const FORECAST_LIFETIME_HOURS = 1;
/** After a failed fetch, or one whose instance crashed. Longer than the source's timeout. */
const RETRY_DELAY_SECONDS = 10;
const POLL_INTERVAL_MS = 100;
const MAX_POLL_COUNT = FORECAST_TIMEOUT_MS / POLL_INTERVAL_MS;

/** Does nothing if another request has claimed the cell. No connection is held during the fetch. */
async function refreshCell(
  { database, clock, gateways, logger }: ServerContext,
  cell: Cell,
): Promise<void> {
  const now = clock.now();
  if (
    !(await claimFetch(
      database,
      cell,
      now,
      addSeconds(now, RETRY_DELAY_SECONDS),
    ))
  ) {
    return;
  }
  try {
    const { timeZone, hours } = await gateways.forecastSource.fetchForecast(
      getCellCenter(cell),
    );
    await saveForecast(database, cell, {
      timeZone,
      hours: hours.map(hour => ({
        ...hour,
        localTime: format(hour.time, "yyyy-MM-dd'T'HH:mm", {
          in: tz(timeZone),
        }),
      })),
      fetchedAt: now,
      nextFetchAt: addHours(now, FORECAST_LIFETIME_HOURS),
    });
  } catch (err) {
    logger.warn({ err }, 'Forecast refresh failed');
    await releaseClaim(database, cell);
  }
}

async function loadCell(
  context: ServerContext,
  cell: Cell,
): Promise<ForecastRow | undefined> {
  const { database, clock, gateways } = context;
  let row = await findForecast(database, cell);
  if (
    gateways.forecastSource.isAvailable &&
    (!row || row.nextFetchAt <= clock.now())
  ) {
    await refreshCell(context, cell);
    row = await findForecast(database, cell);
  }
  for (
    let pollCount = 0;
    row?.isFetching && pollCount < MAX_POLL_COUNT;
    pollCount += 1
  ) {
    await sleep(POLL_INTERVAL_MS);
    row = await findForecast(database, cell);
  }
  return row;
}

function getCellCenter({ latTenths, lonTenths }: Cell): Coordinates {
  return { lat: latTenths / 10, lon: lonTenths / 10 };
}

async function getCellForecast(
  context: ServerContext,
  { lat, lon }: Coordinates,
): Promise<Omit<Forecast, 'location'>> {
  const cell = {
    latTenths: Math.round(lat * 10),
    lonTenths: Math.round(lon * 10),
  };
  const { timeZone, fetchedAt, hours } = (await loadCell(context, cell)) ?? {};
  if (!timeZone || !fetchedAt || !hours) {
    const cause = context.gateways.forecastSource.isAvailable
      ? 'the forecast source failed'
      : 'FORECAST_URL is not configured';
    throw new ApiError(
      'forecastUnavailable',
      `No forecast is stored for the cell, and ${cause}`,
    );
  }
  return { ...getCellCenter(cell), timeZone, fetchedAt, hours };
}

export async function getForecast(
  context: ServerContext,
  { lat, lon, q }: WeatherQuery,
): Promise<Forecast> {
  if (lat !== undefined && lon !== undefined && q === undefined) {
    return {
      ...(await getCellForecast(context, { lat, lon })),
      location: null,
    };
  }
  if (lat !== undefined || lon !== undefined || q === undefined) {
    throw new ApiError(
      'invalidRequest',
      'querystring must have either lat and lon, or q',
    );
  }
  const [location] = await searchLocations(context.database, q);
  if (!location) {
    throw new ApiError('locationNotFound', 'No city or postcode matches q');
  }
  return { ...(await getCellForecast(context, location)), location };
}
