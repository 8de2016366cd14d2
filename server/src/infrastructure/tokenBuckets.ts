import {LRUCache} from 'lru-cache';

interface TokenBucketOptions {
  capacity: number;
  refillPerSecond: number;
}

const MAX_TRACKED_KEY_COUNT = 50_000;

/** Per-process rate limiter with one bucket per key. */
export function createTokenBuckets({
  capacity,
  refillPerSecond,
}: TokenBucketOptions) {
  const buckets = new LRUCache<
    string,
    {tokenCount: number; updatedAtMs: number}
  >({max: MAX_TRACKED_KEY_COUNT});

  return {
    /** Takes one token and returns 0, or returns the whole seconds until one is available. */
    takeToken(key: string, now: Date) {
      const nowMs = now.getTime();
      let bucket = buckets.get(key);
      if (!bucket) {
        bucket = {tokenCount: capacity, updatedAtMs: nowMs};
        buckets.set(key, bucket);
      }
      const elapsedSeconds = Math.max(0, nowMs - bucket.updatedAtMs) / 1000;
      const tokenCount = Math.min(
        capacity,
        bucket.tokenCount + elapsedSeconds * refillPerSecond,
      );
      if (tokenCount < 1) {
        return Math.ceil((1 - tokenCount) / refillPerSecond);
      }
      bucket.tokenCount = tokenCount - 1;
      bucket.updatedAtMs = nowMs;
      return 0;
    },
  };
}
