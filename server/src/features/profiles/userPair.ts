import {createValidationError} from '../../infrastructure/errors';

/** The acting user and the other person. */
export interface UserPair {
  viewerId: string;
  userId: string;
}

export function assertDifferentUsers({viewerId, userId}: UserPair) {
  if (userId === viewerId) {
    throw createValidationError('userId', "must differ from the caller's id");
  }
}
