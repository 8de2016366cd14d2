import {setImmediate} from 'node:timers/promises';
import type {ClientEventName, TribeMessage} from '@samewhere/contract';
import {createChatClient} from '@samewhere/mobile/src/features/chat/sync/chatClient';
import type {ChatDependencies} from '@samewhere/mobile/src/features/chat/sync/dependencies';
import {createApiClient} from '@samewhere/mobile/src/services/api/apiClient';
import {NetworkError} from '@samewhere/mobile/src/services/api/NetworkError';
import {createRealtimeClient} from '@samewhere/mobile/src/services/realtimeClient';
import {createMemoryStorage} from '@samewhere/mobile/test/memoryStorage';
import type {TestUser} from '@samewhere/server/test/fixtures';
import {createPhotoFile} from '@samewhere/server/test/mediaFiles';

/** A clock whose timers fire only in `advanceTime`. */
function createManualClock() {
  const timers = new Set<{dueAtMs: number; callback(): void}>();
  let timeMs = Date.now();
  return {
    getTimeMs: () => timeMs,
    startTimer(callback: () => void, delayMs: number) {
      const timer = {dueAtMs: timeMs + delayMs, callback};
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    advanceTime(durationMs: number) {
      timeMs += durationMs;
      for (const timer of [...timers]) {
        if (timer.dueAtMs <= timeMs && timers.delete(timer)) {
          timer.callback();
        }
      }
    },
  };
}

/** The server writes such an event directly to the socket, ahead of its broadcast, so only a disconnection loses it. */
function hasViewerState({messages}: {messages?: TribeMessage[]}) {
  return messages?.some(message => message.viewerState);
}

/** Runs the app's chat client on its real HTTP and socket clients, behind a network whose `faults` a test sets. */
export async function startChatDevice(
  serverUrl: string,
  user: TestUser,
  tribeId: string,
) {
  const accessToken = await user.getAccessToken();
  const credentials = {
    getAccessToken: () => accessToken,
    renewAccessToken: async () => accessToken,
    reportRefusal() {},
  };
  const apiClient = createApiClient(serverUrl, credentials);
  const realtime = createRealtimeClient(serverUrl, credentials);
  const clock = createManualClock();
  const faults = {
    isOffline: false,
    droppedAcknowledgementCount: 0,
    droppedEventCount: 0,
  };
  const requestLog: (ClientEventName | 'http' | 'upload')[] = [];

  const droppedPayloads = new Set<object>();

  /** Decides once per event, however many listeners it has. */
  function isEventDropped(payload: object) {
    if (
      faults.droppedEventCount > 0 &&
      !droppedPayloads.has(payload) &&
      !hasViewerState(payload)
    ) {
      faults.droppedEventCount--;
      droppedPayloads.add(payload);
    }
    return droppedPayloads.has(payload);
  }

  function wrapRequest<Arguments extends unknown[], Result>(
    kind: 'http' | 'upload',
    sendRequest: (...args: Arguments) => Promise<Result>,
  ) {
    return async (...args: Arguments) => {
      if (faults.isOffline) {
        throw new NetworkError('the device is offline');
      }
      requestLog.push(kind);
      return sendRequest(...args);
    };
  }

  const dependencies: ChatDependencies = {
    userId: user.userId,
    clock,
    cacheStorage: createMemoryStorage(),
    durableStorage: createMemoryStorage(),
    reportError(error) {
      throw error;
    },
    uploadFile: wrapRequest('upload', async () =>
      user.api.uploadFile(await createPhotoFile()),
    ),
    apiClient: {
      listTribeMessages: wrapRequest('http', apiClient.listTribeMessages),
      listTribeChanges: wrapRequest('http', apiClient.listTribeChanges),
      getTribeMessage: wrapRequest('http', apiClient.getTribeMessage),
      listTribeSenders: wrapRequest('http', apiClient.listTribeSenders),
    },
    realtime: {
      subscribeToConnect: realtime.subscribeToConnect,
      async sendEvent(name, payload) {
        requestLog.push(name);
        const result = await realtime.sendEvent(name, payload);
        if (faults.droppedAcknowledgementCount > 0) {
          faults.droppedAcknowledgementCount--;
          throw new NetworkError(`dropped the acknowledgement of ${name}`);
        }
        return result;
      },
      subscribeToEvent: (name, listener) =>
        realtime.subscribeToEvent(
          name,
          new Proxy(listener, {
            apply: (target, _receiver, [payload]) =>
              isEventDropped(payload) || Reflect.apply(target, null, [payload]),
          }),
        ),
    },
  };

  function launchApp() {
    const client = createChatClient(dependencies);
    const stopClient = client.startClient();
    const session = client.getSession(tribeId);
    return {client, session, stopClient, closeChat: session.openChat()};
  }

  let app = launchApp();
  realtime.connectSocket();
  await app.session.synchronizeMessages();

  function stopDevice() {
    app.closeChat();
    app.stopClient();
    realtime.disconnectSocket();
  }

  return {
    user,
    clock,
    faults,
    requestLog,
    droppedPayloads,
    stopDevice,
    get client() {
      return app.client;
    },
    get session() {
      return app.session;
    },
    closeChat: () => app.closeChat(),
    listMessages: () => app.session.store.getState().messages,
    listOutboxEntries: () => app.client.outbox.store.getState().entries,
    readCache: () => dependencies.cacheStorage.getItem(`tribe-chat:${tribeId}`),
    setOffline(isOffline: boolean) {
      faults.isOffline = isOffline;
      realtime[isOffline ? 'disconnectSocket' : 'connectSocket']();
    },
    /** Keeps only what the app has stored. */
    async restartApp() {
      stopDevice();
      await setImmediate();
      app = launchApp();
      if (!faults.isOffline) {
        realtime.connectSocket();
      }
      await app.session.synchronizeMessages();
    },
  };
}
