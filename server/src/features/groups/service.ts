import {ApiError} from '@samewhere/contract';
import type {AppContext} from '../../infrastructure/context';
import type {AttendanceKey} from '../events/repository';
import {removeTribeMember} from '../tribes/membership';
import {getSmallGroup} from './groupState';
import {invalidateGroups, placeWaitingUsers} from './placement';
import {insertGroupRequests, lockUpcomingEvent} from './repository';

export async function requestSmallGroup(
  context: AppContext,
  key: AttendanceKey,
) {
  const {eventId} = key;
  if ((await getSmallGroup(context, key)).status === 'none') {
    throw new ApiError(
      'forbidden',
      `a small group requires intent=group at upcoming eventId=${eventId}`,
    );
  }
  await context.database.runTransaction(async transaction => {
    await lockUpcomingEvent(transaction, eventId, context.getCurrentTime());
    await insertGroupRequests(transaction, eventId, [key.userId]);
    await placeWaitingUsers(context, transaction, {
      eventId,
      hasListChanged: true,
    });
  });
  return getSmallGroup(context, key);
}

export async function leaveSmallGroup(context: AppContext, key: AttendanceKey) {
  const {eventId, userId} = key;
  const group = await getSmallGroup(context, key);
  if (group.status !== 'placed') {
    return group;
  }
  const {tribeId, otherMembers} = group;
  await context.database.runTransaction(async transaction => {
    await lockUpcomingEvent(transaction, eventId, context.getCurrentTime());
    await removeTribeMember(context, transaction, {tribeId, userId});
    await placeWaitingUsers(context, transaction, {
      eventId,
      hasListChanged: false,
    });
    const memberIds = otherMembers.map(member => member.userId);
    invalidateGroups(context, transaction, memberIds);
  });
  return getSmallGroup(context, key);
}
