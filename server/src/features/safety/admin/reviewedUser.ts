import type {ReviewedUser} from '@samewhere/contract';
import sql, {type Sql} from 'sql-template-tag';
import type {MediaUrls} from '../../../infrastructure/mediaUrls';
import {
  buildUserLookup,
  mapUserSummary,
  type UserSummaryRow,
} from '../../profiles/userSummary';

export type ReviewedUserRow = UserSummaryRow &
  Pick<ReviewedUser, 'isSuspended' | 'isAdmin'>;

/** SQL for a `ReviewedUserRow` as JSON, or null. For admins only. */
export function buildReviewedUserLookup(userIdColumn: Sql) {
  return sql`(SELECT ${buildUserLookup(userIdColumn)}::jsonb || jsonb_build_object(
                       'isSuspended', reviewed_user.suspended_at IS NOT NULL, 'isAdmin', reviewed_user.role = 'admin')
                FROM users reviewed_user WHERE reviewed_user.id = ${userIdColumn})`;
}

export function mapReviewedUser(
  mediaUrls: MediaUrls,
  row: ReviewedUserRow | null,
): ReviewedUser | null {
  return (
    row && {
      ...mapUserSummary(mediaUrls, row),
      isSuspended: row.isSuspended,
      isAdmin: row.isAdmin,
    }
  );
}
