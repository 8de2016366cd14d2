import type {UseMutationResult} from '@tanstack/react-query';
import type {ComponentProps} from 'react';
import {getErrorMessage} from '../../../services';
import {ConfirmSheet, useToast} from '../../../ui';

interface MutationSheetProps<Variables> extends Omit<
  ComponentProps<typeof ConfirmSheet>,
  'onConfirm' | 'onClosed' | 'busy' | 'error'
> {
  mutation: Pick<
    UseMutationResult,
    'error' | 'isPending' | 'isSuccess' | 'reset'
  > & {
    mutate(variables: Variables, options: {onSuccess(): void}): void;
  };
  variables: Variables;
  successMessage: string;
  /** Runs after a successful write, once the sheet has left the screen. */
  onCompleted?(): void;
}

/** Asks before one write, and stays open with the error when it fails. */
export function MutationSheet<Variables>({
  mutation,
  variables,
  successMessage,
  onCompleted,
  ...sheetProps
}: MutationSheetProps<Variables>) {
  const {showToast} = useToast();

  function handleSuccess() {
    sheetProps.onClose();
    showToast(successMessage);
  }

  function handleClosed() {
    if (mutation.isSuccess) {
      onCompleted?.();
    }
    mutation.reset();
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      busy={mutation.isPending}
      error={mutation.error && getErrorMessage(mutation.error)}
      onConfirm={() => mutation.mutate(variables, {onSuccess: handleSuccess})}
      onClosed={handleClosed}
    />
  );
}
