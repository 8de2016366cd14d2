import type {SenderLabel} from '@samewhere/contract';
import sql from 'sql-template-tag';
import type {AppContext} from '../../infrastructure/context';
import {createTokenBuckets} from '../../infrastructure/tokenBuckets';
import {getBroadcaster} from './fanOut/broadcaster';
import {assertCanPost, createParticipantLoader} from './participants';
import {buildSenderLabelJson} from './senderLabel';

const USER_TYPING_LIMIT = {capacity: 1, refillPerSecond: 0.5};
/** Each signal is a write to every open chat, and more than three names are never displayed. */
export const TRIBE_TYPING_LIMIT = {capacity: 4, refillPerSecond: 0.75};

/** Returns the function that relays a typing signal. Signals above the limits are acknowledged and dropped. */
export function createTypingRelay(context: AppContext) {
  const {database, getCurrentTime} = context;
  const loadParticipant = createParticipantLoader(database);
  const userBuckets = createTokenBuckets(USER_TYPING_LIMIT);
  const tribeBuckets = createTokenBuckets(TRIBE_TYPING_LIMIT);

  return async function relayTyping(userId: string, tribeId: string) {
    const now = getCurrentTime();
    assertCanPost(await loadParticipant({tribeId, userId}), now);
    if (
      userBuckets.takeToken(`${tribeId}:${userId}`, now) > 0 ||
      tribeBuckets.takeToken(tribeId, now) > 0
    ) {
      return;
    }
    const member = await database.queryOptionalRow<{sender: SenderLabel}>(sql`
      SELECT ${buildSenderLabelJson('member')} AS sender
        FROM tribe_members member WHERE tribe_id = ${tribeId} AND user_id = ${userId}`);
    if (member) {
      getBroadcaster(context).publishTyping({
        ...member,
        tribeId,
        authorId: userId,
      });
    }
  };
}
