import type {
  MessageReference,
  ReactionEmoji,
  TribeMessage,
  TribeRole,
} from '@samewhere/contract';
import sql, {type Sql} from 'sql-template-tag';
import type {AppContext} from '../../infrastructure/context';
import type {Queryable} from '../../infrastructure/database/database';
import type {MediaUrls} from '../../infrastructure/mediaUrls';
import {
  buildUserSummaryJson,
  type UserSummaryRow,
} from '../profiles/userSummary';
import {buildVisibilityCondition} from '../safety/visibility';
import {buildHiddenMentionIds, maskMentions} from './mentionMasking';
import {mapMessage, MESSAGE_COLUMNS, type MessageRow} from './messageRows';
import {
  buildParticipantJoins,
  PARTICIPANT_COLUMNS,
  type Participant,
} from './participants';

export interface ChatViewer {
  tribeId: string;
  viewerId: string;
}

export interface ViewerMessageRow extends MessageRow {
  hiddenMentionIds: string[] | null;
  viewerState: NonNullable<TribeMessage['viewerState']> | null;
}

type MessageSource = Pick<AppContext, 'mediaUrls'> & {database: Queryable};

/** Selects a `ViewerMessageRow` for each row of `source` that exists for the viewer. Ends in its `WHERE` clause. */
export function buildViewerMessageQuery(
  {tribeId, viewerId}: Record<keyof ChatViewer, string | Sql>,
  source = sql`tribe_messages`,
) {
  return sql`
    SELECT ${MESSAGE_COLUMNS}, ${buildHiddenMentionIds(viewerId, sql`message.mentions`)} AS hidden_mention_ids,
           (SELECT json_build_object('emojis', emojis, 'optionIndex', option_index) FROM tribe_message_responses
             WHERE message_id = message.id AND user_id = ${viewerId}) AS viewer_state
      FROM ${source} message
     WHERE message.tribe_id = ${tribeId} AND (message.hold_reason IS NULL OR message.sender_id = ${viewerId})
       AND ${buildVisibilityCondition(viewerId, sql`message.sender_id`)}`;
}

export function mapViewerMessage(
  mediaUrls: MediaUrls,
  row: ViewerMessageRow,
): TribeMessage {
  const message = mapMessage(mediaUrls, row);
  const {text, mentions} = message;
  return {
    ...message,
    ...(mentions &&
      maskMentions(text, mentions, new Set(row.hiddenMentionIds))),
    viewerState: row.viewerState ?? undefined,
  };
}

/** The messages that exist for the viewer, as they may see them. `clauses` continue the `WHERE` on `message`. */
export async function queryViewerMessages(
  {database, mediaUrls}: MessageSource,
  viewer: ChatViewer,
  clauses: Sql,
) {
  const rows = await database.queryRows<ViewerMessageRow>(
    sql`${buildViewerMessageQuery(viewer)} AND ${clauses}`,
  );
  return rows.map(row => mapViewerMessage(mediaUrls, row));
}

export async function findViewerMessage(
  source: MessageSource,
  viewerId: string,
  {tribeId, messageId}: MessageReference,
) {
  const [message] = await queryViewerMessages(
    source,
    {tribeId, viewerId},
    sql`message.id = ${messageId}`,
  );
  return message ?? null;
}

interface ReaderState extends Participant {
  pinnedMessageId: string | null;
  /** Differs whenever the set of users hidden from the viewer does. */
  visibilityState: string;
}

export function getReaderState(
  queryable: Queryable,
  {tribeId, viewerId}: ChatViewer,
) {
  return queryable.queryRow<ReaderState>(sql`
    SELECT ${PARTICIPANT_COLUMNS}, tribe.pinned_message_id,
           concat(tribe.visibility_version, ARRAY(
             SELECT DISTINCT other_user_id FROM block_pairs WHERE user_id = ${viewerId} ORDER BY other_user_id)
           ) AS visibility_state
      FROM (SELECT) request ${buildParticipantJoins(tribeId, viewerId)}`);
}

export function listSenders(
  queryable: Queryable,
  {tribeId, viewerId}: ChatViewer,
  userIds: string[],
) {
  return queryable.queryRows<{
    user: UserSummaryRow;
    role: TribeRole | null;
  }>(sql`
    SELECT ${buildUserSummaryJson('profile')} AS user, member.role
      FROM profiles profile
      LEFT JOIN tribe_members member ON member.tribe_id = ${tribeId} AND member.user_id = profile.user_id
     WHERE profile.user_id = ANY(${userIds}) AND ${buildVisibilityCondition(viewerId, sql`profile.user_id`)}
       AND (member.role IS NOT NULL OR (
         SELECT true FROM tribe_messages
          WHERE sender_id = profile.user_id AND tribe_id = ${tribeId} AND hold_reason IS NULL LIMIT 1))`);
}

export function listReactors(
  queryable: Queryable,
  viewerId: string,
  page: {messageId: string; afterUserId: string | null; limit: number},
) {
  return queryable.queryRows<{
    user: UserSummaryRow;
    emojis: ReactionEmoji[];
  }>(sql`
    SELECT ${buildUserSummaryJson('profile')} AS user, response.emojis
      FROM tribe_message_responses response JOIN profiles profile USING (user_id)
     WHERE response.message_id = ${page.messageId} AND response.emojis <> '{}'
       AND (${page.afterUserId}::uuid IS NULL OR response.user_id > ${page.afterUserId})
       AND ${buildVisibilityCondition(viewerId, sql`response.user_id`)}
     ORDER BY response.user_id LIMIT ${page.limit + 1}`);
}

/** Returns the tribe ids of each of `userIds`, in the same order. */
export async function listMemberTribeIds(
  queryable: Queryable,
  userIds: string[],
) {
  const rows = await queryable.queryRows<{tribeIds: string[]}>(sql`
    SELECT to_json(ARRAY(SELECT tribe_id FROM tribe_members WHERE user_id = request.user_id)) AS tribe_ids
      FROM unnest(${userIds}::uuid[]) WITH ORDINALITY request (user_id) ORDER BY ordinality`);
  return rows.map(row => row.tribeIds);
}
