import {randomUUID} from 'node:crypto';
import type {NotificationType, NotificationVariant} from '@samewhere/contract';
import sql from 'sql-template-tag';
import type {AppContext} from '../../infrastructure/context';
import type {
  Queryable,
  Transaction,
} from '../../infrastructure/database/database';
import {buildUserLookup} from '../profiles/userSummary';
import {buildVisibilityCondition} from '../safety/visibility';
import {mapNotification, type NotificationRow} from './notificationRows';

export interface NewNotification {
  userIds: string[];
  type: NotificationType;
  variant?: NotificationVariant;
  refId: string;
  actorId?: string;
}

export function invalidateNotifications(
  {realtime}: AppContext,
  userIds: string[],
) {
  realtime.invalidateResources(userIds, ['notifications', 'badges']);
}

/**
 * Notifies each of `userIds` who may see the actor, replacing their unread notification about the same subject.
 * Runs one statement and sends one payload, whatever the number of recipients.
 */
export async function createNotifications(
  context: AppContext,
  transaction: Transaction,
  {userIds, type, variant, refId, actorId}: NewNotification,
) {
  const row = await transaction.queryOptionalRow<
    NotificationRow & {recipientIds: string[]}
  >(sql`
    WITH inserted AS (
      INSERT INTO notifications (id, user_id, type, variant, ref_id, actor_id, subject_title, created_at)
      SELECT ${randomUUID()}, recipient.id, ${type}, ${variant}, ${refId}, ${actorId},
             coalesce((SELECT title FROM events WHERE id = ${refId}), (SELECT name FROM tribes WHERE id = ${refId})),
             ${context.getCurrentTime()}
        FROM users recipient
       WHERE recipient.id = ANY(${userIds})
         AND ${buildVisibilityCondition(sql`recipient.id`, sql`${actorId}::uuid`)}
       ORDER BY recipient.id
      ON CONFLICT (user_id, type, ref_id) WHERE NOT read
      DO UPDATE SET id = excluded.id, variant = excluded.variant, actor_id = excluded.actor_id,
                    subject_title = excluded.subject_title, created_at = excluded.created_at
      RETURNING *)
    SELECT id, type, variant, ref_id, subject_title, read, created_at, ${buildUserLookup(sql`actor_id`)} AS actor,
           ARRAY(SELECT user_id FROM inserted) AS recipient_ids
      FROM inserted LIMIT 1`);
  if (!row) {
    return;
  }
  const {recipientIds, ...notification} = row;
  transaction.runAfterCommit(() => {
    context.realtime.emitToUsers(
      recipientIds,
      'notification:new',
      mapNotification(context.mediaUrls, notification),
    );
    invalidateNotifications(context, recipientIds);
  });
}

/** Call when the user has seen the subject itself, such as a tribe's chat or a conversation. */
export async function markSubjectNotificationsRead(
  context: AppContext,
  queryable: Queryable | Transaction,
  {
    userId,
    type,
    refId,
  }: {userId: string; type: NotificationType; refId: string},
) {
  const rowCount = await queryable.execute(sql`
    UPDATE notifications SET read = true WHERE user_id = ${userId} AND type = ${type} AND ref_id = ${refId} AND NOT read`);
  if (rowCount === 0) {
    return;
  }
  const emitInvalidation = () => invalidateNotifications(context, [userId]);
  if ('runAfterCommit' in queryable) {
    queryable.runAfterCommit(emitInvalidation);
  } else {
    emitInvalidation();
  }
}
