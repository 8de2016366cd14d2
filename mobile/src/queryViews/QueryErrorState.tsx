import {ApiError} from '@samewhere/contract';
import {getErrorMessage, isRetryableError, NetworkError} from '../services';
import {EmptyState} from '../ui';

/** Takes the place of content that could not be loaded. */
export function QueryErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry(): unknown;
}) {
  if (!isRetryableError(error)) {
    const reason = error instanceof ApiError ? error.details.reason : undefined;
    return (
      <EmptyState
        icon="eye-off-outline"
        tone="neutral"
        title={getErrorMessage(error)}
        message={reason && `Reason: ${reason}`}
      />
    );
  }
  const isOffline = error instanceof NetworkError;
  return (
    <EmptyState
      icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
      tone="warning"
      title={isOffline ? "You're offline" : "Couldn't load this"}
      message={
        isOffline
          ? 'Check your connection and try again.'
          : getErrorMessage(error)
      }
      action={{label: 'Try again', onPress: () => void onRetry()}}
    />
  );
}
