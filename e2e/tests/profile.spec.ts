import {createEventScenario} from '@samewhere/server/test/discoveryFixtures';
import {
  createPhotoFile,
  createVideoFile,
} from '@samewhere/server/test/mediaFiles';
import {expect, test} from '../harness';
import {getButton, selectTab} from '../harness/controls';
import {expectTopCard, swipeTopCard} from '../harness/explore';

async function addProfileMedia({api}) {
  const photos = await Promise.all(
    ['red', 'green', 'blue'].map(async color =>
      api.uploadFile(await createPhotoFile({color})),
    ),
  );
  const video = await api.uploadFile(
    await createVideoFile({container: 'webm', durationSeconds: 5}),
    'video.webm',
    'video/webm',
  );
  const {profile} = await api.getAccount();
  await api.saveProfile({
    body: {
      ...profile,
      photoIds: photos.map(photo => photo.id),
      videoId: video.id,
    },
  });
}

test('shows photos on the card and in the profile, and plays the video', async ({
  openApp,
  fixtures,
}) => {
  const {event, addAttendee} = await createEventScenario(fixtures);
  await addProfileMedia(
    await addAttendee({
      displayName: 'Ines',
      bio: 'Ceramics teacher.',
      note: 'Hello',
    }),
  );
  const page = await openApp({user: await addAttendee()});
  await selectTab(page, 'Explore');

  await swipeTopCard(page, 40);
  await getButton(page, 'Next photo').click();
  await expect(page.getByRole('img', {name: 'Photo 2 of 3'})).toBeVisible();

  await getButton(page, 'Profile').click();
  await expect(page.getByText('Ceramics teacher.')).toBeVisible();
  await expect(page.getByRole('button', {name: event.title})).toContainText(
    'Make friends',
  );
  await getButton(page, 'Open photo 3 of 3').click();
  await expect(page.getByRole('dialog')).toContainText('3 of 3');
  await getButton(page, 'Close').click();

  await getButton(page, 'Play video, 0:05').click();
  await expect
    .poll(() => page.locator('video').evaluate(video => video.currentTime))
    .toBeGreaterThan(0);
  await getButton(page, 'Close').click();
  await expect(page.locator('video')).toHaveCount(0);
});

test('a block from the profile removes both people from each other at once', async ({
  openApp,
  fixtures,
}) => {
  const {addAttendee} = await createEventScenario(fixtures);
  const users = await Promise.all(
    ['Mira', 'Ivo'].map(displayName => addAttendee({displayName})),
  );
  const [mira, ivo] = await Promise.all(users.map(user => openApp({user})));
  for (const [page, otherName] of [
    [mira, 'Ivo'],
    [ivo, 'Mira'],
  ]) {
    await selectTab(page, 'Explore');
    await expectTopCard(page, otherName);
    await getButton(page, 'Profile').click();
  }

  await getButton(mira, 'Block').click();
  await mira.getByRole('dialog').getByRole('button', {name: 'Block'}).click();

  await expect(mira.getByText('Nobody else is going yet')).toBeVisible();
  await expect(ivo.getByText("This person isn't available.")).toBeVisible();
  await getButton(ivo, 'Back').click();
  await expect(ivo.getByText('Nobody else is going yet')).toBeVisible();
});
