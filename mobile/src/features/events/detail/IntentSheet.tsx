import {
  attendanceInputSchema,
  EVENT_LIMITS,
  INTENTS,
  type EventDetails,
  type Intent,
} from '@samewhere/contract';
import {formatInteger} from '../../../formatting';
import {useSchemaForm} from '../../../forms';
import {MutationErrorBanner} from '../../../queryViews';
import {INTENT_DESCRIPTORS} from '../../../theme';
import {
  BottomSheet,
  Button,
  FieldError,
  OptionCard,
  RadioGroup,
  TextField,
  type SheetProps,
} from '../../../ui';
import {GROUP_SIZE_RANGE} from '../../groups/groupText';
import {useJoinEventMutation} from '../mutations';

/** What an option says when nobody, one other person, or several other people have chosen it. */
const SUBTITLES_BY_INTENT: Record<
  Intent,
  {zero: string; one?: string; many?: string}
> = {
  friends: {
    zero: 'Meet people who are up for a chat',
    one: 'person is up for a chat',
    many: 'people are up for a chat',
  },
  activity_partners: {
    zero: 'Find someone to go with',
    one: 'wants someone to go with',
    many: 'want someone to go with',
  },
  group: {zero: `We'll place you in a group of ${GROUP_SIZE_RANGE}`},
  explore: {
    zero: 'Swap tips with other first-timers',
    one: 'is trying this out too',
    many: 'are trying this out too',
  },
};

function describeIntent(
  {intentCounts, viewerAttendance}: EventDetails,
  intent: Intent,
) {
  const otherCount =
    (intentCounts?.[intent] ?? 0) -
    (viewerAttendance?.intent === intent ? 1 : 0);
  const {zero, one, many} = SUBTITLES_BY_INTENT[intent];
  const phrase = otherCount === 1 ? one : many;
  return otherCount > 0 && phrase
    ? `${formatInteger(otherCount)} ${phrase}`
    : zero;
}

function getSubmitLabel({viewerAttendance, viewerTribeStatus}: EventDetails) {
  if (viewerAttendance) {
    return 'Save';
  }
  return viewerTribeStatus === 'not_member'
    ? 'Join event and tribe'
    : 'Join event';
}

/** Joins the event, or changes the viewer's intent and note. */
export function IntentSheet({
  event,
  ...sheetProps
}: SheetProps & {event: EventDetails}) {
  const mutation = useJoinEventMutation(event.id);
  const form = useSchemaForm({
    schema: attendanceInputSchema,
    initialValues: {
      intent: event.viewerAttendance?.intent ?? null,
      note: event.viewerAttendance?.note ?? '',
    },
    messages: {intent: "Choose why you're going."},
    onSubmit: attendance =>
      mutation.mutateAsync(attendance).then(sheetProps.onClose),
  });
  return (
    <BottomSheet
      {...sheetProps}
      overline={event.title}
      title="Why are you going?"
      titleVariant="title1"
      subtitle="You'll see people with the same reason first."
      footer={
        <>
          <FieldError message={form.getFieldError('intent')} />
          <MutationErrorBanner
            error={form.submitError}
            onRetry={form.submitForm}
          />
          <Button
            label={getSubmitLabel(event)}
            busy={form.isSubmitting}
            onPress={form.submitForm}
          />
        </>
      }>
      <RadioGroup label="Reason">
        {INTENTS.map(intent => (
          <OptionCard
            key={intent}
            title={INTENT_DESCRIPTORS[intent].optionLabel}
            subtitle={describeIntent(event, intent)}
            icon={INTENT_DESCRIPTORS[intent].icon}
            tone={intent}
            selected={form.values.intent === intent}
            onPress={() => form.setValue('intent', intent)}
          />
        ))}
      </RadioGroup>

      <TextField
        label="Add a note"
        optional
        hint="Seen by people going"
        placeholder="Coming solo? Looking forward to something?"
        multiline
        maxLength={EVENT_LIMITS.maxNoteLength}
        {...form.getTextFieldProps('note')}
      />
    </BottomSheet>
  );
}
