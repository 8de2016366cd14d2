import {expect, test} from 'vitest';
import {createChatTribe} from '../../../test/chatFixtures';
import {listAllItems} from '../../../test/requests';
import {startSuiteServer} from '../../../test/suiteServer';
import {
  createTestTribe,
  insertTribeMembers,
  setTribeRole,
} from '../../../test/tribeFixtures';

const {fixtures, database} = await startSuiteServer();

const listNames = (page: {items: {displayName: string}[]}) =>
  page.items.map(({displayName}) => displayName);

test("orders and previews by the viewer's last visible message when a blocked member posts", async () => {
  const {
    tribeId,
    members: [lena, mira, ivo],
  } = await createChatTribe(fixtures, ['Lena', 'Mira', 'Ivo']);
  await lena.sendMessage('Where do we meet?');
  const newerTribe = await createTestTribe(mira);
  await ivo.sendMessage('At the gate');
  expect((await mira.api.listTribes()).items).toMatchObject([
    {id: tribeId, unreadCount: 2, lastMessage: {senderName: 'Ivo'}},
    {id: newerTribe.id},
  ]);

  await mira.api.blockUser({params: {userId: ivo.userId}});
  await ivo.sendMessage('Anyone there?');

  expect((await mira.api.listTribes()).items).toMatchObject([
    {id: newerTribe.id},
    {id: tribeId, unreadCount: 1, lastMessage: {text: 'Where do we meet?'}},
  ]);
  expect(
    listNames(await mira.api.listTribeMembers({params: {tribeId}})),
  ).toEqual(['Lena', 'Mira']);
  expect(
    listNames(await ivo.api.listTribeMembers({params: {tribeId}})),
  ).toEqual(['Lena', 'Ivo']);
});

test('keeps the count of a muted tribe in the list and out of the badge', async () => {
  const {
    tribeId,
    members: [lena, mira],
  } = await createChatTribe(fixtures, ['Lena', 'Mira']);
  await lena.sendMessage('Where do we meet?');

  await mira.api.updateTribeMembership({
    params: {tribeId},
    body: {muted: true},
  });

  expect(await mira.getListItem()).toMatchObject({muted: true, unreadCount: 1});
  expect(await mira.api.getBadges()).toMatchObject({
    tribes: 0,
    notifications: 0,
  });
  await mira.api.updateTribeMembership({
    params: {tribeId},
    body: {muted: false},
  });
  expect(await mira.api.getBadges()).toMatchObject({tribes: 1});
});

test('lists members by role and seniority, to members and admins only', async () => {
  const [owner, first, second, moderator, stranger] =
    await fixtures.createUsers(5);
  const admin = await fixtures.getAdmin();
  const {id, params} = await createTestTribe(owner, {
    members: [first, second, moderator],
  });
  await setTribeRole(owner, id, moderator, 'moderator');

  const expectedNames = listNames({items: [owner, moderator, first, second]});
  expect(listNames(await second.api.listTribeMembers({params}))).toEqual(
    expectedNames,
  );
  expect(listNames(await admin.api.listTribeMembers({params}))).toEqual(
    expectedNames,
  );
  await expect(stranger.api.listTribeMembers({params})).rejects.toMatchObject({
    code: 'forbidden',
  });
});

test('pages through 5,000 members once each and finds names as people type them', async () => {
  const [owner, ...members] = await Promise.all(
    ['Łucja Zięba', 'João', 'ليلى'].map(displayName =>
      fixtures.createUser({displayName}),
    ),
  );
  const {id, params} = await createTestTribe(owner, {members});
  await insertTribeMembers(database, id, 4997);
  const searchNames = async (query: string) =>
    listNames(await owner.api.listTribeMembers({params, query: {query}}));

  const items = await listAllItems(cursor =>
    owner.api.listTribeMembers({params, query: {cursor, limit: 100}}),
  );
  const names = listNames({items});

  expect([names.length, new Set(names).size]).toEqual([5000, 5000]);
  expect(await searchNames('zieba LUC')).toEqual(['Łucja Zięba']);
  expect(await searchNames('joao ')).toEqual(['João']);
  expect(await searchNames('ليل')).toEqual(['ليلى']);
  expect(await searchNames('4997')).toEqual(['Member 4997']);
});
