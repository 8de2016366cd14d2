import {describe, expect, test} from 'vitest';
import {createChatTribe, readChatAsText} from '../../../../test/chatFixtures';
import {startSuiteServer} from '../../../../test/suiteServer';

const {fixtures} = await startSuiteServer();
const createChat = () => createChatTribe(fixtures, ['Ines', 'Mira', 'Ivo']);

const waitForDigest = (socket, {revision}) =>
  socket.waitForEvent('tribe:digest', digest =>
    digest.newSequences.includes(revision),
  );
const listDigestSequences = socket =>
  socket.listPayloads('tribe:digest').flatMap(digest => digest.newSequences);

describe.each(['viewer', 'author'])('when the %s has made a block', blocker => {
  async function createBlockedChat() {
    const {
      tribeId,
      members: [ines, mira, ivo],
    } = await createChat();
    const [source, target] = blocker === 'viewer' ? [mira, ivo] : [ivo, mira];
    await source.api.blockUser({params: {userId: target.userId}});
    const unblockUser = () =>
      source.api.unblockUser({params: {userId: target.userId}});
    return {tribeId, ines, mira, ivo, unblockUser};
  }

  test('hides the author in messages, quotes, the pin, mentions, typing, reactions and previews', async () => {
    const {tribeId, ines, mira, ivo} = await createBlockedChat();

    const message = await ivo.sendMessage('Secret text');
    const reference = {tribeId, messageId: message.id};
    await ivo.socket.sendEvent('tribe:typing', {tribeId});
    await ines.socket.sendEvent('tribe:pin', reference);
    await ines.socket.sendEvent('tribe:react', {
      ...reference,
      emoji: '👍',
      isActive: true,
    });
    const reply = await ines.sendMessage('Thanks @Ivo!', {
      replyToId: message.id,
      mentionedUserIds: [ivo.userId],
    });
    const replyReference = {tribeId, messageId: reply.id};
    await ivo.socket.sendEvent('tribe:react', {
      ...replyReference,
      emoji: '👍',
      isActive: true,
    });
    await Promise.all([
      mira.waitForMessage(reply),
      waitForDigest(mira.socket, reply),
    ]);

    const receivedText = JSON.stringify([
      mira.socket.receivedEvents,
      await readChatAsText(mira, reference),
      await readChatAsText(mira, replyReference),
      await mira.api.listTribeSenders({
        params: {tribeId},
        query: {userIds: ivo.userId},
      }),
    ]);
    expect(receivedText).not.toMatch(
      new RegExp(`Secret text|\\bIvo\\b|${ivo.userId}`),
    );
    expect(await mira.getListItem()).toMatchObject({
      unreadCount: 1,
      lastMessage: {text: 'Thanks @someone!'},
    });
    expect(listDigestSequences(mira.socket)).toEqual([reply.sequence]);
    await expect(
      mira.socket.sendEvent('tribe:react', {
        ...reference,
        emoji: '👍',
        isActive: true,
      }),
    ).rejects.toMatchObject({code: 'message_unavailable'});
    await ines.waitForMessage(reply);
    await ines.socket.waitForEvent('tribe:typing');
    expect(ines.listLiveMessages().map(({text}) => text)).toEqual([
      'Secret text',
      'Thanks @Ivo!',
    ]);
    expect(ines.socket.listPayloads('tribe:typing')).toEqual([
      {tribeId, userId: ivo.userId, sender: {name: 'Ivo'}, openChatCount: 3},
    ]);
  });

  test("changes only the two users' visibility keys on unblocking", async () => {
    const {tribeId, ines, mira, ivo, unblockUser} = await createBlockedChat();
    const listKeys = () =>
      Promise.all(
        [ines, mira, ivo].map(
          async ({api}) =>
            (await api.listTribeChanges({params: {tribeId}})).visibilityKey,
        ),
      );
    const previousKeys = await listKeys();

    await unblockUser();

    expect((await listKeys()).map(key => previousKeys.includes(key))).toEqual([
      true,
      false,
      false,
    ]);
  });
});

test('sends digests, but no messages, to a member who has the chat closed', async () => {
  const {
    tribeId,
    members: [ines, mira],
  } = await createChat();
  await mira.socket.sendEvent('tribe:leave', {tribeId});

  await mira.sendMessage('Own message');
  const messages = await Promise.all(
    ['a', 'b', 'c'].map(text => ines.sendMessage(text)),
  );

  const digest = await waitForDigest(mira.socket, messages[2]);
  expect(digest.lastMessage).toMatchObject({senderName: 'Ines', text: 'c'});
  expect(listDigestSequences(mira.socket)).toEqual([2, 3, 4]);
  expect(mira.listLiveMessages()).toEqual([]);

  await ines.removeMessage(messages[2]);

  expect(
    await mira.socket.waitForEvent(
      'tribe:digest',
      ({statusChanges}) => statusChanges.length > 0,
    ),
  ).toMatchObject({
    lastMessage: {text: 'b'},
    statusChanges: [{sequence: 4, revision: 5, delta: -1}],
  });
});

test('sends digests to a socket that connected before its user joined the tribe', async () => {
  const {
    tribeId,
    members: [ines],
  } = await createChat();
  const user = await fixtures.createUser();
  const socket = await user.connectSocket();
  await user.api.joinTribe({params: {tribeId}, body: {}});

  const digest = await waitForDigest(socket, await ines.sendMessage('Welcome'));

  expect(digest).toMatchObject({tribeId, lastMessage: {text: 'Welcome'}});
});

test("labels each live message with its author's name and role", async () => {
  const {
    members: [ines, mira, ivo],
  } = await createChat();

  await ines.sendMessage('Welcome');
  await ivo.waitForMessage(await mira.sendMessage('Thanks'));

  expect(
    ivo.socket.listPayloads('tribe:message').flatMap(({senders}) => senders),
  ).toEqual([{name: 'Ines', role: 'owner'}, {name: 'Mira'}]);
});

test('drops most typing signals of a burst and never echoes one', async () => {
  const {
    tribeId,
    members: [ines, mira],
  } = await createChat();

  await Promise.all(
    Array.from({length: 40}, () =>
      ines.socket.sendEvent('tribe:typing', {tribeId}),
    ),
  );
  await mira.socket.waitForEvent('tribe:typing');
  await mira.waitForMessage(await ines.sendMessage('Done'));

  expect(mira.socket.listPayloads('tribe:typing').length).toBeOneOf([
    1, 2, 3, 4,
  ]);
  expect(ines.socket.listPayloads('tribe:typing')).toEqual([]);
});
