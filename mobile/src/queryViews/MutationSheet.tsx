import {useMutation} from '@tanstack/react-query';
import type {ComponentProps} from 'react';
import {getErrorMessage, isRetryableError} from '../services';
import {ConfirmSheet, useToast} from '../ui';

interface MutationSheetProps extends Omit<
  ComponentProps<typeof ConfirmSheet>,
  'onConfirm' | 'onClosed' | 'busy' | 'error'
> {
  onConfirm(): Promise<unknown>;
  successMessage?: string;
  /** Runs after a successful write, once the sheet has left the screen. Navigate here. */
  onCompleted?(): void;
}

/** Asks before one write. Closes when it succeeds, and stays open with the error when it fails. */
export function MutationSheet({
  confirmLabel,
  onConfirm,
  successMessage,
  onCompleted,
  ...sheetProps
}: MutationSheetProps) {
  const {showToast} = useToast();
  const {mutate, reset, error, isPending, isSuccess} = useMutation({
    mutationFn: () => onConfirm(),
    onSuccess() {
      sheetProps.onClose();
      if (successMessage) {
        showToast(successMessage);
      }
    },
  });

  function handleClosed() {
    if (isSuccess) {
      onCompleted?.();
    }
    reset();
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      confirmLabel={error && isRetryableError(error) ? 'Retry' : confirmLabel}
      busy={isPending}
      error={error && getErrorMessage(error)}
      onConfirm={() => mutate()}
      onClosed={handleClosed}
    />
  );
}
