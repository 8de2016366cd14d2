import {PRIVATE_MESSAGE_LIMITS} from '@samewhere/contract';
import sql from 'sql-template-tag';
import type {Transaction} from '../../infrastructure/database/database';
import {addMilliseconds, DAY_MS} from '../../infrastructure/durations';

export interface ParticipantKey {
  conversationId: string;
  userId: string;
}

/** A sender's phone has given up on a message that it queued before this instant. */
function getQueueCutoff(now: Date) {
  return addMilliseconds(now, -PRIVATE_MESSAGE_LIMITS.maxQueueDays * DAY_MS);
}

/** SQL condition for "the peer's phone holds a message for the row `participant`". */
export function buildPendingMessageCondition(now: Date) {
  return sql`((participant.pending_since > ${getQueueCutoff(now)}) IS TRUE)`;
}

/** Returns the id of the pair's conversation, creating it when there is none. */
export async function ensureConversation(
  transaction: Transaction,
  userId: string,
  peerId: string,
  now: Date,
) {
  const {id} = await transaction.queryRow<{id: string}>(sql`
    INSERT INTO conversations (first_user_id, second_user_id)
    VALUES (least(${userId}::uuid, ${peerId}::uuid), greatest(${userId}::uuid, ${peerId}::uuid))
    ON CONFLICT (first_user_id, second_user_id) DO UPDATE SET first_user_id = excluded.first_user_id
    RETURNING id`);
  await transaction.execute(sql`
    INSERT INTO conversation_participants (conversation_id, user_id, peer_id, last_activity_at)
    VALUES (${id}, ${userId}, ${peerId}, ${now}), (${id}, ${peerId}, ${userId}, ${now})
    ON CONFLICT DO NOTHING`);
  return id;
}

interface ParticipantState {
  userId: string;
  unreadCount: number;
  hasPendingMessage: boolean;
}

/** Locks both participants in a fixed order, since messages can cross. Returns the row of `userId`, if it still exists. */
export async function lockParticipant(
  transaction: Transaction,
  {conversationId, userId}: ParticipantKey,
  now: Date,
) {
  const participants = await transaction.queryRows<ParticipantState>(sql`
    SELECT user_id, unread_count, ${buildPendingMessageCondition(now)} AS has_pending_message
      FROM conversation_participants participant
     WHERE conversation_id = ${conversationId} ORDER BY user_id FOR NO KEY UPDATE`);
  return participants.find(participant => participant.userId === userId);
}

export async function saveDelivery(
  transaction: Transaction,
  {conversationId, userId}: ParticipantKey,
  unreadCount: number,
  now: Date,
) {
  await transaction.execute(sql`
    WITH sender AS (
      UPDATE conversation_participants SET last_activity_at = ${now}
       WHERE conversation_id = ${conversationId} AND peer_id = ${userId})
    UPDATE conversation_participants
       SET last_activity_at = ${now}, unread_count = ${unreadCount}, has_received_message = true, pending_since = NULL
     WHERE conversation_id = ${conversationId} AND user_id = ${userId}`);
}

/** Returns false when a message was pending already. */
export async function markMessagePending(
  transaction: Transaction,
  {conversationId, userId}: ParticipantKey,
  now: Date,
) {
  const rowCount = await transaction.execute(sql`
    UPDATE conversation_participants participant SET pending_since = ${now}
     WHERE conversation_id = ${conversationId} AND user_id = ${userId} AND NOT ${buildPendingMessageCondition(now)}`);
  return rowCount === 1;
}
