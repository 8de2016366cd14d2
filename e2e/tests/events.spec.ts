import {readFile} from 'node:fs/promises';
import type {Page} from '@playwright/test';
import {
  countAttendances,
  createCityUsers,
} from '@samewhere/server/test/eventFixtures';
import {buildEventRequest} from '@samewhere/server/test/requests';
import {TEST_CITIES} from '@samewhere/server/test/testDatabase';
import {expect, goOffline, goOnline, readSharedLink, test} from '../harness';
import {selectCity} from '../harness/accounts';
import {
  getButton,
  getVisibleText,
  pressButton,
  selectTab,
  waitForText,
} from '../harness/controls';
import {buildEventLink, getFutureDate} from '../harness/events';
import {expectTopCard} from '../harness/explore';

async function chooseIntent(page: Page, name: string) {
  await getButton(page, 'Join event').click();
  await page.getByRole('radio', {name}).click();
}

test('acceptance check 2: an empty city shows the empty state and Create event', async ({
  server,
  openApp,
}) => {
  const {guest} = await createCityUsers(server);
  const page = await openApp({user: guest});

  await expect(page.getByText('No events in your city yet')).toBeVisible();
  await getButton(page, 'Create event').click();
  await expect(page.getByRole('textbox', {name: 'Title'})).toBeVisible();

  await getButton(page, 'Close').click();
  await getButton(page, 'Lisbon, change city').click();
  await expect(page.getByRole('textbox')).toBeVisible();
});

test('an empty city leads its host to the event that is waiting for review', async ({
  server,
  fixtures,
  openApp,
}) => {
  const {host} = await createCityUsers(server);
  await fixtures.createPendingEvent({host});
  const page = await openApp({user: host});

  await pressButton(page, 'View your event');

  await waitForText(page, 'Only you can see this for now.');
});

test('changing the city reloads Events and Explore', async ({
  server,
  fixtures,
  openApp,
}) => {
  const {host, guest} = await createCityUsers(server);
  const event = await fixtures.createApprovedEvent({host});
  await fixtures.joinEvent([host, guest], event.id);
  await fixtures.createApprovedEvent({
    title: 'Dockside Walk',
    cityId: TEST_CITIES.liverpool.id,
  });
  const page = await openApp({user: guest});
  await selectTab(page, 'Explore');
  await expectTopCard(page, host.displayName);

  await selectTab(page, 'Events');
  await pressButton(page, 'Lisbon, change city');
  await selectCity(page, 'Liverpool');
  await pressButton(page, 'Switch to Liverpool');

  await expect(getButton(page, /Dockside Walk/)).toBeVisible();
  await expect(getButton(page, /Rooftop Jazz/)).toBeHidden();
  await selectTab(page, 'Explore');
  await waitForText(page, 'Join an event to see people.');
});

test('filters by several categories and by date, and clears a filter that matches nothing', async ({
  server,
  fixtures,
  openApp,
}) => {
  const {host, guest} = await createCityUsers(server);
  const laterDate = getFutureDate(20);
  await fixtures.createApprovedEvent({host, title: 'Jazz Evening'});
  await fixtures.createApprovedEvent({
    host,
    title: 'Comedy Evening',
    categoryId: 'comedy',
  });
  await fixtures.createApprovedEvent({
    host,
    title: 'Track Evening',
    categoryId: 'fitness',
    startLocal: `${laterDate}T18:00`,
    endLocal: `${laterDate}T20:00`,
  });
  const page = await openApp({user: guest, timezoneId: 'Pacific/Auckland'});
  const cards = getButton(page, /Evening/);
  await expect(cards).toHaveCount(3);

  await page.getByRole('checkbox', {name: 'Music'}).click();
  await page.getByRole('checkbox', {name: 'Fitness'}).click();
  await expect(cards).toHaveText([/19:30.*Jazz/, /18:00.*Track/]);
  await page.getByRole('radio', {name: 'This week'}).click();
  await expect(cards).toHaveText([/Jazz/]);
  await page.getByRole('radio', {name: 'Today'}).click();
  await expect(page.getByText('Nothing matches those filters')).toBeVisible();

  await getButton(page, 'Clear filters').click();
  await expect(cards).toHaveCount(3);
});

