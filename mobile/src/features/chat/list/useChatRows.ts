import {useQueryClient} from '@tanstack/react-query';
import {useMemo, useState} from 'react';
import {useShallow} from 'zustand/react/shallow';
import {useAccountSession} from '../../../services';
import {useChatState, useOutboxEntries} from '../chatHooks';
import {useChatClient, useChatSession} from '../contexts';
import {findTribeItem} from '../unread/tribeListCache';
import {createRowBuilder} from './chatRows';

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
  const state = useChatState(
    useShallow(
      ({
        timeline,
        messages,
        hasOlderMessages,
        hasNewerMessages,
        openingRevision,
      }) => ({
        timeline,
        messages,
        hasOlderMessages,
        hasNewerMessages,
        openingRevision,
      }),
    ),
  );

  return useMemo(
    () => ({
      ...state,
      openingReadSequence,
      ...buildRows({
        ...state,
        outboxEntries: entries.filter(
          ({messageId}) =>
            !state.hasNewerMessages && !state.timeline?.getMessage(messageId),
        ),
        unreadRange: {
          afterSequence: openingReadSequence,
          endSequence: state.openingRevision ?? Infinity,
        },
      }),
    }),
    [buildRows, entries, openingReadSequence, state],
  );
}
