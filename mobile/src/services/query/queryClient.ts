import type {Resource} from '@samewhere/contract';
import {MutationCache, QueryClient} from '@tanstack/react-query';
import type {RealtimeClient} from '../realtimeClient';

declare module '@tanstack/react-query' {
  interface Register {
    queryKey: readonly [Resource, ...unknown[]];
    mutationMeta: {
      /** Refetched after the mutation settles; a refusal usually means that the cache was out of date. */
      invalidatedResources?: Resource[];
    };
  }
}

// Below the 24.8 days that a timer can hold.
export const CACHE_LIFETIME_MS = 14 * 24 * 60 * 60_000;
const STALE_TIME_MS = 30_000;

export function invalidateResources(
  queryClient: QueryClient,
  resources: readonly Resource[],
) {
  for (const resource of resources) {
    const filter = {queryKey: [resource] as const};
    // Invalidation alone reuses a first fetch in flight, whose response may predate the change.
    void queryClient
      .cancelQueries({...filter, type: 'active'})
      .then(() => queryClient.invalidateQueries(filter));
  }
}

/** Every connection attempt ends in a refetch, which would repeat any request sent during it. */
export const isRefetchPending = (realtime?: RealtimeClient) =>
  realtime?.statusStore.getState() === 'connecting';

export function createQueryClient(realtime?: RealtimeClient) {
  const queryClient: QueryClient = new QueryClient({
    mutationCache: new MutationCache({
      onSettled: (_data, _error, _variables, _result, {meta}) =>
        invalidateResources(queryClient, meta?.invalidatedResources ?? []),
    }),
    // With `always`, a request fails and offers Retry instead of pausing. The API client retries 5xx responses.
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnReconnect: true,
        // A `static` query is fetched only when it has no data or `refetch` is called.
        staleTime: () =>
          isRefetchPending(realtime) ? 'static' : STALE_TIME_MS,
        gcTime: CACHE_LIFETIME_MS,
      },
      mutations: {networkMode: 'always'},
    },
  });
  return queryClient;
}
