import {citySchema, modeSchema} from '@samewhere/contract';
import {z} from 'zod';
import type {KeyValueStorage} from '../../platform';
import {createAccountStorages} from '../../services/storage';
import {mediaDraftSchema} from '../media';

export const ONBOARDING_DRAFT_KEY = 'draft:onboarding';

export const onboardingDraftSchema = z.object({
  stepIndex: z.int(),
  values: z.object({
    displayName: z.string(),
    birthDate: z.string(),
    bio: z.string(),
    city: citySchema.nullable(),
    activeMode: modeSchema,
  }),
  photos: z.array(mediaDraftSchema),
  videos: z.array(mediaDraftSchema),
});
export type OnboardingDraft = z.infer<typeof onboardingDraftSchema>;
export type OnboardingValues = OnboardingDraft['values'];

export function createOnboardingDraft(displayName = ''): OnboardingDraft {
  return {
    stepIndex: 0,
    values: {
      displayName,
      birthDate: '',
      bio: '',
      city: null,
      activeMode: 'social',
    },
    photos: [],
    videos: [],
  };
}

/** Starts the draft with the name that Apple sends once. An existing draft stays. */
export async function prefillOnboardingName(
  storage: KeyValueStorage,
  userId: string,
  displayName: string,
) {
  const {durableStorage} = createAccountStorages(storage, userId);
  if ((await durableStorage.getItem(ONBOARDING_DRAFT_KEY)) === null) {
    await durableStorage.setItem(
      ONBOARDING_DRAFT_KEY,
      JSON.stringify(createOnboardingDraft(displayName)),
    );
  }
}
