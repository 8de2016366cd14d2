import {randomUUID} from 'node:crypto';
import sql from 'sql-template-tag';
import {expect, test, vi} from 'vitest';
import {buildUserRequest, listAllItems} from '../../../test/requests';
import {createEventChat} from '../../../test/safetyFixtures';
import {startSuiteServer} from '../../../test/suiteServer';
import {DAY_MS} from '../../infrastructure/durations';
import {createNotifications, type NewNotification} from './createNotifications';
import {NOTIFICATION_RETENTION_DAYS} from './service';

const {fixtures, context, database, clock, app} = await startSuiteServer();

function notifyUsers(userIds: string[], fields: Partial<NewNotification> = {}) {
  return database.runTransaction(transaction =>
    createNotifications(context, transaction, {
      userIds,
      type: 'event_changed',
      refId: randomUUID(),
      ...fields,
    }),
  );
}

test('sends the host the same approval notification live and in the list', async () => {
  const host = await fixtures.createUser();
  const socket = await host.connectSocket();

  const event = await fixtures.createApprovedEvent({host});

  const notification = await socket.waitForEvent('notification:new');
  expect(notification).toMatchObject({
    type: 'event_approved',
    refId: event.id,
    subjectTitle: event.title,
    read: false,
  });
  expect((await host.api.listNotifications()).items).toEqual([notification]);
  expect(await host.api.getBadges()).toEqual({
    tribes: 0,
    messages: 0,
    notifications: 1,
  });
});

test('keeps one unread entry per subject when notified simultaneously, and adds one after it is read', async () => {
  const {userId, api} = await fixtures.createUser();
  const notifyUser = () => notifyUsers([userId, userId], {refId: userId});

  await Promise.all([notifyUser(), notifyUser(), notifyUser()]);
  await api.markNotificationsRead();
  await notifyUser();

  expect((await api.listNotifications()).items).toMatchObject([
    {read: false},
    {read: true},
  ]);
});

test("marks only the caller's copy of the named notification", async () => {
  const [first, second] = [
    await fixtures.createUser(),
    await fixtures.createUser(),
  ];
  await notifyUsers([first.userId, second.userId]);
  await notifyUsers([first.userId, second.userId]);
  const {items} = await first.api.listNotifications({query: {limit: 1}});

  await first.api.markNotificationsRead({
    body: {notificationIds: items.map(item => item.id)},
  });
  await second.api.markNotificationsRead({body: {notificationIds: []}});

  expect((await first.api.getBadges()).notifications).toBe(1);
  expect((await second.api.getBadges()).notifications).toBe(2);
});

test('neither stores nor sends a notification whose actor is blocked', async () => {
  const [mira, ivo] = [
    await fixtures.createUser(),
    await fixtures.createUser(),
  ];
  const socket = await mira.connectSocket();
  await mira.api.blockUser(buildUserRequest(ivo));

  await notifyUsers([mira.userId], {type: 'group_ready', actorId: ivo.userId});
  await mira.api.unblockUser(buildUserRequest(ivo));
  await notifyUsers([mira.userId]);

  expect(await socket.waitForEvent('notification:new')).toMatchObject({
    type: 'event_changed',
  });
  expect((await mira.api.listNotifications()).items).toHaveLength(1);
});

test.each(['withdrawn', 'declined', 'accepted', 'deleted'] as const)(
  'stops counting a request that was %s',
  async outcome => {
    const {
      members: [, mira, ivo],
    } = await createEventChat(fixtures, ['Host', 'Mira', 'Ivo']);
    const request = await ivo.api.createConnection({
      body: {userId: mira.userId, mode: 'social'},
    });
    const params = {connectionId: request.id};
    expect((await mira.api.getBadges()).notifications).toBe(1);

    await {
      withdrawn: () => ivo.api.endConnection({params}),
      declined: () =>
        mira.api.answerConnection({params, body: {status: 'declined'}}),
      accepted: () =>
        mira.api.answerConnection({params, body: {status: 'accepted'}}),
      deleted: () => ivo.api.deleteAccount(),
    }[outcome]();

    expect((await mira.api.getBadges()).notifications).toBe(0);
  },
);

test('drops the entry of a waiting message when its request is declined', async () => {
  const {
    members: [, mira, ivo],
  } = await createEventChat(fixtures, ['Host', 'Mira', 'Ivo']);
  const request = await ivo.api.createConnection({
    body: {userId: mira.userId, mode: 'social'},
  });
  await notifyUsers([mira.userId], {type: 'message', actorId: ivo.userId});
  expect((await mira.api.getBadges()).notifications).toBe(2);

  await mira.api.answerConnection({
    params: {connectionId: request.id},
    body: {status: 'declined'},
  });

  expect((await mira.api.listNotifications()).items).toEqual([]);
});

test('pages stored and derived entries together, newest first', async () => {
  const {
    members: [host, member],
  } = await createEventChat(fixtures, ['Host', 'Member']);
  await member.sendMessage('Hello');
  await notifyUsers([host.userId]);

  const entries = await listAllItems(cursor =>
    host.api.listNotifications({query: {limit: 1, cursor}}),
  );

  expect(entries.map(entry => entry.type)).toEqual([
    'event_changed',
    'tribe_message',
    'event_approved',
  ]);
  await expect(
    host.api.listNotifications({query: {cursor: 'stale'}}),
  ).rejects.toMatchObject({details: {field: 'cursor'}});
});

test('notifies 5,000 users with one statement and one payload', async () => {
  const rows = await database.queryRows<{id: string}>(
    sql`INSERT INTO users (role) SELECT 'user' FROM generate_series(1, 5000) RETURNING id`,
  );
  const userIds = rows.map(row => row.id);
  const emitSpy = vi.spyOn(context.realtime, 'emitToUsers');

  const statementCount = await database.runTransaction(async transaction => {
    const spies = (
      ['execute', 'queryRow', 'queryRows', 'queryOptionalRow'] as const
    ).map(name => vi.spyOn(transaction, name));
    await createNotifications(context, transaction, {
      userIds,
      type: 'event_cancelled',
      refId: randomUUID(),
    });
    return spies.flatMap(spy => spy.mock.calls).length;
  });

  expect(statementCount).toBe(1);
  expect(
    emitSpy.mock.calls.map(([recipientIds, name]) => [
      recipientIds.length,
      name,
    ]),
  ).toEqual([[5000, 'notification:new']]);
  emitSpy.mockRestore();
});

test('deletes notifications after the retention period', async () => {
  const {userId, api} = await fixtures.createUser();
  clock.advanceTime(-(NOTIFICATION_RETENTION_DAYS + 1) * DAY_MS);
  await notifyUsers([userId], {type: 'event_cancelled'});
  clock.resetTime();
  await notifyUsers([userId]);

  clock.advanceTime(DAY_MS);
  await app.jobRunner.runDueJobs();

  await expect
    .poll(async () => (await api.listNotifications()).items)
    .toMatchObject([{type: 'event_changed'}]);
});
