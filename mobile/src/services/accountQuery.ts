import type {Account, OwnProfile} from '@samewhere/contract';
import {useQuery} from '@tanstack/react-query';
import {useApiClient} from './session/SessionProvider';

export const ACCOUNT_KEY = ['account'] as const;

export function useAccountQuery<Selection = Account>(
  select?: (account: Account) => Selection,
) {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: ACCOUNT_KEY,
    queryFn: ({signal}) => apiClient.getAccount({}, {signal}),
    select,
    // Many components read the account; connecting and returning to the foreground refresh it.
    refetchOnMount: query => query.state.isInvalidated,
  });
}

function useProfileSelection<Selection>(
  select: (profile: OwnProfile) => Selection,
) {
  const {data} = useAccountQuery(({profile}) => profile && select(profile));
  if (!data) {
    throw new Error(
      'useProfileSelection requires an account that has a profile',
    );
  }
  return data;
}

/** The signed-in user's profile, on screens that follow onboarding. */
export const useOwnProfile = () => useProfileSelection(profile => profile);

/** Does not render again when another field of the profile changes. */
export const useOwnCity = () => useProfileSelection(({city}) => city);
