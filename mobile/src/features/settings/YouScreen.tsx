import {Screen, Text} from '../../ui';

export function YouScreen() {
  return (
    <Screen>
      <Text role="heading" variant="display">
        You
      </Text>
    </Screen>
  );
}
