import {ApiError, type AttendanceInput, type Intent} from '@samewhere/contract';
import sql from 'sql-template-tag';
import type {AppContext} from '../../infrastructure/context';
import type {Transaction} from '../../infrastructure/database/database';
import {syncGroupRequest} from '../groups/placement';
import {buildVisibilityCondition} from '../safety/visibility';
import {addTribeMember} from '../tribes/membership';
import {assertNotCancelled, assertNotEnded} from './eventRules';
import {EVENT_TRIBE_ID, lockActiveUser, type StoredEvent} from './repository';
import {createEventNotFoundError} from './visibility';

interface AttendanceKey {
  eventId: string;
  userId: string;
}

interface JoinableEvent extends Pick<
  StoredEvent,
  'id' | 'status' | 'endAt' | 'capacity' | 'attendeeCount' | 'tribeId'
> {
  previousIntent: Intent | null;
  isHostVisible: boolean;
}

/**
 * Locks and reads in one statement, to hold the event lock briefly. Its subqueries see the data from
 * before the wait; `previousIntent` is still current, because the user lock is taken first.
 */
async function lockEventForAttendance(
  transaction: Transaction,
  {eventId, userId}: AttendanceKey,
) {
  await lockActiveUser(transaction, userId);
  return transaction.queryOptionalRow<JoinableEvent>(sql`
    SELECT id, status, end_at, capacity, attendee_count, ${EVENT_TRIBE_ID} AS tribe_id,
           (SELECT intent FROM attendances WHERE event_id = event.id AND user_id = ${userId}) AS previous_intent,
           ${buildVisibilityCondition(userId, sql`event.host_id`)} AS is_host_visible
      FROM events event WHERE id = ${eventId} FOR NO KEY UPDATE`);
}

function assertHasCapacity({id, capacity, attendeeCount}: JoinableEvent) {
  if (capacity !== null && attendeeCount >= capacity) {
    throw new ApiError(
      'event_full',
      `eventId=${id} has reached capacity=${capacity}`,
    );
  }
}

/** Joins the event and its tribe, or changes the intent and note of an existing attendance. */
export function joinEvent(
  context: AppContext,
  key: AttendanceKey,
  {intent, note}: AttendanceInput,
) {
  const {eventId, userId} = key;
  return context.database.runTransaction(async transaction => {
    const event = await lockEventForAttendance(transaction, key);
    // Only approval creates the tribe, so an event without one was never public.
    if (!event?.tribeId || !(event.isHostVisible || event.previousIntent)) {
      throw createEventNotFoundError(eventId);
    }
    assertNotCancelled(event);
    const {previousIntent, tribeId} = event;
    if (previousIntent) {
      await transaction.execute(sql`
        UPDATE attendances SET intent = ${intent}, note = ${note} WHERE event_id = ${eventId} AND user_id = ${userId}`);
    } else {
      const now = context.getCurrentTime();
      assertNotEnded(event, now);
      assertHasCapacity(event);
      await transaction.execute(sql`
        WITH attendance AS (INSERT INTO attendances (event_id, user_id, intent, note, joined_at)
                            VALUES (${eventId}, ${userId}, ${intent}, ${note}, ${now}))
        UPDATE events SET attendee_count = attendee_count + 1 WHERE id = ${eventId}`);
      // A ban or a closed tribe keeps the user out of the tribe, not out of the event.
      await addTribeMember(context, transaction, {tribeId, userId});
    }
    await syncGroupRequest(context, transaction, {
      ...key,
      previousIntent,
      intent,
    });
  });
}

/** Deletes the attendance, if there is one. The caller holds the user and event locks. */
export async function deleteAttendance(
  context: AppContext,
  transaction: Transaction,
  key: AttendanceKey,
) {
  const attendance = await transaction.queryOptionalRow<{intent: Intent}>(sql`
    WITH attendance AS (DELETE FROM attendances WHERE event_id = ${key.eventId} AND user_id = ${key.userId}
                        RETURNING event_id, intent)
    UPDATE events SET attendee_count = attendee_count - 1 FROM attendance WHERE id = attendance.event_id
    RETURNING attendance.intent`);
  if (attendance) {
    await syncGroupRequest(context, transaction, {
      ...key,
      previousIntent: attendance.intent,
      intent: null,
    });
  }
}

export function leaveEvent(context: AppContext, key: AttendanceKey) {
  return context.database.runTransaction(async transaction => {
    await lockEventForAttendance(transaction, key);
    await deleteAttendance(context, transaction, key);
  });
}
