import sql from 'sql-template-tag';
import type {Queryable} from '../../infrastructure/database/database';
import {addMilliseconds, DAY_MS, HOUR_MS} from '../../infrastructure/durations';

/** Ranking prefers people who were active within fewer of these days. */
const ACTIVITY_THRESHOLD_DAYS = [14, 3, 1];

const ACTIVITY_RESOLUTION_MS = HOUR_MS;
/** With one entry an hour at most, a ranking instant can be reconstructed for at least a day. */
const MAX_EARLIER_TIME_COUNT = 24;

/** Stores that `userId` is active, unless `lastActiveAt` is recent enough already. */
export async function recordActivity(
  queryable: Queryable,
  {userId, lastActiveAt}: {userId: string; lastActiveAt: string},
  now: Date,
) {
  const cutoff = addMilliseconds(now, -ACTIVITY_RESOLUTION_MS);
  if (new Date(lastActiveAt) < cutoff) {
    await queryable.execute(sql`
      UPDATE profiles
         SET last_active_at = ${now},
             earlier_active_times = (last_active_at || earlier_active_times)[1:${MAX_EARLIER_TIME_COUNT}]
       WHERE user_id = ${userId} AND last_active_at < ${cutoff}`);
  }
}

/**
 * SQL for the number of `ACTIVITY_THRESHOLD_DAYS` that the row `profile` met at `rankedAt`.
 * Later activity is ignored, so that nobody moves across a cursor between two pages.
 */
export function buildActivityLevelExpression(rankedAt: Date) {
  const cutoffs = ACTIVITY_THRESHOLD_DAYS.map(dayCount =>
    addMilliseconds(rankedAt, -dayCount * DAY_MS),
  );
  return sql`width_bucket(
    CASE WHEN profile.last_active_at <= ${rankedAt} THEN profile.last_active_at
         ELSE (SELECT coalesce(max(active_at), ${rankedAt}) FROM unnest(profile.earlier_active_times) active_at
                WHERE active_at <= ${rankedAt}) END,
    ${cutoffs}::timestamptz[])`;
}
