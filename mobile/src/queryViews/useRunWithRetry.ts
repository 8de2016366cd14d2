import {useCallback} from 'react';
import {getErrorMessage, isRetryableError} from '../services';
import {useToast} from '../ui';

/** Returns a function that runs a write and explains its failure in a toast, with Retry when repeating it can succeed. */
export function useRunWithRetry(
  describeError: (error: unknown) => string = getErrorMessage,
) {
  const {showToast} = useToast();
  return useCallback(
    function runWithRetry(runWrite: () => Promise<unknown>) {
      runWrite().catch((error: unknown) =>
        showToast(describeError(error), {
          tone: 'danger',
          action: isRetryableError(error)
            ? {label: 'Retry', onPress: () => runWithRetry(runWrite)}
            : undefined,
        }),
      );
    },
    [describeError, showToast],
  );
}
