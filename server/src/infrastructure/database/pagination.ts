import {instantSchema, type Page} from '@samewhere/contract';
import type {z} from 'zod';
import {createValidationError} from '../errors';

/** An instant inside a cursor. ISO 8601 allows year 0 and any number of decimals, which PostgreSQL rejects. */
export const cursorInstantSchema = instantSchema.regex(/^[12].*\.\d{3}Z$/);

export function createInvalidCursorError() {
  return createValidationError('cursor', 'is not a nextCursor of this list');
}

/** Returns the sort key held by `cursor`, or null for the first page. */
export function decodeCursor<SortKey>(
  cursor: string | undefined,
  sortKeySchema: z.ZodType<SortKey>,
) {
  if (!cursor) {
    return null;
  }
  try {
    return sortKeySchema.parse(
      JSON.parse(Buffer.from(cursor, 'base64url').toString()),
    );
  } catch {
    throw createInvalidCursorError();
  }
}

/** Builds a page from `rows` that were queried with `LIMIT limit + 1`. */
export function buildPage<Row, Item>(
  rows: Row[],
  limit: number,
  getSortKey: (row: Row) => unknown,
  mapRow: (row: Row) => Item,
): Page<Item> {
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(mapRow),
    nextCursor: lastRow
      ? Buffer.from(JSON.stringify(getSortKey(lastRow))).toString('base64url')
      : null,
  };
}
