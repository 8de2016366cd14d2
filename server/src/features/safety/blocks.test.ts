import {randomUUID} from 'node:crypto';
import sql from 'sql-template-tag';
import {expect, test} from 'vitest';
import {buildUserRequest} from '../../../test/requests';
import {
  createEventChat,
  readPeopleListsAsText,
  suspendUser,
} from '../../../test/safetyFixtures';
import {startSuiteServer} from '../../../test/suiteServer';

const {fixtures, database} = await startSuiteServer();

test('hides both people from each other in every list until the block is removed', async () => {
  const scenario = await createEventChat(fixtures, ['Host', 'Mira', 'Ivo']);
  const [host, mira, ivo] = scenario.members;
  await mira.sendMessage('See you at the gate');
  await ivo.sendMessage('Bringing a thermos');

  await mira.api.blockUser(buildUserRequest(ivo));

  expect(await readPeopleListsAsText(mira, scenario)).not.toMatch(
    new RegExp(`${ivo.userId}|thermos`),
  );
  expect(await readPeopleListsAsText(ivo, scenario)).not.toMatch(
    new RegExp(`${mira.userId}|at the gate`),
  );
  expect(await readPeopleListsAsText(host, scenario)).toContain('thermos');

  await mira.api.unblockUser(buildUserRequest(ivo));

  expect(await readPeopleListsAsText(mira, scenario)).toContain('thermos');
  expect(await readPeopleListsAsText(ivo, scenario)).toContain(mira.userId);
});

test('signals each change once to both phones without naming the blocker', async () => {
  const {
    members: [host, mira, ivo],
  } = await createEventChat(fixtures, ['Host', 'Mira', 'Ivo']);

  for (const operation of [
    'blockUser',
    'blockUser',
    'unblockUser',
    'unblockUser',
  ] as const) {
    await mira.api[operation](buildUserRequest(ivo));
  }
  const marker = await host.sendMessage('Marker');
  await Promise.all([mira.waitForMessage(marker), ivo.waitForMessage(marker)]);

  expect(mira.socket.listPayloads('visibility:change')).toEqual([{}, {}]);
  expect(ivo.socket.listPayloads('visibility:change')).toEqual([{}, {}]);
  expect(host.socket.listPayloads('visibility:change')).toEqual([]);
  expect(JSON.stringify(ivo.socket.receivedEvents)).not.toContain(mira.userId);
});

test("sends nothing to the blocker's phone when the blocked user blocks and unblocks them", async () => {
  const {
    members: [host, mira, ivo],
  } = await createEventChat(fixtures, ['Host', 'Mira', 'Ivo']);
  await mira.api.blockUser(buildUserRequest(ivo));
  await mira.waitForMessage(await host.sendMessage('Start'));
  mira.socket.receivedEvents.length = 0;

  await ivo.api.blockUser(buildUserRequest(mira));
  await ivo.api.unblockUser(buildUserRequest(mira));
  await mira.waitForMessage(await host.sendMessage('Marker'));

  expect(mira.socket.listPayloads('visibility:change')).toEqual([]);
  expect(mira.socket.listPayloads('cache:invalidate')).toEqual([]);
});

test('ends the connection and the conversation, and refuses Connect in both directions', async () => {
  const {
    members: [mira, ivo],
  } = await createEventChat(fixtures, ['Mira', 'Ivo']);
  const connectBoth = () =>
    Promise.allSettled([
      ivo.api.createConnection({body: {userId: mira.userId, mode: 'social'}}),
      mira.api.createConnection({body: {userId: ivo.userId, mode: 'social'}}),
    ]);
  const countConversations = () =>
    database.execute(
      sql`SELECT FROM conversation_participants WHERE user_id = ${mira.userId}`,
    );
  await connectBoth();
  expect(await countConversations()).toBe(1);

  await mira.api.blockUser(buildUserRequest(ivo));

  const refusal = {reason: {code: 'user_unavailable'}};
  expect(await connectBoth()).toMatchObject([refusal, refusal]);
  await mira.api.unblockUser(buildUserRequest(ivo));
  expect(await countConversations()).toBe(0);
  expect((await ivo.api.listConnections()).items).toEqual([]);
  expect((await ivo.api.listNotifications()).items).toEqual([]);
});

test('leaves no connection when a Connect and a block arrive together', async () => {
  const {
    members: [mira, ...others],
  } = await createEventChat(fixtures, ['Mira', 'A', 'B', 'C', 'D']);

  await Promise.allSettled(
    others.flatMap(other => [
      other.api.createConnection({body: {userId: mira.userId, mode: 'social'}}),
      mira.api.blockUser(buildUserRequest(other)),
    ]),
  );

  expect((await mira.api.listBlocks()).totalCount).toBe(4);
  expect(
    await database.execute(
      sql`SELECT FROM connections WHERE recipient_id = ${mira.userId}`,
    ),
  ).toBe(0);
});

test('answers alike when the target has blocked the caller, is suspended or does not exist', async () => {
  const {
    members: [caller, blocker, suspended],
  } = await createEventChat(fixtures, ['Caller', 'Blocker', 'Suspended']);
  await blocker.api.blockUser(buildUserRequest(caller));
  await suspendUser(await fixtures.getAdmin(), suspended);

  for (const target of [blocker, suspended, {userId: randomUUID()}]) {
    await caller.api.blockUser(buildUserRequest(target));
  }

  expect(await caller.api.listBlocks()).toEqual({
    items: [],
    nextCursor: null,
    totalCount: 0,
  });
  expect((await blocker.api.listBlocks()).items).toMatchObject([
    {userId: caller.userId},
  ]);
});

test("keeps the other person's block when the caller unblocks", async () => {
  const {
    members: [mira, ivo],
  } = await createEventChat(fixtures, ['Mira', 'Ivo']);
  await mira.api.blockUser(buildUserRequest(ivo));

  await ivo.api.unblockUser(buildUserRequest(mira));

  await expect(
    ivo.api.getProfile(buildUserRequest(mira)),
  ).rejects.toMatchObject({code: 'user_unavailable'});
});

test('refuses a block of the caller', async () => {
  const user = await fixtures.createUser();

  await expect(
    user.api.blockUser(buildUserRequest(user)),
  ).rejects.toMatchObject({
    code: 'validation_failed',
    details: {field: 'userId'},
  });
});

test('pages blocked people newest first', async () => {
  const user = await fixtures.createUser();
  const others = await fixtures.createUsers(3);
  for (const other of others) {
    await user.api.blockUser(buildUserRequest(other));
  }

  const firstPage = await user.api.listBlocks({query: {limit: 2}});
  const secondPage = await user.api.listBlocks({
    query: {cursor: firstPage.nextCursor ?? ''},
  });

  expect(
    [...firstPage.items, ...secondPage.items].map(item => item.userId),
  ).toEqual(others.map(other => other.userId).reverse());
  expect(secondPage).toMatchObject({nextCursor: null, totalCount: 3});
});

test('forms a waiting small group as soon as the block between two of its three is removed', async () => {
  const {eventId, members} = await createEventChat(fixtures, [
    'Mira',
    'Ivo',
    'Noor',
  ]);
  const [mira, ivo, noor] = members;
  const listTribeKinds = async () =>
    (await noor.api.listTribes()).items.map(tribe => tribe.kind);
  await mira.api.blockUser(buildUserRequest(ivo));
  await fixtures.joinEvent([...members], eventId, 'group');
  expect(await listTribeKinds()).toEqual(['event']);

  await mira.api.unblockUser(buildUserRequest(ivo));

  expect(await listTribeKinds()).toContain('group');
});
