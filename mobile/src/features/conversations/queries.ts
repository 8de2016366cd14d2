import {useInfiniteQuery, useQuery} from '@tanstack/react-query';
import {
  createPagedQueryOptions,
  useApiClient,
  usePageItems,
} from '../../services';

/** Every open conversation, including those of incoming requests. */
export function useConversationsQuery() {
  const apiClient = useApiClient();
  return useInfiniteQuery(
    createPagedQueryOptions(['conversations', 'list'], (cursor, options) =>
      apiClient.listConversations({query: {cursor}}, options),
    ),
  );
}

/** Falls back to the list's row, so that a listed conversation opens at once, and offline too. */
export function useConversationQuery(userId: string) {
  const apiClient = useApiClient();
  const listedConversation = usePageItems(useConversationsQuery().data).find(
    ({peer}) => peer.userId === userId,
  );
  const {data, dataUpdatedAt, error, refetch} = useQuery({
    queryKey: ['conversations', 'detail', userId],
    queryFn: ({signal}) =>
      apiClient.previewConversation({params: {userId}}, {signal}),
    refetchOnMount: 'always',
  });
  return {data: data ?? listedConversation, dataUpdatedAt, error, refetch};
}
