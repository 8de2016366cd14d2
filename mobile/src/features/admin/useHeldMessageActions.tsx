import {
  DEFAULT_SUSPENSION_REASONS,
  hasErrorCode,
  type EscalatedMessage,
  type ReviewedUser,
} from '@samewhere/contract';
import type {ButtonProps} from '../../ui';
import {useSheetTarget} from '../safety/useSheetTarget';
import {SuspendSheet} from './components/SuspendSheet';
import {canSuspendUser} from './reportWording';
import {useAdminDecision, type AdminDecision} from './useAdminDecision';

interface SuspensionTarget {
  message: EscalatedMessage;
  author: ReviewedUser;
}

function createReview(
  {id, tribeId}: EscalatedMessage,
  decision: 'approve' | 'remove',
): AdminDecision {
  return {
    key: `${id}:${decision}`,
    sendRequest: apiClient =>
      apiClient.reviewTribeMessage({
        params: {tribeId, messageId: id},
        body: {decision},
      }),
    successMessage:
      decision === 'approve' ? 'Message approved' : 'Message removed',
  };
}

/** A step that has already been done, as on a retry, counts as a success. */
function ignoreAlreadyReviewed(error: unknown) {
  if (!hasErrorCode(error, 'already_reviewed')) {
    throw error;
  }
}

function createSuspension(
  {message, author: {userId}}: SuspensionTarget,
  reason: string,
): AdminDecision {
  return {
    key: `${message.id}:suspend`,
    async sendRequest(apiClient) {
      await apiClient
        .suspendUser({params: {userId}, body: {reason}})
        .catch(ignoreAlreadyReviewed);
      await createReview(message, 'remove')
        .sendRequest(apiClient)
        .catch(ignoreAlreadyReviewed);
    },
    successMessage: 'Account suspended',
  };
}

/** The decisions on a held message. Render `sheets` at screen level. */
export function useHeldMessageActions() {
  const {submitDecision, getButtonProps} = useAdminDecision();
  const {target, sheetProps, openSheet} = useSheetTarget<SuspensionTarget>();

  function listActions(message: EscalatedMessage) {
    const {author} = message;
    const actions: ButtonProps[] = [
      {
        label: 'Approve',
        variant: 'tonal',
        ...getButtonProps(createReview(message, 'approve')),
      },
      {
        label: 'Remove',
        variant: 'destructive',
        ...getButtonProps(createReview(message, 'remove')),
      },
    ];
    if (canSuspendUser(author)) {
      actions.push({
        label: 'Suspend',
        variant: 'destructive',
        onPress: () => openSheet({message, author}),
      });
    }
    return actions;
  }

  const sheets = target && (
    <SuspendSheet
      key={target.message.id}
      {...sheetProps}
      displayName={target.author.displayName}
      initialReason={DEFAULT_SUSPENSION_REASONS.other}
      onSuspend={({reason}) => submitDecision(createSuspension(target, reason))}
    />
  );
  return {listActions, sheets};
}
