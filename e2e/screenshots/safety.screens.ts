import type {Page} from '@playwright/test';
import {connectChatMember} from '@samewhere/server/test/chatFixtures';
import type {Fixtures} from '@samewhere/server/test/fixtures';
import {createVideoFile} from '@samewhere/server/test/mediaFiles';
import {buildUserRequest} from '@samewhere/server/test/requests';
import {
  reportMessage,
  reportTarget,
  resolveTarget,
  saveProfileFields,
  suspendUser,
} from '@samewhere/server/test/safetyFixtures';
import {expect, goOffline, test} from '../harness';
import {
  closeSheet,
  navigateBack,
  pressButton,
  waitForText,
} from '../harness/controls';
import {
  getAdminWithEmptyQueues,
  getBell,
  getReviewCard,
  openAdminRecord,
  openFromYouTab,
  pressCardButton,
} from '../harness/safety';
import {captureScreen, captureWhenVisible} from './captureScreen';
import {createPortraitUser, uploadDemoImage} from './demoContent';

const HOUR_MS = 3_600_000;

async function createHike(fixtures: Fixtures) {
  const cityId = await fixtures.createCity();
  const users = await Promise.all(
    ['Maya', 'Gil', 'Nico', 'Ines', 'Kofi', 'Bruno'].map(name =>
      createPortraitUser(fixtures, name, {cityId}),
    ),
  );
  const event = await fixtures.createApprovedEvent({
    host: users[0],
    title: 'Sunrise Ridge Hike',
    categoryId: 'outdoor',
  });
  await fixtures.joinEvent(users, event.id);
  const [maya, gil, nico, ines, kofi, bruno] = await Promise.all(
    users.map(user => connectChatMember(user, event.tribeId)),
  );
  return {event, maya, gil, nico, ines, kofi, bruno};
}

/** Captures a screen while its requests to `urlPattern` are pending, and after they have failed. */
async function captureLoadingAndError(
  page: Page,
  urlPattern: RegExp,
  name: string,
  openScreen: () => Promise<void>,
) {
  let failRequests = () => {};
  const failure = new Promise<void>(resolve => (failRequests = resolve));
  await page.route(urlPattern, route => failure.then(() => route.abort()));
  await openScreen();
  await expect(
    page.getByLabel('Loading').filter({visible: true}),
  ).toBeVisible();
  await captureScreen(page, `${name}-loading`);
  failRequests();
  await captureWhenVisible(page, 'Try again', `${name}-error`);
  await page.unrouteAll({behavior: 'wait'});
  await pressButton(page, 'Try again');
}

test('admin review', async ({openApp, fixtures, server}) => {
  const admin = await getAdminWithEmptyQueues(fixtures);
  server.clock.advanceTime(-2 * HOUR_MS);
  const {event, maya, gil, nico, ines, kofi, bruno} =
    await createHike(fixtures);
  await fixtures.createPendingEvent({
    host: kofi,
    title: 'Open Mic in the Cellar',
    categoryId: 'comedy',
    venue: 'The Crooked Stair',
    capacity: 40,
    description:
      'Ten comics, five minutes each. First-timers go early and get the loudest applause.',
    coverId: await uploadDemoImage(kofi, 'covers/comedy'),
  });
  const earlierMessage = await gil.sendMessage('Beginners always hold us up');
  await reportMessage([kofi], earlierMessage.id);
  await resolveTarget(admin, earlierMessage.id, {action: 'remove_content'});
  await kofi.sendMessage('Checked the trail today. All clear!');
  await ines.sendMessage('First hike in years. Is a slow pace OK?');
  const message = await gil.sendMessage(
    'Slow walkers ruin it for the rest of us.',
  );
  await maya.sendMessage('Every pace is welcome here.');
  await kofi.sendMessage('Trail map is here: example.com/ridge');
  await reportTarget(ines, 'tribe_message', message.id, {
    text: 'He does this every time I post.',
  });
  await reportMessage([maya, kofi], message.id);
  const video = await nico.api.uploadFile(
    await createVideoFile({container: 'webm', durationSeconds: 18}),
  );
  await saveProfileFields(nico, {
    photoIds: [await uploadDemoImage(nico, 'portraits/nico')],
    videoId: video.id,
  });
  await reportTarget(ines, 'user', nico.userId, {
    reason: 'fake',
    text: 'These photos belong to someone else.',
  });
  await reportTarget(gil, 'event', event.id, {
    reason: 'other',
    text: 'The trail is closed that week.',
  });
  await suspendUser(
    admin,
    bruno,
    'Selling fake festival passes in several tribes.',
  );
  server.clock.resetTime();

  const page = await openApp({user: admin});
  await captureLoadingAndError(page, /\/admin\//, 'admin-review', () =>
    openFromYouTab(page, 'Admin review'),
  );
  await captureWhenVisible(page, 'auto-hidden', 'admin-review');
  await page.getByRole('tab', {name: 'Reports'}).click();
  await captureWhenVisible(page, 'The trail is closed', 'admin-reports');

  await pressCardButton(getReviewCard(page, 'Gil'), 'Details');
  await captureWhenVisible(page, 'Every pace', 'admin-report-message');
  await page.getByText('removed a message').scrollIntoViewIfNeeded();
  await captureScreen(page, 'admin-report-record');
  await navigateBack(page);
  await pressCardButton(getReviewCard(page, 'Nico'), 'Details');
  await captureWhenVisible(page, 'As reported', 'admin-report-profile');
  await pressButton(page, 'Play video, 0:18');
  await expect
    .poll(() => page.locator('video').evaluate(player => player.currentTime))
    .toBeGreaterThan(0);
  await pressButton(page, 'Close');
  await pressButton(page, 'Remove content');
  await captureWhenVisible(page, 'Clear the profile', 'admin-remove-sheet');
  await closeSheet(page);
  await pressButton(page, 'Suspend user');
  await captureWhenVisible(page, 'Suspend account', 'admin-suspend-sheet');
  await closeSheet(page);
  await navigateBack(page);

  await openAdminRecord(page, 'Suspended accounts');
  await captureWhenVisible(page, 'Lift suspension', 'admin-suspensions');
  await navigateBack(page);
  await openAdminRecord(page, 'Action log');
  await page.getByRole('tab', {name: 'Everyone'}).click();
  await captureWhenVisible(page, 'Reports hid', 'admin-action-log');
  await navigateBack(page);
  await page.getByRole('radio', {name: 'Held messages'}).click();
  await captureWhenVisible(page, 'Has a link', 'admin-held-messages');
  await getAdminWithEmptyQueues(fixtures);
  await page.getByRole('tab', {name: 'All'}).click();
  await waitForText(page, 'Nothing to review');
  await goOffline(page);
  await captureWhenVisible(
    page,
    "You're offline.",
    'admin-review-empty-offline',
  );
});

