import sql from 'sql-template-tag';
import type {AppContext} from '../../infrastructure/context';
import type {
  Queryable,
  Transaction,
} from '../../infrastructure/database/database';
import {computeKeyedHash} from '../../infrastructure/keyedHash';

export interface Identity {
  provider: 'email' | 'apple';
  /** The normalized e-mail address, or Apple's `sub` claim. */
  subject: string;
  encryptedToken?: string | null;
}

export function hashIdentity(
  {config}: Pick<AppContext, 'config'>,
  {provider, subject}: Identity,
) {
  return computeKeyedHash(config.authSecret, `identity-${provider}`, subject);
}

/** Serializes work on an identity that may have no row yet. */
export async function lockIdentity(
  transaction: Transaction,
  identityHash: string,
) {
  await transaction.execute(
    sql`SELECT pg_advisory_xact_lock(hashtextextended(${identityHash}, 0))`,
  );
}

export async function findIdentityUserId(
  queryable: Queryable,
  {provider, subject}: Identity,
) {
  const row = await queryable.queryOptionalRow<{userId: string}>(
    sql`SELECT user_id FROM identities WHERE provider = ${provider} AND subject = ${subject}`,
  );
  return row?.userId ?? null;
}

export function listIdentities(queryable: Queryable, userId: string) {
  return queryable.queryRows<Identity>(
    sql`SELECT provider, subject, encrypted_token FROM identities WHERE user_id = ${userId} ORDER BY provider, subject`,
  );
}

/** An identity that exists already keeps its user. */
export async function saveIdentity(
  transaction: Transaction,
  userId: string,
  {provider, subject, encryptedToken = null}: Identity,
) {
  await transaction.execute(sql`
    INSERT INTO identities (provider, subject, user_id, encrypted_token)
    VALUES (${provider}, ${subject}, ${userId}, ${encryptedToken})
    ON CONFLICT (provider, subject) DO UPDATE SET encrypted_token = excluded.encrypted_token`);
}
