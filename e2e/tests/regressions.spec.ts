import {createChatTribe} from '@samewhere/server/test/chatFixtures';
import {createHeicFile} from '@samewhere/server/test/mediaFiles';
import {expect, test} from '../harness';
import {
  openMediaStep,
  pickFromLibrary,
  signInOnScreen,
  signOutOnScreen,
} from '../harness/accounts';
import {getButton, selectTab} from '../harness/controls';
import {getBell} from '../harness/safety';

/** Returns the characters of `text`, without spaces, in the order in which the element draws them. */
function readVisualOrder(locator, text) {
  return locator.evaluate((element, searchText) => {
    const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
    let node = walker.nextNode();
    while (!node.data.includes(searchText)) {
      node = walker.nextNode();
    }
    const offset = node.data.indexOf(searchText);
    return [...searchText]
      .map((character, index) => {
        const range = new Range();
        range.setStart(node, offset + index);
        range.setEnd(node, offset + index + 1);
        return {character, box: range.getBoundingClientRect()};
      })
      .sort(
        ({box: first}, {box: second}) =>
          first.y - second.y || first.x - second.x,
      )
      .map(({character}) => character.trim())
      .join('');
  }, text);
}

for (const [senderName, text] of [
  ['ليلى', 'Gate 4 at 19:30!'],
  ['Ivo\u202E', 'See you soon'],
]) {
  test(`draws "${text}" and its notification left to right beside a name with another direction`, async ({
    fixtures,
    openApp,
  }) => {
    const {
      members: [lena, sender],
    } = await createChatTribe(fixtures, ['Lena', senderName]);
    await sender.sendMessage('@Lena', {mentionedUserIds: [lena.userId]});
    await sender.sendMessage(text);
    const page = await openApp({user: lena});
    async function expectLeftToRight(expectedText) {
      const locator = page.getByText(expectedText).filter({visible: true});
      await expect(locator).toContainText(senderName.slice(0, 3));
      expect(await readVisualOrder(locator, expectedText)).toBe(
        expectedText.replaceAll(' ', ''),
      );
    }

    await selectTab(page, 'Tribes');
    await expectLeftToRight(text);
    await getBell(page).click();
    await expectLeftToRight('mentioned you');
  });
}

for (const [timezoneId, time] of [
  ['Pacific/Auckland', '2027-01-08T00:15+13:00'],
  ['America/Los_Angeles', '2027-01-06T23:45-08:00'],
]) {
  test(`keeps the birth date picked at ${time}, also after a HEIC file is refused`, async ({
    fixtures,
    openApp,
  }) => {
    const user = await fixtures.createAccount();
    const page = await openApp({user, timezoneId});
    await page.clock.setSystemTime(time);
    await openMediaStep(page);

    await pickFromLibrary(page, 'Add photo 1', {
      name: 'photo.jpg',
      mimeType: 'image/jpeg',
      buffer: createHeicFile(),
    });
    await expect(page.getByText(/Use a JPEG or PNG photo/)).toBeVisible();
    await getButton(page, 'Remove photo 1').click();
    await getButton(page, 'Show me events').click();
    await selectTab(page, 'You');
    await getButton(page, /Edit profile/).click();

    await expect(page.getByText('10 May 2000')).toBeVisible();
    expect((await user.api.getAccount()).profile.birthDate).toBe('2000-05-10');
  });
}

test("discards the previous account's tribes response when it arrives in the next session", async ({
  fixtures,
  openApp,
  server,
}) => {
  const {
    tribeId,
    members: [mira, tomas],
  } = await createChatTribe(fixtures, ['Mira', 'Tomas'], 'Secret Society');
  const {
    members: [lena],
  } = await createChatTribe(fixtures, ['Lena'], 'Book Club');
  await mira.api.updateTribe({params: {tribeId}, body: {visibility: 'invite'}});
  await tomas.sendMessage('Unread by Mira');
  const page = await openApp();
  const delayedRoutes = [];
  let isDelaying = true;
  await page.route(
    url => url.pathname === '/tribes',
    async route => {
      if (isDelaying) {
        delayedRoutes.push({route, response: await route.fetch()});
      } else {
        await route.fallback();
      }
    },
  );
  await signInOnScreen(page, server, mira.email);
  await selectTab(page, 'Tribes, 1 unread');
  await expect.poll(() => delayedRoutes.length).toBeGreaterThan(0);
  await signOutOnScreen(page);
  isDelaying = false;
  await signInOnScreen(page, server, lena.email);
  await selectTab(page, 'Tribes');
  await expect(page.getByText('Book Club')).toBeVisible();

  await Promise.all(
    delayedRoutes.map(({route, response}) => route.fulfill({response})),
  );
  await lena.sendMessage('After the late response');

  await expect(page.getByText('After the late response')).toBeVisible();
  await expect(page.getByText(/Secret Society|Mira/)).toHaveCount(0);
  await expect(
    page.getByRole('tab', {name: 'Tribes', exact: true}),
  ).toBeVisible();
});

test('keeps a typed note when a block resets the cache under the intent sheet', async ({
  fixtures,
  openApp,
}) => {
  const event = await fixtures.createApprovedEvent();
  const [user, blocker] = await fixtures.createUsers(2);
  const page = await openApp({
    user,
    deepLink: `samewhere://events/${event.id}`,
  });
  const noteField = page.getByRole('textbox', {name: 'Add a note'});
  await getButton(page, 'Join event').click();
  await noteField.fill('Coming solo');

  await Promise.all([
    page.waitForResponse(`**/events/${event.id}`),
    blocker.api.blockUser({params: {userId: user.userId}}),
  ]);

  await expect(noteField).toHaveValue('Coming solo');
});
