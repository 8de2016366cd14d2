import type {ServerEventPayload} from '@samewhere/contract';
import sql, {type Sql} from 'sql-template-tag';
import type {AppContext} from '../../infrastructure/context';
import type {Transaction} from '../../infrastructure/database/database';
import {emitToTribe} from '../chat/subscriptions';
import {createNotifications} from '../notifications/createNotifications';
import {formatGroupName, removeTribeMember} from './membership';
import {ensureActiveOwner} from './ownership';

export function broadcastTribeUpdate(
  context: AppContext,
  transaction: Transaction,
  update: ServerEventPayload<'tribe:update'>,
) {
  transaction.runAfterCommit(() =>
    emitToTribe(context, update.tribeId, 'tribe:update', update),
  );
}

/** Names an event's tribe and its small groups after the event's new title. */
export async function renameEventTribe(
  context: AppContext,
  transaction: Transaction,
  {eventId, name}: {eventId: string; name: string},
) {
  const tribes = await transaction.queryRows<{
    tribeId: string;
    name: string;
  }>(sql`
    UPDATE tribes SET name = CASE kind WHEN 'group' THEN ${formatGroupName(name)} ELSE ${name} END
     WHERE id IN (SELECT id FROM tribes WHERE event_id = ${eventId} AND kind <> 'custom' ORDER BY id FOR NO KEY UPDATE)
    RETURNING id AS tribe_id, name`);
  for (const {tribeId, ...changes} of tribes) {
    broadcastTribeUpdate(context, transaction, {tribeId, changes});
  }
}

/** Ends posting and joining, and notifies the members other than `actorId`. The caller logs the action. */
export async function closeTribe(
  context: AppContext,
  transaction: Transaction,
  tribeId: string,
  actorId: string | null = null,
) {
  const closedCount = await transaction.execute(sql`
    UPDATE tribes SET closed_at = ${context.getCurrentTime()} WHERE id = ${tribeId} AND closed_at IS NULL`);
  if (closedCount === 0) {
    return;
  }
  broadcastTribeUpdate(context, transaction, {
    tribeId,
    changes: {isClosed: true},
  });
  const members = await transaction.queryRows<{userId: string}>(sql`
    SELECT user_id FROM tribe_members WHERE tribe_id = ${tribeId} AND user_id IS DISTINCT FROM ${actorId}`);
  await createNotifications(context, transaction, {
    userIds: members.map(({userId}) => userId),
    type: 'tribe_moderation',
    variant: 'tribe_closed',
    refId: tribeId,
  });
}

/** Locks in id order, as every statement that locks several tribes does. */
function lockTribesOfMembers(transaction: Transaction, memberCondition: Sql) {
  return transaction.queryRows<{tribeId: string}>(sql`
    SELECT id AS tribe_id FROM tribes
     WHERE id IN (SELECT tribe_id FROM tribe_members WHERE ${memberCondition})
     ORDER BY id FOR NO KEY UPDATE`);
}

/** For a suspension: the user stays a member, and stays the owner where nobody else is left. */
export async function transferOwnedTribes(
  context: AppContext,
  transaction: Transaction,
  userId: string,
) {
  const tribes = await lockTribesOfMembers(
    transaction,
    sql`user_id = ${userId} AND role = 'owner'`,
  );
  for (const {tribeId} of tribes) {
    await ensureActiveOwner(context, transaction, tribeId, userId);
  }
}

/** For an account deletion: ends every membership and passes on the owned tribes. */
export async function removeUserFromTribes(
  context: AppContext,
  transaction: Transaction,
  userId: string,
) {
  const tribes = await lockTribesOfMembers(
    transaction,
    sql`user_id = ${userId}`,
  );
  for (const {tribeId} of tribes) {
    await removeTribeMember(context, transaction, {tribeId, userId});
  }
}
