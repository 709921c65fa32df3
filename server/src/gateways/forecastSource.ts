import { subSeconds } from 'date-fns';
import { z } from 'zod';

export interface Coordinates {
  lat: number;
  lon: number;
}

export interface SourceHour {
  /** ISO 8601 instant in UTC. */
  time: string;
  tempC: number | null;
  humidity: number | null;
  precipProb: number | null;
}

export interface SourceForecast {
  /** IANA time zone of the location. */
  timeZone: string;
  hours: SourceHour[];
}

export interface ForecastSource {
  isAvailable: boolean;
  fetchForecast(coordinates: Coordinates): Promise<SourceForecast>;
}

export const FORECAST_TIMEOUT_MS = 5_000;

// The third day keeps "tomorrow" complete in a forecast that was stored before midnight.
const FORECAST_DAY_COUNT = 3;

const percentSchema = z
  .number()
  .min(0)
  .max(100)
  .transform(Math.round)
  .nullable()
  .catch(null);

const openMeteoResponseSchema = z.object({
  timezone: z.string(),
  utc_offset_seconds: z.int(),
  hourly: z.object({
    time: z.array(z.iso.datetime({ local: true })).min(1),
    temperature_2m: z.array(z.number().nullable()),
    relative_humidity_2m: z.array(percentSchema),
    precipitation_probability: z.array(percentSchema),
  }),
});

function parseForecast(body: unknown): SourceForecast {
  const response = openMeteoResponseSchema.parse(body);
  const { hourly } = response;
  return {
    timeZone: response.timezone,
    hours: hourly.time.map((localTime, index) => ({
      // Open-Meteo applies one fixed offset to every hour, even across a clock change.
      time: subSeconds(
        new Date(`${localTime}Z`),
        response.utc_offset_seconds,
      ).toISOString(),
      tempC: hourly.temperature_2m[index] ?? null,
      humidity: hourly.relative_humidity_2m[index] ?? null,
      precipProb: hourly.precipitation_probability[index] ?? null,
    })),
  };
}

const unavailableForecastSource: ForecastSource = {
  isAvailable: false,
  fetchForecast: () =>
    Promise.reject(new Error('FORECAST_URL is not configured')),
};

/** `url` is the full forecast endpoint; its own query parameters, such as `apikey`, are kept. */
export function createForecastSource({
  url,
}: {
  url: string | undefined;
}): ForecastSource {
  if (!url) {
    return unavailableForecastSource;
  }

  return {
    isAvailable: true,
    async fetchForecast({ lat, lon }) {
      const requestUrl = new URL(url);
      const { searchParams } = requestUrl;
      searchParams.set('latitude', String(lat));
      searchParams.set('longitude', String(lon));
      searchParams.set(
        'hourly',
        'temperature_2m,relative_humidity_2m,precipitation_probability',
      );
      searchParams.set('timezone', 'auto');
      searchParams.set('forecast_days', String(FORECAST_DAY_COUNT));

      const response = await fetch(requestUrl, {
        signal: AbortSignal.timeout(FORECAST_TIMEOUT_MS),
      });
      if (!response.ok) {
        await response.body?.cancel();
        throw new Error(
          `Forecast source answered with HTTP status ${response.status}`,
        );
      }
      return parseForecast(await response.json());
    },
  };
}
