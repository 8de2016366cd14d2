import {GROUP_LIMITS, type SmallGroup} from '@samewhere/contract';
import sql from 'sql-template-tag';
import type {AppContext} from '../../infrastructure/context';
import type {Queryable} from '../../infrastructure/database/database';
import {
  buildEventSummaryJson,
  mapEventSummary,
  type EventSummaryRow,
} from '../events/eventSummary';
import type {AttendanceKey} from '../events/repository';
import {
  buildReadableCondition,
  createEventNotFoundError,
} from '../events/visibility';
import {
  buildAgeExpression,
  buildUserSummaryJson,
  mapUserSummary,
  type UserSummaryRow,
} from '../profiles/userSummary';
import {buildVisibilityCondition} from '../safety/visibility';
import {buildCurrentGroupQuery} from './repository';

interface GroupStateRow {
  event: EventSummaryRow;
  isUpcoming: boolean;
  tribeId: string | null;
  hasGroupIntent: boolean;
  isWaiting: boolean;
  /** Includes the viewer. */
  visibleWaitingCount: number;
}

function findGroupState(
  queryable: Queryable,
  {eventId, userId}: AttendanceKey,
  now: Date,
) {
  return queryable.queryOptionalRow<GroupStateRow>(sql`
    SELECT ${buildEventSummaryJson('event', now)} AS event,
           event.status = 'approved' AND event.end_at > ${now} AS is_upcoming,
           (${buildCurrentGroupQuery(eventId, userId)}) AS tribe_id,
           attendance.intent IS NOT DISTINCT FROM 'group' AS has_group_intent,
           EXISTS (SELECT FROM group_requests WHERE event_id = event.id AND user_id = ${userId}) AS is_waiting,
           (SELECT count(*) FROM group_requests request
             WHERE request.event_id = event.id AND ${buildVisibilityCondition(userId, sql`request.user_id`)}
           ) AS visible_waiting_count
      FROM events event
      LEFT JOIN attendances attendance ON attendance.event_id = event.id AND attendance.user_id = ${userId}
     WHERE event.id = ${eventId}
       AND (event.status IN ('approved', 'cancelled') AND ${buildReadableCondition({userId, isAdmin: false})}
            OR EXISTS (${buildCurrentGroupQuery(eventId, userId)}))`);
}

async function listOtherMembers(
  context: AppContext,
  {eventId, userId}: AttendanceKey,
  tribeId: string,
) {
  const rows = await context.database.queryRows<{
    user: UserSummaryRow;
    age: number;
    note: string;
  }>(sql`
    SELECT ${buildUserSummaryJson('profile')} AS user, ${buildAgeExpression('profile', context.getCurrentTime())} AS age,
           coalesce(attendance.note, '') AS note
      FROM tribe_members member
      JOIN profiles profile ON profile.user_id = member.user_id
      LEFT JOIN attendances attendance ON attendance.event_id = ${eventId} AND attendance.user_id = member.user_id
     WHERE member.tribe_id = ${tribeId} AND member.user_id <> ${userId}
       AND ${buildVisibilityCondition(userId, sql`member.user_id`)}
     ORDER BY member.joined_at, attendance.joined_at, member.user_id`);
  return rows.map(({user, ...details}) => ({
    ...mapUserSummary(context.mediaUrls, user),
    ...details,
  }));
}

export async function getSmallGroup(
  context: AppContext,
  key: AttendanceKey,
): Promise<SmallGroup> {
  const now = context.getCurrentTime();
  const state = await findGroupState(context.database, key, now);
  if (!state) {
    throw createEventNotFoundError(key.eventId);
  }
  const {tribeId, isUpcoming} = state;
  const event = mapEventSummary(context.mediaUrls, state.event);
  if (tribeId) {
    const otherMembers = await listOtherMembers(context, key, tribeId);
    // Derived from the visible members, because the real count would reveal a hidden one.
    const openSpotCount = isUpcoming
      ? GROUP_LIMITS.maxSize - 1 - otherMembers.length
      : 0;
    return {status: 'placed', event, tribeId, otherMembers, openSpotCount};
  }
  if (isUpcoming && state.isWaiting) {
    // Enough people may be waiting and still need one more, when two of them have a block.
    const neededCount = Math.max(
      1,
      GROUP_LIMITS.minSize - state.visibleWaitingCount,
    );
    return {status: 'waiting', event, neededCount};
  }
  return {status: isUpcoming && state.hasGroupIntent ? 'left' : 'none', event};
}
