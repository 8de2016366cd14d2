import {useMutation} from '@tanstack/react-query';
import {useEffect, useMemo} from 'react';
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
  const {outbox, plans, startIndex} = usePeerRecord(peerId);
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

  return {
    rows: useMemo(
      () => entries && buildTimelineRows(entries, {outbox, plans}),
      [entries, outbox, plans],
    ),
    error,
    hasPreviousPage,
    loadPreviousPage() {
      if (hasPreviousPage && !isPending) {
        runLoad(engine.loadPreviousPage);
      }
    },
  };
}
