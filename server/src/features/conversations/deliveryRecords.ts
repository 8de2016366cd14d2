import type {AppContext} from '../../infrastructure/context';
import type {Transaction} from '../../infrastructure/database/database';
import {
  createNotifications,
  markSubjectNotificationsRead,
} from '../notifications/createNotifications';
import {
  lockParticipant,
  markMessagePending,
  saveDelivery,
  type ParticipantKey,
} from './repository';

/** `userId` is the recipient. It has no content field, so this module cannot store or log content. */
interface Delivery extends ParticipantKey {
  senderId: string;
}

function notifyRecipient(
  context: AppContext,
  transaction: Transaction,
  {conversationId, userId, senderId}: Delivery,
) {
  return createNotifications(context, transaction, {
    userIds: [userId],
    type: 'message',
    refId: conversationId,
    actorId: senderId,
  });
}

/** Notifies the recipient once, however often the sender's phone retries. */
export function recordPendingMessage(context: AppContext, delivery: Delivery) {
  return context.database.runTransaction(async transaction => {
    if (
      await markMessagePending(transaction, delivery, context.getCurrentTime())
    ) {
      await notifyRecipient(context, transaction, delivery);
    }
  });
}

/** Stores the recipient's absolute `unreadCount`, so that a repeated delivery cannot inflate it. */
export function recordDelivery(
  context: AppContext,
  delivery: Delivery,
  unreadCount: number,
) {
  const {conversationId, userId} = delivery;
  const now = context.getCurrentTime();
  return context.database.runTransaction(async transaction => {
    const previous = await lockParticipant(transaction, delivery, now);
    // A block or an account deletion removed the conversation during the delivery.
    if (!previous) {
      return;
    }
    await saveDelivery(transaction, delivery, unreadCount, now);
    const wasNotified = previous.hasPendingMessage || previous.unreadCount > 0;
    if (unreadCount > 0 && !wasNotified) {
      await notifyRecipient(context, transaction, delivery);
    } else if (unreadCount === 0 && wasNotified) {
      await markSubjectNotificationsRead(context, transaction, {
        userId,
        type: 'message',
        refId: conversationId,
      });
    }
    // A message that is read as it arrives changes nothing that the phone has cached.
    if (unreadCount > 0 || wasNotified) {
      transaction.runAfterCommit(() =>
        context.realtime.invalidateResources(
          [userId],
          ['conversations', 'badges'],
        ),
      );
    }
  });
}
