import type {
  CategoryId,
  DateRange,
  EventListItem,
  Intent,
  OwnEventsFilter,
  Page,
} from '@samewhere/contract';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';
import {createPagedQueryOptions, useApiClient} from '../../services';

export interface EventFilter {
  categoryIds: CategoryId[];
  dateRange: DateRange;
}

export interface AttendeeFilter {
  intent?: Intent;
  search: string;
}

export const getEventDetailKey = (eventId: string) =>
  ['events', 'detail', eventId] as const;

export function isEventFilterActive({categoryIds, dateRange}: EventFilter) {
  return categoryIds.length > 0 || dateRange !== 'any';
}

export function useEventListQuery(
  cityId: string,
  {categoryIds, dateRange}: EventFilter,
) {
  const apiClient = useApiClient();
  const query = {
    cityId,
    categoryIds: [...categoryIds].sort().join(','),
    dateRange,
  };
  // A kind of its own, so that filtered lists never push the start screen out of the stored cache.
  const kind = isEventFilterActive({categoryIds, dateRange})
    ? 'filteredList'
    : 'list';
  return useInfiniteQuery(
    createPagedQueryOptions(['events', kind, query], (cursor, options) =>
      apiClient.listEvents({query: {...query, cursor}}, options),
    ),
  );
}

export function useOwnEventsQuery(filter: OwnEventsFilter) {
  const apiClient = useApiClient();
  return useInfiniteQuery(
    createPagedQueryOptions(['events', 'ownList', filter], (cursor, options) =>
      apiClient.listOwnEvents({query: {filter, cursor}}, options),
    ),
  );
}

/** Returns the newest copy of the event in any cached list. */
function findListedEvent(queryClient: QueryClient, eventId: string) {
  return ['list', 'filteredList', 'ownList']
    .flatMap(kind =>
      queryClient.getQueriesData<InfiniteData<Page<EventListItem>>>({
        queryKey: ['events', kind],
      }),
    )
    .flatMap(([queryKey, data]) => {
      const event = data?.pages
        .flatMap(page => page.items)
        .find(item => item.id === eventId);
      const dataUpdatedAt =
        queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0;
      return event ? {data: {...event, intentCounts: null}, dataUpdatedAt} : [];
    })
    .sort((first, second) => second.dataUpdatedAt - first.dataUpdatedAt)[0];
}

export type EventQuery = ReturnType<typeof useEventQuery>;

/** Falls back to a list's copy, so that an event opens at once and offline. */
export function useEventQuery(eventId: string) {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const {data, dataUpdatedAt, error, refetch} = useQuery({
    queryKey: getEventDetailKey(eventId),
    queryFn: ({signal}) => apiClient.getEvent({params: {eventId}}, {signal}),
    refetchOnMount: 'always',
  });
  // Not `initialData`, which would return when a block resets the cache.
  const listedCopy = data ? undefined : findListedEvent(queryClient, eventId);
  return {data, dataUpdatedAt, error, refetch, ...listedCopy};
}

export function useAttendeesQuery(eventId: string, filter: AttendeeFilter) {
  const apiClient = useApiClient();
  const kind = filter.search ? 'attendeeSearch' : 'attendees';
  return useInfiniteQuery({
    ...createPagedQueryOptions(
      ['events', kind, eventId, filter],
      (cursor, options) =>
        apiClient.listAttendees(
          {params: {eventId}, query: {...filter, cursor}},
          options,
        ),
    ),
    placeholderData: keepPreviousData,
    // Other people's joins are not broadcast.
    refetchOnMount: 'always',
  });
}

export function usePendingEventsQuery() {
  const apiClient = useApiClient();
  return useInfiniteQuery(
    createPagedQueryOptions(['admin', 'events'], (cursor, options) =>
      apiClient.listPendingEvents({query: {cursor}}, options),
    ),
  );
}
