import {randomUUID} from 'node:crypto';
import type {AppContext} from '../../infrastructure/context';
import type {Transaction} from '../../infrastructure/database/database';
import {ensureConversation} from '../conversations/repository';
import type {UserPair} from '../profiles/userPair';
import {
  createConnectionNotification,
  invalidateConnections,
} from './notifications';
import {authorizeConnect, consumeRequestQuota} from './permissions';
import {
  deleteRefusal,
  deleteRequestNotification,
  findConnectionRecord,
  insertConnection,
  updateConnectionStatus,
  upsertRefusal,
  type ConnectionRecord,
} from './repository';

export async function acceptSocialRequest(
  context: AppContext,
  transaction: Transaction,
  {id, requesterId, recipientId}: Omit<ConnectionRecord, 'status'>,
) {
  const now = context.getCurrentTime();
  await updateConnectionStatus(transaction, id, 'accepted');
  await deleteRefusal(transaction, {
    viewerId: recipientId,
    userId: requesterId,
  });
  await deleteRequestNotification(transaction, recipientId, id);
  await ensureConversation(transaction, requesterId, recipientId, now);
  await createConnectionNotification(context, transaction, {
    connectionId: id,
    userId: requesterId,
    actorId: recipientId,
    variant: 'accepted',
  });
  invalidateConnections(context, transaction, [requesterId, recipientId]);
}

export async function declineSocialRequest(
  context: AppContext,
  transaction: Transaction,
  {id, requesterId, recipientId}: Omit<ConnectionRecord, 'status'>,
) {
  const pair = {viewerId: recipientId, userId: requesterId};
  await updateConnectionStatus(transaction, id, 'declined');
  await upsertRefusal(transaction, pair, 'decline');
  await deleteRequestNotification(transaction, recipientId, id);
  invalidateConnections(context, transaction, [recipientId]);
}

async function createSocialRequest(
  context: AppContext,
  transaction: Transaction,
  pair: UserPair,
) {
  const {viewerId, userId} = pair;
  const now = context.getCurrentTime();
  const {wasDeclined} = await authorizeConnect(
    transaction,
    {...pair, mode: 'social'},
    now,
  );
  await consumeRequestQuota(transaction, viewerId, now);
  await deleteRefusal(transaction, pair);
  const record: ConnectionRecord = {
    id: randomUUID(),
    requesterId: viewerId,
    recipientId: userId,
    status: wasDeclined ? 'declined' : 'requested',
  };
  await insertConnection(transaction, record, 'social', now);
  invalidateConnections(context, transaction, [viewerId]);
  if (!wasDeclined) {
    await createConnectionNotification(context, transaction, {
      connectionId: record.id,
      userId,
      actorId: viewerId,
      variant: 'request',
    });
    invalidateConnections(context, transaction, [userId]);
  }
  return record.id;
}

/** Accepts the request that `userId` sent to the viewer, if there is one. Returns the pair's Social connection id. */
export async function acceptIncomingRequest(
  context: AppContext,
  transaction: Transaction,
  pair: UserPair,
) {
  const record = await findConnectionRecord(transaction, {
    ...pair,
    mode: 'social',
  });
  if (record?.recipientId === pair.viewerId && record.status !== 'accepted') {
    await acceptSocialRequest(context, transaction, record);
  }
  return record?.id ?? null;
}

export async function sendSocialConnect(
  context: AppContext,
  transaction: Transaction,
  pair: UserPair,
) {
  return (
    (await acceptIncomingRequest(context, transaction, pair)) ??
    createSocialRequest(context, transaction, pair)
  );
}
