import type {TribeDigest} from '@samewhere/contract';
import {useIsFetching, useQueryClient} from '@tanstack/react-query';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {invalidateResources, useServerEvent} from '../../../services';
import {getRefetchDelayMs} from '../../../services/backoff';
import {BADGES_KEY} from '../../notifications/badgeCache';
import {TRIBE_LIST_KEY, useTribeListQuery} from '../../tribes/queries';
import {createDelayedTask} from '../sync/delayedTask';
import {systemClock} from '../sync/dependencies';
import {applyDigest} from './applyDigest';
import {
  applyReadMarkers,
  countTribePages,
  findTribeItem,
  replaceTribeItem,
} from './tribeListCache';

const LIST_FILTER = {queryKey: TRIBE_LIST_KEY};
const BADGES_FILTER = {queryKey: BADGES_KEY};

/** Keeps previews and unread counts current from `tribe:digest`, without a request. Mount it once. */
export function useTribeDigests(getReadSequence: (tribeId: string) => number) {
  const queryClient = useQueryClient();
  const {hasNextPage} = useTribeListQuery();
  const fetchCount = useIsFetching(LIST_FILTER) + useIsFetching(BADGES_FILTER);
  const pendingDigestsRef = useRef<TribeDigest[]>([]);
  const [refetchTask] = useState(() =>
    createDelayedTask(systemClock, () =>
      invalidateResources(queryClient, ['tribes', 'badges']),
    ),
  );

  /** A response in flight can be older than a digest and would overwrite it, so digests wait for it. */
  function applyPendingDigests() {
    if (
      queryClient.isFetching(LIST_FILTER) ||
      queryClient.isFetching(BADGES_FILTER)
    ) {
      return;
    }
    applyReadMarkers(queryClient, getReadSequence);
    for (const digest of pendingDigestsRef.current.splice(0)) {
      const item = findTribeItem(queryClient, digest.tribeId);
      if (item) {
        replaceTribeItem(queryClient, item, applyDigest(item, digest));
      } else if (hasNextPage || countTribePages(queryClient) > 1) {
        // Its activity has moved the tribe to the first page before its own page was loaded.
        refetchTask.scheduleRun(0);
      }
    }
  }

  const handleFetchCountChange = useEffectEvent(applyPendingDigests);
  useEffect(() => handleFetchCountChange(), [fetchCount]);
  useEffect(() => refetchTask.cancelRun, [refetchTask]);

  useServerEvent('tribe:digest', digest => {
    pendingDigestsRef.current.push(digest);
    applyPendingDigests();
  });
  useServerEvent('tribe:resync', ({tribeId}) => {
    const tribe = findTribeItem(queryClient, tribeId);
    refetchTask.scheduleRun(getRefetchDelayMs(tribe?.memberCount));
  });
}
