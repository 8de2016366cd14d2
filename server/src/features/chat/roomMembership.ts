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

/** Subscribes a new socket to the digests of its user's tribes. */
export async function joinMemberRooms(
  queryable: Queryable,
  socket: ServerSocket,
) {
  const {userId} = socket.data;
  const tribeIds = await listMemberTribeIds(queryable, userId);
  if (tribeIds.length > 0) {
    joinRooms(socket, tribeIds.map(getMemberRoom));
    const confirmedIds = new Set(await listMemberTribeIds(queryable, userId));
    leaveRooms(
      socket,
      tribeIds.filter(id => !confirmedIds.has(id)).map(getMemberRoom),
    );
  }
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
