import {expect, test} from 'vitest';
import {addBlockedWords} from './blockedWords';

test('adds a pasted list first, without blanks, capitals or repeats', () => {
  expect(
    addBlockedWords(
      ['crypto', 'promo'],
      ' Resale,, after  party\nPROMO;、转售',
    ),
  ).toEqual({words: ['resale', 'after party', 'promo', '转售', 'crypto']});
});

test.each([
  ['Type a word or phrase.', [], ' , '],
  ['Use at most 40 characters for each word or phrase.', [], 'a'.repeat(41)],
  [
    'You can block up to 200 words.',
    Array.from({length: 200}, (_, index) => `word${index}`),
    'extra',
  ],
])('refuses with "%s"', (error, words, text) => {
  expect(addBlockedWords(words, text)).toEqual({error});
});
