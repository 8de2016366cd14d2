export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function addMilliseconds(time: Date | string, durationMs: number) {
  return new Date(new Date(time).getTime() + durationMs);
}

/** Whole seconds from `now` until `time`, at least 1, for `retryAfterSeconds`. */
export function getSecondsUntil(time: Date | string, now: Date) {
  return Math.max(
    1,
    Math.ceil((new Date(time).getTime() - now.getTime()) / SECOND_MS),
  );
}
