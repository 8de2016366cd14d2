import {ApiError, type TribeRole} from '@samewhere/contract';
import sql from 'sql-template-tag';
import type {AppContext} from '../../infrastructure/context';
import {assertUserVisible} from '../safety/visibility';
import {
  assertTribeOwner,
  getTribeAccess,
  lockTribe,
  type MemberKey,
} from '../tribes/access';
import {transferOwnership} from '../tribes/ownership';
import {buildHiddenModeratorCondition} from './moderatedUser';
import {recordTribeAction} from './tribeActions';

/** Giving away the `owner` role makes the previous owner a moderator. */
export function setMemberRole(
  context: AppContext,
  {tribeId, userId: actorId}: MemberKey,
  targetUserId: string,
  role: TribeRole,
) {
  return context.database.runTransaction(async transaction => {
    await lockTribe(transaction, tribeId);
    await assertTribeOwner(transaction, tribeId, actorId);
    // A block or suspension prevents a promotion, but never a demotion.
    if (role !== 'member') {
      await assertUserVisible(transaction, actorId, targetUserId);
    }
    const {role: previousRole} = await getTribeAccess(
      transaction,
      tribeId,
      targetUserId,
    );
    if (previousRole === null) {
      throw new ApiError(
        'not_found',
        `userId=${targetUserId} is not a member of tribeId=${tribeId}`,
      );
    }
    if (previousRole === role) {
      return;
    }
    if (previousRole === 'owner') {
      throw new ApiError(
        'forbidden',
        'the owner cannot be demoted; give role=owner to another member',
      );
    }
    if (role === 'owner') {
      return transferOwnership(context, transaction, {
        tribeId,
        actorId,
        successorId: targetUserId,
        previousOwnerRole: 'moderator',
      });
    }
    await transaction.execute(
      sql`UPDATE tribe_members SET role = ${role} WHERE tribe_id = ${tribeId} AND user_id = ${targetUserId}`,
    );
    await recordTribeAction(context, transaction, {
      action: role === 'moderator' ? 'promote_member' : 'demote_member',
      tribeId,
      actorId,
      targetUserId,
    });
  });
}

/** Demotes the moderators whom the owner cannot see, and so cannot select in the member list. */
export function demoteHiddenModerators(
  context: AppContext,
  {tribeId, userId: actorId}: MemberKey,
) {
  return context.database.runTransaction(async transaction => {
    await lockTribe(transaction, tribeId);
    await assertTribeOwner(transaction, tribeId, actorId);
    const demotedMembers = await transaction.queryRows<{
      targetUserId: string;
    }>(sql`
      UPDATE tribe_members moderator SET role = 'member' WHERE ${buildHiddenModeratorCondition(tribeId, actorId)}
      RETURNING user_id AS target_user_id`);
    for (const {targetUserId} of demotedMembers) {
      await recordTribeAction(context, transaction, {
        action: 'demote_member',
        tribeId,
        actorId,
        targetUserId,
      });
    }
  });
}
