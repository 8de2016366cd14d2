import {
  resolveActiveMode,
  type Account,
  type OwnProfile,
  type ProfileInput,
  type ProfileSettings,
  type Resource,
} from '@samewhere/contract';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';
import {ACCOUNT_KEY, invalidateResources, useApiClient} from '../../services';

/** The latest profile that the server is known to hold. */
interface ServerState {
  profile?: OwnProfile | null;
}

const SETTINGS_MUTATION_KEY = ['profileSettings'];

function setCachedProfile(queryClient: QueryClient, profile: OwnProfile) {
  queryClient.setQueryData<Account>(
    ACCOUNT_KEY,
    account => account && {...account, profile},
  );
}

function applyModeSettings(
  profile: OwnProfile,
  settings: ProfileSettings,
): OwnProfile {
  const modes = {...profile.modes, ...settings.modes};
  return {
    ...profile,
    modes,
    activeMode: resolveActiveMode(
      modes,
      settings.activeMode ?? profile.activeMode,
    ),
  };
}

function listAffectedResources({cityId, modes}: ProfileSettings): Resource[] {
  if (cityId) {
    return ['events', 'explore', 'tribes'];
  }
  return modes ? ['explore', 'connections', 'conversations', 'profiles'] : [];
}

/**
 * Modes change on screen at once and revert on failure. The city changes only on success,
 * because the server fills the city's lists from the stored profile.
 */
export function useUpdateProfileSettingsMutation() {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const isLastMutation = () =>
    queryClient.isMutating({mutationKey: SETTINGS_MUTATION_KEY}) === 1;

  return useMutation({
    mutationKey: SETTINGS_MUTATION_KEY,
    // Quick toggles reach the server in order.
    scope: {id: 'profileSettings'},
    mutationFn: (body: ProfileSettings) =>
      apiClient.updateProfileSettings({body}),
    async onMutate(settings) {
      await queryClient.cancelQueries({queryKey: ACCOUNT_KEY, exact: true});
      const previousProfile =
        queryClient.getQueryData<Account>(ACCOUNT_KEY)?.profile;
      if (previousProfile) {
        setCachedProfile(
          queryClient,
          applyModeSettings(previousProfile, settings),
        );
      }
      // Overlapping mutations share the first one's record, since the cache already holds unconfirmed changes.
      const [firstMutation] = queryClient
        .getMutationCache()
        .findAll({mutationKey: SETTINGS_MUTATION_KEY, status: 'pending'});
      return (
        (firstMutation?.state.context as ServerState | undefined) ?? {
          profile: previousProfile,
        }
      );
    },
    onSettled(profile, _error, settings, serverState: ServerState = {}) {
      serverState.profile = profile ?? serverState.profile;
      if (serverState.profile && isLastMutation()) {
        setCachedProfile(queryClient, serverState.profile);
      }
      invalidateResources(
        queryClient,
        profile ? listAffectedResources(settings) : ['account'],
      );
    },
  });
}

export function useSaveProfileMutation() {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: ProfileInput) => apiClient.saveProfile({body}),
    async onSuccess(profile) {
      await queryClient.cancelQueries({queryKey: ACCOUNT_KEY, exact: true});
      setCachedProfile(queryClient, profile);
    },
    meta: {invalidatedResources: ['profiles', 'events', 'tribes']},
  });
}

export function useServerInfoQuery() {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: ['system', 'info'],
    queryFn: ({signal}) => apiClient.getServerInfo({}, {signal}),
  });
}
