import type {Page} from '@playwright/test';
import {
  createEventChat,
  reportMessage,
  reportTarget,
  resolveTarget,
} from '@samewhere/server/test/safetyFixtures';
import {expect, goOffline, goOnline, test} from '../harness';
import {
  matchSentence,
  pressAndHold,
  pressButton,
  submitSheet,
  waitForText,
} from '../harness/controls';
import {
  getAdminWithEmptyQueues,
  getReviewCard,
  openAdminRecord,
  openFromYouTab,
  pressCardButton,
} from '../harness/safety';
import {openTribeChat} from '../harness/tribes';

const EVENT_TITLE = 'Sunrise Ridge Hike';
const MESSAGE_TEXT = 'Slow walkers ruin it for the rest of us';

function getMessage(page: Page) {
  return page.getByText(MESSAGE_TEXT).filter({visible: true});
}

test('acceptance check 11: three reports hide a message and list it for admins, and Dismiss restores it', async ({
  openApp,
  fixtures,
}) => {
  const admin = await getAdminWithEmptyQueues(fixtures);
  const {
    members: [maya, gil, ines, kofi],
  } = await createEventChat(fixtures, ['Maya', 'Gil', 'Ines', 'Kofi']);
  await ines.sendMessage('Is a slow pace OK?');
  const message = await gil.sendMessage(MESSAGE_TEXT);
  const [adminPage, inesPage, kofiPage] = await Promise.all(
    [admin, ines, kofi].map(user => openApp({user})),
  );
  await openFromYouTab(adminPage, 'Admin review');
  await waitForText(adminPage, 'Nothing to review');
  await reportMessage([maya], message.id);

  for (const page of [kofiPage, inesPage]) {
    await openTribeChat(page, EVENT_TITLE);
    await pressAndHold(getMessage(page));
    await pressButton(page, 'Report');
    await pressButton(page, /^Harassment/);
    await page
      .getByRole('textbox', {name: 'What happened?'})
      .fill('Aimed at Ines');
    await submitSheet(page, 'Send report');
  }

  for (const page of [kofiPage, inesPage]) {
    await waitForText(page, 'Message hidden while it is reviewed');
    await expect(getMessage(page)).toHaveCount(0);
  }
  const card = getReviewCard(adminPage, 'Gil');
  await expect(card).toContainText('3 reports · auto-hidden');
  await expect(card).toContainText(MESSAGE_TEXT);
  await waitForText(adminPage, '1 waiting · oldest first');

  await pressCardButton(card, 'Details');
  await waitForText(adminPage, 'Is a slow pace OK?');
  await waitForText(adminPage, 'Aimed at Ines');
  await pressButton(adminPage, 'Dismiss');

  await waitForText(adminPage, 'Nothing to review');
  await expect(getMessage(kofiPage)).toBeVisible();
});

test('Remove content removes a message, clears a profile, closes a tribe and cancels an event, and logs each', async ({
  openApp,
  fixtures,
}) => {
  const admin = await getAdminWithEmptyQueues(fixtures);
  const {
    eventId,
    members: [, gil, nico, ines],
  } = await createEventChat(fixtures, ['Maya', 'Gil', 'Nico', 'Ines']);
  const tribe = await nico.api.createTribe({
    body: {name: 'Cheap Passes', description: '', visibility: 'open'},
  });
  await fixtures.joinEvent([nico], eventId, 'friends', 'Passes for sale');
  await reportMessage([ines], (await gil.sendMessage(MESSAGE_TEXT)).id);
  await reportTarget(ines, 'user', nico.userId);
  await reportTarget(ines, 'tribe', tribe.id);
  await reportTarget(ines, 'event', eventId);
  const page = await openApp({user: admin});
  await openFromYouTab(page, 'Admin review');
  await page.getByRole('tab', {name: /^Reports.*4/}).click();

  for (const [cardName, confirmLabel] of [
    ['Gil', 'Remove the message'],
    ['Nico', 'Clear the profile'],
    ['Cheap Passes', 'Close the tribe'],
  ]) {
    await pressCardButton(getReviewCard(page, cardName), 'Remove content');
    await submitSheet(page, confirmLabel);
    await expect(getReviewCard(page, cardName)).toHaveCount(0);
  }
  await pressCardButton(getReviewCard(page, EVENT_TITLE), 'Remove content');
  await goOffline(page);
  await pressButton(page, 'Cancel the event');
  await waitForText(page, "Can't reach Samewhere");
  await goOnline(page);
  await submitSheet(page, 'Retry');

  await waitForText(page, 'No open reports');
  expect(await ines.listHistory()).toMatchObject([{status: 'removed'}]);
  expect(await nico.api.getTribe({params: {tribeId: tribe.id}})).toMatchObject({
    isClosed: true,
  });
  const event = await nico.api.getEvent({params: {eventId}});
  expect(event.status).toBe('cancelled');
  expect(JSON.stringify(event)).not.toContain('Passes for sale');
  await openAdminRecord(page, 'Action log');
  for (const sentence of [
    'removed a message from Gil',
    "cleared Nico's profile",
    'closed the tribe',
    'cancelled an event',
  ]) {
    await waitForText(page, matchSentence(sentence));
  }
});

