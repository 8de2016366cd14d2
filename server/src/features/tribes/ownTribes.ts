import {
  idSchema,
  type Page,
  type PageQuery,
  type TribeListItem,
  type TribeRole,
} from '@samewhere/contract';
import sql from 'sql-template-tag';
import {z} from 'zod';
import type {AppContext} from '../../infrastructure/context';
import {
  buildPage,
  cursorInstantSchema,
  decodeCursor,
} from '../../infrastructure/database/pagination';
import {
  buildLastMessageJson,
  buildUnreadCount,
  mapLastMessage,
  type LastMessageRow,
} from '../chat/unread';
import {buildReviewCountExpression} from '../moderation/reviewQueue';
import {
  buildTribePreviewColumns,
  mapTribePreview,
  type TribePreviewRow,
} from './tribePreview';

interface OwnTribeRow
  extends
    TribePreviewRow,
    Pick<
      TribeListItem,
      | 'muted'
      | 'lastReadSequence'
      | 'reviewCount'
      | 'joinedAt'
      | 'revision'
      | 'unreadCount'
    > {
  role: TribeRole;
  lastMessage: LastMessageRow | null;
  activeAt: string;
}

const sortKeySchema = z.tuple([cursorInstantSchema, idSchema]);

/** Orders by the last message that the viewer may see, so that a blocked user's message moves nothing. */
export async function listOwnTribes(
  context: AppContext,
  viewerId: string,
  {cursor, limit}: PageQuery,
): Promise<Page<TribeListItem>> {
  const sortKey = decodeCursor(cursor, sortKeySchema);
  const rows = await context.database.queryRows<OwnTribeRow>(sql`
    WITH membership AS MATERIALIZED (
      SELECT own.*, ${buildLastMessageJson(viewerId, sql`own.tribe_id`)} AS last_message
        FROM tribe_members own WHERE own.user_id = ${viewerId}),
    member AS MATERIALIZED (
      SELECT * FROM membership, greatest(joined_at, (last_message ->> 'createdAt')::timestamptz) AS active_at
       WHERE ${sortKey ? sql`(active_at, tribe_id) < (${sortKey[0]}, ${sortKey[1]})` : sql`TRUE`}
       ORDER BY active_at DESC, tribe_id DESC
       LIMIT ${limit + 1})
    SELECT ${buildTribePreviewColumns(viewerId, context.getCurrentTime())}, tribe.revision,
           member.muted, member.last_read_sequence, member.joined_at, member.last_message, member.active_at,
           ${buildUnreadCount(viewerId, 'member')} AS unread_count,
           CASE WHEN member.role = 'member' THEN 0 ELSE ${buildReviewCountExpression(sql`tribe.id`)} END AS review_count
      FROM member JOIN tribes tribe ON tribe.id = member.tribe_id
     ORDER BY member.active_at DESC, member.tribe_id DESC`);
  return buildPage(
    rows,
    limit,
    row => [row.activeAt, row.id],
    ({activeAt: _activeAt, ...row}) => ({
      ...mapTribePreview(context.mediaUrls, row),
      lastMessage: mapLastMessage(row.lastMessage),
    }),
  );
}
