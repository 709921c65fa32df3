import { z } from 'zod';
import { instantSchema } from '../../schemas.ts';
import {
  latitudeSchema,
  locationMatchSchema,
  locationQuerySchema,
  longitudeSchema,
} from '../locations/schemas.ts';

/** Unlike `z.coerce`, this refuses an empty parameter instead of reading it as 0. */
function parseQueryNumber(value: unknown): unknown {
  return typeof value === 'string' && value.trim() !== ''
    ? Number(value)
    : value;
}

export const weatherQuerySchema = z.object({
  lat: z.preprocess(parseQueryNumber, latitudeSchema).optional(),
  lon: z.preprocess(parseQueryNumber, longitudeSchema).optional(),
  q: locationQuerySchema.optional(),
});

const forecastHourSchema = z
  .object({
    time: z.iso.datetime(),
    localTime: z
      .string()
      .describe('YYYY-MM-DDTHH:mm in the time zone of the cell'),
    tempC: z.number().nullable(),
    humidity: z.int().nullable().describe('Relative humidity in percent'),
    precipProb: z
      .int()
      .nullable()
      .describe('Precipitation probability in percent'),
  })
  .meta({ id: 'ForecastHour' });

export const forecastSchema = z
  .object({
    lat: latitudeSchema.describe('Center of the 0.1 degree cell'),
    lon: longitudeSchema,
    location: locationMatchSchema.nullable().describe('The best match for `q`'),
    timeZone: z.string().describe('IANA time zone of the cell'),
    fetchedAt: instantSchema.describe(
      'More than an hour ago if the forecast source failed',
    ),
    hours: z.array(forecastHourSchema),
  })
  .meta({ id: 'Forecast' });

export type WeatherQuery = z.infer<typeof weatherQuerySchema>;
export type ForecastHour = z.infer<typeof forecastHourSchema>;
export type Forecast = z.infer<typeof forecastSchema>;
