import {expect, test} from 'vitest';
import {
  createEventScenario,
  listExploreUserIds,
  sendSkip,
} from '../../../test/discoveryFixtures';
import {listAllItems} from '../../../test/requests';
import {startSuiteServer} from '../../../test/suiteServer';
import {DAY_MS, HOUR_MS} from '../../infrastructure/durations';

const server = await startSuiteServer();

/** Creates attendees who were last active the given numbers of days ago, least recent first. */
async function createAttendees(inactiveDayCounts) {
  const date = new Date(Date.now() + 60 * DAY_MS).toISOString().slice(0, 10);
  const {addAttendee} = await createEventScenario(server.fixtures, {
    startLocal: `${date}T19:00`,
    endLocal: `${date}T22:00`,
  });
  const attendees = [];
  for (const [index, dayCount] of inactiveDayCounts.entries()) {
    attendees.push(await addAttendee());
    server.clock.advanceTime(
      (dayCount - (inactiveDayCounts[index + 1] ?? 0)) * DAY_MS,
    );
  }
  return {viewer: await addAttendee(), attendees};
}

async function readAllPages(viewer, runBetweenPages) {
  const cards = await listAllItems(async cursor => {
    const page = await viewer.api.listExploreCards({
      query: {mode: 'social', limit: 2, cursor},
    });
    await runBetweenPages(page.items);
    return page;
  });
  return cards.map(card => card.userId);
}

test('breaks a tie by activity within 1, 3 and 14 days', async () => {
  const {viewer, attendees} = await createAttendees([14.1, 13.9, 2.9, 0.9]);

  expect(await listExploreUserIds(viewer)).toEqual(
    attendees.map(user => user.userId).reverse(),
  );
});

test('neither repeats nor drops a person while the viewer swipes', async () => {
  const {viewer} = await createAttendees([0, 0, 0, 0, 0, 0, 0]);
  const expectedUserIds = await listExploreUserIds(viewer);

  const userIds = await readAllPages(viewer, cards =>
    Promise.all(cards.map(card => sendSkip(viewer, card))),
  );

  expect(userIds).toHaveLength(7);
  expect(userIds).toEqual(expectedUserIds);
});

test('keeps the order when people become active, repeatedly, between pages', async () => {
  const {viewer, attendees} = await createAttendees([
    20, 20, 20, 10, 10, 2, 2, 2,
  ]);
  const expectedUserIds = await listExploreUserIds(viewer);

  const userIds = await readAllPages(viewer, async () => {
    server.clock.advanceTime(2 * HOUR_MS);
    await Promise.all(attendees.map(user => user.api.getAccount()));
  });

  expect(userIds).toEqual(expectedUserIds);
});

test('keeps the order when activity ages past a threshold between pages', async () => {
  const {viewer} = await createAttendees([2.9, 2.9, 0.9, 0.9, 0.9]);
  const expectedUserIds = await listExploreUserIds(viewer);

  const userIds = await readAllPages(viewer, () =>
    server.clock.advanceTime(6 * HOUR_MS),
  );

  expect(userIds).toEqual(expectedUserIds);
});

test('gives both people of a pair the same tie-break', async () => {
  const {viewer, attendees} = await createAttendees([0, 0, 0, 0, 0, 0, 0]);
  const stacks = new Map();
  for (const user of [viewer, ...attendees]) {
    stacks.set(user.userId, await listExploreUserIds(user));
  }

  // With one value per pair, the best remaining pair is always first in both stacks.
  const findMutualPair = () =>
    [...stacks].find(([userId, [topId]]) => stacks.get(topId)?.[0] === userId);
  let pairCount = 0;
  for (let pair; (pair = findMutualPair()); pairCount++) {
    stacks.get(pair[1].shift()).shift();
  }

  expect(pairCount).toBe((8 * 7) / 2);
});

test("issues an unreadable cursor, and refuses an altered one or another viewer's", async () => {
  const {viewer, attendees} = await createAttendees([0, 0]);
  const readPage = (user, cursor?) =>
    user.api.listExploreCards({query: {mode: 'social', limit: 1, cursor}});
  const {items, nextCursor} = await readPage(viewer);
  const refusal = {code: 'validation_failed', details: {field: 'cursor'}};

  const decodedText = nextCursor
    .split('.')
    .map(part => Buffer.from(part, 'base64url'))
    .join();

  expect(decodedText).not.toContain(items[0].userId);
  await expect(readPage(attendees[0], nextCursor)).rejects.toMatchObject(
    refusal,
  );
  await expect(readPage(viewer, nextCursor.slice(0, -4))).rejects.toMatchObject(
    refusal,
  );
  await expect(readPage(viewer, 'not a cursor')).rejects.toMatchObject(refusal);
});
