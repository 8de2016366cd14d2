import {LRUCache} from 'lru-cache';
import {SECOND_MS} from '../../../infrastructure/durations';
import {truncateGraphemes} from '../../../infrastructure/graphemes';
import {
  assertNoWait,
  getWindowWaitSeconds,
} from '../../../infrastructure/rateLimits';
import {createTokenBuckets} from '../../../infrastructure/tokenBuckets';
import type {Submission, SubmissionState} from './submission';

export const FLOOD_LIMIT = {capacity: 15, refillPerSecond: 2};
/** `maxCount` lets a fast burst of five through. Short interjections, such as "ha" or an emoji, are exempt. */
const REPEAT_LIMIT = {
  maxCount: 5,
  windowSeconds: 30,
  maxExemptGraphemeCount: 3,
};
const MAX_TRACKED_SENDER_COUNT = 20_000;

interface RecentText {
  text: string;
  /** How many times in a row the sender has posted `text`. */
  count: number;
  sentAtMs: number;
}

function isExemptFromRepeatRule({
  text,
  imageId,
  pollOptions,
}: Submission['input']) {
  return (
    !imageId &&
    !pollOptions &&
    truncateGraphemes(text, REPEAT_LIMIT.maxExemptGraphemeCount) === text
  );
}

/** Slow mode reads the database. The repeat and flood rules count per process, since a sender uses one socket. */
export function createRateRules() {
  const floodBuckets = createTokenBuckets(FLOOD_LIMIT);
  const recentTexts = new LRUCache<string, RecentText>({
    max: MAX_TRACKED_SENDER_COUNT,
  });

  /** Counts the submission, or throws `rate_limited` with the rule and the time to wait. */
  return function applyRateRules(
    {senderId, input}: Submission,
    {slowModeSeconds, lastSentAt}: SubmissionState,
    now: Date,
  ) {
    const nowMs = now.getTime();
    if (slowModeSeconds > 0 && lastSentAt) {
      assertNoWait(
        getWindowWaitSeconds(lastSentAt, slowModeSeconds * SECOND_MS, now),
        `slowModeSeconds=${slowModeSeconds} has not elapsed since the caller's last message`,
        'slow_mode',
      );
    }
    const key = `${input.tribeId}:${senderId}`;
    const text = input.text.toLowerCase() + (input.imageId ?? '');
    const recent = recentTexts.get(key);
    const remainingWindowMs =
      recent?.text === text
        ? recent.sentAtMs + REPEAT_LIMIT.windowSeconds * SECOND_MS - nowMs
        : 0;
    const count = recent && remainingWindowMs > 0 ? recent.count + 1 : 1;
    if (count > REPEAT_LIMIT.maxCount && !isExemptFromRepeatRule(input)) {
      assertNoWait(
        Math.ceil(remainingWindowMs / SECOND_MS),
        `text: was sent ${REPEAT_LIMIT.maxCount} times in a row`,
        'repeat',
      );
    }
    assertNoWait(
      floodBuckets.takeToken(key, now),
      `more than ${FLOOD_LIMIT.refillPerSecond} messages a second`,
      'flood',
    );
    recentTexts.set(key, {text, count, sentAtMs: nowMs});
  };
}
