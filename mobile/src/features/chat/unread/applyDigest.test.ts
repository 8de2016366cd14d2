import {expect, test} from 'vitest';
import {applyDigest} from './applyDigest';

const ITEM = {
  revision: 10,
  lastReadSequence: 8,
  unreadCount: 2,
  lastMessage: {text: 'Revision 10'},
};
const createDigest = (revision, newSequences, statusChanges = []) => ({
  revision,
  newSequences,
  statusChanges,
  lastMessage: {text: `Revision ${revision}`},
});

test('does not count again what the fetched row includes', () => {
  expect(applyDigest(ITEM, createDigest(11, [9, 10, 11]))).toMatchObject({
    unreadCount: 3,
  });
});

test('counts a late digest from another instance but keeps the newer preview', () => {
  expect(
    [createDigest(12, [12]), createDigest(11, [11])].reduce(applyDigest, ITEM),
  ).toMatchObject({
    unreadCount: 4,
    lastMessage: {text: 'Revision 12'},
  });
});

test('subtracts a removal only for an unread message, and not at the cap', () => {
  const digest = createDigest(
    12,
    [],
    [
      {sequence: 3, revision: 11, delta: -1},
      {sequence: 9, revision: 12, delta: -1},
    ],
  );

  expect(applyDigest(ITEM, digest)).toMatchObject({unreadCount: 1});
  expect(applyDigest({...ITEM, unreadCount: 100}, digest)).toMatchObject({
    unreadCount: 100,
  });
});
