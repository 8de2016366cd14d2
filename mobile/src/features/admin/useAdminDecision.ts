import {useMutation} from '@tanstack/react-query';
import {useRunWithRetry} from '../../queryViews';
import {
  getErrorMessage,
  isRetryableError,
  useApiClient,
  type ApiClient,
} from '../../services';
import {useToast} from '../../ui';

export interface AdminDecision {
  /** Identifies the button that shows a spinner. */
  key: string;
  sendRequest: (apiClient: ApiClient) => Promise<void>;
  successMessage: string;
}

/** Sends an admin's decisions. `onDecided` runs after one has succeeded. */
export function useAdminDecision(onDecided?: () => void) {
  const apiClient = useApiClient();
  const {showToast} = useToast();
  const runWithRetry = useRunWithRetry();
  const mutation = useMutation({
    mutationFn: ({sendRequest}: AdminDecision) => sendRequest(apiClient),
    meta: {
      invalidatedResources: [
        'admin',
        'moderation',
        'events',
        'tribes',
        'profiles',
      ],
    },
  });

  /** Rejects only when a retry can succeed. A refusal is shown as a toast, because its item leaves the queue. */
  async function submitDecision(decision: AdminDecision) {
    try {
      await mutation.mutateAsync(decision);
      showToast(decision.successMessage);
      onDecided?.();
    } catch (error) {
      if (isRetryableError(error)) {
        throw error;
      }
      showToast(getErrorMessage(error), {tone: 'neutral'});
    }
  }

  return {
    submitDecision,
    hasSubmitted: mutation.isPending || mutation.isSuccess,
    getButtonProps: (decision: AdminDecision) => ({
      busy: mutation.isPending && mutation.variables.key === decision.key,
      onPress: () => runWithRetry(() => submitDecision(decision)),
    }),
  };
}
