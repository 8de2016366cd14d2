import {expect, test} from 'vitest';
import {createLineSchema} from './text';

test('reduces pasted whitespace in a line to single spaces', () => {
  expect(
    createLineSchema(40).parse('  Sunset   Swim\t&\r\n\u00a0Pastéis 🌊 '),
  ).toBe('Sunset Swim & Pastéis 🌊');
});

test('refuses a line that reaches its minimum length only through repeated spaces', () => {
  expect(createLineSchema(40, 4).safeParse('a     b').success).toBe(false);
});
