import {
  LIVE_RESYNC_INTERVAL_MS,
  RESYNC_INTERVAL_MS,
} from '@samewhere/mobile/src/features/chat/sync/synchronizer';
import {getLiveRoom} from '@samewhere/server/features/chat/subscriptions';
import {createChatTribe} from '@samewhere/server/test/chatFixtures';
import {startSuiteServer} from '@samewhere/server/test/suiteServer';
import sql from 'sql-template-tag';
import {expect, onTestFinished, test} from 'vitest';
import {startChatDevice} from './chatDevice';

const MESSAGE_INTERVAL_MS = RESYNC_INTERVAL_MS / 3;

const server = await startSuiteServer();

async function createChatWithMessage() {
  const {
    tribeId,
    members: [ines, noor],
  } = await createChatTribe(server.fixtures, ['Ines', 'Noor']);
  const {id: messageId} = await ines.sendMessage('Gate 4');
  const device = await startChatDevice(server.url, noor, tribeId);
  onTestFinished(device.stopDevice);
  return {tribeId, ines, noor, messageId, device};
}

/** Pins a message without a `tribe:pin` event, so that only a sync can bring the pin to the device. */
async function createChatWithLostPin() {
  const {tribeId, ines, messageId, device} = await createChatWithMessage();
  await device.session.synchronizeMessages();
  await server.database.execute(
    sql`UPDATE tribes SET pinned_message_id = ${messageId} WHERE id = ${tribeId}`,
  );

  async function receiveMessagesFor(durationMs) {
    for (let timeMs = 0; timeMs < durationMs; timeMs += MESSAGE_INTERVAL_MS) {
      const {id} = await ines.sendMessage(`Message at ${timeMs} ms`);
      await expect.poll(() => device.listMessages().at(-1).id).toBe(id);
      server.clock.advanceTime(MESSAGE_INTERVAL_MS);
      device.clock.advanceTime(MESSAGE_INTERVAL_MS);
    }
  }
  const getPinnedId = () => device.session.store.getState().pinnedMessageId;
  return {messageId, device, receiveMessagesFor, getPinnedId};
}

test('syncs within RESYNC_INTERVAL_MS of the last live message', async () => {
  const {messageId, device, receiveMessagesFor, getPinnedId} =
    await createChatWithLostPin();
  await receiveMessagesFor(MESSAGE_INTERVAL_MS);

  device.clock.advanceTime(RESYNC_INTERVAL_MS - MESSAGE_INTERVAL_MS);

  await expect.poll(getPinnedId).toBe(messageId);
});

test('syncs only after LIVE_RESYNC_INTERVAL_MS while live messages keep arriving', async () => {
  const {messageId, receiveMessagesFor, getPinnedId} =
    await createChatWithLostPin();

  await receiveMessagesFor(LIVE_RESYNC_INTERVAL_MS - MESSAGE_INTERVAL_MS);
  expect(getPinnedId()).toBeNull();
  await receiveMessagesFor(MESSAGE_INTERVAL_MS);

  await expect.poll(getPinnedId).toBe(messageId);
});

test("fetches the user's own reaction when its broadcast arrives between rejoining and the sync", async () => {
  const {tribeId, noor, messageId, device} = await createChatWithMessage();
  device.setOffline(true);
  const {message} = await noor.socket.sendEvent('tribe:react', {
    tribeId,
    messageId,
    emoji: '👍',
    isActive: true,
  });
  const {io} = server.context.realtime;
  // Delivers the broadcast as if it had still been queued at the join.
  io.sockets.adapter.on('join-room', (room, socketId) => {
    if (room === getLiveRoom(tribeId)) {
      io.to(socketId).emit('tribe:changes', {
        tribeId,
        messages: [{...message, viewerState: undefined}],
        skippedRevisions: [],
      });
    }
  });

  device.setOffline(false);
  await device.session.synchronizeMessages();

  expect(device.listMessages()).toMatchObject([
    {viewerState: {emojis: ['👍']}},
  ]);
});
