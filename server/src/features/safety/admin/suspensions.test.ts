import {expect, test} from 'vitest';
import {buildUserRequest, listOutcomes} from '../../../../test/requests';
import {
  createEventChat,
  listActionsAbout,
  readPeopleListsAsText,
  suspendUser,
} from '../../../../test/safetyFixtures';
import {startSuiteServer} from '../../../../test/suiteServer';

const {fixtures} = await startSuiteServer();
const admin = await fixtures.getAdmin();
const otherAdmin = await fixtures.createUser({role: 'admin'});

test('disconnects a suspended user with the reason and refuses them until it is lifted', async () => {
  const {
    eventId,
    members: [, gil],
  } = await createEventChat(fixtures, ['Host', 'Gil']);
  const reason = 'Threatening a member.';

  await suspendUser(admin, gil, reason);

  expect(await gil.socket.waitForEvent('session:end')).toMatchObject({
    code: 'suspended',
    reason,
  });
  await expect.poll(() => gil.socket.socket.connected).toBe(false);
  const refusal = {code: 'suspended', details: {reason}};
  await expect(gil.connectSocket()).rejects.toMatchObject(refusal);
  await expect(fixtures.joinEvent([gil], eventId)).rejects.toMatchObject(
    refusal,
  );
  expect((await admin.api.listSuspensions()).items).toMatchObject([
    {user: {displayName: 'Gil'}, reason},
  ]);

  await admin.api.liftSuspension(buildUserRequest(gil));

  expect(await gil.api.getAccount()).toMatchObject({id: gil.userId});
  expect((await admin.api.listSuspensions()).items).toEqual([]);
});

test('removes a suspended user from every list and signals open phones, until it is lifted', async () => {
  const scenario = await createEventChat(fixtures, ['Host', 'Gil', 'Ines']);
  const [, gil, ines] = scenario.members;
  await gil.sendMessage('Bringing a thermos');
  await gil.api.createConnection({body: {userId: ines.userId, mode: 'social'}});

  await suspendUser(admin, gil);

  await ines.socket.waitForEvent('visibility:change');
  expect(await readPeopleListsAsText(ines, scenario)).not.toMatch(
    new RegExp(`${gil.userId}|thermos`),
  );
  expect(await ines.api.getBadges()).toEqual({
    tribes: 0,
    messages: 0,
    notifications: 0,
  });

  await admin.api.liftSuspension(buildUserRequest(gil));

  await expect
    .poll(() => ines.socket.listPayloads('visibility:change'))
    .toHaveLength(2);
  expect(await readPeopleListsAsText(ines, scenario)).toContain('thermos');
});

test("takes a suspended host's event off the open list of someone who is not going", async () => {
  const {
    cityId,
    members: [host],
  } = await createEventChat(fixtures, ['Host']);
  const resident = await fixtures.createUser({cityId});
  const socket = await resident.connectSocket();

  await suspendUser(admin, host);

  await socket.waitForEvent('cache:invalidate', ({resources}) =>
    resources.includes('events'),
  );
  expect((await resident.api.listEvents()).items).toEqual([]);
});

test("refreshes events on a socket whose user has since moved to the host's city, and not after they move away", async () => {
  const {
    cityId,
    members: [host],
  } = await createEventChat(fixtures, ['Host']);
  const newResident = await fixtures.createUser();
  const formerResident = await fixtures.createUser({cityId});
  const newSocket = await newResident.connectSocket();
  const formerSocket = await formerResident.connectSocket();
  const {profile} = await newResident.api.getAccount();
  await formerResident.api.updateProfileSettings({
    body: {cityId: profile.city.id},
  });
  await newResident.api.updateProfileSettings({body: {cityId}});

  await suspendUser(admin, host);

  await newSocket.waitForEvent('cache:invalidate', ({resources}) =>
    resources.includes('events'),
  );
  // The acknowledgement follows any event that was sent before it.
  await formerSocket.sendEvent('presence:list', {});
  expect(formerSocket.listPayloads('cache:invalidate')).toEqual([]);
});

test("passes a suspended owner's tribe to its moderator, who keeps it after the lift", async () => {
  const {
    tribeId,
    members: [host, member, moderator],
  } = await createEventChat(fixtures, ['Host', 'Member', 'Moderator']);
  await host.api.setTribeMemberRole({
    params: {tribeId, userId: moderator.userId},
    body: {role: 'moderator'},
  });

  await suspendUser(admin, host);
  await admin.api.liftSuspension(buildUserRequest(host));

  expect(
    await Promise.all(
      [host, member, moderator].map(user => user.getListItem()),
    ),
  ).toMatchObject([{role: 'member'}, {role: 'member'}, {role: 'owner'}]);
});

test('gives an ownerless tribe to its only member when their suspension is lifted', async () => {
  const {
    tribeId,
    members: [host, gil],
  } = await createEventChat(fixtures, ['Host', 'Gil']);
  await suspendUser(admin, gil);
  await host.api.leaveTribe({params: {tribeId}});

  await admin.api.liftSuspension(buildUserRequest(gil));

  expect(await gil.getListItem()).toMatchObject({role: 'owner'});
});

test('applies one of two simultaneous suspensions and one of two simultaneous lifts', async () => {
  const user = await fixtures.createUser();
  const admins = [admin, otherAdmin];

  const suspensions = await listOutcomes(
    admins.map(actor => suspendUser(actor, user)),
  );
  const lifts = await listOutcomes(
    admins.map(({api}) => api.liftSuspension(buildUserRequest(user))),
  );

  expect(suspensions).toEqual(['already_reviewed', 'ok']);
  expect(lifts).toEqual(['already_reviewed', 'ok']);
  expect(await listActionsAbout(admin, user)).toEqual([
    'lift_suspension',
    'suspend_user',
  ]);
});

test('refuses to suspend an admin or to suspend without a visible reason', async () => {
  const user = await fixtures.createUser();

  expect(
    await listOutcomes([
      suspendUser(admin, admin),
      suspendUser(admin, otherAdmin),
      suspendUser(admin, user, ' \u200B '),
    ]),
  ).toEqual(['forbidden', 'forbidden', 'validation_failed']);
});

test('lists and lifts the suspension of a deleted account without its name', async () => {
  const user = await fixtures.createUser();
  await suspendUser(admin, user, 'Deleted afterwards.');
  await user.api.deleteAccount();

  const [suspension] = (await admin.api.listSuspensions()).items;

  expect(suspension).toMatchObject({user: null, reason: 'Deleted afterwards.'});
  await admin.api.liftSuspension({params: {userId: suspension?.userId ?? ''}});
});
