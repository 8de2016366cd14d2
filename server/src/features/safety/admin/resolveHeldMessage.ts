import {ApiError, type HeldMessageResolution} from '@samewhere/contract';
import sql from 'sql-template-tag';
import type {AppContext} from '../../../infrastructure/context';
import type {Transaction} from '../../../infrastructure/database/database';
import {lockMessage} from '../../chat/messageStatus';
import {
  approveHeldMessage,
  assertMessageHeld,
  removeMessageAsModerator,
} from '../../moderation/messageDecisions';
import {applySuspension} from './suspensions';

interface HeldMessageKey {
  adminId: string;
  messageId: string;
}

async function suspendAuthor(
  context: AppContext,
  transaction: Transaction,
  {adminId, messageId}: HeldMessageKey,
  reason: string,
) {
  const author = await transaction.queryOptionalRow<{userId: string}>(sql`
    SELECT sender_id AS user_id FROM tribe_messages WHERE id = ${messageId} AND status = 'held'`);
  if (author) {
    await applySuspension(context, transaction, {...author, adminId, reason});
  }
}

/** Refuses a message that is no longer held, so that the first of two decisions stands. */
export function resolveHeldMessage(
  context: AppContext,
  key: HeldMessageKey,
  resolution: HeldMessageResolution,
) {
  return context.database.runTransaction(async transaction => {
    // The suspension comes first, to keep the lock order. A refusal below rolls it back.
    if (resolution.action === 'suspend_user') {
      await suspendAuthor(context, transaction, key, resolution.reason);
    }
    const message = await lockMessage(transaction, key.messageId);
    if (!message) {
      throw new ApiError(
        'not_found',
        `no message with messageId=${key.messageId}`,
      );
    }
    assertMessageHeld(message);
    const applyDecision =
      resolution.action === 'approve'
        ? approveHeldMessage
        : removeMessageAsModerator;
    await applyDecision(context, transaction, {message, actorId: key.adminId});
  });
}
