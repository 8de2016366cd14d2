import type {City} from '@samewhere/contract';
import sql from 'sql-template-tag';
import type {Queryable} from '../../infrastructure/database/database';
import {buildSearchKey, splitSearchWords} from './searchKeys';

export interface CityRecord extends City {
  population: number;
  alternateNames?: string[];
  areaWords?: string[];
}

/** Alternate names include nicknames and former names, which must not outrank a city that bears the name today. */
const ALTERNATE_NAME_FACTOR = 0.05;

function listNameRows({id, name, alternateNames = [], population}: CityRecord) {
  const searchKeys = new Set(
    [...new Set([name, ...alternateNames])].map(text =>
      buildSearchKey(splitSearchWords(text)),
    ),
  );
  return [...searchKeys]
    .map((searchKey, index) => ({
      id,
      searchKey,
      weight:
        index === 0
          ? population
          : Math.round(population * ALTERNATE_NAME_FACTOR),
    }))
    .filter(row => row.searchKey);
}

/** Inserts or updates cities by id and replaces their search keys. */
export async function storeCities(queryable: Queryable, cities: CityRecord[]) {
  const nameRows = cities.flatMap(listNameRows);
  const listValues = (key: keyof City | 'population') =>
    cities.map(city => city[key]);

  await queryable.execute(sql`
    DELETE FROM city_names
     WHERE city_id IN (SELECT unnest(${listValues('id')}::text[]))
       -- Evaluated once, which spares a first import the scan: city_names has no index on city_id.
       AND (SELECT count(*) FROM cities WHERE id = ANY(${listValues('id')})) > 0`);
  await queryable.execute(sql`
    INSERT INTO cities (id, name, region, country, timezone, population, area_words)
    SELECT * FROM unnest(${listValues('id')}::text[], ${listValues('name')}::text[], ${listValues('region')}::text[],
                         ${listValues('country')}::text[], ${listValues('timezone')}::text[], ${listValues('population')}::int[],
                         ${cities.map(city => city.areaWords?.join(' ') ?? '')}::text[])
    ON CONFLICT (id) DO UPDATE
       SET name = excluded.name, region = excluded.region, country = excluded.country,
           timezone = excluded.timezone, population = excluded.population, area_words = excluded.area_words`);
  await queryable.execute(sql`
    INSERT INTO city_names (search_key, city_id, weight)
    SELECT * FROM unnest(${nameRows.map(row => row.searchKey)}::text[], ${nameRows.map(row => row.id)}::text[],
                         ${nameRows.map(row => row.weight)}::int[])`);
}
