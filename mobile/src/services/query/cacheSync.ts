import type {Resource} from '@samewhere/contract';
import type {QueryClient} from '@tanstack/react-query';
import type {Unsubscribe} from '../../platform/types';
import {getRefetchDelayMs} from '../backoff';
import type {RealtimeClient} from '../realtimeClient';
import {discardUnobservedPages} from './pagedQuery';
import {invalidateResources} from './queryClient';

const RESOURCES_WITH_OTHER_USERS: Resource[] = [
  'badges',
  'blocks',
  'chat',
  'connections',
  'conversations',
  'events',
  'explore',
  'groups',
  'moderation',
  'notifications',
  'profiles',
  'tribes',
];

/** Drops, rather than refreshes, every cached result that could show a person who is now hidden. */
export function resetCachedUsers(queryClient: QueryClient) {
  for (const resource of RESOURCES_WITH_OTHER_USERS) {
    void queryClient.resetQueries({queryKey: [resource]});
  }
}

/** Keeps the query cache current from socket events, and refetches after any gap in them. */
export function syncQueryCache(
  queryClient: QueryClient,
  realtime: RealtimeClient,
): Unsubscribe {
  const subscriptions = [
    realtime.subscribeToEvent(
      'cache:invalidate',
      ({resources, audienceSize}) => {
        setTimeout(
          () => invalidateResources(queryClient, resources),
          getRefetchDelayMs(audienceSize),
        );
      },
    ),
    realtime.subscribeToEvent('visibility:change', () =>
      resetCachedUsers(queryClient),
    ),
    realtime.statusStore.subscribe(status => {
      // HTTP can work while the socket does not.
      if (status === 'connected' || status === 'unreachable') {
        void queryClient.invalidateQueries(undefined, {cancelRefetch: false});
      }
    }),
    discardUnobservedPages(queryClient),
  ];
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
