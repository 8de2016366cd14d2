import type {ServerEventName, ServerEventPayload} from '@samewhere/contract';
import type {Server} from 'socket.io';
import type {AppContext} from '../../infrastructure/context';
import {
  countLocalSockets,
  type SocketServer,
} from '../../infrastructure/realtime/realtime';

/** Every connected member of the tribe. */
export const getMemberRoom = (tribeId: string) => `tribe:${tribeId}`;
/** The sockets that have the tribe's chat open. */
export const getLiveRoom = (tribeId: string) => `chat:${tribeId}`;

/** Counts this instance's sockets only. */
export function countOpenChats(io: SocketServer, tribeId: string) {
  return countLocalSockets(io, getLiveRoom(tribeId));
}

export function listTribeRooms(tribeId: string) {
  return [getMemberRoom(tribeId), getLiveRoom(tribeId)];
}

/** Call after the commit that adds the membership. */
export function subscribeUserToTribe(
  context: AppContext,
  userId: string,
  tribeId: string,
) {
  context.realtime.addUserToRooms(userId, [getMemberRoom(tribeId)]);
}

/** Call after the commit that ends the membership. */
export function unsubscribeUserFromTribe(
  context: AppContext,
  userId: string,
  tribeId: string,
) {
  context.realtime.removeUserFromRooms(userId, listTribeRooms(tribeId));
}

/** Reaches every connected member, whether or not they have the chat open. Applies no block filter. */
export function emitToTribe<Name extends ServerEventName>(
  {realtime: {io}}: AppContext,
  tribeId: string,
  name: Name,
  payload: ServerEventPayload<Name>,
) {
  // Socket.IO's typed `emit` cannot relate a generic name to its payload.
  (io as Server).to(getMemberRoom(tribeId)).emit<string>(name, payload);
}
