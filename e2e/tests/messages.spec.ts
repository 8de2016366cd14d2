import {dumpServerRecords} from '@samewhere/server/test/conversationFixtures';
import {expect, goOffline, goOnline} from '../harness';
import {
  getButton,
  getComposer,
  selectTab,
  sendComposerText,
} from '../harness/controls';
import {
  getMessage,
  openConversation,
  selectMenuAction,
  SENDING_CAPTION,
} from '../harness/conversations';
import {expectTopCard, getTopCard} from '../harness/explore';
import {test} from '../harness/pairTest';

const SENT_CAPTION = /^Sent \d/;

async function openAttendees(page) {
  await selectTab(page, 'Events');
  await getButton(page, /Sunrise Ridge Hike/).click();
  await getButton(page, /^Who's going/).click();
}

test('acceptance check 8: delivers "hi" and keeps neither text nor ciphertext on the server', async ({
  pair: {ines, mayaPage, inesPage},
  server,
}) => {
  const sentFrames = [];
  mayaPage.on('websocket', socket =>
    socket.on('framesent', ({payload}) => sentFrames.push(String(payload))),
  );
  const keyUploads = [];
  mayaPage.on(
    'request',
    request =>
      request.url().endsWith('/me/public-key') && keyUploads.push(request),
  );
  await mayaPage.reload();
  await openAttendees(mayaPage);
  await getButton(mayaPage, 'Message Kofi').click();
  await expect(
    mayaPage.getByText('This person must open the app to receive messages.'),
  ).toBeVisible();
  await getButton(mayaPage, 'Back').click();
  await getButton(mayaPage, 'Message Ines').click();
  await expect(
    mayaPage.getByText('You both want an activity partner').last(),
  ).toBeVisible();
  expect((await ines.api.listConnections()).items).toEqual([]);

  await sendComposerText(mayaPage, 'hi');
  await sendComposerText(mayaPage, 'the zebra umbrella is mine');

  await expect(mayaPage.getByText(SENT_CAPTION)).toBeVisible();
  await expect(
    inesPage.getByRole('tab', {name: 'Messages, 2 unread'}),
  ).toBeVisible();
  await openConversation(inesPage, 'Maya');
  await expect(getMessage(inesPage, 'Maya: hi')).toBeVisible();
  await sendComposerText(inesPage, 'hello');
  await expect(getMessage(mayaPage, 'Ines: hello')).toBeVisible();
  await expect(mayaPage.getByText('Online', {exact: true})).toBeVisible();
  await getButton(inesPage, 'Back').click();
  await expect(
    inesPage.getByRole('tab', {name: 'Messages', exact: true}),
  ).toBeVisible();

  const ciphertexts = sentFrames.flatMap(
    frame => /"ciphertext":"([^"]+)"/.exec(frame)?.[1] ?? [],
  );
  const records = await dumpServerRecords(server);
  expect(ciphertexts.length).toBeGreaterThanOrEqual(2);
  expect(records).toContain(ines.userId);
  expect(records + sentFrames.join()).not.toMatch(
    /zebra umbrella|[(,"]hi[),"]/,
  );
  for (const prefix of ciphertexts.map(ciphertext => ciphertext.slice(0, 24))) {
    expect(records).not.toContain(prefix);
    expect(records).not.toContain(
      Buffer.from(prefix, 'base64').toString('hex'),
    );
  }
  expect(keyUploads).toEqual([]);
});

test('acceptance check 9: shows sending until the recipient comes online, across a restart', async ({
  pair: {mayaPage, inesPage, connectPair},
}) => {
  await connectPair();
  await goOffline(inesPage);
  await openConversation(mayaPage, 'Ines');
  await sendComposerText(mayaPage, 'Milk or no milk?');
  await expect(mayaPage.getByText(SENDING_CAPTION)).toBeVisible();
  await mayaPage.reload();
  await openConversation(mayaPage, 'Ines');
  await expect(mayaPage.getByText(SENDING_CAPTION)).toBeVisible();

  await goOnline(inesPage);

  await expect(mayaPage.getByText(SENT_CAPTION)).toBeVisible();
  await openConversation(inesPage, 'Maya');
  await expect(getMessage(inesPage, 'Maya: Milk or no milk?')).toBeVisible();

  await goOffline(inesPage);
  await sendComposerText(inesPage, 'No milk');
  await expect(inesPage.getByText('Not sent', {exact: true})).toBeVisible();
  await goOnline(inesPage);
  await expect(inesPage.getByText('Online', {exact: true})).toBeVisible();
  await getButton(inesPage, 'Retry').click();
  await expect(getMessage(mayaPage, 'Ines: No milk')).toHaveCount(1);

  await getComposer(mayaPage).fill('Unfinished thought');
  await getButton(mayaPage, 'Back').click();
  await getButton(mayaPage, /Draft: \W?Unfinished thought/).click();
  await expect(getComposer(mayaPage)).toHaveValue('Unfinished thought');
});

