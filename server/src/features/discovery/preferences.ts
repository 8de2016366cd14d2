import {
  ApiError,
  DISCOVERY_LIMITS,
  GENDERS,
  type RomanticPreferences,
  type RomanticPreferencesInput,
} from '@samewhere/contract';
import sql from 'sql-template-tag';
import type {AppContext} from '../../infrastructure/context';
import type {Queryable} from '../../infrastructure/database/database';
import {
  addMilliseconds,
  DAY_MS,
  getSecondsUntil,
} from '../../infrastructure/durations';
import {lockOwnUser} from '../profiles/userLocks';

type PreferencesRow = RomanticPreferencesInput & {
  genderChangedAt: string | null;
};

const DEFAULT_PREFERENCES: PreferencesRow = {
  gender: null,
  shownGenders: [],
  minAge: null,
  maxAge: null,
  genderChangedAt: null,
};
const GENDER_LOCK_MS = DISCOVERY_LIMITS.genderChangeIntervalDays * DAY_MS;

export async function getRomanticPreferences(
  queryable: Queryable,
  userId: string,
  now: Date,
): Promise<RomanticPreferences> {
  const row = await queryable.queryOptionalRow<PreferencesRow>(sql`
    SELECT gender, shown_genders::text[], min_age, max_age, gender_changed_at
      FROM romantic_preferences WHERE user_id = ${userId}`);
  const {genderChangedAt, ...preferences} = row ?? DEFAULT_PREFERENCES;
  const lockedUntil =
    genderChangedAt && addMilliseconds(genderChangedAt, GENDER_LOCK_MS);
  return {
    ...preferences,
    genderLockedUntil:
      lockedUntil && lockedUntil > now ? lockedUntil.toISOString() : null,
  };
}

/** The gender lock keeps a user from trying each gender to learn other people's preferences. */
export function saveRomanticPreferences(
  {database, getCurrentTime}: AppContext,
  userId: string,
  {gender, minAge, maxAge, ...input}: RomanticPreferencesInput,
) {
  const now = getCurrentTime();
  const shownGenders = GENDERS.filter(value =>
    input.shownGenders.includes(value),
  );
  return database.runTransaction(async transaction => {
    await lockOwnUser(transaction, userId);
    const current = await getRomanticPreferences(transaction, userId, now);
    const isGenderChange = gender !== current.gender;
    if (isGenderChange && current.genderLockedUntil) {
      throw new ApiError(
        'gender_change_too_soon',
        `gender cannot be changed before ${current.genderLockedUntil}`,
        {
          field: 'gender',
          retryAfterSeconds: getSecondsUntil(current.genderLockedUntil, now),
        },
      );
    }
    await transaction.execute(sql`
      INSERT INTO romantic_preferences (user_id, gender, gender_changed_at, shown_genders, min_age, max_age)
      VALUES (${userId}, ${gender}, ${isGenderChange ? now : null}, ${shownGenders}, ${minAge}, ${maxAge})
      ON CONFLICT (user_id) DO UPDATE
        SET gender = excluded.gender, shown_genders = excluded.shown_genders,
            gender_changed_at = coalesce(excluded.gender_changed_at, romantic_preferences.gender_changed_at),
            min_age = excluded.min_age, max_age = excluded.max_age`);
    return getRomanticPreferences(transaction, userId, now);
  });
}
