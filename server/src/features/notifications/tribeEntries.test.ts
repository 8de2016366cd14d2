import sql from 'sql-template-tag';
import {expect, test} from 'vitest';
import {createChatTribe, type ChatMember} from '../../../test/chatFixtures';
import {buildUserRequest} from '../../../test/requests';
import {startSuiteServer} from '../../../test/suiteServer';

const {fixtures, database} = await startSuiteServer();

async function createScenario() {
  const {tribeId, members} = await createChatTribe(fixtures, [
    'Host',
    'Lena',
    'Ivo',
  ]);
  const [host, lena, ivo] = members;
  const mentionLena = () =>
    ivo.sendMessage('@Lena are you in?', {mentionedUserIds: [lena.userId]});
  return {tribeId, host, lena, ivo, mentionLena};
}

/** Returns the unread entries after checking that the bell counts exactly those. */
async function listUnreadEntries({api}: ChatMember) {
  const entries = (await api.listNotifications()).items.filter(
    entry => !entry.read,
  );
  expect((await api.getBadges()).notifications).toBe(entries.length);
  return entries;
}

test("derives one entry from a tribe's unread messages, stores no row, and drops it when the chat is read", async () => {
  const {tribeId, lena, ivo} = await createScenario();
  await ivo.sendMessage('First');
  const {id: messageId} = await ivo.sendMessage('Second');

  expect(await listUnreadEntries(lena)).toMatchObject([
    {
      type: 'tribe_message',
      refId: tribeId,
      unreadCount: 2,
      subjectTitle: 'Sunrise Ridge Hike',
      actor: {displayName: 'Ivo'},
    },
  ]);
  expect(await lena.api.getBadges()).toEqual({
    tribes: 2,
    messages: 0,
    notifications: 1,
    notifiedTribeIds: [tribeId],
  });
  expect(await listUnreadEntries(ivo)).toEqual([]);
  expect(
    await database.execute(
      sql`SELECT FROM notifications WHERE ref_id = ${tribeId}`,
    ),
  ).toBe(0);

  await lena.socket.sendEvent('tribe:read', {tribeId, messageId});

  expect(await lena.api.getBadges()).toEqual({
    tribes: 0,
    messages: 0,
    notifications: 0,
  });
});

test.each(['all', 'one'])(
  'keeps the messages unread when marking %s as read, until the next message',
  async scope => {
    const {tribeId, lena, ivo} = await createScenario();
    await ivo.sendMessage('First');

    await lena.api.markNotificationsRead({
      body: scope === 'one' ? {notificationIds: [tribeId]} : {},
    });

    expect(await lena.api.getBadges()).toEqual({
      tribes: 1,
      messages: 0,
      notifications: 0,
    });
    await ivo.sendMessage('Second');
    expect(await listUnreadEntries(lena)).toMatchObject([{unreadCount: 2}]);
  },
);

test("shows a mention instead of the tribe's entry, also after later messages", async () => {
  const {host, lena, mentionLena} = await createScenario();
  await mentionLena();
  await host.sendMessage('A later message');

  const notification = await lena.socket.waitForEvent('notification:new');

  expect(notification).toMatchObject({
    variant: 'mention',
    actor: {displayName: 'Ivo'},
  });
  expect(await listUnreadEntries(lena)).toEqual([notification]);
  await lena.api.markNotificationsRead({
    body: {notificationIds: [notification.id]},
  });
  expect(await listUnreadEntries(lena)).toEqual([]);
});

test.each(['removed', 'muted', 'blocked', 'left'] as const)(
  'leaves no entry or badge for a mention after: %s',
  async cause => {
    const {tribeId, host, lena, ivo, mentionLena} = await createScenario();
    const message = await mentionLena();
    await lena.socket.waitForEvent('notification:new');

    await {
      removed: () => host.removeMessage(message),
      muted: () =>
        lena.api.updateTribeMembership({
          params: {tribeId},
          body: {muted: true},
        }),
      blocked: () => ivo.api.blockUser(buildUserRequest(lena)),
      left: () => lena.api.leaveTribe({params: {tribeId}}),
    }[cause]();

    expect((await lena.api.listNotifications()).items).toEqual([]);
    expect(await lena.api.getBadges()).toEqual({
      tribes: 0,
      messages: 0,
      notifications: 0,
    });
  },
);

test("ignores held messages and a blocked member's messages", async () => {
  const {host, lena, ivo, mentionLena} = await createScenario();
  await host.sendMessage('Welcome');
  await lena.api.blockUser(buildUserRequest(ivo));
  await mentionLena();
  await lena.sendMessage('Map at https://example.com/ridge');

  expect(await listUnreadEntries(lena)).toMatchObject([
    {variant: null, unreadCount: 1, actor: {displayName: 'Host'}},
  ]);
  expect(await listUnreadEntries(host)).toMatchObject([
    {unreadCount: 1, actor: {displayName: 'Ivo'}},
  ]);
});
