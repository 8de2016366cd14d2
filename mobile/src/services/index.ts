export type {ApiClient} from './api/apiClient';
export {getErrorCodeMessage, getErrorMessage} from './api/errorMessages';
export {NetworkError} from './api/NetworkError';
export {resetCachedUsers} from './query/cacheSync';
export {
  createPagedQueryOptions,
  removeRepeatedItems,
  usePageItems,
} from './query/pagedQuery';
export {invalidateResources, isRefetchPending} from './query/queryClient';
export {useFocusedUpdates, type UpdateOptions} from './query/useFocusedUpdates';
export type {RealtimeClient} from './realtimeClient';
export {useIsOnScreen, useIsOffline, useServerEvent} from './realtimeHooks';
export {
  useAccountSession,
  useApiClient,
  useSessionManager,
  useSessionState,
} from './session/SessionProvider';
export {readJsonItem} from './storage';
export {useDebouncedValue} from './useDebouncedValue';
export {useCurrentTime} from './useCurrentTime';
export {isRetryableError} from './api/isRetryableError';
export {
  ACCOUNT_KEY,
  useAccountQuery,
  useOwnCity,
  useOwnProfile,
} from './accountQuery';
export {useRequiredContext} from './useRequiredContext';
