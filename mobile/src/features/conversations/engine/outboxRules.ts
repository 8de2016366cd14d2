import {PRIVATE_MESSAGE_LIMITS} from '@samewhere/contract';
import {millisecondsInDay} from 'date-fns/constants';
import type {OutboxEntry} from './records';
import type {AttemptResult} from './transmission';

const MAX_QUEUE_AGE_MS =
  PRIVATE_MESSAGE_LIMITS.maxQueueDays * millisecondsInDay;

/** Returns `outbox` itself when no queued entry matches, so that the caller can skip the write. */
function updateQueuedEntries(
  outbox: OutboxEntry[],
  isMatch: (entry: OutboxEntry) => boolean,
  changes: Partial<OutboxEntry>,
) {
  const isAffected = (entry: OutboxEntry) => !entry.failure && isMatch(entry);
  return outbox.some(isAffected)
    ? outbox.map(entry => (isAffected(entry) ? {...entry, ...changes} : entry))
    : outbox;
}

export function createOutboxEntry(
  index: number,
  queuedAt: number,
): OutboxEntry {
  return {index, queuedAt, isFirstAttempt: true, failure: null};
}

export function expireEntries(outbox: OutboxEntry[], now: number) {
  return updateQueuedEntries(
    outbox,
    entry => now - entry.queuedAt >= MAX_QUEUE_AGE_MS,
    {failure: 'expired'},
  );
}

/** Applies the result of an attempt at `index` to the whole queue, since the entries behind it share most outcomes. */
export function applyAttemptResult(
  outbox: OutboxEntry[],
  index: number,
  result: AttemptResult,
) {
  switch (result) {
    case 'delivered':
      return outbox.filter(entry => entry.index !== index);
    case 'deferred':
      return updateQueuedEntries(outbox, entry => entry.isFirstAttempt, {
        isFirstAttempt: false,
      });
    case 'offline':
      // Messages that were already waiting for the recipient keep waiting.
      return updateQueuedEntries(outbox, entry => entry.isFirstAttempt, {
        failure: result,
      });
    case 'undecryptable':
      return updateQueuedEntries(outbox, entry => entry.index === index, {
        failure: result,
      });
    case 'refused':
    case 'daily_limit':
      return updateQueuedEntries(outbox, () => true, {failure: result});
  }
}
