import {expect, test} from 'vitest';
import {createChatTribe} from '../../../test/chatFixtures';
import {startSuiteServer} from '../../../test/suiteServer';

const {fixtures} = await startSuiteServer();

test("keeps a deleted user's message hidden from someone who had blocked them", async () => {
  const {
    tribeId,
    members: [owner, blocker, author],
  } = await createChatTribe(fixtures, ['Owner', 'Mira', 'Ivo']);
  await blocker.api.blockUser({params: {userId: author.userId}});
  const message = await author.sendMessage('Distinctive words');

  await author.api.deleteAccount();
  await owner.socket.sendEvent('tribe:react', {
    tribeId,
    messageId: message.id,
    emoji: '👍',
    isActive: true,
  });

  expect(await owner.listHistory()).toMatchObject([
    {text: message.text, senderId: null},
  ]);
  expect(await owner.getListItem()).toMatchObject({
    lastMessage: {text: message.text, senderId: null},
  });
  expect(await blocker.listHistory()).toEqual([]);
  expect(await blocker.getListItem()).toMatchObject({
    lastMessage: null,
    unreadCount: 0,
  });
  expect(await blocker.api.listBlocks()).toMatchObject({
    items: [],
    totalCount: 0,
  });
  await blocker.waitForMessage(await owner.sendMessage('Later message'));
  expect(JSON.stringify(blocker.socket.receivedEvents)).not.toContain(
    message.text,
  );
});
