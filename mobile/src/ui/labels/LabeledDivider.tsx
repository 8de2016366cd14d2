import type {StyleProp, ViewStyle} from 'react-native';
import {createStyleHook} from '../../theme';
import {Divider} from '../primitives/Divider';
import {Row} from '../primitives/Row';
import {Text} from '../primitives/Text';

interface LabeledDividerProps {
  label: string;
  /** Uses the accent colour, as above new messages. */
  highlighted?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** An uppercase label between two hairlines, such as a day in a list. */
export function LabeledDivider({
  label,
  highlighted,
  style,
}: LabeledDividerProps) {
  const styles = useStyles();
  const lineStyle = [styles.line, highlighted && styles.highlightedLine];
  return (
    <Row gap={12} style={[styles.divider, style]}>
      <Divider style={lineStyle} />
      <Text
        variant="micro"
        color={highlighted ? 'accentText' : 'textTertiary'}
        align="center"
        style={styles.label}>
        {label}
      </Text>
      <Divider style={lineStyle} />
    </Row>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  divider: {paddingVertical: 12},
  line: {flex: 1, backgroundColor: colors.border},
  highlightedLine: {backgroundColor: colors.accentText, opacity: 0.5},
  label: {flexShrink: 1, letterSpacing: 1.2},
}));
