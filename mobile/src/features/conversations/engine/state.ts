import {createStore} from 'zustand/vanilla';
import {
  EMPTY_PEER_RECORD,
  type HistoryEntry,
  type LocalMessage,
  type PeerRecord,
} from './records';

/** The decrypted end of a conversation, oldest entry first. */
export interface Timeline {
  startIndex: number;
  entries: HistoryEntry[];
}

/** An own message whose write is in progress. It is displayed, but has no index and is not transmitted. */
export interface UnsavedMessage {
  peerId: string;
  message: Omit<LocalMessage, 'index'>;
}

/** Keyed by the peer's user id, since a block and an unblock give the same pair a new conversation id. */
export interface MessagingState {
  isLoaded: boolean;
  peers: Record<string, PeerRecord>;
  timelines: Partial<Record<string, Timeline>>;
  unsavedMessages: UnsavedMessage[];
  onlineUserIds: string[];
  /** The peer whose conversation is on screen. */
  focusedPeerId: string | null;
}

export type MessagingStore = ReturnType<typeof createMessagingStore>;

export function createMessagingStore() {
  return createStore<MessagingState>(() => ({
    isLoaded: false,
    peers: {},
    timelines: {},
    unsavedMessages: [],
    onlineUserIds: [],
    focusedPeerId: null,
  }));
}

export function selectPeerRecord(
  {peers}: Pick<MessagingState, 'peers'>,
  peerId: string,
) {
  return peers[peerId] ?? EMPTY_PEER_RECORD;
}
