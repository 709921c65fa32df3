import { parse } from 'csv-parse/sync';
import { z } from 'zod';
import type { PostcodeRecord } from './repository.ts';
import { createSearchKey } from './searchKey.ts';

const COLUMN_NAMES = [
  'countryCode',
  'postcode',
  'locality',
  'region',
  'regionCode',
  'county',
  'countyCode',
  'community',
  'communityCode',
  'lat',
  'lon',
  'accuracy',
];

function createCoordinateSchema(limit: number) {
  const message = `expected a decimal number from -${limit} to ${limit}`;
  return z
    .string(message)
    .transform(text => (text === '' ? null : Number(text)))
    .pipe(
      z.number(message).min(-limit, message).max(limit, message).nullable(),
    );
}

const nameSchema = z.string().transform(name => name || null);

const rowSchema = z.object({
  countryCode: z
    .string()
    .regex(/^[A-Z]{2}$/, 'expected a two-letter ISO 3166 code'),
  postcode: z
    .string()
    .regex(/^[A-Za-z0-9].{0,19}$/, 'expected 1 to 20 characters, unquoted'),
  locality: nameSchema,
  region: nameSchema,
  lat: createCoordinateSchema(90),
  lon: createCoordinateSchema(180),
});

function parseRow(fields: Record<string, string>, lineNumber: number) {
  const result = rowSchema.safeParse(fields);
  if (result.success) {
    return result.data;
  }

  const problems = result.error.issues.map(({ path, message }) => {
    const columnName = path.join('.');
    return `${columnName} is ${JSON.stringify(fields[columnName])}, ${message}`;
  });
  throw new Error(`Line ${lineNumber}: ${problems.join('; ')}`);
}

interface PostalFile {
  postcodes: PostcodeRecord[];
  /** Rows without coordinates, which GeoNames publishes for some postcodes. */
  skippedRowCount: number;
}

/** Reads GeoNames' tab-separated UTF-8 format. A postcode with several rows keeps the first. */
export function parseGeoNamesPostalFile(content: Uint8Array): PostalFile {
  const text = new TextDecoder('utf-8', { fatal: true }).decode(content);
  const rows = parse<ReturnType<typeof parseRow>, Record<string, string>>(
    text,
    {
      columns: COLUMN_NAMES,
      delimiter: '\t',
      record_delimiter: ['\r\n', '\n', '\r'],
      quote: false,
      skip_empty_lines: true,
      skip_records_with_empty_values: true,
      cast: value => value.trim(),
      on_record: (fields, { lines }) => parseRow(fields, lines),
    },
  );

  const postcodesByKey = new Map<string, PostcodeRecord>();
  let skippedRowCount = 0;
  for (const { lat, lon, ...row } of rows) {
    const key = `${row.countryCode} ${createSearchKey(row.postcode)}`;
    if (lat === null || lon === null) {
      skippedRowCount += 1;
    } else if (!postcodesByKey.has(key)) {
      postcodesByKey.set(key, { ...row, lat, lon });
    }
  }
  if (postcodesByKey.size === 0) {
    throw new Error('The file has no postcode with coordinates');
  }
  return { postcodes: [...postcodesByKey.values()], skippedRowCount };
}
