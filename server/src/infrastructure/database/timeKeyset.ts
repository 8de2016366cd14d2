import {idSchema, type PageQuery} from '@samewhere/contract';
import sql, {raw, type Sql} from 'sql-template-tag';
import {z} from 'zod';
import {cursorInstantSchema, decodeCursor} from './pagination';

const sortKeySchema = z.tuple([cursorInstantSchema, idSchema]);

/** The SQL parts of a list that is paged by the sort key `[time, id]`. */
export function buildTimeKeyset(
  {cursor, limit}: PageQuery,
  [timeColumn, idColumn]: [Sql, Sql],
  direction: 'ASC' | 'DESC',
) {
  const sortKey = decodeCursor(cursor, sortKeySchema);
  const operator = raw(direction === 'ASC' ? '>' : '<');
  return {
    cursorCondition: sortKey
      ? sql`(${timeColumn}, ${idColumn}) ${operator} (${sortKey[0]}::timestamptz, ${sortKey[1]}::uuid)`
      : sql`true`,
    orderAndLimit: sql`ORDER BY ${timeColumn} ${raw(direction)}, ${idColumn} ${raw(direction)} LIMIT ${limit + 1}`,
  };
}
