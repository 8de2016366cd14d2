import type {MessageContent, ServerEventPayload} from '@samewhere/contract';
import {ensureAccountKeys} from '@samewhere/mobile/src/features/conversations/crypto/accountKeys';
import {loadSodium} from '@samewhere/mobile/src/features/conversations/crypto/loadSodium';
import {createMessagingEngine} from '@samewhere/mobile/src/features/conversations/engine/messagingEngine';
import {getDeliveryState} from '@samewhere/mobile/src/features/conversations/engine/records';
import {selectPeerRecord} from '@samewhere/mobile/src/features/conversations/engine/state';
import {createAccountSession} from '@samewhere/mobile/src/services/session/accountSession';
import {createMemoryStorage} from '@samewhere/mobile/test/memoryStorage';
import type {TestUser} from '@samewhere/server/test/fixtures';
import type {TestServer} from '@samewhere/server/test/testServer';
import {WAIT_TIMEOUT_MS} from '@samewhere/server/test/waitTimeout';
import {assert, expect, onTestFinished} from 'vitest';

type Peer = Pick<TestUser, 'userId'>;

function createDeviceStorage() {
  return {
    secureStorage: createMemoryStorage(),
    keyValueStorage: createMemoryStorage(),
  };
}

/** Runs the app's messaging engine on its real clients and libsodium. Pass an earlier `storage` to restart the app. */
export async function startMessagingDevice(
  server: TestServer,
  user: TestUser,
  storage = createDeviceStorage(),
) {
  const {userId} = user;
  const session = {
    userId,
    accessToken: await user.getAccessToken(),
    refreshToken: '',
  };
  const account = createAccountSession(
    {...storage, serverUrl: server.url},
    session,
    () => {},
  );
  const {realtime} = account;
  const clock = {offsetMs: 0};
  const reportedErrors: Error[] = [];
  const envelopes: ServerEventPayload<'dm:deliver'>[] = [];
  const engine = createMessagingEngine({
    ...account,
    secureStorage: storage.secureStorage,
    loadSodium,
    getCurrentTime: () => Date.now() + clock.offsetMs,
    reportError: error => reportedErrors.push(error),
  });
  realtime.subscribeToEvent('dm:deliver', envelope => envelopes.push(envelope));
  const stopEngine = engine.startEngine();
  const getRecord = (peer: Peer) =>
    selectPeerRecord(engine.store.getState(), peer.userId);

  async function setOnline(isOnline: boolean) {
    realtime[isOnline ? 'connectSocket' : 'disconnectSocket']();
    await expect
      .poll(realtime.statusStore.getState)
      .toBe(isOnline ? 'connected' : 'idle');
    await expect
      .poll(() =>
        server.context.realtime.io.sockets.adapter.rooms.has(`user:${userId}`),
      )
      .toBe(isOnline);
  }

  async function isKeyRegistered() {
    const secrets = await storage.secureStorage.getItem(`keys:${userId}`);
    return secrets?.includes(
      String((await user.api.getAccount()).profile?.publicKey),
    );
  }

  onTestFinished(() => {
    stopEngine();
    realtime.disconnectSocket();
    expect(reportedErrors).toEqual([]);
  });
  await setOnline(true);
  await expect.poll(isKeyRegistered).toBe(true);

  return {
    ...account,
    user,
    engine,
    storage,
    clock,
    envelopes,
    reportedErrors,
    getRecord,
    setOnline,
    readKeys: async () =>
      ensureAccountKeys(await loadSodium(), storage.secureStorage, userId),
    /** Acts as a dishonest relay. Returns the device's receipt. */
    async injectEnvelope(envelope: ServerEventPayload<'dm:deliver'>) {
      const receipts = await server.context.realtime.io
        .to(`user:${userId}`)
        .timeout(WAIT_TIMEOUT_MS)
        .emitWithAck('dm:deliver', envelope);
      return receipts[0];
    },
    stopApp() {
      stopEngine();
      return setOnline(false);
    },
    /** Resolves once the first attempt has ended. */
    async sendMessage(peer: Peer, content: string | MessageContent) {
      await engine.sendMessage(
        peer.userId,
        typeof content === 'string' ? {text: content} : content,
      );
      await expect
        .poll(() =>
          getRecord(peer).outbox.some(
            entry => entry.isFirstAttempt && !entry.failure,
          ),
        )
        .toBe(false);
    },
    /** The loaded history as lines such as `sent: hi`, `received: hello` and `key_change`. */
    async readHistory(peer: Peer) {
      await engine.loadTimeline(peer.userId);
      return engine.store
        .getState()
        .timelines[peer.userId]?.entries.map(entry => {
          if (entry.kind !== 'message') {
            return entry.kind;
          }
          const {status, failure} = getDeliveryState(getRecord(peer), entry);
          return `${entry.isOwn ? (failure ?? status) : 'received'}: ${entry.text}`;
        });
    },
  };
}

/** Starts a device for each of `count` new users who attend one event. */
export async function startAttendeeDevices(server: TestServer, count = 2) {
  const {fixtures} = server;
  const [users, event] = await Promise.all([
    fixtures.createUsers(count),
    fixtures.createApprovedEvent(),
  ]);
  await fixtures.joinEvent(users, event.id);
  return Promise.all(users.map(user => startMessagingDevice(server, user)));
}

/** Like `startAttendeeDevices`, after the first device has sent "hi" to the second. */
export async function startDeviceConversation(server: TestServer, count = 2) {
  const devices = await startAttendeeDevices(server, count);
  const [sender, recipient] = devices;
  assert(sender && recipient);
  await sender.sendMessage(recipient, 'hi');
  return devices;
}

export function expectHistory(
  device: Awaited<ReturnType<typeof startMessagingDevice>>,
  peer: Peer,
  expectedLines: string[],
) {
  return expect.poll(() => device.readHistory(peer)).toEqual(expectedLines);
}
