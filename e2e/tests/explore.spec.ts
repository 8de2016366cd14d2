import {
  createEventScenario,
  listExploreUserIds,
} from '@samewhere/server/test/discoveryFixtures';
import {expect, goOffline, goOnline, test} from '../harness';
import {getButton, selectTab} from '../harness/controls';
import {expectTopCard, getTopCard, swipeTopCard} from '../harness/explore';

const SOCIAL_ONLY = {social: true, romantic: false};

/** Noor's stack is Ivo (same reason), Lena (related reason), Tomas. */
async function createStack(fixtures) {
  const {event, addAttendee} = await createEventScenario(fixtures);
  const [noor, ivo, lena, tomas] = await Promise.all([
    addAttendee({displayName: 'Noor'}),
    addAttendee({displayName: 'Ivo'}),
    addAttendee({displayName: 'Lena', intent: 'group'}),
    addAttendee({displayName: 'Tomas', intent: 'explore'}),
  ]);
  return {event, noor, ivo, lena, tomas};
}

test('acceptance check 6: Explore shows a co-attendee and nobody else', async ({
  openApp,
  fixtures,
}) => {
  const {event, addAttendee} = await createEventScenario(fixtures);
  await (
    await createEventScenario(fixtures)
  ).addAttendee({displayName: 'Clara'});
  const alex = await fixtures.createUser();
  const page = await openApp({user: alex});
  await selectTab(page, 'Explore');
  await expect(page.getByText('Join an event to see people.')).toBeVisible();

  await getButton(page, 'Browse events').click();
  await fixtures.joinEvent([alex], event.id);
  await selectTab(page, 'Explore');
  await expect(page.getByText('Nobody else is going yet')).toBeVisible();

  await getButton(page, 'Browse events').click();
  await addAttendee({displayName: 'Bruno', note: 'Coming solo'});
  await selectTab(page, 'Explore');

  const card = getTopCard(page, 'Bruno');
  await expect(card).toContainText('“Coming solo”');
  await expect(card).toContainText(event.title);
  await expect(card).toContainText('Shown first: same reason, same event');
  await expect(page.getByText('1 person at your events')).toBeVisible();
  await getButton(page, 'Skip').click();
  await expect(page.getByText("You've seen everyone")).toBeVisible();
});

test('acceptance check 7: a person with Romantic off leaves the stack in Romantic mode', async ({
  openApp,
  fixtures,
}) => {
  const {addAttendee} = await createEventScenario(fixtures);
  const alex = await addAttendee({modes: SOCIAL_ONLY});
  await addAttendee({displayName: 'Bruno', modes: SOCIAL_ONLY});
  await addAttendee({displayName: 'Rafa', intent: 'explore'});
  const page = await openApp({user: alex});
  await selectTab(page, 'Explore');
  await expectTopCard(page, 'Bruno');

  await selectTab(page, 'Romantic');
  await getButton(page, 'Not now').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect((await alex.api.getAccount()).profile.modes).toEqual(SOCIAL_ONLY);
  await selectTab(page, 'Romantic');
  await getButton(page, 'Turn on Romantic').click();

  await expectTopCard(page, 'Rafa');
  await getButton(page, 'Skip').click();
  await expect(page.getByText("You've seen everyone")).toBeVisible();
  await getButton(page, 'Show skipped people again').click();
  await expectTopCard(page, 'Rafa');

  await getButton(page, 'Filters').click();
  await getButton(page, /^Romantic preferences/).click();
  await page.getByLabel('From age').fill('90');
  await page.getByLabel('To age').fill('80');
  await getButton(page, 'Save preferences').click();
  await expect(
    page.getByText("This can't be below the youngest age."),
  ).toBeVisible();
  await page.getByLabel('To age').clear();
  await getButton(page, 'Save preferences').click();
  await expect(page.getByText('Nobody in Romantic yet')).toBeVisible();
});

