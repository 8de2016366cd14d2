import {useMutation} from '@tanstack/react-query';
import {getErrorMessage} from '../../../services';
import {ConfirmSheet, type SheetProps} from '../../../ui';

interface DecisionSheetProps extends Omit<SheetProps, 'onClosed'> {
  title: string;
  message: string;
  confirmLabel: string;
  destructive?: boolean;
  onConfirm: () => Promise<void>;
}

/** Confirms a decision. Closes when `onConfirm` resolves, and offers Retry when it rejects. */
export function DecisionSheet({
  confirmLabel,
  onConfirm,
  ...sheetProps
}: DecisionSheetProps) {
  const confirmation = useMutation({
    mutationFn: onConfirm,
    onSuccess: () => sheetProps.onClose(),
  });
  return (
    <ConfirmSheet
      {...sheetProps}
      confirmLabel={confirmation.error ? 'Retry' : confirmLabel}
      cancelLabel="Not now"
      busy={confirmation.isPending}
      error={confirmation.error && getErrorMessage(confirmation.error)}
      onConfirm={() => confirmation.mutate()}
      onClosed={confirmation.reset}
    />
  );
}
