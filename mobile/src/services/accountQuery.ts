import {useQuery} from '@tanstack/react-query';
import {useApiClient} from './session/SessionProvider';

export const ACCOUNT_KEY = ['account'] as const;

export function useAccountQuery() {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: ACCOUNT_KEY,
    queryFn: ({signal}) => apiClient.getAccount({}, {signal}),
    // Many components read the account; connecting and returning to the foreground refresh it.
    refetchOnMount: query => query.state.isInvalidated,
  });
}

/** The signed-in user's profile, on screens that follow onboarding. */
export function useOwnProfile() {
  const profile = useAccountQuery().data?.profile;
  if (!profile) {
    throw new Error('useOwnProfile requires an account that has a profile');
  }
  return profile;
}
