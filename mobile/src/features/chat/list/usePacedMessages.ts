import type {TribeMessage} from '@samewhere/contract';
import {
  useCallback,
  useEffect,
  useRef,
  useState,
  useSyncExternalStore,
} from 'react';
import {useShallow} from 'zustand/react/shallow';
import {useChatSession} from '../contexts';
import type {ChatState} from '../sync/chatStore';
import {createDelayedTask} from '../sync/delayedTask';
import {systemClock} from '../sync/dependencies';
import {findSequenceIndex} from '../sync/timeline';

const PAUSE_MS = 80;
const BURST_PAUSE_MS = 500;
/** About one screen. */
const MIN_BURST_MESSAGE_COUNT = 8;
const MIN_LONG_BURST_RENDER_COUNT = 3;
const BURST_TIMEOUT_MS = 2000;

const selectListState = (state: ChatState) => ({
  timeline: state.timeline,
  messages: state.messages,
  hasOlderMessages: state.hasOlderMessages,
  hasNewerMessages: state.hasNewerMessages,
  openingRevision: state.openingRevision,
});

function countArrivals(
  previous: readonly TribeMessage[],
  next: readonly TribeMessage[],
) {
  return (
    next.length - findSequenceIndex(next, (previous.at(-1)?.sequence ?? 0) + 1)
  );
}

/**
 * The messages to display. A quiet chat renders at once, and a pause after each render leaves time for typing. While
 * each render brings a screenful, `isBurst` is true and the pause is longer.
 */
export function usePacedMessages() {
  const {store} = useChatSession();
  const nextRenderAtMsRef = useRef(0);
  const subscribeToStore = useCallback(
    (onChange: () => void) => {
      const renderTask = createDelayedTask(systemClock, onChange);
      const unsubscribe = store.subscribe(() =>
        renderTask.scheduleRun(
          Math.max(0, nextRenderAtMsRef.current - Date.now()),
        ),
      );
      return () => {
        unsubscribe();
        renderTask.cancelRun();
      };
    },
    [store],
  );
  const selectState = useShallow(selectListState);
  const state = useSyncExternalStore(subscribeToStore, () =>
    selectState(store.getState()),
  );

  const {messages} = state;
  const [batch, setBatch] = useState({messages, arrivalCount: 0});
  const [burstCount, setBurstCount] = useState(0);
  if (batch.messages !== messages) {
    const arrivalCount = countArrivals(batch.messages, messages);
    setBatch({messages, arrivalCount});
    if (arrivalCount >= MIN_BURST_MESSAGE_COUNT) {
      setBurstCount(burstCount + 1);
    }
  }
  const isBurst = burstCount > 0;
  useEffect(() => {
    nextRenderAtMsRef.current =
      Date.now() + (isBurst ? BURST_PAUSE_MS : PAUSE_MS);
  }, [isBurst, messages]);
  useEffect(() => {
    const timer = setTimeout(() => setBurstCount(0), BURST_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [burstCount]);

  return {
    ...state,
    isBurst,
    isLongBurst: burstCount >= MIN_LONG_BURST_RENDER_COUNT,
  };
}
