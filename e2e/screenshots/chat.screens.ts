import {
  connectChatMember,
  createChatTribe,
  postNumberedMessages,
} from '@samewhere/server/test/chatFixtures';
import {readDemoImage} from '@samewhere/dev/demo/demoImages';
import {expect, goOffline, pickFiles, test} from '../harness';
import {getComposer, pressAndHold, sendComposerText} from '../harness/controls';
import {
  chooseMessageAction,
  getChatText,
  openTribeChat,
} from '../harness/tribes';
import {captureScreen} from './captureScreen';
import {createPortraitUser, uploadDemoImage} from './demoContent';

const TRAIL_TEXT = 'Checked the trail today. All clear!';
const REPLY_TEXT = 'Worth the 5 am alarm, then';

async function createConversation(fixtures) {
  const users = await Promise.all(
    ['Maya', 'Ines', 'Dev', 'Kofi', 'Amara'].map(name =>
      createPortraitUser(fixtures, name),
    ),
  );
  const {id: tribeId} = await users[0].api.createTribe({
    body: {
      name: 'Sunrise Ridge Hike',
      description: '',
      visibility: 'open',
      coverId: await uploadDemoImage(users[0], 'covers/hike'),
    },
  });
  await Promise.all(
    users.slice(1).map(({api}) => api.joinTribe({params: {tribeId}, body: {}})),
  );
  const members = await Promise.all(
    users.map(user => connectChatMember(user, tribeId)),
  );
  const [maya, ines, dev, kofi, amara] = members;
  const sendEvent = (member, name, message, fields) =>
    member.socket.sendEvent(name, {tribeId, messageId: message.id, ...fields});

  await sendEvent(
    maya,
    'tribe:pin',
    await maya.sendMessage('We set off at 06:00. Bring a torch.'),
  );
  await maya.sendMessage('@Amara the route is at example.com/ridge', {
    mentionedUserIds: [amara.userId],
  });
  const photo = await ines.sendMessage(TRAIL_TEXT, {
    imageId: await uploadDemoImage(ines, 'covers/hike'),
  });
  const spam = await dev.sendMessage('Cheap passes');
  await maya.removeMessage(spam);
  await sendEvent(maya, 'tribe:read', spam);
  await dev.sendMessage(REPLY_TEXT, {replyToId: photo.id});
  const poll = await kofi.sendMessage('Where do we meet?', {
    pollOptions: ['Station, 05:15', 'Trailhead, 05:50'],
  });
  for (const [index, member] of members.entries()) {
    await sendEvent(member, 'tribe:react', photo, {
      emoji: index < 3 ? '😍' : '🙌',
      isActive: true,
    });
    await sendEvent(member, 'tribe:vote', poll, {
      optionIndex: index < 4 ? 0 : 1,
    });
  }
  return {tribeId, maya, amara};
}

