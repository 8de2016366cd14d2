import type {Conversation, Page} from '@samewhere/contract';
import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
} from '@tanstack/react-query';
import {createPagedQueryOptions, useApiClient} from '../../services';

const CONVERSATION_LIST_KEY = ['conversations', 'list'] as const;

/** Every open conversation, including those of incoming requests. */
export function useConversationsQuery() {
  const apiClient = useApiClient();
  return useInfiniteQuery(
    createPagedQueryOptions(CONVERSATION_LIST_KEY, (cursor, options) =>
      apiClient.listConversations({query: {cursor}}, options),
    ),
  );
}

/** Starts from the list's row, so that a listed conversation opens at once, and offline too. */
export function useConversationQuery(userId: string) {
  const apiClient = useApiClient();
  const listState = useQueryClient().getQueryState<
    InfiniteData<Page<Conversation>>
  >(CONVERSATION_LIST_KEY);
  return useQuery({
    queryKey: ['conversations', 'detail', userId],
    queryFn: ({signal}) =>
      apiClient.previewConversation({params: {userId}}, {signal}),
    initialData: () =>
      listState?.data?.pages
        .flatMap(page => page.items)
        .find(({peer}) => peer.userId === userId),
    initialDataUpdatedAt: listState?.dataUpdatedAt,
    refetchOnMount: 'always',
  });
}
