import sql from 'sql-template-tag';
import {buildUnreadCondition} from '../chat/unread';
import {buildConnectionQuery} from '../conversations/access';
import {buildVisibilityCondition} from '../safety/visibility';

/** SQL condition for "the `notification` row is a mention whose message is still unread in an unmuted tribe". */
function buildUnreadMentionCondition(userId: string) {
  return sql`EXISTS (
    SELECT FROM tribe_members mentioned_member, tribe_messages mention
     WHERE mentioned_member.tribe_id = notification.ref_id AND mentioned_member.user_id = ${userId}
       AND NOT mentioned_member.muted AND ${buildUnreadCondition(userId, 'mentioned_member', 'mention')}
       AND mention.sender_id = notification.actor_id AND mention.mentions @> ${JSON.stringify([{userId}])}::jsonb)`;
}

/** Stored notifications, without those whose actor is hidden or whose subject has been withdrawn. */
function buildStoredEntries(userId: string) {
  return sql`
    SELECT id, type, variant, ref_id, actor_id, subject_title, read, created_at
      FROM notifications notification
     WHERE notification.user_id = ${userId} AND ${buildVisibilityCondition(userId, sql`notification.actor_id`)}
       AND CASE notification.type
             WHEN 'tribe_message' THEN notification.read OR ${buildUnreadMentionCondition(userId)}
             WHEN 'connection' THEN (SELECT status <> 'declined' FROM connections WHERE id = notification.ref_id)
             WHEN 'message' THEN EXISTS ${buildConnectionQuery(userId, sql`notification.actor_id`)}
             ELSE true END`;
}

/** One entry for each unmuted tribe with unread messages, unless an unread mention represents that tribe. */
function buildTribeEntries(userId: string) {
  return sql`
    SELECT member.tribe_id, 'tribe_message', NULL, member.tribe_id, latest.sender_id,
           (SELECT name FROM tribes WHERE id = member.tribe_id),
           latest.sequence <= member.notification_read_sequence, latest.created_at
      FROM tribe_members member,
           LATERAL (SELECT message.sender_id, message.sequence, message.created_at FROM tribe_messages message
                     WHERE ${buildUnreadCondition(userId, 'member', 'message')}
                     ORDER BY message.sequence DESC LIMIT 1) latest
     WHERE member.user_id = ${userId} AND NOT member.muted
       AND NOT EXISTS (SELECT FROM notifications notification
                        WHERE notification.user_id = ${userId} AND notification.type = 'tribe_message'
                          AND notification.ref_id = member.tribe_id AND NOT notification.read
                          AND ${buildUnreadMentionCondition(userId)})`;
}

/** SQL for everything in a user's Notifications. The list and the badge both read it, so they agree. */
export function buildNotificationEntries(userId: string) {
  return sql`(${buildStoredEntries(userId)} UNION ALL ${buildTribeEntries(userId)})`;
}
