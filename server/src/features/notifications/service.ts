import type {Badges, PageQuery} from '@samewhere/contract';
import sql from 'sql-template-tag';
import type {AppContext} from '../../infrastructure/context';
import {buildPage} from '../../infrastructure/database/pagination';
import {buildTimeKeyset} from '../../infrastructure/database/timeKeyset';
import {addMilliseconds, DAY_MS} from '../../infrastructure/durations';
import {buildUnreadCount, countUnreadTribeMessages} from '../chat/unread';
import {countUnreadPrivateMessages} from '../conversations/unread';
import {buildUserLookup} from '../profiles/userSummary';
import {invalidateNotifications} from './createNotifications';
import {buildNotificationEntries} from './entries';
import {mapNotification, type NotificationRow} from './notificationRows';

export const NOTIFICATION_RETENTION_DAYS = 90;

export async function listNotifications(
  {database, mediaUrls}: AppContext,
  userId: string,
  query: PageQuery,
) {
  const {cursorCondition, orderAndLimit} = buildTimeKeyset(
    query,
    [sql`entry.created_at`, sql`entry.id`],
    'DESC',
  );
  const rows = await database.queryRows<NotificationRow>(sql`
    SELECT id, type, variant, ref_id, subject_title, read, created_at, ${buildUserLookup(sql`entry.actor_id`)} AS actor,
           (SELECT ${buildUnreadCount(userId, 'member')} FROM tribe_members member
             WHERE member.tribe_id = entry.id AND member.user_id = ${userId}) AS unread_count
      FROM ${buildNotificationEntries(userId)} entry
     WHERE ${cursorCondition} ${orderAndLimit}`);
  return buildPage(
    rows,
    query.limit,
    row => [row.createdAt, row.id],
    row => mapNotification(mediaUrls, row),
  );
}

export async function getBadges(
  {database}: AppContext,
  userId: string,
): Promise<Badges> {
  const [tribes, messages, {entryCount, tribeIds}] = await Promise.all([
    countUnreadTribeMessages(database, userId),
    countUnreadPrivateMessages(database, userId),
    database.queryRow<{entryCount: number; tribeIds: string[] | null}>(sql`
      SELECT count(*) AS entry_count, array_agg(ref_id) FILTER (WHERE type = 'tribe_message') AS tribe_ids
        FROM ${buildNotificationEntries(userId)} entry WHERE NOT read`),
  ]);
  return {
    tribes,
    messages,
    notifications: entryCount,
    notifiedTribeIds: tribeIds ?? undefined,
  };
}

/** Marks `notificationIds`, or every entry, as read. A tribe's messages stay unread until its chat shows them. */
export async function markNotificationsRead(
  context: AppContext,
  userId: string,
  notificationIds: string[] | undefined,
) {
  const includesAll = notificationIds === undefined;
  await context.database.execute(sql`
    WITH marked AS (
      UPDATE notifications SET read = true
       WHERE user_id = ${userId} AND NOT read AND (${includesAll} OR id = ANY(${notificationIds}))
      RETURNING type, ref_id)
    UPDATE tribe_members member SET notification_read_sequence = tribe.revision
      FROM tribes tribe
     WHERE member.user_id = ${userId} AND tribe.id = member.tribe_id
       AND tribe.revision > greatest(member.notification_read_sequence, member.last_read_sequence)
       AND (${includesAll} OR tribe.id = ANY(${notificationIds})
            OR tribe.id IN (SELECT ref_id FROM marked WHERE type = 'tribe_message'))`);
  invalidateNotifications(context, [userId]);
}

export function deleteExpiredNotifications({
  database,
  getCurrentTime,
}: AppContext) {
  const cutoff = addMilliseconds(
    getCurrentTime(),
    -NOTIFICATION_RETENTION_DAYS * DAY_MS,
  );
  return database.execute(
    sql`DELETE FROM notifications WHERE created_at < ${cutoff}`,
  );
}
