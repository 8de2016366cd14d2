import {ApiError, type MessageReference} from '@samewhere/contract';
import sql from 'sql-template-tag';
import type {AppContext} from '../../infrastructure/context';
import {recordModerationAction} from '../moderation/actionLog';
import {
  createMessageNotFoundError,
  removeMessageAsModerator,
} from '../moderation/messageDecisions';
import {notifyReviewQueueChanged} from '../moderation/reviewQueue';
import {
  assertTribeModerator,
  assertTribeOpen,
  assertTribeReader,
  lockTribe,
} from '../tribes/access';
import {announcePin, changeMessageStatus, lockMessage} from './messageStatus';
import {assertNotSuspended, getParticipant} from './participants';
import {findViewerMessage} from './repository';

export function createMessageUnavailableError(messageId: string) {
  return new ApiError(
    'message_unavailable',
    `messageId=${messageId} is not a visible message`,
  );
}

/** An author deletes their own message; anyone else must outrank the author. */
export function removeMessage(
  context: AppContext,
  actorId: string,
  {tribeId, messageId}: MessageReference,
) {
  return context.database.runTransaction(async transaction => {
    assertNotSuspended(await getParticipant(transaction, tribeId, actorId));
    await assertTribeReader(transaction, tribeId, actorId);
    const message = await lockMessage(transaction, messageId);
    if (message?.tribeId !== tribeId) {
      throw createMessageNotFoundError(tribeId, messageId);
    }
    if (message.status === 'removed') {
      return;
    }
    if (message.senderId !== actorId) {
      await removeMessageAsModerator(context, transaction, {message, actorId});
      return;
    }
    await changeMessageStatus(context, transaction, {
      message,
      status: 'removed',
      removedBy: 'author',
    });
    await notifyReviewQueueChanged(context, transaction, tribeId);
  });
}

/** Replaces the tribe's one pinned message. A null `messageId` unpins. */
export function pinMessage(
  context: AppContext,
  actorId: string,
  {tribeId, messageId}: {tribeId: string; messageId: string | null},
) {
  return context.database.runTransaction(async transaction => {
    assertNotSuspended(await getParticipant(transaction, tribeId, actorId));
    await lockTribe(transaction, tribeId);
    assertTribeOpen(await assertTribeModerator(transaction, tribeId, actorId));
    if (messageId) {
      const message = await findViewerMessage(
        {mediaUrls: context.mediaUrls, database: transaction},
        actorId,
        {tribeId, messageId},
      );
      if (message?.status !== 'visible') {
        throw createMessageUnavailableError(messageId);
      }
    }
    const changedCount = await transaction.execute(sql`
      UPDATE tribes SET pinned_message_id = ${messageId}
       WHERE id = ${tribeId} AND pinned_message_id IS DISTINCT FROM ${messageId}`);
    if (changedCount > 0) {
      await recordModerationAction(context, transaction, {
        action: messageId ? 'pin_message' : 'unpin_message',
        actorId,
        tribeId,
      });
      announcePin(context, transaction, {tribeId, messageId});
    }
  });
}
