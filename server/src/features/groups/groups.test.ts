import {expect, test} from 'vitest';
import {suspendUser} from '../../../test/safetyFixtures';
import {startSuiteServer} from '../../../test/suiteServer';
import {HOUR_MS} from '../../infrastructure/durations';

const server = await startSuiteServer();
const {fixtures} = server;

async function createScenario(userCount) {
  const [event, users] = await Promise.all([
    fixtures.createApprovedEvent(),
    fixtures.createUsers(userCount),
  ]);
  const params = {eventId: event.id};
  const getGroup = user => user.api.getSmallGroup({params});
  return {
    event,
    users,
    params,
    getGroup,
    joinForGroup: (...joiners) =>
      fixtures.joinEvent(joiners, event.id, 'group'),
    listTribeIds: async () =>
      (await Promise.all(users.map(getGroup))).map(group => group.tribeId),
  };
}

const blockUser = (user, {userId}) => user.api.blockUser({params: {userId}});

test('counts down while waiting, then opens a private tribe owned by the earliest member', async () => {
  const {event, users, getGroup, joinForGroup} = await createScenario(4);
  const [first, second, third, outsider] = users;
  const socket = await first.connectSocket();

  await joinForGroup(first);
  await fixtures.joinEvent([outsider], event.id, 'friends');
  expect(await getGroup(first)).toMatchObject({
    status: 'waiting',
    neededCount: 2,
  });
  await joinForGroup(second);
  expect(await getGroup(first)).toMatchObject({
    status: 'waiting',
    neededCount: 1,
  });
  await fixtures.joinEvent([third], event.id, 'group', 'New here');

  const {tribeId, ...group} = await getGroup(first);
  expect(group).toMatchObject({
    status: 'placed',
    openSpotCount: 3,
    otherMembers: [
      {userId: second.userId},
      {userId: third.userId, note: 'New here'},
    ],
  });
  expect(await socket.waitForEvent('notification:new')).toMatchObject({
    type: 'group_ready',
    refId: event.id,
  });
  expect(await first.api.getTribe({params: {tribeId}})).toMatchObject({
    kind: 'group',
    role: 'owner',
    memberCount: 3,
    inviteCode: null,
  });
  expect(await getGroup(outsider)).toMatchObject({status: 'none'});
  await expect(
    outsider.api.joinTribe({params: {tribeId}, body: {}}),
  ).rejects.toMatchObject({name: 'ApiError'});
});

test('fills the group to six before anyone waits again', async () => {
  const {users, getGroup, joinForGroup, listTribeIds} = await createScenario(7);

  await joinForGroup(...users);

  const tribeIds = await listTribeIds();
  expect(tribeIds.slice(0, 6)).toEqual(
    Array(6).fill(expect.stringMatching(tribeIds[0])),
  );
  expect(await getGroup(users[6])).toMatchObject({
    status: 'waiting',
    neededCount: 2,
  });
});

test('makes groups of 6, 6 and 4 from 16 simultaneous joins', async () => {
  const {users, joinForGroup, listTribeIds} = await createScenario(16);

  await Promise.all([...users, ...users].map(user => joinForGroup(user)));

  const tribeIds = await listTribeIds();
  const sizes = [...new Set(tribeIds)].map(
    tribeId => tribeIds.filter(id => id === tribeId).length,
  );
  expect(tribeIds).not.toContain(undefined);
  expect(sizes.sort()).toEqual([4, 6, 6]);
});

test('never places two people with a block together, and does not count them for each other', async () => {
  const {users, getGroup, joinForGroup} = await createScenario(4);
  const [first, blocked, third, fourth] = users;
  await blockUser(blocked, first);

  await joinForGroup(first, blocked);
  expect(await getGroup(first)).toMatchObject({neededCount: 2});
  await joinForGroup(third);
  expect(await getGroup(third)).toMatchObject({
    status: 'waiting',
    neededCount: 1,
  });
  await joinForGroup(fourth);

  expect(await getGroup(first)).toMatchObject({
    otherMembers: [{userId: third.userId}, {userId: fourth.userId}],
  });
  expect(await getGroup(blocked)).toMatchObject({
    status: 'waiting',
    neededCount: 2,
  });
});

test('places a waiting person after the block that kept them out is lifted', async () => {
  const {users, getGroup, joinForGroup} = await createScenario(4);
  await blockUser(users[0], users[3]);
  await joinForGroup(...users);
  expect(await getGroup(users[3])).toMatchObject({status: 'waiting'});

  await users[0].api.unblockUser({params: {userId: users[3].userId}});
  server.clock.advanceTime(HOUR_MS);
  await server.app.jobRunner.runDueJobs();

  await expect.poll(() => getGroup(users[3])).toMatchObject({status: 'placed'});
});

