import type {SharedEvent} from '@samewhere/contract';
import {getCityLocalTime, shiftLocalTime} from '../../../formatting';

const DEFAULT_LEAD_MINUTES = 15;

/** The wall-clock time in the shared event's city, or on this phone when there is no such event. */
export function getCurrentLocalTime(
  sharedEvent: SharedEvent | null,
  now = new Date(),
) {
  return getCityLocalTime(
    sharedEvent?.utcOffsetMinutes ?? -now.getTimezoneOffset(),
    now,
  );
}

/** Shortly before the event starts or, when that has passed, a full hour at least 30 minutes ahead. */
export function getDefaultPlanTime(
  sharedEvent: SharedEvent | null,
  now = new Date(),
) {
  const currentTime = getCurrentLocalTime(sharedEvent, now);
  const timeBeforeStart =
    sharedEvent &&
    shiftLocalTime(sharedEvent.startLocal, -DEFAULT_LEAD_MINUTES);
  return timeBeforeStart && timeBeforeStart > currentTime
    ? timeBeforeStart
    : `${shiftLocalTime(currentTime, 90).slice(0, 13)}:00`;
}
