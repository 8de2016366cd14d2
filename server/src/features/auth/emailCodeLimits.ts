import sql from 'sql-template-tag';
import type {Queryable} from '../../infrastructure/database/database';
import {addMilliseconds, DAY_MS, HOUR_MS} from '../../infrastructure/durations';
import {
  assertNoWait,
  getWindowWaitSeconds,
  queryWindowWaitSeconds,
} from '../../infrastructure/rateLimits';
import type {CodeRow} from './emailCodeRepository';

export const EMAIL_CODE_LIMITS = {
  maxFailuresPerCode: 5,
  maxFailuresPerDay: 20,
  maxCodesPerHour: 5,
  // Lets 500 people behind one venue's address each use their whole allowance.
  maxIpAddressCodesPerHour: 2500,
} as const;

/** Codes created up to this instant no longer count towards any limit. */
export const getLimitWindowStart = (now: Date) => addMilliseconds(now, -DAY_MS);

/** Returns the failures that an address has left today, given its `codes` newest first. Throws if it has none. */
export function requireDailyAttempts(codes: CodeRow[], now: Date) {
  let remainingCount: number = EMAIL_CODE_LIMITS.maxFailuresPerDay;
  for (const {failureCount, createdAt} of codes) {
    remainingCount -= failureCount;
    if (remainingCount <= 0) {
      assertNoWait(
        getWindowWaitSeconds(createdAt, DAY_MS, now),
        `at most ${EMAIL_CODE_LIMITS.maxFailuresPerDay} incorrect codes per day`,
        'daily_code_failures',
      );
    }
  }
  return remainingCount;
}

/** Throws unless an address with `codes`, newest first, may get another. Returns the seconds to wait after that one. */
export function requireHourlyAllowance(codes: CodeRow[], now: Date) {
  const {maxCodesPerHour} = EMAIL_CODE_LIMITS;
  const getWaitSeconds = (index: number) =>
    getWindowWaitSeconds(codes[index]?.createdAt, HOUR_MS, now);
  assertNoWait(
    getWaitSeconds(maxCodesPerHour - 1),
    `at most ${maxCodesPerHour} codes per hour and e-mail address`,
    'hourly_codes',
  );
  return getWaitSeconds(maxCodesPerHour - 2);
}

export async function assertBelowIpAddressLimit(
  queryable: Queryable,
  ipAddressHash: string,
  now: Date,
) {
  const maxCount = EMAIL_CODE_LIMITS.maxIpAddressCodesPerHour;
  const entriesQuery = sql`SELECT created_at FROM sign_in_codes WHERE ip_address_hash = ${ipAddressHash}`;
  assertNoWait(
    await queryWindowWaitSeconds(
      queryable,
      {entriesQuery, maxCount, windowMs: HOUR_MS},
      now,
    ),
    `at most ${maxCount} codes per hour and IP address`,
    'hourly_ip_address_codes',
  );
}
