import {
  MAX_SUSPENSION_REASON_LENGTH,
  suspensionInputSchema,
} from '@samewhere/contract';
import {useState} from 'react';
import {isolateBidi} from '../../../formatting';
import {useSchemaForm} from '../../../forms';
import {MutationErrorBanner} from '../../../queryViews';
import {
  BottomSheet,
  Button,
  GroupedCard,
  SwitchRow,
  TextField,
  type SheetProps,
} from '../../../ui';

interface SuspendSheetProps extends SheetProps {
  displayName: string;
  initialReason: string;
  /** Offers to remove the content too. Without it, the content is a message, which is always removed. */
  removalLabel?: string;
  onSuspend: (options: {
    reason: string;
    removeContent: boolean;
  }) => Promise<void>;
}

export function SuspendSheet({
  displayName,
  initialReason,
  removalLabel,
  onSuspend,
  ...sheetProps
}: SuspendSheetProps) {
  const [removeContent, setRemoveContent] = useState(false);
  const form = useSchemaForm({
    schema: suspensionInputSchema,
    initialValues: {reason: initialReason},
    messages: {reason: 'Tell them why.'},
    onSubmit: ({reason}) =>
      onSuspend({reason, removeContent}).then(sheetProps.onClose),
  });
  const footer = (
    <>
      <MutationErrorBanner error={form.submitError} onRetry={form.submitForm} />
      <Button
        label="Suspend account"
        variant="destructive"
        busy={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );
  return (
    <BottomSheet
      {...sheetProps}
      title={`Suspend ${isolateBidi(displayName)}?`}
      subtitle={`They're locked out at once and hidden from everyone until an admin lifts it. Tribes they own pass to another member.${removalLabel ? '' : ' The message is removed.'}`}
      footer={footer}>
      <TextField
        label="Reason"
        hint="They'll see this"
        multiline
        minLines={2}
        maxLength={MAX_SUSPENSION_REASON_LENGTH}
        {...form.getTextFieldProps('reason')}
      />
      {removalLabel ? (
        <GroupedCard>
          <SwitchRow
            icon="delete-outline"
            title={`Also ${removalLabel.toLowerCase()}`}
            value={removeContent}
            onValueChange={setRemoveContent}
          />
        </GroupedCard>
      ) : null}
    </BottomSheet>
  );
}
