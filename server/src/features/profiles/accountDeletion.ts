import sql from 'sql-template-tag';
import type {AppContext} from '../../infrastructure/context';
import type {Transaction} from '../../infrastructure/database/database';
import {enqueueJob} from '../../infrastructure/jobs';
import {revokeAppleTokenJob} from '../auth/appleSignIn';
import {createDeletionError} from '../auth/authentication';
import {hashIdentity, listIdentities, lockIdentity} from '../auth/identities';
import {retainSanctions} from '../auth/retainedSanctions';
import {detachUserMessages} from '../chat/authorDeletion';
import {removeUserFromEvents} from '../events/lifecycle';
import {removeUserFromTribes} from '../tribes/lifecycle';
import {
  deleteUnattachedUploads,
  deleteUploads,
  setUploadsRestricted,
} from '../uploads/service';

/**
 * The identity locks keep a concurrent sign-in from missing the retained sanctions. Unlike `FOR NO KEY UPDATE`,
 * `FOR UPDATE` also stops other transactions from adding rows that refer to the user.
 */
async function lockAccountForDeletion(
  context: AppContext,
  transaction: Transaction,
  userId: string,
) {
  for (const identity of await listIdentities(transaction, userId)) {
    await lockIdentity(transaction, hashIdentity(context, identity));
  }
  return transaction.queryOptionalRow<{isSuspended: boolean}>(
    sql`SELECT suspended_at IS NOT NULL AS is_suspended FROM users WHERE id = ${userId} FOR UPDATE`,
  );
}

async function invalidatePeerLists(
  {realtime}: AppContext,
  transaction: Transaction,
  userId: string,
) {
  const peers = await transaction.queryRows<{userId: string}>(sql`
    SELECT user_id FROM conversation_participants WHERE peer_id = ${userId}
    UNION SELECT user_id FROM disclosed_connections WHERE other_user_id = ${userId}`);
  transaction.runAfterCommit(() =>
    realtime.invalidateResources(
      peers.map(peer => peer.userId),
      ['badges', 'connections', 'conversations', 'notifications', 'profiles'],
    ),
  );
}

async function releaseIdentities(
  context: AppContext,
  transaction: Transaction,
  userId: string,
) {
  const identities = await listIdentities(transaction, userId);
  await retainSanctions(transaction, {
    userId,
    identityHashes: identities.map(identity => hashIdentity(context, identity)),
    now: context.getCurrentTime(),
  });
  for (const {encryptedToken} of identities) {
    if (encryptedToken) {
      await enqueueJob(transaction, revokeAppleTokenJob, {encryptedToken});
    }
  }
}

async function deleteProfile(transaction: Transaction, userId: string) {
  const profile = await transaction.queryOptionalRow<{
    uploadIds: (string | null)[];
  }>(
    sql`DELETE FROM profiles WHERE user_id = ${userId} RETURNING photo_ids || video_id AS upload_ids`,
  );
  const uploadIds = profile?.uploadIds ?? [];
  // A report or a message can keep the upload, which must still stop being served.
  await setUploadsRestricted(transaction, uploadIds, true);
  await deleteUploads(transaction, uploadIds);
}

/** Deletes the account in one transaction; files and Apple's token follow in jobs. Idempotent. */
export function deleteAccount(
  context: AppContext,
  {userId, eraseMessages}: {userId: string; eraseMessages: boolean},
) {
  return context.database.runTransaction(async transaction => {
    const account = await lockAccountForDeletion(context, transaction, userId);
    if (!account) {
      return;
    }
    transaction.runAfterCommit(() =>
      context.realtime.disconnectUser(userId, createDeletionError()),
    );
    await removeUserFromEvents(context, transaction, userId);
    await removeUserFromTribes(context, transaction, userId);
    await detachUserMessages(context, transaction, {
      userId,
      // Messages without an author are visible to everyone, which would undo the suspension that hides them.
      eraseMessages: eraseMessages || account.isSuspended,
    });
    await invalidatePeerLists(context, transaction, userId);
    await releaseIdentities(context, transaction, userId);
    await deleteProfile(transaction, userId);
    // Cascades to identities, sessions, connections, conversations, own blocks, notifications and preferences.
    await transaction.execute(sql`DELETE FROM users WHERE id = ${userId}`);
    // No upload is older than the epoch, so this matches only those that have lost their owner.
    await deleteUnattachedUploads(transaction, new Date(0));
  });
}
