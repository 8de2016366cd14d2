import sql, {type Sql} from 'sql-template-tag';
import type {Queryable} from '../../infrastructure/database/database';

/** SQL for a `City` as JSON. */
export function buildCityJson(cityIdColumn: Sql) {
  return sql`(SELECT json_build_object('id', id, 'name', name, 'region', region, 'country', country, 'timezone', timezone)
                FROM cities WHERE id = ${cityIdColumn})`;
}

export async function hasCity(queryable: Queryable, cityId: string) {
  return (
    (await queryable.execute(sql`SELECT FROM cities WHERE id = ${cityId}`)) ===
    1
  );
}
