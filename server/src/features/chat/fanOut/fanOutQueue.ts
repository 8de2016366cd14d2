import {createBatchQueue} from '../../../infrastructure/batchQueue';
import type {AppContext} from '../../../infrastructure/context';
import {
  packShards,
  trackRoomShards,
  type RoomShard,
} from '../../../infrastructure/realtime/roomShards';
import {loadAudiences, type FanOutItem, type TribeAudience} from './audiences';

interface FanOutOptions<Item> {
  /** Followed by a tribe id, it names the room of the recipients. */
  roomPrefix: string;
  /** The time over which the slices of a round are spread. */
  getMinRoundMs(sliceCount: number): number;
  emitToAudiences(audiences: TribeAudience<Item>[]): void | Promise<void>;
}

/**
 * Delivers items to this instance's sockets in rounds. A round visits every shard that has pending items, one
 * slice at a time, and a shard gets all that it has when its turn comes. Batches therefore grow with the load, and
 * other work runs between the slices.
 */
export function createFanOutQueue<Item extends FanOutItem>(
  {database, logger, realtime: {io}}: AppContext,
  {roomPrefix, getMinRoundMs, emitToAudiences}: FanOutOptions<Item>,
) {
  const shardsByTribeId = trackRoomShards<Item>(io, roomPrefix);

  async function flushSlice(shards: RoomShard<Item>[]) {
    const deliveries = shards.map(({key, socketIds, pendingItems}) => ({
      tribeId: key,
      socketIds,
      items: pendingItems.splice(0),
    }));
    try {
      await emitToAudiences(await loadAudiences(database, deliveries));
    } catch (error) {
      // Nothing may be sent without the block filter. Clients fetch the revisions that they miss.
      logger.warn({err: error}, 'dropped a chat broadcast');
    }
  }

  const shardQueue = createBatchQueue<RoomShard<Item>>({
    async flushBatch(shards, waitForDelay) {
      const slices = packShards(shards);
      const intervalMs = getMinRoundMs(slices.length) / slices.length;
      let nextSliceAtMs = performance.now();
      for (const slice of slices) {
        await flushSlice(slice);
        nextSliceAtMs += intervalMs;
        await waitForDelay(nextSliceAtMs - performance.now());
      }
    },
  });

  return {
    enqueueItem(item: Item) {
      for (const shard of shardsByTribeId.get(item.tribeId) ?? []) {
        if (shard.pendingItems.push(item) === 1) {
          shardQueue.enqueueItem(shard);
        }
      }
    },
    closeQueue: shardQueue.closeQueue,
  };
}
