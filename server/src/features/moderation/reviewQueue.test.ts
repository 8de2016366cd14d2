import {expect, test} from 'vitest';
import {connectChatMember, createChatTribe} from '../../../test/chatFixtures';
import {uploadPhoto} from '../../../test/mediaFiles';
import {fetchStatusCode} from '../../../test/requests';
import {reportMessage} from '../../../test/safetyFixtures';
import {startSuiteServer} from '../../../test/suiteServer';
import {
  getModerationNotification,
  setTribeRole,
} from '../../../test/tribeFixtures';

const {fixtures} = await startSuiteServer();

const LINK_TEXT = 'Trail map: https://example.com/ridge';

function createReviewer({api}, tribeId: string) {
  return {
    listQueue: async kind =>
      (await api.listReviewQueue({params: {tribeId}, query: {kind}})).items,
    reviewMessage: ({id: messageId}, decision) =>
      api.reviewTribeMessage({params: {tribeId, messageId}, body: {decision}}),
  };
}

async function createScenario() {
  const {
    tribeId,
    members: [host, nico, ...reporters],
  } = await createChatTribe(fixtures, [
    'Host',
    'Nico',
    'Reporter A',
    'Reporter B',
    'Reporter C',
  ]);
  return {
    tribeId,
    params: {tribeId},
    host,
    nico,
    reporters,
    ...createReviewer(host, tribeId),
  };
}

async function listAdminReportTargetIds() {
  const {api} = await fixtures.getAdmin();
  return (await api.listReports({query: {limit: 100}})).items.map(
    ({targetId}) => targetId,
  );
}

test('shows a reported message with its count and main reason, and nothing about the reporters', async () => {
  const {params, host, nico, reporters, listQueue} = await createScenario();
  const message = await nico.sendMessage('Cheap passes');

  await reportMessage(reporters.slice(0, 1), message.id, {
    reason: 'fake',
    text: 'Reporter A wrote this',
  });
  await reportMessage(reporters.slice(1), message.id, {reason: 'spam'});

  const items = await listQueue('reported');
  expect(items).toMatchObject([
    {
      text: 'Cheap passes',
      author: {displayName: 'Nico'},
      reportCount: 3,
      reportReason: 'spam',
      isAutoHidden: true,
    },
  ]);
  expect(
    JSON.stringify([items, await host.api.listTribeActions({params})]),
  ).not.toMatch(
    new RegExp(['Reporter', ...reporters.map(({userId}) => userId)].join('|')),
  );
  expect(await host.getListItem()).toMatchObject({reviewCount: 1});
  expect(await nico.getListItem()).toMatchObject({reviewCount: 0});
  await host.socket.waitForEvent('cache:invalidate', ({resources}) =>
    resources.includes('moderation'),
  );
});

test('restores a kept message and never auto-hides it again', async () => {
  const {nico, reporters, listQueue, reviewMessage} = await createScenario();
  const message = await nico.sendMessage('An unpopular opinion');
  await reportMessage(reporters, message.id);

  await reviewMessage(message, 'keep');

  expect(await listQueue('reported')).toEqual([]);
  expect(await listAdminReportTargetIds()).not.toContain(message.id);
  await reportMessage(reporters, message.id);
  expect(await nico.listHistory()).toMatchObject([
    {text: 'An unpopular opinion', status: 'visible'},
  ]);
});

test('resolves the reports, notifies the author and logs once when a removal is repeated', async () => {
  const {params, host, nico, reporters, listQueue, reviewMessage} =
    await createScenario();
  const message = await nico.sendMessage('Cheap passes');
  await reportMessage([reporters[0]], message.id);

  await Promise.all([
    reviewMessage(message, 'remove'),
    host.removeMessage(message),
  ]);

  expect(await reporters[1].socket.waitForEvent('tribe:remove')).toMatchObject({
    messageId: message.id,
  });
  expect(await listQueue('reported')).toEqual([]);
  expect(await listAdminReportTargetIds()).not.toContain(message.id);
  expect(await getModerationNotification(nico)).toMatchObject({
    variant: 'message_removed',
  });
  expect((await host.api.listTribeActions({params})).items).toMatchObject([
    {action: 'remove_message', target: {displayName: 'Nico'}, detail: ''},
  ]);
  await expect(reviewMessage(message, 'keep')).rejects.toMatchObject({
    code: 'already_reviewed',
  });
});

test("publishes an approved message once and lets the author's next link through", async () => {
  const {nico, reporters, listQueue, reviewMessage} = await createScenario();
  const message = await nico.sendMessage(LINK_TEXT);
  expect(await listQueue('held')).toMatchObject([
    {text: LINK_TEXT, holdReason: 'link'},
  ]);

  const results = await Promise.allSettled([
    reviewMessage(message, 'approve'),
    reviewMessage(message, 'approve'),
  ]);

  expect(results.filter(({status}) => status === 'rejected')).toMatchObject([
    {reason: {code: 'already_reviewed'}},
  ]);
  await reporters[0].waitForMessage(message);
  expect(await getModerationNotification(nico)).toMatchObject({
    variant: 'message_approved',
  });
  expect(
    await nico.sendMessage('Weather: https://example.com/sun'),
  ).toMatchObject({status: 'visible'});
});

test('never publishes a held message after its removal', async () => {
  const {nico, reporters, reviewMessage} = await createScenario();
  const message = await nico.sendMessage(LINK_TEXT);

  await reviewMessage(message, 'remove');

  await expect(reviewMessage(message, 'approve')).rejects.toMatchObject({
    code: 'already_reviewed',
  });
  expect(await reporters[0].listHistory()).toEqual([]);
});

