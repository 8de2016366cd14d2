import sql from 'sql-template-tag';
import type {Queryable} from '../../infrastructure/database/database';
import {buildVisibilityCondition} from '../safety/visibility';

/** The Messages badge: the sum of the unread counts of the conversations that the user can open. */
export async function countUnreadPrivateMessages(
  queryable: Queryable,
  userId: string,
) {
  const {unreadCount} = await queryable.queryRow<{unreadCount: number}>(sql`
    SELECT coalesce(sum(unread_count), 0) AS unread_count FROM conversation_participants participant
     WHERE participant.user_id = ${userId} AND ${buildVisibilityCondition(userId, sql`participant.peer_id`)}`);
  return unreadCount;
}
