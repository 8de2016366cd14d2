import type {ReportTarget} from '@samewhere/contract';
import sql from 'sql-template-tag';
import type {Transaction} from '../../../infrastructure/database/database';

/** Closes every open report about a target that the caller has locked. Returns their number. */
export function resolveOpenReports(
  transaction: Transaction,
  {
    targetType,
    targetId,
    status,
  }: ReportTarget & {status: 'actioned' | 'dismissed'},
) {
  return transaction.execute(sql`
    UPDATE reports SET status = ${status}
     WHERE target_id = ${targetId} AND target_type = ${targetType} AND status = 'open'`);
}
