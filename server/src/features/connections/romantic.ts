import type {AppContext} from '../../infrastructure/context';
import type {Transaction} from '../../infrastructure/database/database';
import {ensureConversation} from '../conversations/repository';
import type {UserPair} from '../profiles/userPair';
import {
  createConnectionNotification,
  invalidateConnections,
} from './notifications';
import {authorizeConnect} from './permissions';
import {
  deleteRomanticInterest,
  findConnectionRecord,
  insertConnection,
  upsertRomanticInterest,
} from './repository';

async function createMatch(
  context: AppContext,
  transaction: Transaction,
  {viewerId, userId}: UserPair,
  id: string,
) {
  const now = context.getCurrentTime();
  await insertConnection(
    transaction,
    {id, requesterId: userId, recipientId: viewerId, status: 'accepted'},
    'romantic',
    now,
  );
  await ensureConversation(transaction, viewerId, userId, now);
  for (const participants of [
    {userId, actorId: viewerId},
    {userId: viewerId, actorId: userId},
  ]) {
    await createConnectionNotification(context, transaction, {
      ...participants,
      connectionId: id,
      variant: 'match',
    });
  }
  invalidateConnections(context, transaction, [viewerId, userId]);
}

/** Records the viewer's interest, or makes the match when `userId` has sent Connect too. */
export async function sendRomanticConnect(
  context: AppContext,
  transaction: Transaction,
  pair: UserPair,
) {
  const request = {...pair, mode: 'romantic'} as const;
  const match = await findConnectionRecord(transaction, request);
  if (match) {
    return match.id;
  }
  const now = context.getCurrentTime();
  await authorizeConnect(transaction, request, now);
  const returnedInterest = await deleteRomanticInterest(
    transaction,
    pair.userId,
    pair.viewerId,
  );
  if (!returnedInterest) {
    return upsertRomanticInterest(transaction, pair, now);
  }
  await createMatch(context, transaction, pair, returnedInterest.id);
  return returnedInterest.id;
}
