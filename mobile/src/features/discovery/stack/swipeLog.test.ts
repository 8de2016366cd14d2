import {ApiError} from '@samewhere/contract';
import {expect, test} from 'vitest';
import {
  findUndoableCard,
  listOutdatedUserIds,
  reduceSwipeLog,
  selectStackCards,
} from './swipeLog';

const SOCIAL = {cityId: 'lisbon', mode: 'social'};
const ROMANTIC = {...SOCIAL, mode: 'romantic'};
const FILTERED = {...SOCIAL, intent: 'group'};

const createPage = (requestedAtMs, ...userIds) => ({
  requestedAtMs,
  nextCursor: null,
  items: userIds.map(userId => ({userId})),
});
const createSwipe = (action, userId) => ({
  action,
  card: {userId},
  scope: SOCIAL,
});
const createSavedEvents = (swipe, savedAtMs) => [
  {type: 'started', swipe},
  {type: 'saved', swipe, savedAtMs},
];
const buildLog = (...events) => events.flat().reduce(reduceSwipeLog, []);
const listUserIds = (pages, log, scope = SOCIAL) =>
  selectStackCards(pages, log, scope).map(card => card.userId);

test('removes a swiped card at once from every stack of that mode only', () => {
  const pages = [createPage(1, 'ivo', 'lena')];
  const log = buildLog({type: 'started', swipe: createSwipe('skip', 'ivo')});

  expect(listUserIds(pages, log)).toEqual(['lena']);
  expect(listUserIds(pages, log, FILTERED)).toEqual(['lena']);
  expect(listUserIds(pages, log, ROMANTIC)).toEqual(['ivo', 'lena']);
});

test('ignores a swiped card in a response requested before the save, and trusts a later one', () => {
  const log = buildLog(createSavedEvents(createSwipe('connect', 'ivo'), 10));

  expect(listUserIds([createPage(9, 'ivo')], log)).toEqual([]);
  expect(listUserIds([createPage(11, 'ivo')], log)).toEqual(['ivo']);
});

test('lists a cached card as outdated only once its swipe is saved', () => {
  const log = buildLog(createSavedEvents(createSwipe('skip', 'ivo'), 10), {
    type: 'started',
    swipe: createSwipe('skip', 'lena'),
  });

  expect(
    listOutdatedUserIds([createPage(9, 'ivo', 'lena')], log, 'social'),
  ).toEqual(['ivo']);
});

test('shows a person once when two pages contain them', () => {
  expect(
    listUserIds([createPage(1, 'ivo', 'lena'), createPage(2, 'ivo')], []),
  ).toEqual(['ivo', 'lena']);
});

test('undoes skips in reverse order and restores the original order', () => {
  let log = buildLog(
    createSavedEvents(createSwipe('skip', 'ivo'), 2),
    createSavedEvents(createSwipe('skip', 'lena'), 3),
  );
  expect(findUndoableCard(log, FILTERED)).toBeUndefined();

  for (let card; (card = findUndoableCard(log, SOCIAL));) {
    log = reduceSwipeLog(log, {
      type: 'started',
      swipe: createSwipe('undo', card.userId),
    });
  }

  expect(listUserIds([createPage(1, 'tomas')], log)).toEqual([
    'ivo',
    'lena',
    'tomas',
  ]);
});

test('keeps a restored card on top after a reload, unless the server no longer lists it', () => {
  const log = buildLog(createSavedEvents(createSwipe('undo', 'ivo'), 2));

  expect(listUserIds([createPage(3, 'lena', 'ivo')], log)).toEqual([
    'ivo',
    'lena',
  ]);
  expect(listUserIds([createPage(3, 'lena')], log)).toEqual(['lena']);
});

test('ignores the failure of a skip that was undone meanwhile', () => {
  const skip = createSwipe('skip', 'ivo');
  const undo = createSwipe('undo', 'ivo');

  const log = buildLog(
    {type: 'started', swipe: skip},
    {type: 'started', swipe: undo},
    {type: 'failed', swipe: skip, error: new Error('offline')},
  );

  expect(log).toEqual([{swipe: undo}]);
});

test('keeps a failed Connect for Retry, and returns its card only at the daily limit', () => {
  const swipe = createSwipe('connect', 'ivo');
  const buildFailedLog = error =>
    buildLog(
      {type: 'started', swipe},
      {type: 'failed', swipe, error},
      {type: 'visibilityChanged'},
    );
  const pages = [createPage(1, 'ivo')];

  expect(listUserIds(pages, buildFailedLog(new Error('offline')))).toEqual([]);
  expect(
    listUserIds(pages, buildFailedLog(new ApiError('rate_limited', 'limit'))),
  ).toEqual(['ivo']);
});

test('offers no Undo after a block or after skips are cleared', () => {
  const events = createSavedEvents(createSwipe('skip', 'ivo'), 2);

  expect(
    findUndoableCard(buildLog(events, {type: 'visibilityChanged'}), SOCIAL),
  ).toBeUndefined();
  expect(
    findUndoableCard(
      buildLog(events, {type: 'skipsCleared', mode: 'social'}),
      SOCIAL,
    ),
  ).toBeUndefined();
});
