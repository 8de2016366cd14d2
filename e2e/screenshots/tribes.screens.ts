import type {Route} from '@playwright/test';
import {connectChatMember} from '@samewhere/server/test/chatFixtures';
import type {Fixtures, TestUser} from '@samewhere/server/test/fixtures';
import {reportMessage} from '@samewhere/server/test/safetyFixtures';
import {
  createTestTribe,
  setTribeRole,
} from '@samewhere/server/test/tribeFixtures';
import {expect, goOffline, goOnline, openLink, test} from '../harness';
import {
  closeSheet,
  navigateBack,
  pressButton,
  selectTab,
} from '../harness/controls';
import {openTribeDetails, openTribeModeration} from '../harness/tribes';
import {captureScreen, captureWhenVisible} from './captureScreen';
import {createPortraitUser, uploadDemoImage} from './demoContent';

const NAMES = [
  'Maya',
  'Kofi',
  'Ines',
  'Nico',
  'Yuki',
  'Leila',
  'Bruno',
  'Gil',
  'Amara',
];

async function postMessage(
  user: TestUser,
  tribeId: string,
  text: string,
  imageId?: string,
) {
  return (await connectChatMember(user, tribeId)).sendMessage(text, {imageId});
}

async function createHostedHike(fixtures: Fixtures) {
  const cityId = await fixtures.createCity();
  const users = await Promise.all(
    NAMES.map(name => createPortraitUser(fixtures, name, {cityId})),
  );
  const [maya] = users;
  const hike = await fixtures.createApprovedEvent({
    host: maya,
    title: 'Sunrise Ridge Hike',
    categoryId: 'outdoor',
    coverId: await uploadDemoImage(maya, 'covers/hike'),
  });
  await fixtures.joinEvent(users, hike.id);
  return {users, hike};
}

test('tribes', async ({fixtures, openApp}) => {
  const {users, hike} = await createHostedHike(fixtures);
  const [maya, kofi, ines, nico, yuki, leila, ...others] = users;
  const sketchers = await createTestTribe(maya, {
    description: 'We draw one Lisbon square every Sunday. Any pen, any level.',
    visibility: 'invite',
    coverId: await uploadDemoImage(maya, 'covers/tiles'),
    members: users.slice(1),
  });
  await setTribeRole(maya, sketchers.id, ines, 'moderator');
  await maya.api.updateTribeMembership({
    params: sketchers.params,
    body: {muted: true},
  });
  await postMessage(maya, sketchers.id, 'Same bench next week');
  const market = await fixtures.createApprovedEvent({
    host: ines,
    title: 'Night Market',
    categoryId: 'food',
    coverId: await uploadDemoImage(ines, 'covers/market'),
  });
  await fixtures.joinEvent([leila, maya, kofi, ...others], market.id, 'group');
  const group = (await maya.api.listTribes()).items.find(
    ({kind}) => kind === 'group',
  )!;
  await postMessage(kofi, market.tribeId, "I'll hold us a table");
  await postMessage(leila, group.id, 'Dumplings first, yes?');
  await postMessage(yuki, hike.tribeId, 'Trail map is here: example.com/ridge');
  await postMessage(kofi, hike.tribeId, 'Where do we meet?');
  const swimmers = await createTestTribe(ines, {
    name: 'Cold Water Club',
    description: 'Sunrise dips at Carcavelos, then coffee. Nobody swims alone.',
    coverId: await uploadDemoImage(ines, 'covers/sea'),
    members: others,
  });
  await createTestTribe(nico, {
    name: 'Open Mic Crew',
    description: 'Five minutes each and a kind crowd.',
    coverId: await uploadDemoImage(nico, 'covers/comedy'),
    members: [yuki],
  });
  await createTestTribe(kofi, {name: 'Ridge Car Pool', eventId: hike.id});
  await createTestTribe(yuki, {
    name: 'Board Games and Very Long Dinners in Alfama',
  });

  const page = await openApp({user: maya});
  await selectTab(page, 'Tribes');
  await captureWhenVisible(page, 'Cold Water Club', 'tribes');
  await goOffline(page);
  await captureWhenVisible(page, "You're offline", 'tribes-offline');
  await goOnline(page);
  await expect(page.getByRole('alert')).toHaveCount(0);

  await pressButton(page, 'See all open tribes');
  await captureWhenVisible(page, 'Five minutes each', 'tribes-discover');
  await pressButton(page, /^Ridge Car Pool/);
  await captureWhenVisible(page, 'Join tribe', 'tribe-preview');
  await navigateBack(page);
  await page.getByLabel('Search tribes').fill('chess');
  await captureWhenVisible(page, 'No tribes match', 'tribes-discover-empty');
  await navigateBack(page);

  await pressButton(page, 'Create tribe');
  await captureWhenVisible(page, 'Who can join', 'tribe-create');
  await pressButton(page, /^Linked event/);
  await expect(page.getByRole('radio', {name: 'Night Market'})).toBeVisible();
  await captureScreen(page, 'tribe-link-event');
  await closeSheet(page);
  await pressButton(page, 'Close');

  await openTribeDetails(page, group.name);
  await captureWhenVisible(page, /^Joined /, 'tribe-detail-group');
  await navigateBack(page, 2);
  await openTribeDetails(page, sketchers.name);
  await captureWhenVisible(page, /^Joined /, 'tribe-detail');
  await pressButton(page, 'Leave tribe');
  await captureWhenVisible(page, 'becomes the host', 'tribe-leave');
  await closeSheet(page);
  await captureScreen(page, 'tribe-detail-end');
  await pressButton(page, 'See all members');
  await captureWhenVisible(page, 'Amara', 'tribe-members');
  await pressButton(page, 'Manage Ines');
  await captureWhenVisible(page, 'Make host', 'tribe-member-menu');
  await closeSheet(page);

  await openLink(page, 'samewhere://invites/unknown');
  await captureWhenVisible(page, 'no longer works', 'tribe-invite-invalid');
  await openLink(page, swimmers.inviteUrl);
  await captureWhenVisible(page, 'Join tribe', 'tribe-invite');
  await page.goto(swimmers.inviteUrl);
  await captureWhenVisible(page, 'Open in Samewhere', 'tribe-invite-page');
});

