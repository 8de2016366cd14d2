import type {Badges, Page} from '@samewhere/contract';
import type {InfiniteData, QueryClient} from '@tanstack/react-query';
import {BADGES_KEY} from '../../notifications/queries';
import {applyTribeUnreadChange} from '../../notifications/tribeEntries';
import {TRIBE_LIST_KEY} from '../../tribes/queries';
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

/** Maps the rows of the cached Tribes list, and brings the tab badge and the bell in line with their unread counts. */
export function updateTribeItems(
  queryClient: QueryClient,
  updateItem: (item: LiveTribeItem) => LiveTribeItem,
) {
  let hasCountChanged = false;
  function updateAndAnnounce(item: LiveTribeItem) {
    const nextItem = updateItem(item);
    if (nextItem.unreadCount !== item.unreadCount && !item.muted) {
      hasCountChanged = true;
      applyTribeUnreadChange(queryClient, {
        tribeId: item.id,
        previousCount: item.unreadCount,
        unreadCount: nextItem.unreadCount,
      });
    }
    return nextItem;
  }
  const nextList = queryClient.setQueryData<TribeList>(
    TRIBE_LIST_KEY,
    list =>
      list && {
        ...list,
        pages: list.pages.map(page => ({
          ...page,
          items: page.items.map(updateAndAnnounce),
        })),
      },
    // The offline banner dates the list by its last fetch.
    {updatedAt: queryClient.getQueryState(TRIBE_LIST_KEY)?.dataUpdatedAt},
  );
  if (nextList && hasCountChanged) {
    updateTribesBadge(queryClient, nextList);
  }
}

/** Clears the count of each tribe that the user has read further than its row says. A marker is always set on the latest message. */
export function applyReadMarkers(
  queryClient: QueryClient,
  getReadSequence: (tribeId: string) => number,
) {
  updateTribeItems(queryClient, item => {
    const lastReadSequence = getReadSequence(item.id);
    return lastReadSequence > item.lastReadSequence
      ? {...item, lastReadSequence, unreadCount: 0}
      : item;
  });
}
