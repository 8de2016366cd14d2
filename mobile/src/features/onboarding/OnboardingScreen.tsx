import {Screen, Text} from '../../ui';

export function OnboardingScreen() {
  return (
    <Screen>
      <Text role="heading" variant="display">
        Onboarding
      </Text>
    </Screen>
  );
}