async function captureSheet(page, name) {
  await captureScreen(page, name);
  await page.getByRole('button', {name: 'Close sheet'}).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

test('tribe chat as the host', async ({openApp, fixtures}) => {
  const {tribeId, maya, amara} = await createConversation(fixtures);
  const page = await openTribeChat(await openApp({user: maya}));
  await expect(
    page.getByRole('button', {name: "Open Kofi's profile"}),
  ).toBeVisible();
  await amara.socket.sendEvent('tribe:typing', {tribeId});
  await expect(page.getByText('is typing')).toBeVisible();
  await captureScreen(page, 'chat');

  await pressAndHold(getChatText(page, REPLY_TEXT));
  await captureScreen(page, 'chat-menu-host');
  await page.getByRole('button', {name: 'More reactions'}).click();
  await captureSheet(page, 'chat-reaction-picker');
  await chooseMessageAction(page, REPLY_TEXT, 'Remove message');
  await captureSheet(page, 'chat-remove');
  await chooseMessageAction(page, TRAIL_TEXT, 'See who reacted');
  await expect(page.getByRole('dialog').getByText('Amara')).toBeVisible();
  await captureSheet(page, 'chat-reactors');

  await page.getByRole('button', {name: 'Add a photo or poll'}).click();
  await captureScreen(page, 'chat-attach');
  await page.getByRole('button', {name: /^Poll/}).click();
  await page.getByLabel('Question').fill('Breakfast afterwards?');
  await page.getByRole('button', {name: 'Add an option'}).click();
  await page.getByRole('button', {name: 'Send poll'}).click();
  await captureSheet(page, 'chat-poll-form');
});

test('tribe chat as a member', async ({openApp, fixtures}) => {
  const {tribeId, maya, amara} = await createConversation(fixtures);
  const params = {tribeId};
  const page = await openTribeChat(await openApp({user: amara}));
  await page.getByRole('button', {name: /Pinned/}).click();
  await captureScreen(page, 'chat-start');

  await sendComposerText(page, 'Forecast: example.com/weather');
  await maya.api.updatePostingRules({params, body: {slowModeSeconds: 30}});
  await chooseMessageAction(page, REPLY_TEXT, 'Reply');
  await getComposer(page).fill('Can I ride with @');
  await expect(page.getByRole('button', {name: 'Mention Kofi'})).toBeAttached();
  await captureScreen(page, 'chat-composing');

  await maya.api.updatePostingRules({params, body: {slowModeSeconds: 0}});
  await getComposer(page).fill('Last year');
  await page.getByRole('button', {name: 'Add a photo or poll'}).click();
  await page.getByRole('button', {name: /^Photo/}).click();
  const photoFile = {
    name: 'dusk.jpg',
    mimeType: 'image/jpeg',
    buffer: await readDemoImage('covers/dusk'),
  };
  await pickFiles(
    page.getByRole('button', {name: 'Choose from library'}),
    photoFile,
  );
  await captureScreen(page, 'chat-photo-draft');
  await page.route('**/uploads', () => {});
  await sendComposerText(page, 'Last year');
  await captureScreen(page, 'chat-uploading');
  await chooseMessageAction(page, 'Last year', 'Delete');

  const target = {userId: amara.userId};
  await maya.api.timeOutTribeMember({
    params,
    body: {target, durationMinutes: 60, reason: 'Keep it on topic'},
  });
  await expect(page.getByText("You're timed out.")).toBeVisible();
  await captureScreen(page, 'chat-timed-out');
  await maya.api.banTribeMember({
    params,
    body: {target, reason: 'Repeated spam'},
  });
  await expect(page.getByText("You're not in this tribe")).toBeVisible();
  await captureScreen(page, 'chat-removed');
});

test('tribe chat states', async ({openApp, fixtures, pageErrors}) => {
  pageErrors.allowError(/status of 503/);
  const {
    tribeId,
    members: [maya],
  } = await createChatTribe(fixtures, ['Maya']);
  const page = await openApp({user: maya});
  let startFailing;
  const failure = new Promise(resolve => (startFailing = resolve));
  await page.route('**/messages?*', route =>
    failure.then(() => route.fulfill({status: 503})),
  );
  await openTribeChat(page);
  await captureScreen(page, 'chat-loading');
  startFailing();
  await expect(page.getByText("Couldn't load this")).toBeVisible();
  await captureScreen(page, 'chat-error');
  await page.unrouteAll({behavior: 'wait'});
  await expect(getChatText(page, 'No messages yet')).toBeVisible();
  await captureScreen(page, 'chat-empty');

  await page.getByRole('button', {name: 'Back'}).click();
  await postNumberedMessages(fixtures, tribeId, 30);
  await openTribeChat(page);
  await expect(
    page.getByRole('button', {name: '30 new messages'}),
  ).toBeVisible();
  await goOffline(page);
  await sendComposerText(page, 'I have two spare seats');
  await expect(page.getByText('Not sent')).toBeVisible();
  await captureScreen(page, 'chat-offline');
});
