import {format} from 'date-fns/format';
import {isSameYear} from 'date-fns/isSameYear';

/** A weekday name identifies a date only within this many days of today. */
export const MAX_WEEKDAY_DISTANCE = 6;

/** "13 May", with the year when it differs from that of `today`. */
export function formatDayAndMonth(day: Date, today: Date) {
  return format(day, isSameYear(day, today) ? 'd MMM' : 'd MMM yyyy');
}

/** "Thu 13 May", with the year when it differs from that of `today`. */
export function formatWeekdayAndDate(day: Date, today: Date) {
  return `${format(day, 'EEE')} ${formatDayAndMonth(day, today)}`;
}
