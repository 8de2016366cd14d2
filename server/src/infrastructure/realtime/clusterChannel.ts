import {createBatchQueue} from '../batchQueue';
import type {AppContext} from '../context';

/** Passes each published item to `handleItem` on every instance; on this one, at once. Items travel as JSON. */
export function createClusterChannel<Item>(
  {config, realtime: {io}}: AppContext,
  eventName: string,
  handleItem: (item: Item) => void,
) {
  const outgoingQueue = createBatchQueue<Item>({
    async flushBatch(items) {
      io.serverSideEmit(eventName, items);
    },
  });
  io.on(eventName, (items: Item[]) => items.forEach(handleItem));

  return function publishItem(item: Item) {
    handleItem(item);
    if (config.redisUrl) {
      outgoingQueue.enqueueItem(item);
    }
  };
}
