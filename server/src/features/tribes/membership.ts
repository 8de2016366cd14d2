import type {TribeKind, TribeRole, TribeVisibility} from '@samewhere/contract';
import sql from 'sql-template-tag';
import type {AppContext} from '../../infrastructure/context';
import type {Transaction} from '../../infrastructure/database/database';
import {
  subscribeUserToTribe,
  unsubscribeUserFromTribe,
} from '../chat/subscriptions';
import {lockTribe, type MemberKey} from './access';
import {generateInviteCode} from './inviteCodes';
import {ensureActiveOwner} from './ownership';
import {buildBanCondition} from './restrictionConditions';

interface NewTribe {
  kind: TribeKind;
  name: string;
  description?: string;
  eventId?: string | null;
  coverId?: string | null;
  cityId: string;
  visibility: TribeVisibility;
  ownerId: string;
  clientTribeId?: string;
}

interface NewMembers {
  tribeId: string;
  userIds: string[];
}

/** Distinguishes a small group from its event's tribe, which has the event's title. */
export function formatGroupName(eventTitle: string) {
  return `${eventTitle} group`;
}

function invalidateMembership(context: AppContext, userIds: string[]) {
  context.realtime.invalidateResources(userIds, [
    'tribes',
    'badges',
    'notifications',
    'groups',
    'events',
  ]);
}

/** Every way of joining ends in this statement, so that a ban applies to all of them. Returns the number added. */
async function insertMembers(
  context: AppContext,
  transaction: Transaction,
  {tribeId, userIds}: NewMembers,
  role: TribeRole,
) {
  const members = await transaction.queryRows<{userId: string}>(sql`
    WITH new_member AS (
      INSERT INTO tribe_members (tribe_id, user_id, role, last_read_sequence, joined_at)
      SELECT tribe.id, new_user_id, ${role}, tribe.revision, ${context.getCurrentTime()}
        FROM tribes tribe, unnest(${userIds}::uuid[]) new_user_id
       WHERE tribe.id = ${tribeId} AND tribe.closed_at IS NULL
         AND NOT ${buildBanCondition(sql`new_user_id`)}
      ON CONFLICT (tribe_id, user_id) DO NOTHING
      RETURNING user_id),
    counted_tribe AS (UPDATE tribes SET member_count = member_count + (SELECT count(*) FROM new_member) WHERE id = ${tribeId})
    SELECT user_id FROM new_member`);
  const addedUserIds = members.map(({userId}) => userId);
  transaction.runAfterCommit(() => {
    addedUserIds.forEach(userId =>
      subscribeUserToTribe(context, userId, tribeId),
    );
    invalidateMembership(context, addedUserIds);
  });
  return addedUserIds.length;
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
    clientTribeId,
  }: NewTribe,
) {
  const inviteCode = kind === 'custom' ? generateInviteCode() : null;
  const {tribeId} = await transaction.queryRow<{tribeId: string}>(sql`
    INSERT INTO tribes (kind, name, description, event_id, cover_id, city_id, visibility, invite_code, client_tribe_id,
                        created_at)
    VALUES (${kind}, ${name}, ${description}, ${eventId}, ${coverId}, ${cityId}, ${visibility}, ${inviteCode},
            ${clientTribeId}, ${context.getCurrentTime()})
    RETURNING id AS tribe_id`);
  await insertMembers(
    context,
    transaction,
    {tribeId, userIds: [ownerId]},
    'owner',
  );
  return tribeId;
}

/** Skips banned users and existing members, and adds nobody to a closed tribe. */
export async function addTribeMembers(
  context: AppContext,
  transaction: Transaction,
  members: NewMembers,
) {
  await lockTribe(transaction, members.tribeId);
  if ((await insertMembers(context, transaction, members, 'member')) > 0) {
    await ensureActiveOwner(context, transaction, members.tribeId);
  }
}

export function addTribeMember(
  context: AppContext,
  transaction: Transaction,
  {tribeId, userId}: MemberKey,
) {
  return addTribeMembers(context, transaction, {tribeId, userIds: [userId]});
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
  transaction.runAfterCommit(() => invalidateMembership(context, [userId]));
  if (member.role === 'owner') {
    await ensureActiveOwner(context, transaction, tribeId);
  }
}
