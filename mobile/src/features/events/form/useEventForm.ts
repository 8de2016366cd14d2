import {ApiError, hasErrorCode, type EventDetails} from '@samewhere/contract';
import {useState} from 'react';
import {Keyboard} from 'react-native';
import {v4 as generateUuid} from 'uuid';
import {useDraftAutosave, useSchemaForm} from '../../../forms';
import {getErrorMessage, useOwnProfile} from '../../../services';
import {
  createAssetDraft,
  getIncompleteUploadMessage,
  useMediaUploads,
} from '../../media';
import {useSaveEventMutation} from '../mutations';
import {getEventDraftKey, type EventDraft} from './eventDraft';
import {
  convertEventToValues,
  createEmptyValues,
  EVENT_FIELD_MESSAGES,
  eventFormSchema,
} from './formValues';

export const FORM_STEPS = [
  {name: 'Basics', fields: ['title', 'categoryId', 'description']},
  {
    name: 'When, where',
    fields: ['startLocal', 'endLocal', 'venue', 'capacity'],
  },
  {name: 'Review', fields: []},
] as const;

export interface EventFormOptions {
  /** The event being edited. */
  event?: EventDetails;
  restoredDraft: EventDraft | null;
}

export type EventFormState = ReturnType<typeof useEventForm>;

function findStepIndex(field: string | undefined) {
  return field === 'coverId'
    ? 0
    : FORM_STEPS.findIndex(step => step.fields.some(name => name === field));
}

function serializeContent({
  values,
  coverDrafts,
}: Omit<EventDraft, 'clientEventId'>) {
  return JSON.stringify([
    {...values, city: values.city.id},
    coverDrafts.map(draft => draft.key),
  ]);
}

/** The form before any change: empty, or filled from `event`. */
function useOriginalDraft(event: EventDetails | undefined) {
  const {city} = useOwnProfile();
  const [originalDraft] = useState((): EventDraft => {
    const cover = (event?.edit ?? event)?.cover;
    return {
      clientEventId: generateUuid(),
      values: event ? convertEventToValues(event) : createEmptyValues(city),
      coverDrafts: cover ? [createAssetDraft(cover)] : [],
    };
  });
  return originalDraft;
}

/** The values, cover and step of the event form. Every change is stored as a draft until the event is saved. */
export function useEventForm({event, restoredDraft}: EventFormOptions) {
  const originalDraft = useOriginalDraft(event);
  const {clientEventId, ...initial} = restoredDraft ?? originalDraft;
  const mutation = useSaveEventMutation(event?.id);
  const cover = useMediaUploads(initial.coverDrafts);
  const [stepIndex, setStepIndex] = useState(0);
  const stepFields = FORM_STEPS[stepIndex]?.fields ?? [];
  const isLastStep = stepIndex === FORM_STEPS.length - 1;

  function goToStep(index: number) {
    Keyboard.dismiss();
    setStepIndex(index);
  }

  function showRefusedField(error: Error) {
    const index =
      error instanceof ApiError ? findStepIndex(error.details.field) : -1;
    if (index >= 0) {
      goToStep(index);
    }
  }

  const form = useSchemaForm({
    schema: eventFormSchema,
    initialValues: initial.values,
    messages: EVENT_FIELD_MESSAGES,
    onSubmit: input =>
      mutation.mutateAsync(
        {...input, coverId: cover.uploadIds[0], clientEventId},
        {onError: showRefusedField},
      ),
  });
  const {values} = form;
  const coverDrafts = cover.drafts;
  const hasUnsavedChanges =
    !mutation.isSuccess &&
    serializeContent({values, coverDrafts}) !== serializeContent(originalDraft);
  const deleteDraft = useDraftAutosave(
    getEventDraftKey(event?.id),
    hasUnsavedChanges ? {clientEventId, values, coverDrafts} : null,
  );
  // An upload that was never attached expires, so an old draft can hold a cover that the server refuses.
  const isCoverRefusal = hasErrorCode(form.submitError, 'upload_unavailable');
  const hasRefusedCover =
    isCoverRefusal && mutation.variables?.coverId === cover.uploadIds[0];

  return {
    form,
    cover,
    stepIndex,
    goToStep,
    hasUnsavedChanges,
    deleteDraft,
    savedEvent: mutation.data,
    invalidFieldCount: stepFields.filter(form.getFieldError).length,
    coverError: hasRefusedCover ? getErrorMessage(form.submitError) : undefined,
    submitError: isLastStep && !isCoverRefusal ? form.submitError : null,
    /** Why the event cannot be submitted yet. */
    uploadMessage: isLastStep ? getIncompleteUploadMessage(cover) : null,
    submitStep: () => {
      if (isLastStep) {
        form.submitForm();
      } else if (form.validateFields(stepFields)) {
        goToStep(stepIndex + 1);
      }
    },
  };
}

export interface StepProps {
  state: EventFormState;
  /** Whether the form edits an event that is already public. */
  isApproved: boolean;
}
