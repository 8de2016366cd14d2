import {CHAT_LIMITS, type LastMessage, type Mention} from '@samewhere/contract';
import sql, {raw, type Sql} from 'sql-template-tag';
import type {Queryable} from '../../infrastructure/database/database';
import {truncateGraphemes} from '../../infrastructure/graphemes';
import {buildVisibilityCondition} from '../safety/visibility';
import {buildHiddenMentionIds, maskMentions} from './mentionMasking';

const MAX_PREVIEW_GRAPHEME_COUNT = 140;

export interface LastMessageRow extends LastMessage {
  mentions: Mention[] | null;
  hiddenMentionIds: string[] | null;
}

/** SQL condition for "the `tribe_messages` row is unread for the viewer's `tribe_members` row". */
export function buildUnreadCondition(
  viewerId: string,
  memberAlias: string,
  messageAlias: string,
) {
  const member = raw(memberAlias);
  const message = raw(messageAlias);
  return sql`${message}.tribe_id = ${member}.tribe_id AND ${message}.sequence > ${member}.last_read_sequence
    AND ${message}.status = 'visible' AND ${message}.sender_id IS DISTINCT FROM ${member}.user_id
    AND ${buildVisibilityCondition(viewerId, sql`${message}.sender_id`)}`;
}

/** SQL for the unread count of the viewer's `tribe_members` row. Reads only the covering index. */
export function buildUnreadCount(viewerId: string, memberAlias: string) {
  return sql`(SELECT count(*)::int FROM (
    SELECT FROM tribe_messages unread_message
     WHERE ${buildUnreadCondition(viewerId, memberAlias, 'unread_message')}
     ORDER BY unread_message.sequence LIMIT ${raw(String(CHAT_LIMITS.maxUnreadCount))}) unread_messages)`;
}

/** SQL for the `LastMessageRow`, as JSON, of the latest message that the viewer may see; null when there is none. */
export function buildLastMessageJson(
  viewerId: string | Sql,
  tribeIdColumn: Sql,
) {
  return sql`(
    SELECT json_build_object(
             'id', last_message.id, 'sequence', last_message.sequence, 'senderId', last_message.sender_id,
             'senderName', (SELECT display_name FROM profiles WHERE user_id = last_message.sender_id),
             'kind', CASE WHEN last_message.poll_options IS NOT NULL THEN 'poll'
                          WHEN last_message.image_id IS NOT NULL THEN 'image' ELSE 'text' END,
             'text', last_message.text, 'createdAt', last_message.created_at, 'mentions', last_message.mentions,
             'hiddenMentionIds', ${buildHiddenMentionIds(viewerId, sql`last_message.mentions`)})
      FROM tribe_messages last_message
     WHERE last_message.tribe_id = ${tribeIdColumn} AND last_message.status = 'visible'
       AND ${buildVisibilityCondition(viewerId, sql`last_message.sender_id`)}
     ORDER BY last_message.sequence DESC LIMIT 1)`;
}

function shortenPreview(text: string) {
  const preview = truncateGraphemes(text, MAX_PREVIEW_GRAPHEME_COUNT);
  return preview === text ? text : `${preview}…`;
}

export function mapLastMessage(row: LastMessageRow | null): LastMessage | null {
  if (!row) {
    return null;
  }
  const {mentions, hiddenMentionIds, ...lastMessage} = row;
  const {text} = maskMentions(
    row.text,
    mentions ?? [],
    new Set(hiddenMentionIds),
  );
  return {
    ...lastMessage,
    senderId: row.senderName === null ? null : row.senderId,
    text: shortenPreview(text),
    createdAt: new Date(row.createdAt).toISOString(),
  };
}

/** The Tribes badge: the sum of the unread counts of the user's unmuted tribes. */
export async function countUnreadTribeMessages(
  queryable: Queryable,
  userId: string,
) {
  const {unreadCount} = await queryable.queryRow<{unreadCount: number}>(sql`
    SELECT coalesce(sum(${buildUnreadCount(userId, 'member')}), 0) AS unread_count
      FROM tribe_members member WHERE member.user_id = ${userId} AND NOT member.muted`);
  return unreadCount;
}
