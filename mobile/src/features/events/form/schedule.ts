import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {shiftLocalTime} from '../../../formatting';
import type {EventFormValues} from './formValues';

const DEFAULT_DURATION_MINUTES = 120;

/** Returns the end that keeps the event's duration when its start moves to `nextStartLocal`. */
export function shiftEndTime(
  {startLocal, endLocal}: Pick<EventFormValues, 'startLocal' | 'endLocal'>,
  nextStartLocal: string,
) {
  const durationMinutes = differenceInMinutes(`${endLocal}Z`, `${startLocal}Z`);
  return shiftLocalTime(
    nextStartLocal,
    durationMinutes > 0 ? durationMinutes : DEFAULT_DURATION_MINUTES,
  );
}
