import {expect, test} from 'vitest';
import {suspendUser} from '../../../test/safetyFixtures';
import {startSuiteServer} from '../../../test/suiteServer';
import {
  createTestTribe,
  getModerationNotification,
  setTribeRole,
} from '../../../test/tribeFixtures';

const {fixtures} = await startSuiteServer();
const admin = await fixtures.getAdmin();

test('keeps the member count equal to the rows under concurrent and repeated joins and leaves', async () => {
  const [owner, ...users] = await fixtures.createUsers(9);
  const leavers = users.slice(0, 3);
  const {params} = await createTestTribe(owner, {members: leavers});

  await Promise.all(
    [...users, ...users].map(user =>
      leavers.includes(user)
        ? user.api.leaveTribe({params})
        : user.api.joinTribe({params}),
    ),
  );

  expect(await owner.api.getTribe({params})).toMatchObject({memberCount: 6});
  expect((await owner.api.listTribeMembers({params})).items).toHaveLength(6);
});

test("lets only an attendee rejoin an event's tribe", async () => {
  const [attendee, stranger] = await fixtures.createUsers(2);
  const {id: eventId, tribeId} = await fixtures.createApprovedEvent();
  const params = {tribeId};
  await fixtures.joinEvent([attendee], eventId);

  await attendee.api.leaveTribe({params});

  expect((await attendee.api.listTribes()).items).toEqual([]);
  expect(await attendee.api.getTribe({params})).toMatchObject({
    role: null,
    canJoin: true,
  });
  expect(await attendee.api.joinTribe({params})).toMatchObject({
    role: 'member',
  });
  await expect(stranger.api.joinTribe({params})).rejects.toMatchObject({
    code: 'forbidden',
  });

  await attendee.api.leaveEvent({params: {eventId}});
  expect(await attendee.api.getTribe({params})).toMatchObject({role: 'member'});
  await attendee.api.leaveTribe({params});
  await expect(attendee.api.joinTribe({params})).rejects.toMatchObject({
    code: 'forbidden',
  });
});

test.each([
  ['leaves', (owner, tribeId) => owner.api.leaveTribe({params: {tribeId}})],
  ['is suspended', owner => suspendUser(admin, owner)],
  ['is deleted', owner => owner.api.deleteAccount()],
  [
    'is banned by an admin',
    ({userId}, tribeId) =>
      admin.api.removeTribeMember({
        params: {tribeId, userId},
      }),
  ],
])(
  'passes the tribe to the longest-standing moderator when the owner %s',
  async (_description, removeOwner) => {
    const [owner, member, firstModerator, secondModerator] =
      await fixtures.createUsers(4);
    const {id, params} = await createTestTribe(owner, {
      members: [member, firstModerator, secondModerator],
    });
    await setTribeRole(owner, id, secondModerator, 'moderator');
    await setTribeRole(owner, id, firstModerator, 'moderator');

    await removeOwner(owner, id);

    expect(await member.api.getTribe({params})).toMatchObject({
      ownerId: firstModerator.userId,
    });
    expect(await getModerationNotification(firstModerator)).toMatchObject({
      variant: 'ownership_received',
      refId: id,
    });
  },
);

test('passes the tribe to the longest-standing member who is not suspended when it has no moderator', async () => {
  const [owner, ...members] = await fixtures.createUsers(4);
  const {params} = await createTestTribe(owner, {members});
  await suspendUser(admin, members[0]);

  await owner.api.leaveTribe({params});

  expect(await members[1].api.getTribe({params})).toMatchObject({
    role: 'owner',
  });
});

test('leaves one owner when the owner and the successors leave at once', async () => {
  const [owner, lastMember, ...successors] = await fixtures.createUsers(6);
  const {params} = await createTestTribe(owner, {
    members: [...successors, lastMember],
  });

  await Promise.all(
    [owner, ...successors].map(user => user.api.leaveTribe({params})),
  );

  expect(await lastMember.api.getTribe({params})).toMatchObject({
    role: 'owner',
    memberCount: 1,
  });
});

test("closes an empty custom tribe, and gives an empty event's tribe to the next attendee", async () => {
  const [host, attendee] = await fixtures.createUsers(2);
  const {params} = await createTestTribe(host);
  const {id: eventId, tribeId} = await fixtures.createApprovedEvent({host});

  await host.api.leaveTribe({params});
  await host.api.leaveTribe({params: {tribeId}});
  await fixtures.joinEvent([attendee], eventId);

  await expect(attendee.api.joinTribe({params})).rejects.toMatchObject({
    code: 'tribe_closed',
  });
  expect(await attendee.api.getTribe({params: {tribeId}})).toMatchObject({
    role: 'owner',
    isClosed: false,
  });
});

test("shows a small group's faces to its members and refuses everyone else, also after they leave", async () => {
  const [outsider, ...members] = await fixtures.createUsers(4);
  const {id: eventId} = await fixtures.createApprovedEvent();
  await fixtures.joinEvent([outsider], eventId);
  await fixtures.joinEvent(members, eventId, 'group');
  const group = (await members[0].api.listTribes()).items.find(
    ({kind}) => kind === 'group',
  );
  const params = {tribeId: group.id};
  expect(group.groupMembers.map(({userId}) => userId).sort()).toEqual(
    members.map(({userId}) => userId).sort(),
  );

  await members[2].api.leaveTribe({params});

  for (const {api} of [outsider, members[2]]) {
    await expect(api.getTribe({params})).rejects.toMatchObject({
      code: 'not_found',
    });
    await expect(api.joinTribe({params})).rejects.toMatchObject({
      code: 'forbidden',
    });
  }
});

test("renames an event's tribe and small group when a new title is approved", async () => {
  const [host, ...members] = await fixtures.createUsers(4);
  const event = await fixtures.createApprovedEvent({host});
  const params = {eventId: event.id};
  await fixtures.joinEvent(members, event.id, 'group');
  await createTestTribe(members[0], {name: 'Car pool', ...params});

  await host.api.updateEvent({params, body: {...event, title: 'Night Market'}});
  await (await fixtures.getAdmin()).api.approveEvent({params});

  const {items} = await members[0].api.listTribes();
  expect(items.map(({name}) => name).sort()).toEqual([
    'Car pool',
    'Night Market',
    'Night Market group',
  ]);
});
