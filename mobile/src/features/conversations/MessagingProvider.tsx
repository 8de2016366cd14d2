import type {ConversationConnection} from '@samewhere/contract';
import {focusManager} from '@tanstack/react-query';
import {
  createContext,
  useEffect,
  useState,
  type PropsWithChildren,
} from 'react';
import {useStore} from 'zustand';
import {usePlatform} from '../../platform';
import {
  useAccountSession,
  usePageItems,
  useRequiredContext,
} from '../../services';
import {loadSodium} from './crypto/loadSodium';
import {
  createMessagingEngine,
  type MessagingEngine,
} from './engine/messagingEngine';
import type {PeerRecord} from './engine/records';
import {selectPeerRecord, type MessagingState} from './engine/state';
import {useConversationsQuery} from './queries';

const EngineContext = createContext<MessagingEngine | null>(null);

/** Runs private messaging for an onboarded account. Children render at once; the keys load in the background. */
export function MessagingProvider({children}: PropsWithChildren) {
  const {userId, apiClient, realtime, durableStorage} = useAccountSession();
  const {secureStorage, crashReporter} = usePlatform();
  const [engine] = useState(() =>
    createMessagingEngine({
      userId,
      apiClient,
      realtime,
      durableStorage,
      secureStorage,
      loadSodium,
      getCurrentTime: () => Date.now(),
      reportError: error => crashReporter.recordError(error),
    }),
  );
  const {data, dataUpdatedAt} = useConversationsQuery();
  const conversations = usePageItems(data);

  useEffect(() => engine.startEngine(), [engine]);
  useEffect(
    () =>
      focusManager.subscribe(
        isFocused => isFocused && engine.retryPendingWork(),
      ),
    [engine],
  );
  // `dataUpdatedAt` repeats the comparison after a refetch that returned the same rows.
  useEffect(
    () => conversations.forEach(engine.reconcileConversation),
    [engine, conversations, dataUpdatedAt],
  );

  return <EngineContext value={engine}>{children}</EngineContext>;
}

export function useMessagingEngine() {
  return useRequiredContext(EngineContext, 'EngineContext');
}

export function useMessagingState<Value>(
  selectValue: (state: MessagingState) => Value,
) {
  return useStore(useMessagingEngine().store, selectValue);
}

export function usePeerRecord(peerId: string) {
  return useMessagingState(state => selectPeerRecord(state, peerId));
}

/** Unlike `usePeerRecord`, does not render again for every message. */
export function usePeerField<Field extends keyof PeerRecord>(
  peerId: string,
  field: Field,
) {
  return useMessagingState(state => selectPeerRecord(state, peerId)[field]);
}

/** A requester can receive presence to retry a first message, but it is displayed only after acceptance. */
export function useIsPeerOnline(
  peerId: string,
  connection?: ConversationConnection | null,
) {
  return useMessagingState(
    state =>
      connection?.state === 'accepted' && state.onlineUserIds.includes(peerId),
  );
}
