import type {
  ApiError,
  Resource,
  ServerEventListeners,
  ServerEventName,
  ServerEventPayload,
} from '@samewhere/contract';
import type {DefaultEventsMap, Server, Socket} from 'socket.io';
import type {Viewer} from '../viewer';

/** Holds only what cannot change while the socket is open; handlers read the rest from the database. */
type SocketData = Pick<Viewer, 'userId' | 'sessionId' | 'tokenExpiresAt'>;
export type SocketServer = Server<
  DefaultEventsMap,
  ServerEventListeners,
  DefaultEventsMap,
  SocketData
>;
export type ServerSocket = Socket<
  DefaultEventsMap,
  ServerEventListeners,
  DefaultEventsMap,
  SocketData
>;

export type Realtime = ReturnType<typeof createRealtime>;

export const getUserRoom = (userId: string) => `user:${userId}`;
export const getSessionRoom = (sessionId: string) => `session:${sessionId}`;

/** Rounds down to hundreds, because the exact count can reveal how many contacts another user has. */
const roundAudienceSize = (userCount: number) =>
  userCount - (userCount % 100) || undefined;

/** Reaches users' sockets on every instance. Call it after the commit. */
export function createRealtime(io: SocketServer) {
  function emitToUsers<Name extends ServerEventName>(
    userIds: string[],
    name: Name,
    payload: ServerEventPayload<Name>,
  ) {
    // Socket.IO broadcasts to everyone when the room list is empty.
    if (userIds.length > 0) {
      (io as Server).to(userIds.map(getUserRoom)).emit<string>(name, payload);
    }
  }

  function disconnectRoom(room: string, reason: ApiError) {
    io.to(room).emit('session:end', reason.toBody());
    // The cluster-wide call does not reach local sockets while Redis is unavailable.
    io.local.in(room).disconnectSockets(true);
    io.in(room).disconnectSockets(true);
  }

  return {
    io,
    emitToUsers,
    invalidateResources: (userIds: string[], resources: Resource[]) =>
      emitToUsers(userIds, 'cache:invalidate', {
        resources,
        audienceSize: roundAudienceSize(userIds.length),
      }),
    disconnectUser: (userId: string, reason: ApiError) =>
      disconnectRoom(getUserRoom(userId), reason),
    disconnectSession: (sessionId: string, reason: ApiError) =>
      disconnectRoom(getSessionRoom(sessionId), reason),
  };
}
