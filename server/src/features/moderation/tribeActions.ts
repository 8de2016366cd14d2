import type {
  ModerationActionType,
  NotificationVariant,
} from '@samewhere/contract';
import type {AppContext} from '../../infrastructure/context';
import type {Transaction} from '../../infrastructure/database/database';
import {createNotifications} from '../notifications/createNotifications';
import {recordModerationAction, type NewModerationAction} from './actionLog';
import {notifyReviewQueueChanged} from './reviewQueue';

const NOTIFICATION_VARIANT_BY_ACTION: Partial<
  Record<ModerationActionType, NotificationVariant>
> = {
  remove_message: 'message_removed',
  approve_message: 'message_approved',
  ban_member: 'banned',
  lift_ban: 'ban_lifted',
  time_out_member: 'timed_out',
  end_timeout: 'timeout_ended',
  promote_member: 'promoted',
  demote_member: 'demoted',
  transfer_ownership: 'ownership_received',
};

/** Logs an action, refreshes the moderators' screens, and notifies the target without naming the actor. */
export async function recordTribeAction(
  context: AppContext,
  transaction: Transaction,
  entry: NewModerationAction & {tribeId: string},
) {
  const {action, tribeId, targetUserId} = entry;
  await recordModerationAction(context, transaction, entry);
  await notifyReviewQueueChanged(context, transaction, tribeId);

  const variant = NOTIFICATION_VARIANT_BY_ACTION[action];
  if (variant && targetUserId) {
    const userIds = [targetUserId];
    await createNotifications(context, transaction, {
      userIds,
      type: 'tribe_moderation',
      variant,
      refId: tribeId,
    });
    transaction.runAfterCommit(() =>
      context.realtime.invalidateResources(userIds, ['tribes', 'moderation']),
    );
  }
}
