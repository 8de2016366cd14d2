import {selectUnsavedMessages} from '@samewhere/mobile/src/features/conversations/engine/outbox';
import {NetworkError} from '@samewhere/mobile/src/services/api/NetworkError';
import {startSuiteServer} from '@samewhere/server/test/suiteServer';
import {expect, test, vi} from 'vitest';
import {
  expectHistory,
  startAttendeeDevices,
  startMessagingDevice,
} from './messagingDevice';

const server = await startSuiteServer();
const DAY_MS = 86_400_000;

test('delivers in both directions and counts unread messages until the conversation is opened', async () => {
  const [tomas, noor] = await startAttendeeDevices(server);
  const getBadgeCount = async () => (await noor.user.api.getBadges()).messages;

  await tomas.sendMessage(noor, 'hi');
  await tomas.sendMessage(noor, 'Friday?');
  expect(await getBadgeCount()).toBe(2);
  noor.engine.focusConversation(tomas.userId);
  await expect.poll(getBadgeCount).toBe(0);
  await noor.sendMessage(tomas, 'Yes');
  await tomas.sendMessage(noor, 'Great');

  await expectHistory(noor, tomas, [
    'received: hi',
    'received: Friday?',
    'sent: Yes',
    'received: Great',
  ]);
  expect(await getBadgeCount()).toBe(0);
  await expect
    .poll(() => tomas.engine.store.getState().onlineUserIds)
    .toEqual([noor.userId]);
});

test('delivers 2,000 characters of any script and refuses 2,001', async () => {
  const [tomas, noor] = await startAttendeeDevices(server);
  const texts = [
    ...['a', '語', '🎷', 'ل', '"'].map(character => character.repeat(2000)),
    `a${'\u0001'.repeat(1999)}`,
  ];

  for (const text of texts) {
    await tomas.sendMessage(noor, text);
  }
  await expect(tomas.sendMessage(noor, '🎷'.repeat(2001))).rejects.toThrow();

  await expectHistory(
    noor,
    tomas,
    texts.map(text => `received: ${text}`),
  );
});

test('keeps queued messages in order across a restart and delivers them on presence', async () => {
  const [tomas, noor] = await startAttendeeDevices(server);
  const texts = ['one', 'two', 'three'];
  await noor.setOnline(false);
  await Promise.all(texts.map(text => tomas.sendMessage(noor, text)));
  await tomas.stopApp();

  const restartedTomas = await startMessagingDevice(
    server,
    tomas.user,
    tomas.storage,
  );
  await expectHistory(
    restartedTomas,
    noor,
    texts.map(text => `sending: ${text}`),
  );
  await noor.setOnline(true);

  await expectHistory(
    noor,
    tomas,
    texts.map(text => `received: ${text}`),
  );
  await expectHistory(
    restartedTomas,
    noor,
    texts.map(text => `sent: ${text}`),
  );
});

test('stores one copy after a lost acknowledgement, and a second for a deliberate repeat', async () => {
  const [tomas, noor] = await startAttendeeDevices(server);
  const {sendEvent} = tomas.realtime;
  vi.spyOn(tomas.realtime, 'sendEvent').mockImplementation(
    async (name, payload) => {
      const result = await sendEvent(name, payload);
      if (name === 'dm:send' && noor.envelopes.length === 1) {
        throw new NetworkError('dropped the acknowledgement');
      }
      return result;
    },
  );

  await tomas.sendMessage(noor, 'Meet at the gate');
  tomas.engine.retryPendingWork();

  await expectHistory(tomas, noor, ['sent: Meet at the gate']);
  await expectHistory(noor, tomas, ['received: Meet at the gate']);
  expect(noor.envelopes).toHaveLength(2);
  expect(await noor.user.api.getBadges()).toMatchObject({messages: 1});
  await tomas.sendMessage(noor, 'Meet at the gate');
  expect(await noor.readHistory(tomas)).toHaveLength(2);
});

test('fails a message written without a connection, while an earlier queued one keeps waiting', async () => {
  const [tomas, noor] = await startAttendeeDevices(server);
  await noor.setOnline(false);
  await tomas.sendMessage(noor, 'queued');
  await tomas.setOnline(false);

  await tomas.sendMessage(noor, 'retried');
  await tomas.sendMessage(noor, 'deleted');
  await expectHistory(tomas, noor, [
    'sending: queued',
    'offline: retried',
    'offline: deleted',
  ]);

  await Promise.all([tomas.setOnline(true), noor.setOnline(true)]);
  await tomas.engine.retryMessage(noor.userId, 1);
  await tomas.engine.deleteFailedMessage(noor.userId, 2);
  await expectHistory(tomas, noor, ['sent: queued', 'sent: retried']);
  expect(tomas.getRecord(noor).lastMessage).toMatchObject({text: 'retried'});
});

test('fails a queued message after 7 days and delivers it on Retry', async () => {
  const [tomas, noor] = await startAttendeeDevices(server);
  await noor.setOnline(false);
  await tomas.sendMessage(noor, 'old');
  tomas.clock.offsetMs = 7 * DAY_MS - 600_000;
  await tomas.sendMessage(noor, 'recent');
  await expectHistory(tomas, noor, ['sending: old', 'sending: recent']);

  tomas.clock.offsetMs = 7 * DAY_MS;
  await noor.setOnline(true);
  await expectHistory(tomas, noor, ['expired: old', 'sent: recent']);

  await tomas.engine.retryMessage(noor.userId, 0);
  await expectHistory(noor, tomas, ['received: recent', 'received: old']);
});

