import {expect, test} from 'vitest';
import {formatDayDivider, formatListTimestamp, formatRelativeTime} from '.';

// Times without an offset are in the phone's zone.
const NOW = '2027-05-13T09:41';

test.each([
  ['2027-05-13T09:43', '09:43', 'Today', 'just now'],
  ['2027-05-13T09:40', '09:40', 'Today', '1 minute ago'],
  ['2027-05-12T23:59', 'Wed', 'Yesterday', '9 hours ago'],
  ['2027-05-07T08:00', 'Fri', 'Fri 7 May', '6 days ago'],
  ['2027-05-06T08:00', '6 May', 'Thu 6 May', 'on 6 May'],
  ['2026-12-31T08:00', '31 Dec 2026', 'Thu 31 Dec 2026', 'on 31 Dec 2026'],
])('labels %s as %s, %s and %s', (instant, ...expectedLabels) => {
  const formatters = [
    formatListTimestamp,
    formatDayDivider,
    formatRelativeTime,
  ];
  expect(formatters.map(format => format(instant, NOW))).toEqual(
    expectedLabels,
  );
});
