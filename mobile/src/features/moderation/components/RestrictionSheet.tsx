import {
  restrictionReasonSchema,
  TRIBE_MODERATION_LIMITS,
  type MemberTarget,
} from '@samewhere/contract';
import type {ReactNode} from 'react';
import {z} from 'zod';
import {useSchemaForm} from '../../../forms';
import {getErrorMessage} from '../../../services';
import {ConfirmSheet, TextField, useToast, type SheetProps} from '../../../ui';

export interface MemberSheetProps extends SheetProps {
  tribeId: string;
  target: MemberTarget;
  displayName: string;
}

interface RestrictionSheetProps extends SheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  successMessage: string;
  destructive?: boolean;
  mutation: {error: Error | null; reset(): void};
  onSubmit(reason: string): Promise<void>;
  children: ReactNode;
}

const formSchema = z.object({reason: restrictionReasonSchema});

/** Confirms a timeout or ban, with an optional reason that the member will read. */
export function RestrictionSheet({
  successMessage,
  mutation,
  onSubmit,
  onClosed,
  children,
  ...sheetProps
}: RestrictionSheetProps) {
  const {showToast} = useToast();
  const form = useSchemaForm({
    schema: formSchema,
    initialValues: {reason: ''},
    async onSubmit({reason}) {
      await onSubmit(reason);
      sheetProps.onClose();
      showToast(successMessage);
    },
  });

  function resetSheet() {
    form.resetValues({reason: ''});
    mutation.reset();
    onClosed?.();
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      busy={form.isSubmitting}
      error={mutation.error && getErrorMessage(mutation.error)}
      onConfirm={form.submitForm}
      onClosed={resetSheet}>
      {children}
      <TextField
        {...form.getTextFieldProps('reason')}
        label="Reason"
        optional
        hint="They'll see this"
        placeholder="Say what went wrong"
        multiline
        maxLength={TRIBE_MODERATION_LIMITS.maxReasonLength}
      />
    </ConfirmSheet>
  );
}
