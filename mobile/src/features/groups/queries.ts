import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {useApiClient} from '../../services';

const getSmallGroupKey = (eventId: string) =>
  ['groups', 'detail', eventId] as const;

export function useSmallGroupQuery(eventId: string) {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: getSmallGroupKey(eventId),
    queryFn: ({signal}) =>
      apiClient.getSmallGroup({params: {eventId}}, {signal}),
    refetchOnMount: 'always',
  });
}

export function useSmallGroupMutation(
  routeName: 'requestSmallGroup' | 'leaveSmallGroup',
  eventId: string,
) {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => apiClient[routeName]({params: {eventId}}),
    onSuccess: group =>
      queryClient.setQueryData(getSmallGroupKey(eventId), group),
    meta: {invalidatedResources: ['groups', 'tribes', 'badges']},
  });
}
