import {expect, test} from 'vitest';
import {connectChatMember, createChatTribe} from '../../../test/chatFixtures';
import {reportMessage} from '../../../test/safetyFixtures';
import {startSuiteServer} from '../../../test/suiteServer';
import {
  createTestTribe,
  getModerationNotification,
} from '../../../test/tribeFixtures';
import {HOUR_MS, MINUTE_MS} from '../../infrastructure/durations';

const {fixtures, clock} = await startSuiteServer();

async function createScenario() {
  const {
    tribeId,
    members: [host, nico, yuki],
  } = await createChatTribe(fixtures, ['Host', 'Nico', 'Yuki']);
  const params = {tribeId};
  const target = {userId: nico.userId};
  return {
    tribeId,
    params,
    target,
    host,
    nico,
    yuki,
    timeOutTarget: () =>
      host.api.timeOutTribeMember({
        params,
        body: {target, durationMinutes: 5, reason: 'Cool off'},
      }),
    listRestrictions: async () =>
      (await host.api.listTribeRestrictions({params})).items,
    liftRestriction: (restrictionId: string) =>
      host.api.liftTribeRestriction({params: {tribeId, restrictionId}}),
  };
}

test("stops a banned member's open socket at once and tells them why", async () => {
  const {params, target, host, nico, yuki} = await createScenario();

  await host.api.banTribeMember({
    params,
    body: {target, reason: 'Selling tickets'},
  });
  await yuki.waitForMessage(await host.sendMessage('New meeting point'));

  await expect(nico.sendMessage('Hello?')).rejects.toMatchObject({
    code: expect.stringMatching(/banned|forbidden/),
  });
  expect(JSON.stringify(nico.socket.receivedEvents)).not.toContain(
    'New meeting point',
  );
  expect(
    nico.socket
      .listPayloads('cache:invalidate')
      .flatMap(({resources}) => resources),
  ).toContain('tribes');
  await expect(nico.api.getTribe({params})).rejects.toMatchObject({
    code: 'banned',
    details: {reason: 'Selling tickets'},
  });
  expect(await getModerationNotification(nico)).toMatchObject({
    variant: 'banned',
    actor: null,
  });
  expect(await host.api.getTribe({params})).toMatchObject({memberCount: 2});
});

test('refuses an open join and an invite link until the ban is lifted', async () => {
  const {params, target, host, nico, listRestrictions, liftRestriction} =
    await createScenario();
  const {inviteCode} = await host.api.getTribe({params});

  await host.api.removeTribeMember({params: {...params, ...target}});

  await expect(nico.api.joinTribe({params})).rejects.toMatchObject({
    code: 'banned',
  });
  await expect(
    nico.api.joinTribe({params, body: {inviteCode}}),
  ).rejects.toMatchObject({code: 'banned'});
  await expect(
    nico.api.getTribeInvite({params: {inviteCode}}),
  ).rejects.toMatchObject({code: 'banned'});
  const [ban] = await listRestrictions();
  await liftRestriction(ban.id);
  expect(await getModerationNotification(nico)).toMatchObject({
    variant: 'ban_lifted',
  });
  expect(await nico.api.joinTribe({params})).toMatchObject({role: 'member'});
});

test('keeps a banned attendee out of the tribe when they join the event again', async () => {
  const [host, attendee] = await fixtures.createUsers(2);
  const {id: eventId, tribeId} = await fixtures.createApprovedEvent({host});
  await fixtures.joinEvent([attendee], eventId);
  await host.api.removeTribeMember({
    params: {tribeId, userId: attendee.userId},
  });

  await attendee.api.leaveEvent({params: {eventId}});
  await fixtures.joinEvent([attendee], eventId);

  expect((await attendee.api.listTribes()).items).toEqual([]);
  await expect(
    attendee.api.joinTribe({params: {tribeId}}),
  ).rejects.toMatchObject({code: 'banned'});
});

test('leaves no banned member in the tribe when bans race with joins', async () => {
  const [host, ...members] = await fixtures.createUsers(7);
  const {params} = await createTestTribe(host, {members});

  await Promise.allSettled(
    members.flatMap(({api, userId}) => [
      api.joinTribe({params}),
      host.api.removeTribeMember({params: {...params, userId}}),
      host.api.removeTribeMember({params: {...params, userId}}),
      api.joinTribe({params}),
    ]),
  );

  expect(await host.api.getTribe({params})).toMatchObject({memberCount: 1});
  expect((await host.api.listTribeMembers({params})).items).toHaveLength(1);
  expect((await host.api.listTribeActions({params})).items).toHaveLength(6);
});

