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

export function waitForDelay(delayMs: number) {
  return new Promise<void>(resolve => setTimeout(resolve, delayMs));
}