test('notifications', async ({openApp, fixtures, server}) => {
  const emptyPage = await openApp({user: await fixtures.createUser()});
  await captureLoadingAndError(
    emptyPage,
    /\/notifications/,
    'notifications',
    () => getBell(emptyPage).click(),
  );
  await captureWhenVisible(emptyPage, 'all caught up', 'notifications-empty');

  server.clock.advanceTime(-26 * HOUR_MS);
  const {event, maya, ines, kofi, nico} = await createHike(fixtures);
  await maya.api.markNotificationsRead();
  server.clock.resetTime();
  const jazz = await fixtures.createApprovedEvent({host: nico});
  await fixtures.joinEvent([maya, ines, kofi], jazz.id, 'group');
  const jazzHost = await connectChatMember(nico, jazz.tribeId);
  await jazzHost.sendMessage('Doors open at seven');
  await jazzHost.sendMessage("I'll hold us a table");
  await ines.api.createConnection({
    body: {userId: maya.userId, mode: 'social'},
  });
  const page = await openApp({user: maya});
  await waitForText(page, 'Sunrise Ridge Hike');
  const author = await connectChatMember(kofi, event.tribeId);
  const mentionMaya = (text: string) =>
    author.sendMessage(`@Maya ${text}`, {mentionedUserIds: [maya.userId]});
  await mentionMaya('where do we meet?');
  await page.getByRole('button', {name: 'Open notification'}).focus();
  await captureScreen(page, 'notification-banner');
  await pressButton(page, 'Hide notification');
  await getBell(page).click();
  await captureWhenVisible(page, 'wants to connect', 'notifications');
  await goOffline(page);
  await captureWhenVisible(page, "You're offline.", 'notifications-offline');
});

test('report and block', async ({openApp, fixtures}) => {
  const {maya, gil, nico} = await createHike(fixtures);
  const page = await openApp({user: maya});
  await page.getByRole('tab', {name: 'Explore'}).click();
  await pressButton(page, 'Profile');
  await pressButton(page, 'Report');
  await captureWhenVisible(page, 'Something else', 'report-sheet-reasons');
  await pressButton(page, /^Fake/);
  await page.getByRole('textbox').fill('These photos belong to someone else.');
  await captureScreen(page, 'report-sheet-details');
  await closeSheet(page);
  await pressButton(page, 'Block');
  await captureWhenVisible(page, 'Your conversation ends', 'block-sheet');
  await closeSheet(page);
  await navigateBack(page);

  await openFromYouTab(page, 'Blocked people');
  await captureWhenVisible(page, "haven't blocked", 'blocked-people-empty');
  await maya.api.blockUser(buildUserRequest(gil));
  await maya.api.blockUser(buildUserRequest(nico));
  await captureWhenVisible(page, 'Nico', 'blocked-people');
  await pressButton(page, /^Unblock .Gil/);
  await captureWhenVisible(page, "isn't restored", 'unblock-sheet');
});