test('acceptance check 10: a block hides both people and stops messages, and a report still works', async ({
  pair: {maya, mayaPage, inesPage},
  fixtures,
}) => {
  await selectTab(inesPage, 'Explore');
  await expectTopCard(inesPage, 'Maya');
  await openAttendees(mayaPage);
  await getButton(mayaPage, 'Message Ines').click();
  await sendComposerText(mayaPage, 'hi');
  await openConversation(inesPage, 'Maya');
  await expect(getMessage(inesPage, 'Maya: hi')).toBeVisible();

  await selectMenuAction(mayaPage, 'Block');
  await getButton(mayaPage, 'Block').click();

  await expect(
    inesPage.getByText("This person isn't available."),
  ).toBeVisible();
  await expect(getComposer(inesPage)).toBeHidden();
  await getButton(inesPage, 'Back').click();
  await getButton(inesPage, /^Ended conversations/).click();
  await getButton(inesPage, /^Conversation 1/).click();
  await getButton(inesPage, 'Report this person').click();
  await inesPage.getByText(/^Harassment/).click();
  await getButton(inesPage, 'Send report').click();
  const admin = await fixtures.getAdmin();
  await expect
    .poll(async () =>
      (await admin.api.listReports({query: {limit: 100}})).items.map(
        report => report.targetId,
      ),
    )
    .toContain(maya.userId);
  await inesPage.reload();

  for (const [page, hiddenName] of [
    [mayaPage, 'Ines'],
    [inesPage, 'Maya'],
  ]) {
    await selectTab(page, 'Explore');
    await expectTopCard(page, 'Kofi');
    await getButton(page, /^Skip/).click();
    await expect(getTopCard(page)).toBeHidden();
    await openAttendees(page);
    await expect(getButton(page, 'Message Kofi')).toBeVisible();
    await expect(getButton(page, `Message ${hiddenName}`)).toBeHidden();
  }
});

test('asks before resending to a reinstalled phone, whose safety number is new', async ({
  pair: {ines, mayaPage, inesPage, connectPair},
  openApp,
}) => {
  async function readSafetyNumber(page) {
    await selectMenuAction(page, 'Safety number');
    return page.getByTestId('safety-number').textContent();
  }
  await connectPair();
  await Promise.all([
    openConversation(mayaPage, 'Ines'),
    openConversation(inesPage, 'Maya'),
  ]);
  const firstNumber = await readSafetyNumber(mayaPage);
  expect(firstNumber).toMatch(/^\d{60}$/);
  expect(await readSafetyNumber(inesPage)).toBe(firstNumber);
  await getButton(mayaPage, 'Mark as verified').click();
  await expect(getButton(mayaPage, 'Clear verification')).toBeVisible();
  await getButton(mayaPage, 'Back').click();
  await goOffline(inesPage);
  await sendComposerText(mayaPage, 'Still on for Friday?');
  await expect(mayaPage.getByText(SENDING_CAPTION)).toBeVisible();

  const reinstalledPage = await openApp({user: ines});
  await openConversation(reinstalledPage, 'Maya');
  await expect(
    mayaPage.getByText(/Your safety number with .*Ines.* changed/),
  ).toBeVisible();
  await expect(mayaPage.getByText('Waiting for you to confirm')).toBeVisible();
  await expect(
    reinstalledPage.getByText(/Maya.* has a message for you/),
  ).toBeVisible();
  await getButton(mayaPage, 'Send anyway').click();

  await expect(
    getMessage(reinstalledPage, 'Maya: Still on for Friday?'),
  ).toBeVisible();
  const secondNumber = await readSafetyNumber(mayaPage);
  expect(secondNumber).not.toBe(firstNumber);
  expect(await readSafetyNumber(reinstalledPage)).toBe(secondNumber);
  await expect(getButton(mayaPage, 'Mark as verified')).toBeVisible();
});

test('opens a long conversation at its end and loads earlier pages on scrolling', async ({
  pair: {mayaPage, inesPage, connectPair},
}) => {
  await connectPair();
  await openConversation(mayaPage, 'Ines');
  for (let number = 1; number <= 50; number++) {
    await sendComposerText(mayaPage, `Note ${number}`);
  }
  await expect(getMessage(mayaPage, 'You: Note 50')).toBeInViewport();

  await openConversation(inesPage, 'Maya');
  await expect(getMessage(inesPage, 'Maya: Note 50')).toBeInViewport();
  await getMessage(inesPage, 'Maya: Note 50').hover();
  await expect(async () => {
    await inesPage.mouse.wheel(0, -1500);
    await expect(getMessage(inesPage, 'Maya: Note 1')).toBeInViewport({
      timeout: 500,
    });
  }).toPass();
});

test('a web address sent with Enter arrives as a link', async ({
  pair: {mayaPage, inesPage, connectPair},
}) => {
  await connectPair();
  await openConversation(mayaPage, 'Ines');
  await openConversation(inesPage, 'Maya');

  await getComposer(mayaPage).fill('Meet here: example.com/gate ');
  await getComposer(mayaPage).press('Enter');

  await expect(
    inesPage.getByRole('link', {name: 'example.com/gate'}),
  ).toBeVisible();
  await expect(getComposer(mayaPage)).toHaveValue('');
});
