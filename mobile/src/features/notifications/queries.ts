import {useQuery} from '@tanstack/react-query';
import {useApiClient} from '../../services';

export const BADGES_KEY = ['badges'] as const;

export function useBadgesQuery() {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: BADGES_KEY,
    queryFn: ({signal}) => apiClient.getBadges({}, {signal}),
  });
}
