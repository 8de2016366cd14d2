import {
  ApiError,
  type PageQuery,
  type ReportedContent,
  type ReportGroup,
} from '@samewhere/contract';
import sql from 'sql-template-tag';
import type {AppContext} from '../../../infrastructure/context';
import type {Queryable} from '../../../infrastructure/database/database';
import {buildPage} from '../../../infrastructure/database/pagination';
import {buildTimeKeyset} from '../../../infrastructure/database/timeKeyset';
import type {MediaUrls} from '../../../infrastructure/mediaUrls';
import {buildVideoJson, type VideoRow} from '../../uploads/videoRows';
import {
  buildReviewedUserLookup,
  mapReviewedUser,
  type ReviewedUserRow,
} from './reviewedUser';

export interface ReportedContentRow {
  title: string;
  text: string;
  imageIds: string[];
  video: VideoRow | null;
}

export interface ReportGroupRow extends Omit<
  ReportGroup,
  'targetUser' | 'content'
> {
  targetUser: ReviewedUserRow | null;
  /** For a deleted account, the placeholder that holds its sanctions. */
  targetUserId: string | null;
  content: ReportedContentRow;
  tribeId: string | null;
}

/** A `ReportedContentRow`, for the alias `report`. */
export const REPORTED_CONTENT_JSON = sql`jsonb_build_object(
  'title', report.content_title, 'text', report.content_text, 'imageIds', report.content_image_ids,
  'video', ${buildVideoJson(sql`report.content_video_id`)})`;

const CONTENT_STATUS = sql`coalesce(CASE report.target_type
  WHEN 'tribe_message' THEN (SELECT status FROM tribe_messages WHERE id = report.target_id)
  WHEN 'event' THEN (SELECT 'visible' FROM events WHERE id = report.target_id AND status <> 'cancelled')
  WHEN 'tribe' THEN (SELECT 'visible' FROM tribes WHERE id = report.target_id AND closed_at IS NULL)
  ELSE (SELECT 'visible' FROM profiles WHERE user_id = report.target_id) END, 'removed')`;

const GROUPED_REPORTS = sql`FROM reports grouped
  WHERE grouped.target_id = report.target_id AND grouped.target_type = report.target_type AND grouped.status = 'open'`;

/** Selects a `ReportGroupRow` for each `report`; the caller adds the WHERE clause. */
const REPORT_GROUP_QUERY = sql`
  SELECT report.id, report.target_type, report.target_id, report.target_user_id, report.tribe_id, report.created_at,
         EXISTS (SELECT FROM users WHERE id = report.target_user_id AND role <> 'admin' AND suspended_at IS NULL) AS can_suspend,
         ${buildReviewedUserLookup(sql`report.target_user_id`)} AS target_user,
         ${REPORTED_CONTENT_JSON} AS content, ${CONTENT_STATUS} AS content_status, summary.*
    FROM reports report,
         LATERAL (SELECT count(*) AS report_count, mode() WITHIN GROUP (ORDER BY reason) AS reason,
                         coalesce((array_agg(text ORDER BY created_at) FILTER (WHERE text <> ''))[1], '') AS text
                  ${GROUPED_REPORTS}) summary`;

export function mapReportedContent(
  mediaUrls: MediaUrls,
  {title, text, imageIds, video}: ReportedContentRow,
): ReportedContent {
  const images = imageIds.map(id => mediaUrls.signImage(id, 'review'));
  return {
    title,
    text,
    images,
    video: video && {...video, ...mediaUrls.signVideo(video.id, 'review')},
  };
}

export function mapReportGroup(mediaUrls: MediaUrls, row: ReportGroupRow) {
  return {
    ...row,
    targetUser: mapReviewedUser(mediaUrls, row.targetUser),
    content: mapReportedContent(mediaUrls, row.content),
  };
}

export async function listReportGroups(
  {database, mediaUrls}: AppContext,
  query: PageQuery,
) {
  const {cursorCondition, orderAndLimit} = buildTimeKeyset(
    query,
    [sql`report.created_at`, sql`report.id`],
    'ASC',
  );
  // OFFSET 0 keeps the index order, so that the scan stops after one page instead of summarizing every open report.
  const rows = await database.queryRows<ReportGroupRow>(sql`
    ${REPORT_GROUP_QUERY}
    WHERE report.id = ANY(ARRAY(
      SELECT id FROM (SELECT * FROM reports report WHERE status = 'open' AND ${cursorCondition} ORDER BY created_at, id OFFSET 0) report
       WHERE report.id = (SELECT id ${GROUPED_REPORTS} ORDER BY created_at, id LIMIT 1)
       ${orderAndLimit}))
    ${orderAndLimit}`);
  return buildPage(
    rows,
    query.limit,
    row => [row.createdAt, row.id],
    row => mapReportGroup(mediaUrls, row),
  );
}

export async function countReportGroups(queryable: Queryable) {
  const {groupCount} = await queryable.queryRow<{groupCount: number}>(
    sql`SELECT count(DISTINCT target_id) AS group_count FROM reports WHERE status = 'open'`,
  );
  return groupCount;
}

/** Returns the group of an open report, or throws `already_reviewed` or `not_found`. */
export async function getOpenReport(queryable: Queryable, reportId: string) {
  const report = await queryable.queryOptionalRow<ReportGroupRow>(
    sql`${REPORT_GROUP_QUERY} WHERE report.id = ${reportId} AND report.status = 'open'`,
  );
  if (report) {
    return report;
  }
  const rowCount = await queryable.execute(
    sql`SELECT FROM reports WHERE id = ${reportId}`,
  );
  throw new ApiError(
    rowCount === 1 ? 'already_reviewed' : 'not_found',
    `no open report with reportId=${reportId}`,
  );
}
