import type {
  MessageReference,
  MessageResponse,
  TribeMessage,
} from '@samewhere/contract';
import {createBatchedCall} from '../../infrastructure/batchQueue';
import type {AppContext} from '../../infrastructure/context';
import {assertNoWait} from '../../infrastructure/rateLimits';
import {createTokenBuckets} from '../../infrastructure/tokenBuckets';
import {assertCanRespond, createParticipantLoader} from './participants';
import {storeResponses, type ResponseRequest} from './storeResponses';

export const RESPONSE_LIMIT = {capacity: 30, refillPerSecond: 3};
/** Leaves the tribe locks to new messages between batches. */
const BATCH_DELAY_MS = 25;

/** Returns the function that sets a reaction or a vote. It names the resulting state, so a retry changes nothing. */
export function createResponseRecorder(context: AppContext) {
  const {database, getCurrentTime} = context;
  const buckets = createTokenBuckets(RESPONSE_LIMIT);
  const loadParticipant = createParticipantLoader(database);
  // A transaction per response would fill the pool with connections that wait for one tribe's lock.
  const storeResponse = createBatchedCall<ResponseRequest, TribeMessage>(
    BATCH_DELAY_MS,
    requests =>
      database.runTransaction(transaction =>
        storeResponses(context, transaction, requests),
      ),
  );

  return async function recordResponse(
    userId: string,
    response: MessageReference & MessageResponse,
  ) {
    const request = {...response, userId};
    const now = getCurrentTime();
    assertCanRespond(await loadParticipant(request), now);
    assertNoWait(
      buckets.takeToken(userId, now),
      `more than ${RESPONSE_LIMIT.refillPerSecond} reactions or votes a second`,
    );
    return {message: await storeResponse(request)};
  };
}
