import {createChatTribe} from '@samewhere/server/test/chatFixtures';
import {expect, goOffline, goOnline, pickPhoto, test} from '../harness';
import {
  getButton,
  getComposer,
  pressAndHold,
  selectTab,
  sendComposerText,
} from '../harness/controls';
import {readStoredText} from '../harness/deviceStorage';
import {
  chooseMessageAction,
  getChatText,
  openTribeChat,
} from '../harness/tribes';

test('acceptance check 12: two unread messages badge the Tribes tab live, and opening the tribe clears it', async ({
  openApp,
  fixtures,
}) => {
  const {
    members: [ines, lena],
  } = await createChatTribe(fixtures, ['Ines', 'Lena']);
  await ines.sendMessage('Gate 4 at 19:30');
  const page = await openApp({user: lena});
  await selectTab(page, 'Tribes, 1 unread');

  await ines.sendMessage('Bring a torch');
  const mistake = await ines.sendMessage('Wrong chat');
  await expect(page.getByRole('tab', {name: 'Tribes, 3 unread'})).toBeVisible();
  await ines.removeMessage(mistake);
  await expect(page.getByRole('tab', {name: 'Tribes, 2 unread'})).toBeVisible();
  await getButton(page, /Sunrise Ridge Hike.*2 unread.*Bring a torch/).click();

  await expect(getChatText(page, '2 new messages')).toBeVisible();
  await expect.poll(() => lena.api.getBadges()).toMatchObject({tribes: 0});
  await ines.sendMessage('Read while open');
  await expect(getChatText(page, 'Read while open')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, /Read while open/)).not.toHaveAccessibleName(
    /unread/,
  );
  await expect(
    page.getByRole('tab', {name: 'Tribes', exact: true}),
  ).toBeVisible();
  await expect.poll(() => lena.api.getBadges()).toMatchObject({tribes: 0});
});

test('two members see typing, mentions, links, replies, reactions, pins and deletions live', async ({
  openApp,
  fixtures,
}) => {
  const {members} = await createChatTribe(fixtures, ['Ines', 'Tomas']);
  const [inesPage, tomasPage] = await Promise.all(
    members.map(async user => openTribeChat(await openApp({user}))),
  );
  await expect(getChatText(tomasPage, 'No messages yet')).toBeVisible();

  await getComposer(inesPage).pressSequentially('Map: example.com/ridge @to');
  await expect(tomasPage.getByText(/Ines.* is typing/)).toBeVisible();
  await getButton(inesPage, 'Mention Tomas').click();
  await getButton(inesPage, 'Send').click();
  await expect(tomasPage.getByRole('link', {name: '@Tomas'})).toBeVisible();
  await tomasPage.evaluate(
    () => (window.open = url => void (window.openedUrl = url)),
  );
  await tomasPage.getByRole('link', {name: 'example.com/ridge'}).click();
  expect(await tomasPage.evaluate(() => window.openedUrl)).toBe(
    'https://example.com/ridge',
  );

  const text = 'I have two spare seats';
  await sendComposerText(tomasPage, text);
  await chooseMessageAction(inesPage, text, 'Copy text');
  await expect
    .poll(() => inesPage.evaluate(() => navigator.clipboard.readText()))
    .toBe(text);
  await pressAndHold(getChatText(inesPage, text));
  await getButton(inesPage, 'More reactions').click();
  await inesPage.getByRole('checkbox', {name: 'React with 🚗'}).click();
  await tomasPage
    .getByRole('checkbox', {name: '🚗 1 reaction', checked: false})
    .click();
  await pressAndHold(
    inesPage.getByRole('checkbox', {name: '🚗 2 reactions', checked: true}),
  );
  await expect(inesPage.getByRole('dialog', {name: 'Reactions'})).toContainText(
    'Tomas',
  );
  await getButton(inesPage, 'Close sheet').click();

  await chooseMessageAction(inesPage, text, 'Pin message');
  await chooseMessageAction(inesPage, text, 'Reply');
  await sendComposerText(inesPage, 'One for me, please');
  await expect(getButton(tomasPage, /Pinned.*two spare seats/)).toBeVisible();
  await expect(
    getButton(tomasPage, /Reply to .*Tomas.*two spare seats/),
  ).toBeVisible();

  await chooseMessageAction(tomasPage, text, 'Delete');
  await getButton(tomasPage, 'Delete for everyone').click();
  await expect(getChatText(inesPage, 'Message deleted')).toBeVisible();
  await expect(getChatText(inesPage, 'Message not available')).toBeVisible();
  await expect(inesPage.getByText(text)).toHaveCount(0);
});

