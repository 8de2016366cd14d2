import {expect, test} from 'vitest';
import {
  connectChatMember,
  createChatTribe,
} from '../../../../test/chatFixtures';
import {startSuiteServer} from '../../../../test/suiteServer';
import {MAX_SHARD_SOCKET_COUNT} from '../../../infrastructure/realtime/roomShards';

const {fixtures} = await startSuiteServer();

test('applies blocks, holds and evictions in every shard of a tribe, and delivers the rest once and in order', async () => {
  const {tribeId, members} = await createChatTribe(fixtures, [
    'Ines',
    'Mira',
    'Ivo',
    'Noor',
  ]);
  const [ines, mira, ivo, noor] = members;
  const chats = [...members];
  // Each member has sockets in both shards.
  while (chats.length < MAX_SHARD_SOCKET_COUNT + 2 * members.length) {
    chats.push(
      ...(await Promise.all(
        members.map(member => connectChatMember(member, tribeId)),
      )),
    );
  }
  const listChats = ({userId}) => chats.filter(chat => chat.userId === userId);
  const listDistinctTranscripts = member => [
    ...new Set(
      listChats(member).map(chat =>
        chat
          .listLiveMessages()
          .map(({text}) => text)
          .join(),
      ),
    ),
  ];
  await mira.api.blockUser({params: {userId: ivo.userId}});

  await ivo.sendMessage('Hello');
  await ivo.sendMessage('kys');
  const welcome = await ines.sendMessage('Welcome');
  await Promise.all(chats.map(chat => chat.waitForMessage(welcome)));
  await ines.api.removeTribeMember({params: {tribeId, userId: noor.userId}});
  const lastMessage = await ines.sendMessage('Members only');
  await Promise.all(
    [ines, mira, ivo].flatMap(listChats).map(async chat => {
      await chat.waitForMessage(lastMessage);
      await chat.socket.waitForEvent(
        'tribe:digest',
        digest => digest.lastMessage?.id === lastMessage.id,
      );
    }),
  );

  expect(members.map(listDistinctTranscripts)).toEqual([
    ['Hello,Welcome,Members only'],
    ['Welcome,Members only'],
    ['Hello,kys,Welcome,Members only'],
    ['Hello,Welcome'],
  ]);
  expect(
    JSON.stringify(listChats(noor).map(chat => chat.socket.receivedEvents)),
  ).not.toContain('Members only');
});
