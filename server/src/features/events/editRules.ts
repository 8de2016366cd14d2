import {ApiError} from '@samewhere/contract';
import {createValidationError} from '../../infrastructure/errors';
import {
  assertNotCancelled,
  assertNotEnded,
  hasSameContent,
  hasSameLogistics,
} from './eventRules';
import type {EventContent, EventLogistics, StoredEvent} from './repository';

/** An `EventInput` whose local times have been converted. */
export interface EventSubmission {
  cityId: string;
  content: EventContent;
  logistics: EventLogistics;
}

export function matchesSubmission(
  event: StoredEvent,
  {cityId, content, logistics}: EventSubmission,
) {
  return (
    event.cityId === cityId &&
    hasSameContent(event.edit ?? event, content) &&
    hasSameLogistics(event, logistics)
  );
}

function assertApprovedEventEditable(
  event: StoredEvent,
  {cityId, logistics: {capacity}}: EventSubmission,
  now: Date,
) {
  assertNotEnded(event, now);
  if (cityId !== event.cityId) {
    throw createValidationError('cityId', 'cannot change after approval');
  }
  if (capacity !== null && capacity < event.attendeeCount) {
    throw new ApiError(
      'capacity_below_attendance',
      `capacity: must be at least attendeeCount=${event.attendeeCount}, received ${capacity}`,
      {field: 'capacity'},
    );
  }
}

/** Returns the event after its host's change. An event that already waits for review keeps its queue position. */
export function applySubmission(
  event: StoredEvent,
  submission: EventSubmission,
  now: Date,
): StoredEvent {
  assertNotCancelled(event);
  const {cityId, content, logistics} = submission;
  const changedEvent = {
    ...event,
    ...logistics,
    revision: event.revision + (matchesSubmission(event, submission) ? 0 : 1),
    reviewRequestedAt: event.reviewRequestedAt ?? now.toISOString(),
  };
  if (event.status !== 'approved') {
    return {
      ...changedEvent,
      ...content,
      cityId,
      status: 'pending',
      rejectReason: null,
    };
  }
  assertApprovedEventEditable(event, submission, now);
  return hasSameContent(event, content)
    ? {...changedEvent, edit: null, reviewRequestedAt: null}
    : {...changedEvent, edit: {...content, rejectReason: null}};
}
