import {
  ApiError,
  EVENT_LIMITS,
  type EventInput,
  type NewEventInput,
} from '@samewhere/contract';
import sql from 'sql-template-tag';
import type {AppContext} from '../../infrastructure/context';
import type {Transaction} from '../../infrastructure/database/database';
import {createNotifications} from '../notifications/createNotifications';
import {lockActiveUser} from '../profiles/userLocks';
import {invalidateAdminQueue} from '../safety/admin/queueInvalidation';
import {attachUploads, COVER_RULE, replaceUploads} from '../uploads/service';
import {invalidateEventForParticipants} from './audience';
import {
  applySubmission,
  matchesSubmission,
  type EventSubmission,
} from './editRules';
import {assertNotEnded, hasSameLogistics, listCoverIds} from './eventRules';
import {cancelEvent} from './lifecycle';
import {convertEventTimes} from './localTimes';
import {
  insertEvent,
  lockEvent,
  saveEvent,
  type StoredEvent,
} from './repository';
import {
  buildReadableCondition,
  createEventNotFoundError,
  type EventViewer,
} from './visibility';

async function buildSubmission(
  context: AppContext,
  input: EventInput,
): Promise<EventSubmission> {
  const {
    cityId,
    title,
    categoryId,
    description,
    venue,
    coverId = null,
    capacity = null,
  } = input;
  const times = await convertEventTimes(
    context.database,
    input,
    context.getCurrentTime(),
  );
  return {
    cityId,
    content: {title, categoryId, description, coverId},
    logistics: {...times, venue, capacity},
  };
}

async function lockHostedEvent(
  transaction: Transaction,
  viewer: EventViewer,
  eventId: string,
) {
  await lockActiveUser(transaction, viewer.userId);
  const event = await lockEvent(transaction, eventId);
  if (event?.hostId === viewer.userId) {
    return event;
  }
  const readableCount = await transaction.execute(
    sql`SELECT FROM events event WHERE id = ${eventId} AND ${buildReadableCondition(viewer)}`,
  );
  throw readableCount > 0
    ? new ApiError('forbidden', `only the host may change eventId=${eventId}`)
    : createEventNotFoundError(eventId);
}

async function saveSubmission(
  context: AppContext,
  transaction: Transaction,
  {
    hostId,
    event,
    submission,
  }: {hostId: string; event: StoredEvent; submission: EventSubmission},
) {
  const nextEvent = applySubmission(
    event,
    submission,
    context.getCurrentTime(),
  );
  await replaceUploads(transaction, {
    ...COVER_RULE,
    ownerId: hostId,
    previousIds: listCoverIds(event),
    nextIds: listCoverIds(nextEvent),
  });
  await saveEvent(transaction, nextEvent);
  if (event.reviewRequestedAt || nextEvent.reviewRequestedAt) {
    await invalidateAdminQueue(context, transaction);
  }
  if (!hasSameLogistics(event, nextEvent)) {
    const userIds = await invalidateEventForParticipants(
      context,
      transaction,
      event.id,
    );
    await createNotifications(context, transaction, {
      userIds: userIds.filter(userId => userId !== hostId),
      type: 'event_changed',
      refId: event.id,
    });
  }
}

/** Finds the event that an earlier attempt of the same request created. */
async function lockEarlierAttempt(
  transaction: Transaction,
  hostId: string,
  clientEventId: string | undefined,
) {
  const row = await transaction.queryOptionalRow<{id: string}>(sql`
    SELECT id FROM events WHERE host_id = ${hostId} AND client_event_id = ${clientEventId} AND status <> 'cancelled'
     ORDER BY created_at DESC LIMIT 1`);
  return row && lockEvent(transaction, row.id);
}

async function assertBelowPendingLimit(
  transaction: Transaction,
  hostId: string,
  now: Date,
) {
  const pendingCount = await transaction.execute(
    sql`SELECT FROM events WHERE host_id = ${hostId} AND status = 'pending' AND end_at > ${now}`,
  );
  if (pendingCount >= EVENT_LIMITS.maxPendingEventsPerHost) {
    throw new ApiError(
      'limit_reached',
      `a host may have at most ${EVENT_LIMITS.maxPendingEventsPerHost} pending events`,
      {rule: 'pending_events'},
    );
  }
}

/** Submits an event for review and returns its id. */
export async function createEvent(
  context: AppContext,
  hostId: string,
  {clientEventId, ...input}: NewEventInput,
) {
  const submission = await buildSubmission(context, input);
  const {cityId, content, logistics} = submission;
  return context.database.runTransaction(async transaction => {
    await lockActiveUser(transaction, hostId);
    const event = await lockEarlierAttempt(transaction, hostId, clientEventId);
    if (event && matchesSubmission(event, submission)) {
      return event.id;
    }
    // The host corrected the form after losing a response. A reviewed event is never overwritten this way.
    if (event?.status === 'pending') {
      await saveSubmission(context, transaction, {hostId, event, submission});
      return event.id;
    }
    const now = context.getCurrentTime();
    await assertBelowPendingLimit(transaction, hostId, now);
    await attachUploads(transaction, {
      ...COVER_RULE,
      ownerId: hostId,
      uploadIds: [content.coverId],
    });
    await invalidateAdminQueue(context, transaction);
    return insertEvent(
      transaction,
      {...content, ...logistics, cityId, hostId, clientEventId},
      now,
    );
  });
}

export async function updateEvent(
  context: AppContext,
  viewer: EventViewer,
  eventId: string,
  input: EventInput,
) {
  const submission = await buildSubmission(context, input);
  await context.database.runTransaction(async transaction => {
    const event = await lockHostedEvent(transaction, viewer, eventId);
    await saveSubmission(context, transaction, {
      hostId: viewer.userId,
      event,
      submission,
    });
  });
}

export function cancelHostedEvent(
  context: AppContext,
  viewer: EventViewer,
  eventId: string,
) {
  return context.database.runTransaction(async transaction => {
    const event = await lockHostedEvent(transaction, viewer, eventId);
    if (event.status === 'approved') {
      assertNotEnded(event, context.getCurrentTime());
    }
    await cancelEvent(context, transaction, eventId, {isByHost: true});
  });
}
