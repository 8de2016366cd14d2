import {hasErrorCode, type Resource} from '@samewhere/contract';
import {useInfiniteQuery, useMutation, useQuery} from '@tanstack/react-query';
import {createPagedQueryOptions, useApiClient} from '../../services';

const CONNECTION_RESOURCES: Resource[] = [
  'connections',
  'conversations',
  'explore',
  'profiles',
  'notifications',
  'badges',
];

const INCOMING_REQUESTS_KEY = ['connections', 'incoming'] as const;

/** Social requests that wait for the viewer's answer, newest first. Pages carry `totalCount`. */
export function useIncomingRequestsQuery() {
  const apiClient = useApiClient();
  return useInfiniteQuery(
    createPagedQueryOptions(INCOMING_REQUESTS_KEY, (cursor, options) =>
      apiClient.listConnections(
        {query: {filter: 'incoming_requests', cursor}},
        options,
      ),
    ),
  );
}

export const getConnectionKey = (connectionId: string) =>
  ['connections', 'detail', connectionId] as const;

export function useConnectionQuery(connectionId: string) {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: getConnectionKey(connectionId),
    queryFn: ({signal}) =>
      apiClient.getConnection({params: {connectionId}}, {signal}),
  });
}

/** The viewer's connections with one person: at most one for each mode. */
export function usePersonConnectionsQuery(userId: string) {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: ['connections', 'person', userId],
    queryFn: ({signal}) =>
      apiClient.listConnections({query: {userId}}, {signal}),
    select: page => page.items,
  });
}

export function useUnseenMatchesQuery(enabled: boolean) {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: ['connections', 'unseenMatches'],
    queryFn: ({signal}) =>
      apiClient.listConnections({query: {filter: 'unseen_matches'}}, {signal}),
    refetchOnMount: 'always',
    enabled,
  });
}

export function useMarkConnectionSeenMutation() {
  const apiClient = useApiClient();
  return useMutation({
    mutationFn: (connectionId: string) =>
      apiClient.markConnectionSeen({params: {connectionId}}),
    meta: {invalidatedResources: ['connections', 'notifications', 'badges']},
  });
}

export function useAnswerConnectionMutation() {
  const apiClient = useApiClient();
  return useMutation({
    mutationFn: ({
      connectionId,
      status,
    }: {
      connectionId: string;
      status: 'accepted' | 'declined';
    }) => apiClient.answerConnection({params: {connectionId}, body: {status}}),
    meta: {invalidatedResources: CONNECTION_RESOURCES},
  });
}

/** Unmatches, or withdraws a request. A connection that has ended already counts as success. */
export function useEndConnectionMutation() {
  const apiClient = useApiClient();
  return useMutation({
    mutationFn: (connectionId: string) =>
      apiClient
        .endConnection({params: {connectionId}})
        .catch((error: unknown) => {
          if (!hasErrorCode(error, 'not_found')) {
            throw error;
          }
        }),
    meta: {invalidatedResources: CONNECTION_RESOURCES},
  });
}
