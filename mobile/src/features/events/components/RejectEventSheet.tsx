import {EVENT_LIMITS, eventRejectionSchema} from '@samewhere/contract';
import {useSchemaForm} from '../../../forms';
import {MutationErrorBanner} from '../../../queryViews';
import {BottomSheet, Button, TextField, type SheetProps} from '../../../ui';

interface RejectEventSheetProps extends SheetProps {
  eventTitle: string;
  isEdit: boolean;
  onReject(reason: string): Promise<unknown>;
}

export function RejectEventSheet({
  eventTitle,
  isEdit,
  onReject,
  ...sheetProps
}: RejectEventSheetProps) {
  const form = useSchemaForm({
    schema: eventRejectionSchema,
    initialValues: {reason: ''},
    messages: {reason: 'Tell the host what to change.'},
    onSubmit: ({reason}) => onReject(reason),
  });
  return (
    <BottomSheet
      {...sheetProps}
      overline={eventTitle}
      title={isEdit ? 'Reject these changes?' : 'Reject this event?'}
      subtitle={
        isEdit
          ? 'The approved version stays live.'
          : 'The host can fix it and submit it again.'
      }
      footer={
        <>
          <MutationErrorBanner
            error={form.submitError}
            onRetry={form.submitForm}
          />
          <Button
            label={isEdit ? 'Reject changes' : 'Reject event'}
            variant="destructive"
            busy={form.isSubmitting}
            onPress={form.submitForm}
          />
        </>
      }>
      <TextField
        label="Reason"
        hint="Seen by the host"
        placeholder="What needs to change?"
        multiline
        minLines={3}
        maxLength={EVENT_LIMITS.maxRejectReasonLength}
        {...form.getTextFieldProps('reason')}
      />
    </BottomSheet>
  );
}
