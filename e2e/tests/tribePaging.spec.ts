import {MAX_PAGE_SIZE} from '@samewhere/contract';
import {createChatTribe} from '@samewhere/server/test/chatFixtures';
import {createTestTribe} from '@samewhere/server/test/tribeFixtures';
import {expect, test} from '../harness';
import {getButton, pressButton, selectTab} from '../harness/controls';
import {getTribeRow} from '../harness/tribes';

const DEFAULT_PAGE_SIZE = 30;

const createTribes = (count, owner, members) =>
  Promise.all(
    Array.from({length: count}, () => createTestTribe(owner, {members})),
  );

async function scrollUntil(page, deltaY, isMet) {
  await page.mouse.move(200, 400);
  await expect
    .poll(() => page.mouse.wheel(0, deltaY).then(isMet), {intervals: [100]})
    .toBe(true);
}

/** Scrolls down, and runs `changeOrder` before the server receives the request for the second page. */
async function loadSecondPageAfter(page, changeOrder) {
  let change;
  let isChanged = false;
  await page.route(/cursor=/, async route => {
    await (change ??= changeOrder());
    isChanged = true;
    await route.continue();
  });
  await scrollUntil(page, 3000, () => isChanged);
}

test('the Tribes list shows a tribe that moved to the first page while the second was loading', async ({
  fixtures,
  openApp,
}) => {
  const {
    members: [ines, noor],
  } = await createChatTribe(fixtures, ['Ines', 'Noor'], 'Book Club');
  await createTribes(MAX_PAGE_SIZE, noor);
  const page = await openApp({user: noor});
  await selectTab(page, 'Tribes');

  await loadSecondPageAfter(page, () => ines.sendMessage('Chapter 3 tonight'));

  await scrollUntil(page, -3000, () =>
    getTribeRow(page, 'Book Club').isVisible(),
  );
  await expect(page.getByRole('tab', {name: 'Tribes, 1 unread'})).toBeVisible();
});

test('Discover shows a tribe once when it moves from the first page to the second', async ({
  fixtures,
  openApp,
}) => {
  const [viewer, owner, ...members] = await fixtures.createUsers(5, {
    cityId: await fixtures.createCity(),
  });
  await createTribes(DEFAULT_PAGE_SIZE - 1, owner, members);
  const {params} = await createTestTribe(owner, {
    name: 'Book Club',
    members: members.slice(0, 2),
  });
  await createTestTribe(owner, {name: 'Chess Club'});
  const page = await openApp({user: viewer});
  await selectTab(page, 'Tribes');
  await pressButton(page, 'See all open tribes');

  await loadSecondPageAfter(page, () => members[0].api.leaveTribe({params}));

  await scrollUntil(page, 3000, () =>
    getButton(page, 'Join Chess Club').isVisible(),
  );
  await expect(getButton(page, 'Join Book Club')).toHaveCount(1);
});
