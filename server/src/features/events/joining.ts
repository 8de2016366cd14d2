import {ApiError, type AttendanceInput, type Intent} from '@samewhere/contract';
import sql from 'sql-template-tag';
import type {AppContext} from '../../infrastructure/context';
import type {Transaction} from '../../infrastructure/database/database';
import {syncGroupRequests} from '../groups/placement';
import {lockJoinableTribes} from '../groups/repository';
import {lockActiveUsers} from '../profiles/userLocks';
import {
  buildVisibilityCondition,
  createUserUnavailableError,
} from '../safety/visibility';
import {addTribeMembers} from '../tribes/membership';
import {assertNotCancelled, assertNotEnded} from './eventRules';
import {lockEvent, type StoredEvent} from './repository';
import {createEventNotFoundError} from './visibility';

export interface JoinRequest extends AttendanceInput {
  userId: string;
}

interface JoinCandidate extends JoinRequest {
  previousIntent: Intent | null;
  isHostVisible: boolean;
}

function buildRequestTable(requests: JoinRequest[]) {
  return sql`unnest(${requests.map(({userId}) => userId)}::uuid[], ${requests.map(({intent}) => intent)}::intent[],
                    ${requests.map(({note}) => note)}::text[]) WITH ORDINALITY request (user_id, intent, note)`;
}

function listCandidates(
  transaction: Transaction,
  event: StoredEvent,
  requests: JoinRequest[],
) {
  return transaction.queryRows<JoinCandidate>(sql`
    SELECT user_id, intent, note,
           (SELECT intent FROM attendances WHERE event_id = ${event.id} AND user_id = request.user_id) AS previous_intent,
           ${buildVisibilityCondition(sql`request.user_id`, sql`${event.hostId}::uuid`)} AS is_host_visible
      FROM ${buildRequestTable(requests)} ORDER BY ordinality`);
}

function assertJoinable(
  event: StoredEvent,
  {isHostVisible}: JoinCandidate,
  now: Date,
) {
  if (!isHostVisible) {
    throw createEventNotFoundError(event.id);
  }
  assertNotEnded(event, now);
  if (event.capacity !== null && event.attendeeCount >= event.capacity) {
    throw new ApiError(
      'event_full',
      `eventId=${event.id} has reached capacity=${event.capacity}`,
    );
  }
}

/** Gives out the free spots in order of arrival. An existing attendee needs none. */
function admitCandidates(
  event: StoredEvent,
  candidates: JoinCandidate[],
  activeUserIds: string[],
  now: Date,
) {
  const refusalByUserId = new Map<string, ApiError>();
  let {attendeeCount} = event;
  for (const candidate of candidates) {
    try {
      if (!activeUserIds.includes(candidate.userId)) {
        throw createUserUnavailableError(candidate.userId);
      }
      if (!candidate.previousIntent) {
        assertJoinable({...event, attendeeCount}, candidate, now);
        attendeeCount++;
      }
    } catch (refusal) {
      if (!(refusal instanceof ApiError)) {
        throw refusal;
      }
      refusalByUserId.set(candidate.userId, refusal);
    }
  }
  const admitted = candidates.filter(
    ({userId}) => !refusalByUserId.has(userId),
  );
  return {admitted, attendeeCount, refusalByUserId};
}

/**
 * Adds each user to the event and its tribe, or changes the intent and note of their attendance.
 * Takes at most one request per user, and returns the refusals by user id.
 */
export function commitJoinRequests(
  context: AppContext,
  eventId: string,
  requests: JoinRequest[],
) {
  return context.database.runTransaction(async transaction => {
    const activeUserIds = await lockActiveUsers(
      transaction,
      requests.map(({userId}) => userId),
    );
    const event = await lockEvent(transaction, eventId);
    // Only approval creates the tribe, so an event without one was never public.
    if (!event?.tribeId) {
      throw createEventNotFoundError(eventId);
    }
    assertNotCancelled(event);
    const now = context.getCurrentTime();
    const candidates = await listCandidates(transaction, event, requests);
    const {admitted, attendeeCount, refusalByUserId} = admitCandidates(
      event,
      candidates,
      activeUserIds,
      now,
    );
    await transaction.execute(sql`
      WITH attendance AS (
        INSERT INTO attendances (event_id, user_id, intent, note, joined_at)
        SELECT ${eventId}, user_id, intent, note, ${now} FROM ${buildRequestTable(admitted)}
            ON CONFLICT (event_id, user_id) DO UPDATE SET intent = excluded.intent, note = excluded.note)
      UPDATE events SET attendee_count = ${attendeeCount} WHERE id = ${eventId}`);
    const userIds = admitted
      .filter(({previousIntent}) => !previousIntent)
      .map(({userId}) => userId);
    await lockJoinableTribes(transaction, eventId);
    // A ban or a closed tribe keeps a user out of the tribe, not out of the event.
    await addTribeMembers(context, transaction, {
      tribeId: event.tribeId,
      userIds,
    });
    await syncGroupRequests(context, transaction, eventId, admitted);
    return refusalByUserId;
  });
}
