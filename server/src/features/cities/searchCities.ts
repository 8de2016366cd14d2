import {
  cityIdSchema,
  type CitySearchResult,
  type PageQuery,
} from '@samewhere/contract';
import sql, {empty} from 'sql-template-tag';
import {z} from 'zod';
import type {AppContext} from '../../infrastructure/context';
import {
  buildPage,
  decodeCursor,
} from '../../infrastructure/database/pagination';
import {buildSearchKey, splitSearchWords} from './searchKeys';

const EXACT_MATCH_FACTOR = 8;
const MAX_SHORT_PREFIX_BYTES = 2;
const LAST_CODE_POINT = '\u{10ffff}';

const sortKeySchema = z.tuple([z.int32(), cityIdSchema]);

function selectUpcomingEvents(now: Date) {
  return sql`SELECT city_id FROM events WHERE status = 'approved' AND end_at > ${now}`;
}

function selectActiveCities(now: Date) {
  return sql`SELECT city_id, count(*) AS score FROM (${selectUpcomingEvents(now)}) upcoming GROUP BY city_id`;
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

/** Lists the cities that match `query`, best first. An empty query lists the cities with the most upcoming events. */
export async function searchCities(
  {database, getCurrentTime}: Pick<AppContext, 'database' | 'getCurrentTime'>,
  {query, cursor, limit}: PageQuery & {query: string},
) {
  const sortKey = decodeCursor(cursor, sortKeySchema);
  const words = splitSearchWords(query);
  if (query && words.length === 0) {
    return {items: [], nextCursor: null};
  }
  const now = getCurrentTime();
  const eventCount = query
    ? sql`(SELECT count(*) FROM (${selectUpcomingEvents(now)}) upcoming WHERE upcoming.city_id = cities.id)`
    : sql`score`;
  const rows = await database.queryRows<CitySearchResult & {score: number}>(sql`
    SELECT id, name, region, country, timezone, score,
           ${eventCount} AS upcoming_event_count
      FROM (SELECT * FROM (${query ? selectMatchingCities(words) : selectActiveCities(now)}) matches
             ${sortKey ? sql`WHERE (score, city_id) < (${sortKey[0]}, ${sortKey[1]})` : empty}
             ORDER BY score DESC, city_id DESC LIMIT ${limit + 1}) page
      JOIN cities ON cities.id = page.city_id
     ORDER BY score DESC, id DESC`);
  return buildPage(
    rows,
    limit,
    row => [row.score, row.id],
    (row): CitySearchResult => row,
  );
}
