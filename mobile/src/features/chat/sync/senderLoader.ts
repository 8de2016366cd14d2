import {
  MAX_PAGE_SIZE,
  type ChatSender,
  type SenderLabel,
} from '@samewhere/contract';
import type {ChatStore} from './chatStore';
import {createDelayedTask} from './delayedTask';
import type {ChatDependencies} from './dependencies';

/** The pause after a request grows with its size, so a crowd of new speakers costs few requests. */
const PAUSE_PER_SENDER_MS = 50;
const FAILURE_PAUSE_MS = 5000;
/** All open chats learn of a new speaker at once. This holds their avatar requests to about 50 a second in total. */
export const AVATAR_SPREAD_PER_OPEN_CHAT_MS = 40;
const MAX_DEFERRED_SENDER_COUNT = 30;

/**
 * Fetches each author's name, avatar and role once while the chat is open, in batches. A live event brings its
 * author's name and role, so the request for that avatar is deferred by a random delay.
 */
export function createSenderLoader(
  {apiClient, realtime, clock}: ChatDependencies,
  tribeId: string,
  store: ChatStore,
) {
  const requestedIds = new Set<string>();
  const labelledIds = new Set<string>();
  const queuedIds: string[] = [];
  const deferredIds: string[] = [];
  const stopController = new AbortController();
  const fetchTask = createDelayedTask(clock, fetchQueuedSenders);
  const deferralTask = createDelayedTask(clock, queueDeferredSenders);
  let nextRequestAtMs = 0;
  let maxDeferralMs = 0;

  function storeSenders(entries: [string, ChatSender | null][]) {
    store.setState(({sendersById}) => ({
      sendersById: {...sendersById, ...Object.fromEntries(entries)},
    }));
  }

  function scheduleFetch() {
    if (queuedIds.length > 0 && !stopController.signal.aborted) {
      fetchTask.scheduleRun(Math.max(0, nextRequestAtMs - clock.getTimeMs()));
    }
  }

  async function fetchQueuedSenders() {
    // The latest requests belong to the rows on screen.
    const userIds = queuedIds.splice(-MAX_PAGE_SIZE);
    nextRequestAtMs = clock.getTimeMs() + userIds.length * PAUSE_PER_SENDER_MS;
    try {
      const {items} = await apiClient.listTribeSenders(
        {params: {tribeId}, query: {userIds: userIds.join()}},
        {signal: stopController.signal},
      );
      storeSenders(
        userIds.map(id => [id, items.find(item => item.userId === id) ?? null]),
      );
    } catch {
      queuedIds.unshift(...userIds);
      nextRequestAtMs = clock.getTimeMs() + FAILURE_PAUSE_MS;
    }
    scheduleFetch();
  }

  function queueDeferredSenders() {
    queuedIds.push(...deferredIds.splice(-MAX_DEFERRED_SENDER_COUNT));
    // The rest have scrolled away, and are requested again if they are displayed again.
    deferredIds.splice(0).forEach(id => requestedIds.delete(id));
    scheduleFetch();
  }

  function receiveLabels(
    event: {tribeId: string; openChatCount: number},
    labels: [string | null, SenderLabel | null | undefined][],
  ) {
    if (event.tribeId !== tribeId) {
      return;
    }
    maxDeferralMs = event.openChatCount * AVATAR_SPREAD_PER_OPEN_CHAT_MS;
    const {sendersById} = store.getState();
    const entries: [string, ChatSender][] = [];
    for (const [userId, label] of labels) {
      if (userId && label && !labelledIds.has(userId)) {
        const {name: displayName, role = 'member'} = label;
        const avatar = sendersById[userId]?.avatar ?? null;
        labelledIds.add(userId);
        entries.push([userId, {userId, displayName, role, avatar}]);
      }
    }
    if (entries.length > 0) {
      storeSenders(entries);
    }
  }

  const subscriptions = [
    realtime.subscribeToEvent('tribe:message', batch =>
      receiveLabels(
        batch,
        batch.messages.map(({senderId}, index) => [
          senderId,
          batch.senders[index],
        ]),
      ),
    ),
    realtime.subscribeToEvent('tribe:typing', signal =>
      receiveLabels(signal, [[signal.userId, signal.sender]]),
    ),
  ];

  return {
    requestSender(userId: string | null) {
      if (!userId || requestedIds.has(userId)) {
        return;
      }
      requestedIds.add(userId);
      if (labelledIds.has(userId)) {
        deferredIds.push(userId);
        deferralTask.scheduleRun(Math.random() * maxDeferralMs);
      } else {
        queuedIds.push(userId);
        scheduleFetch();
      }
    },
    stopLoader() {
      stopController.abort();
      fetchTask.cancelRun();
      deferralTask.cancelRun();
      subscriptions.forEach(unsubscribe => unsubscribe());
    },
  };
}
