import {LRUCache} from 'lru-cache';
import sql from 'sql-template-tag';
import type {AppContext} from '../../infrastructure/context';
import {SECOND_MS} from '../../infrastructure/durations';

export const EVENT_COUNT_LIFETIME_MS = 30 * SECOND_MS;

export type CityContext = Pick<AppContext, 'database' | 'getCurrentTime'>;

/** Counting reads every upcoming event and gives all users the same result, so it is kept for a short time. */
export function createEventCountLoader({
  database,
  getCurrentTime,
}: CityContext) {
  const countsByPeriod = new LRUCache<number, Map<string, number>>({
    // The second entry lets a query finish after its period has ended.
    max: 2,
    async fetchMethod() {
      const rows = await database.queryRows<{
        cityId: string;
        count: number;
      }>(sql`
        SELECT city_id, count(*) FROM events WHERE status = 'approved' AND end_at > ${getCurrentTime()} GROUP BY city_id`);
      return new Map(rows.map(({cityId, count}) => [cityId, count]));
    },
  });

  /** Returns the number of upcoming events by city id, for the cities that have any. */
  return function loadEventCounts() {
    return countsByPeriod.forceFetch(
      Math.floor(getCurrentTime().getTime() / EVENT_COUNT_LIFETIME_MS),
    );
  };
}
