import {ApiError, MAX_DAILY_SOCIAL_REQUEST_COUNT} from '@samewhere/contract';
import sql from 'sql-template-tag';
import type {Transaction} from '../../infrastructure/database/database';
import {addMilliseconds, DAY_MS} from '../../infrastructure/durations';
import {
  assertNoWait,
  queryWindowWaitSeconds,
} from '../../infrastructure/rateLimits';
import {
  assertModeEnabled,
  buildEligibilityCondition,
} from '../discovery/eligibility';
import {
  getContactPeriodCutoff,
  listSharedEventRows,
} from '../events/eventSummary';
import {createUserUnavailableError} from '../safety/visibility';
import type {ConnectRequest} from './repository';

interface RefusalState {
  ownRefusal: 'decline' | 'unmatch' | null;
  otherRefusal: 'decline' | 'unmatch' | null;
}

/**
 * Throws unless the viewer may send a new Connect. The outcome never depends on a decline or on the
 * other person's Romantic interest. Returns whether the other person has declined the viewer before.
 */
export async function authorizeConnect(
  transaction: Transaction,
  {viewerId, userId, mode}: ConnectRequest,
  now: Date,
) {
  await assertModeEnabled(transaction, viewerId, mode);
  const sharedEventRows = await listSharedEventRows(transaction, {
    viewerId,
    userIds: [userId],
    endsAfter: getContactPeriodCutoff(now),
    now,
  });
  if (sharedEventRows.length === 0) {
    throw new ApiError(
      'forbidden',
      `the viewer shares no current event with userId=${userId}`,
      {rule: 'no_shared_event'},
    );
  }
  const state = await transaction.queryOptionalRow<RefusalState>(sql`
    SELECT (SELECT kind FROM connection_refusals WHERE user_id = ${viewerId} AND refused_id = ${userId}) AS own_refusal,
           (SELECT kind FROM connection_refusals WHERE user_id = ${userId} AND refused_id = ${viewerId}) AS other_refusal
      FROM profiles profile
     WHERE profile.user_id = ${userId} AND ${buildEligibilityCondition({viewerId, mode, now})}`);
  // Only a Social request lifts the viewer's own unmatch: reappearing in Explore would reveal a Romantic one.
  if (
    !state ||
    state.otherRefusal === 'unmatch' ||
    (state.ownRefusal === 'unmatch' && mode === 'romantic')
  ) {
    throw createUserUnavailableError(userId);
  }
  return {wasDeclined: state.otherRefusal === 'decline'};
}

/** Counts one Social request towards the limit for 24 hours. The caller holds the user's row lock. */
export async function consumeRequestQuota(
  transaction: Transaction,
  userId: string,
  now: Date,
) {
  await transaction.execute(
    sql`DELETE FROM social_request_log WHERE user_id = ${userId} AND created_at <= ${addMilliseconds(now, -DAY_MS)}`,
  );
  const waitSeconds = await queryWindowWaitSeconds(
    transaction,
    {
      entriesQuery: sql`SELECT created_at FROM social_request_log WHERE user_id = ${userId}`,
      maxCount: MAX_DAILY_SOCIAL_REQUEST_COUNT,
      windowMs: DAY_MS,
    },
    now,
  );
  assertNoWait(
    waitSeconds,
    `at most ${MAX_DAILY_SOCIAL_REQUEST_COUNT} new Social requests are allowed in 24 hours`,
    'daily_requests',
  );
  await transaction.execute(
    sql`INSERT INTO social_request_log (user_id, created_at) VALUES (${userId}, ${now})`,
  );
}
