import type {SocketServer} from './realtime';

/** A write costs a system call per socket, so this many occupy the event loop for several milliseconds. */
export const MAX_SHARD_SOCKET_COUNT = 150;

/** Part of a room on this instance. A socket stays in its shard until it leaves the room. */
export interface RoomShard<Item> {
  /** The room's name without its prefix. */
  key: string;
  socketIds: Set<string>;
  /** What these sockets have yet to receive. */
  pendingItems: Item[];
}

/** Follows the rooms whose name starts with `roomPrefix`. Returns their shards by `key`. */
export function trackRoomShards<Item>(io: SocketServer, roomPrefix: string) {
  const shardsByKey = new Map<string, RoomShard<Item>[]>();

  function addSocket(key: string, socketId: string) {
    const shards = shardsByKey.get(key) ?? [];
    const shard = shards.find(
      ({socketIds}) => socketIds.size < MAX_SHARD_SOCKET_COUNT,
    );
    if (shard) {
      shard.socketIds.add(socketId);
    } else {
      const newShard = {key, socketIds: new Set([socketId]), pendingItems: []};
      shardsByKey.set(key, [...shards, newShard]);
    }
  }

  function removeSocket(key: string, socketId: string) {
    const shards = shardsByKey.get(key) ?? [];
    shards.forEach(({socketIds}) => socketIds.delete(socketId));
    const occupiedShards = shards.filter(({socketIds}) => socketIds.size > 0);
    if (occupiedShards.length > 0) {
      shardsByKey.set(key, occupiedShards);
    } else {
      shardsByKey.delete(key);
    }
  }

  for (const [eventName, updateShards] of [
    ['join-room', addSocket],
    ['leave-room', removeSocket],
  ] as const) {
    io.sockets.adapter.on(eventName, (room: string, socketId: string) => {
      if (room.startsWith(roomPrefix)) {
        updateShards(room.slice(roomPrefix.length), socketId);
      }
    });
  }
  return shardsByKey as ReadonlyMap<string, readonly RoomShard<Item>[]>;
}

/** Packs consecutive shards into slices of at most `MAX_SHARD_SOCKET_COUNT` sockets. */
export function packShards<Item>(shards: RoomShard<Item>[]) {
  const slices: RoomShard<Item>[][] = [];
  let socketCount = Infinity;
  for (const shard of shards) {
    socketCount += shard.socketIds.size;
    if (socketCount > MAX_SHARD_SOCKET_COUNT) {
      socketCount = shard.socketIds.size;
      slices.push([]);
    }
    slices.at(-1)?.push(shard);
  }
  return slices;
}
