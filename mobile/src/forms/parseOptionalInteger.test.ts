import {expect, test} from 'vitest';
import {parseOptionalInteger} from './parseOptionalInteger';

test.each([
  [' ', null],
  [' 40 ', 40],
  ['1,200', 1200],
  ['1.200', 1200],
  ['1\u00A0200', 1200],
  ['４０', 40],
  ['٤٠', 40],
  ['۴۰', 40],
  ['2.5', NaN],
  ['-3', NaN],
  ['1e3', NaN],
])('reads "%s" as %s', (text, expectedInteger) => {
  expect(parseOptionalInteger(text)).toBe(expectedInteger);
});
