import {expect, test} from 'vitest';
import {
  createReviewer,
  createReviewScenario,
  LINK_TEXT,
  listAdminReportTargetIds,
} from '../../../test/reviewQueueFixtures';
import {reportMessage} from '../../../test/safetyFixtures';
import {startSuiteServer} from '../../../test/suiteServer';
import {getModerationNotification} from '../../../test/tribeFixtures';

const {fixtures} = await startSuiteServer();

test('restores a kept message and never auto-hides it again', async () => {
  const {nico, reporters, listQueue, reviewMessage} =
    await createReviewScenario(fixtures);
  const message = await nico.sendMessage('An unpopular opinion');
  await reportMessage(reporters, message.id);

  await reviewMessage(message, 'keep');

  expect(await listQueue('reported')).toEqual([]);
  expect(await listAdminReportTargetIds(fixtures)).not.toContain(message.id);
  await reportMessage(reporters, message.id);
  expect(await nico.listHistory()).toMatchObject([
    {text: 'An unpopular opinion', status: 'visible'},
  ]);
});

test('resolves the reports, notifies the author and logs once when a removal is repeated', async () => {
  const {params, host, nico, reporters, listQueue, reviewMessage} =
    await createReviewScenario(fixtures);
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
  expect(await listAdminReportTargetIds(fixtures)).not.toContain(message.id);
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
  const {nico, reporters, listQueue, reviewMessage} =
    await createReviewScenario(fixtures);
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
  const {nico, reporters, reviewMessage} = await createReviewScenario(fixtures);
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
  const {tribeId, nico, reporters, reviewMessage} =
    await createReviewScenario(fixtures);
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
