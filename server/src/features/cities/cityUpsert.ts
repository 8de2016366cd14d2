import type {City} from '@samewhere/contract';
import sql from 'sql-template-tag';
import {buildSearchKey, splitSearchWords} from './searchKeys';

export interface CityRecord extends City {
  population: number;
  alternateNames?: string[];
  areaWords?: string[];
}

/** Alternate names include nicknames and former names, which must not outrank a city that bears the name today. */
const ALTERNATE_NAME_FACTOR = 0.05;

function buildRow({alternateNames = [], areaWords = [], ...city}: CityRecord) {
  const searchKeys = [...new Set([city.name, ...alternateNames])].map(name =>
    buildSearchKey(splitSearchWords(name)),
  );
  return {
    ...city,
    area_words: areaWords.join(' '),
    search_keys: [...new Set(searchKeys)].join(' '),
  };
}

/** Returns a statement that inserts or updates cities by id and replaces their search keys. */
export function buildCityUpsert(cities: CityRecord[]) {
  return sql`
    WITH batch AS (
      SELECT * FROM json_to_recordset(${JSON.stringify(cities.map(buildRow))})
          AS (id text, name text, region text, country text, timezone text, population int, area_words text, search_keys text)
    ), stored_cities AS (
      INSERT INTO cities (id, name, region, country, timezone, population, area_words)
      SELECT id, name, region, country, timezone, population, area_words FROM batch
      ON CONFLICT (id) DO UPDATE
         SET name = excluded.name, region = excluded.region, country = excluded.country,
             timezone = excluded.timezone, population = excluded.population, area_words = excluded.area_words
    ), previous_names AS (
      DELETE FROM city_names
       WHERE city_id IN (SELECT id FROM batch)
         -- Evaluated once, which spares a first import the scan: city_names has no index on city_id.
         AND (SELECT count(*) FROM batch JOIN cities USING (id)) > 0
    )
    INSERT INTO city_names (search_key, city_id, weight)
    SELECT search_key, id, population * CASE WHEN key_number = 1 THEN 1 ELSE ${ALTERNATE_NAME_FACTOR}::float END
      FROM batch, unnest(string_to_array(search_keys, ' ')) WITH ORDINALITY AS keys (search_key, key_number)
     WHERE search_key <> ''`;
}
