import type {NotificationType, NotificationVariant} from '@samewhere/contract';
import sql from 'sql-template-tag';
import type {AppContext} from '../../infrastructure/context';
import type {Transaction} from '../../infrastructure/database/database';

export interface NewNotification {
  userIds: string[];
  type: NotificationType;
  variant?: NotificationVariant;
  refId: string;
  actorId?: string;
}

/** Notifies each of `userIds`, replacing their unread notification about the same subject. */
export async function createNotifications(
  context: AppContext,
  transaction: Transaction,
  {userIds, type, variant, refId, actorId}: NewNotification,
) {
  await transaction.execute(sql`
    INSERT INTO notifications (user_id, type, variant, ref_id, actor_id, created_at)
    SELECT unnest(${userIds}::uuid[]), ${type}, ${variant}, ${refId}, ${actorId}, ${context.getCurrentTime()}
    ON CONFLICT (user_id, type, ref_id) WHERE NOT read
    DO UPDATE SET variant = excluded.variant, actor_id = excluded.actor_id, created_at = excluded.created_at`);
  transaction.runAfterCommit(() =>
    context.realtime.invalidateResources(userIds, ['notifications', 'badges']),
  );
}
