import {subtle, type webcrypto} from 'node:crypto';
import {ApiError} from '@samewhere/contract';
import {jwtVerify, SignJWT} from 'jose';
import {LRUCache} from 'lru-cache';
import type {AppContext} from '../../infrastructure/context';
import {
  addMilliseconds,
  MINUTE_MS,
  SECOND_MS,
} from '../../infrastructure/durations';
import {deriveKey} from '../../infrastructure/keyedHash';
import type {Viewer} from '../../infrastructure/viewer';

export const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;

interface TokenContext {
  config: Pick<AppContext['config'], 'authSecret'>;
  getCurrentTime: AppContext['getCurrentTime'];
}

/** Importing a key costs as much as a verification, so each secret is imported once. */
const signingKeys = new LRUCache<string, Promise<webcrypto.CryptoKey>>({
  max: 1,
  memoMethod: authSecret =>
    subtle.importKey(
      'raw',
      deriveKey(authSecret, 'access-token'),
      {name: 'HMAC', hash: 'SHA-256'},
      false,
      ['sign', 'verify'],
    ),
});

export async function signAccessToken(
  {config, getCurrentTime}: TokenContext,
  {userId, sessionId}: Pick<Viewer, 'userId' | 'sessionId'>,
) {
  const now = getCurrentTime();
  return new SignJWT({sid: sessionId})
    .setProtectedHeader({alg: 'HS256'})
    .setSubject(userId)
    .setIssuedAt(now)
    .setExpirationTime(addMilliseconds(now, ACCESS_TOKEN_LIFETIME_MS))
    .sign(await signingKeys.memo(config.authSecret));
}

export async function verifyAccessToken(
  {config, getCurrentTime}: TokenContext,
  accessToken: string,
) {
  try {
    const {payload} = await jwtVerify<{sub: string; sid: string; exp: number}>(
      accessToken,
      await signingKeys.memo(config.authSecret),
      {algorithms: ['HS256'], currentDate: getCurrentTime()},
    );
    return {
      userId: payload.sub,
      sessionId: payload.sid,
      tokenExpiresAt: new Date(payload.exp * SECOND_MS),
    };
  } catch {
    throw new ApiError(
      'unauthenticated',
      'accessToken is missing, invalid or expired',
    );
  }
}
