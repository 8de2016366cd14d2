import {MAX_CACHED_MESSAGE_COUNT} from '@samewhere/mobile/src/features/chat/sync/historyCache';
import {AUTOMATIC_RETRY_PERIOD_MS} from '@samewhere/mobile/src/features/chat/sync/outbox';
import {READ_MARKER_INTERVAL_MS} from '@samewhere/mobile/src/features/chat/sync/readMarkers';
import {AVATAR_SPREAD_PER_OPEN_CHAT_MS} from '@samewhere/mobile/src/features/chat/sync/senderLoader';
import {MAX_CATCH_UP_REVISION_COUNT} from '@samewhere/mobile/src/features/chat/sync/synchronizer';
import {
  createChatTribe,
  postNumberedMessages,
} from '@samewhere/server/test/chatFixtures';
import {startSuiteServer} from '@samewhere/server/test/suiteServer';
import {describe, expect, onTestFinished, test} from 'vitest';
import {startChatDevice} from './chatDevice';

const server = await startSuiteServer();

async function createChat() {
  const {
    tribeId,
    members: [ines, noor, ivo],
  } = await createChatTribe(server.fixtures, ['Ines', 'Noor', 'Ivo']);
  const device = await startChatDevice(server.url, noor, tribeId);
  onTestFinished(device.stopDevice);
  return {
    tribeId,
    ines,
    noor,
    ivo,
    device,
    enqueueText: (text, fields) =>
      device.client.outbox.enqueueMessage(tribeId, {text, ...fields}),
    postMessages: (count, firstNumber) =>
      postNumberedMessages(server.fixtures, tribeId, count, firstNumber),
    listTexts: () => device.listMessages().map(({text}) => text),
    listStatuses: () => device.listOutboxEntries().map(({status}) => status),
    countRequests: kind =>
      device.requestLog.filter(item => item === kind).length,
  };
}

describe('outbox', () => {
  test('keeps offline messages across a restart and sends them in order on reconnecting', async () => {
    const {device, enqueueText, listTexts, listStatuses} = await createChat();
    device.setOffline(true);
    ['a', 'b', 'c'].forEach(text => enqueueText(text));

    await device.restartApp();
    await expect.poll(listStatuses).toEqual(['failed', 'failed', 'failed']);
    device.setOffline(false);

    await expect.poll(listTexts).toEqual(['a', 'b', 'c']);
    expect(listStatuses()).toEqual([]);
  });

  test('stores a photo message once and leaves no failed copy when its acknowledgement and broadcast are lost', async () => {
    const {ines, device, enqueueText, listStatuses, countRequests} =
      await createChat();
    Object.assign(device.faults, {
      droppedAcknowledgementCount: 1,
      droppedEventCount: Infinity,
    });

    const messageId = enqueueText('Meet at the gate', {
      photo: {kind: 'photo', uri: 'file:///photo.jpg'},
    });
    await expect.poll(listStatuses).toEqual(['failed']);
    device.client.outbox.retryEntry(messageId);

    await expect.poll(listStatuses).toEqual([]);
    expect(device.listMessages()).toMatchObject([
      {id: messageId, image: {width: 400}},
    ]);
    expect(await ines.getListItem()).toMatchObject({unreadCount: 1});
    expect(countRequests('upload')).toBe(1);
  });

  test('waits for Retry when a message is older than the automatic retry period', async () => {
    const {device, enqueueText, listTexts, listStatuses} = await createChat();
    device.setOffline(true);
    const messageId = enqueueText('Old');
    await expect.poll(listStatuses).toEqual(['failed']);
    device.clock.advanceTime(AUTOMATIC_RETRY_PERIOD_MS);

    device.setOffline(false);
    enqueueText('New');
    await expect.poll(listTexts).toEqual(['New']);
    device.client.outbox.retryEntry(messageId);

    await expect.poll(listTexts).toEqual(['New', 'Old']);
  });

  test('fails only a refused message, with its reason', async () => {
    const {device, enqueueText, listTexts} = await createChat();

    [...Array(6).fill('Anyone?'), 'Sorry'].forEach(text => enqueueText(text));

    await expect
      .poll(listTexts)
      .toEqual([...Array(5).fill('Anyone?'), 'Sorry']);
    expect(device.listOutboxEntries()).toMatchObject([
      {status: 'failed', refusal: {rule: 'repeat'}},
    ]);
  });

  test('delivers a backlog larger than the flood limit without failing any of it', async () => {
    const {device, enqueueText, listTexts, countRequests} = await createChat();
    const texts = Array.from({length: 30}, (_, index) => `Backlog ${index}`);
    texts.forEach(text => enqueueText(text));
    await expect.poll(() => countRequests('tribe:message')).toBeGreaterThan(15);

    await expect
      .poll(() => {
        [server.clock, device.clock].forEach(clock => clock.advanceTime(1000));
        return listTexts();
      })
      .toEqual(texts);
  });
});

