import {getErrorMessage, isRetryableError} from '../services';
import {useToast} from '../ui';

/** Explains a failed write where a banner has no room, with Retry when repeating it can succeed. */
export function useErrorToast() {
  const {showToast} = useToast();
  return (error: unknown, onRetry: () => void) =>
    showToast(getErrorMessage(error), {
      tone: 'danger',
      action: isRetryableError(error)
        ? {label: 'Retry', onPress: onRetry}
        : undefined,
    });
}
