import {Screen, Text} from '../../ui';

export function TribesScreen() {
  return (
    <Screen>
      <Text role="heading" variant="display">
        Tribes
      </Text>
    </Screen>
  );
}
