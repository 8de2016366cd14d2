import {ApiError} from '@samewhere/contract';
import {
  addMilliseconds,
  DAY_MS,
  getSecondsUntil,
  HOUR_MS,
} from '../../infrastructure/durations';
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

/** Seconds until `oldestCountedCode`, which fills an hourly allowance, leaves the window; 0 if there is room. */
export function getHourlyWaitSeconds(
  oldestCountedCode: Pick<CodeRow, 'createdAt'> | null | undefined,
  now: Date,
) {
  const availableAt = oldestCountedCode
    ? addMilliseconds(oldestCountedCode.createdAt, HOUR_MS)
    : now;
  return availableAt > now ? getSecondsUntil(availableAt, now) : 0;
}

export function assertNoWait(rule: string, retryAfterSeconds: number) {
  if (retryAfterSeconds > 0) {
    throw new ApiError(
      'rate_limited',
      `the sign-in limit ${rule} is reached for ${retryAfterSeconds} s`,
      {rule, retryAfterSeconds},
    );
  }
}

/** Returns the failures that an address has left today, given its `codes` newest first. Throws if it has none. */
export function requireDailyAttempts(codes: CodeRow[], now: Date) {
  let remainingCount: number = EMAIL_CODE_LIMITS.maxFailuresPerDay;
  for (const {failureCount, createdAt} of codes) {
    remainingCount -= failureCount;
    if (remainingCount <= 0) {
      assertNoWait(
        'daily_code_failures',
        getSecondsUntil(addMilliseconds(createdAt, DAY_MS), now),
      );
    }
  }
  return remainingCount;
}
