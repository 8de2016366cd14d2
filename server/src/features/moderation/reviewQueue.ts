import type {ReviewKind} from '@samewhere/contract';
import sql, {raw, type Sql} from 'sql-template-tag';
import type {AppContext} from '../../infrastructure/context';
import type {Transaction} from '../../infrastructure/database/database';
import {invalidateAdminQueue} from '../safety/admin/queueInvalidation';

/**
 * SQL condition for "the tribe's own moderators review this message". Messages in a small group,
 * and those written by an owner or moderator, are reviewed by admins only.
 */
export function buildHostReviewCondition(messageAlias: string) {
  const message = raw(messageAlias);
  return sql`(
    NOT EXISTS (SELECT FROM tribes review_tribe WHERE review_tribe.id = ${message}.tribe_id AND review_tribe.kind = 'group')
    AND NOT EXISTS (SELECT FROM tribe_members review_author
                     WHERE review_author.tribe_id = ${message}.tribe_id AND review_author.user_id = ${message}.sender_id
                       AND review_author.role <> 'member'))`;
}

/** SQL that selects the ids of the messages in one of a tribe's two review queues. */
export function buildReviewQueueQuery(tribeId: string | Sql, kind: ReviewKind) {
  const queueCondition =
    kind === 'held'
      ? sql`queued.tribe_id = ${tribeId} AND queued.status = 'held'`
      : sql`queued.status IN ('visible', 'hidden') AND queued.id IN (
          SELECT target_id FROM reports
           WHERE reports.tribe_id = ${tribeId} AND reports.status = 'open' AND reports.target_type = 'tribe_message')`;
  return sql`SELECT queued.id FROM tribe_messages queued WHERE ${queueCondition} AND ${buildHostReviewCondition('queued')}`;
}

export function buildQueueCountExpression(
  tribeId: string | Sql,
  kind: ReviewKind,
) {
  return sql`(SELECT count(*) FROM (${buildReviewQueueQuery(tribeId, kind)}) queue)`;
}

export function buildReviewCountExpression(tribeId: Sql) {
  return sql`${buildQueueCountExpression(tribeId, 'reported')} + ${buildQueueCountExpression(tribeId, 'held')}`;
}

/** Refreshes the tribe, its review queue and its host tools for its moderators, and the admins' queue. */
export async function notifyReviewQueueChanged(
  context: AppContext,
  transaction: Transaction,
  tribeId: string,
) {
  await invalidateAdminQueue(context, transaction);
  const moderators = await transaction.queryRows<{userId: string}>(sql`
    SELECT user_id FROM tribe_members WHERE tribe_id = ${tribeId} AND role <> 'member'`);
  transaction.runAfterCommit(() =>
    context.realtime.invalidateResources(
      moderators.map(({userId}) => userId),
      ['moderation', 'tribes'],
    ),
  );
}
