import {Screen, Text} from '../../ui';

export function WelcomeScreen() {
  return (
    <Screen>
      <Text role="heading" variant="display">
        Welcome
      </Text>
    </Screen>
  );
}
