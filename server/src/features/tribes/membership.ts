import type {TribeKind, TribeRole, TribeVisibility} from '@samewhere/contract';
import sql from 'sql-template-tag';
import type {AppContext} from '../../infrastructure/context';
import type {Transaction} from '../../infrastructure/database/database';
import {
  subscribeUserToTribe,
  unsubscribeUserFromTribe,
} from '../chat/subscriptions';
import {getTribeAccess, lockTribe, type MemberKey} from './access';
import {generateInviteCode} from './inviteCodes';
import {ensureActiveOwner} from './ownership';

interface NewTribe {
  kind: TribeKind;
  name: string;
  description?: string;
  eventId?: string | null;
  coverId?: string | null;
  cityId: string;
  visibility: TribeVisibility;
  ownerId: string;
}

function invalidateMembership(context: AppContext, userId: string) {
  context.realtime.invalidateResources(
    [userId],
    ['tribes', 'badges', 'notifications', 'groups', 'events'],
  );
}

async function insertMember(
  context: AppContext,
  transaction: Transaction,
  {tribeId, userId}: MemberKey,
  role: TribeRole,
) {
  await transaction.execute(sql`
    WITH tribe AS (UPDATE tribes SET member_count = member_count + 1 WHERE id = ${tribeId} RETURNING id, revision)
    INSERT INTO tribe_members (tribe_id, user_id, role, last_read_sequence, joined_at)
    SELECT id, ${userId}, ${role}, revision, ${context.getCurrentTime()} FROM tribe`);
  transaction.runAfterCommit(() =>
    subscribeUserToTribe(context, userId, tribeId),
  );
  transaction.runAfterCommit(() => invalidateMembership(context, userId));
}

/** Creates a tribe with `ownerId` as its only member and returns its id. */
export async function createTribe(
  context: AppContext,
  transaction: Transaction,
  {
    kind,
    name,
    description = '',
    eventId,
    coverId,
    cityId,
    visibility,
    ownerId,
  }: NewTribe,
) {
  const inviteCode = kind === 'custom' ? generateInviteCode() : null;
  const {tribeId} = await transaction.queryRow<{tribeId: string}>(sql`
    INSERT INTO tribes (kind, name, description, event_id, cover_id, city_id, visibility, invite_code, created_at)
    VALUES (${kind}, ${name}, ${description}, ${eventId}, ${coverId}, ${cityId}, ${visibility}, ${inviteCode},
            ${context.getCurrentTime()})
    RETURNING id AS tribe_id`);
  await insertMember(context, transaction, {tribeId, userId: ownerId}, 'owner');
  return tribeId;
}

/** Every way of joining goes through this function, so that a ban applies to all of them. */
export async function addTribeMember(
  context: AppContext,
  transaction: Transaction,
  {tribeId, userId}: MemberKey,
): Promise<'added' | 'already_member' | 'banned' | 'closed'> {
  await lockTribe(transaction, tribeId);
  const {role, banReason, isClosed} = await getTribeAccess(
    transaction,
    tribeId,
    userId,
  );
  if (role !== null) {
    return 'already_member';
  }
  if (banReason !== null) {
    return 'banned';
  }
  if (isClosed) {
    return 'closed';
  }
  await insertMember(context, transaction, {tribeId, userId}, 'member');
  await ensureActiveOwner(context, transaction, tribeId);
  return 'added';
}

/** Ends a membership, if there is one. A tribe closes with its last member, unless it belongs to an event. */
export async function removeTribeMember(
  context: AppContext,
  transaction: Transaction,
  {tribeId, userId}: MemberKey,
) {
  await lockTribe(transaction, tribeId);
  const member = await transaction.queryOptionalRow<{role: TribeRole}>(sql`
    DELETE FROM tribe_members WHERE tribe_id = ${tribeId} AND user_id = ${userId} RETURNING role`);
  if (!member) {
    return;
  }
  await transaction.execute(sql`
    UPDATE tribes
       SET member_count = member_count - 1,
           closed_at = coalesce(closed_at, CASE WHEN member_count = 1 AND kind <> 'event'
                                                THEN ${context.getCurrentTime()}::timestamptz END)
     WHERE id = ${tribeId}`);
  transaction.runAfterCommit(() =>
    unsubscribeUserFromTribe(context, userId, tribeId),
  );
  transaction.runAfterCommit(() => invalidateMembership(context, userId));
  if (member.role === 'owner') {
    await ensureActiveOwner(context, transaction, tribeId);
  }
}
