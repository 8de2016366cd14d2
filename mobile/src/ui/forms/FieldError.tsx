import {StyleSheet} from 'react-native';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {InlineIcon} from '../primitives/InlineIcon';
import {Row} from '../primitives/Row';
import {Text} from '../primitives/Text';

/** An announced error under a control. Renders nothing without `message`. */
export function FieldError({message}: {message?: string}) {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <Row role="alert" gap={6} style={styles.shrink}>
      <InlineIcon
        name="alert-circle"
        size={18}
        color="dangerText"
        textVariant="footnote"
      />
      <Text
        variant="footnote"
        weight="600"
        color="dangerText"
        style={styles.shrink}>
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({shrink: {flexShrink: 1}});