test('tribes while loading, failing and empty', async ({
  fixtures,
  openApp,
  pageErrors,
}) => {
  pageErrors.allowError(/ERR_INTERNET_DISCONNECTED/);
  const page = await openApp({
    user: await fixtures.createUser({cityId: await fixtures.createCity()}),
  });
  await selectTab(page, 'Tribes');
  await captureWhenVisible(page, 'No tribes yet', 'tribes-empty');

  const routes: Route[] = [];
  await page.route('**/invites/*', route => routes.push(route));
  await openLink(page, 'samewhere://invites/pending');
  await captureWhenVisible(page, 'Tribe invite', 'tribe-invite-loading');
  await Promise.all(routes.map(route => route.abort('internetdisconnected')));
  await captureWhenVisible(page, 'Try again', 'tribe-invite-error');
});

test('host tools', async ({fixtures, openApp}) => {
  const {users, hike} = await createHostedHike(fixtures);
  const [maya, kofi, ines, nico, yuki, leila, bruno, gil] = users;
  const {tribeId} = hike;
  const params = {tribeId};
  const page = await openApp({user: maya});
  await openTribeModeration(page, hike.title);
  await captureWhenVisible(page, 'Nobody is timed out', 'moderation-empty');

  const spam = await postMessage(
    nico,
    tribeId,
    'Cheap festival passes, today only. Ask me how.',
  );
  await reportMessage([kofi, ines], spam.id, {reason: 'spam'});
  await bruno.api.blockUser({params: {userId: maya.userId}});
  const flyer = await postMessage(
    bruno,
    tribeId,
    'Skip the hike, come to my party',
    await uploadDemoImage(bruno, 'covers/disco'),
  );
  await reportMessage([kofi, ines, leila], flyer.id, {reason: 'inappropriate'});
  await postMessage(yuki, tribeId, 'Trail map is here: example.com/ridge');
  await setTribeRole(maya, tribeId, ines, 'moderator');
  await maya.api.updatePostingRules({
    params,
    body: {
      slowModeSeconds: 30,
      blockedWords: ['resale', 'crypto', 'promo code', 'guest list'],
    },
  });
  await ines.api.banTribeMember({
    params,
    body: {target: {userId: gil.userId}, reason: 'Selling tickets'},
  });
  await maya.api.timeOutTribeMember({
    params,
    body: {target: {userId: kofi.userId}, durationMinutes: 42},
  });
  await captureWhenVisible(page, 'min left', 'moderation');

  await pressButton(page, 'Time out');
  await captureWhenVisible(page, 'Time out for', 'moderation-timeout');
  await closeSheet(page);
  await pressButton(page, /^Nico/);
  await pressButton(page, 'Remove from tribe');
  await captureWhenVisible(page, 'Remove and ban', 'moderation-ban');
  await closeSheet(page);
  await pressButton(page, /^Blocked words/);
  await captureWhenVisible(page, 'promo code', 'moderation-blocked-words');
  await closeSheet(page);
  await page.getByText('Selling tickets').scrollIntoViewIfNeeded();
  await captureScreen(page, 'moderation-restrictions');
  await pressButton(page, 'See all reported messages');
  await captureWhenVisible(page, 'Hidden member', 'moderation-reports');
  await navigateBack(page);
  await pressButton(page, 'Action log');
  await captureWhenVisible(page, 'set slow mode', 'moderation-log');
});