test('swipes by drag, undoes, and remembers swipes after a mode switch and a restart', async ({
  openApp,
  fixtures,
}) => {
  const {noor, lena, tomas} = await createStack(fixtures);
  const page = await openApp({user: noor});
  await selectTab(page, 'Explore');

  await swipeTopCard(page, -40);
  await expectTopCard(page, 'Ivo');
  await swipeTopCard(page, -160);
  await expectTopCard(page, 'Lena');
  await getButton(page, 'Undo').click();
  await expectTopCard(page, 'Ivo');
  await expect(getButton(page, 'Undo')).toBeDisabled();
  await getButton(page, 'Skip').click();

  await swipeTopCard(page, 160);
  await getButton(page, 'Close sheet').click();
  await expectTopCard(page, 'Lena');
  await swipeTopCard(page, 160);
  await getButton(page, 'Connect without a message').click();
  await expect(page.getByText(/Request sent to .?Lena/)).toBeVisible();

  await selectTab(page, 'Romantic');
  await expectTopCard(page, 'Ivo');
  await selectTab(page, 'Social');
  await expectTopCard(page, 'Tomas');
  await expect
    .poll(async () => (await noor.api.getAccount()).profile.activeMode)
    .toBe('social');
  await page.reload();
  await selectTab(page, 'Explore');
  await expectTopCard(page, 'Tomas');
  expect(await listExploreUserIds(noor)).toEqual([tomas.userId]);
  expect((await noor.api.listConnections()).items).toMatchObject([
    {userId: lena.userId},
  ]);

  await getButton(page, 'Skip').click();
  await getButton(page, 'Show skipped people again').click();
  await expectTopCard(page, 'Ivo');
});

test('keeps swipes made offline and saves them on Retry', async ({
  openApp,
  fixtures,
}) => {
  const {noor, lena, tomas} = await createStack(fixtures);
  const page = await openApp({user: noor});
  const romanticPrefetch = page.waitForResponse(/explore\?mode=romantic/);
  await selectTab(page, 'Explore');
  await (await romanticPrefetch).finished();
  await expectTopCard(page, 'Ivo');

  await goOffline(page);
  await selectTab(page, 'Romantic');
  await getButton(page, 'Skip').click();
  await expect(page.getByText(/Couldn't skip .?Ivo/)).toBeVisible();
  await getButton(page, 'Connect').click();
  await expect(page.getByText("2 swipes aren't saved yet.")).toBeVisible();
  await goOnline(page);
  await getButton(page, 'Retry').click();

  await expect
    .poll(() => listExploreUserIds(noor, 'romantic'))
    .toEqual([tomas.userId]);
  expect((await noor.api.listConnections()).items).toMatchObject([
    {userId: lena.userId, mode: 'romantic'},
  ]);
  await expectTopCard(page, 'Tomas');
});

test('filters by reason and by event', async ({openApp, fixtures}) => {
  const {noor, lena} = await createStack(fixtures);
  const hike = await fixtures.createApprovedEvent({title: 'Sunrise Hike'});
  await fixtures.joinEvent([noor], hike.id);
  await fixtures.joinEvent([lena], hike.id, 'group');
  const page = await openApp({user: noor});
  await selectTab(page, 'Explore');

  async function selectFilter(name) {
    await getButton(page, 'Filters').click();
    await page.getByRole('radio', {name}).click();
    await getButton(page, 'Show people').click();
  }

  await selectFilter('Something new');
  await expectTopCard(page, 'Tomas');
  await selectFilter('Sunrise Hike');
  await expect(page.getByText('Nothing matches those filters')).toBeVisible();
  await getButton(page, 'Remove filter: Something new').click();
  await expect(getTopCard(page, 'Lena')).toContainText('Sunrise Hike');
  await getButton(page, 'Remove filter: Sunrise Hike').click();
  await expectTopCard(page, 'Ivo');
});

test('shows every person once across several pages', async ({
  openApp,
  fixtures,
}) => {
  const {addAttendee} = await createEventScenario(fixtures);
  const [viewer] = await Promise.all(
    Array.from({length: 24}, () => addAttendee()),
  );
  const {items} = await viewer.api.listExploreCards({query: {mode: 'social'}});
  const page = await openApp({user: viewer});
  await selectTab(page, 'Explore');

  for (const {displayName} of items) {
    await expectTopCard(page, displayName);
    await getButton(page, 'Skip').click();
  }

  await expect(page.getByText("You've seen everyone")).toBeVisible();
});

test('ranks again on a return from another screen, but not from a profile', async ({
  openApp,
  fixtures,
}) => {
  const {event, noor} = await createStack(fixtures);
  const page = await openApp({user: noor});
  await selectTab(page, 'Explore');
  await expect(page.getByText('3 people at your events')).toBeVisible();
  await getButton(page, 'Profile').click();
  await expect(getButton(page, 'Block')).toBeVisible();
  let requestCount = 0;
  page.on('request', request => {
    requestCount += Number(request.url().includes('/explore?mode=social'));
  });

  await getButton(page, 'Back').click();
  await getButton(page, /^Notifications/).click();
  await fixtures.joinEvent([await fixtures.createUser()], event.id);
  expect(requestCount).toBe(0);
  await getButton(page, 'Back').click();

  await expect(page.getByText('4 people at your events')).toBeVisible();
});
