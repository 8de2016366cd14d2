import {createSerialQueue} from '../../../services/serialQueue';
import type {HistoryRows, MessageKey} from './historyRows';
import {EMPTY_PEER_RECORD, type HistoryEntry, type PeerRecord} from './records';
import {selectPeerRecord, type MessagingStore, type Timeline} from './state';

export const HISTORY_PAGE_SIZE = 40;

export type History = ReturnType<typeof createHistory>;

/** Changed fields of a peer record. `newEntry` is appended and must have the record's `endIndex`. */
export type PeerChange = Partial<PeerRecord> & {newEntry?: HistoryEntry};

/** The only writer of local conversations. Operations run one at a time, and reach `store` after they are durable. */
export function createHistory(rows: HistoryRows, store: MessagingStore) {
  const enqueueOperation = createSerialQueue();

  const getPeer = (peerId: string) =>
    selectPeerRecord(store.getState(), peerId);
  const getTimeline = (peerId: string) => store.getState().timelines[peerId];
  const replaceTimeline = (peerId: string, timeline?: Timeline) => ({
    timelines: {...store.getState().timelines, [peerId]: timeline},
  });

  function serializeCalls<Args extends unknown[]>(
    operation: (...args: Args) => Promise<void>,
  ) {
    return (...args: Args) => enqueueOperation(() => operation(...args));
  }

  async function commitPeer(
    peerId: string,
    changes: Partial<PeerRecord>,
    updateEntries: (entries: HistoryEntry[]) => HistoryEntry[],
  ) {
    const {peers} = store.getState();
    const record = {...getPeer(peerId), ...changes};
    if (!(peerId in peers)) {
      await rows.writePeerIds([...Object.keys(peers), peerId]);
    }
    await rows.writePeerRecord(peerId, record);
    const timeline = getTimeline(peerId);
    store.setState({
      peers: {...peers, [peerId]: record},
      ...replaceTimeline(
        peerId,
        timeline && {...timeline, entries: updateEntries(timeline.entries)},
      ),
    });
  }

  /** The peer record is written last, so an interrupted append leaves only rows that the next one overwrites. */
  async function updatePeer(
    peerId: string,
    getChange: (
      peer: PeerRecord,
    ) => PeerChange | null | Promise<PeerChange | null>,
  ) {
    const change = await getChange(getPeer(peerId));
    if (change?.newEntry) {
      const {newEntry, ...fields} = change;
      await rows.writeEntry(peerId, newEntry);
      await commitPeer(
        peerId,
        {...fields, endIndex: newEntry.index + 1},
        entries => [...entries, newEntry],
      );
    } else if (change) {
      await commitPeer(peerId, change, entries => entries);
    }
  }

  async function readMessage(peerId: string, index: number) {
    const [entry] = await rows.readEntries(peerId, index, index + 1);
    return entry?.kind === 'message' ? entry : null;
  }

  /** Reads two rows, whatever the length of the history. Returns null for a message that was never committed. */
  async function findMessage(peerId: string, key: MessageKey) {
    const index = await rows.readMessageIndex(peerId, key);
    const {startIndex, endIndex} = getPeer(peerId);
    if (index === null || index >= endIndex) {
      return null;
    }
    if (index < startIndex) {
      return 'deleted';
    }
    const message = await readMessage(peerId, index);
    return message?.id === key.id && message.isOwn === key.isOwn
      ? message
      : null;
  }

  async function readPage(peerId: string, endIndex: number): Promise<Timeline> {
    const startIndex = Math.min(
      endIndex,
      Math.max(getPeer(peerId).startIndex, endIndex - HISTORY_PAGE_SIZE),
    );
    return {
      startIndex,
      entries: await rows.readEntries(peerId, startIndex, endIndex),
    };
  }

  async function loadPreviousPage(peerId: string) {
    const timeline = getTimeline(peerId);
    const page = await readPage(
      peerId,
      timeline?.startIndex ?? getPeer(peerId).endIndex,
    );
    store.setState(
      replaceTimeline(peerId, {
        ...page,
        entries: [...page.entries, ...(timeline?.entries ?? [])],
      }),
    );
  }

  async function loadTimeline(peerId: string) {
    if (!getTimeline(peerId)) {
      await loadPreviousPage(peerId);
    }
  }

  async function deleteFailedMessage(peerId: string, index: number) {
    const {outbox, endIndex} = getPeer(peerId);
    if (!outbox.some(entry => entry.index === index && entry.failure)) {
      return;
    }
    const isKept = (entry: {index: number}) => entry.index !== index;
    const lastPage = await readPage(peerId, endIndex);
    const lastMessage =
      lastPage.entries
        .filter(isKept)
        .filter(entry => entry.kind === 'message')
        .at(-1) ?? null;
    // In the other order, an interruption would leave a message that looks sent.
    await rows.removeEntries(peerId, index, index + 1);
    await commitPeer(
      peerId,
      {outbox: outbox.filter(isKept), lastMessage},
      entries => entries.filter(isKept),
    );
  }

  /** Keeps the pinned key, so that a later key change is still noticed. */
  async function deleteHistory(peerId: string) {
    const {conversationId, pinnedKey, keyTrust, startIndex, endIndex} =
      getPeer(peerId);
    await commitPeer(
      peerId,
      {
        ...EMPTY_PEER_RECORD,
        conversationId,
        pinnedKey,
        keyTrust,
        startIndex: endIndex,
        endIndex,
      },
      () => [],
    );
    if (endIndex > startIndex) {
      await rows.removeEntries(peerId, startIndex, endIndex);
    }
  }

  return {
    getPeer,
    readMessage,
    findMessage,
    updatePeer: serializeCalls(updatePeer),
    loadTimeline: serializeCalls(loadTimeline),
    loadPreviousPage: serializeCalls(loadPreviousPage),
    deleteFailedMessage: serializeCalls(deleteFailedMessage),
    deleteHistory: serializeCalls(deleteHistory),
  };
}
