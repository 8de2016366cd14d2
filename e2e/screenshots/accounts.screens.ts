import {PAGE_PATHS} from '@samewhere/contract';
import {readDemoImage} from '@samewhere/dev/demo/demoImages';
import {
  getIncorrectCode,
  requestSignInCode,
} from '@samewhere/server/test/accountFixtures';
import {PROFILE_INPUT} from '@samewhere/server/test/fixtures';
import {createVideoFile} from '@samewhere/server/test/mediaFiles';
import {denyMediaAccess, expect, goOffline, goOnline, test} from '../harness';
import {
  pickFromLibrary,
  submitAboutStep,
  submitEmail,
} from '../harness/accounts';
import {getButton} from '../harness/controls';
import {captureScreen} from './captureScreen';
import {uploadDemoImage} from './demoContent';

const BIO =
  'New in town and collecting rooftop views. Will trade restaurant tips for jazz records.';
const PHOTO_NAMES = ['portraits/maya', 'covers/hike', 'covers/clay'] as const;
test('sign-in screens', async ({openApp, server}) => {
  const email = 'maya.costa@example.com';
  const page = await openApp();
  await expect(getButton(page, 'Continue with Apple')).toBeVisible();
  await captureScreen(page, 'welcome');
  await submitEmail(page, email);
  await page
    .getByLabel('Sign-in code')
    .fill(getIncorrectCode(server.inbox.getLatestSignInCode(email)));
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'sign-in-code');
  await getButton(page, 'Change e-mail').click();
  await captureScreen(page, 'sign-in-email');
  await goOffline(page);
  await page.reload();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'welcome-offline');
});

test('onboarding screens', async ({fixtures, openApp}) => {
  await fixtures.createApprovedEvent();
  const page = await openApp({user: await fixtures.createAccount()});
  await page.getByRole('textbox', {name: 'Bio'}).fill(BIO);
  await submitAboutStep(page, 'Maya', `${new Date().getFullYear() - 16}-01-01`);
  await captureScreen(page, 'onboarding-about');
  await submitAboutStep(page);
  await page.getByLabel('Search cities').fill('Li');
  await expect(page.getByRole('radio', {name: 'Lima'})).toBeVisible();
  await page.getByRole('radio', {name: 'Lisbon'}).click();
  await captureScreen(page, 'onboarding-city');

  await getButton(page, 'Continue with Lisbon').click();
  const photos = await Promise.all(
    PHOTO_NAMES.map(async name => ({
      name: 'photo.jpg',
      mimeType: 'image/jpeg',
      buffer: await readDemoImage(name),
    })),
  );
  await pickFromLibrary(page, 'Add photo 1', photos);
  await expect(getButton(page, /^Edit photo/)).toHaveCount(3);
  await goOffline(page);
  await pickFromLibrary(page, 'Add photo 4', photos[0]);
  await expect(getButton(page, 'Retry photo 4')).toBeVisible();
  await goOnline(page);
  await pickFromLibrary(page, /^Add a video/, {
    name: 'hello.mp4',
    mimeType: 'video/mp4',
    buffer: Buffer.from(await createVideoFile({durationSeconds: 24})),
  });
  await expect(page.getByText('Uploaded', {exact: true})).toBeVisible();
  await captureScreen(page, 'onboarding-media');
  await denyMediaAccess(page);
  await getButton(page, 'Add photo 5').click();
  await getButton(page, 'Take a photo').click();
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await captureScreen(page, 'media-access-denied');
});

test('settings screens', async ({fixtures, openApp}) => {
  const user = await fixtures.createUser({
    role: 'admin',
    email: 'maya.c@example.com',
  });
  const photoIds = await Promise.all(
    PHOTO_NAMES.map(name => uploadDemoImage(user, name)),
  );
  await user.api.saveProfile({
    body: {
      ...PROFILE_INPUT,
      displayName: 'Maya',
      bio: BIO,
      photoIds,
      modes: {social: true, romantic: true},
    },
  });
  await user.api.blockUser({params: await fixtures.createUser()});
  await fixtures.createPendingEvent();
  const page = await openApp({user});
  await page.getByRole('tab', {name: 'You'}).click();
  await expect(getButton(page, /^Blocked people\s*1/)).toBeVisible();
  await captureScreen(page, 'you');

  for (const [openLabel, name, closeLabel] of [
    ['Edit profile', 'you-edit-profile', 'Back'],
    [/^City/, 'you-change-city', 'Back'],
    [/^Appearance/, 'you-appearance', 'Done'],
    ['Credits', 'you-credits', 'Back'],
    ['Delete account', 'you-delete-account', 'Back'],
    ['Sign out', 'you-sign-out', 'Cancel'],
  ] as const) {
    await getButton(page, openLabel).click();
    await expect(getButton(page, closeLabel)).toBeVisible();
    await captureScreen(page, name);
    await getButton(page, closeLabel).click();
  }
});

test('suspended screen', async ({fixtures, openApp}) => {
  const user = await fixtures.createUser();
  await (
    await fixtures.getAdmin()
  ).api.suspendUser({
    params: user,
    body: {reason: 'Repeatedly advertising ticket resales in tribe chats.'},
  });
  const page = await openApp({user});
  await expect(page.getByText('support@samewhere.example')).toBeVisible();
  await captureScreen(page, 'suspended');
});

test('policy pages and the sign-in e-mail', async ({page, server}) => {
  for (const pagePath of Object.values(PAGE_PATHS)) {
    await page.goto(server.url + pagePath);
    await captureScreen(page, `page-${pagePath.slice(1)}`);
  }
  await requestSignInCode(server, 'noor@example.com');
  await page.setContent(server.inbox.messages.at(-1).html);
  await captureScreen(page, 'mail-sign-in-code');
});
