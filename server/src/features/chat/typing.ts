import sql from 'sql-template-tag';
import type {AppContext} from '../../infrastructure/context';
import {getUserRoom} from '../../infrastructure/realtime/realtime';
import {createTokenBuckets} from '../../infrastructure/tokenBuckets';
import {assertCanPost, getParticipant} from './participants';
import {getLiveRoom} from './subscriptions';

const USER_TYPING_LIMIT = {capacity: 1, refillPerSecond: 0.5};
/** Each signal is a write to every open chat, and more than three names are never displayed. */
export const TRIBE_TYPING_LIMIT = {capacity: 4, refillPerSecond: 0.75};

/** Returns the function that relays a typing signal. Signals above the limits are acknowledged and dropped. */
export function createTypingRelay({
  database,
  realtime,
  getCurrentTime,
}: AppContext) {
  const userBuckets = createTokenBuckets(USER_TYPING_LIMIT);
  const tribeBuckets = createTokenBuckets(TRIBE_TYPING_LIMIT);

  return async function relayTyping(userId: string, tribeId: string) {
    const now = getCurrentTime();
    assertCanPost(await getParticipant(database, tribeId, userId), now);
    if (
      userBuckets.takeToken(`${tribeId}:${userId}`, now) > 0 ||
      tribeBuckets.takeToken(tribeId, now) > 0
    ) {
      return;
    }
    const blocks = await database.queryRows<{otherUserId: string}>(
      sql`SELECT other_user_id FROM block_pairs WHERE user_id = ${userId}`,
    );
    realtime.io
      .to(getLiveRoom(tribeId))
      .except([userId, ...blocks.map(row => row.otherUserId)].map(getUserRoom))
      .emit('tribe:typing', {tribeId, userId});
  };
}
