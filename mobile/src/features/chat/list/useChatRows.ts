import {useQueryClient} from '@tanstack/react-query';
import {useCallback, useMemo, useState, useSyncExternalStore} from 'react';
import {useAccountSession} from '../../../services';
import {useOutboxEntries} from '../chatHooks';
import {useChatClient, useChatSession} from '../contexts';
import {createDelayedTask} from '../sync/delayedTask';
import {systemClock} from '../sync/dependencies';
import {findTribeItem} from '../unread/tribeListCache';
import {createRowBuilder} from './rowBuilder';

/** Leaves time for typing between the list's renders in a busy chat. A quiet chat renders at once. */
const MIN_RENDER_INTERVAL_MS = 80;

function useThrottledChatState() {
  const {store} = useChatSession();
  const subscribeToStore = useCallback(
    (onChange: () => void) => {
      let nextRenderAtMs = 0;
      const renderTask = createDelayedTask(systemClock, () => {
        nextRenderAtMs = Date.now() + MIN_RENDER_INTERVAL_MS;
        onChange();
      });
      const unsubscribe = store.subscribe(() =>
        renderTask.scheduleRun(Math.max(0, nextRenderAtMs - Date.now())),
      );
      return () => {
        unsubscribe();
        renderTask.cancelRun();
      };
    },
    [store],
  );
  return useSyncExternalStore(subscribeToStore, store.getState);
}

/** The list's rows. The "new messages" divider stays where it was on opening, while the read marker moves on. */
export function useChatRows(lastReadSequence: number) {
  const queryClient = useQueryClient();
  const {userId} = useAccountSession();
  const {readMarkers} = useChatClient();
  const {tribeId} = useChatSession();
  const [buildRows] = useState(() => createRowBuilder(userId));
  // Each of the three copies of the marker can lag behind the others.
  const [openingReadSequence] = useState(() =>
    Math.max(
      lastReadSequence,
      findTribeItem(queryClient, tribeId)?.lastReadSequence ?? 0,
      readMarkers.getReadSequence(tribeId),
    ),
  );
  const entries = useOutboxEntries();
  const {
    timeline,
    messages,
    hasOlderMessages,
    hasNewerMessages,
    openingRevision,
  } = useThrottledChatState();

  const layout = useMemo(
    () =>
      buildRows({
        messages,
        hasOlderMessages,
        outboxEntries: entries.filter(
          ({messageId}) =>
            !hasNewerMessages && !timeline?.getMessage(messageId),
        ),
        unreadRange: {
          afterSequence: openingReadSequence,
          endSequence: openingRevision ?? Infinity,
        },
      }),
    [
      buildRows,
      entries,
      hasNewerMessages,
      hasOlderMessages,
      messages,
      openingReadSequence,
      openingRevision,
      timeline,
    ],
  );
  return {...layout, hasOlderMessages, hasNewerMessages, openingReadSequence};
}
