import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {radii, useTheme, type IconName, type Tone} from '../../theme';
import {InlineIcon} from '../primitives/InlineIcon';
import {Row} from '../primitives/Row';
import {Text} from '../primitives/Text';

export interface TagProps {
  label: string;
  icon?: IconName;
  /** `onMedia` is white on the media overlay, for a label over a photo. */
  tone?: Tone | 'onMedia';
  uppercase?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A non-interactive pill, such as "Going" or "12 left". In a column, align it with `flex-start`. */
export function Tag({
  label,
  icon,
  tone = 'neutral',
  uppercase,
  style,
}: TagProps) {
  const {colors, tones} = useTheme();
  const color = tone === 'onMedia' ? 'textOnFill' : tone;
  const backgroundColor =
    tone === 'onMedia' ? colors.mediaOverlay : tones[tone].subtle;
  return (
    <Row
      gap={4}
      style={[styles.tag, icon && styles.withIcon, {backgroundColor}, style]}>
      {icon && <InlineIcon name={icon} size={14} color={color} />}
      <Text
        variant={uppercase ? 'micro' : 'caption'}
        weight={uppercase ? '800' : '700'}
        color={color}
        style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: {
    minHeight: 26,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 2,
    // Not `full`, which would crowd the corners of a label that wraps.
    borderRadius: radii.bubble,
  },
  withIcon: {paddingStart: 8},
  label: {flexShrink: 1},
});
