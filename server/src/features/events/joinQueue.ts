import {LRUCache} from 'lru-cache';
import {createBatchedCall} from '../../infrastructure/batchQueue';
import type {AppContext} from '../../infrastructure/context';
import {commitJoinRequests, type JoinRequest} from './joining';

const MAX_BATCH_SIZE = 100;
const MAX_TRACKED_EVENT_COUNT = 1000;

function createEventQueue(context: AppContext, eventId: string) {
  async function commitBatch(requests: JoinRequest[]) {
    const latestRequestByUserId = new Map(
      requests.map(request => [request.userId, request]),
    );
    const refusalByUserId = await commitJoinRequests(context, eventId, [
      ...latestRequestByUserId.values(),
    ]);
    return requests.map(({userId}) => refusalByUserId.get(userId));
  }
  return createBatchedCall<JoinRequest, undefined>(
    0,
    commitBatch,
    MAX_BATCH_SIZE,
  );
}

/**
 * Group commit: joins that arrive during an event's transaction share its next one. A rush on one
 * event then takes its lock a few times and holds one pool connection, instead of all of them.
 */
export function createJoinQueue(context: AppContext) {
  const queueByEventId = new LRUCache<
    string,
    ReturnType<typeof createEventQueue>
  >({
    max: MAX_TRACKED_EVENT_COUNT,
    memoMethod: eventId => createEventQueue(context, eventId),
  });
  return {
    joinEvent: (eventId: string, request: JoinRequest) =>
      queueByEventId.memo(eventId)(request),
  };
}
