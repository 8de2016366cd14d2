import sql from 'sql-template-tag';
import type {AppContext} from '../../infrastructure/context';
import type {Transaction} from '../../infrastructure/database/database';
import {buildActiveRestrictionCondition} from '../tribes/restrictionConditions';

/** SQL condition for "the `users` row has a sanction, or an open report that may lead to one". */
function buildSanctionCondition(now: Date) {
  return sql`(users.suspended_at IS NOT NULL
    OR EXISTS (SELECT FROM blocks WHERE blocked_id = users.id)
    OR EXISTS (SELECT FROM tribe_restrictions WHERE user_id = users.id AND ${buildActiveRestrictionCondition(now)})
    OR EXISTS (SELECT FROM reports WHERE target_user_id = users.id AND status = 'open'))`;
}

/**
 * Moves the sanctions, reports and admin record of a user who is being deleted to a new placeholder
 * user, which only `identityHashes` lead to. Retains nothing for a user without a sanction or an open report.
 */
export async function retainSanctions(
  transaction: Transaction,
  {
    userId,
    identityHashes,
    now,
  }: {userId: string; identityHashes: string[]; now: Date},
) {
  await transaction.execute(sql`
    WITH placeholder AS (
      INSERT INTO users (suspended_at, suspension_reason, created_at)
      SELECT suspended_at, suspension_reason, ${now} FROM users
       WHERE id = ${userId} AND ${buildSanctionCondition(now)}
      RETURNING id
    ), moved_blocks AS (
      UPDATE blocks SET blocked_id = placeholder.id FROM placeholder WHERE blocked_id = ${userId}
    ), moved_unclaimed_identities AS (
      UPDATE retained_identities SET user_id = placeholder.id FROM placeholder WHERE user_id = ${userId}
    ), moved_restrictions AS (
      UPDATE tribe_restrictions SET user_id = placeholder.id FROM placeholder
       WHERE user_id = ${userId} AND ${buildActiveRestrictionCondition(now)}
    ), moved_reports AS (
      UPDATE reports SET target_user_id = placeholder.id FROM placeholder WHERE target_user_id = ${userId}
    ), moved_actions AS (
      UPDATE moderation_actions SET target_user_id = placeholder.id FROM placeholder WHERE target_user_id = ${userId}
         AND tribe_id IS NULL
    )
    INSERT INTO retained_identities (identity_hash, user_id)
    SELECT unnest(${identityHashes}::text[]), id FROM placeholder
    ON CONFLICT (identity_hash) DO NOTHING`);
}

/** Returns the user who holds the sanctions of a deleted account with one of `identityHashes`, if any. */
export async function reclaimSanctionedUserId(
  transaction: Transaction,
  identityHashes: string[],
) {
  // An Apple identity and its e-mail address can lead to two placeholders. A suspension takes precedence.
  const row = await transaction.queryOptionalRow<{userId: string}>(sql`
    WITH reclaimed AS (DELETE FROM retained_identities WHERE identity_hash = ANY(${identityHashes}) RETURNING user_id)
    SELECT user_id FROM reclaimed JOIN users ON users.id = user_id ORDER BY suspended_at NULLS LAST LIMIT 1`);
  return row?.userId ?? null;
}

/** Deletes the placeholders, with their identity hashes, that no longer hold a sanction or an open report. */
export function deleteExpiredPlaceholders({
  database,
  getCurrentTime,
}: AppContext) {
  // Signing in sets terms_version, which PostgreSQL checks again after waiting for a concurrent reclaim.
  return database.execute(sql`
    DELETE FROM users
     WHERE id IN (SELECT user_id FROM retained_identities) AND terms_version IS NULL
       AND NOT ${buildSanctionCondition(getCurrentTime())}`);
}
