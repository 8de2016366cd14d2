import {ApiError, REPORT_LIMITS, type ReportInput} from '@samewhere/contract';
import sql from 'sql-template-tag';
import type {AppContext} from '../../../infrastructure/context';
import type {Transaction} from '../../../infrastructure/database/database';
import {HOUR_MS} from '../../../infrastructure/durations';
import {
  assertNoWait,
  queryWindowWaitSeconds,
} from '../../../infrastructure/rateLimits';
import {
  changeMessageStatus,
  type LockedMessage,
} from '../../chat/messageStatus';
import {recordModerationAction} from '../../moderation/actionLog';
import {notifyReviewQueueChanged} from '../../moderation/reviewQueue';
import {retainEvidenceUploads} from '../../uploads/service';
import {invalidateAdminQueue} from '../admin/queueInvalidation';
import {lockReportTarget, type Reporter, type TargetSnapshot} from './targets';

const MAX_APPENDED_TEXT_LENGTH = 10 * REPORT_LIMITS.maxTextLength;

type NewReport = ReportInput & {reporterId: string};

/** A message never changes, so it is reported once. Other targets can be reported again after a decision. */
function findEarlierReport(
  transaction: Transaction,
  {reporterId, targetType, targetId}: NewReport,
) {
  return transaction.queryOptionalRow<{id: string; text: string}>(sql`
    SELECT id, text FROM reports
     WHERE reporter_id = ${reporterId} AND target_id = ${targetId} AND target_type = ${targetType}
       AND (status = 'open' OR target_type = 'tribe_message')`);
}

async function appendReportText(
  context: AppContext,
  transaction: Transaction,
  report: {id: string; text: string},
  text: string,
) {
  if (report.text.includes(text)) {
    return;
  }
  if (report.text.length >= MAX_APPENDED_TEXT_LENGTH) {
    throw new ApiError(
      'limit_reached',
      `the caller's open report already has ${MAX_APPENDED_TEXT_LENGTH} characters of text`,
    );
  }
  await transaction.execute(sql`
    UPDATE reports SET text = ${`${report.text}\n\n${text}`.trim()} WHERE id = ${report.id} AND status = 'open'`);
  await invalidateAdminQueue(context, transaction);
}

async function assertBelowRateLimit(
  transaction: Transaction,
  reporterId: string,
  now: Date,
) {
  const {maxReportsPerHour} = REPORT_LIMITS;
  const waitSeconds = await queryWindowWaitSeconds(
    transaction,
    {
      entriesQuery: sql`SELECT created_at FROM reports WHERE reporter_id = ${reporterId}`,
      maxCount: maxReportsPerHour,
      windowMs: HOUR_MS,
    },
    now,
  );
  assertNoWait(waitSeconds, `at most ${maxReportsPerHour} reports per hour`);
}

async function insertReport(
  transaction: Transaction,
  {reporterId, targetType, targetId, reason, text}: NewReport,
  target: TargetSnapshot,
  now: Date,
) {
  await transaction.execute(sql`
    INSERT INTO reports (reporter_id, target_type, target_id, target_user_id, tribe_id, reason, text,
                         content_title, content_text, content_image_ids, content_video_id, created_at)
    VALUES (${reporterId}, ${targetType}, ${targetId}, ${target.userId}, ${target.message?.tribeId}, ${reason}, ${text},
            ${target.title}, ${target.text}, ${target.imageIds}, ${target.videoId}, ${now})`);
  await retainEvidenceUploads(transaction, [
    ...target.imageIds,
    target.videoId,
  ]);
}

async function applyAutoHide(
  context: AppContext,
  transaction: Transaction,
  message: LockedMessage,
) {
  if (message.status !== 'visible' || message.isAutoHideExempt) {
    return;
  }
  const reporterCount = await transaction.execute(sql`
    SELECT FROM reports report
      JOIN tribe_members member ON member.tribe_id = report.tribe_id AND member.user_id = report.reporter_id
      JOIN users reporter ON reporter.id = report.reporter_id AND reporter.suspended_at IS NULL
     WHERE report.target_id = ${message.id} AND report.target_type = 'tribe_message' AND report.status = 'open'`);
  if (reporterCount >= REPORT_LIMITS.autoHideReporterCount) {
    await changeMessageStatus(context, transaction, {
      message,
      status: 'hidden',
    });
    await recordModerationAction(context, transaction, {
      action: 'hide_message',
      actorId: null,
      tribeId: message.tribeId,
      targetUserId: message.senderId,
    });
  }
}

/** Repeating a report succeeds and counts once; a new description is added to the open report. */
export function createReport(
  context: AppContext,
  reporter: Reporter,
  input: ReportInput,
) {
  const report = {...input, reporterId: reporter.userId};
  return context.database.runTransaction(async transaction => {
    const target = await lockReportTarget(
      transaction,
      reporter,
      input.targetType,
      input.targetId,
    );
    const earlierReport = await findEarlierReport(transaction, report);
    if (earlierReport) {
      return appendReportText(context, transaction, earlierReport, input.text);
    }
    const {message} = target;
    if (message?.status === 'removed') {
      throw new ApiError(
        'message_unavailable',
        `messageId=${message.id} has been removed`,
      );
    }
    const now = context.getCurrentTime();
    await assertBelowRateLimit(transaction, reporter.userId, now);
    await insertReport(transaction, report, target, now);
    if (message) {
      await applyAutoHide(context, transaction, message);
      await notifyReviewQueueChanged(context, transaction, message.tribeId);
    } else {
      await invalidateAdminQueue(context, transaction);
    }
  });
}
