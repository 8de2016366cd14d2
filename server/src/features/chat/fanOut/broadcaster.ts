import {EventEmitter, once} from 'node:events';
import type {MessageStatus, SenderLabel} from '@samewhere/contract';
import {createBatchQueue} from '../../../infrastructure/batchQueue';
import type {AppContext} from '../../../infrastructure/context';
import type {Realtime} from '../../../infrastructure/realtime/realtime';
import {mapMessage, type MessageRow} from '../messageRows';
import {loadAudiences, type TribeAudience} from './audiences';
import {emitDigests, getVisibleCountDelta, loadPreviews} from './digests';
import {emitLiveEvents} from './liveEvents';
import type {MessageChange} from './messageChange';

/**
 * The wait after a flush is `costFactor` times the time that its socket writes took, within the bounds. Batches
 * therefore grow with the audience, and fan-out leaves a fixed share of the event loop to other work.
 */
interface Pacing {
  minDelayMs: number;
  maxDelayMs: number;
  costFactor: number;
}

/** Negligible at ordinary rates. Near saturation it trades latency for larger batches, and so for throughput. */
const DELAY_PER_CHANGE_MS = 0.15;
const LIVE_PACING: Pacing = {minDelayMs: 25, maxDelayMs: 200, costFactor: 1};
const DIGEST_PACING: Pacing = {
  minDelayMs: 500,
  maxDelayMs: 5000,
  costFactor: 50,
};

interface FanOutSteps {
  /** Runs before blocks are read, so that its wait cannot make them stale. */
  beforeFlush?(): Promise<unknown>;
  prepareEmitter(
    audiences: TribeAudience[],
  ): Promise<(audience: TribeAudience) => void>;
  afterFlush?(): void;
}

function createFanOutQueue(
  {database, logger}: AppContext,
  {minDelayMs, maxDelayMs, costFactor}: Pacing,
  steps: FanOutSteps,
) {
  return createBatchQueue<MessageChange>({
    async flushBatch(changes) {
      try {
        await steps.beforeFlush?.();
        const audiences = await loadAudiences(database, changes);
        const emitToAudience = await steps.prepareEmitter(audiences);
        const startTimeMs = performance.now();
        audiences.forEach(emitToAudience);
        steps.afterFlush?.();
        const costMs = performance.now() - startTimeMs;
        const delayMs =
          costMs * costFactor + changes.length * DELAY_PER_CHANGE_MS;
        // `costMs` overrides `maxDelayMs`, or an overloaded instance would starve its database queries.
        return Math.max(minDelayMs, costMs, Math.min(maxDelayMs, delayMs));
      } catch (error) {
        // Nothing may be sent without the block filter. Clients fetch the revisions that they miss.
        logger.warn({err: error}, 'dropped a chat broadcast');
        return minDelayMs;
      }
    },
  });
}

function createBroadcaster(context: AppContext) {
  const {io} = context.realtime;
  const liveFlushes = new EventEmitter();
  const liveQueue = createFanOutQueue(context, LIVE_PACING, {
    prepareEmitter: async () => audience => emitLiveEvents(io, audience),
    afterFlush: () => liveFlushes.emit('flush'),
  });
  const digestQueue = createFanOutQueue(context, DIGEST_PACING, {
    // Digests use the pause that follows a live batch instead of delaying one. A timeout means that none is pending.
    beforeFlush: () =>
      once(liveFlushes, 'flush', {
        signal: AbortSignal.timeout(LIVE_PACING.maxDelayMs),
      }).catch(() => {}),
    async prepareEmitter(audiences) {
      const previewsByTribeId = await loadPreviews(context.database, audiences);
      return audience => {
        const previews = previewsByTribeId.get(audience.tribeId);
        if (previews) {
          emitDigests(io, audience, previews);
        }
      };
    },
  });

  return {
    /** Queues a committed revision for the tribe's members. Returns the message as they will receive it. */
    publishChange(
      row: MessageRow,
      previousStatus: MessageStatus | null,
      sender: SenderLabel | null = null,
    ) {
      const change: MessageChange = {
        tribeId: row.tribeId,
        message: mapMessage(context.mediaUrls, row),
        authorId: row.senderId,
        previousStatus,
        isAuthorOnly: row.holdReason !== null,
        sender,
      };
      liveQueue.enqueueItem(change);
      if (getVisibleCountDelta(change) !== 0) {
        digestQueue.enqueueItem(change);
      }
      return change.message;
    },
    async close() {
      await Promise.all([liveQueue.close(), digestQueue.close()]);
    },
  };
}

const broadcasters = new WeakMap<
  Realtime,
  ReturnType<typeof createBroadcaster>
>();

/** Returns the one broadcaster of the server instance that `context` belongs to. */
export function getBroadcaster(context: AppContext) {
  let broadcaster = broadcasters.get(context.realtime);
  if (!broadcaster) {
    broadcaster = createBroadcaster(context);
    broadcasters.set(context.realtime, broadcaster);
  }
  return broadcaster;
}
