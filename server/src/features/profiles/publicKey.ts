import sql from 'sql-template-tag';
import type {AppContext} from '../../infrastructure/context';
import type {Viewer} from '../../infrastructure/viewer';
import {revokeOtherSessions} from '../auth/sessions';
import {buildVisibilityCondition} from '../safety/visibility';
import {lockOwnUser} from './userLocks';

/** An account has one messaging device, so replacing its key signs every other session out. */
export function registerPublicKey(
  context: AppContext,
  viewer: Viewer,
  publicKey: string,
) {
  return context.database.runTransaction(async transaction => {
    const {publicKey: previousKey} = await lockOwnUser(
      transaction,
      viewer.userId,
    );
    if (previousKey === publicKey) {
      return;
    }
    if (previousKey) {
      await revokeOtherSessions(context, transaction, viewer);
    }
    await transaction.execute(
      sql`UPDATE users SET public_key = ${publicKey} WHERE id = ${viewer.userId}`,
    );
    const peers = await transaction.queryRows<{peerId: string}>(sql`
      SELECT peer_id FROM conversation_participants
       WHERE user_id = ${viewer.userId} AND ${buildVisibilityCondition(viewer.userId, sql`peer_id`)}`);
    transaction.runAfterCommit(() =>
      context.realtime.invalidateResources(
        peers.map(peer => peer.peerId),
        ['conversations'],
      ),
    );
  });
}
