import {
  MAX_PAGE_SIZE,
  type Page,
  type Resource,
  type Tribe,
  type TribeInput,
  type TribeListItem,
} from '@samewhere/contract';
import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';
import {useState} from 'react';
import {v4 as generateUuid} from 'uuid';
import {
  createPagedQueryOptions,
  removeRepeatedItems,
  useApiClient,
  useOwnCity,
  type UpdateOptions,
} from '../../services';

export const TRIBE_LIST_KEY = ['tribes', 'list'] as const;
export const getTribeKey = (tribeId: string) =>
  ['tribes', 'detail', tribeId] as const;

const MEMBERSHIP_RESOURCES: Resource[] = [
  'tribes',
  'badges',
  'notifications',
  'events',
  'groups',
];

/** Replaces one row of the viewer's cached list, and returns the new list. */
export function updateTribeListItem(
  queryClient: QueryClient,
  tribeId: string,
  getNextItem: (item: TribeListItem) => TribeListItem,
) {
  return queryClient.setQueryData<InfiniteData<Page<TribeListItem>>>(
    TRIBE_LIST_KEY,
    list =>
      list && {
        ...list,
        pages: list.pages.map(page => ({
          ...page,
          items: page.items.map(item =>
            item.id === tribeId ? getNextItem(item) : item,
          ),
        })),
      },
  );
}

/** Applies `changes` to the cached tribe and to its row in the viewer's list. */
export function updateCachedTribe(
  queryClient: QueryClient,
  tribeId: string,
  changes: Partial<Omit<Tribe, 'role'>>,
) {
  queryClient.setQueryData<Tribe>(
    getTribeKey(tribeId),
    tribe => tribe && {...tribe, ...changes},
  );
  updateTribeListItem(queryClient, tribeId, item => ({...item, ...changes}));
}

export function useTribeListQuery(updateOptions?: UpdateOptions) {
  const apiClient = useApiClient();
  return useInfiniteQuery({
    ...createPagedQueryOptions(TRIBE_LIST_KEY, (cursor, options) =>
      apiClient.listTribes({query: {cursor, limit: MAX_PAGE_SIZE}}, options),
    ),
    structuralSharing: removeRepeatedItems,
    ...updateOptions,
  });
}

export function useTribeQuery(tribeId: string) {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: getTribeKey(tribeId),
    queryFn: ({signal}) => apiClient.getTribe({params: {tribeId}}, {signal}),
    // The member count and the invite link change without a socket event.
    refetchOnMount: 'always',
  });
}

export function useTribeMembersQuery(tribeId: string, search = '') {
  const apiClient = useApiClient();
  const query = search.trim();
  return useInfiniteQuery({
    ...createPagedQueryOptions(
      ['tribes', 'members', tribeId, query],
      (cursor, options) =>
        apiClient.listTribeMembers(
          {params: {tribeId}, query: {query, cursor}},
          options,
        ),
    ),
    placeholderData: keepPreviousData,
    refetchOnMount: 'always',
  });
}

export function useDiscoverTribesQuery(search = '') {
  const apiClient = useApiClient();
  const cityId = useOwnCity().id;
  const query = search.trim();
  return useInfiniteQuery({
    ...createPagedQueryOptions(
      ['tribes', 'discover', cityId, query],
      (cursor, options) =>
        apiClient.discoverTribes({query: {query, cursor}}, options),
    ),
    structuralSharing: removeRepeatedItems,
    placeholderData: query ? keepPreviousData : undefined,
  });
}

export function useEventTribesQuery(eventId: string) {
  const apiClient = useApiClient();
  return useInfiniteQuery({
    ...createPagedQueryOptions(
      ['tribes', 'event', eventId],
      (cursor, options) =>
        apiClient.listEventTribes(
          {params: {eventId}, query: {cursor, limit: 5}},
          options,
        ),
    ),
    structuralSharing: removeRepeatedItems,
  });
}

export function useTribeInviteQuery(inviteCode: string) {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: ['tribes', 'invite', inviteCode],
    queryFn: ({signal}) =>
      apiClient.getTribeInvite({params: {inviteCode}}, {signal}),
    staleTime: 0,
  });
}

/** For a request that returns the tribe, which is cached so that the next screen opens without loading. */
function useTribeMutation<Variables = void>(
  mutationFn: (variables: Variables) => Promise<Tribe>,
  invalidatedResources: Resource[] = ['tribes'],
) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: tribe =>
      void queryClient.setQueryData(getTribeKey(tribe.id), tribe),
    meta: {invalidatedResources},
  });
}

/** Edits the tribe with `tribeId`, or creates one however often the request is repeated. */
export function useSaveTribeMutation(tribeId?: string) {
  const apiClient = useApiClient();
  const [clientTribeId] = useState(() => generateUuid());
  return useTribeMutation((body: TribeInput) =>
    tribeId
      ? apiClient.updateTribe({params: {tribeId}, body})
      : apiClient.createTribe({body: {...body, clientTribeId}}),
  );
}

export function useJoinTribeMutation() {
  const apiClient = useApiClient();
  return useTribeMutation(
    ({tribeId, inviteCode}: {tribeId: string; inviteCode?: string}) =>
      apiClient.joinTribe({params: {tribeId}, body: {inviteCode}}),
    MEMBERSHIP_RESOURCES,
  );
}

export function useResetInviteMutation(tribeId: string) {
  const apiClient = useApiClient();
  return useTribeMutation(() =>
    apiClient.resetTribeInvite({params: {tribeId}}),
  );
}

export function useLeaveTribeMutation(tribeId: string) {
  const apiClient = useApiClient();
  return useMutation({
    mutationFn: () => apiClient.leaveTribe({params: {tribeId}}),
    meta: {invalidatedResources: MEMBERSHIP_RESOURCES},
  });
}

export function useCloseTribeMutation(tribeId: string) {
  const apiClient = useApiClient();
  return useMutation({
    mutationFn: () => apiClient.closeTribe({params: {tribeId}}),
    meta: {invalidatedResources: ['tribes']},
  });
}

export function useMuteTribeMutation(tribeId: string) {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    scope: {id: `mute:${tribeId}`},
    mutationFn: (muted: boolean) =>
      apiClient.updateTribeMembership({params: {tribeId}, body: {muted}}),
    onSuccess: (_response, muted) =>
      updateCachedTribe(queryClient, tribeId, {muted}),
    meta: {invalidatedResources: ['tribes', 'badges', 'notifications']},
  });
}
