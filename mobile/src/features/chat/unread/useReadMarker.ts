import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {invalidateResources} from '../../../services';
import {updateCachedTribe} from '../../tribes/queries';
import {useChatClient, useChatSession} from '../contexts';
import type {ChatState} from '../sync/chatStore';
import {applyReadMarkers} from './tribeListCache';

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
      const lastReadSequence = readMarkers.getReadSequence(tribeId);
      if (lastReadSequence > initialSequence) {
        applyReadMarkers(queryClient, readMarkers.getReadSequence);
        updateCachedTribe(queryClient, tribeId, {lastReadSequence});
        void readMarkers
          .finishReading()
          .then(() =>
            invalidateResources(queryClient, ['badges', 'notifications']),
          );
      }
    };
  }, [isReading, queryClient, readMarkers, store, tribeId]);
}
