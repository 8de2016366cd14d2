import {INTENTS, type Intent} from '@samewhere/contract';
import {StyleSheet, View} from 'react-native';
import {formatInteger} from '../../formatting';
import {INTENT_DESCRIPTORS, useTheme} from '../../theme';
import {InlineIcon} from '../primitives/InlineIcon';
import {Row} from '../primitives/Row';
import {Stack} from '../primitives/Stack';
import {Text} from '../primitives/Text';

/** Why people are going: a proportional bar and its legend, read as one sentence by screen readers. */
export function IntentDistributionBar({
  counts,
}: {
  counts: Record<Intent, number>;
}) {
  const {tones} = useTheme();
  const summary = INTENTS.map(
    intent => `${INTENT_DESCRIPTORS[intent].label} ${counts[intent]}`,
  ).join(', ');
  return (
    <Stack accessible role="img" aria-label={summary} gap={12}>
      <Row style={styles.bar}>
        {INTENTS.filter(intent => counts[intent] > 0).map(intent => (
          <View
            key={intent}
            style={[
              styles.segment,
              {
                flex: counts[intent],
                backgroundColor: tones[intent].fill ?? tones[intent].text,
              },
            ]}
          />
        ))}
      </Row>
      <Row wrap style={styles.legend}>
        {INTENTS.map(intent => (
          <Row key={intent} gap={6} style={styles.legendItem}>
            <InlineIcon
              name={INTENT_DESCRIPTORS[intent].icon}
              size={16}
              color={intent}
            />
            <Text variant="footnote" color="textSecondary" style={styles.label}>
              {INTENT_DESCRIPTORS[intent].label}
            </Text>
            <Text variant="footnote" weight="700">
              {formatInteger(counts[intent])}
            </Text>
          </Row>
        ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  bar: {gap: 3},
  segment: {height: 12, minWidth: 8, borderRadius: 4},
  legend: {rowGap: 8},
  legendItem: {paddingEnd: 4, minWidth: '50%', maxWidth: '100%'},
  label: {flexShrink: 1},
});
