import {
  REPORT_LIMITS,
  reportFormSchema,
  reportReasonSchema,
  type ReportReason,
  type ReportTarget,
  type ReportTargetType,
} from '@samewhere/contract';
import {useEffect, useEffectEvent, useRef} from 'react';
import {isolateBidi} from '../../../formatting';
import {useSchemaForm} from '../../../forms';
import {MutationErrorBanner} from '../../../queryViews';
import {
  Banner,
  BottomSheet,
  Button,
  GroupedCard,
  ListRow,
  TextField,
  useToast,
  type SheetProps,
} from '../../../ui';
import {useCreateReportMutation} from '../queries';
import {REPORT_REASONS} from '../reportReasons';

interface ReportSheetProps extends SheetProps, ReportTarget {
  /** The name of the person or of the message's author, the event's title or the tribe's name. */
  targetName: string;
}

const EMPTY_DRAFT: {reason: ReportReason | null; text: string} = {
  reason: null,
  text: '',
};

function getHeading(targetType: ReportTargetType, name: string) {
  return {
    user: {
      title: `Report ${name}`,
      subtitle:
        "They won't know who reported them. We see their profile and what you write here, never your private messages.",
    },
    tribe_message: {
      title: 'Report message',
      subtitle: `Neither ${name} nor the tribe's hosts will know who reported it.`,
    },
    event: {
      title: 'Report event',
      subtitle: `The host of ${name} won't know who reported it.`,
    },
    tribe: {
      title: 'Report tribe',
      subtitle: `Nobody in ${name} will know who reported it.`,
    },
  }[targetType];
}

function getReasonRowProps(reason: ReportReason) {
  const {label, description, icon} = REPORT_REASONS[reason];
  return {title: label, subtitle: description, icon};
}

/** Asks for a reason, then for details. The draft stays until it is sent or the sheet opens for another target. */
export function ReportSheet({
  targetType,
  targetId,
  targetName,
  ...sheetProps
}: ReportSheetProps) {
  const {showToast} = useToast();
  const createReport = useCreateReportMutation();
  const draftTargetIdRef = useRef<string | null>(targetId);
  const form = useSchemaForm({
    schema: reportFormSchema,
    initialValues: EMPTY_DRAFT,
    async onSubmit(values) {
      await createReport.mutateAsync({targetType, targetId, ...values});
      draftTargetIdRef.current = null;
      sheetProps.onClose();
      showToast("Report sent. Thanks, we'll review it.");
    },
  });
  const discardDraft = useEffectEvent(() => {
    form.resetValues(EMPTY_DRAFT);
    createReport.reset();
  });
  useEffect(() => {
    if (sheetProps.visible && draftTargetIdRef.current !== targetId) {
      draftTargetIdRef.current = targetId;
      discardDraft();
    }
  }, [sheetProps.visible, targetId]);

  const {reason} = form.values;
  const footer = reason && (
    <>
      <MutationErrorBanner
        error={createReport.error}
        onRetry={form.submitForm}
      />
      <Button
        label="Send report"
        busy={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );
  return (
    <BottomSheet
      {...sheetProps}
      {...getHeading(targetType, isolateBidi(targetName))}
      footer={footer}>
      {reason ? (
        <>
          <GroupedCard>
            <ListRow
              {...getReasonRowProps(reason)}
              tone="accent"
              value="Change"
              onPress={() => form.setValue('reason', null)}
            />
          </GroupedCard>
          <TextField
            label="What happened?"
            optional
            multiline
            minLines={3}
            maxLength={REPORT_LIMITS.maxTextLength}
            {...form.getTextFieldProps('text')}
          />
          <Banner
            tone="neutral"
            icon="phone-alert-outline"
            message="If someone is in danger, call your local emergency number first."
          />
        </>
      ) : (
        <GroupedCard role="group" aria-label="Reason">
          {reportReasonSchema.options.map(option => (
            <ListRow
              key={option}
              {...getReasonRowProps(option)}
              hasChevron
              onPress={() => form.setValue('reason', option)}
            />
          ))}
        </GroupedCard>
      )}
    </BottomSheet>
  );
}
