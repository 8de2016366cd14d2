import {expect, test} from 'vitest';
import {createChatTribe} from '../../../test/chatFixtures';
import {startSuiteServer} from '../../../test/suiteServer';

const {fixtures} = await startSuiteServer();

async function countUnreadMentions({api}) {
  const {items} = await api.listNotifications();
  return items.filter(({variant, read}) => variant === 'mention' && !read)
    .length;
}

test('notifies only unmuted members whose name is in the text, until they read the chat', async () => {
  const {tribeId, members} = await createChatTribe(fixtures, [
    'Ines',
    'Ana Rita',
    'Ana',
    'Noor',
  ]);
  const [ines, anaRita, ana, noor] = members;
  const stranger = await fixtures.createUser({displayName: 'Ivo'});
  await noor.api.updateTribeMembership({
    params: {tribeId},
    body: {muted: true},
  });

  const message = await ines.sendMessage('@Ana Rita, @Noor and @Ivo: 06:00?', {
    mentionedUserIds: [...members, stranger].map(user => user.userId),
  });

  expect(message.mentions.map(mention => mention.name)).toEqual([
    'Ana Rita',
    'Noor',
  ]);
  expect(
    await Promise.all([anaRita, ana, noor, stranger].map(countUnreadMentions)),
  ).toEqual([1, 0, 0, 0]);
  await anaRita.socket.sendEvent('tribe:read', {
    tribeId,
    messageId: message.id,
  });
  expect(await countUnreadMentions(anaRita)).toBe(0);
});
