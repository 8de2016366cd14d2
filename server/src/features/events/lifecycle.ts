import sql from 'sql-template-tag';
import type {AppContext} from '../../infrastructure/context';
import type {Transaction} from '../../infrastructure/database/database';
import {createNotifications} from '../notifications/createNotifications';
import {invalidateAdminQueue} from '../safety/admin/queueInvalidation';
import {deleteUploads} from '../uploads/service';
import {deleteAttendance} from './leaving';
import {invalidateEventForParticipants} from './audience';
import {listCoverIds, listUnusedCoverIds} from './eventRules';
import {lockEvent, saveEvent, type StoredEvent} from './repository';

/** Saves `event` without its edit, and takes it out of the review queue. */
async function withdrawFromReview(
  context: AppContext,
  transaction: Transaction,
  event: StoredEvent,
) {
  const nextEvent = {...event, edit: null, reviewRequestedAt: null};
  await saveEvent(transaction, nextEvent);
  await deleteUploads(transaction, listUnusedCoverIds(event, nextEvent));
  if (event.reviewRequestedAt) {
    await invalidateAdminQueue(context, transaction);
  }
}

/** Cancels the event and notifies its attendees, and its host unless `isByHost`. The tribe stays. Idempotent. */
export async function cancelEvent(
  context: AppContext,
  transaction: Transaction,
  eventId: string,
  {isByHost = false} = {},
) {
  const event = await lockEvent(transaction, eventId);
  if (!event || event.status === 'cancelled') {
    return;
  }
  await withdrawFromReview(context, transaction, {
    ...event,
    status: 'cancelled',
    rejectReason: null,
  });
  const userIds = await invalidateEventForParticipants(
    context,
    transaction,
    eventId,
  );
  await createNotifications(context, transaction, {
    userIds: userIds.filter(userId => !isByHost || userId !== event.hostId),
    type: 'event_cancelled',
    refId: eventId,
  });
}

/** Deletes an event that was never public, cancels an upcoming one and keeps a past one. */
async function detachHost(
  context: AppContext,
  transaction: Transaction,
  event: StoredEvent,
) {
  if (!event.tribeId && event.attendeeCount === 0) {
    await transaction.execute(sql`DELETE FROM events WHERE id = ${event.id}`);
    await deleteUploads(transaction, listCoverIds(event));
    await invalidateAdminQueue(context, transaction);
  } else if (new Date(event.endAt) > context.getCurrentTime()) {
    await cancelEvent(context, transaction, event.id, {isByHost: true});
  } else {
    await withdrawFromReview(context, transaction, event);
  }
}

/** The events' part of account deletion. The caller holds the user lock. */
export async function removeUserFromEvents(
  context: AppContext,
  transaction: Transaction,
  userId: string,
) {
  const rows = await transaction.queryRows<{
    eventId: string;
    hostId: string | null;
  }>(sql`
    SELECT id AS event_id, host_id FROM events
     WHERE id = ANY(ARRAY(SELECT event_id FROM attendances WHERE user_id = ${userId}
                          UNION SELECT id FROM events WHERE host_id = ${userId}))
     ORDER BY id FOR NO KEY UPDATE`);
  for (const {eventId, hostId} of rows) {
    await deleteAttendance(context, transaction, {eventId, userId});
    const hostedEvent =
      hostId === userId && (await lockEvent(transaction, eventId));
    if (hostedEvent) {
      await detachHost(context, transaction, hostedEvent);
    }
  }
}
