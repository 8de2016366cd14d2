import sql from 'sql-template-tag';
import type {AppContext} from '../../infrastructure/context';
import type {Transaction} from '../../infrastructure/database/database';
import {recordTribeAction} from '../moderation/tribeActions';

interface OwnershipTransfer {
  tribeId: string;
  successorId: string;
  /** Null for an automatic succession. */
  actorId: string | null;
  previousOwnerRole: 'moderator' | 'member';
}

export async function transferOwnership(
  context: AppContext,
  transaction: Transaction,
  {tribeId, successorId, actorId, previousOwnerRole}: OwnershipTransfer,
) {
  // Two statements, because the unique index on the owner is checked after each row.
  await transaction.execute(sql`
    UPDATE tribe_members SET role = ${previousOwnerRole} WHERE tribe_id = ${tribeId} AND role = 'owner'`);
  await transaction.execute(sql`
    UPDATE tribe_members SET role = 'owner' WHERE tribe_id = ${tribeId} AND user_id = ${successorId}`);
  await recordTribeAction(context, transaction, {
    action: 'transfer_ownership',
    tribeId,
    actorId,
    targetUserId: successorId,
  });
}

/**
 * Passes a locked tribe whose owner is missing or suspended to the
 * longest-standing moderator, else member. Without a successor, nothing changes.
 */
export async function ensureActiveOwner(
  context: AppContext,
  transaction: Transaction,
  tribeId: string,
) {
  const successor = await transaction.queryOptionalRow<{
    userId: string;
    isOwner: boolean;
  }>(sql`
    SELECT member.user_id, member.role = 'owner' AS is_owner
      FROM tribe_members member
      JOIN users account ON account.id = member.user_id AND account.suspended_at IS NULL
     WHERE member.tribe_id = ${tribeId}
       AND EXISTS (SELECT FROM tribes WHERE id = ${tribeId} AND closed_at IS NULL)
     ORDER BY member.role_order, member.joined_at, member.user_id
     LIMIT 1`);
  if (successor && !successor.isOwner) {
    await transferOwnership(context, transaction, {
      tribeId,
      successorId: successor.userId,
      actorId: null,
      previousOwnerRole: 'member',
    });
  }
}
