import {ApiError} from '@samewhere/contract';
import sql from 'sql-template-tag';
import type {AppContext} from '../../infrastructure/context';
import type {Transaction} from '../../infrastructure/database/database';
import {lockActiveUser} from '../profiles/userLocks';
import {
  assertNotBanned,
  assertTribeMember,
  assertTribeOpen,
  getTribeAccess,
  lockTribe,
  type MemberKey,
} from './access';
import {createInvalidInviteError} from './inviteCodes';
import {addTribeMember, removeTribeMember} from './membership';
import {buildJoinableCondition, getTribeDetails} from './tribeDetails';

async function assertEligibleOrInvited(
  transaction: Transaction,
  {tribeId, userId}: MemberKey,
  inviteCode: string | null,
) {
  const matchCount = await transaction.execute(sql`
    SELECT FROM tribes tribe
     WHERE tribe.id = ${tribeId} AND (tribe.invite_code = ${inviteCode} OR ${buildJoinableCondition(userId)})`);
  if (matchCount === 0) {
    throw inviteCode
      ? createInvalidInviteError()
      : new ApiError(
          'forbidden',
          `joining tribeId=${tribeId} requires an inviteCode or attendance at its event`,
        );
  }
}

export function joinTribe(
  context: AppContext,
  caller: MemberKey,
  inviteCode: string | null,
) {
  const {tribeId, userId} = caller;
  return context.database.runTransaction(async transaction => {
    await lockActiveUser(transaction, userId);
    await lockTribe(transaction, tribeId);
    const access = await getTribeAccess(transaction, tribeId, userId);
    if (access.role === null) {
      assertNotBanned(access);
      await assertEligibleOrInvited(transaction, caller, inviteCode);
      assertTribeOpen(access);
      await addTribeMember(context, transaction, caller);
    }
    return getTribeDetails(context, transaction, tribeId, userId);
  });
}

export function leaveTribe(context: AppContext, caller: MemberKey) {
  return context.database.runTransaction(transaction =>
    removeTribeMember(context, transaction, caller),
  );
}

export async function setTribeMuted(
  {database, realtime}: AppContext,
  {tribeId, userId}: MemberKey,
  muted: boolean,
) {
  await assertTribeMember(database, tribeId, userId);
  await database.execute(
    sql`UPDATE tribe_members SET muted = ${muted} WHERE tribe_id = ${tribeId} AND user_id = ${userId}`,
  );
  realtime.invalidateResources([userId], ['badges', 'notifications']);
}
