import {createHmac, timingSafeEqual} from 'node:crypto';

/** HMAC-SHA-256 in base64url. `purpose` keeps a hash made for one use from being valid for another. */
export function computeKeyedHash(secret: string, purpose: string, value = '') {
  return createHmac('sha256', secret)
    .update(`${purpose}\n${value}`)
    .digest('base64url');
}

/** A 256-bit key for one `purpose`. */
export function deriveKey(secret: string, purpose: string, value = '') {
  return Buffer.from(computeKeyedHash(secret, purpose, value), 'base64url');
}

export function areHashesEqual(actualHash: string, expectedHash: string) {
  const actualBytes = Buffer.from(actualHash);
  const expectedBytes = Buffer.from(expectedHash);
  return (
    actualBytes.length === expectedBytes.length &&
    timingSafeEqual(actualBytes, expectedBytes)
  );
}
