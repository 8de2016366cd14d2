import {
  BOTH_MODES,
  sendConnect,
} from '@samewhere/server/test/discoveryFixtures';
import {createVideoFile} from '@samewhere/server/test/mediaFiles';
import {expect, goOffline, test} from '../harness';
import {getButton, selectTab} from '../harness/controls';
import {dragTopCard, expectTopCard} from '../harness/explore';
import {
  captureScreen,
  captureStableImage,
  captureWhenVisible,
  saveImage,
} from './captureScreen';
import {createPortraitUser, uploadDemoImage} from './demoContent';

async function createEvent(fixtures, title, categoryId, cover) {
  const host = await fixtures.createUser();
  const coverId = await uploadDemoImage(host, `covers/${cover}`);
  return fixtures.createApprovedEvent({host, title, categoryId, coverId});
}

async function createInes(fixtures) {
  const ines = await createPortraitUser(fixtures, 'Ines', {
    birthDate: '1999-06-01',
    bio: 'Ceramics teacher with a film camera. Happiest uphill, ideally with a pastry at the top.',
  });
  const {profile} = await ines.api.getAccount();
  const photoIds = await Promise.all(
    ['clay', 'tiles', 'sea'].map(name =>
      uploadDemoImage(ines, `covers/${name}`),
    ),
  );
  const video = await ines.api.uploadFile(
    await createVideoFile({container: 'webm', durationSeconds: 18}),
    'video.webm',
    'video/webm',
  );
  await ines.api.saveProfile({
    body: {
      ...profile,
      photoIds: [profile.avatar.id, ...photoIds],
      videoId: video.id,
    },
  });
  return ines;
}

async function createExploreScene(fixtures) {
  const [hike, jazz, maya, ines, rafa] = await Promise.all([
    createEvent(fixtures, 'Sunrise Ridge Hike', 'outdoor', 'hike'),
    createEvent(fixtures, 'Rooftop Jazz at Dusk', 'music', 'jazz'),
    createPortraitUser(fixtures, 'Maya'),
    createInes(fixtures),
    createPortraitUser(fixtures, 'Rafa', {modes: BOTH_MODES}),
  ]);
  await fixtures.joinEvent(
    [maya, ines],
    hike.id,
    'activity_partners',
    'Steady pace, lots of photo stops. Would love a regular weekend trail buddy.',
  );
  await fixtures.joinEvent([maya], jazz.id);
  await fixtures.joinEvent(
    [rafa, ines],
    jazz.id,
    'explore',
    'First jazz night ever. Tell me when to clap and the first round is on me.',
  );
  return {maya, rafa};
}

test('Social Explore and Profile', async ({openApp, fixtures}) => {
  const page = await openApp({user: (await createExploreScene(fixtures)).maya});
  await selectTab(page, 'Explore');
  await captureWhenVisible(page, 'Shown first', 'explore-social');
  await dragTopCard(page, 150);
  // One variant only, since a resize would cancel the gesture.
  await saveImage('explore-drag-dark.png', await captureStableImage(page));
  await page.mouse.up();
  await getButton(page, 'Close sheet').click();
  await getButton(page, 'More options for Ines').click();
  await captureWhenVisible(page, 'View profile', 'explore-options');
  await getButton(page, 'View profile').click();
  await captureWhenVisible(page, 'Ceramics teacher', 'profile');
  await getButton(page, /^Play video/).click();
  await captureScreen(page, 'profile-video');
  await getButton(page, 'Close').click();
  await getButton(page, 'Back').click();
  await goOffline(page);
  await captureWhenVisible(page, "You're offline.", 'explore-offline');
  await getButton(page, 'Skip').click();
  await captureWhenVisible(page, "Couldn't skip", 'explore-failed-swipe');
  await getButton(page, 'Profile').click();
  await captureWhenVisible(page, 'Try again', 'profile-error');
});

test('Romantic Explore and Match', async ({openApp, fixtures}) => {
  const {maya, rafa} = await createExploreScene(fixtures);
  const page = await openApp({user: maya});
  await selectTab(page, 'Explore');
  await selectTab(page, 'Romantic');
  await captureWhenVisible(page, 'Not now', 'explore-romantic-opt-in');
  await getButton(page, 'Turn on Romantic').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureWhenVisible(page, 'First jazz night', 'explore-romantic');
  await getButton(page, 'Filters').click();
  await page.getByRole('radio', {name: 'Rooftop Jazz'}).click();
  await captureScreen(page, 'explore-filters');
  await getButton(page, /^Romantic preferences/).click();
  await captureWhenVisible(page, 'Your gender', 'romantic-preferences');
  await getButton(page, 'Back').click();
  await sendConnect(rafa, maya, 'romantic');
  await captureWhenVisible(page, 'First jazz night', 'explore-filtered');
  await getButton(page, 'Connect').click();
  await captureWhenVisible(page, 'Pick an opener', 'match');
});

test('Explore states', async ({openApp, fixtures}) => {
  const user = await fixtures.createUser();
  const page = await openApp({user});
  const heldRoutes = [];
  await page.route('**/explore?*', route => heldRoutes.push(route));
  await selectTab(page, 'Explore');
  await captureScreen(page, 'explore-loading');
  await Promise.all(heldRoutes.map(route => route.abort()));
  await captureWhenVisible(page, 'Try again', 'explore-error');
  await page.unrouteAll();
  await getButton(page, 'Try again').click();
  await captureWhenVisible(page, 'Join an event to see', 'explore-no-events');

  const displayName = 'Maria da Conceição Albuquerque Figueired';
  const event = await fixtures.createApprovedEvent({
    title:
      'An Evening of Fado, Petiscos and Stories from the Old Quarters of Alfama',
  });
  await fixtures.joinEvent(
    [user, await fixtures.createUser({displayName})],
    event.id,
    'activity_partners',
    'أول مرة لي هنا، تعالوا نتعرف!',
  );
  await getButton(page, 'Browse events').click();
  await selectTab(page, 'Explore');
  await expectTopCard(page, displayName);
  await captureScreen(page, 'explore-long-text');
  await getButton(page, 'Profile').click();
  await captureWhenVisible(page, 'Report', 'profile-long-text');
  await getButton(page, 'Back').click();
  await getButton(page, 'Skip').click();
  await captureWhenVisible(page, "You've seen everyone", 'explore-all-seen');
});

test('Small group', async ({openApp, fixtures}) => {
  const event = await createEvent(
    fixtures,
    'Night Market Crawl',
    'food',
    'market',
  );
  async function addMember(name, note?) {
    const user = await createPortraitUser(fixtures, name);
    await fixtures.joinEvent([user], event.id, 'group', note);
    return user;
  }
  const user = await addMember('Maya');
  await addMember('Tomas', 'Will queue for anything fried.');
  const page = await openApp({
    user,
    deepLink: `samewhere://events/${event.id}`,
  });
  await getButton(page, /^Finding your group/).click();
  await captureWhenVisible(page, "We'll let you know", 'group-waiting');
  await addMember('Leila', 'Vegetarian, happy to split plates.');
  await addMember('Kofi', 'I know the good dumpling stall.');
  await addMember('Elsa', 'New here. Show me everything.');
  await captureWhenVisible(page, 'Five of you', 'group-ready');
  await getButton(page, 'Leave this group').click();
  await captureWhenVisible(page, 'Leave this group?', 'group-leave');
  await getButton(page, 'Leave group').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(page, 'group-left');
});
