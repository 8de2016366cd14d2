import {StyleSheet} from 'react-native';
import type {IconName} from '../../../theme';
import {IconTile, Row, Stack, Text} from '../../../ui';

interface EventFact {
  icon: IconName;
  title: string;
  subtitle: string;
}

/** The time and the venue, side by side when they fit. */
export function EventFacts({facts}: {facts: EventFact[]}) {
  return (
    <Row wrap gap={12}>
      {facts.map(({icon, title, subtitle}) => (
        <Row key={icon} gap={10} style={styles.fact}>
          <IconTile icon={icon} tone="accent" size={40} />
          <Stack style={styles.text}>
            <Text variant="label">{title}</Text>
            <Text variant="caption" color="textTertiary">
              {subtitle}
            </Text>
          </Stack>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  fact: {flexGrow: 1, minWidth: '45%', maxWidth: '100%'},
  text: {flexShrink: 1},
});
