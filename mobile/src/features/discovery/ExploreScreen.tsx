import {Screen, Text} from '../../ui';

export function ExploreScreen() {
  return (
    <Screen>
      <Text role="heading" variant="display">
        Explore
      </Text>
    </Screen>
  );
}