test('a photo uploads with progress and opens full screen, and a poll counts changed votes', async ({
  openApp,
  fixtures,
}) => {
  const {members} = await createChatTribe(fixtures, ['Ines', 'Tomas']);
  const [inesPage, tomasPage] = await Promise.all(
    members.map(async user => openTribeChat(await openApp({user}))),
  );

  const uploadRoute = new Promise(
    resolve => void tomasPage.route('**/uploads', resolve),
  );
  await getButton(tomasPage, 'Add a photo or poll').click();
  await getButton(tomasPage, /^Photo/).click();
  await pickPhoto(getButton(tomasPage, 'Choose from library'));
  await getButton(tomasPage, 'Send').click();
  await expect(
    tomasPage.getByRole('progressbar', {name: 'Uploading photo'}),
  ).toBeVisible();
  await (await uploadRoute).continue();
  await getButton(inesPage, 'View photo').click();
  await expect(
    inesPage.getByRole('img', {name: 'Photo 1 of 1'}),
  ).toHaveJSProperty('naturalWidth', 400);
  await members[1].removeMessage((await members[1].listHistory())[0]);
  await expect(inesPage.getByRole('img', {name: 'Photo 1 of 1'})).toBeHidden();

  await getButton(inesPage, 'Add a photo or poll').click();
  await getButton(inesPage, /^Poll/).click();
  await inesPage.getByLabel('Question').fill('Where do we meet?');
  await inesPage.getByLabel('Option 1').fill('Station');
  await getButton(inesPage, 'Send poll').click();
  await expect(inesPage.getByText('Give at least two options.')).toBeVisible();
  await inesPage.getByLabel('Option 2').fill('Trailhead');
  await getButton(inesPage, 'Send poll').click();

  await tomasPage.getByRole('radio', {name: 'Station, 0 votes'}).click();
  await inesPage.getByRole('radio', {name: 'Station, 1 vote'}).click();
  await tomasPage.getByRole('radio', {name: 'Trailhead, 0 votes'}).click();
  await expect(
    inesPage.getByRole('radio', {name: 'Trailhead, 1 vote'}),
  ).not.toBeChecked();
  await tomasPage.reload();
  await openTribeChat(tomasPage);
  await expect(
    tomasPage.getByRole('radio', {name: 'Trailhead, 1 vote'}),
  ).toBeChecked();
});

test('history, an unsent message and the draft survive an offline restart, and the chat catches up', async ({
  openApp,
  fixtures,
}) => {
  const {
    members: [ines, noor],
  } = await createChatTribe(fixtures, ['Ines', 'Noor']);
  const outdatedMessage = await ines.sendMessage('Meet at gate 3');
  const page = await openTribeChat(await openApp({user: noor}));
  await expect(getButton(page, "Open Ines's profile")).toBeVisible();
  const readStorage = () => readStoredText(page);
  await expect.poll(readStorage).toMatch(/canModerate/);
  await expect.poll(readStorage).toMatch(/senders\W+userId/);

  await goOffline(page);
  await sendComposerText(page, 'On my way');
  await expect(page.getByText('Not sent')).toBeVisible();
  await getComposer(page).fill('Half a thought');
  await expect.poll(readStorage).toContain('Half a thought');
  await page.reload();
  await openTribeChat(page);

  await expect(getChatText(page, 'Meet at gate 3')).toBeVisible();
  await expect(getButton(page, "Open Ines's profile")).toBeVisible();
  await expect(
    page.getByText("You're offline.").filter({visible: true}),
  ).toBeVisible();
  await expect(getComposer(page)).toHaveValue('Half a thought');
  await getButton(page, 'Retry').click();
  await expect(page.getByText('Not sent')).toBeVisible();

  await ines.removeMessage(outdatedMessage);
  await ines.sendMessage('Meet at gate 4');
  await goOnline(page);

  await expect(getChatText(page, 'Meet at gate 4')).toBeVisible();
  await expect(getChatText(page, /^Sent \d/)).toBeVisible();
  await expect(getChatText(page, 'Meet at gate 3')).toHaveCount(0);
  await expect(getChatText(page, 'On my way')).toHaveCount(1);
  expect((await ines.listHistory()).map(({text}) => text)).toEqual([
    '',
    'Meet at gate 4',
    'On my way',
  ]);
});
