import sql from 'sql-template-tag';
import {createBatchedCall} from '../../infrastructure/batchQueue';
import type {AppContext} from '../../infrastructure/context';
import {buildVisibilityCondition} from '../safety/visibility';
import {buildOpenConversationsSource} from './access';
import {buildPendingMessageCondition} from './repository';
import {listUserSockets} from './userSockets';

interface PeerRequest {
  userId: string;
  /** Adds each requester whose first message is undelivered, since its delivery reveals presence too. */
  includesRequesters: boolean;
}

async function listPeerIds(
  {database, getCurrentTime}: AppContext,
  requests: PeerRequest[],
) {
  const rows = await database.queryRows<{peerIds: string[]}>(sql`
    SELECT to_json(ARRAY(
             SELECT participant.peer_id ${buildOpenConversationsSource(sql`request.user_id`)}
                AND (connection.state = 'accepted'
                     OR (request.includes_requesters AND connection.state = 'incoming_request'
                         AND NOT participant.has_received_message AND ${buildPendingMessageCondition(getCurrentTime())}))
                AND ${buildVisibilityCondition(sql`participant.peer_id`, sql`participant.user_id`)})) AS peer_ids
      FROM unnest(${requests.map(request => request.userId)}::uuid[],
                  ${requests.map(request => request.includesRequesters)}::boolean[])
           WITH ORDINALITY request (user_id, includes_requesters)
     ORDER BY ordinality`);
  return rows.map(row => row.peerIds);
}

/** Sockets that connect or disconnect together share one query. */
export function createPresence(context: AppContext) {
  const {realtime} = context;
  const loadPeerIds = createBatchedCall(0, (requests: PeerRequest[]) =>
    listPeerIds(context, requests),
  );

  return {
    async announceOnline(userId: string) {
      const peerIds = await loadPeerIds({userId, includesRequesters: true});
      realtime.emitToUsers(peerIds, 'presence:online', {userId});
    },
    async announceOffline(userId: string) {
      const peerIds = await loadPeerIds({userId, includesRequesters: false});
      if (peerIds.length === 0) {
        return;
      }
      // After a network change, the new socket connects before the old one times out.
      const remainingSockets = await listUserSockets(context, [userId]);
      if (remainingSockets.length === 0) {
        realtime.emitToUsers(peerIds, 'presence:offline', {userId});
      }
    },
    async listOnlinePeerIds(userId: string) {
      const peerIds = await loadPeerIds({userId, includesRequesters: false});
      const sockets = await listUserSockets(context, peerIds);
      return [...new Set(sockets.map(socket => socket.data.userId))];
    },
  };
}
