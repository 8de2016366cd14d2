import {expect, test} from 'vitest';
import {shiftEndTime} from './schedule';

test('ends an event two hours after its first start time', () => {
  expect(shiftEndTime({startLocal: '', endLocal: ''}, '2030-12-31T23:00')).toBe(
    '2031-01-01T01:00',
  );
});

test('keeps the wall-clock duration when the start moves to the night of a clock change', () => {
  const times = {startLocal: '2030-03-01T22:00', endLocal: '2030-03-02T04:00'};

  expect(shiftEndTime(times, '2030-03-30T22:00')).toBe('2030-03-31T04:00');
});
