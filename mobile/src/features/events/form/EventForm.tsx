import type {EventDetails} from '@samewhere/contract';
import {formatCount} from '../../../formatting';
import {DoubleTapGuard} from '../../../forms';
import {useAppNavigation} from '../../../navigation/types';
import {MutationErrorBanner} from '../../../queryViews';
import {
  Banner,
  Button,
  FieldError,
  FormProgress,
  FormScreen,
  NavigationBar,
} from '../../../ui';
import {RejectionBanner} from '../components/RejectionBanner';
import {BasicsStep} from './BasicsStep';
import {KeepDraftSheet} from './KeepDraftSheet';
import {LogisticsStep} from './LogisticsStep';
import {ReviewStep} from './ReviewStep';
import {FORM_STEPS, useEventForm, type EventFormOptions} from './useEventForm';
import {useFormExit} from './useFormExit';

const STEP_NAMES = FORM_STEPS.map(step => step.name);
const INPUT_STEPS = [
  {Component: BasicsStep, buttonLabel: 'Next: when and where'},
  {Component: LogisticsStep, buttonLabel: 'Next: review'},
];

function getSubmitLabel(event: EventDetails | undefined) {
  if (!event) {
    return 'Submit for review';
  }
  return event.status === 'rejected' ? 'Resubmit for review' : 'Save changes';
}

export function EventForm({
  event,
  restoredDraft,
  onStartOver,
}: EventFormOptions & {onStartOver: () => void}) {
  const navigation = useAppNavigation();
  const state = useEventForm({event, restoredDraft});
  const {isConfirming, cancelExit, confirmExit} = useFormExit(
    state,
    event !== undefined,
  );
  const {form, stepIndex, invalidFieldCount, uploadMessage, submitStep} = state;
  const {Component: Step, buttonLabel} = INPUT_STEPS[stepIndex] ?? {
    Component: ReviewStep,
    buttonLabel: getSubmitLabel(event),
  };
  const isFirstStep = stepIndex === 0;

  function discardAndExit() {
    void state.deleteDraft();
    confirmExit();
  }

  return (
    <DoubleTapGuard contentKey={stepIndex} fillsParent>
      <FormScreen
        // The key starts each step scrolled to its top.
        key={stepIndex}
        header={
          <NavigationBar
            title={event ? 'Edit event' : 'Create event'}
            backIcon={isFirstStep ? 'close' : 'back'}
            onBack={() => navigation.goBack()}
          />
        }
        footer={
          <>
            {/* The fields with errors may be scrolled out of view. */}
            {invalidFieldCount > 0 && (
              <FieldError
                message={`${formatCount(invalidFieldCount, 'field needs', 'fields need')} another look.`}
              />
            )}
            <MutationErrorBanner
              error={state.submitError}
              onRetry={submitStep}
            />
            {uploadMessage ? (
              <Banner tone="warning" message={uploadMessage} />
            ) : null}
            <Button
              label={buttonLabel}
              busy={form.isSubmitting}
              disabled={uploadMessage !== null}
              onPress={submitStep}
            />
          </>
        }>
        <FormProgress steps={STEP_NAMES} currentIndex={stepIndex} />
        {isFirstStep && event && <RejectionBanner event={event} />}
        {isFirstStep && restoredDraft && (
          <Banner
            tone="neutral"
            icon="history"
            message="We kept your draft."
            action={{label: 'Discard draft', onPress: onStartOver}}
          />
        )}
        <Step state={state} isApproved={event?.status === 'approved'} />
        <KeepDraftSheet
          visible={isConfirming}
          onClose={cancelExit}
          onKeep={confirmExit}
          onDiscard={discardAndExit}
        />
      </FormScreen>
    </DoubleTapGuard>
  );
}
