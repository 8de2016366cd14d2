import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {MIN_TOUCH_SIZE, type IconName} from '../../theme';
import {TextLink, type Action} from '../buttons/TextLink';
import {useIsLargeFontScale} from '../hooks/useIsLargeFontScale';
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
  const isLargeFontScale = useIsLargeFontScale();
  return (
    <Row wrap={isLargeFontScale} style={[styles.header, style]}>
      <Row gap={6} style={styles.heading}>
        {icon && <InlineIcon name={icon} size={14} color="textTertiary" />}
        <Text
          role="heading"
          variant="overline"
          color="textTertiary"
          style={styles.title}>
          {title}
        </Text>
      </Row>
      {hint ? (
        <Text
          variant="caption"
          weight="500"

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
  header: {minHeight: MIN_TOUCH_SIZE, columnGap: 8, alignContent: 'center'},
  heading: {flexGrow: 1, flexShrink: 1},
  title: {flexShrink: 1, paddingVertical: 6},
  hint: {flexShrink: 1, paddingVertical: 4},
});
