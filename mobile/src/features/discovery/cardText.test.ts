import {expect, test} from 'vitest';
import {formatPeopleCount, formatRankingReason} from './cardText';

test.each([
  [true, 2, true, 'social', 'Shown first: same reason, 2 shared events'],
  [true, 1, false, 'romantic', 'Shown first: same reason, same event'],
  [false, 1, true, 'social', 'Similar reason, same event'],
  [false, 3, false, 'social', '3 shared events, different reasons'],
  [false, 1, false, 'romantic', 'Same event, and you both chose Romantic'],
])(
  'describes shared=%s events=%i related=%s in %s as "%s"',
  (hasSharedIntent, sharedEventCount, hasRelatedIntent, mode, expected) => {
    expect(
      formatRankingReason(
        {hasSharedIntent, sharedEventCount, hasRelatedIntent},
        mode,
      ),
    ).toBe(expected);
  },
);

test.each([
  [undefined, 'People at your events'],
  [1, '1 person at your events'],
  [99, '99 people at your events'],
  [100, '99+ people at your events'],
])('formats a count of %s as "%s"', (count, expected) => {
  expect(formatPeopleCount(count)).toBe(expected);
});
