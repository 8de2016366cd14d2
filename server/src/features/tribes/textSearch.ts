import sql, {type Sql} from 'sql-template-tag';

/** SQL condition for "`column` contains every word of `query`", ignoring case and accents. */
export function buildTextSearchCondition(column: Sql, query: string) {
  const words = query.split(/\s+/).filter(Boolean);
  return words.length === 0
    ? sql`TRUE`
    : sql`NOT EXISTS (SELECT FROM unnest(${words}::text[]) word
                       WHERE strpos(fold_name(${column}), fold_name(word)) = 0)`;
}
