import type {ActionLogScope} from '@samewhere/contract';
import {useInfiniteQuery, useQuery} from '@tanstack/react-query';
import {
  createPagedQueryOptions,
  useAccountQuery,
  useApiClient,
} from '../../services';

export function useAdminQueueCountsQuery() {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: ['admin', 'counts'],
    queryFn: ({signal}) => apiClient.getAdminQueueCounts({}, {signal}),
    enabled: useAccountQuery().data?.role === 'admin',
  });
}

/** The number of items that wait for an admin; 0 while loading and for other users. */
export function useAdminQueueCount() {
  const {data: counts} = useAdminQueueCountsQuery();
  return counts ? counts.events + counts.reports + counts.heldMessages : 0;
}

export function useReportsQuery() {
  const apiClient = useApiClient();
  return useInfiniteQuery(
    createPagedQueryOptions(['admin', 'reports'], (cursor, options) =>
      apiClient.listReports({query: {cursor}}, options),
    ),
  );
}

export function useReportQuery(
  reportId: string,
  {enabled}: {enabled: boolean},
) {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: ['admin', 'report', reportId],
    queryFn: ({signal}) => apiClient.getReport({params: {reportId}}, {signal}),
    enabled,
  });
}

export function useEscalatedMessagesQuery() {
  const apiClient = useApiClient();
  return useInfiniteQuery(
    createPagedQueryOptions(['admin', 'heldMessages'], (cursor, options) =>
      apiClient.listEscalatedMessages({query: {cursor}}, options),
    ),
  );
}

export function useSuspensionsQuery() {
  const apiClient = useApiClient();
  return useInfiniteQuery(
    createPagedQueryOptions(['admin', 'suspensions'], (cursor, options) =>
      apiClient.listSuspensions({query: {cursor}}, options),
    ),
  );
}

export function useActionLogQuery(scope: ActionLogScope) {
  const apiClient = useApiClient();
  return useInfiniteQuery(
    createPagedQueryOptions(['admin', 'actionLog', scope], (cursor, options) =>
      apiClient.listLoggedActions({query: {scope, cursor}}, options),
    ),
  );
}
