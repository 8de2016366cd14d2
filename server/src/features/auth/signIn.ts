import {randomUUID} from 'node:crypto';
import sql from 'sql-template-tag';
import type {AppContext} from '../../infrastructure/context';
import type {Transaction} from '../../infrastructure/database/database';
import {TERMS_VERSION} from '../pages/termsVersion';
import {createSuspensionError} from './authentication';
import {
  findIdentityUserId,
  hashIdentity,
  lockIdentity,
  saveIdentity,
  type Identity,
} from './identities';
import {reclaimSanctionedUserId} from './retainedSanctions';
import {createSession} from './sessions';

/** Creates the user if needed. The Welcome screen states that continuing accepts the terms. */
function recordTermsAcceptance(
  transaction: Transaction,
  userId: string,
  now: Date,
) {
  return transaction.queryRow<{
    isSuspended: boolean;
    suspensionReason: string | null;
  }>(sql`
    INSERT INTO users (id, terms_version, terms_accepted_at, created_at)
    VALUES (${userId}, ${TERMS_VERSION}, ${now}, ${now})
    ON CONFLICT (id) DO UPDATE
      SET terms_version = excluded.terms_version,
          terms_accepted_at = CASE WHEN users.terms_version = excluded.terms_version
                                   THEN users.terms_accepted_at ELSE excluded.terms_accepted_at END
    RETURNING suspended_at IS NOT NULL AS is_suspended, suspension_reason`);
}

/**
 * Starts a session for a proven `identity`, and signs it up on first use.
 * On first use only, `verifiedEmail` joins it to that address's account.
 */
export function signInWithIdentity(
  context: AppContext,
  identity: Identity,
  verifiedEmail: string | null = null,
) {
  const emailIdentity: Identity | null = verifiedEmail
    ? {provider: 'email', subject: verifiedEmail}
    : null;
  const identities = emailIdentity ? [identity, emailIdentity] : [identity];
  const identityHashes = identities.map(item => hashIdentity(context, item));

  return context.database.runTransaction(async transaction => {
    for (const identityHash of identityHashes) {
      await lockIdentity(transaction, identityHash);
    }
    const knownUserId = await findIdentityUserId(transaction, identity);
    const userId =
      knownUserId ??
      (emailIdentity &&
        (await findIdentityUserId(transaction, emailIdentity))) ??
      (await reclaimSanctionedUserId(transaction, identityHashes)) ??
      randomUUID();

    const user = await recordTermsAcceptance(
      transaction,
      userId,
      context.getCurrentTime(),
    );
    if (user.isSuspended) {
      throw createSuspensionError(user.suspensionReason);
    }
    for (const item of knownUserId ? [identity] : identities) {
      await saveIdentity(transaction, userId, item);
    }
    return createSession(context, transaction, userId);
  });
}
