import {expect, test} from 'vitest';
import {connectChatMember} from '../../../test/chatFixtures';
import {uploadPhoto} from '../../../test/mediaFiles';
import {fetchStatusCode} from '../../../test/requests';
import {
  createReviewer,
  createReviewScenario,
  LINK_TEXT,
  listAdminReportTargetIds,
} from '../../../test/reviewQueueFixtures';
import {reportMessage} from '../../../test/safetyFixtures';
import {startSuiteServer} from '../../../test/suiteServer';
import {setTribeRole} from '../../../test/tribeFixtures';

const {fixtures} = await startSuiteServer();

test('shows a reported message with its count and main reason, and nothing about the reporters', async () => {
  const {params, host, nico, reporters, listQueue} =
    await createReviewScenario(fixtures);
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

test('pages a queue oldest first, with its total and the options of a poll', async () => {
  const {params, host, nico} = await createReviewScenario(fixtures);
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
  const {nico, reporters, listQueue, reviewMessage} =
    await createReviewScenario(fixtures);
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
    await createReviewScenario(fixtures);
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
    await createReviewScenario(fixtures);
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
  expect(await listAdminReportTargetIds(fixtures)).toContain(message.id);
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
  expect(await listAdminReportTargetIds(fixtures)).toContain(reported.id);
  await createReviewer(await fixtures.getAdmin(), group.id).reviewMessage(
    held,
    'approve',
  );
  expect((await author.listHistory()).at(-1)).toMatchObject({
    id: held.id,
    status: 'visible',
  });
});
