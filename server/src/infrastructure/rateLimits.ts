import {ApiError} from '@samewhere/contract';
import sql, {type Sql} from 'sql-template-tag';
import type {Queryable} from './database/database';
import {addMilliseconds, getSecondsUntil} from './durations';

/** Throws `rate_limited` unless `retryAfterSeconds` is 0. `rule` tells the app which limit applied. */
export function assertNoWait(
  retryAfterSeconds: number,
  message: string,
  rule?: string,
) {
  if (retryAfterSeconds > 0) {
    throw new ApiError('rate_limited', message, {rule, retryAfterSeconds});
  }
}

/** Seconds until the window that began at `startTime` ends; 0 when it has ended or never began. */
export function getWindowWaitSeconds(
  startTime: Date | string | null | undefined,
  windowMs: number,
  now: Date,
) {
  const endTime = startTime && addMilliseconds(startTime, windowMs);
  return endTime && endTime > now ? getSecondsUntil(endTime, now) : 0;
}

interface SlidingWindow {
  /** Selects the `created_at` of each counted row. */
  entriesQuery: Sql;
  maxCount: number;
  windowMs: number;
}

/** Seconds until the window has room for another entry; 0 when it has room now. */
export async function queryWindowWaitSeconds(
  queryable: Queryable,
  {entriesQuery, maxCount, windowMs}: SlidingWindow,
  now: Date,
) {
  const limitingEntry = await queryable.queryOptionalRow<{createdAt: string}>(
    sql`${entriesQuery} ORDER BY created_at DESC OFFSET ${maxCount - 1} LIMIT 1`,
  );
  return getWindowWaitSeconds(limitingEntry?.createdAt, windowMs, now);
}
