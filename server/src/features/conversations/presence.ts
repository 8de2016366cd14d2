import sql, {type Sql} from 'sql-template-tag';
import type {AppContext} from '../../infrastructure/context';
import {buildVisibilityCondition} from '../safety/visibility';
import {buildOpenConversationsSource} from './access';
import {buildPendingMessageCondition} from './repository';
import {listUserSockets} from './userSockets';

const ACCEPTED_CONDITION = sql`connection.state = 'accepted'`;

async function listPeerIds(
  {database}: AppContext,
  userId: string,
  condition: Sql,
) {
  const rows = await database.queryRows<{peerId: string}>(sql`
    SELECT participant.peer_id ${buildOpenConversationsSource(userId)} AND (${condition})
       AND ${buildVisibilityCondition(sql`participant.peer_id`, sql`participant.user_id`)}`);
  return rows.map(row => row.peerId);
}

/** Also tells a requester whose first message is undelivered, since its delivery reveals as much. */
export async function announceOnline(context: AppContext, userId: string) {
  const peerIds = await listPeerIds(
    context,
    userId,
    sql`${ACCEPTED_CONDITION} OR (connection.state = 'incoming_request' AND NOT participant.has_received_message
                                  AND ${buildPendingMessageCondition(context.getCurrentTime())})`,
  );
  context.realtime.emitToUsers(peerIds, 'presence:online', {userId});
}

export async function announceOffline(context: AppContext, userId: string) {
  const peerIds = await listPeerIds(context, userId, ACCEPTED_CONDITION);
  if (peerIds.length === 0) {
    return;
  }
  // After a network change, the new socket connects before the old one times out.
  const remainingSockets = await listUserSockets(context, [userId]);
  if (remainingSockets.length === 0) {
    context.realtime.emitToUsers(peerIds, 'presence:offline', {userId});
  }
}

export async function listOnlinePeerIds(context: AppContext, userId: string) {
  const peerIds = await listPeerIds(context, userId, ACCEPTED_CONDITION);
  const sockets = await listUserSockets(context, peerIds);
  return [...new Set(sockets.map(socket => socket.data.userId))];
}
