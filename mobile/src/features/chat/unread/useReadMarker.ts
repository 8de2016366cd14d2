import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useChatClient, useChatSession} from '../contexts';
import type {ChatState} from '../sync/chatStore';
import {applyReadMarkers, refetchUnreadCounts} from './tribeListCache';

/** Marks the latest message as read for as long as `isReading` says that it is on screen. */
export function useReadMarker(isReading: boolean) {
  const queryClient = useQueryClient();
  const {readMarkers} = useChatClient();
  const {tribeId, store} = useChatSession();

  useEffect(() => {
    if (!isReading) {
      return;
    }
    function markLatestMessage({
      messages,
      hasNewerMessages,
      openingRevision,
    }: ChatState) {
      const latestMessage = messages.at(-1);
      // Before the first sync, the latest cached message need not be the tribe's latest.
      if (latestMessage && !hasNewerMessages && openingRevision !== null) {
        readMarkers.markRead(tribeId, latestMessage);
      }
    }
    const initialSequence = readMarkers.getReadSequence(tribeId);
    markLatestMessage(store.getState());
    const unsubscribe = store.subscribe(markLatestMessage);

    return () => {
      unsubscribe();
      if (readMarkers.getReadSequence(tribeId) > initialSequence) {
        applyReadMarkers(queryClient, readMarkers.getReadSequence);
        void readMarkers
          .finishReading()
          .then(() => refetchUnreadCounts(queryClient));
      }
    };
  }, [isReading, queryClient, readMarkers, store, tribeId]);
}
