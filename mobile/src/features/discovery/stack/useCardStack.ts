import type {ExploreFilter, Mode} from '@samewhere/contract';
import {useQueryClient} from '@tanstack/react-query';
import {useEffect, useEffectEvent, useMemo} from 'react';
import {
  removeCachedCard,
  useExploreCardsQuery,
  useExploreSummaryQuery,
} from '../queries';
import {
  listOutdatedUserIds,
  selectStackCards,
  type StackScope,
  type SwipeLog,
} from './swipeLog';
import {useIsBrowsing} from './useIsBrowsing';

export type CardStackState = ReturnType<typeof useCardStack>;

/** The next page loads while this many cards are still left. */
const PREFETCH_CARD_COUNT = 8;

interface CardStackOptions extends ExploreFilter {
  cityId: string;
  log: SwipeLog;
  isModeEnabled(mode: Mode): boolean;
}

/** Keeps the stack of one mode supplied with cards. */
export function useCardStack(
  mode: Mode,
  {cityId, eventId, intent, log, isModeEnabled}: CardStackOptions,
) {
  const enabled = isModeEnabled(mode);
  const scope = useMemo<StackScope>(
    () => ({cityId, mode, eventId, intent}),
    [cityId, mode, eventId, intent],
  );
  const cardsQuery = useExploreCardsQuery(scope, enabled);
  const summaryQuery = useExploreSummaryQuery(scope, enabled);
  const {data, hasNextPage, isFetching, isError, fetchNextPage} = cardsQuery;
  const cards = useMemo(
    () => selectStackCards(data?.pages ?? [], log, scope),
    [data, log, scope],
  );

  // Also runs when `data` changes, because a page that was loading during a swipe restores the earlier pages.
  const queryClient = useQueryClient();
  useEffect(() => {
    for (const userId of listOutdatedUserIds(data?.pages ?? [], log, mode)) {
      removeCachedCard(queryClient, mode, userId);
    }
  }, [queryClient, data, log, mode]);

  const needsNextPage =
    enabled &&
    hasNextPage &&
    !isFetching &&
    !isError &&
    cards.length <= PREFETCH_CARD_COUNT;
  useEffect(() => {
    if (needsNextPage) {
      void fetchNextPage();
    }
  }, [needsNextPage, fetchNextPage, data]);

  function refreshStack() {
    void cardsQuery.refetch({cancelRefetch: false});
    void summaryQuery.refetch();
  }

  // People come and go without a socket event, and someone who rose above the cursor
  // appears only in a new ranking, so the stack reloads when browsing resumes and when it runs out.
  const isActive = useIsBrowsing() && enabled;
  const isExhausted =
    data !== undefined &&
    cards.length === 0 &&
    !hasNextPage &&
    log.every(entry => entry.savedAtMs !== undefined);
  const handleReload = useEffectEvent(refreshStack);
  useEffect(() => {
    if (isActive) {
      handleReload();
    }
  }, [isActive, isExhausted]);

  return {scope, cards, cardsQuery, summaryQuery, refreshStack};
}
