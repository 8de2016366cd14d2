import {
  createChatTribe,
  postNumberedMessages,
} from '@samewhere/server/test/chatFixtures';
import {WAIT_TIMEOUT_MS} from '@samewhere/server/test/waitTimeout';
import {expect, test} from '../harness';
import {getChatText, openTribeChat} from '../harness/tribes';

test('a reply jumps to an unloaded source, and the unread and latest buttons lead back', async ({
  openApp,
  fixtures,
}) => {
  const {
    tribeId,
    members: [ines, noor],
  } = await createChatTribe(fixtures, ['Ines', 'Noor']);
  const messages = await postNumberedMessages(fixtures, tribeId, 300);
  await noor.socket.sendEvent('tribe:read', {
    tribeId,
    messageId: messages[269].id,
  });
  await ines.sendMessage('About this one', {replyToId: messages[99].id});
  const page = await openTribeChat(await openApp({user: noor}));
  const latestButton = page.getByRole('button', {name: 'Jump to latest'});
  await expect(getChatText(page, 'About this one')).toBeInViewport();

  await page.getByRole('button', {name: '31 new messages'}).click();
  await expect(getChatText(page, 'Message 271')).toBeInViewport();
  await latestButton.click();
  await page.getByRole('button', {name: /Reply to .*Message 100/}).click();
  await expect(getChatText(page, 'Message 100')).toBeInViewport();

  await ines.sendMessage('Meanwhile');
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 500);
    await expect(getChatText(page, /^Message 1[6-9]\d$/).first()).toBeVisible({
      timeout: 100,
    });
  }).toPass({intervals: [50], timeout: WAIT_TIMEOUT_MS});
  await latestButton.click();
  await expect(getChatText(page, 'Meanwhile')).toBeInViewport();
  await expect(latestButton).toBeHidden();
});

test('the list follows a burst, and neither older nor newer messages move it once the user has scrolled up', async ({
  openApp,
  fixtures,
}) => {
  const {
    tribeId,
    members: [ines, noor],
  } = await createChatTribe(fixtures, ['Ines', 'Noor']);
  await postNumberedMessages(fixtures, tribeId, 150);
  const page = await openTribeChat(await openApp({user: noor}));
  await expect(getChatText(page, 'Message 150')).toBeInViewport();
  await postNumberedMessages(fixtures, tribeId, 60, 151);
  await expect(getChatText(page, 'Message 210')).toBeInViewport();
  expect(await getChatText(page, /^Message \d+$/).count()).toBeLessThan(80);

  const olderPageRoute = new Promise(
    resolve => void page.route(/beforeSequence/, resolve, {times: 1}),
  );
  const anchor = getChatText(page, 'Message 103');
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(page.getByLabel('Loading messages')).toBeInViewport({
      ratio: 1,
      timeout: 200,
    });
  }).toPass({intervals: [50], timeout: WAIT_TIMEOUT_MS});
  await anchor.hover();
  const initialBox = await anchor.boundingBox();

  await (await olderPageRoute).continue();
  await expect(getChatText(page, 'Message 100')).toBeAttached();
  await ines.sendMessage('Arrived while reading');

  await expect(
    page.getByRole('button', {name: 'Jump to latest, 1 unread'}),
  ).toBeVisible();
  await expect
    .poll(async () => Math.abs((await anchor.boundingBox()).y - initialBox.y))
    .toBeLessThan(2);
});

test('during a long burst, scrolling up stays near the latest messages, and the unread button reaches the first one', async ({
  openApp,
  fixtures,
}) => {
  const {
    tribeId,
    members: [, noor],
  } = await createChatTribe(fixtures, ['Ines', 'Noor']);
  let postedCount = 0;
  async function postBatches(batchCount) {
    for (let index = 0; index < batchCount; index++) {
      await postNumberedMessages(fixtures, tribeId, 15, postedCount + 1);
      postedCount += 15;
    }
  }
  await postBatches(2);
  const page = await openTribeChat(await openApp({user: noor}));
  const latestButton = page.getByRole('button', {name: /^Jump to latest/});
  async function followBurst() {
    for (let index = 0; index < 4; index++) {
      await postBatches(1);
      await expect(
        getChatText(page, `Message ${postedCount}`),
      ).toBeInViewport();
    }
  }
  await expect(getChatText(page, 'Message 30')).toBeInViewport();

  await followBurst();
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, -300);
    await expect(latestButton).toBeVisible({timeout: 5000});
  }).toPass({timeout: WAIT_TIMEOUT_MS});
  await expect(
    getChatText(page, `Message ${postedCount - 18}`),
  ).toBeInViewport();

  await latestButton.click();
  await followBurst();
  await page.getByRole('button', {name: '30 new messages'}).click();
  await expect(getChatText(page, /^Message 1$/)).toBeInViewport();
});
