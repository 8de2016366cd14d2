import type {Intent} from '@samewhere/contract';
import type {AppContext} from '../../infrastructure/context';
import type {Transaction} from '../../infrastructure/database/database';
import {createNotifications} from '../notifications/createNotifications';
import {
  addTribeMembers,
  createTribe,
  formatGroupName,
} from '../tribes/membership';
import {planPlacements, type GroupPlan} from './planPlacements';
import {
  deleteExpiredGroupRequests,
  deleteGroupRequests,
  insertGroupRequests,
  insertPlacements,
  listEventsWithRequests,
  listOpenGroups,
  listWaitingUsers,
  lockJoinableTribes,
  lockUpcomingEvent,
  type UpcomingEvent,
} from './repository';

interface IntentChange {
  userId: string;
  /** Null stands for "not attending". */
  previousIntent: Intent | null;
  intent: Intent | null;
}

async function applyGroupPlan(
  context: AppContext,
  transaction: Transaction,
  event: UpcomingEvent,
  {tribeId: existingTribeId, memberIds, addedUserIds}: GroupPlan,
) {
  const [ownerId] = addedUserIds;
  if (!ownerId) {
    return;
  }
  const tribeId =
    existingTribeId ??
    (await createTribe(context, transaction, {
      kind: 'group',
      name: formatGroupName(event.title),
      eventId: event.id,
      cityId: event.cityId,
      visibility: 'invite',
      ownerId,
    }));
  // One at a time, because the order of joining decides who inherits the group.
  await addTribeMembers(context, transaction, {tribeId, userIds: addedUserIds});
  await insertPlacements(transaction, tribeId, addedUserIds);
  await deleteGroupRequests(transaction, event.id, addedUserIds);
  await createNotifications(context, transaction, {
    userIds: addedUserIds,
    type: 'group_ready',
    refId: event.id,
  });
  invalidateGroups(context, transaction, memberIds);
}

export function invalidateGroups(
  context: AppContext,
  transaction: Transaction,
  userIds: string[],
) {
  transaction.runAfterCommit(() =>
    context.realtime.invalidateResources(userIds, ['groups']),
  );
}

/** Places everyone who can be placed. `hasListChanged` also refreshes those who keep waiting. */
export async function placeWaitingUsers(
  context: AppContext,
  transaction: Transaction,
  {eventId, hasListChanged}: {eventId: string; hasListChanged: boolean},
) {
  const now = context.getCurrentTime();
  const event = await lockUpcomingEvent(transaction, eventId, now);
  if (!event) {
    return;
  }
  await lockJoinableTribes(transaction, eventId);
  const waitingUsers = await listWaitingUsers(transaction, eventId);
  const plans = planPlacements(
    waitingUsers,
    await listOpenGroups(transaction, eventId),
  );
  for (const plan of plans) {
    await applyGroupPlan(context, transaction, event, plan);
  }
  if (hasListChanged || plans.length > 0) {
    const userIds = waitingUsers.map(user => user.userId);
    invalidateGroups(context, transaction, userIds);
  }
}

/** Keeps the waiting list in step with attendances, in the order of `changes`. Call it after writing them. */
export async function syncGroupRequests(
  context: AppContext,
  transaction: Transaction,
  eventId: string,
  changes: IntentChange[],
) {
  const userIds = changes
    .filter(
      ({previousIntent, intent}) =>
        (previousIntent === 'group') !== (intent === 'group'),
    )
    .map(change => change.userId);
  if (userIds.length === 0) {
    return;
  }
  await deleteGroupRequests(transaction, eventId, userIds);
  await insertGroupRequests(transaction, eventId, userIds);
  invalidateGroups(context, transaction, userIds);
  await placeWaitingUsers(context, transaction, {
    eventId,
    hasListChanged: true,
  });
}

/** Covers what makes a placement possible without a join: an unblock, a lifted suspension, a removed member. */
export async function sweepWaitingLists(context: AppContext) {
  const {database} = context;
  await deleteExpiredGroupRequests(database, context.getCurrentTime());
  for (const {eventId} of await listEventsWithRequests(database)) {
    await database.runTransaction(transaction =>
      placeWaitingUsers(context, transaction, {eventId, hasListChanged: false}),
    );
  }
}
