import { z } from 'zod';

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export const locationQuerySchema = z
  .string()
  .trim()
  .min(1)
  .max(100)
  .describe(
    'A postcode, or a city name that may be followed by its region and country',
  );

export const searchLocationsQuerySchema = z.object({ q: locationQuerySchema });

export const locationMatchSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    region: z.string().nullable(),
    country: z.string().describe('English name'),
    lat: latitudeSchema,
    lon: longitudeSchema,
  })
  .meta({ id: 'LocationMatch' });

export type LocationMatch = z.infer<typeof locationMatchSchema>;
