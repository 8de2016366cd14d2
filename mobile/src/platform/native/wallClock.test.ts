import {afterEach, expect, test, vi} from 'vitest';
import {formatWallClock, parseWallClock} from './wallClock';

afterEach(() => vi.unstubAllEnvs());

// A native picker returns the chosen day at the current time of day.
test.each([
  ['Pacific/Auckland', '2000-05-10T00:15+12:00'],
  ['America/Los_Angeles', '2000-05-10T23:45-07:00'],
])(
  'keeps the calendar day that was picked in %s at %s',
  (timezone, instant) => {
    vi.stubEnv('TZ', timezone);

    expect(formatWallClock(new Date(instant), 'date')).toBe('2000-05-10');
    expect(parseWallClock('2000-05-10', 'date').getDate()).toBe(10);
  },
);
