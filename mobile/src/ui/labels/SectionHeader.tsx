import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {MIN_TOUCH_SIZE, type IconName} from '../../theme';
import {TextLink, type Action} from '../buttons/TextLink';
import {InlineIcon} from '../primitives/InlineIcon';
import {Row} from '../primitives/Row';
import {Text} from '../primitives/Text';

interface SectionHeaderProps {
  title: string;
  icon?: IconName;
  /** Plain text at the end of the row. */
  hint?: string;
  action?: Action;
  style?: StyleProp<ViewStyle>;
}

/** An overline heading with an optional link. Its 44-point height includes the space around it. */
export function SectionHeader({
  title,
  icon,
  hint,
  action,
  style,
}: SectionHeaderProps) {
  return (
    <Row gap={6} style={[styles.header, style]}>
      {icon && <InlineIcon name={icon} size={14} color="textTertiary" />}
      <Text
        role="heading"
        variant="overline"
        color="textTertiary"
        style={styles.title}>
        {title}
      </Text>
      {hint ? (
        <Text
          variant="caption"
          weight="500"
          align="right"
          color="textTertiary"
          style={styles.hint}>
          {hint}
        </Text>
      ) : null}
      {action && <TextLink {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {minHeight: MIN_TOUCH_SIZE},
  title: {flexGrow: 1, flexShrink: 1, paddingVertical: 10},
  hint: {flexShrink: 1},
});
