import {createChatTribe} from '@samewhere/server/test/chatFixtures';
import {reportMessage} from '@samewhere/server/test/safetyFixtures';
import {expect, test} from '../harness';
import {
  getButton,
  getComposer,
  navigateBack,
  pressButton,
  sendComposerText,
  waitForText,
} from '../harness/controls';
import {
  openTribeChat,
  openTribeDetails,
  openTribeModeration,
} from '../harness/tribes';

const TRIBE_NAME = 'Ridge Walkers';

test("shows a promotion, demotion, timeout and ban on the member's open chat", async ({
  fixtures,
  openApp,
}) => {
  const {members} = await createChatTribe(
    fixtures,
    ['Maya', 'Nico'],
    TRIBE_NAME,
  );
  const [hostPage, memberPage] = await Promise.all(
    members.map(user => openApp({user})),
  );
  await openTribeChat(memberPage, TRIBE_NAME);
  await openTribeDetails(hostPage, TRIBE_NAME);

  async function selectMemberAction(name: string | RegExp) {
    await pressButton(hostPage, 'Manage Nico');
    await pressButton(hostPage, name);
    await expect(getButton(hostPage, 'View profile')).toBeHidden();
  }

  await selectMemberAction('Make moderator');
  await pressButton(hostPage, 'Make moderator');
  await expect(getButton(memberPage, 'Moderation')).toBeVisible();
  await waitForText(hostPage, /^Moderator$/);
  await selectMemberAction('Remove as moderator');
  await pressButton(hostPage, 'Remove as moderator');
  await expect(getButton(memberPage, 'Moderation')).toBeHidden();

  await selectMemberAction(/^Time out/);
  await hostPage.getByRole('radio', {name: '10 min'}).click();
  await hostPage.getByRole('textbox', {name: 'Reason'}).fill('Cool off');
  await pressButton(hostPage, 'Time out for 10 min');
  await waitForText(memberPage, /timed out.*Cool off/);
  await expect(getComposer(memberPage)).toBeHidden();
  await waitForText(hostPage, 'min left');
  await selectMemberAction('End timeout');
  await expect(getComposer(memberPage)).toBeVisible();

  await selectMemberAction('Remove from tribe');
  await hostPage.getByRole('textbox', {name: 'Reason'}).fill('Selling tickets');
  await pressButton(hostPage, 'Remove and ban');
  await waitForText(memberPage, 'Selling tickets');
  await expect(getComposer(memberPage)).toBeHidden();
  await expect(getButton(hostPage, 'Manage Nico')).toBeHidden();

  await pressButton(hostPage, /^Host tools/);
  await pressButton(hostPage, 'Unban, Nico');
  await waitForText(hostPage, 'Nobody is timed out or banned');
  await pressButton(memberPage, 'See the tribe');
  await pressButton(memberPage, 'Join tribe');
  await expect(getComposer(memberPage)).toBeVisible();

  await pressButton(hostPage, 'Action log');
  await expect(
    hostPage.getByText(/Maya.*Nico/).filter({visible: true}),
  ).toHaveText([
    /unbanned/,
    / banned/,
    /ended/,
    /timed out/,
    /as a moderator/,
    /made/,
  ]);
});

test("applies blocked words, slow mode and moderators-only posting to the member's open chat", async ({
  fixtures,
  openApp,
}) => {
  const {members} = await createChatTribe(
    fixtures,
    ['Maya', 'Yuki'],
    TRIBE_NAME,
  );
  const [hostPage, memberPage] = await Promise.all(
    members.map(user => openApp({user})),
  );
  await openTribeChat(memberPage, TRIBE_NAME);
  await openTribeModeration(hostPage, TRIBE_NAME);

  await pressButton(hostPage, /^Blocked words/);
  await hostPage.getByLabel('Word or phrase').fill('Resale, crypto');
  await pressButton(hostPage, 'Add');
  await pressButton(hostPage, 'Unblock crypto');
  await pressButton(hostPage, 'Done');
  await waitForText(hostPage, '1 word');

  await sendComposerText(memberPage, 'Is resale allowed?');
  await waitForText(memberPage, 'Only you can see this');
  await expect(hostPage.getByRole('group', {name: 'Yuki'})).toContainText(
    'Blocked word',
  );
  await pressButton(hostPage, 'Approve');
  await waitForText(hostPage, 'No messages waiting');
  await expect(memberPage.getByText('Only you can see this')).toBeHidden();
  await waitForText(memberPage, 'Is resale allowed?');

  await hostPage.getByRole('radio', {name: '5 min'}).click();
  await waitForText(memberPage, '5 min');
  await hostPage
    .getByRole('switch', {name: 'Only moderators can post'})
    .click();
  await waitForText(memberPage, 'Only moderators can post right now.');
  await expect(getComposer(memberPage)).toBeHidden();
});

test('keeps, removes, times out and bans from the queue when the author has blocked the host', async ({
  fixtures,
  openApp,
}) => {
  const {
    members: [host, author, ...reporters],
  } = await createChatTribe(
    fixtures,
    ['Maya', 'Nico', 'Ines', 'Kofi', 'Leila'],
    TRIBE_NAME,
  );
  await author.api.blockUser({params: {userId: host.userId}});
  for (const text of [
    'An unpopular opinion',
    'Cheap passes',
    'More cheap passes',
  ]) {
    await reportMessage(reporters, (await author.sendMessage(text)).id);
  }
  const [hostPage, authorPage] = await Promise.all(
    [host, author].map(user => openApp({user})),
  );
  await openTribeChat(authorPage, TRIBE_NAME);
  await openTribeModeration(hostPage, TRIBE_NAME);
  await pressButton(hostPage, 'See all reported messages');
  const cards = hostPage.getByRole('group', {name: 'Hidden member'});
  await expect(cards).toHaveCount(3);
  await expect(hostPage.getByText(/Nico|Ines|Kofi|Leila/)).toHaveCount(0);

  await cards
    .filter({hasText: 'unpopular'})
    .getByRole('button', {name: 'Keep'})
    .click();
  await waitForText(authorPage, 'An unpopular opinion');
  await navigateBack(hostPage);
  await waitForText(hostPage, 'Reports · 2');
  await pressButton(hostPage, 'Remove');
  await waitForText(authorPage, 'Message removed by a moderator');
  await waitForText(hostPage, 'Reports · 1');
  await pressButton(hostPage, 'Time out');
  await pressButton(hostPage, 'Time out for 1 hour');
  await waitForText(authorPage, "You're timed out.");

  await pressButton(hostPage, /^Hidden member/);
  await pressButton(hostPage, 'Remove from tribe');
  await hostPage
    .getByRole('switch', {name: 'Remove their messages too'})
    .click();
  await pressButton(hostPage, 'Remove and ban');
  await waitForText(hostPage, 'No reported messages');
  await expect(getButton(hostPage, 'Unban, Hidden member')).toBeVisible();
  await waitForText(authorPage, 'removed you from this tribe');
});
