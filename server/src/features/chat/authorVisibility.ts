import sql from 'sql-template-tag';
import type {AppContext} from '../../infrastructure/context';
import type {Transaction} from '../../infrastructure/database/database';
import {emitToTribe} from './subscriptions';

/** Locks, in id order, the tribes in which the user has posted. Returns their ids. */
export async function lockAuthorTribes(
  transaction: Transaction,
  userId: string,
) {
  const rows = await transaction.queryRows<{id: string}>(sql`
    SELECT id FROM tribes WHERE id IN (SELECT tribe_id FROM tribe_messages WHERE sender_id = ${userId})
     ORDER BY id FOR NO KEY UPDATE`);
  return rows.map(row => row.id);
}

export function announceBulkChange(
  context: AppContext,
  transaction: Transaction,
  tribeIds: string[],
) {
  transaction.runAfterCommit(() => {
    for (const tribeId of tribeIds) {
      emitToTribe(context, tribeId, 'tribe:resync', {tribeId});
    }
  });
}

/** Call when a user is suspended or reinstated. Every phone, online or not, then reloads the chats in which they posted. */
export async function invalidateAuthorVisibility(
  context: AppContext,
  transaction: Transaction,
  userId: string,
) {
  const tribeIds = await lockAuthorTribes(transaction, userId);
  await transaction.execute(sql`
    UPDATE tribes SET visibility_version = visibility_version + 1 WHERE id = ANY(${tribeIds})`);
  announceBulkChange(context, transaction, tribeIds);
}