test.each([
  ['approve', LINK_TEXT],
  ['keep', 'An unpopular opinion'],
])('refuses Remove after an earlier decision to %s', async (decision, text) => {
  const {tribeId, nico, reporters, reviewMessage} = await createScenario();
  const message = await nico.sendMessage(text);
  await reportMessage(decision === 'keep' ? reporters : [], message.id);
  await createReviewer(await fixtures.getAdmin(), tribeId).reviewMessage(
    message,
    decision,
  );

  await expect(reviewMessage(message, 'remove')).rejects.toMatchObject({
    code: 'already_reviewed',
  });

  expect(await nico.listHistory()).toMatchObject([{text, status: 'visible'}]);
});

test('pages a queue oldest first, with its total and the options of a poll', async () => {
  const {params, host, nico} = await createScenario();
  await nico.sendMessage(LINK_TEXT);
  await nico.sendMessage('Which map?', {
    pollOptions: ['Paper', 'https://example.com'],
  });

  const firstPage = await host.api.listReviewQueue({
    params,
    query: {kind: 'held', limit: 1},
  });
  const lastPage = await host.api.listReviewQueue({
    params,
    query: {kind: 'held', cursor: firstPage.nextCursor},
  });

  expect(firstPage).toMatchObject({
    totalCount: 2,
    items: [{text: LINK_TEXT, pollOptions: []}],
  });
  expect(lastPage).toMatchObject({
    nextCursor: null,
    items: [{pollOptions: ['Paper', 'https://example.com']}],
  });
});

test('serves a hidden image through the review URL only, and keeps the chat URL closed after removal', async () => {
  const {nico, reporters, listQueue, reviewMessage} = await createScenario();
  const upload = await uploadPhoto(nico);
  const message = await nico.sendMessage('', {imageId: upload.id});
  await reportMessage(reporters, message.id);
  const [{image}] = await listQueue('reported');

  expect(await fetchStatusCode(message.image.url)).toBe(404);
  expect(await fetchStatusCode(image.url)).toBe(200);
  await reviewMessage(message, 'remove');
  expect(await fetchStatusCode(message.image.url)).toBe(404);
});

test('moderates an author across a block without revealing their name or id', async () => {
  const {params, host, nico, reporters, listQueue, reviewMessage} =
    await createScenario();
  await nico.api.blockUser({params: {userId: host.userId}});
  const reported = await nico.sendMessage('Cheap passes');
  const held = await nico.sendMessage(LINK_TEXT);
  await reportMessage([reporters[0]], reported.id);
  const target = {messageId: reported.id};
  const items = [
    ...(await listQueue('reported')),
    ...(await listQueue('held')),
  ];
  expect(items).toMatchObject(
    Array(2).fill({author: {status: 'hidden'}, authorJoinedAt: null}),
  );

  await reviewMessage(held, 'approve');
  await reviewMessage(reported, 'remove');
  await host.api.timeOutTribeMember({
    params,
    body: {target, durationMinutes: 60},
  });
  await host.api.banTribeMember({params, body: {target}});
  const restrictions = await host.api.listTribeRestrictions({params});
  await host.api.liftTribeRestriction({
    params: {...params, restrictionId: restrictions.items[0].id},
  });

  const log = await host.api.listTribeActions({params});
  expect(log.items.map(({action}) => action)).toEqual([
    'lift_ban',
    'ban_member',
    'time_out_member',
    'remove_message',
    'approve_message',
  ]);
  expect(
    JSON.stringify([items, restrictions, log, host.socket.receivedEvents]),
  ).not.toMatch(new RegExp(`Nico|${nico.userId}`));
});

test('leaves a report about a moderator to admins, and out of the action log', async () => {
  const {tribeId, params, host, nico, reporters, listQueue, reviewMessage} =
    await createScenario();
  await setTribeRole(host, tribeId, nico, 'moderator');
  const message = await nico.sendMessage('A rude remark');

  await reportMessage(reporters, message.id);

  expect(await listQueue('reported')).toEqual([]);
  await expect(reviewMessage(message, 'keep')).rejects.toMatchObject({
    code: 'forbidden',
  });
  expect((await nico.api.listTribeActions({params})).items).toMatchObject([
    {action: 'promote_member'},
  ]);
  await host.removeMessage(message);
  expect(await listAdminReportTargetIds()).toContain(message.id);
});

test("leaves a small group's reported and held messages to admins", async () => {
  const users = await fixtures.createUsers(3);
  await fixtures.joinEvent(
    users,
    (await fixtures.createApprovedEvent()).id,
    'group',
  );
  const group = (await users[0].api.listTribes()).items.find(
    ({kind}) => kind === 'group',
  );
  const owner = createReviewer(users[0], group.id);
  const author = await connectChatMember(users[1], group.id);

  const reported = await author.sendMessage('A rude remark');
  const held = await author.sendMessage('I will kill you');
  await reportMessage([users[2]], reported.id);

  expect([group.role, held.status]).toEqual(['owner', 'held']);
  expect([
    await owner.listQueue('reported'),
    await owner.listQueue('held'),
  ]).toEqual([[], []]);
  await expect(owner.reviewMessage(reported, 'keep')).rejects.toMatchObject({
    code: 'forbidden',
  });
  await expect(owner.reviewMessage(held, 'approve')).rejects.toMatchObject({
    code: 'forbidden',
  });
  expect(await listAdminReportTargetIds()).toContain(reported.id);
  await createReviewer(await fixtures.getAdmin(), group.id).reviewMessage(
    held,
    'approve',
  );
  expect((await author.listHistory()).at(-1)).toMatchObject({
    id: held.id,
    status: 'visible',
  });
});
