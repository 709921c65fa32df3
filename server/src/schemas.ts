import { z } from 'zod';
import { ERROR_STATUSES, type ErrorCode } from './errors.ts';

const graphemeSegmenter = new Intl.Segmenter();
/** Bounds the work of segmenting: the longest emoji sequences take 15 UTF-16 code units. */
const MAX_CODE_UNITS_PER_GRAPHEME = 16;

/** An ISO 8601 string in JSON and a `Date` in handlers. */
export const instantSchema = z.codec(
  z.iso.datetime({ offset: true }),
  z.date(),
  {
    decode: text => new Date(text),
    encode: date => date.toISOString(),
  },
);

export const applianceParamsSchema = z.object({ id: z.uuid() });

export const noContentSchema = z.undefined().describe('No content');

export const errorSchema = z
  .object({
    code: z
      .enum(Object.keys(ERROR_STATUSES) as ErrorCode[])
      .meta({ id: 'ErrorCode' }),
    message: z.string(),
  })
  .meta({ id: 'ApiError' });

/** One line of user text: normalized, trimmed, and measured in graphemes so that an emoji counts once. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .max(maxLength * MAX_CODE_UNITS_PER_GRAPHEME, { abort: true })
    .overwrite(text => text.normalize('NFC').replace(/\s+/g, ' ').trim())
    .refine(
      text => !/[\p{Cc}\p{Cs}]/u.test(text),
      'must not contain control characters',
    )
    .refine(
      text => /\P{Default_Ignorable_Code_Point}/u.test(text),
      'must not be empty',
    )
    .refine(
      text => [...graphemeSegmenter.segment(text)].length <= maxLength,
      `must have at most ${maxLength} characters`,
    )
    .describe(`1 to ${maxLength} characters`);
}
