import type {Badges} from '@samewhere/contract';
import {QueryClient} from '@tanstack/react-query';
import {expect, test} from 'vitest';
import {applyTribeUnreadChange} from './badgeCache';

/** Returns the bell's count after each step through `unreadCounts`. */
function listBellCounts(
  initialBadges: Partial<Badges>,
  unreadCounts: number[],
) {
  const queryClient = new QueryClient();
  queryClient.setQueryData(['badges'], initialBadges);
  return unreadCounts.slice(1).map((unreadCount, index) => {
    applyTribeUnreadChange(queryClient, {
      tribeId: 'tribe',
      previousCount: unreadCounts[index] ?? 0,
      unreadCount,
    });
    return queryClient.getQueryData<Badges>(['badges'])?.notifications;
  });
}

test('counts a tribe once while it has unread messages', () => {
  expect(listBellCounts({notifications: 2}, [0, 1, 5, 4, 0])).toEqual([
    3, 3, 3, 2,
  ]);
});

test('does not count a tribe again when the server already has', () => {
  expect(
    listBellCounts({notifications: 1, notifiedTribeIds: ['tribe']}, [0, 1, 0]),
  ).toEqual([1, 0]);
});

test('counts an entry that was marked as read only after a new message', () => {
  expect(listBellCounts({notifications: 0}, [3, 2, 3, 0])).toEqual([0, 1, 0]);
});
