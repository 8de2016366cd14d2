import {createBatchedCall} from '../../infrastructure/batchQueue';
import type {Queryable} from '../../infrastructure/database/database';
import type {ServerSocket} from '../../infrastructure/realtime/realtime';
import {assertCanRead, getParticipant} from './participants';
import {listMemberTribeIds} from './repository';
import {getMemberRoom, listTribeRooms} from './subscriptions';

// A removal that commits between a membership check and the join would find no room to evict the socket from.
// Both joins therefore check again afterwards.

function joinRooms(socket: ServerSocket, rooms: string[]) {
  if (socket.connected) {
    void socket.join(rooms);
  }
}

export function leaveRooms(socket: ServerSocket, rooms: string[]) {
  rooms.forEach(room => void socket.leave(room));
}

/** Returns the function that subscribes a new socket to its user's digests. Simultaneous connections share queries. */
export function createMemberRoomJoiner(queryable: Queryable) {
  const loadTribeIds = createBatchedCall(0, (userIds: string[]) =>
    listMemberTribeIds(queryable, userIds),
  );

  return async function joinMemberRooms(socket: ServerSocket) {
    const {userId} = socket.data;
    const tribeIds = await loadTribeIds(userId);
    if (tribeIds.length > 0) {
      joinRooms(socket, tribeIds.map(getMemberRoom));
      const confirmedIds = new Set(await loadTribeIds(userId));
      leaveRooms(
        socket,
        tribeIds.filter(id => !confirmedIds.has(id)).map(getMemberRoom),
      );
    }
  };
}

/** Subscribes the socket to a tribe's live events. Every change after the returned revision is broadcast to it. */
export async function joinLiveRoom(
  queryable: Queryable,
  socket: ServerSocket,
  tribeId: string,
) {
  const {userId} = socket.data;
  const rooms = listTribeRooms(tribeId);
  assertCanRead(await getParticipant(queryable, tribeId, userId));
  joinRooms(socket, rooms);
  try {
    const participant = await getParticipant(queryable, tribeId, userId);
    assertCanRead(participant);
    return {revision: participant.revision};
  } catch (error) {
    leaveRooms(socket, rooms);
    throw error;
  }
}
