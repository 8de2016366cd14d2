import type {Tribe} from '@samewhere/contract';
import sql from 'sql-template-tag';
import type {AppContext} from '../../infrastructure/context';
import type {Queryable} from '../../infrastructure/database/database';
import {buildHiddenModeratorCondition} from '../moderation/moderatedUser';
import {buildReviewCountExpression} from '../moderation/reviewQueue';
import {buildVisibilityCondition} from '../safety/visibility';
import {
  assertNotBanned,
  canModerateTribe,
  createTribeNotFoundError,
  getTribeAccess,
} from './access';
import {
  buildTribePreviewColumns,
  mapTribePreview,
  type TribePreviewRow,
} from './tribePreview';

interface TribeRow
  extends
    TribePreviewRow,
    Pick<
      Tribe,
      | 'muted'
      | 'lastReadSequence'
      | 'reviewCount'
      | 'hiddenModeratorCount'
      | 'ownerId'
      | 'inviteCode'
      | 'slowModeSeconds'
      | 'isModeratorsOnly'
      | 'pinnedMessageId'
    > {
  isEligible: boolean;
  timeoutExpiresAt: string | null;
  timeoutReason: string;
}

/** SQL condition for "`userId` needs no invite code to join `tribe`". */
export function buildJoinableCondition(userId: string) {
  return sql`(tribe.kind = 'custom' AND tribe.visibility = 'open'
    OR tribe.kind = 'event' AND (
      EXISTS (SELECT FROM attendances WHERE event_id = tribe.event_id AND user_id = ${userId})
      OR EXISTS (SELECT FROM events WHERE id = tribe.event_id AND host_id = ${userId})))`;
}

/** Reads a tribe for a member, an admin or someone who may join it. To anyone else it does not exist. */
export async function getTribeDetails(
  context: AppContext,
  queryable: Queryable,
  tribeId: string,
  viewerId: string,
): Promise<Tribe> {
  const access = await getTribeAccess(queryable, tribeId, viewerId);
  if (!access.isAdmin) {
    assertNotBanned(access);
  }
  const now = context.getCurrentTime();
  const canModerate = canModerateTribe(access);
  const {isEligible, timeoutExpiresAt, timeoutReason, ...row} =
    await queryable.queryRow<TribeRow>(sql`
    SELECT ${buildTribePreviewColumns(viewerId, now)},
           tribe.invite_code, tribe.slow_mode_seconds, tribe.is_moderators_only,
           coalesce(member.muted, false) AS muted,
           coalesce(member.last_read_sequence, tribe.revision) AS last_read_sequence,
           CASE WHEN ${canModerate} THEN ${buildReviewCountExpression(sql`tribe.id`)} ELSE 0 END AS review_count,
           (SELECT count(*) FROM tribe_members moderator
             WHERE member.role = 'owner' AND ${buildHiddenModeratorCondition(tribeId, viewerId)}) AS hidden_moderator_count,
           (SELECT owner.user_id FROM tribe_members owner
             WHERE owner.tribe_id = tribe.id AND owner.role = 'owner'
               AND ${buildVisibilityCondition(viewerId, sql`owner.user_id`)}) AS owner_id,
           (SELECT pinned.id FROM tribe_messages pinned
             WHERE pinned.id = tribe.pinned_message_id
               AND ${buildVisibilityCondition(viewerId, sql`pinned.sender_id`)}) AS pinned_message_id,
           ${buildJoinableCondition(viewerId)} AS is_eligible,
           timeout.expires_at AS timeout_expires_at, coalesce(timeout.reason, '') AS timeout_reason
      FROM tribes tribe
      LEFT JOIN tribe_members member ON member.tribe_id = tribe.id AND member.user_id = ${viewerId}
      LEFT JOIN tribe_restrictions timeout
             ON timeout.tribe_id = tribe.id AND timeout.user_id = ${viewerId} AND timeout.expires_at > ${now}
     WHERE tribe.id = ${tribeId}`);

  const isReader = row.role !== null || access.isAdmin;
  if (!isReader && (!isEligible || row.isClosed)) {
    throw createTribeNotFoundError(tribeId);
  }
  const canInvite =
    !row.isClosed && (canModerate || (isReader && row.visibility === 'open'));
  const inviteCode = canInvite ? row.inviteCode : null;
  return {
    ...mapTribePreview(context.mediaUrls, row),
    ownerId: isReader ? row.ownerId : null,
    pinnedMessageId: isReader ? row.pinnedMessageId : null,
    inviteCode,
    inviteUrl: inviteCode && `${context.config.publicUrl}/i/${inviteCode}`,
    canModerate,
    canJoin: isEligible && row.role === null && !row.isClosed,
    timeout: timeoutExpiresAt
      ? {expiresAt: timeoutExpiresAt, reason: timeoutReason}
      : null,
  };
}
