import {
  type Page,
  type PageQuery,
  type TribeListItem,
  type TribeRole,
} from '@samewhere/contract';
import sql from 'sql-template-tag';
import type {AppContext} from '../../infrastructure/context';
import {buildPage} from '../../infrastructure/database/pagination';
import {buildTimeKeyset} from '../../infrastructure/database/timeKeyset';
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

/** Orders by the last message that the viewer may see, so that a blocked user's message moves nothing. */
export async function listOwnTribes(
  context: AppContext,
  viewerId: string,
  page: PageQuery,
): Promise<Page<TribeListItem>> {
  const {cursorCondition, orderAndLimit} = buildTimeKeyset(
    page,
    [sql`active_at`, sql`tribe_id`],
    'DESC',
  );
  const rows = await context.database.queryRows<OwnTribeRow>(sql`
    WITH membership AS MATERIALIZED (
      SELECT own.*, ${buildLastMessageJson(viewerId, sql`own.tribe_id`)} AS last_message
        FROM tribe_members own WHERE own.user_id = ${viewerId}),
    member AS MATERIALIZED (
      SELECT * FROM membership, greatest(joined_at, (last_message ->> 'createdAt')::timestamptz) AS active_at
       WHERE ${cursorCondition} ${orderAndLimit})
    SELECT ${buildTribePreviewColumns(viewerId, context.getCurrentTime())}, tribe.revision,
           member.muted, member.last_read_sequence, member.joined_at, member.last_message, member.active_at,
           ${buildUnreadCount(viewerId, 'member')} AS unread_count,
           CASE WHEN member.role = 'member' THEN 0 ELSE ${buildReviewCountExpression(sql`tribe.id`)} END AS review_count
      FROM member JOIN tribes tribe ON tribe.id = member.tribe_id
     ORDER BY member.active_at DESC, member.tribe_id DESC`);
  return buildPage(
    rows,
    page.limit,
    row => [row.activeAt, row.id],
    ({activeAt: _activeAt, ...row}) => ({
      ...mapTribePreview(context.mediaUrls, row),
      lastMessage: mapLastMessage(row.lastMessage),
    }),
  );
}
