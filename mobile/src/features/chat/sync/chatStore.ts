import type {
  ChatSender,
  MessageResponse,
  TribeMessage,
} from '@samewhere/contract';
import {createStore} from 'zustand/vanilla';
import {createTimeline, type Timeline, type TimelineSnapshot} from './timeline';

export type PendingResponse = MessageResponse & {messageId: string};

export interface ChatState {
  /** Null until the cache or the server has supplied messages. Mutable; `publishTimeline` announces its changes. */
  timeline: Timeline | null;
  /** The displayed range, oldest first. */
  messages: readonly TribeMessage[];
  hasOlderMessages: boolean;
  hasNewerMessages: boolean;
  pinnedMessageId: string | null;
  /** Quoted or pinned messages that do not exist for this viewer. */
  unavailableMessageIds: readonly string[];
  /** Null for a user whom the server does not name. */
  sendersById: Readonly<Record<string, ChatSender | null>>;
  /** Reactions and votes that wait for their acknowledgement. */
  pendingResponses: readonly PendingResponse[];
  /** The cursor after the first sync since the chat was opened. */
  openingRevision: number | null;
  /** Why the latest sync failed; null after a successful one. */
  syncError: unknown;
}

export type ChatStore = ReturnType<typeof createChatStore>;

const NO_MESSAGES: readonly TribeMessage[] = [];

function deriveTimelineState(timeline: Timeline | null) {
  const {start = 0, end = Infinity} = timeline?.getRange() ?? {};
  return {
    timeline,
    messages: timeline?.getDisplayedMessages() ?? NO_MESSAGES,
    hasOlderMessages: start > 0,
    hasNewerMessages: end < Infinity,
  };
}

/** The observable state of one tribe's chat. */
export function createChatStore() {
  const store = createStore<ChatState>(() => ({
    ...deriveTimelineState(null),
    pinnedMessageId: null,
    unavailableMessageIds: [],
    sendersById: {},
    pendingResponses: [],
    openingRevision: null,
    syncError: null,
  }));

  return {
    ...store,
    publishTimeline: () =>
      store.setState(({timeline}) => deriveTimelineState(timeline)),
    /** Requests in flight keep the previous timeline, so their responses cannot reach the new one. */
    replaceTimeline: (snapshot: TimelineSnapshot | null) =>
      store.setState({
        ...deriveTimelineState(snapshot && createTimeline(snapshot)),
        pinnedMessageId: snapshot?.pinnedMessageId ?? null,
        unavailableMessageIds: [],
      }),
  };
}
