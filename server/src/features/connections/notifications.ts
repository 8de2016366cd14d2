import type {AppContext} from '../../infrastructure/context';
import type {Transaction} from '../../infrastructure/database/database';
import {createNotifications} from '../notifications/createNotifications';

interface ConnectionNotification {
  connectionId: string;
  userId: string;
  actorId: string;
  variant: 'request' | 'accepted' | 'match';
}

export async function createConnectionNotification(
  context: AppContext,
  transaction: Transaction,
  {connectionId, userId, actorId, variant}: ConnectionNotification,
) {
  await createNotifications(context, transaction, {
    userIds: [userId],
    type: 'connection',
    refId: connectionId,
    actorId,
    variant,
  });
}

/** The signal itself discloses that something changed, so pass only users who may know. */
export function invalidateConnections(
  context: AppContext,
  transaction: Transaction,
  userIds: string[],
) {
  transaction.runAfterCommit(() =>
    context.realtime.invalidateResources(userIds, [
      'connections',
      'conversations',
      'profiles',
      'notifications',
      'badges',
    ]),
  );
}
