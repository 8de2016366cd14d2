import {
  ApiError,
  type ModerationActionType,
  type ReviewDecision,
} from '@samewhere/contract';
import sql from 'sql-template-tag';
import type {AppContext} from '../../infrastructure/context';
import type {Transaction} from '../../infrastructure/database/database';
import {
  changeMessageStatus,
  lockMessage,
  type LockedMessage,
} from '../chat/messageStatus';
import {resolveOpenReports} from '../safety/reports/resolveOpenReports';
import {
  assertOutranksUser,
  assertTribeModerator,
  runAsTribeModerator,
  type MemberKey,
  type TribeAccess,
} from '../tribes/access';
import {buildHostReviewCondition} from './reviewQueue';
import {recordTribeAction} from './tribeActions';

interface MessageDecision {
  message: LockedMessage;
  actorId: string;
}

async function authorizeDecision(
  transaction: Transaction,
  {message, actorId}: MessageDecision,
) {
  const actor = await assertTribeModerator(
    transaction,
    message.tribeId,
    actorId,
  );
  if (message.senderId) {
    await assertOutranksUser(transaction, actor, message.senderId);
  }
  return actor;
}

/** A host may remove a message whose reports are left to admins, but cannot resolve those reports. */
async function canReviewMessage(
  transaction: Transaction,
  actor: TribeAccess,
  messageId: string,
) {
  const rowCount = await transaction.execute(sql`
    SELECT FROM tribe_messages message
     WHERE message.id = ${messageId} AND (${actor.isAdmin} OR ${buildHostReviewCondition('message')})`);
  return rowCount === 1;
}

async function authorizeReview(
  transaction: Transaction,
  decision: MessageDecision,
) {
  const messageId = decision.message.id;
  const actor = await authorizeDecision(transaction, decision);
  if (!(await canReviewMessage(transaction, actor, messageId))) {
    throw new ApiError(
      'forbidden',
      `only admins review messageId=${messageId}`,
    );
  }
}

function createAlreadyReviewedError({id, status}: LockedMessage) {
  return new ApiError(
    'already_reviewed',
    `messageId=${id} with status=${status} does not await this decision`,
  );
}

export function assertMessageHeld(message: LockedMessage) {
  if (message.status !== 'held') {
    throw createAlreadyReviewedError(message);
  }
}

async function assertMessageReported(
  transaction: Transaction,
  message: LockedMessage,
) {
  const openReportCount = await transaction.execute(sql`
    SELECT FROM reports WHERE target_id = ${message.id} AND target_type = 'tribe_message' AND status = 'open'`);
  if (openReportCount === 0) {
    throw createAlreadyReviewedError(message);
  }
}

export function createMessageNotFoundError(tribeId: string, messageId: string) {
  return new ApiError(
    'not_found',
    `no message with messageId=${messageId} in tribeId=${tribeId}`,
  );
}

function recordDecision(
  context: AppContext,
  transaction: Transaction,
  action: ModerationActionType,
  {message, actorId}: MessageDecision,
) {
  return recordTribeAction(context, transaction, {
    action,
    actorId,
    tribeId: message.tribeId,
    targetUserId: message.senderId,
  });
}

/** Removes a message for an authorized `actor` and resolves its reports. Returns false when it was already removed. */
export async function applyMessageRemoval(
  context: AppContext,
  transaction: Transaction,
  actor: TribeAccess,
  message: LockedMessage,
) {
  if (await canReviewMessage(transaction, actor, message.id)) {
    await resolveOpenReports(transaction, {
      targetType: 'tribe_message',
      targetId: message.id,
      status: 'actioned',
    });
  }
  return changeMessageStatus(context, transaction, {
    message,
    status: 'removed',
    removedBy: 'moderator',
  });
}

/** Repeating a removal succeeds and is logged once. */
export async function removeMessageAsModerator(
  context: AppContext,
  transaction: Transaction,
  decision: MessageDecision,
) {
  const actor = await authorizeDecision(transaction, decision);
  if (
    await applyMessageRemoval(context, transaction, actor, decision.message)
  ) {
    await recordDecision(context, transaction, 'remove_message', decision);
  }
}

/** Publishes a held message, which also ends the new-member rules for its author. */
export async function approveHeldMessage(
  context: AppContext,
  transaction: Transaction,
  decision: MessageDecision,
) {
  const {message} = decision;
  await authorizeReview(transaction, decision);
  assertMessageHeld(message);
  await changeMessageStatus(context, transaction, {message, status: 'visible'});
  await recordDecision(context, transaction, 'approve_message', decision);
}

/** Dismisses a message's open reports, restores it if they hid it, and exempts it from auto-hide. */
export async function keepReportedMessage(
  context: AppContext,
  transaction: Transaction,
  decision: MessageDecision,
) {
  const {message} = decision;
  await authorizeReview(transaction, decision);
  await assertMessageReported(transaction, message);
  await resolveOpenReports(transaction, {
    targetType: 'tribe_message',
    targetId: message.id,
    status: 'dismissed',
  });
  await transaction.execute(
    sql`UPDATE tribe_messages SET is_auto_hide_exempt = true WHERE id = ${message.id}`,
  );
  if (message.status === 'hidden') {
    await changeMessageStatus(context, transaction, {
      message,
      status: 'visible',
    });
  }
  await recordDecision(context, transaction, 'dismiss_reports', decision);
}

/** Refuses a message that an earlier Approve or Keep has taken out of the queue. */
async function removeQueuedMessage(
  context: AppContext,
  transaction: Transaction,
  decision: MessageDecision,
) {
  if (decision.message.status === 'visible') {
    // Otherwise the refusal would tell a host whether a message that only admins review has reports.
    await authorizeReview(transaction, decision);
    await assertMessageReported(transaction, decision.message);
  }
  await removeMessageAsModerator(context, transaction, decision);
}

const HANDLER_BY_DECISION = {
  keep: keepReportedMessage,
  approve: approveHeldMessage,
  remove: removeQueuedMessage,
};

export function reviewMessage(
  context: AppContext,
  caller: MemberKey,
  messageId: string,
  decision: ReviewDecision,
) {
  return runAsTribeModerator(context.database, caller, async transaction => {
    const message = await lockMessage(transaction, messageId);
    if (message?.tribeId !== caller.tribeId) {
      throw createMessageNotFoundError(caller.tribeId, messageId);
    }
    await HANDLER_BY_DECISION[decision](context, transaction, {
      message,
      actorId: caller.userId,
    });
  });
}
