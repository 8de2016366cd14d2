import {randomBytes} from 'node:crypto';

/** 96 random bits, so that a code cannot be guessed. */
export function generateInviteCode() {
  // Hexadecimal, because messengers leave a trailing `-` or `_` out of a link.
  return randomBytes(12).toString('hex');
}
