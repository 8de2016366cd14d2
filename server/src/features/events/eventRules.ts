import {ApiError} from '@samewhere/contract';
import type {EventContent, EventLogistics, StoredEvent} from './repository';

const CONTENT_FIELDS = [
  'title',
  'categoryId',
  'description',
  'coverId',
] as const;
const LOGISTICS_FIELDS = ['startAt', 'endAt', 'venue', 'capacity'] as const;

export function hasSameContent(first: EventContent, second: EventContent) {
  return CONTENT_FIELDS.every(field => first[field] === second[field]);
}

export function hasSameLogistics(
  first: EventLogistics,
  second: EventLogistics,
) {
  return LOGISTICS_FIELDS.every(field => first[field] === second[field]);
}

/** An event and its edit count as one attachment of each upload. */
export function listCoverIds({coverId, edit}: StoredEvent) {
  return [coverId, edit?.coverId];
}

export function listUnusedCoverIds(previous: StoredEvent, next: StoredEvent) {
  return listCoverIds(previous).filter(id => !listCoverIds(next).includes(id));
}

export function assertNotCancelled({
  id,
  status,
}: Pick<StoredEvent, 'id' | 'status'>) {
  if (status === 'cancelled') {
    throw new ApiError('event_cancelled', `eventId=${id} is cancelled`);
  }
}

export function assertNotEnded(
  {id, endAt}: Pick<StoredEvent, 'id' | 'endAt'>,
  now: Date,
) {
  if (new Date(endAt) <= now) {
    throw new ApiError('event_ended', `eventId=${id} ended at ${endAt}`);
  }
}
