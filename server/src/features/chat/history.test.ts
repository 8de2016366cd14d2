import {expect, test} from 'vitest';
import {
  connectChatMember,
  createChatTribe,
  postNumberedMessages,
} from '../../../test/chatFixtures';
import {startSuiteServer} from '../../../test/suiteServer';

const {fixtures} = await startSuiteServer();
const createChat = () => createChatTribe(fixtures, ['Ines', 'Noor']);

test('returns a removal and a backlog of 250 messages once each after a disconnection', async () => {
  const {
    tribeId,
    members: [ines, noor],
  } = await createChat();
  const cachedMessages = await postNumberedMessages(fixtures, tribeId, 10);
  let page = await noor.api.listTribeChanges({params: {tribeId}});
  await ines.removeMessage(cachedMessages[6]);
  const backlog = await postNumberedMessages(fixtures, tribeId, 250, 11);

  const changes = [];
  do {
    page = await noor.api.listTribeChanges({
      params: {tribeId},
      query: {afterRevision: page.revision},
    });
    changes.push(...page.items);
  } while (page.hasMore);

  expect(changes).toEqual([
    {
      ...cachedMessages[6],
      text: '',
      status: 'removed',
      removedBy: 'moderator',
      revision: 11,
    },
    ...backlog,
  ]);
  expect(page.revision).toBe(261);
  expect(await noor.getListItem()).toMatchObject({unreadCount: 100});
});

test('pages in both directions from a sequence', async () => {
  const {
    tribeId,
    members: [ines],
  } = await createChat();
  await postNumberedMessages(fixtures, tribeId, 9);
  const listPage = query =>
    ines.api.listTribeMessages({
      params: {tribeId},
      query: {limit: 3, ...query},
    });
  const listSequences = page => page.items.map(message => message.sequence);

  const newerPage = await listPage({afterSequence: 5});
  const lastPage = await listPage({
    afterSequence: 5,
    cursor: newerPage.nextCursor,
  });

  expect(listSequences(await listPage({}))).toEqual([9, 8, 7]);
  expect(listSequences(await listPage({beforeSequence: 5}))).toEqual([4, 3, 2]);
  expect(listSequences(newerPage)).toEqual([6, 7, 8]);
  expect([listSequences(lastPage), lastPage.nextCursor]).toEqual([[9], null]);
  await expect(listPage({cursor: 'stale'})).rejects.toMatchObject({
    code: 'validation_failed',
  });
  await expect(listPage({beforeSequence: 1e30})).rejects.toMatchObject({
    code: 'validation_failed',
  });
});

test('counts as unread only visible messages from others after the marker, which never moves back', async () => {
  const {
    tribeId,
    members: [ines, noor],
  } = await createChat();
  const [first, second, third] = await Promise.all(
    ['a', 'b', 'c'].map(text => ines.sendMessage(text)),
  );
  await noor.sendMessage('Own message');
  const markRead = ({id: messageId}) =>
    noor.socket.sendEvent('tribe:read', {tribeId, messageId});
  expect(await noor.getListItem()).toMatchObject({unreadCount: 3});

  await markRead(second);
  await markRead(first);
  expect(await noor.api.getBadges()).toMatchObject({tribes: 1});

  await ines.removeMessage(third);
  expect(await noor.api.getBadges()).toMatchObject({tribes: 0});
});

test('shows earlier history to a new member without counting it as unread', async () => {
  const {
    tribeId,
    members: [ines],
  } = await createChat();
  const message = await ines.sendMessage('👩‍👩‍👧'.repeat(141));
  const user = await fixtures.createUser();
  await user.api.joinTribe({params: {tribeId}, body: {}});
  const newMember = await connectChatMember(user, tribeId);

  expect(await newMember.listHistory()).toEqual([message]);
  expect(await newMember.getListItem()).toMatchObject({
    unreadCount: 0,
    lastMessage: {text: `${'👩‍👩‍👧'.repeat(140)}…`},
  });
});

test('names members and past authors, but nobody else', async () => {
  const {
    tribeId,
    members: [ines, noor],
  } = await createChat();
  const stranger = await fixtures.createUser();
  await noor.sendMessage('Leaving now');
  await noor.api.leaveTribe({params: {tribeId}});
  const input = {
    params: {tribeId},
    query: {userIds: [ines, noor, stranger].map(user => user.userId).join()},
  };

  const {items} = await ines.api.listTribeSenders(input);

  expect(
    items.map(({displayName, role}) => [displayName, role]).sort(),
  ).toEqual([
    ['Ines', 'owner'],
    ['Noor', null],
  ]);
  await expect(stranger.api.listTribeSenders(input)).rejects.toMatchObject({
    code: 'forbidden',
  });
});

test.each([
  [false, {status: 'visible', text: 'Meet at the gate'}],
  [true, {status: 'removed', text: ''}],
])(
  'detaches the messages of a deleted account under new revisions when eraseMessages is %s',
  async (eraseMessages, expectedFields) => {
    const {
      tribeId,
      members: [ines, noor],
    } = await createChat();
    const {id} = await noor.sendMessage('Meet at the gate');
    const {revision} = await noor.sendMessage('Held: https://example.com');

    await noor.api.deleteAccount({query: {eraseMessages}});

    await ines.socket.waitForEvent('tribe:resync');
    const {items} = await ines.api.listTribeChanges({
      params: {tribeId},
      query: {afterRevision: revision},
    });
    expect(items).toMatchObject([
      {id, senderId: null, sequence: 1, ...expectedFields},
    ]);
  },
);
