import {signInByEmail} from '@samewhere/server/test/accountFixtures';
import {generateEmail} from '@samewhere/server/test/fixtures';
import {
  createPhotoFile,
  createVideoFile,
} from '@samewhere/server/test/mediaFiles';
import {
  denyMediaAccess,
  expect,
  goOffline,
  goOnline,
  pickFiles,
  test,
} from '../harness';
import {
  openMediaStep,
  pickFromLibrary,
  signInOnScreen,
  submitAboutStep,
} from '../harness/accounts';
import {getButton} from '../harness/controls';

const createPhoto = async () => ({
  name: 'photo.jpg',
  mimeType: 'image/jpeg',
  buffer: await createPhotoFile(),
});
const createVideo = async durationSeconds => ({
  name: 'video.mp4',
  mimeType: 'video/mp4',
  buffer: Buffer.from(await createVideoFile({durationSeconds})),
});

test('acceptance check 1: a birth date 16 years ago blocks onboarding', async ({
  fixtures,
  openApp,
}) => {
  const user = await fixtures.createAccount();
  const page = await openApp({user});

  await submitAboutStep(page, 'Ivo', `${new Date().getFullYear() - 16}-01-01`);

  await expect(page.getByText('You must be 18 or older.')).toBeVisible();
  await expect(page.getByRole('textbox', {name: 'Name'})).toHaveValue('Ivo');
  expect((await user.api.getAccount()).profile).toBeNull();
});

test('signs up from Welcome to Events, through a failed upload and a restart', async ({
  openApp,
  server,
}) => {
  const email = generateEmail();
  const page = await openApp({timezoneId: 'America/Los_Angeles'});
  await signInOnScreen(page, server, email);
  await getButton(page, 'Continue').click();
  await expect(page.getByRole('alert')).toContainText([
    'Enter your name.',
    'Pick your birth date.',
  ]);
  await page.getByRole('textbox', {name: 'Bio'}).fill('Happiest uphill.');
  await submitAboutStep(page, 'Noor', '2000-05-10');

  await page.getByLabel('Search cities').fill('zzzz');
  await expect(page.getByText('No city by that name.')).toBeVisible();
  await getButton(page, 'Continue').click();
  await expect(page.getByRole('alert')).toContainText('Search for your city');
  await page.getByLabel('Search cities').fill('LI ');
  await expect(page.getByRole('radio')).toHaveCount(3);
  await page
    .getByRole('radio', {name: /Liverpool.*England, United Kingdom/})
    .click();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Birth date, 10 May 2000')).toBeVisible();
  await getButton(page, 'Continue').click();
  await getButton(page, 'Continue with Liverpool').click();

  await page.getByRole('radio', {name: 'Romantic'}).click();
  await goOffline(page);
  await pickFromLibrary(page, 'Add photo 1', [
    await createPhoto(),
    await createPhoto(),
  ]);
  await expect(getButton(page, 'Retry photo 2')).toBeVisible();
  await getButton(page, 'Show me events').click();
  await expect(page.getByText('Retry it or remove it')).toBeVisible();
  await goOnline(page);
  await getButton(page, 'Retry photo 1').click();
  await expect(getButton(page, 'Edit photo 1')).toBeVisible();

  await page.reload();
  await expect(getButton(page, 'Edit photo 2')).toBeVisible();
  await pickFromLibrary(page, /^Add a video/, await createVideo(2));
  await expect(page.getByText('Uploaded', {exact: true})).toBeVisible();
  await getButton(page, 'Show me events').click();

  await expect(
    page.getByRole('tab', {name: 'Events', selected: true}),
  ).toBeVisible();
  const {api} = await signInByEmail(server, email);
  const getProfile = async () => (await api.getAccount()).profile;
  await expect.poll(getProfile).toMatchObject({
    publicKey: expect.any(String),
    displayName: 'Noor',
    birthDate: '2000-05-10',
    bio: 'Happiest uphill.',
    city: {name: 'Liverpool'},
    photos: {length: 2},
    video: {width: 96},
    modes: {social: true, romantic: true},
    activeMode: 'romantic',
  });
});

test('explains a denied permission, a video over the limit and an unreadable photo', async ({
  fixtures,
  openApp,
}) => {
  const page = await openApp({user: await fixtures.createAccount()});
  await openMediaStep(page);
  await denyMediaAccess(page);

  await getButton(page, /^Add a video/).click();
  await getButton(page, 'Record a video').click();
  await expect(page.getByRole('alert')).toContainText(
    'Allow camera access in Settings',
  );
  await getButton(page, 'Open Settings').click();
  await getButton(page, 'Allow').click();
  await pickFiles(
    getButton(page, 'Choose from library'),
    await createVideo(62),
  );

  await expect(page.getByRole('alert')).toContainText(
    'Videos can be up to 60 seconds long.',
  );

  await page.reload();
  await pickFromLibrary(page, 'Add photo 1', {
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('not an image'),
  });
  await expect(page.getByText("We can't read that file.")).toBeVisible();
  await expect(getButton(page, 'Retry photo 1')).toHaveCount(0);
  await getButton(page, 'Show me events').click();
  await expect(
    page.getByText("Remove the file that didn't upload"),
  ).toBeVisible();
});
