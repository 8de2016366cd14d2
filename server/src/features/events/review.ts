import {ApiError} from '@samewhere/contract';
import sql from 'sql-template-tag';
import type {AppContext} from '../../infrastructure/context';
import type {Transaction} from '../../infrastructure/database/database';
import {recordModerationAction} from '../moderation/actionLog';
import {createNotifications} from '../notifications/createNotifications';
import {lockActiveUser} from '../profiles/userLocks';
import {invalidateAdminQueue} from '../safety/admin/queueInvalidation';
import {renameEventTribe} from '../tribes/lifecycle';
import {createTribe} from '../tribes/membership';
import {deleteUploads} from '../uploads/service';
import {invalidateEventForParticipants} from './audience';
import {
  assertNotCancelled,
  assertNotEnded,
  listUnusedCoverIds,
} from './eventRules';
import {lockEvent, saveEvent} from './repository';
import {createEventNotFoundError} from './visibility';

interface ReviewRequest {
  adminId: string;
  eventId: string;
  /** The revision that the admin saw. */
  revision?: number;
}

type ReviewedEvent = Awaited<ReturnType<typeof lockEventForReview>>;

/** Of two simultaneous reviews, the second waits for the lock and is then refused. */
async function lockEventForReview(
  transaction: Transaction,
  {eventId, revision}: ReviewRequest,
) {
  const event = await lockEvent(transaction, eventId);
  if (!event) {
    throw createEventNotFoundError(eventId);
  }
  assertNotCancelled(event);
  if (!event.reviewRequestedAt || !event.hostId) {
    throw new ApiError(
      'already_reviewed',
      `eventId=${eventId} is not waiting for review`,
    );
  }
  if (revision !== undefined && revision !== event.revision) {
    throw new ApiError(
      'changed_since_viewed',
      `eventId=${eventId} is at revision=${event.revision}, received ${revision}`,
    );
  }
  return {...event, hostId: event.hostId};
}

/** Keeps a suspension or deletion of the host from overlapping the approval that makes them a tribe owner. */
async function lockHost(transaction: Transaction, eventId: string) {
  const event = await transaction.queryOptionalRow<{hostId: string | null}>(
    sql`SELECT host_id FROM events WHERE id = ${eventId}`,
  );
  if (event?.hostId) {
    await lockActiveUser(transaction, event.hostId);
  }
}

async function recordDecision(
  context: AppContext,
  transaction: Transaction,
  event: ReviewedEvent,
  {adminId, reason}: {adminId: string; reason?: string},
) {
  const {title} = event.edit ?? event;
  await recordModerationAction(context, transaction, {
    action: reason ? 'reject_event' : 'approve_event',
    actorId: adminId,
    targetUserId: event.hostId,
    detail: reason ? `${title}: ${reason}` : title,
  });
  await createNotifications(context, transaction, {
    userIds: [event.hostId],
    type: reason ? 'event_rejected' : 'event_approved',
    variant: event.edit ? 'edit' : undefined,
    refId: event.id,
  });
  await invalidateAdminQueue(context, transaction);
}

/** Publishes a pending event and creates its tribe, or publishes the pending edit of an approved event. */
export function approveEvent(context: AppContext, request: ReviewRequest) {
  return context.database.runTransaction(async transaction => {
    await lockHost(transaction, request.eventId);
    const event = await lockEventForReview(transaction, request);
    assertNotEnded(event, context.getCurrentTime());
    const approvedEvent: ReviewedEvent = {
      ...event,
      ...event.edit,
      status: 'approved',
      edit: null,
      reviewRequestedAt: null,
    };
    await saveEvent(transaction, approvedEvent);
    if (event.edit) {
      await renameEventTribe(context, transaction, {
        eventId: event.id,
        name: approvedEvent.title,
      });
      await deleteUploads(
        transaction,
        listUnusedCoverIds(event, approvedEvent),
      );
    } else {
      await createTribe(context, transaction, {
        kind: 'event',
        name: event.title,
        eventId: event.id,
        cityId: event.cityId,
        visibility: 'open',
        ownerId: event.hostId,
      });
    }
    await recordDecision(context, transaction, event, request);
    await invalidateEventForParticipants(context, transaction, event.id);
  });
}

/** Rejects a pending event, or the pending edit of an approved event, which stays as it is. */
export function rejectEvent(
  context: AppContext,
  request: ReviewRequest & {reason: string},
) {
  const rejectReason = request.reason;
  return context.database.runTransaction(async transaction => {
    const event = await lockEventForReview(transaction, request);
    await saveEvent(transaction, {
      ...event,
      ...(event.edit
        ? {edit: {...event.edit, rejectReason}}
        : {status: 'rejected', rejectReason}),
      reviewRequestedAt: null,
    });
    await recordDecision(context, transaction, event, request);
    transaction.runAfterCommit(() =>
      context.realtime.invalidateResources([event.hostId], ['events']),
    );
  });
}
