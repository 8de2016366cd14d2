import {LATER_EVENTS} from './later';
import {NEXT_DAYS_EVENTS} from './nextDays';
import {OTHER_CITY_EVENTS} from './otherCities';
import {PAST_EVENTS} from './past';
import {THIS_WEEK_EVENTS} from './thisWeek';
import {TONIGHT_EVENTS} from './tonight';
import {UNAPPROVED_EVENTS} from './unapproved';

/** Titles are unique, because the seed records its progress under them. */
export const EVENTS = [
  ...TONIGHT_EVENTS,
  ...NEXT_DAYS_EVENTS,
  ...THIS_WEEK_EVENTS,
  ...LATER_EVENTS,
  ...PAST_EVENTS,
  ...OTHER_CITY_EVENTS,
  ...UNAPPROVED_EVENTS,
];
