import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {useApiClient} from '../../services';

const MAX_RESULT_COUNT = 8;
const RESULT_LIFETIME_MS = 5 * 60_000;

/** An empty `query` lists the cities with the most upcoming events. */
export function useCitySearchQuery(query: string) {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: ['cities', 'search', query],
    queryFn: async ({signal}) => {
      const page = await apiClient.searchCities(
        {query: {query, limit: MAX_RESULT_COUNT}},
        {signal},
      );
      return {query, cities: page.items};
    },
    placeholderData: keepPreviousData,
    gcTime: RESULT_LIFETIME_MS,
  });
}
