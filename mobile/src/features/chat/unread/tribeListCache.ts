import type {Badges, Page} from '@samewhere/contract';
import type {InfiniteData, QueryClient} from '@tanstack/react-query';
import {invalidateResources} from '../../../services';
import {
  applyTribeUnreadChange,
  BADGES_KEY,
} from '../../notifications/badgeCache';
import {TRIBE_LIST_KEY, updateTribeListItem} from '../../tribes/queries';
import type {LiveTribeItem} from './applyDigest';

type TribeList = InfiniteData<Page<LiveTribeItem>>;

/** Sums the list instead of adding differences, because the badge's own fetch may already include a digest. */
function updateTribesBadge(queryClient: QueryClient, {pages}: TribeList) {
  if (pages.at(-1)?.nextCursor) {
    void queryClient.invalidateQueries({queryKey: BADGES_KEY});
    return;
  }
  const tribes = pages
    .flatMap(page => page.items)
    .reduce((sum, item) => sum + (item.muted ? 0 : item.unreadCount), 0);
  queryClient.setQueryData<Badges>(
    BADGES_KEY,
    badges => badges && {...badges, tribes},
  );
}

function listTribeItems(queryClient: QueryClient) {
  return (
    queryClient
      .getQueryData<TribeList>(TRIBE_LIST_KEY)
      ?.pages.flatMap(page => page.items) ?? []
  );
}

export function countTribePages(queryClient: QueryClient) {
  return queryClient.getQueryData<TribeList>(TRIBE_LIST_KEY)?.pages.length ?? 0;
}

export function findTribeItem(queryClient: QueryClient, tribeId: string) {
  return listTribeItems(queryClient).find(({id}) => id === tribeId);
}

/** Replaces a row of the cached Tribes list, and brings the tab badge and the bell in line with its unread count. */
export function replaceTribeItem(
  queryClient: QueryClient,
  item: LiveTribeItem,
  nextItem: LiveTribeItem,
) {
  const nextList = updateTribeListItem(queryClient, item.id, () => nextItem);
  if (nextList && nextItem.unreadCount !== item.unreadCount && !item.muted) {
    updateTribesBadge(queryClient, nextList);
    applyTribeUnreadChange(queryClient, {
      tribeId: item.id,
      previousCount: item.unreadCount,
      unreadCount: nextItem.unreadCount,
    });
  }
}

/** Clears the count of each tribe whose latest message the user has read, which the server may not know yet. */
export function applyReadMarkers(
  queryClient: QueryClient,
  getReadSequence: (tribeId: string) => number,
) {
  for (const item of listTribeItems(queryClient)) {
    const lastReadSequence = getReadSequence(item.id);
    if (
      lastReadSequence > item.lastReadSequence &&
      lastReadSequence >= (item.lastMessage?.sequence ?? 0)
    ) {
      replaceTribeItem(queryClient, item, {
        ...item,
        lastReadSequence,
        unreadCount: 0,
      });
    }
  }
}

/** Call once the server has acknowledged a read marker that it received late. */
export function refetchUnreadCounts(queryClient: QueryClient) {
  void queryClient.invalidateQueries({queryKey: TRIBE_LIST_KEY});
  invalidateResources(queryClient, ['badges', 'notifications']);
}
