import {randomUUID} from 'node:crypto';
import {TRIBE_LIMITS} from '@samewhere/contract';
import {expect, test} from 'vitest';
import {connectChatMember} from '../../../test/chatFixtures';
import {createPhotoFile} from '../../../test/mediaFiles';
import {startSuiteServer} from '../../../test/suiteServer';
import {
  createTestTribe,
  getModerationNotification,
  setTribeRole,
} from '../../../test/tribeFixtures';

const {fixtures} = await startSuiteServer();

const listNames = (page: {items: {name: string}[]}) =>
  page.items.map(({name}) => name);

test('makes the creator the owner and lists the tribe for them', async () => {
  const owner = await fixtures.createUser();

  const tribe = await createTestTribe(owner, {name: '  Cold Water Club '});

  const expected = {
    name: 'Cold Water Club',
    kind: 'custom',
    role: 'owner',
    memberCount: 1,
    eventId: null,
  };
  expect(tribe).toMatchObject({...expected, ownerId: owner.userId});
  expect((await owner.api.listTribes()).items).toMatchObject([
    {...expected, unreadCount: 0, lastMessage: null},
  ]);
});

test('creates one tribe for each owner when a clientTribeId is repeated', async () => {
  const [owner, otherOwner] = await fixtures.createUsers(2);
  const clientTribeId = randomUUID();
  const cover = await owner.api.uploadFile(await createPhotoFile());
  const fields = {clientTribeId, coverId: cover.id};

  const attempts = await Promise.all([
    createTestTribe(owner, fields),
    createTestTribe(owner, fields),
  ]);
  const corrected = await createTestTribe(owner, {
    ...fields,
    name: 'Corrected name',
  });
  const otherTribe = await createTestTribe(otherOwner, {clientTribeId});

  expect(attempts.map(({id}) => id)).toEqual([corrected.id, corrected.id]);
  expect(corrected.cover?.id).toBe(cover.id);
  expect(listNames(await owner.api.listTribes())).toEqual(['Corrected name']);
  expect(otherTribe.id).not.toBe(corrected.id);
});

test.each([
  ['two characters', 'ab'],
  ['61 characters', 'a'.repeat(61)],
  ['no visible character', '\u200b\u200b\u200b'],
  ['a NUL', 'abc\0'],
])('refuses a name with %s', async (_description, name) => {
  await expect(
    createTestTribe(await fixtures.createUser(), {name}),
  ).rejects.toMatchObject({
    code: 'validation_failed',
    details: {field: 'name'},
  });
});

test('counts the length of a name in code points', async () => {
  const name = '🎷'.repeat(60);
  expect(
    await createTestTribe(await fixtures.createUser(), {name}),
  ).toMatchObject({name});
});

test("refuses a pending event and another user's upload", async () => {
  const [owner, stranger] = await fixtures.createUsers(2);
  const event = await fixtures.createPendingEvent({host: owner});
  const upload = await stranger.api.uploadFile(await createPhotoFile());

  await expect(
    createTestTribe(owner, {eventId: event.id}),
  ).rejects.toMatchObject({details: {field: 'eventId'}});
  await expect(
    createTestTribe(owner, {coverId: upload.id}),
  ).rejects.toMatchObject({details: {field: 'coverId'}});
  expect((await owner.api.listTribes()).items).toEqual([]);
});

test('stops at the limit of owned tribes under concurrent requests, and pages through all of them', async () => {
  const owner = await fixtures.createUser();
  const {maxOwnedTribeCount} = TRIBE_LIMITS;

  const results = await Promise.allSettled(
    Array.from({length: maxOwnedTribeCount + 1}, () => createTestTribe(owner)),
  );

  expect(results.filter(({status}) => status === 'rejected')).toMatchObject([
    {reason: {code: 'limit_reached'}},
  ]);
  const firstPage = await owner.api.listTribes({query: {limit: 60}});
  const lastPage = await owner.api.listTribes({
    query: {limit: 60, cursor: firstPage.nextCursor},
  });
  expect(
    new Set([...firstPage.items, ...lastPage.items].map(({id}) => id)).size,
  ).toBe(maxOwnedTribeCount);
  expect(lastPage.nextCursor).toBeNull();
});

test('broadcasts an edit, keeps omitted fields and deletes a removed cover', async () => {
  const [owner, member] = await fixtures.createUsers(2);
  const upload = await owner.api.uploadFile(await createPhotoFile());
  const {params, cover} = await createTestTribe(owner, {
    description: 'Pens only',
    coverId: upload.id,
    members: [member],
  });
  const socket = await member.connectSocket();
  await socket.sendEvent('tribe:join', params);

  const tribe = await owner.api.updateTribe({
    params,
    body: {name: 'Urban Sketchers', coverId: null},
  });

  const expected = {
    name: 'Urban Sketchers',
    description: 'Pens only',
    cover: null,
  };
  expect(tribe).toMatchObject(expected);
  expect(await socket.waitForEvent('tribe:update')).toMatchObject({
    changes: expected,
  });
  expect((await fetch(cover.url)).status).toBe(404);
});

