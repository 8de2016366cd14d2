import {expect, test} from 'vitest';
import {formatBadgeCount, formatCount} from '.';

test('uses the singular only for a count of 1, and groups thousands', () => {
  expect(
    [0, 1, 999, 1234567].map(count => formatCount(count, 'member')),
  ).toEqual(['0 members', '1 member', '999 members', '1,234,567 members']);
  expect(formatCount(3, 'person', 'people')).toBe('3 people');
});

test('caps a badge above 99', () => {
  expect([99, 100].map(formatBadgeCount)).toEqual(['99', '99+']);
});
