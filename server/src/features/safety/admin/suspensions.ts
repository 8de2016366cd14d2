import {ApiError, type PageQuery, type Suspension} from '@samewhere/contract';
import sql from 'sql-template-tag';
import type {AppContext} from '../../../infrastructure/context';
import type {Transaction} from '../../../infrastructure/database/database';
import {buildPage} from '../../../infrastructure/database/pagination';
import {buildTimeKeyset} from '../../../infrastructure/database/timeKeyset';
import {createSuspensionError} from '../../auth/authentication';
import {invalidateAuthorVisibility} from '../../chat/authorVisibility';
import {recordModerationAction} from '../../moderation/actionLog';
import {lockUsers} from '../../profiles/userLocks';
import {
  buildUserLookup,
  mapOptionalUser,
  type UserSummaryRow,
} from '../../profiles/userSummary';
import {ensureActiveOwners} from '../../tribes/lifecycle';
import {createUserUnavailableError} from '../visibility';
import {
  announceVisibilityChange,
  listRelatedUserIds,
  refreshWaitingLists,
} from '../visibilityChanges';
import {invalidateAdminQueue} from './queueInvalidation';

interface SuspensionChange {
  adminId: string;
  userId: string;
}

/** A host's events are listed for a whole city, so its connected users refresh their event lists. */
async function refreshHostedEvents(
  {realtime, getCurrentTime}: AppContext,
  transaction: Transaction,
  hostId: string,
) {
  const cities = await transaction.queryRows<{cityId: string}>(sql`
    SELECT DISTINCT city_id FROM events WHERE host_id = ${hostId} AND status = 'approved' AND end_at > ${getCurrentTime()}`);
  for (const {cityId} of cities) {
    transaction.runAfterCommit(() =>
      realtime.invalidateCityResources(cityId, ['events', 'profiles']),
    );
  }
}

async function propagateSuspensionChange(
  context: AppContext,
  transaction: Transaction,
  userId: string,
) {
  await ensureActiveOwners(context, transaction, userId);
  await invalidateAuthorVisibility(context, transaction, userId);
  const relatedUserIds = await listRelatedUserIds(transaction, userId);
  announceVisibilityChange(context, transaction, relatedUserIds);
  await refreshHostedEvents(context, transaction, userId);
  await invalidateAdminQueue(context, transaction);
  refreshWaitingLists(context, transaction, [userId]);
}

/** Returns false, having changed nothing, when the user is already suspended. */
export async function applySuspension(
  context: AppContext,
  transaction: Transaction,
  {adminId, userId, reason}: SuspensionChange & {reason: string},
) {
  const [account] = await lockUsers(transaction, [userId]);
  if (!account) {
    throw createUserUnavailableError(userId);
  }
  // Otherwise two admins could suspend each other and leave nobody to lift it.
  if (account.isAdmin) {
    throw new ApiError(
      'forbidden',
      `userId=${userId} has role=admin; revoke the role before suspending`,
      {rule: 'rank'},
    );
  }
  if (account.isSuspended) {
    return false;
  }
  await transaction.execute(sql`
    UPDATE users SET suspended_at = ${context.getCurrentTime()}, suspension_reason = ${reason} WHERE id = ${userId}`);
  transaction.runAfterCommit(() =>
    context.realtime.disconnectUser(userId, createSuspensionError(reason)),
  );
  await recordModerationAction(context, transaction, {
    action: 'suspend_user',
    actorId: adminId,
    targetUserId: userId,
    detail: reason,
  });
  await propagateSuspensionChange(context, transaction, userId);
  return true;
}

export function suspendUser(
  context: AppContext,
  change: SuspensionChange & {reason: string},
) {
  return context.database.runTransaction(async transaction => {
    if (!(await applySuspension(context, transaction, change))) {
      throw new ApiError(
        'already_reviewed',
        `userId=${change.userId} is already suspended`,
      );
    }
  });
}

/** Tribes that passed to a successor stay with the successor. */
export function liftSuspension(
  context: AppContext,
  {adminId, userId}: SuspensionChange,
) {
  return context.database.runTransaction(async transaction => {
    const rowCount = await transaction.execute(sql`
      UPDATE users SET suspended_at = NULL, suspension_reason = NULL WHERE id = ${userId} AND suspended_at IS NOT NULL`);
    if (rowCount === 0) {
      throw new ApiError(
        'already_reviewed',
        `userId=${userId} is not suspended`,
      );
    }
    await recordModerationAction(context, transaction, {
      action: 'lift_suspension',
      actorId: adminId,
      targetUserId: userId,
    });
    await propagateSuspensionChange(context, transaction, userId);
  });
}

export async function listSuspensions(
  {database, mediaUrls}: AppContext,
  query: PageQuery,
) {
  const keyset = buildTimeKeyset(query, [sql`suspended_at`, sql`id`], 'DESC');
  const rows = await database.queryRows<
    Omit<Suspension, 'user'> & {user: UserSummaryRow | null}
  >(sql`
    SELECT id AS user_id, ${buildUserLookup(sql`users.id`)} AS "user", coalesce(suspension_reason, '') AS reason, suspended_at
      FROM users WHERE suspended_at IS NOT NULL AND ${keyset.cursorCondition} ${keyset.orderAndLimit}`);
  return buildPage(
    rows,
    query.limit,
    row => [row.suspendedAt, row.userId],
    row => ({...row, user: mapOptionalUser(mediaUrls, row.user)}),
  );
}
