import type {Page} from '@playwright/test';
import {createCityUsers, editEvent} from '@samewhere/server/test/eventFixtures';
import {buildEventRequest} from '@samewhere/server/test/requests';
import {
  expect,
  goOffline,
  goOnline,
  pickDateTime,
  pickPhoto,
  test,
} from '../harness';
import {getButton, getVisibleText, selectTab} from '../harness/controls';
import {
  buildEventLink,
  fillEventBasics,
  fillEventLogistics,
  openHostedEvents,
} from '../harness/events';
import {getAdminWithEmptyQueues} from '../harness/safety';

async function openReviewCard(page: Page, title: string | RegExp) {
  await selectTab(page, 'You');
  await getButton(page, /^Admin review/).click();
  await page.getByRole('tab', {name: /^Events, \d/}).click();
  return page.getByRole('group', {name: title});
}

async function pickCover(page: Page) {
  await getButton(page, 'Add cover image').click();
  await pickPhoto(getButton(page, 'Choose from library'));
}

test('acceptance check 3: an approved event is listed with a tribe that its host owns, and the host is notified', async ({
  server,
  fixtures,
  openApp,
}) => {
  const admin = await getAdminWithEmptyQueues(fixtures);
  const {host, guest} = await createCityUsers(server);
  const page = await openApp({user: host, timezoneId: 'America/Los_Angeles'});
  await getButton(page, 'New event').click();
  await getButton(page, 'Next: when and where').click();
  await expect(page.getByText('Give your event a title.')).toBeVisible();
  await expect(page.getByText('Choose a category.')).toBeVisible();
  await pickCover(page);
  await fillEventBasics(page, 'Clay & Coffee Morning');
  await getButton(page, 'Next: when and where').click();
  await page.getByRole('textbox', {name: 'Capacity'}).fill('1');
  await getButton(page, 'Next: review').click();
  await expect(page.getByText('Choose when it starts.')).toBeVisible();
  await expect(page.getByText('Must be at least 2.')).toBeVisible();
  await fillEventLogistics(page);
  await page.getByRole('textbox', {name: 'Capacity'}).fill('1,200');
  await getButton(page, 'Next: review').click();
  await getButton(page, 'Submit for review').click();
  await expect(page.getByText('Pending review')).toBeVisible();

  const adminPage = await openApp({user: admin});
  const card = await openReviewCard(adminPage, 'Clay & Coffee Morning');
  await card.getByRole('button', {name: 'Approve'}).click();
  await expect(card).toBeHidden();

  await expect(page.getByText('Your event is live.')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(
    getButton(page, /10:00 – 12:00.*Clay & Coffee Morning/),
  ).toBeVisible();
  await getButton(page, 'Notifications, 1 unread').click();
  await expect(
    page.getByText(/Clay & Coffee Morning.* was approved/),
  ).toBeVisible();
  const [event] = (await guest.api.listEvents()).items;
  expect(event).toMatchObject({capacity: 1200, coverUrl: expect.any(String)});
  expect((await host.api.listTribes()).items).toMatchObject([
    {id: event!.tribeId, role: 'owner'},
  ]);
});

test('a host resubmits after a rejection, and the admin must read a late change before approving', async ({
  fixtures,
  openApp,
}) => {
  const admin = await getAdminWithEmptyQueues(fixtures);
  const host = await fixtures.createUser();
  const event = await fixtures.createPendingEvent({host, title: 'Open Mic'});
  const [page, adminPage] = await Promise.all([
    openApp({user: host}),
    openApp({user: admin}),
  ]);
  await openHostedEvents(page);
  const card = await openReviewCard(adminPage, 'Open Mic');

  await card.getByRole('button', {name: 'Reject with reason'}).click();
  await adminPage
    .getByRole('textbox', {name: 'Reason'})
    .fill('Add the street address.');
  await getButton(adminPage, 'Reject event').click();

  await expect(page.getByText('Add the street address.')).toBeVisible();
  await getButton(page, 'Edit and resubmit').click();
  await getButton(page, 'Next: when and where').click();
  await page.getByRole('textbox', {name: 'Venue'}).fill('Rua do Sol 12');
  await getButton(page, 'Next: review').click();
  await getButton(page, 'Resubmit for review').click();
  await expect(page.getByText('Pending review')).toBeVisible();
  await expect(card).toContainText('Rua do Sol 12');

  await editEvent(host, event, {description: 'Swapped text'});
  await expect(card.getByRole('button', {name: 'Approve'})).toBeDisabled();
  await card.getByRole('button', {name: 'Done'}).click();
  await card.getByRole('button', {name: 'Approve'}).click();
  await expect(getButton(page, /Open Mic.*Approved/)).toBeVisible();
});

test('an attendee sees a new time at once, not an unreviewed title, and then the cancellation', async ({
  server,
  fixtures,
  openApp,
}) => {
  const {host, guest} = await createCityUsers(server);
  const event = await fixtures.createApprovedEvent({host});
  await fixtures.joinEvent([guest], event.id);
  const [page, guestPage] = await Promise.all([
    openApp({user: host}),
    openApp({user: guest, deepLink: buildEventLink(event)}),
  ]);
  await openHostedEvents(page);

  await getButton(page, 'Edit').click();
  await page.getByRole('textbox', {name: 'Title'}).fill('Rooftop Samba');
  await getButton(page, 'Next: when and where').click();
  await pickDateTime(getButton(page, /^Start time/), '20:00');
  await page.getByRole('textbox', {name: 'Capacity'}).fill('2');
  await fixtures.joinEvent(await fixtures.createUsers(2), event.id);
  await getButton(page, 'Next: review').click();
  await getButton(page, 'Save changes').click();
  await expect(
    page.getByText('More people than that are already going.'),
  ).toBeVisible();
  await page.getByRole('textbox', {name: 'Capacity'}).fill('');
  await getButton(page, 'Next: review').click();
  await getButton(page, 'Save changes').click();

  await expect(page.getByText('Edit in review')).toBeVisible();
  await expect(getVisibleText(guestPage, '20:00 – 23:00')).toBeVisible();
  await expect(
    guestPage.getByRole('heading', {name: event.title}),
  ).toBeVisible();

  await getButton(page, 'Cancel event').click();
  await getButton(page, 'Yes, cancel it').click();

  await expect(getButton(page, /Rooftop Jazz.*Cancelled/)).toBeVisible();
  await expect(guestPage.getByText('This event was cancelled.')).toBeVisible();
  await getButton(guestPage, 'Browse events').click();
  await expect(getButton(guestPage, 'Notifications, 2 unread')).toBeVisible();
  expect(await host.api.getEvent(buildEventRequest(event))).toMatchObject({
    edit: null,
  });
});

test('a draft survives a failed upload, a restart and a lost response, and creates one event', async ({
  fixtures,
  openApp,
}) => {
  const host = await fixtures.createUser();
  const page = await openApp({user: host});
  const titleField = page.getByRole('textbox', {name: 'Title'});

  async function submitRestoredDraft() {
    await page.reload();
    await getButton(page, 'New event').click();
    await expect(titleField).toHaveValue('Tile Painting');
    await getButton(page, 'Next: when and where').click();
    await getButton(page, 'Next: review').click();
    await getButton(page, 'Submit for review').click();
  }

  await getButton(page, 'New event').click();
  await fillEventBasics(page, 'Tile Painting');
  await goOffline(page);
  await pickCover(page);
  await expect(getButton(page, 'Retry cover image')).toBeVisible();
  await goOnline(page);
  await getButton(page, 'Retry cover image').click();
  await getButton(page, 'Next: when and where').click();
  await fillEventLogistics(page);
  await getButton(page, 'Back').click();
  await getButton(page, 'Close').click();
  await getButton(page, 'Keep draft').click();
  await expect(titleField).toBeHidden();

  await page.route('**/events', route =>
    route.fetch().then(() => route.abort()),
  );
  await submitRestoredDraft();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await page.unrouteAll();
  await submitRestoredDraft();
  await expect(page.getByText('Pending review')).toBeVisible();

  const {items} = await host.api.listOwnEvents({query: {filter: 'hosting'}});
  expect(items).toMatchObject([
    {title: 'Tile Painting', coverUrl: expect.any(String)},
  ]);

  await getButton(page, 'Back').click();
  await getButton(page, 'New event').click();
  await expect(titleField).toHaveValue('');
  await titleField.fill('Abandoned');
  await getButton(page, 'Close').click();
  await getButton(page, 'Discard').click();
  await getButton(page, 'New event').click();
  await expect(titleField).toHaveValue('');
});
