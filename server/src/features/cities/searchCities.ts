import {
  cityIdSchema,
  type City,
  type CitySearchResult,
  type PageQuery,
} from '@samewhere/contract';
import sql, {empty} from 'sql-template-tag';
import {z} from 'zod';
import {
  buildPage,
  decodeCursor,
} from '../../infrastructure/database/pagination';
import {createEventCountLoader, type CityContext} from './eventCounts';
import {buildSearchKey, splitSearchWords} from './searchKeys';

const EXACT_MATCH_FACTOR = 8;
const MAX_SHORT_PREFIX_BYTES = 2;
const LAST_CODE_POINT = '\u{10ffff}';

const sortKeySchema = z.tuple([z.int32(), cityIdSchema]);

function selectActiveCities(eventCounts: Map<string, number>) {
  return sql`
    SELECT * FROM unnest(${[...eventCounts.keys()]}::text[], ${[...eventCounts.values()]}::int[]) active (city_id, score)`;
}

/** Reads `words` as the start of a name, as a whole name, and as a whole name followed by its region or country. */
function selectMatchingCities(words: string[]) {
  const searchKey = buildSearchKey(words);
  const splitIndexes = words.map((_word, index) => index).slice(1);
  const nameKeys = splitIndexes.map(index =>
    buildSearchKey(words.slice(0, index)),
  );
  const areaQueries = splitIndexes.map(index => words.slice(index).join(' '));
  // One or two letters begin tens of thousands of names. The literal matches the index city_names_prominent.
  const prominenceCondition =
    Buffer.byteLength(searchKey) <= MAX_SHORT_PREFIX_BYTES
      ? sql`AND weight >= 50000`
      : empty;

  return sql`
    SELECT city_id, max(weight) AS score
      FROM (SELECT city_id, weight FROM city_names
             WHERE search_key > ${searchKey} AND search_key < ${searchKey + LAST_CODE_POINT} ${prominenceCondition}
            UNION ALL
            SELECT city_id, weight * ${EXACT_MATCH_FACTOR} FROM city_names WHERE search_key = ${searchKey}
            UNION ALL
            SELECT city_id, weight
              FROM unnest(${nameKeys}::text[], ${areaQueries}::text[]) AS split (name_key, area_query)
              JOIN city_names ON search_key = name_key
              JOIN cities ON cities.id = city_id
             WHERE NOT EXISTS (SELECT FROM unnest(string_to_array(area_query, ' ')) AS word
                                WHERE strpos(' ' || area_words, ' ' || word) = 0)) names
     GROUP BY city_id`;
}

export function createCitySearch(context: CityContext) {
  const loadEventCounts = createEventCountLoader(context);

  /** Lists the cities that match `query`, best first. An empty query lists the cities with the most upcoming events. */
  return async function searchCities({
    query,
    cursor,
    limit,
  }: PageQuery & {query: string}) {
    const sortKey = decodeCursor(cursor, sortKeySchema);
    const words = splitSearchWords(query);
    if (query && words.length === 0) {
      return {items: [], nextCursor: null};
    }
    const eventCounts = await loadEventCounts();
    const rows = await context.database.queryRows<City & {score: number}>(sql`
      SELECT id, name, region, country, timezone, score
        FROM (SELECT * FROM (${query ? selectMatchingCities(words) : selectActiveCities(eventCounts)}) matches
               ${sortKey ? sql`WHERE (score, city_id) < (${sortKey[0]}, ${sortKey[1]})` : empty}
               ORDER BY score DESC, city_id DESC LIMIT ${limit + 1}) page
        JOIN cities ON cities.id = page.city_id
       ORDER BY score DESC, id DESC`);
    return buildPage(
      rows,
      limit,
      row => [row.score, row.id],
      (row): CitySearchResult => ({
        ...row,
        upcomingEventCount: eventCounts.get(row.id) ?? 0,
      }),
    );
  };
}
