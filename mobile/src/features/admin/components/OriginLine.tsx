import {StyleSheet} from 'react-native';
import {
  Row,
  Stack,
  Text,
  TextLink,
  useIsLargeFontScale,
  type Action,
} from '../../../ui';

/** Says where an item under review comes from, with a link to its context. */
export function OriginLine({text, action}: {text: string; action: Action}) {
  const isStacked = useIsLargeFontScale();
  const Container = isStacked ? Stack : Row;
  return (
    <Container
      gap={8}
      align={isStacked ? 'flex-start' : 'center'}
      style={styles.row}>
      <Text
        variant="caption"
        weight="500"
        color="textTertiary"

        style={!isStacked && styles.text}>
        {text}
      </Text>
      <TextLink inline hasChevron {...action} />
    </Container>
  );
}

const styles = StyleSheet.create({
  // Keeps the link's touch target clear of the buttons below.
  row: {marginBottom: 4},
  text: {flex: 1},
});
