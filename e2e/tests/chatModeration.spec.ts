import {createChatTribe} from '@samewhere/server/test/chatFixtures';
import {expect, test} from '../harness';
import {getButton, getComposer, sendComposerText} from '../harness/controls';
import {
  chooseMessageAction,
  getChatText,
  openTribeChat,
} from '../harness/tribes';

test('a member is told why a message is too long, refused, held or restricted, and loses no text', async ({
  openApp,
  fixtures,
  server,
}) => {
  const {
    tribeId,
    members: [ines, ivo],
  } = await createChatTribe(fixtures, ['Ines', 'Ivo']);
  const params = {tribeId};
  const page = await openTribeChat(await openApp({user: ivo}));

  await getComposer(page).fill('a'.repeat(2001));
  await expect(getButton(page, 'Send')).toBeDisabled();
  await expect(getComposer(page)).toHaveValue('a'.repeat(2001));

  await Promise.all([1, 2, 3, 4, 5].map(() => ivo.sendMessage('Anyone?')));
  await sendComposerText(page, 'Anyone?');
  await expect(
    page.getByText("You've just sent this several times."),
  ).toBeVisible();
  server.clock.advanceTime(30_000);
  await getButton(page, 'Retry').click();
  await expect.poll(ines.listHistory).toHaveLength(6);
  await expect(page.getByText('Not sent')).toBeHidden();

  await sendComposerText(page, 'Map: example.com/ridge');
  await expect(
    page.getByText('Links from new members are checked first.'),
  ).toBeVisible();
  const messageId = (await ivo.listHistory()).at(-1).id;
  await expect(page.getByText('Waiting for the host')).toBeVisible();
  await ines.api.reviewTribeMessage({
    params: {tribeId, messageId},
    body: {decision: 'approve'},
  });
  await expect(page.getByText('Waiting for the host')).toBeHidden();

  await getComposer(page).fill('Kept draft');
  await ines.api.updatePostingRules({params, body: {slowModeSeconds: 300}});
  await expect(getButton(page, 'Send')).toBeDisabled();
  await ines.api.updatePostingRules({
    params,
    body: {slowModeSeconds: 0, isModeratorsOnly: true},
  });
  await expect(
    page.getByText('Only moderators can post right now.'),
  ).toBeVisible();
  await ines.api.updatePostingRules({params, body: {isModeratorsOnly: false}});
  await expect(getComposer(page)).toHaveValue('Kept draft');
  await ines.api.closeTribe({params});
  await expect(
    page.getByText('You can still read its messages.'),
  ).toBeVisible();
});

test("the host's tools in the message menu take effect in the member's open chat", async ({
  openApp,
  fixtures,
}) => {
  const {members} = await createChatTribe(fixtures, ['Ines', 'Ivo']);
  await members[1].sendMessage('Cheap passes');
  await members[1].sendMessage('Last chance');
  const [hostPage, memberPage] = await Promise.all(
    members.map(async user => openTribeChat(await openApp({user}))),
  );

  await chooseMessageAction(hostPage, 'Cheap passes', 'Remove message');
  await getButton(hostPage, 'Remove for everyone').click();
  await expect(
    getChatText(memberPage, 'Message removed by a moderator'),
  ).toBeVisible();

  await chooseMessageAction(hostPage, 'Last chance', /Time out .*Ivo/);
  await getButton(hostPage, /^Time out/).click();
  await expect(memberPage.getByText('You can post again in')).toBeVisible();
  await expect(getComposer(memberPage)).toBeHidden();

  await chooseMessageAction(hostPage, 'Last chance', /Remove or ban .*Ivo/);
  await getButton(hostPage, /^Remove/).click();
  await expect(
    memberPage.getByText('A moderator removed you from this tribe.'),
  ).toBeVisible();
  await expect(getChatText(memberPage, 'Last chance')).toHaveCount(0);
});

test("a block removes the person's message, quote, pin and mention from the open chat", async ({
  openApp,
  fixtures,
}) => {
  const {
    tribeId,
    members: [ines, mira, ivo],
  } = await createChatTribe(fixtures, ['Ines', 'Mira', 'Ivo']);
  const {id: messageId} = await ivo.sendMessage('Secret text');
  await ines.socket.sendEvent('tribe:pin', {tribeId, messageId});
  await ines.sendMessage('Thanks @Ivo', {
    replyToId: messageId,
    mentionedUserIds: [ivo.userId],
  });
  const page = await openTribeChat(await openApp({user: mira}));
  await expect(getChatText(page, /Secret text/)).toHaveCount(3);

  await ivo.api.blockUser({params: {userId: mira.userId}});

  await expect(getChatText(page, 'Thanks @someone')).toBeVisible();
  await expect(getChatText(page, 'Message not available')).toBeVisible();
  await expect(page.getByText(/Secret text|Ivo/)).toHaveCount(0);
});
