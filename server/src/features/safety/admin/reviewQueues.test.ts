import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {connectChatMember} from '../../../../test/chatFixtures';
import {buildUserRequest, listOutcomes} from '../../../../test/requests';
import {
  createEventChat,
  findReportGroup,
  getReportRequest,
  reportMessage,
  reportTarget,
  resolveTarget,
} from '../../../../test/safetyFixtures';
import {startSuiteServer} from '../../../../test/suiteServer';
import {MINUTE_MS} from '../../../infrastructure/durations';

const {fixtures, clock, app} = await startSuiteServer();
const admin = await fixtures.getAdmin();

/** Resolves once `change` has made the server refresh the admin's phone. */
async function waitForQueueRefresh(change: () => Promise<unknown>) {
  const socket = await admin.connectSocket();
  await change();
  await socket.waitForEvent('cache:invalidate', ({resources}) =>
    resources.includes('admin'),
  );
}

async function listEscalatedTexts(tribeId: string) {
  const {items} = await admin.api.listEscalatedMessages();
  return items.filter(item => item.tribeId === tribeId).map(item => item.text);
}

test('groups reports by target, oldest first, across pages', async () => {
  const {
    eventId,
    members: [, gil, ...reporters],
  } = await createEventChat(fixtures, ['Host', 'Gil', 'A', 'B', 'C']);
  await reportTarget(reporters[0], 'user', gil.userId, {reason: 'other'});
  await reportTarget(reporters[0], 'event', eventId);
  await reportTarget(reporters[1], 'user', gil.userId, {
    reason: 'spam',
    text: 'Sells passes',
  });
  await reportTarget(reporters[2], 'user', gil.userId, {reason: 'spam'});
  await fixtures.createPendingEvent();

  const firstPage = await admin.api.listReports({query: {limit: 1}});
  const secondPage = await admin.api.listReports({
    query: {cursor: firstPage.nextCursor ?? ''},
  });

  expect(firstPage.items).toMatchObject([
    {
      targetId: gil.userId,
      reportCount: 3,
      reason: 'spam',
      text: 'Sells passes',
    },
  ]);
  expect(secondPage).toMatchObject({
    items: [{targetId: eventId, targetUser: {displayName: 'Host'}}],
    nextCursor: null,
  });
  expect(await admin.api.getAdminQueueCounts()).toEqual({
    events: 1,
    reports: 2,
    heldMessages: 0,
  });
});

test('refuses every admin route to a tribe owner', async () => {
  const {
    members: [{api}, member],
  } = await createEventChat(fixtures, ['Host', 'Member']);
  const params = {
    reportId: randomUUID(),
    messageId: randomUUID(),
    userId: member.userId,
  };

  const outcomes = await listOutcomes([
    api.getAdminQueueCounts(),
    api.listReports(),
    api.getReport({params}),
    api.resolveReport({params, body: {action: 'dismiss'}}),
    api.listEscalatedMessages(),
    api.resolveHeldMessage({params, body: {action: 'approve'}}),
    api.listSuspensions(),
    api.suspendUser({params, body: {reason: 'None'}}),
    api.liftSuspension({params}),
    api.listLoggedActions(),
  ]);

  expect(new Set(outcomes)).toEqual(new Set(['forbidden']));
});

test("shows a reported message among its neighbours, with the author's record, although they blocked the admin", async () => {
  const {
    members: [host, gil, ines],
  } = await createEventChat(fixtures, ['Host', 'Gil', 'Ines']);
  const earlierOffence = await gil.sendMessage('An earlier remark');
  await reportMessage([ines], earlierOffence.id);
  await resolveTarget(admin, earlierOffence.id, {action: 'remove_content'});
  await ines.sendMessage('Is a slow pace OK?');
  const message = await gil.sendMessage('Not for this group');
  await host.sendMessage('Of course it is');
  await reportTarget(ines, 'tribe_message', message.id, {text: 'Second time'});
  await gil.api.blockUser(buildUserRequest(admin));

  const detail = await admin.api.getReport(
    await getReportRequest(admin, message.id),
  );

  expect(detail).toMatchObject({
    targetUser: {displayName: 'Gil'},
    earlierMessages: [
      {text: 'Is a slow pace OK?', author: {displayName: 'Ines'}},
    ],
    content: {title: 'Sunrise Ridge Hike', text: 'Not for this group'},
    laterMessages: [{text: 'Of course it is'}],
    reports: [
      {
        reporter: {displayName: 'Ines'},
        text: 'Second time',
        changedContent: null,
      },
    ],
    userRecord: {
      actionedReportCount: 1,
      dismissedReportCount: 0,
      suspensionCount: 0,
      actions: [{action: 'remove_message'}],
    },
  });
});