test('bans an author who has left, but not a user who never took part', async () => {
  const {params, host, nico} = await createScenario();
  const {id: messageId} = await nico.sendMessage('Cheap passes');
  await nico.api.leaveTribe({params});
  const {userId} = await fixtures.createUser();

  await host.api.banTribeMember({params, body: {target: {messageId}}});

  await expect(nico.api.joinTribe({params})).rejects.toMatchObject({
    code: 'banned',
  });
  await expect(
    host.api.banTribeMember({params, body: {target: {userId}}}),
  ).rejects.toMatchObject({code: 'not_found'});
});

test("removes only the banned member's last 24 hours of messages, and clears them from the queues", async () => {
  const {tribeId, params, target, host, nico, yuki} = await createScenario();
  await nico.sendMessage('An older message');
  clock.advanceTime(25 * HOUR_MS);
  const [author, bystander] = await Promise.all(
    [nico, yuki].map(user => connectChatMember(user, tribeId)),
  );
  await reportMessage([yuki], (await author.sendMessage('Cheap passes')).id);
  await author.sendMessage('I will kill you');
  await bystander.sendMessage('Please stop');
  expect(await host.api.getTribe({params})).toMatchObject({reviewCount: 2});

  await host.api.banTribeMember({
    params,
    body: {target, removeRecentMessages: true},
  });

  expect(await yuki.listHistory()).toMatchObject([
    {text: 'An older message'},
    {status: 'removed'},
    {text: 'Please stop'},
  ]);
  expect(await host.api.getTribe({params})).toMatchObject({reviewCount: 0});
});

test('lets a timed-out member read but not post until the timeout expires', async () => {
  const {params, host, nico, timeOutTarget, listRestrictions} =
    await createScenario();

  await timeOutTarget();

  await expect(nico.sendMessage('Hello?')).rejects.toMatchObject({
    code: 'timed_out',
  });
  await nico.waitForMessage(await host.sendMessage('Still readable'));
  expect(await nico.api.getTribe({params})).toMatchObject({
    timeout: {reason: 'Cool off'},
  });
  expect(await getModerationNotification(nico)).toMatchObject({
    variant: 'timed_out',
  });
  clock.advanceTime(5 * MINUTE_MS);
  expect(await nico.sendMessage('Sorry')).toMatchObject({status: 'visible'});
  expect(await nico.api.getTribe({params})).toMatchObject({timeout: null});
  expect(await listRestrictions()).toEqual([]);
});

test('keeps a timeout across leaving and joining, until a moderator ends it', async () => {
  const {params, host, nico, yuki, timeOutTarget, liftRestriction} =
    await createScenario();
  await timeOutTarget();

  await nico.api.leaveTribe({params});
  await nico.api.joinTribe({params});

  await expect(nico.sendMessage('Hello?')).rejects.toMatchObject({
    code: 'timed_out',
  });
  const [hostView, memberView] = await Promise.all(
    [host, yuki].map(({api}) =>
      api.listTribeMembers({params, query: {query: 'Nico'}}),
    ),
  );
  expect(memberView.items).toMatchObject([{timeout: null}]);
  await liftRestriction(hostView.items[0].timeout.id);
  expect(await nico.sendMessage('Thanks')).toMatchObject({status: 'visible'});
  expect(await getModerationNotification(nico)).toMatchObject({
    variant: 'timeout_ended',
  });
});

test('keeps a ban when a late request sets or ends a timeout', async () => {
  const {
    params,
    target,
    host,
    timeOutTarget,
    listRestrictions,
    liftRestriction,
  } = await createScenario();
  await timeOutTarget();
  const [timeout] = await listRestrictions();
  await host.api.banTribeMember({params, body: {target}});

  await liftRestriction(timeout.id);
  await expect(timeOutTarget()).rejects.toMatchObject({
    code: 'changed_since_viewed',
  });

  expect(await listRestrictions()).toMatchObject([
    {kind: 'ban', expiresAt: null},
  ]);
});

test("ignores another tribe's restriction and message ids", async () => {
  const {nico, yuki, timeOutTarget, listRestrictions} = await createScenario();
  const {id: messageId} = await yuki.sendMessage('Hello');
  await timeOutTarget();
  const [timeout] = await listRestrictions();
  const {params} = await createTestTribe(nico);

  await nico.api.liftTribeRestriction({
    params: {...params, restrictionId: timeout.id},
  });

  expect(await listRestrictions()).toHaveLength(1);
  await expect(
    nico.api.banTribeMember({params, body: {target: {messageId}}}),
  ).rejects.toMatchObject({code: 'not_found'});
  await expect(
    nico.api.reviewTribeMessage({
      params: {...params, messageId},
      body: {decision: 'remove'},
    }),
  ).rejects.toMatchObject({code: 'not_found'});
});
