import {Screen, Text} from '../../ui';

export function MessagesScreen() {
  return (
    <Screen>
      <Text role="heading" variant="display">
        Messages
      </Text>
    </Screen>
  );
}
