import {format} from 'date-fns/format';
import {parse} from 'date-fns/parse';
import type {DateTimePickerProps} from '../types';

type PickerMode = DateTimePickerProps['mode'];

const PATTERNS = {date: 'yyyy-MM-dd', time: 'HH:mm'};

/** A day with no daylight-saving transition, so that every time exists on it. */
const REFERENCE_DATE = new Date(2001, 0, 10);

/** Returns the `Date` whose fields in the device's time zone equal `value`. */
export function parseWallClock(value: string, mode: PickerMode): Date {
  return parse(value, PATTERNS[mode], REFERENCE_DATE);
}

export function formatWallClock(date: Date, mode: PickerMode): string {
  return format(date, PATTERNS[mode]);
}
