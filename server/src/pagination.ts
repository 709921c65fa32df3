import { sql, type Expression, type SqlBool } from 'kysely';
import { z } from 'zod';

const CURSOR_SEPARATOR = '_';
const DEFAULT_PAGE_SIZE = 30;
const MAX_PAGE_SIZE = 100;

/** The sort key of the last row of a page, for lists ordered by `(instant, id)` descending. */
const cursorSchema = z
  .string()
  .transform(text => text.split(CURSOR_SEPARATOR))
  .pipe(z.tuple([z.iso.datetime(), z.uuid()]))
  .transform(([instant, id]) => ({ instant: new Date(instant), id }));

export const pageQuerySchema = z.object({
  cursor: cursorSchema
    .optional()
    .describe('The nextCursor of the previous page'),
  limit: z.coerce
    .number()
    .int()
    .min(1)
    .max(MAX_PAGE_SIZE)
    .default(DEFAULT_PAGE_SIZE),
});
export type PageQuery = z.output<typeof pageQuerySchema>;

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({
    items: z.array(itemSchema),
    nextCursor: z.string().nullable(),
  });
}

/** The condition for the rows that follow `cursor`; all rows without one. */
export function createCursorFilter(
  instantColumn: string,
  idColumn: string,
  cursor: PageQuery['cursor'],
): Expression<SqlBool> {
  return cursor
    ? sql<SqlBool>`(${sql.ref(instantColumn)}, ${sql.ref(idColumn)}) < (${cursor.instant}, ${cursor.id})`
    : sql<SqlBool>`true`;
}

/** `rows` must be selected with a limit of `limit + 1`: the extra row shows that a next page exists. */
export function buildPage<Item extends { id: string }>(
  rows: Item[],
  limit: number,
  getInstant: (item: Item) => Date,
) {
  const items = rows.slice(0, limit);
  const lastItem = rows.length > limit ? items.at(-1) : undefined;
  const nextCursor = lastItem
    ? [getInstant(lastItem).toISOString(), lastItem.id].join(CURSOR_SEPARATOR)
    : null;
  return { items, nextCursor };
}
