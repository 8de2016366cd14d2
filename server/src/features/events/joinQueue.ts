import type {AppContext} from '../../infrastructure/context';
import {commitJoinRequests, type JoinRequest} from './joining';

interface JoinBatch {
  requestByUserId: Map<string, JoinRequest>;
  isStarted: boolean;
  result: ReturnType<typeof commitJoinRequests>;
}

const MAX_BATCH_SIZE = 100;

/**
 * Group commit: joins that arrive during an event's transaction share its next one. A rush on one
 * event then takes its lock a few times and holds one pool connection, instead of all of them.
 */
export function createJoinQueue(context: AppContext) {
  const lastBatchByEventId = new Map<string, JoinBatch>();

  async function commitBatch(eventId: string, batch: JoinBatch) {
    batch.isStarted = true;
    try {
      return await commitJoinRequests(context, eventId, [
        ...batch.requestByUserId.values(),
      ]);
    } finally {
      if (lastBatchByEventId.get(eventId) === batch) {
        lastBatchByEventId.delete(eventId);
      }
    }
  }

  function getOpenBatch(eventId: string) {
    const lastBatch = lastBatchByEventId.get(eventId);
    if (
      lastBatch &&
      !lastBatch.isStarted &&
      lastBatch.requestByUserId.size < MAX_BATCH_SIZE
    ) {
      return lastBatch;
    }
    const batch: JoinBatch = {
      requestByUserId: new Map(),
      isStarted: false,
      result: Promise.allSettled([lastBatch?.result]).then(() =>
        commitBatch(eventId, batch),
      ),
    };
    lastBatchByEventId.set(eventId, batch);
    return batch;
  }

  return {
    async joinEvent(eventId: string, request: JoinRequest) {
      const batch = getOpenBatch(eventId);
      batch.requestByUserId.set(request.userId, request);
      const refusalByUserId = await batch.result;
      if (refusalByUserId.has(request.userId)) {
        throw refusalByUserId.get(request.userId);
      }
    },
  };
}
