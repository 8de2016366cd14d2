import {
  ApiError,
  type MessageReference,
  type MessageResponse,
  type TribeMessage,
} from '@samewhere/contract';
import type {AppContext} from '../../infrastructure/context';
import {createTokenBuckets} from '../../infrastructure/tokenBuckets';
import {createBatchedCall} from './batchQueue';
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
    const retryAfterSeconds = buckets.takeToken(userId, now);
    if (retryAfterSeconds > 0) {
      throw new ApiError(
        'rate_limited',
        `more than ${RESPONSE_LIMIT.refillPerSecond} reactions or votes a second`,
        {retryAfterSeconds},
      );
    }
    return {message: await storeResponse(request)};
  };
}
