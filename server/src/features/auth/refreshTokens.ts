import {randomBytes} from 'node:crypto';
import {areHashesEqual, computeKeyedHash} from '../../infrastructure/keyedHash';

/** The signature proves that a superseded token was really issued, so a forged one cannot revoke a session. */
function buildRefreshToken(
  authSecret: string,
  sessionId: string,
  secret: string,
) {
  const payload = `${sessionId}.${secret}`;
  return `${payload}.${computeKeyedHash(authSecret, 'refresh-token-signature', payload)}`;
}

export function generateRefreshToken(authSecret: string, sessionId: string) {
  return buildRefreshToken(
    authSecret,
    sessionId,
    randomBytes(32).toString('base64url'),
  );
}

/** Deterministic, so that a repeated refresh gets the same successor although only hashes are stored. */
export function deriveNextRefreshToken(
  authSecret: string,
  sessionId: string,
  refreshToken: string,
) {
  return buildRefreshToken(
    authSecret,
    sessionId,
    computeKeyedHash(authSecret, 'refresh-token-successor', refreshToken),
  );
}

export function hashRefreshToken(authSecret: string, refreshToken: string) {
  return computeKeyedHash(authSecret, 'refresh-token', refreshToken);
}

/** Returns null unless this server issued `refreshToken`. */
export function readSessionId(authSecret: string, refreshToken: string) {
  const [sessionId = '', secret = ''] = refreshToken.split('.');
  return areHashesEqual(
    refreshToken,
    buildRefreshToken(authSecret, sessionId, secret),
  )
    ? sessionId
    : null;
}
