import type {EventFormValues} from './formValues';

const DEFAULT_DURATION_MS = 2 * 60 * 60 * 1000;

// Wall-clock arithmetic runs in UTC, where the phone's own clock changes cannot affect it.
const parseWallClock = (localTime: string) => Date.parse(`${localTime}Z`);

/** Returns the end that keeps the event's duration when its start moves to `nextStartLocal`. */
export function shiftEndTime(
  {startLocal, endLocal}: Pick<EventFormValues, 'startLocal' | 'endLocal'>,
  nextStartLocal: string,
) {
  const durationMs = parseWallClock(endLocal) - parseWallClock(startLocal);
  return new Date(
    parseWallClock(nextStartLocal) +
      (durationMs > 0 ? durationMs : DEFAULT_DURATION_MS),
  )
    .toISOString()
    .slice(0, 16);
}
