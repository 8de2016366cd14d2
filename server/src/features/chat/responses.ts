import {
  ApiError,
  applyResponse,
  type MessageReference,
  type MessageResponse,
  type TribeMessage,
} from '@samewhere/contract';
import sql from 'sql-template-tag';
import type {AppContext} from '../../infrastructure/context';
import type {Transaction} from '../../infrastructure/database/database';
import {createValidationError} from '../../infrastructure/errors';
import {createTokenBuckets} from '../../infrastructure/tokenBuckets';
import {getBroadcaster} from './fanOut/broadcaster';
import {lockVisibleMessage} from './messageActions';
import {reviseMessage, type LockedMessage} from './messageStatus';
import {assertCanRespond, getParticipant} from './participants';
import {getUserLiveRoom} from './subscriptions';

export const RESPONSE_LIMIT = {capacity: 30, refillPerSecond: 3};

function assertOptionExists(
  {pollOptions = []}: TribeMessage,
  response: MessageResponse,
) {
  if ('optionIndex' in response && !pollOptions[response.optionIndex ?? 0]) {
    throw createValidationError(
      'optionIndex',
      `must be below the message's option count of ${pollOptions.length}`,
    );
  }
}

async function storeResponse(
  transaction: Transaction,
  userId: string,
  lockedMessage: LockedMessage,
  {viewerState, reactions, pollOptions}: TribeMessage,
) {
  await transaction.execute(sql`
    INSERT INTO tribe_message_responses (message_id, user_id, emojis, option_index)
    VALUES (${lockedMessage.id}, ${userId}, ${viewerState?.emojis}, ${viewerState?.optionIndex})
    ON CONFLICT (message_id, user_id) DO UPDATE SET emojis = excluded.emojis, option_index = excluded.option_index`);
  return reviseMessage(
    transaction,
    lockedMessage,
    sql`reactions = ${JSON.stringify(reactions)}, poll_options = ${JSON.stringify(pollOptions)}`,
  );
}

/** Returns the function that sets a reaction or a vote. It names the resulting state, so a retry changes nothing. */
export function createResponseRecorder(context: AppContext) {
  const {database, realtime, getCurrentTime} = context;
  const buckets = createTokenBuckets(RESPONSE_LIMIT);

  return async function recordResponse(
    userId: string,
    response: MessageReference & MessageResponse,
  ) {
    const {tribeId} = response;
    const now = getCurrentTime();
    assertCanRespond(await getParticipant(database, tribeId, userId), now);
    const retryAfterSeconds = buckets.takeToken(userId, now);
    if (retryAfterSeconds > 0) {
      throw new ApiError(
        'rate_limited',
        `more than ${RESPONSE_LIMIT.refillPerSecond} reactions or votes a second`,
        {retryAfterSeconds},
      );
    }
    return database.runTransaction(async transaction => {
      const {lockedMessage, viewerMessage} = await lockVisibleMessage(
        context,
        transaction,
        userId,
        response,
      );
      assertOptionExists(viewerMessage, response);
      const updatedMessage = applyResponse(viewerMessage, response);
      if (updatedMessage === viewerMessage) {
        return {message: viewerMessage};
      }
      const row = await storeResponse(
        transaction,
        userId,
        lockedMessage,
        updatedMessage,
      );
      const message = {...updatedMessage, revision: row.revision};
      transaction.runAfterCommit(() => {
        // The broadcast has no `viewerState`, and the acknowledgement can be lost.
        realtime.io.to(getUserLiveRoom(tribeId, userId)).emit('tribe:changes', {
          tribeId,
          messages: [message],
          skippedRevisions: [],
        });
        getBroadcaster(context).publishChange(row, row.status);
      });
      return {message};
    });
  };
}
