import type {TribeMessage} from '@samewhere/contract';
import type {Unsubscribe} from '../../../platform/types';
import {createSerialQueue} from '../../../services/serialQueue';
import {createChatStore, type PendingResponse} from './chatStore';
import {createDelayedTask} from './delayedTask';
import type {ChatDependencies} from './dependencies';
import {MAX_CACHED_MESSAGE_COUNT, type HistoryCache} from './historyCache';
import {createHistoryLoader} from './historyLoader';
import {createSenderLoader} from './senderLoader';
import {createSynchronizer} from './synchronizer';

const SAVE_DELAY_MS = 1000;
const MAX_RETAINED_MESSAGE_COUNT = 20_000;

export type ChatSession = ReturnType<typeof createChatSession>;

/** One tribe's chat. It holds messages and follows the server only while at least one screen has it open. */
export function createChatSession(
  dependencies: ChatDependencies,
  tribeId: string,
  cache: HistoryCache,
) {
  const {realtime, clock} = dependencies;
  const store = createChatStore();
  const enqueueResponse = createSerialQueue();
  const saveTask = createDelayedTask(clock, saveToCache);
  let synchronizer: ReturnType<typeof createSynchronizer> | null = null;
  let senderLoader: ReturnType<typeof createSenderLoader> | null = null;
  let cacheRestoration: Promise<void> | null = null;
  let openCount = 0;

  store.subscribe(
    ({timeline}) => timeline && saveTask.scheduleRun(SAVE_DELAY_MS),
  );

  /** The loader listens for live events from its creation. */
  function ensureSenderLoader() {
    return (senderLoader ??= createSenderLoader(dependencies, tribeId, store));
  }

  function requestSender(userId: string | null) {
    ensureSenderLoader().requestSender(userId);
  }

  function saveToCache() {
    const {timeline, pinnedMessageId, sendersById} = store.getState();
    if (timeline) {
      const snapshot = timeline.createSnapshot(
        MAX_CACHED_MESSAGE_COUNT,
        pinnedMessageId,
      );
      const senderIds = [
        ...new Set(snapshot.messages.map(({senderId}) => senderId)),
      ];
      // Cached messages that were never on screen still need their authors offline.
      senderIds.forEach(requestSender);
      cache.saveChat(tribeId, {
        ...snapshot,
        senders: senderIds.flatMap(id => sendersById[id ?? ''] ?? []),
      });
    }
  }

  function clearMemory() {
    cacheRestoration = null;
    senderLoader?.stopLoader();
    senderLoader = null;
    store.replaceTimeline(null);
    store.setState({sendersById: {}});
  }

  function discardMessages() {
    clearMemory();
    ensureSenderLoader();
    cache.eraseChat(tribeId);
  }

  /** Resolves when the chat has caught up, or has failed to and set `syncError`. */
  async function synchronizeMessages() {
    await cacheRestoration;
    await synchronizer?.rejoinAndSync();
  }

  function startSession() {
    ensureSenderLoader();
    synchronizer = createSynchronizer(dependencies, {
      tribeId,
      store,
      discardMessages,
    });
    const restoration = cache.loadChat(tribeId).then(chat => {
      if (
        chat &&
        cacheRestoration === restoration &&
        !store.getState().timeline
      ) {
        store.setState(({sendersById}) => ({
          sendersById: {
            ...sendersById,
            ...Object.fromEntries(
              chat.senders.map(sender => [sender.userId, sender]),
            ),
          },
        }));
        store.replaceTimeline(chat);
      }
    });
    cacheRestoration = restoration;
  }

  function stopSession() {
    synchronizer?.stopSynchronizer();
    synchronizer = null;
    saveTask.flushRun();
    clearMemory();
    store.setState(store.getInitialState());
  }

  /** Shows a reaction or vote at once and sends it after the earlier ones. Rejects, having undone it, on failure. */
  async function sendResponse(response: PendingResponse) {
    store.setState(({pendingResponses}) => ({
      pendingResponses: [...pendingResponses, response],
    }));
    const result = enqueueResponse(() =>
      'emoji' in response
        ? realtime.sendEvent('tribe:react', {tribeId, ...response})
        : realtime.sendEvent('tribe:vote', {tribeId, ...response}),
    );
    try {
      const {message} = await result;
      synchronizer?.receiveMessage(message);
    } finally {
      store.setState(({pendingResponses}) => ({
        pendingResponses: pendingResponses.filter(item => item !== response),
      }));
    }
  }

  return {
    ...createHistoryLoader(dependencies, {
      tribeId,
      store,
      requestSync: synchronizeMessages,
    }),
    tribeId,
    store,
    synchronizeMessages,
    requestSender,
    sendResponse,
    receiveMessage: (message: TribeMessage) =>
      synchronizer?.receiveMessage(message),
    removeMessage: (messageId: string) =>
      realtime.sendEvent('tribe:remove', {tribeId, messageId}),
    pinMessage: (messageId: string | null) =>
      realtime.sendEvent('tribe:pin', {tribeId, messageId}),
    /** Bounds memory in a chat that stays open. Call it only while the latest message is on screen. */
    trimHistory() {
      const {timeline, messages, pinnedMessageId} = store.getState();
      if (timeline && messages.length > MAX_RETAINED_MESSAGE_COUNT) {
        store.replaceTimeline(
          timeline.createSnapshot(
            MAX_RETAINED_MESSAGE_COUNT / 2,
            pinnedMessageId,
          ),
        );
      }
    },
    /** Restores the cached messages and listens for live events. Follow it with `synchronizeMessages`. */
    openChat(): Unsubscribe {
      if (++openCount === 1) {
        startSession();
      }
      return () => {
        if (--openCount === 0) {
          stopSession();
        }
      };
    },
  };
}
