import type {PageQuery} from '@samewhere/contract';
import sql from 'sql-template-tag';
import type {AppContext} from '../../infrastructure/context';
import type {Transaction} from '../../infrastructure/database/database';
import {buildPage} from '../../infrastructure/database/pagination';
import {buildTimeKeyset} from '../../infrastructure/database/timeKeyset';
import {endConnectionsBetween} from '../connections/service';
import {lockUserPair} from '../profiles/userLocks';
import {assertDifferentUsers, type UserPair} from '../profiles/userPair';
import {mapUserSummary, type UserSummaryRow} from '../profiles/userSummary';
import {
  announceVisibilityChange,
  refreshWaitingLists,
} from './visibilityChanges';

/** Returns whether a row was inserted. A counter-block is dated after the first block, which `listBlocks` relies on. */
async function insertBlock(
  transaction: Transaction,
  {viewerId, userId}: UserPair,
  now: Date,
) {
  const rowCount = await transaction.execute(sql`
    INSERT INTO blocks (blocker_id, blocked_id, created_at, has_ended_contact)
    SELECT ${viewerId}, id, greatest(${now}, (SELECT created_at + interval '1 millisecond' FROM blocks
                                               WHERE blocker_id = ${userId} AND blocked_id = ${viewerId})),
           EXISTS (SELECT FROM disclosed_connections WHERE user_id = ${userId} AND other_user_id = ${viewerId})
           OR EXISTS (SELECT FROM conversation_participants WHERE user_id = ${userId} AND peer_id = ${viewerId})
      FROM users WHERE id = ${userId} AND EXISTS (SELECT FROM users WHERE id = ${viewerId})
    ON CONFLICT DO NOTHING`);
  return rowCount === 1;
}

async function deleteConversationAndNotifications(
  transaction: Transaction,
  userIds: string[],
) {
  await transaction.execute(sql`
    DELETE FROM conversations WHERE first_user_id = ANY(${userIds}) AND second_user_id = ANY(${userIds})`);
  await transaction.execute(sql`
    DELETE FROM notifications WHERE user_id = ANY(${userIds}) AND actor_id = ANY(${userIds})`);
}

/** Omits a user who has blocked the viewer: nothing changes for them, and the viewer must not be able to reach their phone. */
async function listAffectedUserIds(
  transaction: Transaction,
  {viewerId, userId}: UserPair,
) {
  const reverseBlockCount = await transaction.execute(
    sql`SELECT FROM blocks WHERE blocker_id = ${userId} AND blocked_id = ${viewerId}`,
  );
  return reverseBlockCount > 0 ? [viewerId] : [viewerId, userId];
}

/**
 * A reaction reads the blocks under its tribe's lock. Waiting for those locks keeps a reaction that read the
 * previous blocks from committing after the phones have reloaded their chats.
 */
async function lockTribesOfUsers(transaction: Transaction, userIds: string[]) {
  await transaction.execute(sql`
    SELECT FROM tribes WHERE id = ANY(ARRAY(SELECT tribe_id FROM tribe_members WHERE user_id = ANY(${userIds})))
     ORDER BY id FOR NO KEY UPDATE`);
}

/** Idempotent. Succeeds for an unknown user too, so that the response discloses nothing about `userId`. */
export async function blockUser(context: AppContext, pair: UserPair) {
  const {viewerId, userId} = pair;
  assertDifferentUsers(pair);
  await context.database.runTransaction(async transaction => {
    await lockUserPair(transaction, pair);
    if (!(await insertBlock(transaction, pair, context.getCurrentTime()))) {
      return;
    }
    const userIds = await listAffectedUserIds(transaction, pair);
    await lockTribesOfUsers(transaction, userIds);
    announceVisibilityChange(context, transaction, userIds);
    if (userIds.includes(userId)) {
      await endConnectionsBetween(context, transaction, viewerId, userId);
      await deleteConversationAndNotifications(transaction, userIds);
    }
  });
}

/** Idempotent. Ended connections and the conversation are not restored. */
export function unblockUser(context: AppContext, pair: UserPair) {
  const {viewerId, userId} = pair;
  return context.database.runTransaction(async transaction => {
    await lockUserPair(transaction, pair);
    const rowCount = await transaction.execute(
      sql`DELETE FROM blocks WHERE blocker_id = ${viewerId} AND blocked_id = ${userId}`,
    );
    if (rowCount === 1) {
      const userIds = await listAffectedUserIds(transaction, pair);
      await lockTribesOfUsers(transaction, userIds);
      announceVisibilityChange(context, transaction, userIds);
      refreshWaitingLists(context, transaction, [viewerId, userId]);
    }
  });
}

/**
 * Omits a user who had blocked the viewer first, like a suspended or deleted one, and keeps a user
 * who blocked the viewer afterwards. Otherwise the list would disclose the other person's block.
 */
export async function listBlocks(
  {database, mediaUrls}: AppContext,
  viewerId: string,
  query: PageQuery,
) {
  const {cursorCondition, orderAndLimit} = buildTimeKeyset(
    query,
    [sql`block.created_at`, sql`block.blocked_id`],
    'DESC',
  );
  const listedBlocks = sql`
    FROM blocks block
    JOIN profiles profile ON profile.user_id = block.blocked_id
    JOIN users account ON account.id = block.blocked_id AND account.suspended_at IS NULL
   WHERE block.blocker_id = ${viewerId}
     AND NOT EXISTS (SELECT FROM blocks earlier WHERE earlier.blocker_id = block.blocked_id
                        AND earlier.blocked_id = block.blocker_id AND earlier.created_at < block.created_at)`;
  const [rows, {totalCount}] = await Promise.all([
    database.queryRows<UserSummaryRow & {createdAt: string}>(sql`
      SELECT profile.user_id, profile.display_name, profile.photo_ids[1] AS avatar_id, block.created_at
      ${listedBlocks} AND ${cursorCondition} ${orderAndLimit}`),
    database.queryRow<{totalCount: number}>(
      sql`SELECT count(*) AS total_count ${listedBlocks}`,
    ),
  ]);
  const page = buildPage(
    rows,
    query.limit,
    row => [row.createdAt, row.userId],
    row => ({...mapUserSummary(mediaUrls, row), createdAt: row.createdAt}),
  );
  return {...page, totalCount};
}
