import type {ModeratedUser} from '@samewhere/contract';
import sql, {type Sql} from 'sql-template-tag';
import type {MediaUrls} from '../../infrastructure/mediaUrls';
import {
  buildUserSummaryJson,
  mapUserSummary,
  type UserSummaryRow,
} from '../profiles/userSummary';
import {buildVisibilityCondition} from '../safety/visibility';

export type ModeratedUserRow = UserSummaryRow | 'hidden' | null;

/** SQL for a `ModeratedUserRow` as JSON. The id of a hidden user does not leave the database. */
export function buildModeratedUserJson(viewerId: string, userIdColumn: Sql) {
  return sql`(
    SELECT CASE WHEN ${buildVisibilityCondition(viewerId, sql`profile.user_id`)}
                THEN ${buildUserSummaryJson('profile')} ELSE '"hidden"' END
      FROM profiles profile WHERE profile.user_id = ${userIdColumn})`;
}

export function mapModeratedUser(
  mediaUrls: MediaUrls,
  row: ModeratedUserRow,
): ModeratedUser {
  return row === null || row === 'hidden'
    ? {status: row ?? 'deleted'}
    : {status: 'visible', ...mapUserSummary(mediaUrls, row)};
}

/** SQL condition for "the `tribe_members` row with the alias `moderator` is a moderator hidden from the viewer". */
export function buildHiddenModeratorCondition(
  tribeId: string,
  viewerId: string,
) {
  return sql`moderator.tribe_id = ${tribeId} AND moderator.role = 'moderator'
    AND NOT (${buildVisibilityCondition(viewerId, sql`moderator.user_id`)})`;
}
