import {randomBytes} from 'node:crypto';
import {areHashesEqual, computeKeyedHash} from '../../infrastructure/keyedHash';
import type {Viewer} from '../../infrastructure/viewer';

export type RefreshClaims = Pick<Viewer, 'userId' | 'sessionId'>;

/** The signature proves that a superseded token was really issued, so a forged one cannot revoke a session. */
function buildRefreshToken(
  authSecret: string,
  {userId, sessionId}: RefreshClaims,
  secret: string,
) {
  const payload = `${userId}.${sessionId}.${secret}`;
  return `${payload}.${computeKeyedHash(authSecret, 'refresh-token-signature', payload)}`;
}

export function generateRefreshToken(
  authSecret: string,
  claims: RefreshClaims,
) {
  return buildRefreshToken(
    authSecret,
    claims,
    randomBytes(32).toString('base64url'),
  );
}

/** Deterministic, so that a repeated refresh gets the same successor although only hashes are stored. */
export function deriveNextRefreshToken(
  authSecret: string,
  claims: RefreshClaims,
  refreshToken: string,
) {
  return buildRefreshToken(
    authSecret,
    claims,
    computeKeyedHash(authSecret, 'refresh-token-successor', refreshToken),
  );
}

export function hashRefreshToken(authSecret: string, refreshToken: string) {
  return computeKeyedHash(authSecret, 'refresh-token', refreshToken);
}

/** Returns null unless this server issued `refreshToken`. */
export function readRefreshClaims(authSecret: string, refreshToken: string) {
  const [userId = '', sessionId = '', secret = ''] = refreshToken.split('.');
  const claims = {userId, sessionId};
  return areHashesEqual(
    refreshToken,
    buildRefreshToken(authSecret, claims, secret),
  )
    ? claims
    : null;
}
