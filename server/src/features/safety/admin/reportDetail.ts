import type {
  ContextMessage,
  ReportDetail,
  ReportReason,
  UserRecord,
} from '@samewhere/contract';
import sql from 'sql-template-tag';
import type {AppContext} from '../../../infrastructure/context';
import {
  buildUserLookup,
  mapOptionalUser,
  type UserSummaryRow,
} from '../../profiles/userSummary';
import {listUserSanctions} from './loggedActions';
import {
  getOpenReport,
  mapReportedContent,
  mapReportGroup,
  REPORTED_CONTENT_JSON,
  type ReportedContentRow,
  type ReportGroupRow,
} from './reportGroups';

const EARLIER_MESSAGE_COUNT = 4;
const LATER_MESSAGE_COUNT = 2;
const MAX_LISTED_REPORT_COUNT = 100;

interface SingleReportRow {
  id: string;
  reporter: UserSummaryRow | null;
  reason: ReportReason;
  text: string;
  changedContent: ReportedContentRow | null;
  createdAt: string;
}

type ContextMessageRow = Omit<ContextMessage, 'author'> & {
  author: UserSummaryRow | null;
  isEarlier: boolean;
};

async function listGroupedReports(
  {database, mediaUrls}: AppContext,
  {targetType, targetId, targetUser}: ReportGroupRow,
  adminId: string,
) {
  const rows = await database.queryRows<SingleReportRow>(sql`
    SELECT id, ${buildUserLookup(sql`report.reporter_id`)} AS reporter, reason, text, created_at,
           nullif(content, lag(content, 1, content) OVER (ORDER BY created_at, id)) AS changed_content
      FROM reports report, ${REPORTED_CONTENT_JSON} content
     WHERE target_id = ${targetId} AND target_type = ${targetType} AND status = 'open'
     ORDER BY created_at, id LIMIT ${MAX_LISTED_REPORT_COUNT}`);
  const isAboutCaller = targetUser?.userId === adminId;
  return rows.map(({reporter, changedContent, ...row}) => ({
    ...row,
    reporter: isAboutCaller ? null : mapOptionalUser(mediaUrls, reporter),
    changedContent:
      changedContent && mapReportedContent(mediaUrls, changedContent),
  }));
}

async function listContextMessages(
  {database, mediaUrls}: AppContext,
  messageId: string,
) {
  const siblings = sql`SELECT * FROM tribe_messages WHERE tribe_id = reported.tribe_id AND status = 'visible'`;
  const rows = await database.queryRows<ContextMessageRow>(sql`
    SELECT message.id, ${buildUserLookup(sql`message.sender_id`)} AS author, message.text, message.created_at,
           message.image_id IS NOT NULL AS has_image, message.sequence < reported.sequence AS is_earlier
      FROM tribe_messages reported,
           LATERAL ((${siblings} AND sequence < reported.sequence ORDER BY sequence DESC LIMIT ${EARLIER_MESSAGE_COUNT})
                    UNION ALL
                    (${siblings} AND sequence > reported.sequence ORDER BY sequence LIMIT ${LATER_MESSAGE_COUNT})) message
     WHERE reported.id = ${messageId} ORDER BY message.sequence`);
  return rows.map(row => ({
    ...row,
    author: mapOptionalUser(mediaUrls, row.author),
  }));
}

async function getUserRecord(context: AppContext, userId: string) {
  const counts = await context.database.queryOptionalRow<
    Omit<UserRecord, 'actions'>
  >(sql`
    SELECT created_at,
           (SELECT count(*) FROM reports WHERE target_user_id = users.id AND status = 'actioned') AS actioned_report_count,
           (SELECT count(*) FROM reports WHERE target_user_id = users.id AND status = 'dismissed') AS dismissed_report_count,
           (SELECT count(*) FROM moderation_actions
             WHERE target_user_id = users.id AND action = 'suspend_user') AS suspension_count
      FROM users WHERE id = ${userId}`);
  return (
    counts && {...counts, actions: await listUserSanctions(context, userId)}
  );
}

export async function getReportDetail(
  context: AppContext,
  adminId: string,
  reportId: string,
): Promise<ReportDetail> {
  const group = await getOpenReport(context.database, reportId);
  const [reports, messages, userRecord] = await Promise.all([
    listGroupedReports(context, group, adminId),
    group.targetType === 'tribe_message'
      ? listContextMessages(context, group.targetId)
      : [],
    group.targetUser && getUserRecord(context, group.targetUser.userId),
  ]);
  return {
    ...mapReportGroup(context.mediaUrls, group),
    earlierMessages: messages.filter(message => message.isEarlier),
    laterMessages: messages.filter(message => !message.isEarlier),
    reports,
    userRecord,
  };
}
