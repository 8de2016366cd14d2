import type {EventSummary} from '@samewhere/contract';
import {addMinutes} from 'date-fns/addMinutes';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import {isolateBidi} from './bidi';
import {
  formatDayAndMonth,
  formatWeekdayAndDate,
  MAX_WEEKDAY_DISTANCE,
} from './calendarDays';
import {appendDetail} from './metadata';
import type {Instant} from './timestamps';

export type EventTimes = Pick<
  EventSummary,
  'startLocal' | 'endLocal' | 'utcOffsetMinutes'
>;
type EventStart = Omit<EventTimes, 'endLocal'>;
type EventRange = Omit<EventTimes, 'utcOffsetMinutes'>;

/** Returns the city's wall-clock time at `now`, in the format of `startLocal`. */
export function getCityLocalTime(
  utcOffsetMinutes: number,
  now: Instant = Date.now(),
) {
  return addMinutes(now, utcOffsetMinutes).toISOString().slice(0, 16);
}

/** Adds to a wall-clock time in UTC, where the phone's own clock changes cannot affect it. */
export function shiftLocalTime(localTime: string, minuteCount: number) {
  return addMinutes(`${localTime}Z`, minuteCount).toISOString().slice(0, 16);
}

// Only the date is parsed, at noon: the city's time of day may not exist in the phone's zone (a daylight-saving gap).
function parseLocalDay(localTime: string) {
  return parseISO(`${localTime.slice(0, 10)}T12:00`);
}

function describeStartDay(event: EventStart, now?: Instant) {
  const day = parseLocalDay(event.startLocal);
  const today = parseLocalDay(getCityLocalTime(event.utcOffsetMinutes, now));
  const dayOffset = differenceInCalendarDays(day, today);
  const relativeName = ['Yesterday', 'Today', 'Tomorrow'][dayOffset + 1];
  return {day, today, dayOffset, relativeName};
}

/** "19:30" from "2027-05-13T19:30". */
export function formatLocalTime(localTime: string) {
  return localTime.slice(11, 16);
}

/** "Thu 13 May 2027" from "2027-05-13" or "2027-05-13T19:30"; `pattern` is a date-fns date pattern. */
export function formatLocalDate(localTime: string, pattern = 'EEE d MMM yyyy') {
  return format(parseLocalDay(localTime), pattern);
}

export function getEventPhase(event: EventTimes, now?: Instant) {
  const cityTime = getCityLocalTime(event.utcOffsetMinutes, now);
  if (cityTime < event.startLocal) {
    return 'upcoming';
  }
  return cityTime < event.endLocal ? 'running' : 'ended';
}

/** True from 24 wall-clock hours up; an event that only runs past midnight is not multi-day. */
function isMultiDayEvent({startLocal, endLocal}: EventRange) {
  const dayCount = differenceInCalendarDays(
    parseLocalDay(endLocal),
    parseLocalDay(startLocal),
  );
  return (
    dayCount > 1 ||
    (dayCount === 1 && formatLocalTime(endLocal) >= formatLocalTime(startLocal))
  );
}

/** "Today", "Sat" in the next six days, otherwise "20 May". */
export function formatEventDay(event: EventStart, now?: Instant) {
  const {day, today, dayOffset} = describeStartDay(event, now);
  if (dayOffset === 0) {
    return 'Today';
  }
  return dayOffset > 0 && dayOffset <= MAX_WEEKDAY_DISTANCE
    ? format(day, 'EEE')
    : formatDayAndMonth(day, today);
}

/** "Today 19:30", "Sat 06:00" in the next six days, otherwise "Thu 20 May, 21:00". */
export function formatEventStart(event: EventStart, now?: Instant) {
  const {day, today, dayOffset} = describeStartDay(event, now);
  const time = formatLocalTime(event.startLocal);
  return dayOffset >= 0 && dayOffset <= MAX_WEEKDAY_DISTANCE
    ? `${formatEventDay(event, now)} ${time}`
    : `${formatWeekdayAndDate(day, today)}, ${time}`;
}

/** "Rooftop Jazz at Dusk · Sat 19:30". */
export function formatEventTitleAndStart(event: EventStart & {title: string}) {
  return appendDetail(isolateBidi(event.title), formatEventStart(event));
}

/** "Today, 13 May", "Sat, 15 May", or "Fri 14 May – Sun 16 May" for a multi-day event. */
export function formatEventDate(event: EventTimes, now?: Instant) {
  const {day, today, relativeName} = describeStartDay(event, now);
  if (isMultiDayEvent(event)) {
    const endDay = parseLocalDay(event.endLocal);
    return `${formatWeekdayAndDate(day, today)} – ${formatWeekdayAndDate(endDay, today)}`;
  }
  return `${relativeName ?? format(day, 'EEE')}, ${formatDayAndMonth(day, today)}`;
}

/** "22:30"; for a multi-day event "Sun 22:00", or "30 May 22:00" when it lasts a week or more. */
export function formatEventEnd(event: EventRange) {
  const time = formatLocalTime(event.endLocal);
  if (!isMultiDayEvent(event)) {
    return time;
  }
  const endDay = parseLocalDay(event.endLocal);
  const dayCount = differenceInCalendarDays(
    endDay,
    parseLocalDay(event.startLocal),
  );
  return `${format(endDay, dayCount <= MAX_WEEKDAY_DISTANCE ? 'EEE' : 'd MMM')} ${time}`;
}

/** "19:30 – 22:30", "18:00 – Sun 22:00" */
export function formatEventTimeRange(event: EventRange) {
  return `${formatLocalTime(event.startLocal)} – ${formatEventEnd(event)}`;
}

/** "Today · Thu 13 May", "Sat 15 May". A running event is listed under the city's current day. */
export function formatEventDayDivider(event: EventTimes, now?: Instant) {
  const startLocal =
    getEventPhase(event, now) === 'running'
      ? getCityLocalTime(event.utcOffsetMinutes, now)
      : event.startLocal;
  const {day, today, relativeName} = describeStartDay(
    {...event, startLocal},
    now,
  );
  const date = formatWeekdayAndDate(day, today);
  return relativeName ? `${relativeName} · ${date}` : date;
}
