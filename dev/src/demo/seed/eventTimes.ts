import {DAY_MS, HOUR_MS} from '@samewhere/server/infrastructure/durations';
import type {DemoEvent} from '../content/types';

const MIN_REMAINING_MS = 2 * HOUR_MS;

/** The Swedish locale formats as `YYYY-MM-DD HH:mm`. */
const LISBON_TIME_FORMAT = new Intl.DateTimeFormat('sv-SE', {
  timeZone: 'Europe/Lisbon',
  dateStyle: 'short',
  timeStyle: 'short',
});

// Wall-clock times are computed as if they were UTC, where no clock change interferes.
const formatWallClock = (timeMs: number) =>
  new Date(timeMs).toISOString().slice(0, 16);

/** An event of today that is over, or nearly over, at `now` moves to tomorrow. */
export function computeEventTimes(
  {dayOffset, startTime, durationHours}: DemoEvent,
  now: Date,
) {
  const [date, time] = LISBON_TIME_FORMAT.format(now).split(' ');
  const startMs = Date.parse(`${date}T${startTime}Z`) + dayOffset * DAY_MS;
  const endMs = startMs + durationHours * HOUR_MS;
  const remainingMs = endMs - Date.parse(`${date}T${time}Z`);
  const delayMs =
    dayOffset === 0 && remainingMs < MIN_REMAINING_MS ? DAY_MS : 0;
  return {
    startLocal: formatWallClock(startMs + delayMs),
    endLocal: formatWallClock(endMs + delayMs),
  };
}
