import {setImmediate, setTimeout} from 'node:timers/promises';

interface BatchQueueOptions<Item> {
  maxBatchSize?: number;
  /** Must not reject. `waitForDelay` ends early when the queue closes. */
  flushBatch(
    items: Item[],
    waitForDelay: (delayMs: number) => Promise<void>,
  ): Promise<void>;
}

/** Flushes at once when idle. Items that arrive during a flush form the next batch. */
export function createBatchQueue<Item>({
  maxBatchSize = Infinity,
  flushBatch,
}: BatchQueueOptions<Item>) {
  const closeController = new AbortController();
  const pendingItems: Item[] = [];
  let activeDrain: Promise<void> | null = null;

  async function waitForDelay(delayMs: number) {
    if (delayMs > 0) {
      // Rejects only when `closeQueue` aborts it.
      await setTimeout(delayMs, null, {signal: closeController.signal}).catch(
        () => {},
      );
    }
  }

  async function drainQueue() {
    // Collects the items of the current event loop iteration.
    await setImmediate();
    while (pendingItems.length > 0) {
      await flushBatch(pendingItems.splice(0, maxBatchSize), waitForDelay);
    }
    activeDrain = null;
  }

  return {
    enqueueItem(item: Item) {
      pendingItems.push(item);
      activeDrain ??= drainQueue();
    },
    /** Flushes the remaining items without waiting between batches. */
    async closeQueue() {
      closeController.abort();
      await activeDrain;
    },
  };
}

const MAX_CALL_BATCH_SIZE = 1000;

/**
 * Returns a function whose concurrent calls share one `processBatch`, with at least `delayMs` between batches.
 * `processBatch` returns one result per input, in order. An `Error` among them rejects only its own call.
 */
export function createBatchedCall<Input, Result>(
  delayMs: number,
  processBatch: (inputs: Input[]) => Promise<(Result | Error)[]>,
  maxBatchSize = MAX_CALL_BATCH_SIZE,
) {
  const queue = createBatchQueue<{
    input: Input;
    settle(result: Result | Error): void;
  }>({
    maxBatchSize,
    async flushBatch(calls, waitForDelay) {
      const results = await processBatch(calls.map(call => call.input)).catch(
        (error: Error) => calls.map(() => error),
      );
      results.forEach((result, index) => calls[index]?.settle(result));
      await waitForDelay(calls.length < maxBatchSize ? delayMs : 0);
    },
  });
  return (input: Input) =>
    new Promise<Result>((resolve, reject) =>
      queue.enqueueItem({
        input,
        settle: result =>
          result instanceof Error ? reject(result) : resolve(result),
      }),
    );
}
