import type {MessageStatus, SenderLabel} from '@samewhere/contract';
import type {AppContext} from '../../../infrastructure/context';
import {createClusterChannel} from '../../../infrastructure/realtime/clusterChannel';
import type {Realtime} from '../../../infrastructure/realtime/realtime';
import {mapMessage, type MessageRow} from '../messageRows';
import {getLiveRoom, getMemberRoom} from '../subscriptions';
import {emitDigests, getVisibleCountDelta} from './digests';
import {createFanOutQueue} from './fanOutQueue';
import {emitLiveEvents} from './liveEvents';
import type {MessageChange} from './messageChange';
import {emitTypingEvents, type TypingSignal} from './typingEvents';

const LIVE_ROUND_MS = 25;
const TYPING_SLICE_INTERVAL_MS = 50;
const DIGEST_SLICE_INTERVAL_MS = 500;
const MAX_DIGEST_ROUND_MS = 5000;

function createBroadcaster(context: AppContext) {
  const {io} = context.realtime;
  const liveQueue = createFanOutQueue<MessageChange>(context, {
    roomPrefix: getLiveRoom(''),
    getMinRoundMs: () => LIVE_ROUND_MS,
    emitToAudiences: audiences =>
      audiences.forEach(audience => emitLiveEvents(io, audience)),
  });
  const digestQueue = createFanOutQueue<MessageChange>(context, {
    roomPrefix: getMemberRoom(''),
    getMinRoundMs: sliceCount =>
      Math.min(sliceCount * DIGEST_SLICE_INTERVAL_MS, MAX_DIGEST_ROUND_MS),
    emitToAudiences: audiences => emitDigests(context, audiences),
  });
  const typingQueue = createFanOutQueue<TypingSignal>(context, {
    roomPrefix: getLiveRoom(''),
    getMinRoundMs: sliceCount => sliceCount * TYPING_SLICE_INTERVAL_MS,
    emitToAudiences: audiences =>
      audiences.forEach(audience => emitTypingEvents(io, audience)),
  });

  // Instances exchange changes, not finished events, so that a socket gets one batch for all of them.
  const distributeChange = createClusterChannel<MessageChange>(
    context,
    'chat:changes',
    change => {
      liveQueue.enqueueItem(change);
      if (getVisibleCountDelta(change) !== 0) {
        digestQueue.enqueueItem(change);
      }
    },
  );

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
      distributeChange(change);
      return change.message;
    },
    publishTyping: createClusterChannel(
      context,
      'chat:typing',
      typingQueue.enqueueItem,
    ),
    async closeQueues() {
      await Promise.all(
        [liveQueue, digestQueue, typingQueue].map(queue => queue.closeQueue()),
      );
    },
  };
}

const broadcasters = new WeakMap<
  Realtime,
  ReturnType<typeof createBroadcaster>
>();

/** Returns the one broadcaster of the server instance that `context` belongs to. The first call must precede any socket. */
export function getBroadcaster(context: AppContext) {
  let broadcaster = broadcasters.get(context.realtime);
  if (!broadcaster) {
    broadcaster = createBroadcaster(context);
    broadcasters.set(context.realtime, broadcaster);
  }
  return broadcaster;
}
