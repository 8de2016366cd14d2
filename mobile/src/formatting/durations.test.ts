import {expect, test} from 'vitest';
import {formatClockDuration, formatDuration} from '.';

test.each([
  [-1, '0:00'],
  [24, '0:24'],
  [59.6, '1:00'],
  [725, '12:05'],
])('formatClockDuration(%d) is %s', (seconds, expected) => {
  expect(formatClockDuration(seconds)).toBe(expected);
});

test.each([
  [0.2, '1s'],
  [59.5, '1 min'],
  [2490, '42 min'],
  [3599, '1 hour'],
  [86399, '1 day'],
  [604800, '7 days'],
])('formatDuration(%d) is %s', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});
