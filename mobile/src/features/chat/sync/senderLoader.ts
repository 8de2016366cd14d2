import {MAX_PAGE_SIZE} from '@samewhere/contract';
import type {ChatStore} from './chatStore';
import {createDelayedTask} from './delayedTask';
import type {ChatDependencies} from './dependencies';

/** The pause after a request grows with its size, so a crowd of new speakers costs few requests. */
const PAUSE_PER_SENDER_MS = 50;
const FAILURE_PAUSE_MS = 5000;

/** Fetches each author's name, avatar and role once while the chat is open, in batches. */
export function createSenderLoader(
  {apiClient, clock}: ChatDependencies,
  tribeId: string,
  store: ChatStore,
) {
  const requestedIds = new Set<string>();
  const queuedIds: string[] = [];
  const stopController = new AbortController();
  const fetchTask = createDelayedTask(clock, fetchQueuedSenders);
  let nextRequestAtMs = 0;

  function scheduleFetch() {
    if (queuedIds.length > 0 && !stopController.signal.aborted) {
      fetchTask.schedule(Math.max(0, nextRequestAtMs - clock.getTimeMs()));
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
      store.setState(({sendersById}) => ({
        sendersById: {
          ...sendersById,
          ...Object.fromEntries(userIds.map(id => [id, null])),
          ...Object.fromEntries(items.map(sender => [sender.userId, sender])),
        },
      }));
    } catch {
      queuedIds.unshift(...userIds);
      nextRequestAtMs = clock.getTimeMs() + FAILURE_PAUSE_MS;
    }
    scheduleFetch();
  }

  return {
    requestSender(userId: string | null) {
      if (userId && !requestedIds.has(userId)) {
        requestedIds.add(userId);
        queuedIds.push(userId);
        scheduleFetch();
      }
    },
    stop() {
      stopController.abort();
      fetchTask.cancel();
    },
  };
}
