import sql from 'sql-template-tag';
import {expect, test} from 'vitest';
import {createChatTribe} from '../../../test/chatFixtures';
import {startSuiteServer} from '../../../test/suiteServer';
import {countLockWaiters} from '../../../test/testDatabase';

const {fixtures, database} = await startSuiteServer();

async function createChatWithPoll() {
  const {tribeId, members} = await createChatTribe(fixtures, [
    'Ines',
    'Tomas',
    'Lena',
    'Noor',
  ]);
  const poll = await members[0].sendMessage('Where do we meet?', {
    pollOptions: ['Station', 'Trailhead'],
  });
  const reference = {tribeId, messageId: poll.id};
  return {
    members,
    poll,
    reference,
    setReaction: ({socket}, emoji, isActive = true) =>
      socket.sendEvent('tribe:react', {...reference, emoji, isActive}),
    setVote: ({socket}, optionIndex) =>
      socket.sendEvent('tribe:vote', {...reference, optionIndex}),
  };
}

test('counts each member once when reactions are concurrent and repeated', async () => {
  const {members, reference, setReaction} = await createChatWithPoll();
  const [ines, tomas] = members;

  await Promise.all(
    [...members, ...members].map(member => setReaction(member, '🙌')),
  );
  await setReaction(tomas, '❤️');
  await setReaction(tomas, '🙌', false);

  const reactions = [
    {emoji: '🙌', count: 3},
    {emoji: '❤️', count: 1},
  ];
  const {items} = await tomas.api.listTribeChanges({
    params: reference,
    query: {afterRevision: 1},
  });
  expect(items).toMatchObject([
    {reactions, revision: 7, viewerState: {emojis: ['❤️']}},
  ]);
  const firstPage = await ines.api.listMessageReactors({
    params: reference,
    query: {limit: 3},
  });
  const lastPage = await ines.api.listMessageReactors({
    params: reference,
    query: {cursor: firstPage.nextCursor},
  });
  expect(
    [...firstPage.items, ...lastPage.items]
      .map(item => `${item.displayName} ${item.emojis}`)
      .sort(),
  ).toEqual(['Ines 🙌', 'Lena 🙌', 'Noor 🙌', 'Tomas ❤️']);
});

test('keeps one vote per member, and tells only the voter which it is', async () => {
  const {
    members: [ines, tomas, lena, noor],
    poll,
    setVote,
  } = await createChatWithPoll();
  await ines.waitForMessage(poll);

  await Promise.all([setVote(tomas, 0), setVote(lena, 0), setVote(noor, 1)]);
  await setVote(noor, null);
  const {message} = await setVote(lena, 1);

  const {viewerState, ...sharedFields} = message;
  expect(message.pollOptions.map(option => option.voteCount)).toEqual([1, 1]);
  expect(viewerState.optionIndex).toBe(1);
  await expect
    .poll(() => ines.socket.listPayloads('tribe:changes').at(-1)?.messages)
    .toEqual([sharedFields]);
  expect(ines.listLiveMessages()).toHaveLength(1);
  expect(await tomas.getListItem()).toMatchObject({unreadCount: 1});
});

test('refuses an unknown option, free text as a reaction, and any response to a removed message', async () => {
  const {
    members: [ines, tomas],
    poll,
    setReaction,
    setVote,
  } = await createChatWithPoll();

  await expect(setVote(tomas, 2)).rejects.toMatchObject({
    details: {field: 'optionIndex'},
  });
  await expect(setReaction(tomas, 'idiot')).rejects.toMatchObject({
    details: {field: 'emoji'},
  });
  await ines.removeMessage(poll);
  await expect(setVote(tomas, 0)).rejects.toMatchObject({
    code: 'message_unavailable',
  });
  await expect(setReaction(tomas, '👍')).rejects.toMatchObject({
    code: 'message_unavailable',
  });
});

test('stores concurrent responses across tribes when others in their batch are refused', async () => {
  const [first, second] = await Promise.all([
    createChatWithPoll(),
    createChatWithPoll(),
  ]);
  const [ines, tomas, lena] = first.members;

  const results = await Promise.allSettled([
    first.setVote(tomas, 0),
    first.setVote(tomas, 1),
    first.setReaction(tomas, '👍'),
    first.setVote(lena, 5),
    lena.socket.sendEvent('tribe:vote', {
      ...first.reference,
      messageId: second.poll.id,
      optionIndex: 0,
    }),
    second.setVote(lena, 0),
    ...second.members.map(member => second.setVote(member, 0)),
  ]);

  expect(results.flatMap(result => result.reason?.code ?? [])).toEqual([
    'validation_failed',
    'message_unavailable',
    'forbidden',
  ]);
  expect(await tomas.listHistory()).toMatchObject([
    {
      pollOptions: [{voteCount: 0}, {voteCount: 1}],
      viewerState: {emojis: ['👍'], optionIndex: 1},
    },
  ]);
  expect(await second.members[0].listHistory()).toMatchObject([
    {revision: 5, pollOptions: [{voteCount: 4}, {voteCount: 0}]},
  ]);
  expect(await ines.sendMessage('Trailhead')).toMatchObject({sequence: 5});
});

test('commits a reaction in progress before a block, so that the reload covers its revision', async () => {
  const {
    members: [ines, tomas],
    reference,
    setReaction,
  } = await createChatWithPoll();
  const waitForLockWaiters = count =>
    expect.poll(() => countLockWaiters(database)).toBe(count);

  const requests = await database.runTransaction(async transaction => {
    await transaction.execute(sql`LOCK tribe_message_responses IN SHARE MODE`);
    const reaction = setReaction(tomas, '👍');
    await waitForLockWaiters(1);
    const reload = ines.api
      .blockUser({params: {userId: tomas.userId}})
      .then(() => tomas.api.listTribeMessages({params: reference}));
    await waitForLockWaiters(2);
    return [reaction, reload];
  });

  const [{message}, page] = await Promise.all(requests);
  expect(page).toMatchObject({items: [], revision: message.revision});
});

test('refuses a flood of reactions', async () => {
  const {
    members: [ines],
    setReaction,
  } = await createChatWithPoll();

  const results = await Promise.allSettled(
    Array.from({length: 150}, () => setReaction(ines, '👍')),
  );

  expect(
    results.find(({status}) => status === 'rejected').reason,
  ).toMatchObject({code: 'rate_limited'});
});

test('lets only a moderator pin, and logs it once', async () => {
  const {
    members: [ines, tomas],
    poll,
    reference,
  } = await createChatWithPoll();

  await expect(
    tomas.socket.sendEvent('tribe:pin', reference),
  ).rejects.toMatchObject({code: 'forbidden'});
  await ines.socket.sendEvent('tribe:pin', reference);
  await ines.socket.sendEvent('tribe:pin', reference);

  expect(await tomas.socket.waitForEvent('tribe:pin')).toEqual(reference);
  expect(await tomas.api.listTribeChanges({params: reference})).toMatchObject({
    pinnedMessageId: poll.id,
  });
  expect(
    (await ines.api.listTribeActions({params: reference})).items,
  ).toMatchObject([{action: 'pin_message'}]);
});
