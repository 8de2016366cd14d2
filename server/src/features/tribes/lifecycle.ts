import type {ServerEventPayload} from '@samewhere/contract';
import sql from 'sql-template-tag';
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
  actorId: string,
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
    SELECT user_id FROM tribe_members WHERE tribe_id = ${tribeId} AND user_id <> ${actorId}`);
  await createNotifications(context, transaction, {
    userIds: members.map(({userId}) => userId),
    type: 'tribe_moderation',
    variant: 'tribe_closed',
    refId: tribeId,
  });
}

/** Locks every tribe that a suspension or deletion changes in one statement, which keeps the id order across its steps. */
export function lockUserTribes(transaction: Transaction, userId: string) {
  return transaction.queryRows<{tribeId: string}>(sql`
    SELECT id AS tribe_id FROM tribes
     WHERE id = ANY(ARRAY(SELECT tribe_id FROM tribe_members WHERE user_id = ${userId}
                          UNION SELECT tribe_id FROM tribe_messages WHERE sender_id = ${userId}))
     ORDER BY id FOR NO KEY UPDATE`);
}

/**
 * Call after a suspension starts, which passes on the user's tribes, and after it ends, since a tribe
 * whose other members all left meanwhile has no owner.
 */
export async function ensureActiveOwners(
  context: AppContext,
  transaction: Transaction,
  userId: string,
) {
  for (const {tribeId} of await lockUserTribes(transaction, userId)) {
    await ensureActiveOwner(context, transaction, tribeId);
  }
}

/** For an account deletion: ends every membership and passes on the owned tribes. */
export async function removeUserFromTribes(
  context: AppContext,
  transaction: Transaction,
  userId: string,
) {
  for (const {tribeId} of await lockUserTribes(transaction, userId)) {
    await removeTribeMember(context, transaction, {tribeId, userId});
  }
}
