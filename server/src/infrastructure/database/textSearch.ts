import sql, {type Sql} from 'sql-template-tag';

/** SQL condition for "`foldedText` contains every word of `query`". `foldedText` is a result of `fold_name`. */
export function buildTextSearchCondition(foldedText: Sql, query: string) {
  const words = query.split(/\s+/).filter(Boolean);
  // Wildcards are escaped after folding, which can produce them from full-width characters.
  // Without `coalesce` the planner expects almost no match, and sorts all rows instead of stopping at a full page.
  return words.length === 0
    ? sql`TRUE`
    : sql`coalesce(${foldedText} LIKE ALL (ARRAY(
        SELECT '%' || regexp_replace(fold_name(word), '[\\\\%_]', '\\\\\\&', 'g') || '%' FROM unnest(${words}::text[]) word)), false)`;
}
