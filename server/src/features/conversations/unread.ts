import {ApiError} from '@samewhere/contract';
import sql from 'sql-template-tag';
import type {AppContext} from '../../infrastructure/context';
import type {Queryable} from '../../infrastructure/database/database';
import {markSubjectNotificationsRead} from '../notifications/createNotifications';
import {buildOpenConversationsSource} from './access';
import type {ParticipantKey} from './repository';

/** The Messages badge: the sum of the unread counts of the conversations that the user can open. */
export async function countUnreadPrivateMessages(
  queryable: Queryable,
  userId: string,
) {
  const {unreadCount} = await queryable.queryRow<{unreadCount: number}>(
    sql`SELECT coalesce(sum(unread_count), 0) AS unread_count ${buildOpenConversationsSource(userId)}`,
  );
  return unreadCount;
}

export async function setUnreadCount(
  context: AppContext,
  {conversationId, userId}: ParticipantKey,
  unreadCount: number,
) {
  const rowCount = await context.database.execute(sql`
    UPDATE conversation_participants SET unread_count = ${unreadCount}
     WHERE conversation_id = ${conversationId} AND user_id = ${userId}`);
  if (rowCount === 0) {
    throw new ApiError(
      'not_found',
      `no conversation with conversationId=${conversationId}`,
    );
  }
  if (unreadCount === 0) {
    await markSubjectNotificationsRead(context, context.database, {
      userId,
      type: 'message',
      refId: conversationId,
    });
  }
  context.realtime.invalidateResources([userId], ['conversations', 'badges']);
}
