import type {Mode, RomanticPreferencesInput} from '@samewhere/contract';
import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';
import {createPagedQueryOptions, useApiClient} from '../../services';
import type {CardPage, StackScope} from './stack/swipeLog';

const CARD_PAGE_SIZE = 20;
const PREFERENCES_KEY = ['profiles', 'romanticPreferences'] as const;

export const getCardsKey = (mode: Mode) => ['explore', 'cards', mode] as const;

export function useExploreCardsQuery(scope: StackScope, enabled: boolean) {
  const apiClient = useApiClient();
  const {mode, eventId, intent} = scope;
  return useInfiniteQuery({
    ...createPagedQueryOptions<CardPage>(
      [...getCardsKey(mode), scope],
      async (cursor, options) => ({
        requestedAtMs: Date.now(),
        ...(await apiClient.listExploreCards(
          {query: {mode, eventId, intent, cursor, limit: CARD_PAGE_SIZE}},
          options,
        )),
      }),
    ),
    enabled,
  });
}

export function useExploreSummaryQuery(scope: StackScope, enabled: boolean) {
  const apiClient = useApiClient();
  const {mode, eventId, intent} = scope;
  return useQuery({
    queryKey: ['explore', 'summary', scope],
    queryFn: ({signal}) =>
      apiClient.getExploreSummary({query: {mode, eventId, intent}}, {signal}),
    // The filter sheet lists the events while a changed filter loads.
    placeholderData: keepPreviousData,
    enabled,
  });
}

/** Also drops an emptied first page: only the first is persisted, and a refetch requests as many as are cached. */
function removeCard(data: InfiniteData<CardPage>, userId: string) {
  const pages = data.pages.map(page => ({
    ...page,
    items: page.items.filter(card => card.userId !== userId),
  }));
  return pages.length > 1 && pages[0]?.items.length === 0
    ? {pages: pages.slice(1), pageParams: [null, ...data.pageParams.slice(2)]}
    : {...data, pages};
}

/** Removes a person from every cached stack of `mode`, so that they do not return after a restart. */
export function removeCachedCard(
  queryClient: QueryClient,
  mode: Mode,
  userId: string,
) {
  const queries = queryClient.getQueriesData<InfiniteData<CardPage>>({
    queryKey: getCardsKey(mode),
  });
  for (const [queryKey, data] of queries) {
    // The remaining cards are as old as before.
    queryClient.setQueryData(queryKey, data && removeCard(data, userId), {
      updatedAt: queryClient.getQueryState(queryKey)?.dataUpdatedAt,
    });
  }
}

export function useProfileQuery(userId: string) {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: ['profiles', 'detail', userId],
    queryFn: ({signal}) => apiClient.getProfile({params: {userId}}, {signal}),
  });
}

export function useRomanticPreferencesQuery() {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: PREFERENCES_KEY,
    queryFn: ({signal}) => apiClient.getRomanticPreferences({}, {signal}),
  });
}

export function useSaveRomanticPreferencesMutation() {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: RomanticPreferencesInput) =>
      apiClient.saveRomanticPreferences({body}),
    onSuccess: preferences =>
      queryClient.setQueryData(PREFERENCES_KEY, preferences),
    meta: {invalidatedResources: ['explore']},
  });
}