test('shows the later version of a target that changed between two reports', async () => {
  const {
    eventId,
    members: [host, gil, ines],
  } = await createEventChat(fixtures, ['Host', 'Gil', 'Ines']);
  await reportTarget(host, 'user', gil.userId);
  await fixtures.joinEvent([gil], eventId, 'friends', 'Passes for sale');
  await reportTarget(ines, 'user', gil.userId);

  const {reports} = await admin.api.getReport(
    await getReportRequest(admin, gil.userId),
  );

  expect(reports).toMatchObject([
    {changedContent: null},
    {changedContent: {text: 'Passes for sale'}},
  ]);
});

test('does not name the reporter to the admin whom a report is about', async () => {
  const {
    eventId,
    members: [reporter],
  } = await createEventChat(fixtures, ['Reporter']);
  await fixtures.joinEvent([admin], eventId);
  await reportTarget(reporter, 'user', admin.userId);

  const {reports} = await admin.api.getReport(
    await getReportRequest(admin, admin.userId),
  );

  expect(reports).toMatchObject([{reporter: null}]);
});

test('refreshes the admin queue when a report arrives and when a host decides it', async () => {
  const {
    tribeId,
    members: [host, gil, ines],
  } = await createEventChat(fixtures, ['Host', 'Gil', 'Ines']);
  const {id: messageId} = await gil.sendMessage('Hello');

  await waitForQueueRefresh(() => reportTarget(ines, 'user', gil.userId));
  await waitForQueueRefresh(() => reportMessage([ines], messageId));
  await waitForQueueRefresh(() =>
    host.api.reviewTribeMessage({
      params: {tribeId, messageId},
      body: {decision: 'keep'},
    }),
  );

  expect(await findReportGroup(admin, messageId)).toBeUndefined();
});

test("sends a small group's held message to admins at once", async () => {
  const {eventId, members} = await createEventChat(fixtures, ['A', 'B', 'C']);
  await fixtures.joinEvent([...members], eventId, 'group');
  const {items} = await members[2].api.listTribes();
  const tribeId = items.find(tribe => tribe.kind === 'group')?.id ?? '';
  const author = await connectChatMember(members[2], tribeId);

  await waitForQueueRefresh(() => author.sendMessage('I will kill you'));

  expect(await listEscalatedTexts(tribeId)).toEqual(['I will kill you']);
});

test('sends a held message to admins after an hour without review, and lets them approve it', async () => {
  const {
    tribeId,
    members: [host, author],
  } = await createEventChat(fixtures, ['Host', 'Yuki']);
  const {id: messageId, text} = await author.sendMessage(
    'Map at https://example.com/ridge',
  );
  clock.advanceTime(59 * MINUTE_MS);
  expect(await listEscalatedTexts(tribeId)).toEqual([]);

  clock.advanceTime(MINUTE_MS);
  await waitForQueueRefresh(app.jobRunner.runDueJobs);
  expect(await listEscalatedTexts(tribeId)).toEqual([text]);

  await admin.api.resolveHeldMessage({
    params: {tribeId, messageId},
    body: {action: 'approve'},
  });
  expect(await listEscalatedTexts(tribeId)).toEqual([]);
  expect(await host.listHistory()).toMatchObject([{text, status: 'visible'}]);
});

test.each(['remove_content', 'suspend_user'] as const)(
  'refuses %s for a held message that another admin has just approved',
  async action => {
    const {
      tribeId,
      members: [host, author],
    } = await createEventChat(fixtures, ['Host', 'Yuki']);
    const otherAdmin = await fixtures.createUser({role: 'admin'});
    const message = await author.sendMessage('See https://example.com/map');
    const params = {tribeId, messageId: message.id};
    await otherAdmin.api.resolveHeldMessage({
      params,
      body: {action: 'approve'},
    });

    await expect(
      admin.api.resolveHeldMessage({params, body: {action, reason: 'Spam.'}}),
    ).rejects.toMatchObject({code: 'already_reviewed'});

    expect(await host.listHistory()).toMatchObject([{status: 'visible'}]);
    expect(await author.api.getAccount()).toMatchObject({id: author.userId});
  },
);

test("lists a host's action only in the log of everyone, and never a message's text", async () => {
  const {
    members: [host, gil],
  } = await createEventChat(fixtures, ['Host', 'Gil']);
  await host.removeMessage(await gil.sendMessage('Distinctive words'));

  const fullLog = await admin.api.listLoggedActions({query: {scope: 'all'}});
  const adminLog = await admin.api.listLoggedActions({
    query: {scope: 'admins'},
  });

  const hostEntry = fullLog.items.find(
    entry => entry.actor?.userId === host.userId,
  );
  expect(hostEntry).toMatchObject({
    action: 'remove_message',
    actor: {userId: host.userId},
    targetUser: {userId: gil.userId},
    tribeName: 'Sunrise Ridge Hike',
  });
  expect(adminLog.items.map(entry => entry.action)).toContain('approve_event');
  expect(adminLog.items).not.toContainEqual(hostEntry);
  expect(JSON.stringify(fullLog)).not.toContain('Distinctive');
});
