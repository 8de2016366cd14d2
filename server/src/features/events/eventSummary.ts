import {
  EVENT_LIMITS,
  type EventSummary,
  type SharedEvent,
} from '@samewhere/contract';
import sql, {raw, type Sql} from 'sql-template-tag';
import type {AppContext} from '../../infrastructure/context';
import type {Queryable} from '../../infrastructure/database/database';
import {addMilliseconds, DAY_MS} from '../../infrastructure/durations';
import type {MediaUrls} from '../../infrastructure/mediaUrls';

export type EventSummaryRow = Omit<EventSummary, 'cover'> & {
  coverId: string | null;
};

export interface SharedEventRow extends Pick<
  SharedEvent,
  'viewerIntent' | 'intent' | 'note'
> {
  userId: string;
  event: EventSummaryRow;
}

const CONTACT_PERIOD_MS = EVENT_LIMITS.contactPeriodDays * DAY_MS;

/** Who's going and first messages stay open for events that end after this instant. */
export function getContactPeriodCutoff(now: Date) {
  return addMilliseconds(now, -CONTACT_PERIOD_MS);
}

function buildLocalTimeExpression(instant: Sql, timezone: Sql) {
  return sql`to_char(${instant} AT TIME ZONE ${timezone}, 'YYYY-MM-DD"T"HH24:MI')`;
}

/** SQL for an `EventSummaryRow` as JSON; null when an outer join found no event. */
export function buildEventSummaryJson(eventAlias: string, now: Date) {
  const event = raw(eventAlias);
  const timezone = sql`event_city.timezone`;
  return sql`(
    SELECT json_build_object(
      'id', ${event}.id, 'title', ${event}.title, 'categoryId', ${event}.category_id, 'coverId', ${event}.cover_id,
      'startLocal', ${buildLocalTimeExpression(sql`${event}.start_at`, timezone)},
      'endLocal', ${buildLocalTimeExpression(sql`${event}.end_at`, timezone)},
      'utcOffsetMinutes',
      (date_part('epoch', (${now}::timestamptz AT TIME ZONE ${timezone}) - ${now}::timestamptz) / 60)::int)
      FROM cities event_city WHERE event_city.id = ${event}.city_id)`;
}

export function mapEventSummary(
  mediaUrls: MediaUrls,
  {coverId, ...summary}: EventSummaryRow,
): EventSummary {
  return {...summary, cover: mediaUrls.signOptionalImage(coverId)};
}

export function mapSharedEvent(
  mediaUrls: MediaUrls,
  {event, viewerIntent, intent, note}: SharedEventRow,
): SharedEvent {
  return {...mapEventSummary(mediaUrls, event), viewerIntent, intent, note};
}

/**
 * Lists the approved events ending after `endsAfter` that `viewerId` shares with each of `userIds`:
 * upcoming ones first, then those with the same intent, then the earliest.
 */
export function listSharedEventRows(
  queryable: Queryable,
  {
    viewerId,
    userIds,
    endsAfter,
    now,
  }: {viewerId: string; userIds: string[]; endsAfter: Date; now: Date},
) {
  // Without MATERIALIZED, the generic plan reads every attendee of each of the viewer's events.
  return queryable.queryRows<SharedEventRow>(sql`
    WITH other AS MATERIALIZED (SELECT user_id, event_id, intent FROM attendances WHERE user_id = ANY(${userIds}::uuid[]))
    SELECT other.user_id, own.intent AS viewer_intent, other.intent,
           (SELECT note FROM attendances WHERE event_id = other.event_id AND user_id = other.user_id),
           ${buildEventSummaryJson('event', now)} AS event
      FROM attendances own
      JOIN events event ON event.id = own.event_id AND event.status = 'approved' AND event.end_at > ${endsAfter}
      JOIN other ON other.event_id = own.event_id
     WHERE own.user_id = ${viewerId}
     ORDER BY event.end_at > ${now} DESC, own.intent = other.intent DESC, event.start_at, event.id`);
}

/** Returns, by user id, the one event to show beside each of `userIds`, however long ago it ended. */
export async function loadPrimarySharedEvents(
  {mediaUrls, getCurrentTime}: AppContext,
  queryable: Queryable,
  viewerId: string,
  userIds: string[],
) {
  const rows = await listSharedEventRows(queryable, {
    viewerId,
    userIds,
    endsAfter: new Date(0),
    now: getCurrentTime(),
  });
  // A later entry overwrites an earlier one, so reversing keeps each user's first row.
  return new Map(
    rows.reverse().map(row => [row.userId, mapSharedEvent(mediaUrls, row)]),
  );
}
