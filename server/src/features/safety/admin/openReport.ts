import {ApiError} from '@samewhere/contract';
import sql from 'sql-template-tag';
import type {Queryable} from '../../../infrastructure/database/database';
import {REPORT_GROUP_QUERY, type ReportGroupRow} from './reportGroups';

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
