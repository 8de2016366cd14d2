import {ApiError} from '@samewhere/contract';
import sql from 'sql-template-tag';
import {z} from 'zod';
import type {AppContext} from '../../infrastructure/context';
import {addMilliseconds, HOUR_MS} from '../../infrastructure/durations';
import {decryptText, encryptText} from '../../infrastructure/encryption';
import {computeKeyedHash, deriveKey} from '../../infrastructure/keyedHash';
import {signInWithIdentity} from './signIn';

interface AppleCredential {
  identityToken: string;
  authorizationCode: string;
  nonce: string;
}

/** A nonce outlives its token by this much, in case the clocks of instances differ. */
const CLOCK_SKEW_MARGIN_MS = HOUR_MS;

export const revokeAppleTokenJob = {
  name: 'revoke_apple_token',
  payloadSchema: z.object({encryptedToken: z.string()}),
};

const deriveEncryptionKey = ({config}: AppContext) =>
  deriveKey(config.authSecret, 'apple-token-encryption');

function requireAppleClient({appleClient}: AppContext) {
  if (!appleClient) {
    throw new ApiError(
      'unauthenticated',
      'Sign in with Apple is not configured on this server',
    );
  }
  return appleClient;
}

async function consumeNonce(
  {config, database}: AppContext,
  nonce: string,
  expiresAt: Date,
) {
  const rowCount = await database.execute(sql`
    INSERT INTO apple_nonces (nonce_hash, expires_at)
    VALUES (${computeKeyedHash(config.authSecret, 'apple-nonce', nonce)}, ${expiresAt}) ON CONFLICT DO NOTHING`);
  if (rowCount === 0) {
    throw new ApiError('unauthenticated', 'nonce was already used', {
      field: 'nonce',
    });
  }
}

export async function signInWithApple(
  context: AppContext,
  {identityToken, authorizationCode, nonce}: AppleCredential,
) {
  const appleClient = requireAppleClient(context);
  const {subject, verifiedEmail, expiresAt} =
    await appleClient.verifyIdentityToken(identityToken, nonce);
  await consumeNonce(context, nonce, expiresAt);
  const refreshToken = await appleClient.exchangeAuthorizationCode(
    authorizationCode,
    subject,
  );
  const encryptedToken = await encryptText(
    deriveEncryptionKey(context),
    refreshToken,
  );
  return signInWithIdentity(
    context,
    {provider: 'apple', subject, encryptedToken},
    verifiedEmail,
  );
}

export async function revokeAppleToken(
  context: AppContext,
  encryptedToken: string,
) {
  await requireAppleClient(context).revokeRefreshToken(
    await decryptText(deriveEncryptionKey(context), encryptedToken),
  );
}

export function deleteExpiredNonces({database, getCurrentTime}: AppContext) {
  return database.execute(
    sql`DELETE FROM apple_nonces WHERE expires_at < ${addMilliseconds(getCurrentTime(), -CLOCK_SKEW_MARGIN_MS)}`,
  );
}
