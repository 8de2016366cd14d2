import type {ReportInput} from '@samewhere/contract';
import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';
import {
  createPagedQueryOptions,
  resetCachedUsers,
  useApiClient,
} from '../../services';

/** The people whom the viewer has blocked. Pages carry `totalCount`. */
export function useBlocksQuery() {
  const apiClient = useApiClient();
  return useInfiniteQuery(
    createPagedQueryOptions(['blocks', 'list'], (cursor, options) =>
      apiClient.listBlocks({query: {cursor}}, options),
    ),
  );
}

export function useBlockMutation(operation: 'blockUser' | 'unblockUser') {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (userId: string) => apiClient[operation]({params: {userId}}),
    onSuccess() {
      // `visibility:change` does the same, but only while the socket is connected.
      resetCachedUsers(queryClient);
    },
  });
}

export function useCreateReportMutation() {
  const apiClient = useApiClient();
  return useMutation({
    mutationFn: (body: ReportInput) => apiClient.createReport({body}),
  });
}
