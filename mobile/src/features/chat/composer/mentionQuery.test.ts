import {expect, test} from 'vitest';
import {
  findMentionQuery,
  insertMention,
  listRemainingMentions,
} from './mentionQuery';

const MENTION = {userId: 'id', name: 'Ana Rita'};

test.each([
  ['@', ''],
  ['Hi @Ana R', 'Ana R'],
  ['Hi\n@ليلى', 'ليلى'],
  ['Hi @Ana Rita ', undefined],
  ['ana@example', undefined],
  ['Meet @ 5', undefined],
])('finds in %j the search %j', (text, expectedSearch) => {
  expect(findMentionQuery(text, text.length)?.search).toBe(expectedSearch);
});

test('completes a mention in the middle of the text', () => {
  const text = 'Ask @an about it';

  expect(insertMention(text, findMentionQuery(text, 7), MENTION)).toBe(
    'Ask @Ana Rita about it',
  );
});

test('keeps a repeated mention once and drops one that was edited away', () => {
  expect(
    listRemainingMentions('@Ana Rita @Ana Rita', [MENTION, {...MENTION}]),
  ).toEqual([MENTION]);
  expect(listRemainingMentions('@Ana', [MENTION])).toBeUndefined();
});
