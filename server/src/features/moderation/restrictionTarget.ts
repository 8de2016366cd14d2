import {ApiError, type MemberTarget} from '@samewhere/contract';
import sql from 'sql-template-tag';
import type {Transaction} from '../../infrastructure/database/database';
import {
  assertOutranksUser,
  type MemberKey,
  type TribeAccess,
} from '../tribes/access';
import {createMessageNotFoundError} from './messageDecisions';

async function getAuthorId(
  transaction: Transaction,
  tribeId: string,
  messageId: string,
) {
  const message = await transaction.queryOptionalRow<{
    senderId: string | null;
  }>(sql`
    SELECT sender_id FROM tribe_messages WHERE id = ${messageId} AND tribe_id = ${tribeId}`);
  if (!message) {
    throw createMessageNotFoundError(tribeId, messageId);
  }
  if (!message.senderId) {
    throw new ApiError(
      'user_unavailable',
      `the author of messageId=${messageId} has no account`,
    );
  }
  return message.senderId;
}

async function hasPostedInTribe(
  transaction: Transaction,
  {tribeId, userId}: MemberKey,
) {
  const messageCount = await transaction.execute(sql`
    SELECT FROM tribe_messages WHERE sender_id = ${userId} AND tribe_id = ${tribeId} LIMIT 1`);
  return messageCount > 0;
}

/**
 * Accepts a former member who has posted, so that leaving does not avoid a restriction.
 * No error names the user, who may be hidden from `actor`.
 */
export async function resolveRestrictionTarget(
  transaction: Transaction,
  actor: TribeAccess,
  target: MemberTarget,
) {
  const userId =
    'userId' in target
      ? target.userId
      : await getAuthorId(transaction, actor.tribeId, target.messageId);
  if (userId === actor.userId) {
    throw new ApiError('forbidden', 'target must not be the caller');
  }
  const access = await assertOutranksUser(transaction, actor, userId);
  if (
    access.role === null &&
    access.banReason === null &&
    !(await hasPostedInTribe(transaction, access))
  ) {
    throw new ApiError(
      'not_found',
      `target is not a member of tribeId=${actor.tribeId}`,
    );
  }
  return access;
}
