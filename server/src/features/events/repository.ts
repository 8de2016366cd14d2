import type {CategoryId, EventStatus} from '@samewhere/contract';
import sql from 'sql-template-tag';
import type {Transaction} from '../../infrastructure/database/database';

/** The fields that an admin reviews. */
export interface EventContent {
  title: string;
  categoryId: CategoryId;
  description: string;
  coverId: string | null;
}

/** The fields that change without a review once the event is approved. */
export interface EventLogistics {
  startAt: string;
  endAt: string;
  venue: string;
  capacity: number | null;
}

export interface StoredEdit extends EventContent {
  rejectReason: string | null;
}

export interface StoredEvent extends EventContent, EventLogistics {
  id: string;
  hostId: string | null;
  cityId: string;
  status: EventStatus;
  rejectReason: string | null;
  attendeeCount: number;
  revision: number;
  reviewRequestedAt: string | null;
  tribeId: string | null;
  edit: StoredEdit | null;
}

export interface AttendanceKey {
  eventId: string;
  userId: string;
}

// Both expressions expect the `events` table under the alias `event`.
export const EVENT_TRIBE_ID = sql`(SELECT id FROM tribes WHERE event_id = event.id AND kind = 'event')`;
export const EVENT_EDIT_JSON = sql`(
  SELECT json_build_object('title', title, 'categoryId', category_id, 'description', description,
                           'coverId', cover_id, 'rejectReason', reject_reason)
    FROM event_edits WHERE event_id = event.id)`;

export async function lockEvent(transaction: Transaction, eventId: string) {
  await transaction.execute(
    sql`SELECT FROM events WHERE id = ${eventId} FOR NO KEY UPDATE`,
  );
  // A second statement, because subqueries of the first would use the snapshot from before the wait.
  return transaction.queryOptionalRow<StoredEvent>(sql`
    SELECT id, host_id, city_id, title, category_id, description, cover_id, start_at, end_at, venue, capacity,
           status, reject_reason, attendee_count, revision, review_requested_at,
           ${EVENT_TRIBE_ID} AS tribe_id, ${EVENT_EDIT_JSON} AS edit
      FROM events event WHERE id = ${eventId}`);
}

export async function insertEvent(
  transaction: Transaction,
  event: EventContent &
    EventLogistics & {hostId: string; cityId: string; clientEventId?: string},
  now: Date,
) {
  const {id} = await transaction.queryRow<{id: string}>(sql`
    INSERT INTO events (host_id, client_event_id, city_id, title, category_id, description, cover_id,
                        start_at, end_at, venue, capacity, review_requested_at, created_at)
    VALUES (${event.hostId}, ${event.clientEventId}, ${event.cityId}, ${event.title}, ${event.categoryId},
            ${event.description}, ${event.coverId}, ${event.startAt}, ${event.endAt}, ${event.venue},
            ${event.capacity}, ${now}, ${now})
    RETURNING id`);
  return id;
}

/** Writes back an event that was read with `lockEvent`, together with its edit. */
export async function saveEvent(
  transaction: Transaction,
  {id, edit, ...event}: StoredEvent,
) {
  await transaction.execute(sql`
    UPDATE events
       SET city_id = ${event.cityId}, title = ${event.title}, category_id = ${event.categoryId},
           description = ${event.description}, cover_id = ${event.coverId}, start_at = ${event.startAt},
           end_at = ${event.endAt}, venue = ${event.venue}, capacity = ${event.capacity}, status = ${event.status},
           reject_reason = ${event.rejectReason}, revision = ${event.revision},
           review_requested_at = ${event.reviewRequestedAt}
     WHERE id = ${id}`);
  await transaction.execute(
    sql`DELETE FROM event_edits WHERE event_id = ${id}`,
  );
  if (edit) {
    await transaction.execute(sql`
      INSERT INTO event_edits (event_id, title, category_id, description, cover_id, reject_reason)
      VALUES (${id}, ${edit.title}, ${edit.categoryId}, ${edit.description}, ${edit.coverId}, ${edit.rejectReason})`);
  }
}
