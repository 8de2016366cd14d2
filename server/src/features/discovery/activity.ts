import sql from 'sql-template-tag';
import type {Queryable} from '../../infrastructure/database/database';
import {addMilliseconds, HOUR_MS} from '../../infrastructure/durations';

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
