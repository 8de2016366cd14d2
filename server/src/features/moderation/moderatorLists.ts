import {
  canModerateRole,
  type Mention,
  type PageQuery,
  type ReviewItem,
  type ReviewKind,
  type TribeAction,
  type TribeRestriction,
  type TribeRole,
} from '@samewhere/contract';
import sql, {raw} from 'sql-template-tag';
import type {AppContext} from '../../infrastructure/context';
import {buildPage} from '../../infrastructure/database/pagination';
import {buildTimeKeyset} from '../../infrastructure/database/timeKeyset';
import {buildHiddenMentionIds, maskMentions} from '../chat/mentionMasking';
import {assertTribeModerator, type MemberKey} from '../tribes/access';
import {buildActiveRestrictionCondition} from '../tribes/restrictionConditions';
import {
  buildModeratedUserJson,
  mapModeratedUser,
  type ModeratedUserRow,
} from './moderatedUser';
import {
  buildHostReviewCondition,
  buildQueueCountExpression,
  buildReviewQueueQuery,
} from './reviewQueue';

interface ReviewRow extends Omit<ReviewItem, 'messageId' | 'author' | 'image'> {
  id: string;
  author: ModeratedUserRow;
  imageId: string | null;
  mentions: Mention[] | null;
  hiddenMentionIds: string[] | null;
}

interface RestrictionRow extends Omit<TribeRestriction, 'user' | 'canLift'> {
  user: ModeratedUserRow;
  role: TribeRole | null;
}

interface ActionRow extends Omit<TribeAction, 'actor' | 'target'> {
  actor: ModeratedUserRow;
  target: ModeratedUserRow;
}

const getSortKey = (row: {createdAt: string; id: string}) => [
  row.createdAt,
  row.id,
];

/** SQL that ends a WHERE clause: the keyset condition, order and limit of a list ordered by creation time. */
function buildPagingClause(
  alias: string,
  direction: 'ASC' | 'DESC',
  page: PageQuery,
) {
  const {cursorCondition, orderAndLimit} = buildTimeKeyset(
    page,
    [raw(`${alias}.created_at`), raw(`${alias}.id`)],
    direction,
  );
  return sql`${cursorCondition} ${orderAndLimit}`;
}

export async function listReviewQueue(
  context: AppContext,
  {tribeId, userId}: MemberKey,
  {kind, ...page}: PageQuery & {kind: ReviewKind},
) {
  const {database, mediaUrls} = context;
  await assertTribeModerator(database, tribeId, userId);
  const {totalCount} = await database.queryRow<{totalCount: number}>(
    sql`SELECT ${buildQueueCountExpression(tribeId, kind)} AS total_count`,
  );
  const rows = await database.queryRows<ReviewRow>(sql`
    SELECT message.id, message.text, message.image_id, message.created_at, message.hold_reason,
           message.mentions, ${buildHiddenMentionIds(userId, sql`message.mentions`)} AS hidden_mention_ids,
           ARRAY(SELECT jsonb_array_elements(message.poll_options) ->> 'text') AS poll_options,
           message.status = 'hidden' AS is_auto_hidden, open_reports.report_count, open_reports.report_reason,
           ${buildModeratedUserJson(userId, sql`message.sender_id`)} AS author,
           (SELECT joined_at FROM tribe_members WHERE tribe_id = ${tribeId} AND user_id = message.sender_id) AS author_joined_at,
           (SELECT kind FROM tribe_restrictions
             WHERE tribe_id = ${tribeId} AND user_id = message.sender_id
               AND ${buildActiveRestrictionCondition(context.getCurrentTime())}) AS author_restriction
      FROM tribe_messages message,
           LATERAL (SELECT count(*) AS report_count, mode() WITHIN GROUP (ORDER BY reason) AS report_reason FROM reports
                     WHERE target_id = message.id AND target_type = 'tribe_message' AND status = 'open') open_reports
     WHERE message.id IN (${buildReviewQueueQuery(tribeId, kind)}) AND ${buildPagingClause('message', 'ASC', page)}`);

  function mapReviewItem({
    id,
    author,
    imageId,
    mentions,
    hiddenMentionIds,
    ...fields
  }: ReviewRow): ReviewItem {
    return {
      ...fields,
      messageId: id,
      author: mapModeratedUser(mediaUrls, author),
      authorJoinedAt: author === 'hidden' ? null : fields.authorJoinedAt,
      text: maskMentions(fields.text, mentions ?? [], new Set(hiddenMentionIds))
        .text,
      image: mediaUrls.signOptionalImage(imageId, 'review'),
    };
  }
  return {
    ...buildPage(rows, page.limit, getSortKey, mapReviewItem),
    totalCount,
  };
}

export async function listRestrictions(
  context: AppContext,
  {tribeId, userId}: MemberKey,
  page: PageQuery,
) {
  const actor = await assertTribeModerator(context.database, tribeId, userId);
  const rows = await context.database.queryRows<RestrictionRow>(sql`
    SELECT restriction.id, restriction.kind, restriction.reason, restriction.expires_at, restriction.created_at,
           member.role, ${buildModeratedUserJson(userId, sql`restriction.user_id`)} AS user
      FROM tribe_restrictions restriction LEFT JOIN tribe_members member USING (tribe_id, user_id)
     WHERE restriction.tribe_id = ${tribeId}
       AND ${buildActiveRestrictionCondition(context.getCurrentTime())}
       AND ${buildPagingClause('restriction', 'DESC', page)}`);
  return buildPage(rows, page.limit, getSortKey, ({user, role, ...fields}) => ({
    ...fields,
    user: mapModeratedUser(context.mediaUrls, user),
    canLift: canModerateRole(actor, role),
  }));
}

export async function listTribeActions(
  {database, mediaUrls}: AppContext,
  {tribeId, userId}: MemberKey,
  page: PageQuery,
) {
  await assertTribeModerator(database, tribeId, userId);
  // An entry about reports would tell a moderator that they, or someone in their small group, had been reported.
  const rows = await database.queryRows<ActionRow>(sql`
    SELECT entry.id, entry.action, entry.detail, entry.created_at,
           ${buildModeratedUserJson(userId, sql`entry.actor_id`)} AS actor,
           ${buildModeratedUserJson(userId, sql`entry.target_user_id`)} AS target
      FROM (SELECT *, target_user_id AS sender_id FROM moderation_actions) entry
     WHERE entry.tribe_id = ${tribeId}
       AND (entry.action NOT IN ('dismiss_reports', 'hide_message') OR ${buildHostReviewCondition('entry')})
       AND ${buildPagingClause('entry', 'DESC', page)}`);
  return buildPage(rows, page.limit, getSortKey, row => ({
    ...row,
    actor: mapModeratedUser(mediaUrls, row.actor),
    target: mapModeratedUser(mediaUrls, row.target),
  }));
}
