import {useQueryClient} from '@tanstack/react-query';
import {useMemo, useState} from 'react';
import {useAccountSession} from '../../../services';
import {useOutboxEntries} from '../chatHooks';
import {useChatClient, useChatSession} from '../contexts';
import {findTribeItem} from '../unread/tribeListCache';
import {createRowBuilder} from './rowBuilder';
import {usePacedMessages} from './usePacedMessages';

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
    isBurst,
    isLongBurst,
  } = usePacedMessages();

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
  return {
    ...layout,
    hasOlderMessages,
    hasNewerMessages,
    openingReadSequence,
    isBurst,
    isLongBurst,
  };
}