describe('sync', () => {
  test('catches up on 250 messages and a removal, which also leaves the bounded cache', async () => {
    const {ines, noor, device, postMessages, listTexts} = await createChat();
    const messages = await postMessages(10);
    await expect.poll(listTexts).toHaveLength(10);
    device.setOffline(true);
    await device.restartApp();
    expect(listTexts()).toContain('Message 7');

    await ines.removeMessage(messages[6]);
    await postMessages(250, 11);
    device.setOffline(false);

    await expect.poll(device.listMessages).toEqual(await noor.listHistory());
    expect(listTexts()).toHaveLength(260);
    device.setOffline(true);
    await device.restartApp();
    expect(listTexts()).toHaveLength(MAX_CACHED_MESSAGE_COUNT);
    expect(await device.readCache()).not.toContain('"Message 7"');
  });

  test('skips to the latest page after a long absence, and can jump back and page forward again', async () => {
    const {ines, noor, device, postMessages, listTexts} = await createChat();
    const {session} = device;
    device.setOffline(true);
    const messages = await postMessages(MAX_CATCH_UP_REVISION_COUNT + 1);
    device.setOffline(false);
    await expect.poll(device.listMessages).toEqual(messages.slice(-50));

    await session.revealSequence(800);
    await ines.sendMessage('Meanwhile');
    await session.synchronizeMessages();
    expect(device.listMessages()).toEqual(messages.slice(750, 850));
    await session.loadOlderMessages();
    while (session.store.getState().hasNewerMessages) {
      await session.loadNewerMessages();
    }

    expect(device.listMessages()).toEqual(
      (await noor.listHistory()).slice(700),
    );
    expect(listTexts().at(-1)).toBe('Meanwhile');
  });

  test("follows live events without a request, across held and blocked users' messages", async () => {
    const {ines, noor, ivo, device, countRequests} = await createChat();
    await noor.api.blockUser({params: {userId: ivo.userId}});
    await device.restartApp();
    const initialRequestCount = countRequests('http');

    await ivo.sendMessage('Blocked');
    await ines.sendMessage('I will kill you');
    const {revision} = await ines.sendMessage('Visible');

    await expect
      .poll(() => device.session.store.getState().timeline.getCursor())
      .toBe(revision);
    expect(countRequests('http')).toBe(initialRequestCount);
  });

  test('fetches a lost broadcast when a later one reveals the gap', async () => {
    const {ines, device, listTexts} = await createChat();
    device.faults.droppedEventCount = Infinity;
    const messages = [await ines.sendMessage('Lost')];
    await expect
      .poll(() => [...device.droppedPayloads])
      .toContainEqual(expect.objectContaining({messages}));
    device.faults.droppedEventCount = 0;
    await ines.sendMessage('Received');
    await expect.poll(listTexts).toEqual(['Received']);

    device.clock.advanceTime(3000);

    await expect.poll(listTexts).toEqual(['Lost', 'Received']);
  });

  test.each(['block', 'suspension'])(
    'drops cached messages after a %s that happened while offline',
    async cause => {
      const {ines, noor, ivo, device, listTexts} = await createChat();
      await ivo.sendMessage('Secret text');
      await ines.sendMessage('Stays');
      await expect.poll(listTexts).toHaveLength(2);
      device.setOffline(true);
      await device.restartApp();

      const admin = await server.fixtures.getAdmin();
      await (cause === 'block'
        ? ivo.api.blockUser({params: {userId: noor.userId}})
        : admin.api.suspendUser({
            params: {userId: ivo.userId},
            body: {reason: 'Spam'},
          }));
      device.setOffline(false);

      await expect.poll(listTexts).toEqual(['Stays']);
      expect(String(await device.readCache())).not.toContain('Secret text');
    },
  );

  test('erases a removed message from the cache of a closed chat', async () => {
    const {ines, ivo, device, listTexts} = await createChat();
    const message = await ivo.sendMessage('Secret text');
    await expect.poll(listTexts).toHaveLength(1);
    device.closeChat();
    await expect.poll(device.readCache).toContain('Secret text');

    await ines.removeMessage(message);

    await expect.poll(device.readCache).not.toContain('Secret text');
  });

  test('sends one read marker for many messages, and one that was set offline on reconnecting', async () => {
    const {tribeId, noor, device, postMessages, countRequests} =
      await createChat();
    const messages = await postMessages(10);
    const {markRead} = device.client.readMarkers;

    messages.slice(0, 9).forEach(message => markRead(tribeId, message));
    device.clock.advanceTime(0);
    await expect.poll(noor.getListItem).toMatchObject({unreadCount: 1});
    expect(countRequests('tribe:read')).toBe(1);

    device.setOffline(true);
    markRead(tribeId, messages[9]);
    device.clock.advanceTime(READ_MARKER_INTERVAL_MS);
    device.setOffline(false);
    await expect.poll(noor.getListItem).toMatchObject({unreadCount: 0});
  });
});

test('names new speakers without a request, and fetches their avatars later in one', async () => {
  const {tribeId, ines, ivo, device, countRequests} = await createChat();
  await device.session.synchronizeMessages();
  const getSenders = () => device.session.store.getState().sendersById;

  await ivo.socket.sendEvent('tribe:typing', {tribeId});
  await ines.sendMessage('Welcome');
  await expect.poll(getSenders).toMatchObject({
    [ines.userId]: {displayName: 'Ines', role: 'owner'},
    [ivo.userId]: {displayName: 'Ivo', role: 'member'},
  });
  const requestCount = countRequests('http');
  [ines, ivo].forEach(({userId}) => device.session.requestSender(userId));

  device.clock.advanceTime(0);
  expect(countRequests('http')).toBe(requestCount);
  device.clock.advanceTime(4 * AVATAR_SPREAD_PER_OPEN_CHAT_MS);
  device.clock.advanceTime(0);
  expect(countRequests('http')).toBe(requestCount + 1);
});
