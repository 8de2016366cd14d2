import {ApiError} from '@samewhere/contract';
import type {AppContext} from '../../infrastructure/context';
import type {Transaction} from '../../infrastructure/database/database';
import {lockUserPair} from '../profiles/userLocks';
import {assertDifferentUsers, type UserPair} from '../profiles/userPair';
import {assertUserVisible} from '../safety/visibility';
import {getConnection} from './disclosedConnections';
import {invalidateConnections} from './notifications';
import {
  deleteConnections,
  deleteRomanticInterest,
  upsertRefusal,
  type ConnectRequest,
} from './repository';
import {sendRomanticConnect} from './romantic';
import {
  acceptIncomingRequest,
  acceptSocialRequest,
  declineSocialRequest,
  sendSocialConnect,
} from './social';

interface ConnectionKey {
  viewerId: string;
  connectionId: string;
}

/** Sends Connect and returns the connection as the viewer may know it. Repeating it changes nothing. */
export async function requestConnection(
  context: AppContext,
  transaction: Transaction,
  {mode, ...pair}: ConnectRequest,
) {
  const {viewerId, userId} = pair;
  assertDifferentUsers(pair);
  await lockUserPair(transaction, pair);
  await assertUserVisible(transaction, viewerId, userId);
  const sendConnect =
    mode === 'social' ? sendSocialConnect : sendRomanticConnect;
  const connectionId = await sendConnect(context, transaction, pair);
  return getConnection(context, transaction, {viewerId, connectionId});
}

/** Accepts the Social request that `userId` sent to the viewer, as a reply does. Does nothing without one. */
export async function acceptConnection(
  context: AppContext,
  transaction: Transaction,
  pair: UserPair,
) {
  await lockUserPair(transaction, pair);
  await acceptIncomingRequest(context, transaction, pair);
}

/** Ends every connection, request and Romantic interest between two users. Earlier refusals stay. */
export async function endConnectionsBetween(
  context: AppContext,
  transaction: Transaction,
  userId: string,
  otherUserId: string,
) {
  const pair = {viewerId: userId, userId: otherUserId};
  await lockUserPair(transaction, pair);
  await deleteConnections(transaction, pair, null);
  await deleteRomanticInterest(transaction, userId, otherUserId);
  await deleteRomanticInterest(transaction, otherUserId, userId);
  invalidateConnections(context, transaction, [userId, otherUserId]);
  transaction.runAfterCommit(() =>
    context.realtime.invalidateResources([userId, otherUserId], ['explore']),
  );
}

/** The first read finds the pair to lock; the second sees what concurrent requests committed meanwhile. */
async function lockConnection(
  context: AppContext,
  transaction: Transaction,
  key: ConnectionKey,
) {
  const {userId} = await getConnection(context, transaction, key);
  await lockUserPair(transaction, {viewerId: key.viewerId, userId});
  return getConnection(context, transaction, key);
}

export function answerConnection(
  context: AppContext,
  key: ConnectionKey,
  status: 'accepted' | 'declined',
) {
  return context.database.runTransaction(async transaction => {
    const connection = await lockConnection(context, transaction, key);
    if (connection.status === status) {
      return connection;
    }
    if (!connection.isIncomingRequest && connection.status !== 'declined') {
      throw new ApiError(
        'forbidden',
        `connectionId=${connection.id} is not a request to the viewer`,
      );
    }
    const answerRequest =
      status === 'accepted' ? acceptSocialRequest : declineSocialRequest;
    await answerRequest(context, transaction, {
      id: connection.id,
      requesterId: connection.userId,
      recipientId: key.viewerId,
    });
    return {...connection, status, isIncomingRequest: false};
  });
}

/** Unmatches an accepted connection, declines an incoming request, or withdraws the viewer's own. */
export function endConnection(context: AppContext, key: ConnectionKey) {
  const {viewerId} = key;
  return context.database.runTransaction(async transaction => {
    const {id, userId, mode, status, isIncomingRequest} = await lockConnection(
      context,
      transaction,
      key,
    );
    if (status === 'accepted') {
      await upsertRefusal(transaction, {viewerId, userId}, 'unmatch');
      await endConnectionsBetween(context, transaction, viewerId, userId);
    } else if (isIncomingRequest || status === 'declined') {
      await declineSocialRequest(context, transaction, {
        id,
        requesterId: userId,
        recipientId: viewerId,
      });
    } else if (mode === 'romantic') {
      await deleteRomanticInterest(transaction, viewerId, userId);
    } else {
      await deleteConnections(transaction, {viewerId, userId}, mode);
      invalidateConnections(context, transaction, [viewerId, userId]);
    }
  });
}
