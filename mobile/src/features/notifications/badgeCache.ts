import type {Badges} from '@samewhere/contract';
import type {QueryClient} from '@tanstack/react-query';

export const BADGES_KEY = ['badges'] as const;

interface TribeUnreadChange {
  tribeId: string;
  previousCount: number;
  unreadCount: number;
}

function setTribeEntry(
  badges: Badges,
  tribeId: string,
  isUnread: boolean,
): Badges {
  const previousIds = badges.notifiedTribeIds ?? [];
  const otherIds = previousIds.filter(id => id !== tribeId);
  const notifiedTribeIds = isUnread ? [...otherIds, tribeId] : otherIds;
  return {
    ...badges,
    notifiedTribeIds,
    notifications:
      badges.notifications + notifiedTribeIds.length - previousIds.length,
  };
}

/** Updates the bell, without a request, when an unmuted tribe's unread count changes. Only an open list refetches. */
export function applyTribeUnreadChange(
  queryClient: QueryClient,
  {tribeId, previousCount, unreadCount}: TribeUnreadChange,
) {
  if (unreadCount === previousCount) {
    return;
  }
  if (unreadCount === 0 || unreadCount > previousCount) {
    queryClient.setQueryData<Badges>(
      BADGES_KEY,
      badges => badges && setTribeEntry(badges, tribeId, unreadCount > 0),
    );
  }
  void queryClient.invalidateQueries({queryKey: ['notifications']});
}
