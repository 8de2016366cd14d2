import type {ReactNode} from 'react';
import {Button} from '../buttons/Button';
import {Banner} from '../feedback/Banner';
import {BottomSheet, type SheetProps} from './BottomSheet';

interface ConfirmSheetProps extends SheetProps {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** Does not close the sheet: set `visible` to false once the write succeeds. */
  onConfirm: () => void;
  destructive?: boolean;
  busy?: boolean;
  /** Why the last attempt failed; the confirm button retries. */
  error?: string | null;
  children?: ReactNode;
}

/** A question with a confirm and a cancel button, used instead of Alert.alert. */
export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  destructive,
  busy,
  error,
  ...sheetProps
}: ConfirmSheetProps) {
  const footer = (
    <>
      {error ? <Banner tone="danger" message={error} /> : null}
      <Button
        label={confirmLabel}
        variant={destructive ? 'destructive' : 'primary'}
        busy={busy}
        onPress={onConfirm}
      />
      <Button
        label={cancelLabel}
        variant="secondary"
        onPress={sheetProps.onClose}
      />
    </>
  );
  return <BottomSheet {...sheetProps} subtitle={message} footer={footer} />;
}
