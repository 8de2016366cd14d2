import {hasErrorCode, type Page, type TribeMessage} from '@samewhere/contract';
import type {ChatStore} from './chatStore';
import type {ChatDependencies} from './dependencies';
import type {SequenceRange, Timeline} from './timeline';

export const HISTORY_PAGE_SIZE = 50;

const getLastSequence = ({items, nextCursor}: Page<TribeMessage>) =>
  nextCursor === null ? undefined : items.at(-1)?.sequence;
/** Where a range begins once it includes this page of older messages. */
export const getRangeStart = (page: Page<TribeMessage>) =>
  getLastSequence(page) ?? 0;
const getRangeEnd = (page: Page<TribeMessage>) =>
  getLastSequence(page) ?? Infinity;

interface HistoryLoaderOptions {
  tribeId: string;
  store: ChatStore;
  requestSync(): unknown;
}

/** Loads messages outside the displayed range. A method that returns a promise rejects when its request fails. */
export function createHistoryLoader(
  {apiClient}: ChatDependencies,
  {tribeId, store, requestSync}: HistoryLoaderOptions,
) {
  const loadingMessageIds = new WeakMap<Timeline, Set<string>>();

  /** `fetchRange` loads pages and returns the range to display. It is discarded if another has been displayed since. */
  async function changeRange(
    fetchRange: (
      range: SequenceRange,
      fetchPage: (
        query: {beforeSequence: number} | {afterSequence: number},
      ) => Promise<Page<TribeMessage>>,
    ) => Promise<SequenceRange>,
  ) {
    const {timeline} = store.getState();
    if (!timeline) {
      return;
    }
    const range = timeline.getRange();
    const messages: TribeMessage[] = [];
    let hasVisibilityChanged = false;
    const nextRange = await fetchRange(range, async query => {
      const page = await apiClient.listTribeMessages({
        params: {tribeId},
        query: {...query, limit: HISTORY_PAGE_SIZE},
      });
      messages.push(...page.items);
      hasVisibilityChanged ||= page.visibilityKey !== timeline.visibilityKey;
      return page;
    });
    if (hasVisibilityChanged) {
      requestSync();
    } else if (timeline.getRange() === range && nextRange !== range) {
      timeline.mergeMessages(messages);
      timeline.displayRange(nextRange);
      store.publishTimeline();
    }
  }

  /** Fetches a quoted or pinned message, or renews a message's expired image URL. The caller repeats it after a failure. */
  function requestMessage(messageId: string) {
    const {timeline} = store.getState();
    if (!timeline || loadingMessageIds.get(timeline)?.has(messageId)) {
      return;
    }
    const messageIds = loadingMessageIds.get(timeline) ?? new Set();
    loadingMessageIds.set(timeline, messageIds.add(messageId));
    void apiClient
      .getTribeMessage({params: {tribeId, messageId}})
      .then(
        message => {
          timeline.mergeMessages([message]);
          store.publishTimeline();
        },
        error => {
          const state = store.getState();
          if (hasErrorCode(error, 'not_found') && state.timeline === timeline) {
            store.setState({
              unavailableMessageIds: [
                ...state.unavailableMessageIds,
                messageId,
              ],
            });
          }
        },
      )
      .finally(() => messageIds.delete(messageId));
  }

  return {
    requestMessage,
    loadOlderMessages: () =>
      changeRange(async (range, fetchPage) =>
        range.start === 0
          ? range
          : {
              ...range,
              start: getRangeStart(
                await fetchPage({beforeSequence: range.start}),
              ),
            },
      ),
    loadNewerMessages: () =>
      changeRange(async (range, fetchPage) =>
        range.end === Infinity
          ? range
          : {
              ...range,
              end: getRangeEnd(await fetchPage({afterSequence: range.end})),
            },
      ),
    /** Displays the messages around `sequence`, without loading those between it and the latest. */
    revealSequence: (sequence: number) =>
      changeRange(async (range, fetchPage) => {
        if (sequence >= range.start && sequence <= range.end) {
          return range;
        }
        const [olderPage, newerPage] = await Promise.all([
          fetchPage({beforeSequence: sequence + 1}),
          fetchPage({afterSequence: sequence}),
        ]);
        return {start: getRangeStart(olderPage), end: getRangeEnd(newerPage)};
      }),
    revealLatestMessages() {
      const {timeline, hasNewerMessages} = store.getState();
      if (hasNewerMessages) {
        timeline?.displayLatestRange();
        store.publishTimeline();
      }
    },
  };
}
