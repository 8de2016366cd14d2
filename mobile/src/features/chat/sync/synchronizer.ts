import {hasErrorCode, type TribeMessage} from '@samewhere/contract';
import {isRetryableError} from '../../../services/api/isRetryableError';
import {getBackoffDelayMs} from '../../../services/backoff';
import type {ChatStore} from './chatStore';
import {createDelayedTask} from './delayedTask';
import type {ChatDependencies} from './dependencies';
import {getRangeStart, HISTORY_PAGE_SIZE} from './historyLoader';
import type {Timeline} from './timeline';

export const RESYNC_INTERVAL_MS = 30_000;
/** While live events advance the cursor no message is missing, and a sync can only recover a lost pin or block event. */
export const LIVE_RESYNC_INTERVAL_MS = 10 * RESYNC_INTERVAL_MS;
/** Batches from several instances interleave, so a gap usually closes by itself within this time. */
const GAP_GRACE_PERIOD_MS = 1500;
/** Further behind than this, loading the latest page is cheaper than replaying every change. */
export const MAX_CATCH_UP_REVISION_COUNT = 1000;

interface SynchronizerOptions {
  tribeId: string;
  store: ChatStore;
  /** Erases the messages from memory and from the cache. */
  discardMessages(): void;
}

/** Keeps `store` equal to the server's view of the tribe, from creation until `stopSynchronizer`. */
export function createSynchronizer(
  {apiClient, realtime, clock}: ChatDependencies,
  {tribeId, store, discardMessages}: SynchronizerOptions,
) {
  const params = {tribeId};
  const gapTask = createDelayedTask(clock, requestSync);
  const resyncTask = createDelayedTask(clock, requestSync);
  const liveResyncTask = createDelayedTask(clock, requestSync);
  let isStopped = false;
  let isJoined = false;
  /** From a join until its fetch. A broadcast that was queued earlier lacks `viewerState`, so it must not move the cursor. */
  let isCatchingUp = true;
  let isSyncRequested = false;
  let activeSync: Promise<void> | null = null;
  let requestController = new AbortController();
  let failureCount = 0;
  /** Live events since the current request began. They are applied again after its response, which can be older. */
  let overtakingEvents: (() => void)[] | null = null;

  function applyLiveEvent(applyEvent: () => void) {
    overtakingEvents?.push(applyEvent);
    applyEvent();
  }

  async function applyResponse<Response>(
    sendRequest: (options: {signal: AbortSignal}) => Promise<Response>,
    handleResponse: (response: Response) => void,
  ) {
    const {signal} = (requestController = new AbortController());
    const events: (() => void)[] = (overtakingEvents = []);
    try {
      const response = await sendRequest({signal});
      if (!signal.aborted) {
        handleResponse(response);
        events.forEach(applyEvent => applyEvent());
      }
    } catch (error) {
      if (!signal.aborted) {
        throw error;
      }
    } finally {
      overtakingEvents = null;
    }
  }

  const loadLatestPage = () =>
    applyResponse(
      options =>
        apiClient.listTribeMessages(
          {params, query: {limit: HISTORY_PAGE_SIZE}},
          options,
        ),
      page => {
        store.replaceTimeline({
          ...page,
          messages: page.items,
          startSequence: getRangeStart(page),
        });
        isCatchingUp = false;
      },
    );

  async function loadChanges(timeline: Timeline) {
    const query = {afterRevision: timeline.getCursor()};
    let needsLatestPage = false;
    await applyResponse(
      options => apiClient.listTribeChanges({params, query}, options),
      changes => {
        const backlogCount = changes.latestRevision - query.afterRevision;
        // A negative backlog means that the database was restored from a backup.
        if (
          changes.visibilityKey !== timeline.visibilityKey ||
          backlogCount < 0
        ) {
          discardMessages();
          needsLatestPage = true;
        } else if (
          backlogCount > MAX_CATCH_UP_REVISION_COUNT &&
          changes.hasMore
        ) {
          needsLatestPage = true;
        } else {
          timeline.mergeMessages(changes.items);
          timeline.advanceCursor(changes.revision);
          store.setState({pinnedMessageId: changes.pinnedMessageId});
          store.publishTimeline();
          isCatchingUp &&= changes.hasMore;
          isSyncRequested ||= changes.hasMore;
        }
      },
    );
    if (needsLatestPage) {
      await loadLatestPage();
    }
  }

  /** Joins before fetching, so that every change is in the response or in a live event. */
  async function runSyncStep() {
    let joinError: unknown = null;
    if (!isJoined) {
      isJoined = true;
      isCatchingUp = true;
      // HTTP can work while the socket does not, so the fetch follows either way.
      await realtime.sendEvent('tribe:join', params).catch(error => {
        isJoined = false;
        joinError = error;
      });
    }
    const {timeline} = store.getState();
    if (!isStopped) {
      await (timeline ? loadChanges(timeline) : loadLatestPage());
    }
    return joinError;
  }

  async function runSyncLoop() {
    let syncError: unknown = null;
    while (isSyncRequested && !isStopped) {
      isSyncRequested = false;
      syncError = await runSyncStep().catch((error: unknown) => error);
    }
    activeSync = null;
    if (!isStopped) {
      finishSync(syncError);
    }
  }

  function finishSync(syncError: unknown) {
    if (hasErrorCode(syncError, 'forbidden')) {
      discardMessages();
    }
    store.setState(({openingRevision, timeline}) => ({
      syncError,
      openingRevision:
        openingRevision ?? (syncError ? null : (timeline?.getCursor() ?? null)),
    }));
    failureCount = syncError ? failureCount + 1 : 0;
    liveResyncTask.cancelRun();
    liveResyncTask.scheduleRun(LIVE_RESYNC_INTERVAL_MS);
    resyncTask.cancelRun();
    resyncTask.scheduleRun(
      syncError && isRetryableError(syncError)
        ? getBackoffDelayMs(failureCount, {
            initialDelayMs: 1000,
            maxDelayMs: RESYNC_INTERVAL_MS,
          })
        : RESYNC_INTERVAL_MS,
    );
  }

  /** Resolves once a sync that began after this call has ended. A failure is reported in `syncError`. */
  function requestSync() {
    isSyncRequested = true;
    return (activeSync ??= runSyncLoop());
  }

  function rejoinAndSync() {
    isJoined = false;
    return requestSync();
  }

  function mergeLiveMessages(
    messages: readonly TribeMessage[],
    revisions: readonly number[],
  ) {
    const {timeline} = store.getState();
    if (!timeline) {
      return;
    }
    const previousCursor = timeline.getCursor();
    // Up to the cursor the timeline is complete, so a message that it lacks is one that the viewer may not see.
    timeline.mergeMessages(
      messages.filter(({revision}) => revision > previousCursor),
    );
    timeline.recordRevisions(isCatchingUp ? [] : revisions);
    store.publishTimeline();
    if (timeline.getCursor() > previousCursor) {
      gapTask.cancelRun();
      if (failureCount === 0) {
        resyncTask.cancelRun();
        resyncTask.scheduleRun(RESYNC_INTERVAL_MS * (1 - Math.random() / 2));
      }
    }
    if (timeline.hasRevisionGap()) {
      gapTask.scheduleRun(GAP_GRACE_PERIOD_MS * (1 + Math.random()));
    }
  }

  function handleBatch(batch: {
    tribeId: string;
    messages: TribeMessage[];
    skippedRevisions?: number[];
  }) {
    const {messages, skippedRevisions = []} = batch;
    if (batch.tribeId === tribeId) {
      const revisions = [
        ...messages.map(({revision}) => revision),
        ...skippedRevisions,
      ];
      applyLiveEvent(() => mergeLiveMessages(messages, revisions));
    }
  }

  const subscriptions = [
    realtime.subscribeToConnect(() => void rejoinAndSync()),
    realtime.subscribeToEvent('tribe:message', ({changes, ...batch}) =>
      handleBatch({
        tribeId: batch.tribeId,
        messages: batch.messages.concat(changes?.messages ?? []),
        skippedRevisions: changes?.skippedRevisions,
      }),
    ),
    realtime.subscribeToEvent('tribe:changes', handleBatch),
    realtime.subscribeToEvent('tribe:remove', removal =>
      handleBatch({tribeId: removal.tribeId, messages: [removal.message]}),
    ),
    realtime.subscribeToEvent('tribe:pin', pin => {
      if (pin.tribeId === tribeId) {
        applyLiveEvent(() => store.setState({pinnedMessageId: pin.messageId}));
      }
    }),
    realtime.subscribeToEvent('tribe:resync', resync => {
      if (resync.tribeId === tribeId) {
        void requestSync();
      }
    }),
    realtime.subscribeToEvent('visibility:change', () => {
      requestController.abort();
      discardMessages();
      void requestSync();
    }),
  ];

  return {
    rejoinAndSync,
    /** Adds a message from an acknowledgement. */
    receiveMessage: (message: TribeMessage) =>
      applyLiveEvent(() => mergeLiveMessages([message], [])),
    stopSynchronizer() {
      isStopped = true;
      requestController.abort();
      gapTask.cancelRun();
      resyncTask.cancelRun();
      liveResyncTask.cancelRun();
      subscriptions.forEach(unsubscribe => unsubscribe());
      // A socket that cannot send this has left every room already.
      realtime.sendEvent('tribe:leave', params).catch(() => {});
    },
  };
}
