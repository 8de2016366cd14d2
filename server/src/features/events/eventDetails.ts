import type {EventDetails, IntentCounts} from '@samewhere/contract';
import sql from 'sql-template-tag';
import type {AppContext} from '../../infrastructure/context';
import {buildVisibilityCondition} from '../safety/visibility';
import {buildEventColumns, mapEventRow, type EventRow} from './eventRows';
import {
  buildReadableCondition,
  createEventNotFoundError,
  type EventViewer,
} from './visibility';

/** With fewer attendees, the counts would give away the intent of a person whose avatar is shown. */
const MIN_ATTENDEES_FOR_PUBLIC_INTENT_COUNTS = 3;

const ZERO_INTENT_COUNTS: IntentCounts = {
  friends: 0,
  activity_partners: 0,
  group: 0,
  explore: 0,
};

export async function getEventDetails(
  context: AppContext,
  viewer: EventViewer,
  eventId: string,
): Promise<EventDetails> {
  const row = await context.database.queryOptionalRow<
    EventRow & {countByIntent: Partial<IntentCounts> | null}
  >(sql`
    SELECT ${buildEventColumns(viewer, context.getCurrentTime())},
           (SELECT json_object_agg(intent, attendee_count)
              FROM (SELECT intent, count(*) AS attendee_count FROM attendances attendance
                     WHERE event_id = event.id AND ${buildVisibilityCondition(viewer.userId, sql`attendance.user_id`)}
                     GROUP BY intent) intent_count) AS count_by_intent
      FROM events event WHERE event.id = ${eventId} AND ${buildReadableCondition(viewer)}`);
  if (!row) {
    throw createEventNotFoundError(eventId);
  }
  const {countByIntent, ...eventRow} = row;
  const intentCounts = {...ZERO_INTENT_COUNTS, ...countByIntent};
  const visibleCount = Object.values(intentCounts).reduce(
    (sum, count) => sum + count,
  );
  const canSeeIntentCounts =
    row.viewerAttendance !== null ||
    visibleCount >= MIN_ATTENDEES_FOR_PUBLIC_INTENT_COUNTS;
  return {
    ...mapEventRow(context, eventRow),
    intentCounts: canSeeIntentCounts ? intentCounts : null,
  };
}