test('a suspension locks the open phone with its reason and hides the person live, until it is lifted', async ({
  openApp,
  fixtures,
}) => {
  const admin = await getAdminWithEmptyQueues(fixtures);
  const {
    members: [gil, ines],
  } = await createEventChat(fixtures, ['Gil', 'Ines']);
  await gil.sendMessage(MESSAGE_TEXT);
  await reportTarget(ines, 'user', gil.userId);
  const [adminPage, gilPage, inesPage] = await Promise.all(
    [admin, gil, ines].map(user => openApp({user})),
  );
  await openTribeChat(inesPage, EVENT_TITLE);
  await expect(getMessage(inesPage)).toBeVisible();
  await openFromYouTab(adminPage, 'Admin review');

  await pressButton(adminPage, 'Suspend user');
  const reasonField = adminPage.getByRole('textbox', {name: 'Reason'});
  await reasonField.fill(' ');
  await pressButton(adminPage, 'Suspend account');
  await waitForText(adminPage, 'Tell them why.');
  await reasonField.fill('Mocking other hikers.');
  await submitSheet(adminPage, 'Suspend account');

  await waitForText(gilPage, 'Your account is suspended');
  await waitForText(gilPage, 'Mocking other hikers.');
  await expect(
    inesPage.getByRole('button', {name: /^Moderation/}),
  ).toBeVisible();
  await expect(inesPage.getByText(/Gil|Slow walkers/)).toHaveCount(0);

  await openAdminRecord(adminPage, 'Suspended accounts');
  await pressCardButton(getReviewCard(adminPage, 'Gil'), 'Lift suspension');
  await submitSheet(adminPage, 'Lift suspension');

  await waitForText(adminPage, 'Nobody is suspended');
  await expect(getMessage(inesPage)).toBeVisible();
  await pressButton(gilPage, 'Check again');
  await openTribeChat(gilPage, EVENT_TITLE);
  await ines.sendMessage('Welcome back');
  await waitForText(gilPage, 'Welcome back');
});

test("an admin decides held messages, and learns of another admin's decision on the open report", async ({
  openApp,
  fixtures,
  server,
}) => {
  const admin = await getAdminWithEmptyQueues(fixtures);
  server.clock.advanceTime(-61 * 60_000);
  const {
    members: [maya, ...authors],
  } = await createEventChat(fixtures, ['Maya', 'Yuki', 'Gil', 'Nico']);
  for (const author of authors) {
    await author.sendMessage(`See https://example.com/${author.displayName}`);
  }
  server.clock.resetTime();
  await reportTarget(authors[0], 'user', maya.userId);
  const page = await openApp({
    user: await fixtures.createUser({role: 'admin'}),
  });
  await openFromYouTab(page, 'Admin review');

  await pressCardButton(getReviewCard(page, 'Maya'), 'Details');
  await waitForText(page, 'Reports upheld');
  await resolveTarget(admin, maya.userId, {action: 'dismiss'});
  await waitForText(page, 'Someone else has already reviewed this.');
  await expect(page.getByRole('button', {name: 'Dismiss'})).toHaveCount(0);

  await pressButton(page, 'Back');
  for (const [name, label] of [
    ['Yuki', 'Approve'],
    ['Gil', 'Remove'],
  ]) {
    await pressCardButton(getReviewCard(page, name), label);
    await expect(getReviewCard(page, name)).toHaveCount(0);
  }
  await pressCardButton(getReviewCard(page, 'Nico'), 'Suspend');
  await submitSheet(page, 'Suspend account');

  await expect(getReviewCard(page, 'Nico')).toHaveCount(0);
  expect(await maya.listHistory()).toMatchObject([
    {text: 'See https://example.com/Yuki'},
  ]);
  await expect(authors[2].api.getAccount()).rejects.toMatchObject({
    code: 'suspended',
  });
});
