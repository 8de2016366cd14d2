import {EVENT_LIMITS, type EventListItem} from '@samewhere/contract';
import {addDays} from 'date-fns/addDays';

export type EventState =
  'pending' | 'rejected' | 'cancelled' | 'ended' | 'full' | 'open';

type StateFields = Pick<
  EventListItem,
  'status' | 'endAt' | 'capacity' | 'attendeeCount'
>;

const MAX_SCARCE_SPOT_COUNT = 15;
const MAX_SCARCE_SPOT_SHARE = 0.5;

export function getEventState(
  {status, endAt, capacity, attendeeCount}: StateFields,
  now = new Date(),
): EventState {
  if (status !== 'approved') {
    return status;
  }
  if (new Date(endAt) <= now) {
    return 'ended';
  }
  return capacity !== null && attendeeCount >= capacity ? 'full' : 'open';
}

/** Whether the event is approved and has not ended. */
export function isEventLive(event: StateFields) {
  return ['open', 'full'].includes(getEventState(event));
}

export function canEditEvent(event: EventListItem, userId: string) {
  return (
    event.hostId === userId &&
    !['cancelled', 'ended'].includes(getEventState(event))
  );
}

export function canListAttendees(
  {status, endAt, viewerAttendance}: EventListItem,
  now = new Date(),
) {
  return (
    status === 'approved' &&
    viewerAttendance !== null &&
    addDays(endAt, EVENT_LIMITS.contactPeriodDays) > now
  );
}

/** Returns the number of free spots once they are running out, otherwise null. */
export function getScarceSpotCount({capacity, attendeeCount}: StateFields) {
  if (capacity === null) {
    return null;
  }
  const spotCount = capacity - attendeeCount;
  return spotCount <=
    Math.min(MAX_SCARCE_SPOT_COUNT, capacity * MAX_SCARCE_SPOT_SHARE)
    ? spotCount
    : null;
}
