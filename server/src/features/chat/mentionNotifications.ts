import sql from 'sql-template-tag';
import type {AppContext} from '../../infrastructure/context';
import type {Transaction} from '../../infrastructure/database/database';
import {createNotifications} from '../notifications/createNotifications';
import type {MessageRow} from './messageRows';

/** Call when a message is published. Members who muted the tribe are left out. */
export async function notifyMentionedMembers(
  context: AppContext,
  transaction: Transaction,
  {
    tribeId,
    senderId,
    mentions,
  }: Pick<MessageRow, 'tribeId' | 'senderId' | 'mentions'>,
) {
  if (!mentions || !senderId) {
    return;
  }
  const members = await transaction.queryRows<{userId: string}>(sql`
    SELECT user_id FROM tribe_members
     WHERE tribe_id = ${tribeId} AND user_id = ANY(${mentions.map(mention => mention.userId)})
       AND user_id <> ${senderId} AND NOT muted`);
  await createNotifications(context, transaction, {
    userIds: members.map(member => member.userId),
    type: 'tribe_message',
    variant: 'mention',
    refId: tribeId,
    actorId: senderId,
  });
}
