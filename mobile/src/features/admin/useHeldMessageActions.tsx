import {
  DEFAULT_SUSPENSION_REASONS,
  type EscalatedMessage,
  type HeldMessageResolution,
  type ReviewedUser,
} from '@samewhere/contract';
import {useSheetTarget, type ButtonProps} from '../../ui';
import {SuspendSheet} from './components/SuspendSheet';
import {canSuspendUser} from './reportText';
import {useAdminDecision, type AdminDecision} from './useAdminDecision';

interface SuspensionTarget {
  message: EscalatedMessage;
  author: ReviewedUser;
}

const SUCCESS_MESSAGES = {
  approve: 'Message approved',
  remove_content: 'Message removed',
  suspend_user: 'Account suspended',
};

function createDecision(
  {id: messageId}: EscalatedMessage,
  body: HeldMessageResolution,
): AdminDecision {
  return {
    key: `${messageId}:${body.action}`,
    sendRequest: apiClient =>
      apiClient.resolveHeldMessage({params: {messageId}, body}),
    successMessage: SUCCESS_MESSAGES[body.action],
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
        ...getButtonProps(createDecision(message, {action: 'approve'})),
      },
      {
        label: 'Remove',
        variant: 'destructive',
        ...getButtonProps(createDecision(message, {action: 'remove_content'})),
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
      onSuspend={({reason}) =>
        submitDecision(
          createDecision(target.message, {action: 'suspend_user', reason}),
        )
      }
    />
  );
  return {listActions, sheets};
}
