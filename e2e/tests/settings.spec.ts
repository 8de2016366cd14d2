import {findTablesContaining} from '@samewhere/server/test/accountFixtures';
import {PROFILE_INPUT} from '@samewhere/server/test/fixtures';
import {createPhotoFile} from '@samewhere/server/test/mediaFiles';
import {expect, goOffline, goOnline, test} from '../harness';
import {selectCity} from '../harness/accounts';
import {getButton, selectTab} from '../harness/controls';

const getProfile = async user => (await user.api.getAccount()).profile;

test('saves an edited profile with reordered photos, and asks before discarding changes', async ({
  fixtures,
  openApp,
}) => {
  const user = await fixtures.createUser();
  const photos = await Promise.all(
    ['green', 'blue', 'gold'].map(async color =>
      user.api.uploadFile(await createPhotoFile({color})),
    ),
  );
  const [first, second, third] = photos.map(photo => photo.id);
  await user.api.saveProfile({
    body: {...PROFILE_INPUT, photoIds: [first, second, third]},
  });
  const page = await openApp({user});
  await selectTab(page, 'You');
  await getButton(page, 'Edit profile').click();

  await page.getByRole('textbox', {name: 'Name'}).fill('Mira Rose');
  await getButton(page, 'Edit photo 3').click();
  await getButton(page, 'Make main photo').click();
  await getButton(page, 'Edit photo 2').hover();
  const target = await getButton(page, 'Edit photo 3').boundingBox();
  await page.mouse.down();
  await expect(page.getByTestId('dragged-photo')).toBeVisible();
  await page.mouse.move(
    target.x + target.width / 2,
    target.y + target.height / 2,
    {steps: 5},
  );
  await page.mouse.up();
  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();
  await getButton(page, 'Save profile').click();

  await expect(getButton(page, /Mira Rose/)).toBeVisible();
  expect((await getProfile(user)).photos.map(photo => photo.id)).toEqual([
    third,
    second,
    first,
  ]);

  await getButton(page, 'Edit profile').click();
  await getButton(page, 'Remove photo 1').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();
  await expect(getButton(page, 'Edit profile')).toBeVisible();
  expect((await getProfile(user)).photos).toHaveLength(3);
});

test('changes modes, city and appearance, reverts a failed change, and keeps them after a restart', async ({
  fixtures,
  openApp,
}) => {
  const user = await fixtures.createUser();
  const page = await openApp({user});
  const youTab = page.getByRole('tab', {name: 'You'});
  const romanticSwitch = page.getByRole('switch', {name: 'Romantic mode'});
  await youTab.click();
  await expect(
    page.getByText('Reinstalling the app erases them.'),
  ).toBeVisible();
  await expect(page.getByText('Admin review')).toHaveCount(0);

  await goOffline(page);
  await romanticSwitch.click();
  const failureBanner = page
    .getByRole('alert')
    .filter({hasText: "Can't reach Samewhere"});
  await expect(failureBanner).toBeVisible();
  await expect(romanticSwitch).not.toBeChecked();
  await goOnline(page);
  await failureBanner.getByRole('button', {name: 'Retry'}).click();
  await page.getByRole('switch', {name: 'Social mode'}).click();

  await getButton(page, /^City/).click();
  await selectCity(page, 'Auckland');
  await getButton(page, 'Switch to Auckland').click();
  await getButton(page, /^Appearance/).click();
  await page.getByRole('radio', {name: 'Light'}).click();
  await getButton(page, 'Done').click();

  await page.reload();
  await youTab.click();
  await expect(getButton(page, /^City\s*Auckland/)).toBeVisible();
  await expect(page.getByRole('heading', {name: 'You', exact: true})).toHaveCSS(
    'color',
    'rgb(17, 24, 39)',
  );
  expect(await getProfile(user)).toMatchObject({
    modes: {social: false, romantic: true},
    activeMode: 'romantic',
  });
});

test('deletes the account in the app after a confirmation', async ({
  fixtures,
  openApp,
  server,
}) => {
  const user = await fixtures.createUser();
  const page = await openApp({user});
  await selectTab(page, 'You');
  await getButton(page, 'Delete account').click();
  await page
    .getByRole('switch', {name: 'Also erase my tribe messages'})
    .click();
  await getButton(page, 'Delete my account').click();

  await Promise.all([
    page.waitForRequest(/\/me\?eraseMessages=true/),
    getButton(page, 'Delete for good').click(),
  ]);

  await expect(page.getByText('Your account was deleted.')).toBeVisible();
  expect(await findTablesContaining(server, user.userId)).toEqual([]);
});

test('deletes the account on the web page, which signs the phone out', async ({
  fixtures,
  openApp,
  server,
}) => {
  const user = await fixtures.createUser();
  const phone = await openApp({user});
  await expect(phone.getByRole('tab', {name: 'You'})).toBeVisible();
  const webPage = await phone.context().newPage();

  await webPage.goto(`${server.url}/delete-account`);
  await webPage.getByLabel('E-mail address').fill(user.email);
  await getButton(webPage, 'Send me a code').click();
  await expect(webPage.getByText(user.email)).toBeVisible();
  await webPage
    .getByLabel('Code')
    .fill(server.inbox.getLatestSignInCode(user.email));
  await getButton(webPage, 'Delete my account for good').click();

  await expect(
    webPage.getByRole('heading', {name: 'Your account is deleted'}),
  ).toBeVisible();
  await expect(phone.getByText('Your account was deleted.')).toBeVisible();
});
