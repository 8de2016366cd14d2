import type {AppContext} from '../../infrastructure/context';
import {getUserRoom} from '../../infrastructure/realtime/realtime';

/** The open sockets of `userIds` on every instance, or on this one while the others cannot be reached. */
export async function listUserSockets(
  {realtime: {io}, logger}: AppContext,
  userIds: string[],
) {
  // Socket.IO returns every socket when the room list is empty.
  if (userIds.length === 0) {
    return [];
  }
  const rooms = io.in(userIds.map(getUserRoom));
  try {
    return await rooms.fetchSockets();
  } catch (error) {
    logger.warn({err: error}, 'cannot list the sockets of other instances');
    return rooms.local.fetchSockets();
  }
}
