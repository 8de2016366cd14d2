import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {
  connectChatMember,
  createChatTribe,
} from '../../../../test/chatFixtures';
import {uploadPhoto} from '../../../../test/mediaFiles';
import {fetchStatusCode} from '../../../../test/requests';
import {startSuiteServer} from '../../../../test/suiteServer';
import {countLockWaiters} from '../../../../test/testDatabase';
import {lockTribe} from '../../tribes/access';
import {removeTribeMember} from '../../tribes/membership';

const server = await startSuiteServer();
const createChat = () =>
  createChatTribe(server.fixtures, ['Ines', 'Tomas', 'Lena']);

test('gives every member the same order when members of two tribes send at once', async () => {
  const chats = await Promise.all([createChat(), createChat()]);
  const numbers = [1, 2, 3, 4, 5, 6, 7, 8];

  await Promise.all(
    chats.flatMap(({members}) =>
      members.flatMap(member =>
        numbers.map(number => member.sendMessage(`${number}`)),
      ),
    ),
  );

  for (const {members} of chats) {
    const history = await members[0].listHistory();
    expect(history.map(message => message.revision)).toEqual(
      Array.from({length: 24}, (_, index) => index + 1),
    );
    for (const member of members) {
      await expect.poll(member.listLiveMessages).toEqual(history);
      const ownMessages = history.filter(
        ({senderId}) => senderId === member.userId,
      );
      expect(ownMessages.map(message => Number(message.text))).toEqual(numbers);
    }
  }
});

test('broadcasts only the required fields of a plain message', async () => {
  const {
    members: [ines, tomas],
  } = await createChat();

  await tomas.waitForMessage(
    await ines.sendMessage('  Gate 4 <b>at</b> "19:30" \\ 🎷\n'),
  );

  expect(tomas.listLiveMessages()).toStrictEqual([
    {
      id: expect.any(String),
      senderId: ines.userId,
      text: 'Gate 4 <b>at</b> "19:30" \\ 🎷',
      createdAt: expect.stringMatching(/Z$/),
      sequence: 1,
      revision: 1,
      status: 'visible',
    },
  ]);
});

test('stores one message for concurrent and later retries, and a second for a deliberate repeat', async () => {
  const {
    tribeId,
    members: [ines, tomas],
  } = await createChat();
  const secondConnection = await connectChatMember(tomas, tribeId);
  const fields = {clientMessageId: randomUUID()};

  const attempts = await Promise.all(
    [tomas, secondConnection, tomas].map(member =>
      member.sendMessage('Meet at the gate', fields),
    ),
  );
  attempts.push(await tomas.sendMessage('Meet at the gate', fields));

  expect(attempts).toEqual(Array(4).fill(attempts[0]));
  expect(await ines.getListItem()).toMatchObject({unreadCount: 1});
  await ines.waitForMessage(await tomas.sendMessage('Meet at the gate'));
  expect(ines.listLiveMessages()).toHaveLength(2);
  expect(await ines.listHistory()).toHaveLength(2);
});

test('answers a retry with the tombstone when the message was removed meanwhile', async () => {
  const {
    members: [ines, tomas],
  } = await createChat();
  const fields = {clientMessageId: randomUUID()};
  await ines.removeMessage(await tomas.sendMessage('Off topic', fields));

  expect(await tomas.sendMessage('Off topic', fields)).toMatchObject({
    status: 'removed',
    text: '',
  });
});

test('refuses each invalid message by field without failing the rest of its batch', async () => {
  const {
    members: [ines, tomas],
  } = await createChat();
  const otherChat = await createChat();
  const foreignMessage = await otherChat.members[0].sendMessage('Elsewhere');
  const foreignUpload = await uploadPhoto(ines);
  const cases = [
    [{text: ' \u200B\n'}, 'validation_failed', 'text'],
    [{text: 'a'.repeat(2001)}, 'validation_failed', 'text'],
    [{text: 'a\0b'}, 'validation_failed', 'text'],
    [{text: 'a\uD800'}, 'validation_failed', 'text'],
    [{clientMessageId: '7'}, 'validation_failed', 'clientMessageId'],
    [{pollOptions: ['Yes']}, 'validation_failed', 'pollOptions'],
    [{pollOptions: ['Yes', ' Yes']}, 'validation_failed', 'pollOptions'],
    [{replyToId: foreignMessage.id}, 'message_unavailable', 'replyToId'],
    [{imageId: foreignUpload.id}, 'upload_unavailable', 'imageId'],
    [{tribeId: otherChat.tribeId}, 'forbidden', undefined],
    [{tribeId: randomUUID()}, 'forbidden', undefined],
  ];

  const [validMessage, ...errors] = await Promise.all([
    tomas.sendMessage('🎷'.repeat(2000)),
    ...cases.map(([fields]) =>
      tomas.sendMessage('Hello', fields).catch(error => error),
    ),
  ]);

  expect(errors.map(error => [error.code, error.details.field])).toEqual(
    cases.map(([, code, field]) => [code, field]),
  );
  expect(await ines.listHistory()).toEqual([validMessage]);
});

test('refuses a message whose sender is removed while its batch waits for the tribe lock', async () => {
  const {
    tribeId,
    members: [ines, tomas],
  } = await createChat();

  const {result} = await server.database.runTransaction(async transaction => {
    await lockTribe(transaction, tribeId);
    const pendingResult = tomas.sendMessage('Too late').catch(error => error);
    await expect.poll(() => countLockWaiters(server.database)).toBe(1);
    await removeTribeMember(server.context, transaction, {
      tribeId,
      userId: tomas.userId,
    });
    return {result: pendingResult};
  });

  expect(await result).toMatchObject({code: 'forbidden'});
  expect(await ines.listHistory()).toEqual([]);
});

test('delivers an image without a caption, with its size and a working URL', async () => {
  const {
    members: [ines, tomas],
  } = await createChat();
  const upload = await uploadPhoto(tomas);

  const {
    messages: [{image}],
  } = await ines.waitForMessage(
    await tomas.sendMessage('', {imageId: upload.id}),
  );

  expect(image).toMatchObject({id: upload.id, width: 400, height: 300});
  expect(await fetchStatusCode(image.url)).toBe(200);
  expect((await ines.getListItem()).lastMessage).toMatchObject({
    kind: 'image',
    senderName: 'Tomas',
  });
});
