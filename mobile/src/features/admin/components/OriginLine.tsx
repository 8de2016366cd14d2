import {StyleSheet} from 'react-native';
import {Row, Text, TextLink, type Action} from '../../../ui';

/** Says where an item under review comes from, with a link to its context. */
export function OriginLine({text, action}: {text: string; action: Action}) {
  return (
    <Row gap={8} style={styles.row}>
      <Text
        variant="caption"
        weight="500"
        color="textTertiary"

        style={styles.text}>
        {text}
      </Text>
      <TextLink inline hasChevron {...action} />
    </Row>
  );
}

const styles = StyleSheet.create({
  // Keeps the link's touch target clear of the buttons below.
  row: {marginBottom: 4},
  text: {flex: 1},
});
