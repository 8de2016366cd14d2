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
type SocketData = Pick<Viewer, 'userId' | 'sessionId' | 'tokenExpiresAt'> & {
  initialCityId: Viewer['cityId'];
};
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
export const getCityRoom = (cityId: string) => `city:${cityId}`;

export const countLocalSockets = (io: SocketServer, room: string) =>
  io.sockets.adapter.rooms.get(room)?.size ?? 0;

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

  /** The cluster-wide operator reaches local sockets only through Redis, so they are also addressed directly. */
  const selectRoomSockets = (room: string) => [io.local.in(room), io.in(room)];

  function disconnectRoom(room: string, reason: ApiError) {
    io.to(room).emit('session:end', reason.toBody());
    selectRoomSockets(room).forEach(sockets => sockets.disconnectSockets(true));
  }

  return {
    io,
    emitToUsers,
    invalidateResources: (userIds: string[], resources: Resource[]) =>
      emitToUsers(userIds, 'cache:invalidate', {
        resources,
        audienceSize: roundAudienceSize(userIds.length),
      }),
    invalidateCityResources(cityId: string, resources: Resource[]) {
      const room = getCityRoom(cityId);
      io.to(room).emit('cache:invalidate', {
        resources,
        audienceSize: roundAudienceSize(countLocalSockets(io, room)),
      });
    },
    addUserToRooms: (userId: string, rooms: string[]) =>
      selectRoomSockets(getUserRoom(userId)).forEach(sockets =>
        sockets.socketsJoin(rooms),
      ),
    removeUserFromRooms: (userId: string, rooms: string[]) =>
      selectRoomSockets(getUserRoom(userId)).forEach(sockets =>
        sockets.socketsLeave(rooms),
      ),
    disconnectUser: (userId: string, reason: ApiError) =>
      disconnectRoom(getUserRoom(userId), reason),
    disconnectSession: (sessionId: string, reason: ApiError) =>
      disconnectRoom(getSessionRoom(sessionId), reason),
  };
}
