import sql, {type Sql} from 'sql-template-tag';

/** SQL condition for "`userId` is banned from the row `tribe`". */
export function buildBanCondition(userId: string | Sql) {
  return sql`EXISTS (SELECT FROM tribe_restrictions WHERE tribe_id = tribe.id AND user_id = ${userId} AND kind = 'ban')`;
}

/** SQL condition for "the `tribe_restrictions` row is a ban or a running timeout". */
export function buildActiveRestrictionCondition(now: Date) {
  return sql`(expires_at IS NULL OR expires_at > ${now})`;
}