test("acceptance check 4: joining with an intent raises the count and adds the user to Who's going and the tribe", async ({
  server,
  fixtures,
  openApp,
}) => {
  const {host, cityId} = await createCityUsers(server);
  const event = await fixtures.createApprovedEvent({host});
  await fixtures.joinEvent(
    [await fixtures.createUser({displayName: 'Inês'})],
    event.id,
  );
  const page = await openApp({
    user: await fixtures.createUser({cityId, displayName: 'Maya'}),
  });
  const attendeeRows = getButton(page, /(Maya|Inês).*, \d\d/);

  await getButton(page, /Rooftop Jazz.*1 going/).click();
  await getButton(page, 'Join event').click();
  await getButton(page, 'Join event and tribe').click();
  await expect(page.getByText("Choose why you're going.")).toBeVisible();
  await page.getByRole('radio', {name: 'Find activity partners'}).click();
  await page.getByRole('textbox', {name: 'Add a note'}).fill('Coming solo');
  await getButton(page, 'Join event and tribe').click();
  await expect(getVisibleText(page, '2 going')).toBeVisible();

  await getButton(page, "Who's going").click();
  await expect(attendeeRows).toHaveText([
    /Maya.*Activity partners.*Coming solo/,
    /Inês.*Make friends/,
  ]);
  await page.getByRole('radio', {name: 'Activity partners 1'}).click();
  await expect(attendeeRows).toHaveText([/Maya/]);
  await page.getByRole('radio', {name: 'All 2'}).click();
  await getButton(page, 'Search').click();
  await page.getByRole('textbox', {name: 'Search by name'}).fill('INES ');
  await expect(attendeeRows).toHaveText([/Inês/]);

  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await expect(getButton(page, /Rooftop Jazz.*2 going.*Going/)).toBeVisible();
  await selectTab(page, 'Tribes');
  await expect(
    page.getByRole('heading', {name: 'Tribes', exact: true}),
  ).toBeVisible();
  await expect(getButton(page, /Rooftop Jazz/)).toBeVisible();
});

test('acceptance check 5: a third person sees "Event full" and gets no attendance', async ({
  server,
  fixtures,
  openApp,
}) => {
  const event = await fixtures.createApprovedEvent({capacity: 2});
  const attendees = await fixtures.createUsers(2);
  await fixtures.joinEvent(attendees, event.id);
  const page = await openApp({
    user: await fixtures.createUser(),
    deepLink: buildEventLink(event),
  });

  await getButton(page, 'Join event').click();
  await expect(page.getByText('Event full. A spot opens')).toBeVisible();

  // A spot opens, and is taken again while the sheet is open.
  await attendees[0]!.api.leaveEvent(buildEventRequest(event));
  await chooseIntent(page, 'Make friends');
  await fixtures.joinEvent(attendees, event.id);
  await getButton(page, 'Join event and tribe').click();

  await expect(page.getByRole('dialog').getByText('Event full')).toBeVisible();
  expect(await countAttendances(server, event.id)).toBe(2);
});

test('an attendee changes their reason, rejoins the tribe and leaves the event', async ({
  fixtures,
  openApp,
}) => {
  const [event, user] = await Promise.all([
    fixtures.createApprovedEvent(),
    fixtures.createUser(),
  ]);
  await fixtures.joinEvent([user], event.id);
  await user.api.leaveTribe({params: {tribeId: event.tribeId}});
  const page = await openApp({user, deepLink: buildEventLink(event)});

  await getButton(page, /Make friends.*Change/).click();
  await page.getByRole('radio', {name: 'Join a group'}).click();
  await getButton(page, 'Save').click();
  await expect(page.getByText('Finding your group')).toBeVisible();

  await getButton(page, 'Rejoin tribe').click();
  await expect(page.getByRole('textbox', {name: /message/i})).toBeVisible();
  await getButton(page, 'Back').click();

  await getButton(page, 'Leave event').click();
  await getButton(page, 'Leave').click();
  await expect(getButton(page, 'Join event')).toBeVisible();
  await expect(getVisibleText(page, 'No one going yet')).toBeVisible();
  expect((await user.api.listTribes()).items).toHaveLength(1);
});

test('a shared link opens the public page and the app, and the calendar file downloads', async ({
  fixtures,
  openApp,
}) => {
  const [event, user] = await Promise.all([
    fixtures.createApprovedEvent({title: 'Vinyl & <Friends>'}),
    fixtures.createUser(),
  ]);
  const page = await openApp({user, deepLink: event.shareUrl!});

  await getButton(page, 'More options').click();
  const download = page.waitForEvent('download');
  await getButton(page, 'Add to calendar').click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    `SUMMARY:${event.title}`,
  );

  await getButton(page, 'Share event').click();
  await page.goto(await readSharedLink(page));
  await expect(page.getByRole('heading', {name: event.title})).toBeVisible();
  await expect(
    page.getByRole('link', {name: 'Open in Samewhere'}),
  ).toHaveAttribute('href', buildEventLink(event));
});

test('a cold start with no network shows cached events, and a failed join can be retried', async ({
  server,
  fixtures,
  openApp,
}) => {
  const {host, guest} = await createCityUsers(server);
  const event = await fixtures.createApprovedEvent({host});
  const page = await openApp({user: guest});
  await expect
    .poll(async () =>
      JSON.stringify(await page.context().storageState({indexedDB: true})),
    )
    .toContain(event.id);

  await goOffline(page);
  await page.reload();
  await expect(getVisibleText(page, /Last updated/)).toBeVisible();
  await getButton(page, /Rooftop Jazz/).click();
  await expect(page.getByText(event.description)).toBeVisible();

  await chooseIntent(page, 'Explore something new');
  await page.getByRole('textbox', {name: 'Add a note'}).fill('First time');
  await getButton(page, 'Join event and tribe').click();
  const retryButton = page
    .getByRole('dialog')
    .getByRole('button', {name: 'Retry'});
  await expect(retryButton).toBeVisible();
  await goOnline(page);
  await retryButton.click();

  await expect(
    getButton(page, /Explore something new.*First time/),
  ).toBeVisible();
});
