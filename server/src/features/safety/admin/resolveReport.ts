import {
  ApiError,
  DEFAULT_SUSPENSION_REASONS,
  type ModerationActionType,
  type ReportResolution,
} from '@samewhere/contract';
import sql from 'sql-template-tag';
import type {AppContext} from '../../../infrastructure/context';
import type {Transaction} from '../../../infrastructure/database/database';
import {lockMessage, type LockedMessage} from '../../chat/messageStatus';
import {cancelEvent} from '../../events/lifecycle';
import {lockEvent} from '../../events/repository';
import {recordModerationAction} from '../../moderation/actionLog';
import {
  keepReportedMessage,
  removeMessageAsModerator,
} from '../../moderation/messageDecisions';
import {lockUsers} from '../../profiles/userLocks';
import {lockTribe} from '../../tribes/access';
import {closeTribe, lockUserTribes} from '../../tribes/lifecycle';
import {resolveOpenReports} from '../reports/resolveOpenReports';
import {clearProfile} from './clearProfile';
import {invalidateAdminQueue} from './queueInvalidation';
import {getOpenReport, type ReportGroupRow} from './reportGroups';
import {applySuspension} from './suspensions';

interface Decision {
  adminId: string;
  report: ReportGroupRow;
  /** Set when the target is a tribe message. */
  message: LockedMessage | null;
}

/** Takes the decision's locks in the order user, event, tribe, message. Returns the message, if the target is one. */
async function lockDecisionRows(
  transaction: Transaction,
  {targetType, targetId, targetUserId}: ReportGroupRow,
  {action}: ReportResolution,
) {
  if (targetUserId) {
    await lockUsers(transaction, [targetUserId]);
  }
  if (targetType === 'event') {
    await lockEvent(transaction, targetId);
  }
  if (targetUserId && action === 'suspend_user') {
    await lockUserTribes(transaction, targetUserId);
  }
  if (targetType === 'tribe') {
    await lockTribe(transaction, targetId);
  }
  const message =
    targetType === 'tribe_message'
      ? await lockMessage(transaction, targetId)
      : null;
  // The target of a deleted account has no row of its own to lock.
  await transaction.execute(sql`
    SELECT FROM reports WHERE target_id = ${targetId} AND status = 'open' ORDER BY id FOR NO KEY UPDATE`);
  return message;
}

function recordDecision(
  context: AppContext,
  transaction: Transaction,
  {adminId, report}: Decision,
  action: ModerationActionType,
) {
  const {targetType, targetId, targetUserId, tribeId, content} = report;
  return recordModerationAction(context, transaction, {
    action,
    actorId: adminId,
    targetUserId,
    // A dismissal stays out of the tribe's own log, whose readers must not learn of the report.
    tribeId: action === 'close_tribe' ? targetId : tribeId,
    detail:
      targetType === 'event' || targetType === 'tribe' ? content.title : '',
  });
}

async function removeContent(
  context: AppContext,
  transaction: Transaction,
  decision: Decision,
) {
  const {adminId, message, report} = decision;
  switch (report.targetType) {
    case 'tribe_message':
      return message && message.status !== 'removed'
        ? removeMessageAsModerator(context, transaction, {
            message,
            actorId: adminId,
          })
        : recordDecision(context, transaction, decision, 'remove_message');
    case 'event':
      await cancelEvent(context, transaction, report.targetId);
      return recordDecision(context, transaction, decision, 'cancel_event');
    case 'tribe':
      await closeTribe(context, transaction, report.targetId, adminId);
      return recordDecision(context, transaction, decision, 'close_tribe');
    case 'user':
      await clearProfile(context, transaction, report.targetId);
      return recordDecision(context, transaction, decision, 'clear_profile');
  }
}

function dismissReports(
  context: AppContext,
  transaction: Transaction,
  decision: Decision,
) {
  const {adminId, message} = decision;
  return message
    ? keepReportedMessage(context, transaction, {message, actorId: adminId})
    : recordDecision(context, transaction, decision, 'dismiss_reports');
}

async function suspendTargetUser(
  context: AppContext,
  transaction: Transaction,
  decision: Decision,
  resolution: ReportResolution,
) {
  const {adminId, message, report} = decision;
  if (!report.targetUserId) {
    throw new ApiError(
      'user_unavailable',
      `reportId=${report.id} names no user who can be suspended`,
    );
  }
  await applySuspension(context, transaction, {
    adminId,
    userId: report.targetUserId,
    reason: resolution.reason ?? DEFAULT_SUSPENSION_REASONS[report.reason],
  });
  // Otherwise a hidden message would stay hidden with no report left to decide it.
  if (message || resolution.removeContent) {
    await removeContent(context, transaction, decision);
  }
}

/** Of two simultaneous decisions, the second waits for the locks and is then refused with `already_reviewed`. */
export function resolveReport(
  context: AppContext,
  {adminId, reportId}: {adminId: string; reportId: string},
  resolution: ReportResolution,
) {
  const {action} = resolution;
  const applyDecision = {
    dismiss: dismissReports,
    remove_content: removeContent,
    suspend_user: suspendTargetUser,
  }[action];
  return context.database.runTransaction(async transaction => {
    const unlockedReport = await getOpenReport(transaction, reportId);
    const message = await lockDecisionRows(
      transaction,
      unlockedReport,
      resolution,
    );
    const report = await getOpenReport(transaction, reportId);
    await applyDecision(
      context,
      transaction,
      {adminId, report, message},
      resolution,
    );
    await resolveOpenReports(transaction, {
      ...report,
      status: action === 'dismiss' ? 'dismissed' : 'actioned',
    });
    await invalidateAdminQueue(context, transaction);
  });
}
