import type {ConversationConnection} from '@samewhere/contract';
import sql, {type Sql} from 'sql-template-tag';
import type {Queryable} from '../../infrastructure/database/database';
import type {UserPair} from '../profiles/userPair';
import {buildVisibilityCondition} from '../safety/visibility';

/**
 * SQL for the one connection that lets the viewer write to a peer, an accepted one first. A declined
 * request remains an outgoing request for its sender, so `is_declined` must never reach a response.
 */
export function buildConnectionQuery(viewerId: string | Sql, peerId: Sql) {
  return sql`(
    SELECT id, mode, status = 'declined' AS is_declined,
           CASE WHEN status = 'accepted' THEN 'accepted'
                WHEN requester_id = ${viewerId} THEN 'outgoing_request'
                ELSE 'incoming_request' END AS state
      FROM connections
     WHERE least(requester_id, recipient_id) = least(${viewerId}::uuid, ${peerId})
       AND greatest(requester_id, recipient_id) = greatest(${viewerId}::uuid, ${peerId})
       AND (status <> 'declined' OR requester_id = ${viewerId})
     ORDER BY status = 'accepted' DESC, mode = 'romantic' DESC LIMIT 1)`;
}

/** FROM and WHERE clauses for the conversations that the viewer can open, as `participant` and `connection`. */
export function buildOpenConversationsSource(viewerId: string | Sql) {
  return sql`
    FROM conversation_participants participant,
         LATERAL ${buildConnectionQuery(viewerId, sql`participant.peer_id`)} connection
   WHERE participant.user_id = ${viewerId} AND ${buildVisibilityCondition(viewerId, sql`participant.peer_id`)}`;
}

export async function hasConnection(
  queryable: Queryable,
  {viewerId, userId}: UserPair,
) {
  const rowCount = await queryable.execute(
    buildConnectionQuery(viewerId, sql`${userId}::uuid`),
  );
  return rowCount === 1;
}

interface Recipient {
  userId: string;
  publicKey: string | null;
  connectionState: ConversationConnection['state'];
  hasDeclined: boolean;
}

/** Returns null unless `senderId` may write in the conversation. */
export function findRecipient(
  queryable: Queryable,
  senderId: string,
  conversationId: string,
) {
  return queryable.queryOptionalRow<Recipient>(sql`
    SELECT participant.peer_id AS user_id, (SELECT public_key FROM users WHERE id = participant.peer_id),
           connection.state AS connection_state, connection.is_declined AS has_declined
    ${buildOpenConversationsSource(senderId)} AND participant.conversation_id = ${conversationId}
       AND ${buildVisibilityCondition(sql`participant.peer_id`, sql`participant.user_id`)}`);
}
