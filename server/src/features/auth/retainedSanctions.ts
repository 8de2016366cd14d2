import sql from 'sql-template-tag';
import type {Transaction} from '../../infrastructure/database/database';

/**
 * Moves the suspension, tribe restrictions and incoming blocks of a user who is being deleted to a new
 * placeholder user, which only `identityHashes` lead to. Retains nothing for a user who has none.
 */
export async function retainSanctions(
  transaction: Transaction,
  {
    userId,
    identityHashes,
    now,
  }: {userId: string; identityHashes: string[]; now: Date},
) {
  const activeRestrictionCondition = sql`user_id = ${userId} AND (expires_at IS NULL OR expires_at > ${now})`;
  await transaction.execute(sql`
    WITH placeholder AS (
      INSERT INTO users (suspended_at, suspension_reason, created_at)
      SELECT suspended_at, suspension_reason, ${now} FROM users
       WHERE id = ${userId}
         AND (suspended_at IS NOT NULL
              OR EXISTS (SELECT FROM blocks WHERE blocked_id = ${userId})
              OR EXISTS (SELECT FROM tribe_restrictions WHERE ${activeRestrictionCondition}))
      RETURNING id
    ), moved_blocks AS (
      UPDATE blocks SET blocked_id = placeholder.id FROM placeholder WHERE blocked_id = ${userId}
    ), moved_unclaimed_identities AS (
      UPDATE retained_identities SET user_id = placeholder.id FROM placeholder WHERE user_id = ${userId}
    ), moved_restrictions AS (
      UPDATE tribe_restrictions SET user_id = placeholder.id FROM placeholder WHERE ${activeRestrictionCondition}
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
  const row = await transaction.queryOptionalRow<{userId: string}>(
    sql`DELETE FROM retained_identities WHERE identity_hash = ANY(${identityHashes}) RETURNING user_id`,
  );
  return row?.userId ?? null;
}
