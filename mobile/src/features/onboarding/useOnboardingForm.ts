import {citySchema, isAdult, profileInputSchema} from '@samewhere/contract';
import {useEffect, useState} from 'react';
import {useDraftAutosave, useSchemaForm} from '../../forms';
import {getErrorCodeMessage} from '../../services';
import {useProfileMedia} from '../media';
import {useSaveProfileMutation} from '../settings/queries';
import {
  ONBOARDING_DRAFT_KEY,
  type OnboardingDraft,
  type OnboardingValues,
} from './onboardingDraft';

const FIELDS_BY_STEP: (keyof OnboardingValues)[][] = [
  ['displayName', 'birthDate', 'bio'],
  ['city'],
  ['activeMode'],
];

const onboardingSchema = profileInputSchema
  .pick({displayName: true, bio: true, activeMode: true})
  .extend({
    birthDate: profileInputSchema.shape.birthDate.refine(
      birthDate => isAdult(birthDate, new Date()),
      {
        params: {userMessage: getErrorCodeMessage('underage')},
      },
    ),
    city: citySchema,
  });

export function useOnboardingForm(initialDraft: OnboardingDraft) {
  const [stepIndex, setStepIndex] = useState(initialDraft.stepIndex);
  const profileSave = useSaveProfileMutation();
  const media = useProfileMedia(initialDraft);
  const form = useSchemaForm({
    schema: onboardingSchema,
    initialValues: initialDraft.values,
    messages: {
      displayName: 'Enter your name.',
      birthDate: 'Pick your birth date.',
      city: 'Search for your city and pick it from the list.',
    },
    async onSubmit({city, ...values}): Promise<void> {
      const modes = {social: true, romantic: values.activeMode === 'romantic'};
      await profileSave.mutateAsync({
        ...values,
        ...media.input,
        cityId: city.id,
        modes,
      });
      await deleteDraft();
    },
  });
  const deleteDraft = useDraftAutosave(ONBOARDING_DRAFT_KEY, {
    stepIndex,
    values: form.values,
    ...media.drafts,
  } satisfies OnboardingDraft);

  const {refusedField} = form;
  useEffect(() => {
    if (refusedField) {
      setStepIndex(
        FIELDS_BY_STEP.findIndex(fields => fields.includes(refusedField)),
      );
    }
  }, [refusedField]);

  function submitStep() {
    if (!form.validateFields(FIELDS_BY_STEP[stepIndex] ?? [])) {
      return;
    }
    if (stepIndex < FIELDS_BY_STEP.length - 1) {
      setStepIndex(stepIndex + 1);
    } else if (media.validateUploads()) {
      form.submitForm();
    }
  }

  return {
    form,
    media,
    stepIndex,
    submitStep,
    showPreviousStep:
      stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : undefined,
  };
}