test("refuses edits and closing by a moderator, and on an event's tribe", async () => {
  const [owner, moderator] = await fixtures.createUsers(2);
  const tribe = await createTestTribe(owner, {members: [moderator]});
  await setTribeRole(owner, tribe.id, moderator, 'moderator');
  const event = await fixtures.createApprovedEvent({host: owner});

  for (const [{api}, tribeId] of [
    [moderator, tribe.id],
    [owner, event.tribeId],
  ] as const) {
    await expect(
      api.updateTribe({params: {tribeId}, body: {name: 'Renamed'}}),
    ).rejects.toMatchObject({code: 'forbidden'});
    await expect(api.closeTribe({params: {tribeId}})).rejects.toMatchObject({
      code: 'forbidden',
    });
  }
});

test('keeps a closed tribe readable while refusing posts, joins, edits and its invite', async () => {
  const cityId = await fixtures.createCity();
  const [owner, user, stranger] = await fixtures.createUsers(3, {cityId});
  const {id, params, inviteCode} = await createTestTribe(owner, {
    members: [user],
  });
  const member = await connectChatMember(user, id);
  await member.sendMessage('Same bench next week');

  await owner.api.closeTribe({params});

  expect(await member.socket.waitForEvent('tribe:update')).toMatchObject({
    changes: {isClosed: true},
  });
  expect(await getModerationNotification(user)).toMatchObject({
    variant: 'tribe_closed',
  });
  expect(await getModerationNotification(owner)).toBeUndefined();
  expect(await member.listHistory()).toMatchObject([
    {text: 'Same bench next week'},
  ]);
  await expect(member.sendMessage('Hello?')).rejects.toMatchObject({
    code: 'tribe_closed',
  });
  await expect(stranger.api.joinTribe({params})).rejects.toMatchObject({
    code: 'tribe_closed',
  });
  await expect(
    owner.api.updateTribe({params, body: {name: 'Renamed'}}),
  ).rejects.toMatchObject({code: 'tribe_closed'});
  await expect(
    stranger.api.getTribeInvite({params: {inviteCode}}),
  ).rejects.toMatchObject({code: 'invite_invalid'});
  expect((await stranger.api.discoverTribes()).items).toEqual([]);
});

test("discovers only the open tribes in the viewer's city that the viewer can join, largest first", async () => {
  const cityId = await fixtures.createCity();
  const [viewer, owner, member, blocker] = await fixtures.createUsers(4, {
    cityId,
  });
  await createTestTribe(owner, {name: 'Small'});
  await createTestTribe(owner, {name: 'Large', members: [member]});
  await createTestTribe(owner, {name: 'Private', visibility: 'invite'});
  await createTestTribe(owner, {name: 'Joined', members: [viewer]});
  await createTestTribe(await fixtures.createUser(), {name: 'Other city'});
  await createTestTribe(blocker, {name: 'Blocked owner'});
  await blocker.api.blockUser({params: {userId: viewer.userId}});
  const {params} = await createTestTribe(owner, {
    name: 'Banned',
    members: [viewer],
  });
  await owner.api.removeTribeMember({
    params: {...params, userId: viewer.userId},
  });

  const firstPage = await viewer.api.discoverTribes({query: {limit: 1}});
  const lastPage = await viewer.api.discoverTribes({
    query: {cursor: firstPage.nextCursor},
  });

  expect([firstPage, lastPage].map(listNames)).toEqual([['Large'], ['Small']]);
});

test('searches names and descriptions by words, without case, accents or wildcards', async () => {
  const [viewer, owner] = await fixtures.createUsers(2, {
    cityId: await fixtures.createCity(),
  });
  await createTestTribe(owner, {
    name: 'Café Crawl',
    description: 'Around Graça',
  });
  await createTestTribe(owner, {name: '100% Vinyl'});
  const searchNames = async (query: string) =>
    listNames(await viewer.api.discoverTribes({query: {query}}));

  expect(await searchNames(' GRACA  cafe\u0301 ')).toEqual(['Café Crawl']);
  expect(await searchNames('%')).toEqual(['100% Vinyl']);
  expect(await searchNames('_')).toEqual([]);
});

test("lists an open linked tribe on its event and in the event's city", async () => {
  const host = await fixtures.createUser({cityId: await fixtures.createCity()});
  const visitor = await fixtures.createUser();
  const {id: eventId, title} = await fixtures.createApprovedEvent({host});
  await createTestTribe(visitor, {name: 'Car pool', eventId});
  await createTestTribe(visitor, {
    name: 'Private',
    eventId,
    visibility: 'invite',
  });

  expect(
    (await host.api.listEventTribes({params: {eventId}})).items,
  ).toMatchObject([{name: 'Car pool', event: {title}, role: null}]);
  expect(listNames(await host.api.discoverTribes())).toEqual(['Car pool']);
});
