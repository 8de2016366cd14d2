import {Screen, Text} from '../../ui';

export function EventsScreen() {
  return (
    <Screen>
      <Text role="heading" variant="display">
        Events
      </Text>
    </Screen>
  );
}
