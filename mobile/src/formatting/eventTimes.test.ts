import {afterAll, beforeAll, describe, expect, test, vi} from 'vitest';
import {
  formatEventDate,
  formatEventDay,
  formatEventDayDivider,
  formatEventStart,
  formatEventTimeRange,
  formatLocalDate,
  getEventPhase,
} from '.';

// Thursday, 09:41 at UTC+1.
const NOW = '2027-05-13T08:41:00Z';

function createEvent(startLocal, endLocal = startLocal, utcOffsetMinutes = 60) {
  return {startLocal, endLocal, utcOffsetMinutes};
}

describe.each([
  ['UTC', 0],
  ['America/Los_Angeles', 420],
  ['America/Santiago', 240],
  ['Pacific/Kiritimati', -840],
])('with the phone in %s', (timeZone, expectedOffset) => {
  beforeAll(() => {
    vi.stubEnv('TZ', timeZone);
    expect(new Date(NOW).getTimezoneOffset()).toBe(expectedOffset);
  });
  afterAll(() => vi.unstubAllEnvs());

  test.each([
    [
      '2027-05-13T19:30',
      'Today',
      'Today 19:30',
      'Today, 13 May',
      'Today · Thu 13 May',
    ],
    [
      '2027-05-14T00:00',
      'Fri',
      'Fri 00:00',
      'Tomorrow, 14 May',
      'Tomorrow · Fri 14 May',
    ],
    ['2027-05-19T06:00', 'Wed', 'Wed 06:00', 'Wed, 19 May', 'Wed 19 May'],
    [
      '2027-05-20T21:00',
      '20 May',
      'Thu 20 May, 21:00',
      'Thu, 20 May',
      'Thu 20 May',
    ],
    [
      '2027-05-10T21:00',
      '10 May',
      'Mon 10 May, 21:00',
      'Mon, 10 May',
      'Mon 10 May',
    ],
    [
      '2028-02-29T10:00',
      '29 Feb 2028',
      'Tue 29 Feb 2028, 10:00',
      'Tue, 29 Feb 2028',
      'Tue 29 Feb 2028',
    ],
  ])('labels a start of %s as %s', (startLocal, ...expectedLabels) => {
    const formatters = [
      formatEventDay,
      formatEventStart,
      formatEventDate,
      formatEventDayDivider,
    ];
    expect(
      formatters.map(format => format(createEvent(startLocal), NOW)),
    ).toEqual(expectedLabels);
  });

  test("today is the city's day when it differs from the UTC day", () => {
    const event = createEvent('2027-05-12T23:30', '2027-05-13T01:00', -600);
    expect(formatEventStart(event, NOW)).toBe('Today 23:30');
  });

  test('a time inside a daylight-saving gap of the phone is unchanged', () => {
    expect(formatEventStart(createEvent('2027-03-14T02:30'), NOW)).toBe(
      'Sun 14 Mar, 02:30',
    );
    expect(formatEventStart(createEvent('2027-09-05T00:30'), NOW)).toBe(
      'Sun 5 Sep, 00:30',
    );
  });

  test('a date without a time keeps its day', () => {
    expect(formatLocalDate('2000-05-10', 'd MMMM yyyy')).toBe('10 May 2000');
  });

  test.each([
    ['2027-05-15T02:00', 'Tomorrow, 14 May', '18:00 – 02:00'],
    ['2027-05-15T18:00', 'Fri 14 May – Sat 15 May', '18:00 – Sat 18:00'],
    ['2027-05-30T22:00', 'Fri 14 May – Sun 30 May', '18:00 – 30 May 22:00'],
  ])(
    'an event from Friday 18:00 to %s is dated %s',
    (endLocal, expectedDate, expectedRange) => {
      const event = createEvent('2027-05-14T18:00', endLocal);
      expect(formatEventDate(event, NOW)).toBe(expectedDate);
      expect(formatEventTimeRange(event)).toBe(expectedRange);
    },
  );

  test('a running multi-day event is listed under today', () => {
    expect(
      formatEventDayDivider(
        createEvent('2027-05-11T18:00', '2027-05-15T22:00'),
        NOW,
      ),
    ).toBe('Today · Thu 13 May');
  });

  test.each([
    ['09:42', '11:00', 'upcoming'],
    ['09:41', '11:00', 'running'],
    ['08:00', '09:41', 'ended'],
  ])('an event from %s to %s is %s at 09:41', (start, end, expected) => {
    expect(
      getEventPhase(
        createEvent(`2027-05-13T${start}`, `2027-05-13T${end}`),
        NOW,
      ),
    ).toBe(expected);
  });
});
