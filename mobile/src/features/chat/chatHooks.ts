import {
  applyResponse,
  type MessageResponse,
  type TribeMessage,
} from '@samewhere/contract';
import {useEffect} from 'react';
import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';
import {DELETED_USER_NAME} from '../../formatting';
import {useRunWithRetry} from '../../queryViews';
import {useChatClient, useChatSession} from './contexts';
import type {ChatState, PendingResponse} from './sync/chatStore';

export function useChatState<Value>(selectValue: (state: ChatState) => Value) {
  return useStore(useChatSession().store, selectValue);
}

/** The tribe's unsent messages, in order. */
export function useOutboxEntries() {
  const {tribeId} = useChatSession();
  return useStore(
    useChatClient().outbox.store,
    useShallow(({entries}) =>
      entries.filter(entry => entry.tribeId === tribeId),
    ),
  );
}

/** The author with `userId`, fetched on first use. `name` is empty until it has loaded. */
export function useSender(userId: string | null) {
  const {requestSender} = useChatSession();
  const sender = useChatState(({sendersById}) =>
    userId ? sendersById[userId] : null,
  );
  useEffect(() => requestSender(userId), [requestSender, userId, sender]);
  const fallbackName = userId ? 'Member' : DELETED_USER_NAME;
  return {
    sender: sender ?? null,
    name: sender === null ? fallbackName : (sender?.displayName ?? ''),
  };
}

/** A quoted or pinned message, fetched if necessary: undefined while loading, and null unless it is visible. */
export function useReferencedMessage(messageId: string) {
  const {requestMessage} = useChatSession();
  const message = useChatState(
    ({timeline, unavailableMessageIds}) =>
      timeline?.getMessage(messageId) ??
      (unavailableMessageIds.includes(messageId) ? null : undefined),
  );
  const canFetch = useChatState(
    ({timeline, syncError}) => timeline !== null && !syncError,
  );
  useEffect(() => {
    if (message === undefined && canFetch) {
      requestMessage(messageId);
    }
  }, [canFetch, message, messageId, requestMessage]);
  return message && message.status !== 'visible' ? null : message;
}

/** `message` with the viewer's unacknowledged reactions and votes applied. */
export function useOptimisticMessage(message: TribeMessage) {
  const isForMessage = ({messageId}: PendingResponse) =>
    messageId === message.id;
  // The selector runs for every row on every live event, so it allocates nothing.
  const responses = useChatState(({pendingResponses}) =>
    pendingResponses.some(isForMessage) ? pendingResponses : null,
  );
  return (
    responses?.filter(isForMessage).reduce(applyResponse, message) ?? message
  );
}

export function useSendResponse(messageId: string) {
  const {sendResponse} = useChatSession();
  const runWithRetry = useRunWithRetry();
  return (response: MessageResponse) =>
    runWithRetry(() => sendResponse({...response, messageId}));
}
