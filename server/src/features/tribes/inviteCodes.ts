import {randomBytes} from 'node:crypto';
import {ApiError} from '@samewhere/contract';

/** 96 random bits, so that a code cannot be guessed. */
export function generateInviteCode() {
  // Hexadecimal, because messengers leave a trailing `-` or `_` out of a link.
  return randomBytes(12).toString('hex');
}

export function createInvalidInviteError() {
  return new ApiError(
    'invite_invalid',
    'inviteCode is unknown or no longer valid',
  );
}
