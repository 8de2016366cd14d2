import {ApiError} from '@samewhere/contract';
import sql, {type Sql} from 'sql-template-tag';
import type {Queryable} from '../../infrastructure/database/database';

/**
 * SQL condition for "may `viewerId` see the user in `userIdColumn`?": no block in either direction
 * and no suspension. A deleted user has no profile row; a null id, as on their messages, is visible.
 */
export function buildVisibilityCondition(
  viewerId: string | Sql,
  userIdColumn: Sql,
) {
  return sql`(
    ${userIdColumn} IN (SELECT other_user_id FROM block_pairs WHERE block_pairs.user_id = ${viewerId})
    OR EXISTS (SELECT FROM users suspended_user
                WHERE suspended_user.id = ${userIdColumn} AND suspended_user.suspended_at IS NOT NULL)
  ) IS NOT TRUE`;
}

/** Answers alike for a blocked, suspended, deleted or unknown user. */
export function createUserUnavailableError(userId: string) {
  return new ApiError('user_unavailable', `userId=${userId} is not available`);
}

export async function assertUserVisible(
  queryable: Queryable,
  viewerId: string,
  userId: string,
) {
  const rowCount = await queryable.execute(sql`
    SELECT FROM profiles profile
     WHERE profile.user_id = ${userId} AND ${buildVisibilityCondition(viewerId, sql`profile.user_id`)}`);
  if (rowCount === 0) {
    throw createUserUnavailableError(userId);
  }
}
