import {expect, test} from 'vitest';
import {connectChatMember, createChatTribe} from '../../../test/chatFixtures';
import {getOutcome} from '../../../test/requests';
import {startSuiteServer} from '../../../test/suiteServer';
import {
  createTestTribe,
  getModerationNotification,
  setTribeRole,
} from '../../../test/tribeFixtures';

const {fixtures} = await startSuiteServer();

async function createScenario() {
  const [owner, stranger, ...members] = await fixtures.createUsers(6);
  const [moderator, otherModerator, member, otherMember] = members;
  const {id: tribeId, params} = await createTestTribe(owner, {members});
  await setTribeRole(owner, tribeId, moderator, 'moderator');
  await setTribeRole(owner, tribeId, otherModerator, 'moderator');
  const admin = await fixtures.getAdmin();
  return {
    tribeId,
    params,
    owner,
    moderator,
    otherModerator,
    member,
    otherMember,
    stranger,
    admin,
  };
}

test.each([
  ['stranger', 'member', 'forbidden'],
  ['member', 'otherMember', 'forbidden'],
  ['moderator', 'member', 'ok'],
  ['moderator', 'moderator', 'forbidden'],
  ['moderator', 'otherModerator', 'forbidden'],
  ['moderator', 'owner', 'forbidden'],
  ['owner', 'moderator', 'ok'],
  ['owner', 'owner', 'forbidden'],
  ['admin', 'owner', 'ok'],
])(
  'removal, timeout and ban by %s against %s answer %s',
  async (actorName, targetName, expected) => {
    const {tribeId, params, ...users} = await createScenario();
    const {api} = users[actorName];
    const author = await connectChatMember(users[targetName], tribeId);
    const {id: messageId} = await author.sendMessage('I will kill you');

    expect([
      await getOutcome(
        api.reviewTribeMessage({
          params: {tribeId, messageId},
          body: {decision: 'remove'},
        }),
      ),
      await getOutcome(
        api.timeOutTribeMember({
          params,
          body: {target: {messageId}, durationMinutes: 10},
        }),
      ),
      await getOutcome(
        api.removeTribeMember({params: {tribeId, userId: author.userId}}),
      ),
    ]).toEqual([expected, expected, expected]);
  },
);

test('gives and takes the host tools with the moderator role', async () => {
  const {tribeId, params, owner, member} = await createScenario();
  const listToolOutcomes = () =>
    Promise.all(
      [
        member.api.listReviewQueue({params, query: {kind: 'held'}}),
        member.api.listTribeRestrictions({params}),
        member.api.listTribeActions({params}),
        member.api.getPostingRules({params}),
        member.api.updatePostingRules({params, body: {slowModeSeconds: 10}}),
      ].map(getOutcome),
    );

  await setTribeRole(owner, tribeId, member, 'moderator');
  expect(await listToolOutcomes()).toEqual(Array(5).fill('ok'));
  expect(await getModerationNotification(member)).toMatchObject({
    variant: 'promoted',
  });

  await setTribeRole(owner, tribeId, member, 'member');
  expect(await listToolOutcomes()).toEqual(Array(5).fill('forbidden'));
  expect(await getModerationNotification(member)).toMatchObject({
    variant: 'demoted',
  });
});

test('refuses a role change by a moderator, for a non-member, or one that leaves no owner', async () => {
  const {tribeId, owner, moderator, member, stranger} = await createScenario();

  expect(
    await getOutcome(setTribeRole(moderator, tribeId, member, 'moderator')),
  ).toBe('forbidden');
  expect(
    await getOutcome(setTribeRole(moderator, tribeId, moderator, 'owner')),
  ).toBe('forbidden');
  expect(
    await getOutcome(setTribeRole(owner, tribeId, stranger, 'moderator')),
  ).toBe('not_found');
  expect(await getOutcome(setTribeRole(owner, tribeId, owner, 'member'))).toBe(
    'forbidden',
  );
});