test('hides a member who is blocked after placement', async () => {
  const {users, getGroup, joinForGroup} = await createScenario(3);
  await joinForGroup(...users);

  await blockUser(users[1], users[0]);

  expect(await getGroup(users[0])).toMatchObject({
    otherMembers: [{userId: users[2].userId}],
    openSpotCount: 4,
  });
});

test('skips people who changed intent, left the event or were suspended while waiting', async () => {
  const {event, users, params, getGroup, joinForGroup} =
    await createScenario(5);
  const [first, changer, leaver, suspended, last] = users;
  await joinForGroup(first, changer);
  await fixtures.joinEvent([changer], event.id, 'friends');
  await joinForGroup(leaver);
  await leaver.api.leaveEvent({params});
  await joinForGroup(suspended);
  await suspendUser(await fixtures.getAdmin(), suspended);

  await joinForGroup(last);

  expect(await getGroup(first)).toMatchObject({
    status: 'waiting',
    neededCount: 1,
  });
  expect(await getGroup(changer)).toMatchObject({status: 'none'});
});

test('keeps a member in one group when they change intent and back', async () => {
  const {event, users, getGroup, joinForGroup} = await createScenario(8);
  await joinForGroup(...users);
  const {tribeId} = await getGroup(users[0]);

  await fixtures.joinEvent([users[0]], event.id, 'friends');
  await joinForGroup(users[0]);

  expect(await getGroup(users[0])).toMatchObject({tribeId});
  expect(await getGroup(users[7])).toMatchObject({
    status: 'waiting',
    neededCount: 1,
  });
});

test('places a person who left only when they ask, and never in the same group', async () => {
  const {event, users, params, getGroup, joinForGroup} =
    await createScenario(3);
  const [leaver] = users;
  await joinForGroup(...users);

  await leaver.api.leaveTribe({
    params: {tribeId: (await getGroup(leaver)).tribeId},
  });
  await fixtures.joinEvent([leaver], event.id, 'group', 'A new note');

  expect(await getGroup(leaver)).toMatchObject({status: 'left'});
  expect(await leaver.api.requestSmallGroup({params})).toMatchObject({
    status: 'waiting',
    neededCount: 2,
  });
});

test('gives a vacancy to the longest-waiting person, and fills the oldest group first', async () => {
  const {users, params, joinForGroup, listTribeIds} = await createScenario(10);
  await joinForGroup(...users.slice(0, 8));

  expect(await users[0].api.leaveSmallGroup({params})).toMatchObject({
    status: 'left',
  });
  await users[0].api.requestSmallGroup({params});
  await joinForGroup(users[8]);
  await users[1].api.leaveSmallGroup({params});
  await joinForGroup(users[9]);

  const tribeIds = await listTribeIds();
  const listMemberIndexes = tribeId =>
    tribeIds.flatMap((id, index) => (id === tribeId ? [index] : []));
  expect(listMemberIndexes(tribeIds[2])).toEqual([2, 3, 4, 5, 6, 9]);
  expect(listMemberIndexes(tribeIds[0])).toEqual([0, 7, 8]);
});

test('refuses a request without the group intent, and hides an event that is not approved', async () => {
  const {
    event,
    users: [user],
    params,
  } = await createScenario(1);
  await fixtures.joinEvent([user], event.id, 'friends');
  const pendingEvent = await fixtures.createPendingEvent();

  await expect(user.api.requestSmallGroup({params})).rejects.toMatchObject({
    code: 'forbidden',
  });
  await expect(
    user.api.getSmallGroup({params: {eventId: pendingEvent.id}}),
  ).rejects.toMatchObject({code: 'not_found'});
});

test("hides a blocked host's event from someone who is not attending", async () => {
  const {event, users, getGroup} = await createScenario(1);

  await blockUser(users[0], {userId: event.hostId});

  await expect(getGroup(users[0])).rejects.toMatchObject({code: 'not_found'});
});

test('ends the wait with the event, and keeps the group', async () => {
  const {event, users, getGroup, joinForGroup} = await createScenario(7);
  await joinForGroup(...users);

  server.clock.setTime(event.endAt);

  expect(await getGroup(users[6])).toMatchObject({status: 'none'});
  expect(await getGroup(users[0])).toMatchObject({status: 'placed'});
});
