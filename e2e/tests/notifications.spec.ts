import {randomUUID} from 'node:crypto';
import {createEventChat} from '@samewhere/server/test/safetyFixtures';
import {emitPush, expect, test} from '../harness';
import {
  matchSentence,
  pressButton,
  selectTab,
  waitForText,
} from '../harness/controls';
import {getBell} from '../harness/safety';

test('the bell counts live, and each row opens its subject and clears its badge', async ({
  openApp,
  fixtures,
}) => {
  const {
    members: [maya, ivo],
  } = await createEventChat(fixtures, ['Maya', 'Ivo\u202E']);
  const page = await openApp({user: maya});
  const expectUnreadCount = (count: number) =>
    expect(getBell(page)).toHaveAccessibleName(
      count > 0 ? `Notifications, ${count} unread` : 'Notifications',
    );
  async function openRow(sentence: string, expectedText: string) {
    await getBell(page).click();
    await pressButton(page, matchSentence(`Unread: ${sentence}`));
    await waitForText(page, expectedText);
    await pressButton(page, 'Back');
    await pressButton(page, 'Back');
  }
  await expectUnreadCount(1);
  await selectTab(page, 'Tribes');
  await waitForText(page, 'Sunrise Ridge Hike');

  await ivo.sendMessage('Gate 4 at 19:30!');
  await ivo.sendMessage('See you soon');
  await expect(page.getByRole('tab', {name: 'Tribes, 2 unread'})).toBeVisible();
  await expectUnreadCount(2);

  await openRow('2 new messages', 'Gate 4 at 19:30!');
  await expectUnreadCount(1);
  await openRow('Sunrise Ridge Hike was approved', 'A local trio plays');
  await expectUnreadCount(0);

  await getBell(page).click();
  await ivo.api.createConnection({body: {userId: maya.userId, mode: 'social'}});
  await ivo.sendMessage('@Maya are you in?', {mentionedUserIds: [maya.userId]});
  await waitForText(page, '\u2068Ivo\u2069 wants to connect');
  await waitForText(page, '\u2068Ivo\u2069 mentioned you');
  await pressButton(page, 'Mark all as read');
  await expect(page.getByRole('button', {name: /^Unread/})).toHaveCount(0);
  await pressButton(page, 'Back');
  await expectUnreadCount(0);
  await expect(page.getByRole('tab', {name: 'Tribes, 1 unread'})).toBeVisible();
});

test('a scripted push and a live mention each show a banner that opens its subject', async ({
  openApp,
  fixtures,
}) => {
  const {
    eventId,
    members: [kofi, maya],
  } = await createEventChat(fixtures, ['Kofi', 'Maya']);
  const page = await openApp({user: maya});
  const banner = page.getByRole('button', {name: 'Open notification'});
  await waitForText(page, 'Sunrise Ridge Hike');

  await emitPush(page, {
    id: randomUUID(),
    type: 'event_changed',
    variant: null,
    refId: eventId,
    actor: null,
    subjectTitle: 'Sunrise Ridge Hike',
    read: false,
    createdAt: new Date().toISOString(),
  });
  await expect(banner).toContainText(
    matchSentence('Sunrise Ridge Hike has changed'),
  );
  await banner.click();
  await waitForText(page, 'A local trio plays');

  await kofi.sendMessage('@Maya bring a torch', {
    mentionedUserIds: [maya.userId],
  });
  await expect(banner).toContainText(matchSentence('Kofi mentioned you'));
  await banner.click();
  await waitForText(page, 'bring a torch');

  await kofi.sendMessage('@Maya and gloves', {mentionedUserIds: [maya.userId]});
  await waitForText(page, 'and gloves');
  await expect
    .poll(async () => (await maya.api.getBadges()).notifications)
    .toBe(0);
  expect(await banner.count()).toBe(0);
});
