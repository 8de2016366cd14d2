import {
  ApiError,
  idSchema,
  type Attendee,
  type AttendeeListQuery,
  type Intent,
} from '@samewhere/contract';
import sql, {empty} from 'sql-template-tag';
import {z} from 'zod';
import type {AppContext} from '../../infrastructure/context';
import {
  buildPage,
  cursorInstantSchema,
  decodeCursor,
} from '../../infrastructure/database/pagination';
import {
  buildAgeExpression,
  buildNameSearchCondition,
  buildUserSummaryJson,
  mapUserSummary,
  type UserSummaryRow,
} from '../profiles/userSummary';
import {buildVisibilityCondition} from '../safety/visibility';
import {assertNotCancelled, assertNotEnded} from './eventRules';
import {getContactPeriodCutoff} from './eventSummary';
import type {StoredEvent} from './repository';
import {
  buildReadableCondition,
  createEventNotFoundError,
  type EventViewer,
} from './visibility';

interface AttendeeRow extends Pick<Attendee, 'age' | 'intent' | 'note'> {
  person: UserSummaryRow;
  hasOtherIntent: boolean;
  joinedAt: string;
}

/** Whether the intent differs from the viewer's, the join time, and the user id. */
const sortKeySchema = z.tuple([z.boolean(), cursorInstantSchema, idSchema]);

/** Returns the viewer's intent, or refuses a viewer who may not read the list. */
async function authorizeAttendeeList(
  context: AppContext,
  viewer: EventViewer,
  eventId: string,
) {
  const event = await context.database.queryOptionalRow<
    Pick<StoredEvent, 'id' | 'status' | 'endAt'> & {viewerIntent: Intent | null}
  >(sql`
    SELECT id, status, end_at,
           (SELECT intent FROM attendances WHERE event_id = event.id AND user_id = ${viewer.userId}) AS viewer_intent
      FROM events event WHERE id = ${eventId} AND ${buildReadableCondition(viewer)}`);
  if (!event) {
    throw createEventNotFoundError(eventId);
  }
  if (!event.viewerIntent) {
    throw new ApiError(
      'forbidden',
      `only attendees of eventId=${eventId} may list its attendees`,
    );
  }
  assertNotCancelled(event);
  assertNotEnded(event, getContactPeriodCutoff(context.getCurrentTime()));
  return event.viewerIntent;
}

export async function listAttendees(
  context: AppContext,
  viewer: EventViewer,
  eventId: string,
  {cursor, limit, intent, search}: AttendeeListQuery,
) {
  const sortKey = decodeCursor(cursor, sortKeySchema);
  const viewerIntent = await authorizeAttendeeList(context, viewer, eventId);

  /** Reads one of the list's two partitions in index order, so that no page sorts all attendees or fetches their rows. */
  function queryPartition(hasOtherIntent: boolean, rowLimit: number) {
    return context.database.queryRows<AttendeeRow>(sql`
      SELECT ${buildUserSummaryJson('profile')} AS person, ${buildAgeExpression('profile', context.getCurrentTime())} AS age,
             page.intent, page.joined_at, page.intent <> ${viewerIntent} AS has_other_intent,
             (SELECT note FROM attendances WHERE event_id = ${eventId} AND user_id = page.user_id)
        FROM (SELECT user_id, intent, joined_at FROM attendances attendance
               WHERE event_id = ${eventId} AND intent ${hasOtherIntent ? sql`<>` : sql`=`} ${viewerIntent}
                 AND ${buildVisibilityCondition(viewer.userId, sql`attendance.user_id`)}
                 ${intent ? sql`AND intent = ${intent}` : empty}
                 AND ${buildNameSearchCondition(sql`attendance.user_id`, search)}
                 ${sortKey?.[0] === hasOtherIntent ? sql`AND (joined_at, user_id) > (${sortKey[1]}, ${sortKey[2]})` : empty}
               ORDER BY joined_at, user_id LIMIT ${rowLimit}) page
        JOIN profiles profile USING (user_id)
       ORDER BY page.joined_at, page.user_id`);
  }

  const rows = sortKey?.[0] ? [] : await queryPartition(false, limit + 1);
  if (rows.length <= limit) {
    rows.push(...(await queryPartition(true, limit + 1 - rows.length)));
  }
  return buildPage(
    rows,
    limit,
    row => [row.hasOtherIntent, row.joinedAt, row.person.userId],
    (row): Attendee => ({
      ...mapUserSummary(context.mediaUrls, row.person),
      age: row.age,
      intent: row.intent,
      note: row.note,
    }),
  );
}
