import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {format} from 'date-fns/format';
import {
  formatDayAndMonth,
  formatWeekdayAndDate,
  MAX_WEEKDAY_DISTANCE,
} from './calendarDays';
import {formatCount} from './counts';

/** An ISO 8601 string, epoch milliseconds or a Date. Instants are shown in the phone's time zone. */
export type Instant = string | number | Date;

/** "09:40" */
export function formatTime(instant: Instant) {
  return format(instant, 'HH:mm');
}

/** "11 May", "11 May 2026" */
export function formatDate(instant: Instant, now: Instant = Date.now()) {
  return formatDayAndMonth(new Date(instant), new Date(now));
}

/** "09:40" today, "Mon" in the past week, otherwise "11 May". */
export function formatListTimestamp(
  instant: Instant,
  now: Instant = Date.now(),
) {
  const elapsedDays = differenceInCalendarDays(now, instant);
  if (elapsedDays <= 0) {
    return formatTime(instant);
  }
  return elapsedDays <= MAX_WEEKDAY_DISTANCE
    ? format(instant, 'EEE')
    : formatDate(instant, now);
}

/** "Today", "Yesterday", "Tue 11 May" */
export function formatDayDivider(instant: Instant, now: Instant = Date.now()) {
  const elapsedDays = differenceInCalendarDays(now, instant);
  return (
    ['Today', 'Yesterday'][elapsedDays] ??
    formatWeekdayAndDate(new Date(instant), new Date(now))
  );
}

/** "just now", "5 minutes ago", "2 hours ago", "3 days ago", then "on 11 May". A future `instant` (clock skew) is "just now". */
export function formatRelativeTime(
  instant: Instant,
  now: Instant = Date.now(),
) {
  const minutes = differenceInMinutes(now, instant);
  const hours = Math.floor(minutes / 60);
  const days = Math.floor(hours / 24);
  if (minutes < 1) {
    return 'just now';
  }
  if (hours < 1) {
    return `${formatCount(minutes, 'minute')} ago`;
  }
  if (days < 1) {
    return `${formatCount(hours, 'hour')} ago`;
  }
  return days <= MAX_WEEKDAY_DISTANCE
    ? `${formatCount(days, 'day')} ago`
    : `on ${formatDate(instant, now)}`;
}