test('holds an opener for a person without a key until they open the app', async () => {
  const {fixtures} = server;
  const [users, event] = await Promise.all([
    fixtures.createUsers(2),
    fixtures.createApprovedEvent(),
  ]);
  await fixtures.joinEvent(users, event.id);
  const tomas = await startMessagingDevice(server, users[0]);
  await tomas.sendMessage(users[1], 'hi');
  await expectHistory(tomas, users[1], ['sending: hi']);

  const noor = await startMessagingDevice(server, users[1]);

  await expectHistory(noor, tomas, ['received: hi']);
});

test('pauses queued messages after a reinstall and encrypts them for the new key once confirmed', async () => {
  const [tomas, noor] = await startAttendeeDevices(server);
  await tomas.sendMessage(noor, 'hi');
  await noor.sendMessage(tomas, 'hello');
  const oldKey = tomas.getRecord(noor).pinnedKey;
  await tomas.engine.setKeyTrust(noor.userId, oldKey, 'verified');
  await noor.stopApp();
  await tomas.sendMessage(noor, 'Still on for Friday?');
  const messageId = tomas.getRecord(noor).lastMessage.id;

  const reinstalledNoor = await startMessagingDevice(server, noor.user);
  await expect.poll(() => tomas.getRecord(noor).keyTrust).toBe('changed');
  await tomas.engine.setKeyTrust(noor.userId, oldKey, 'pinned');
  await tomas.sendMessage(noor, 'Hello?');
  await expectHistory(tomas, noor, [
    'sent: hi',
    'received: hello',
    'sending: Still on for Friday?',
    'key_change',
    'sending: Hello?',
  ]);
  expect(await reinstalledNoor.readHistory(tomas)).toEqual([]);

  await tomas.engine.setKeyTrust(
    noor.userId,
    tomas.getRecord(noor).pinnedKey,
    'pinned',
  );
  await expectHistory(reinstalledNoor, tomas, [
    'received: Still on for Friday?',
    'received: Hello?',
  ]);
  expect(reinstalledNoor.envelopes[0]).toMatchObject({messageId});
});

test("clears the server's unread count for messages that a reinstall erased", async () => {
  const [tomas, noor] = await startAttendeeDevices(server);
  await tomas.sendMessage(noor, 'hi');
  await noor.stopApp();
  const {engine} = await startMessagingDevice(server, noor.user);

  (await noor.user.api.listConversations()).items.forEach(
    engine.reconcileConversation,
  );

  await expect
    .poll(() => noor.user.api.getBadges())
    .toMatchObject({messages: 0});
});

test('never delivers a message that was queued before a block, even after the unblock', async () => {
  const [ivo, mira] = await startAttendeeDevices(server);
  await mira.setOnline(false);
  await ivo.sendMessage(mira, 'queued');

  await mira.user.api.blockUser({params: {userId: ivo.userId}});
  await mira.setOnline(true);
  await expectHistory(ivo, mira, ['refused: queued']);
  expect(await mira.user.api.getBadges()).toMatchObject({
    messages: 0,
    notifications: 0,
  });

  await mira.user.api.unblockUser({params: {userId: ivo.userId}});
  await ivo.sendMessage(mira, 'new');
  await expectHistory(mira, ivo, ['received: new']);
});

test('does not restore a withdrawn request by retrying its queued opener', async () => {
  const [tomas, noor] = await startAttendeeDevices(server);
  await noor.setOnline(false);
  await tomas.sendMessage(noor, 'hi');
  const [{id: connectionId}] = (await tomas.user.api.listConnections()).items;

  await tomas.user.api.endConnection({params: {connectionId}});

  await expectHistory(tomas, noor, ['refused: hi']);
  expect((await noor.user.api.listConnections()).items).toEqual([]);
});

test('acknowledges nothing when the last write of a message fails, then stores it once', async () => {
  const [tomas, noor] = await startAttendeeDevices(server);
  await tomas.sendMessage(noor, 'first');
  const {keyValueStorage} = noor.storage;
  const {setItem} = keyValueStorage;
  const storageError = new Error('the disk is full');
  vi.spyOn(keyValueStorage, 'setItem')
    .mockImplementationOnce(setItem)
    .mockImplementationOnce(setItem)
    .mockRejectedValue(storageError);

  await tomas.sendMessage(noor, 'second');
  await expectHistory(tomas, noor, ['sent: first', 'sending: second']);
  vi.restoreAllMocks();
  tomas.engine.retryPendingWork();

  await expectHistory(noor, tomas, ['received: first', 'received: second']);
  expect(noor.reportedErrors.splice(0)).toContain(storageError);
});

test('shows a message during its write, and neither keeps nor transmits it when the write fails', async () => {
  const [tomas, noor] = await startAttendeeDevices(server);
  await tomas.sendMessage(noor, 'first');
  const listUnsavedTexts = () =>
    selectUnsavedMessages(tomas.engine.store.getState(), noor.userId).map(
      ({text}) => text,
    );
  const storageError = new Error('the disk is full');
  let textsDuringWrite: string[] = [];
  vi.spyOn(tomas.storage.keyValueStorage, 'setItem').mockImplementation(() => {
    textsDuringWrite = listUnsavedTexts();
    return Promise.reject(storageError);
  });

  await expect(tomas.sendMessage(noor, 'second')).rejects.toBe(storageError);
  vi.restoreAllMocks();
  await tomas.sendMessage(noor, 'third');

  expect(textsDuringWrite).toEqual(['second']);
  expect(listUnsavedTexts()).toEqual([]);
  await expectHistory(tomas, noor, ['sent: first', 'sent: third']);
  await expectHistory(noor, tomas, ['received: first', 'received: third']);
});
