import {useInfiniteQuery, useMutation, useQuery} from '@tanstack/react-query';
import {createPagedQueryOptions, useApiClient} from '../../services';
import {BADGES_KEY} from './badgeCache';

export function useBadgesQuery() {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: BADGES_KEY,
    queryFn: ({signal}) => apiClient.getBadges({}, {signal}),
  });
}

export function useNotificationsQuery() {
  const apiClient = useApiClient();
  return useInfiniteQuery(
    createPagedQueryOptions(['notifications', 'list'], (cursor, options) =>
      apiClient.listNotifications({query: {cursor}}, options),
    ),
  );
}

/** Marks the given notifications as read, or all of them for `undefined`. */
export function useMarkNotificationsReadMutation() {
  const apiClient = useApiClient();
  return useMutation({
    mutationFn: (notificationIds: string[] | undefined) =>
      apiClient.markNotificationsRead({body: {notificationIds}}),
    meta: {invalidatedResources: ['notifications', 'badges']},
  });
}
