import type {Connection, Mode} from '@samewhere/contract';
import {useMutation, useQueryClient} from '@tanstack/react-query';
import {useReducer} from 'react';
import {
  getErrorMessage,
  invalidateResources,
  isRetryableError,
  useApiClient,
  useServerEvent,
  type ApiClient,
} from '../../../services';
import {useToast} from '../../../ui';
import {getCardsKey, removeCachedCard} from '../queries';
import {reduceSwipeLog, type Swipe} from './swipeLog';

export type SwipeLogController = ReturnType<typeof useSwipeLog>;

// One request at a time, so that an Undo cannot overtake its Skip.
const SWIPE_SCOPE = {id: 'swipes'};

async function saveSwipe(
  apiClient: ApiClient,
  {action, card: {userId}, scope: {mode}}: Swipe,
) {
  if (action === 'connect') {
    return apiClient.createConnection({body: {userId, mode}});
  }
  const routeName = action === 'skip' ? 'createSkip' : 'deleteSkip';
  await apiClient[routeName]({params: {userId}, query: {mode}});
  return null;
}

/** Applies swipes on screen at once and saves them in the background. A failed one waits for `retryFailures`. */
export function useSwipeLog(onConnected: (connection: Connection) => void) {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const {showToast} = useToast();
  const [log, dispatch] = useReducer(reduceSwipeLog, []);
  useServerEvent('visibility:change', () =>
    dispatch({type: 'visibilityChanged'}),
  );

  const {mutate} = useMutation({
    scope: SWIPE_SCOPE,
    mutationFn: (swipe: Swipe) => saveSwipe(apiClient, swipe),
    onSuccess(connection, swipe) {
      const {mode} = swipe.scope;
      dispatch({type: 'saved', swipe, savedAtMs: Date.now()});
      if (swipe.action === 'undo') {
        void queryClient.invalidateQueries({queryKey: getCardsKey(mode)});
      }
      swipe.onSaved?.();
      if (connection) {
        invalidateResources(queryClient, ['connections']);
        onConnected(connection);
      }
    },
    onError(error, swipe) {
      if (isRetryableError(error)) {
        dispatch({type: 'failed', swipe, error});
        return;
      }
      removeCachedCard(queryClient, swipe.scope.mode, swipe.card.userId);
      dispatch({type: 'refused', swipe});
      invalidateResources(queryClient, ['account', 'explore']);
      showToast(getErrorMessage(error), {tone: 'danger'});
    },
  });

  const clearSkipsMutation = useMutation({
    scope: SWIPE_SCOPE,
    mutationFn: (mode: Mode) => apiClient.deleteAllSkips({query: {mode}}),
    async onSuccess(_response, mode) {
      dispatch({type: 'skipsCleared', mode});
      await queryClient.resetQueries({queryKey: getCardsKey(mode)});
    },
  });

  function startSwipe(swipe: Swipe) {
    dispatch({type: 'started', swipe});
    // The next card is drawn before the request is built.
    setTimeout(() => mutate(swipe));
  }

  const failures = log.filter(entry => entry.error);
  return {
    log,
    failures,
    startSwipe,
    retryFailures: () => failures.forEach(({swipe}) => startSwipe(swipe)),
    clearSkipsMutation,
  };
}
