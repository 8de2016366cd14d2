import type {
  BanInput,
  PostingRulesInput,
  ReviewDecision,
  ReviewKind,
  TimeoutInput,
  TribeRole,
} from '@samewhere/contract';
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {
  createPagedQueryOptions,
  useApiClient,
  type ApiClient,
} from '../../services';

// An admin who is not a moderator of the tribe gets no socket event for it.
const ALWAYS_STALE = {staleTime: 0};

const getPostingRulesKey = (tribeId: string) =>
  ['moderation', 'postingRules', tribeId] as const;

export function useReviewQueueQuery(tribeId: string, kind: ReviewKind) {
  const apiClient = useApiClient();
  return useInfiniteQuery({
    ...createPagedQueryOptions(
      ['moderation', 'queue', tribeId, kind],
      (cursor, options) =>
        apiClient.listReviewQueue(
          {params: {tribeId}, query: {kind, cursor}},
          options,
        ),
    ),
    ...ALWAYS_STALE,
  });
}

export function useRestrictionsQuery(tribeId: string) {
  const apiClient = useApiClient();
  return useInfiniteQuery({
    ...createPagedQueryOptions(
      ['moderation', 'restrictions', tribeId],
      (cursor, options) =>
        apiClient.listTribeRestrictions(
          {params: {tribeId}, query: {cursor}},
          options,
        ),
    ),
    ...ALWAYS_STALE,
  });
}

export function useTribeActionsQuery(tribeId: string) {
  const apiClient = useApiClient();
  return useInfiniteQuery({
    ...createPagedQueryOptions(
      ['moderation', 'actions', tribeId],
      (cursor, options) =>
        apiClient.listTribeActions(
          {params: {tribeId}, query: {cursor}},
          options,
        ),
    ),
    ...ALWAYS_STALE,
  });
}

export function usePostingRulesQuery(tribeId: string) {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: getPostingRulesKey(tribeId),
    queryFn: ({signal}) =>
      apiClient.getPostingRules({params: {tribeId}}, {signal}),
    ...ALWAYS_STALE,
  });
}

export function useUpdatePostingRulesMutation(tribeId: string) {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    scope: {id: `postingRules:${tribeId}`},
    mutationFn: (body: PostingRulesInput) =>
      apiClient.updatePostingRules({params: {tribeId}, body}),
    onSuccess: rules =>
      void queryClient.setQueryData(getPostingRulesKey(tribeId), rules),
    meta: {invalidatedResources: ['tribes']},
  });
}

function useModerationMutation<Variables = void>(
  sendRequest: (apiClient: ApiClient, variables: Variables) => Promise<void>,
) {
  const apiClient = useApiClient();
  return useMutation({
    mutationFn: (variables: Variables) => sendRequest(apiClient, variables),
    meta: {invalidatedResources: ['moderation', 'tribes', 'admin']},
  });
}

export function useBanMemberMutation(tribeId: string) {
  return useModerationMutation((apiClient, body: BanInput) =>
    apiClient.banTribeMember({params: {tribeId}, body}),
  );
}

export function useTimeOutMemberMutation(tribeId: string) {
  return useModerationMutation((apiClient, body: TimeoutInput) =>
    apiClient.timeOutTribeMember({params: {tribeId}, body}),
  );
}

export function useLiftRestrictionMutation(tribeId: string) {
  return useModerationMutation((apiClient, restrictionId: string) =>
    apiClient.liftTribeRestriction({params: {tribeId, restrictionId}}),
  );
}

export function useSetMemberRoleMutation(tribeId: string, userId: string) {
  return useModerationMutation((apiClient, role: TribeRole) =>
    apiClient.setTribeMemberRole({params: {tribeId, userId}, body: {role}}),
  );
}

export function useDemoteHiddenModeratorsMutation(tribeId: string) {
  return useModerationMutation(apiClient =>
    apiClient.demoteHiddenModerators({params: {tribeId}}),
  );
}

export function useReviewMessageMutation(tribeId: string, messageId: string) {
  return useModerationMutation((apiClient, decision: ReviewDecision) =>
    apiClient.reviewTribeMessage({
      params: {tribeId, messageId},
      body: {decision},
    }),
  );
}
