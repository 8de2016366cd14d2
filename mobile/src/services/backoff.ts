/** Exponential delay with jitter, so that many phones do not retry at the same instant. */
export function getBackoffDelayMs(
  failureCount: number,
  {initialDelayMs = 400, maxDelayMs = 15_000} = {},
) {
  return (
    Math.min(maxDelayMs, initialDelayMs * 2 ** failureCount) *
    (0.5 + Math.random() / 2)
  );
}

const REFETCH_SPREAD_PER_USER_MS = 2;

/** A random delay that spreads the refetches of `userCount` phones over time: up to 10 seconds for 5,000. */
export function getRefetchDelayMs(userCount = 0) {
  return Math.random() * userCount * REFETCH_SPREAD_PER_USER_MS;
}

export function waitForDelay(delayMs: number) {
  return new Promise<void>(resolve => setTimeout(resolve, delayMs));
}
