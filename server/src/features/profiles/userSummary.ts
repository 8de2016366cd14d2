import type {UserSummary} from '@samewhere/contract';
import sql, {raw, type Sql} from 'sql-template-tag';
import {buildTextSearchCondition} from '../../infrastructure/database/textSearch';
import type {MediaUrls} from '../../infrastructure/mediaUrls';

export interface UserSummaryRow {
  userId: string;
  displayName: string;
  avatarId: string | null;
}

/** SQL for a `UserSummaryRow` as JSON; null when an outer join found no profile. */
export function buildUserSummaryJson(profileAlias: string) {
  const profile = raw(profileAlias);
  return sql`CASE WHEN ${profile}.user_id IS NOT NULL THEN json_build_object(
    'userId', ${profile}.user_id, 'displayName', ${profile}.display_name, 'avatarId', ${profile}.photo_ids[1]) END`;
}

/** SQL for the age in whole years. Someone born on 29 February turns a year older on 1 March. */
export function buildAgeExpression(profileAlias: string, now: Date) {
  return sql`date_part('year', age(${now}::timestamptz::date, ${raw(profileAlias)}.birth_date))::int`;
}

export function mapUserSummary(
  mediaUrls: MediaUrls,
  {userId, displayName, avatarId}: UserSummaryRow,
): UserSummary {
  return {userId, displayName, avatar: mediaUrls.signOptionalImage(avatarId)};
}

/** SQL for a `UserSummaryRow` as JSON, or null. Applies no visibility filter. */
export function buildUserLookup(userIdColumn: Sql) {
  return sql`(SELECT ${buildUserSummaryJson('summary_profile')}
                FROM profiles summary_profile WHERE summary_profile.user_id = ${userIdColumn})`;
}

export function mapOptionalUser(
  mediaUrls: MediaUrls,
  row: UserSummaryRow | null,
) {
  return row && mapUserSummary(mediaUrls, row);
}

/** SQL condition for "the name of the user in `userIdColumn` contains every word of `query`". */
export function buildNameSearchCondition(userIdColumn: Sql, query: string) {
  return buildTextSearchCondition(
    sql`(SELECT search_name FROM profiles WHERE user_id = ${userIdColumn})`,
    query,
  );
}
