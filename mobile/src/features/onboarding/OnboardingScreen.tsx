import {PROFILE_LIMITS} from '@samewhere/contract';
import {useState} from 'react';
import {DoubleTapGuard, useStoredDraft} from '../../forms';
import {useHardwareBack} from '../../navigation/useHardwareBack';
import {MutationErrorBanner} from '../../queryViews';
import {
  Button,
  FormProgress,
  FormScreen,
  NavigationBar,
  Screen,
  TitleBlock,
} from '../../ui';
import {CitySearch} from '../cities';
import {SignOutSheet} from '../settings/components/SignOutSheet';
import {AboutStep} from './components/AboutStep';
import {ModePicker} from './components/ModePicker';
import {
  createOnboardingDraft,
  ONBOARDING_DRAFT_KEY,
  onboardingDraftSchema,
  type OnboardingDraft,
} from './onboardingDraft';
import {useOnboardingForm} from './useOnboardingForm';

const STEP_NAMES = ['About you', 'Your city', 'Your profile'];

function OnboardingForm({initialDraft}: {initialDraft: OnboardingDraft}) {
  const {form, media, stepIndex, submitStep, showPreviousStep} =
    useOnboardingForm(initialDraft);
  const [isSignOutVisible, setIsSignOutVisible] = useState(false);
  const {city, activeMode} = form.values;
  const continueLabel =
    stepIndex === 1 && city ? `Continue with ${city.name}` : 'Continue';
  useHardwareBack(showPreviousStep);

  return (
    <DoubleTapGuard contentKey={stepIndex} fillsParent>
      <FormScreen
        // Each step starts scrolled to the top.
        key={stepIndex}
        header={
          <NavigationBar
            backIcon={showPreviousStep ? 'back' : 'close'}
            onBack={showPreviousStep ?? (() => setIsSignOutVisible(true))}>
            <FormProgress
              variant="bars"
              steps={STEP_NAMES}
              currentIndex={stepIndex}
            />
          </NavigationBar>
        }
        footer={
          stepIndex === 2 ? (
            <>
              {media.incompleteBanner}
              <MutationErrorBanner
                error={form.submitError}
                onRetry={submitStep}
              />
              <Button
                label="Show me events"
                busy={form.isSubmitting}
                onPress={submitStep}
              />
            </>
          ) : (
            <Button label={continueLabel} onPress={submitStep} />
          )
        }>
        {stepIndex === 0 && <AboutStep form={form} />}
        {stepIndex === 1 && (
          <>
            <TitleBlock
              overline="Your city"
              title="Where do you go out?"
              subtitle="You choose the city. We never use GPS."
            />
            <CitySearch
              selectedCity={city}
              onSelect={nextCity => form.setValue('city', nextCity)}
              error={form.getFieldError('city')}
            />
          </>
        )}
        {stepIndex === 2 && (
          <>
            <TitleBlock
              overline="Your profile"
              title="Help people spot you"
              subtitle={`Add up to ${PROFILE_LIMITS.maxPhotoCount} photos and one short video.`}
            />
            {media.fields}
            <ModePicker
              value={activeMode}
              onChange={mode => form.setValue('activeMode', mode)}
            />
          </>
        )}
        <SignOutSheet
          visible={isSignOutVisible}
          message="What you've entered stays on this phone for when you sign in again."
          onClose={() => setIsSignOutVisible(false)}
        />
      </FormScreen>
    </DoubleTapGuard>
  );
}

export function OnboardingScreen() {
  const draft = useStoredDraft(ONBOARDING_DRAFT_KEY, onboardingDraftSchema);
  return draft === undefined ? (
    <Screen />
  ) : (
    <OnboardingForm initialDraft={draft ?? createOnboardingDraft()} />
  );
}
