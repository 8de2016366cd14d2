import {ApiError, PROFILE_LIMITS, type Mode} from '@samewhere/contract';
import sql, {empty, raw, type Sql} from 'sql-template-tag';
import type {Queryable} from '../../infrastructure/database/database';
import {buildAgeExpression} from '../profiles/userSummary';
import {buildVisibilityCondition} from '../safety/visibility';

export interface EligibilityScope {
  viewerId: string;
  mode: Mode;
  now: Date;
}

const ENABLED_COLUMN_BY_MODE: Record<Mode, Sql> = {
  social: raw('social_enabled'),
  romantic: raw('romantic_enabled'),
};

/** True when the preferences row `preference` rules out a person of `gender` and `age`. */
function buildMismatchCondition(gender: Sql, age: Sql) {
  return sql`(
    (preference.shown_genders <> '{}' AND (${gender} = ANY(preference.shown_genders)) IS NOT TRUE)
    OR ${age} < preference.min_age OR ${age} > preference.max_age)`;
}

function buildMutualPreferencesCondition({viewerId, now}: EligibilityScope) {
  const candidateGender = sql`(SELECT gender FROM romantic_preferences WHERE user_id = profile.user_id)`;
  const viewerGender = sql`(SELECT gender FROM romantic_preferences WHERE user_id = ${viewerId})`;
  const viewerAge = sql`(SELECT ${buildAgeExpression('viewer', now)} FROM profiles viewer WHERE viewer.user_id = ${viewerId})`;
  return sql`
    (SELECT ${buildMismatchCondition(candidateGender, buildAgeExpression('profile', now))}
       FROM romantic_preferences preference WHERE preference.user_id = ${viewerId}) IS NOT TRUE
    AND (SELECT ${buildMismatchCondition(viewerGender, viewerAge)}
           FROM romantic_preferences preference WHERE preference.user_id = profile.user_id) IS NOT TRUE`;
}

/** SQL condition for "may the viewer discover the row `profile` in this mode?". Explore and Connect share it. */
export function buildEligibilityCondition(scope: EligibilityScope) {
  const {viewerId, mode, now} = scope;
  return sql`(
    profile.${ENABLED_COLUMN_BY_MODE[mode]} AND profile.user_id <> ${viewerId}
    AND profile.birth_date <= (SELECT (${now}::timestamptz::date - make_interval(years => ${PROFILE_LIMITS.minAge}))::date)
    AND ${buildVisibilityCondition(viewerId, sql`profile.user_id`)}
    ${mode === 'romantic' ? sql`AND ${buildMutualPreferencesCondition(scope)}` : empty})`;
}

/** Only people who can be seen in a mode may browse it or send Connect in it. */
export async function assertModeEnabled(
  queryable: Queryable,
  viewerId: string,
  mode: Mode,
) {
  const rowCount = await queryable.execute(
    sql`SELECT FROM profiles WHERE user_id = ${viewerId} AND ${ENABLED_COLUMN_BY_MODE[mode]}`,
  );
  if (rowCount === 0) {
    throw new ApiError(
      'mode_disabled',
      `mode=${mode} is not enabled in the viewer's profile`,
      {rule: mode},
    );
  }
}
