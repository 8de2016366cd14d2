import sql from 'sql-template-tag';
import type {Transaction} from '../../infrastructure/database/database';
import {createDeletionError} from '../auth/authentication';
import {createUserUnavailableError} from '../safety/visibility';
import type {UserPair} from './userPair';

interface LockedUser {
  id: string;
  isAdmin: boolean;
  isSuspended: boolean;
  publicKey: string | null;
}

/**
 * Serializes each user's writes with each other, and with that user's suspension or deletion.
 * Transactions lock in the order user, event, tribe, message, and rows of one table in id order.
 */
export function lockUsers(transaction: Transaction, userIds: string[]) {
  return transaction.queryRows<LockedUser>(sql`
    SELECT id, role = 'admin' AS is_admin, suspended_at IS NOT NULL AS is_suspended, public_key
      FROM users WHERE id = ANY(${userIds}) ORDER BY id FOR NO KEY UPDATE`);
}

/** Returns the ids of the users who are neither suspended nor deleted. */
export async function lockActiveUsers(
  transaction: Transaction,
  userIds: string[],
) {
  const users = await lockUsers(transaction, userIds);
  return users.filter(user => !user.isSuspended).map(user => user.id);
}

export async function lockActiveUser(transaction: Transaction, userId: string) {
  if ((await lockActiveUsers(transaction, [userId])).length === 0) {
    throw createUserUnavailableError(userId);
  }
}

/** Refuses a caller whose account a concurrent request has deleted. */
export async function lockOwnUser(transaction: Transaction, userId: string) {
  const [user] = await lockUsers(transaction, [userId]);
  if (!user) {
    throw createDeletionError();
  }
  return user;
}

/** Serializes every change between two users. */
export async function lockUserPair(
  transaction: Transaction,
  {viewerId, userId}: UserPair,
) {
  await lockUsers(transaction, [viewerId, userId]);
}
