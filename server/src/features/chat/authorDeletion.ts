import sql, {empty} from 'sql-template-tag';
import type {AppContext} from '../../infrastructure/context';
import type {Transaction} from '../../infrastructure/database/database';
import {deleteUploads, setUploadsRestricted} from '../uploads/service';
import {announceBulkChange, lockAuthorTribes} from './authorVisibility';
import {ERASE_CONTENT_ASSIGNMENTS} from './messageRows';

/**
 * Leaves the user's messages under "Deleted user", each with a new revision. Messages that are still held are
 * always erased. The user's reactions and votes remain as anonymous counts.
 */
export async function detachUserMessages(
  context: AppContext,
  transaction: Transaction,
  {userId, eraseMessages}: {userId: string; eraseMessages: boolean},
) {
  const tribeIds = await lockAuthorTribes(transaction, userId);
  await eraseUserMessages(transaction, userId, eraseMessages);
  const anonymousAuthorId = await createAnonymousAuthor(transaction, userId);
  await transaction.execute(sql`
    WITH authored AS (
      SELECT id, tribe_id, row_number() OVER (PARTITION BY tribe_id ORDER BY sequence DESC) - 1 AS later_count
        FROM tribe_messages WHERE sender_id = ${userId}),
    tribe AS (
      UPDATE tribes SET revision = revision + counts.message_count
        FROM (SELECT tribe_id, count(*) AS message_count FROM authored GROUP BY tribe_id) counts
       WHERE tribes.id = counts.tribe_id RETURNING tribes.id, tribes.revision)
    UPDATE tribe_messages message SET sender_id = ${anonymousAuthorId}, revision = tribe.revision - authored.later_count
      FROM authored JOIN tribe ON tribe.id = authored.tribe_id WHERE message.id = authored.id`);
  announceBulkChange(context, transaction, tribeIds);
}

/**
 * Returns a user without profile or identity who inherits the blocks against `userId`, so that deleting the
 * account does not show its messages to those who blocked it. Returns null when nobody has.
 */
async function createAnonymousAuthor(transaction: Transaction, userId: string) {
  const row = await transaction.queryOptionalRow<{blockedId: string}>(sql`
    WITH author AS (
      INSERT INTO users SELECT WHERE EXISTS (SELECT FROM blocks WHERE blocked_id = ${userId})
         AND EXISTS (SELECT FROM tribe_messages WHERE sender_id = ${userId})
      RETURNING id)
    INSERT INTO blocks (blocker_id, blocked_id)
    SELECT blocker_id, author.id FROM blocks, author WHERE blocked_id = ${userId}
    RETURNING blocked_id`);
  return row?.blockedId ?? null;
}

async function eraseUserMessages(
  transaction: Transaction,
  userId: string,
  includesPublished: boolean,
) {
  const rows = await transaction.queryRows<{imageId: string}>(sql`
    WITH target AS (
      SELECT id, tribe_id, image_id FROM tribe_messages
       WHERE sender_id = ${userId} AND status <> 'removed' ${includesPublished ? empty : sql`AND status = 'held'`}),
    erased AS (
      UPDATE tribe_messages SET status = 'removed', removed_by = 'author', ${ERASE_CONTENT_ASSIGNMENTS}
       WHERE id IN (SELECT id FROM target)),
    deleted_responses AS (DELETE FROM tribe_message_responses WHERE message_id IN (SELECT id FROM target)),
    unpinned AS (
      UPDATE tribes SET pinned_message_id = NULL WHERE (id, pinned_message_id) IN (SELECT tribe_id, id FROM target))
    SELECT image_id FROM target WHERE image_id IS NOT NULL`);
  const imageIds = rows.map(row => row.imageId);
  // An image that a report keeps as evidence outlives the message.
  await setUploadsRestricted(transaction, imageIds, true);
  await deleteUploads(transaction, imageIds);
}
