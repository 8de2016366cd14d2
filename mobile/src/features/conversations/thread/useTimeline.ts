import {useMutation} from '@tanstack/react-query';
import {useEffect, useMemo} from 'react';
import {useShallow} from 'zustand/react/shallow';
import {applyUnsavedMessages, selectUnsavedMessages} from '../engine/outbox';
import {
  useMessagingEngine,
  useMessagingState,
  usePeerRecord,
} from '../MessagingProvider';
import {buildTimelineRows} from './timelineRows';

/** Decrypts the newest page of a conversation, and earlier ones on request. `rows` is undefined while loading. */
export function useTimeline(peerId: string) {
  const engine = useMessagingEngine();
  const timeline = useMessagingState(state => state.timelines[peerId]);
  const unsavedMessages = useMessagingState(
    useShallow(state => selectUnsavedMessages(state, peerId)),
  );
  const {outbox, plans, startIndex, endIndex} = usePeerRecord(peerId);
  const {
    mutate: runLoad,
    isPending,
    error,
  } = useMutation({
    mutationFn: (loadPage: typeof engine.loadTimeline) => loadPage(peerId),
  });
  useEffect(() => runLoad(engine.loadTimeline), [runLoad, engine, peerId]);
  const entries = timeline?.entries;
  const hasPreviousPage = !timeline || timeline.startIndex > startIndex;
  const rows = useMemo(() => {
    const conversation =
      entries &&
      applyUnsavedMessages({entries, endIndex, outbox, plans}, unsavedMessages);
    return (
      conversation && buildTimelineRows(conversation.entries, conversation)
    );
  }, [entries, endIndex, outbox, plans, unsavedMessages]);

  return {
    rows,
    error,
    hasPreviousPage,
    loadPreviousPage() {
      if (hasPreviousPage && !isPending) {
        runLoad(engine.loadPreviousPage);
      }
    },
  };
}