test('accepts one of two concurrent ownership transfers and makes the previous owner a moderator', async () => {
  const {tribeId, params, owner, moderator, otherModerator} =
    await createScenario();

  const outcomes = await Promise.all(
    [moderator, otherModerator].map(user =>
      getOutcome(setTribeRole(owner, tribeId, user, 'owner')),
    ),
  );

  expect(outcomes.sort()).toEqual(['forbidden', 'ok']);
  expect(await owner.api.getTribe({params})).toMatchObject({role: 'moderator'});
});

test("lets neither a timed-out moderator nor their peer end the owner's timeout", async () => {
  const {params, owner, moderator, otherModerator} = await createScenario();
  await owner.api.timeOutTribeMember({
    params,
    body: {target: {userId: moderator.userId}, durationMinutes: 10},
  });

  for (const {api} of [moderator, otherModerator]) {
    const {
      items: [timeout],
    } = await api.listTribeRestrictions({params});
    expect(timeout.canLift).toBe(false);
    expect(
      await getOutcome(
        api.liftTribeRestriction({
          params: {...params, restrictionId: timeout.id},
        }),
      ),
    ).toBe('forbidden');
  }
});

test('lets the owner demote a moderator who blocked them, without learning who it is', async () => {
  const {params, owner, moderator, otherModerator} = await createScenario();
  await moderator.api.blockUser({params: {userId: owner.userId}});
  expect(await owner.api.getTribe({params})).toMatchObject({
    hiddenModeratorCount: 1,
  });
  expect(await moderator.api.getTribe({params})).toMatchObject({ownerId: null});

  await owner.api.demoteHiddenModerators({params});

  expect(await moderator.api.getTribe({params})).toMatchObject({
    role: 'member',
  });
  expect(await otherModerator.api.getTribe({params})).toMatchObject({
    role: 'moderator',
  });
  expect(
    JSON.stringify(await owner.api.listTribeActions({params})),
  ).not.toContain(moderator.userId);
});

test('applies posting rules to open sockets, keeps blocked words from members, and logs each change once', async () => {
  const {
    tribeId,
    members: [host, nico],
  } = await createChatTribe(fixtures, ['Host', 'Nico']);
  const params = {tribeId};
  const updateRules = body => host.api.updatePostingRules({params, body});

  expect(
    await updateRules({blockedWords: [' Resale ', 'resale', 'After  Party']}),
  ).toMatchObject({blockedWords: ['resale', 'after party']});
  expect(await nico.sendMessage('RESALE here')).toMatchObject({status: 'held'});
  await updateRules({slowModeSeconds: 300});
  await updateRules({slowModeSeconds: 300});
  await getOutcome(nico.sendMessage('First'));
  expect(await getOutcome(nico.sendMessage('Second'))).toBe('rate_limited');
  await updateRules({isModeratorsOnly: true});
  expect(await getOutcome(nico.sendMessage('Third'))).toBe(
    'posting_restricted',
  );

  expect(
    await nico.socket.waitForEvent(
      'tribe:update',
      ({changes}) => changes.isModeratorsOnly,
    ),
  ).toEqual({tribeId, changes: {slowModeSeconds: 300, isModeratorsOnly: true}});
  expect(
    JSON.stringify([
      nico.socket.receivedEvents,
      await nico.api.getTribe({params}),
    ]),
  ).not.toContain('after party');
  const firstPage = await host.api.listTribeActions({
    params,
    query: {limit: 2},
  });
  const lastPage = await host.api.listTribeActions({
    params,
    query: {cursor: firstPage.nextCursor},
  });
  expect([...firstPage.items, ...lastPage.items]).toMatchObject([
    {action: 'set_moderators_only', detail: 'on', actor: {displayName: 'Host'}},
    {action: 'set_slow_mode', detail: '300'},
    {action: 'set_blocked_words', detail: '2'},
  ]);
});

test.each([
  {slowModeSeconds: 7},
  {blockedWords: [' ']},
  {blockedWords: ['a'.repeat(41)]},
  {blockedWords: Array(201).fill('a')},
])('names the field of invalid posting rules (case %#)', async body => {
  const owner = await fixtures.createUser();
  const {params} = await createTestTribe(owner);

  await expect(
    owner.api.updatePostingRules({params, body}),
  ).rejects.toMatchObject({
    code: 'validation_failed',
    details: {field: Object.keys(body)[0]},
  });
});
