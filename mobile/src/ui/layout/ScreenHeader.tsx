import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {MIN_TOUCH_SIZE, spacing, typography, type IconName} from '../../theme';
import {useIsNarrowLayout} from '../hooks/useIsNarrowLayout';
import {InlineIcon} from '../primitives/InlineIcon';
import {OptionalPressable} from '../primitives/OptionalPressable';
import {Row} from '../primitives/Row';
import {Stack} from '../primitives/Stack';
import {Text} from '../primitives/Text';

const TOP_PADDING = 8;
// The overline's 44-point target extends over the title, which is not interactive.
const TITLE_OVERLAP =
  MIN_TOUCH_SIZE - TOP_PADDING - typography.overline.lineHeight;

interface ScreenHeaderProps {
  title: string;
  overline: string;
  overlineIcon?: IconName;
  /** Makes the overline a picker button with a chevron. */
  onPressOverline?: () => void;
  /** Accessible name of that button, such as "Lisbon, change city". */
  overlineLabel?: string;
  /** IconButtons. */
  trailing?: ReactNode;
}

/** The large title of a tab's root screen. It includes the screen gutter. */
export function ScreenHeader({
  title,
  overline,
  overlineIcon,
  onPressOverline,
  overlineLabel,
  trailing,
}: ScreenHeaderProps) {
  // Avoids wrapping beside the buttons. A pressable overline stays there, since its target would cover them.
  const isOverlineFullWidth = useIsNarrowLayout() && !onPressOverline;
  const overlineRow = (
    <OptionalPressable
      aria-label={overlineLabel}
      onPress={onPressOverline}
      style={[styles.overline, onPressOverline && styles.overlineTarget]}>
      {overlineIcon && (
        <InlineIcon
          name={overlineIcon}
          size={15}
          color={onPressOverline ? 'accentText' : 'textTertiary'}
        />
      )}
      <Text
        variant="overline"
        color="textTertiary"
        numberOfLines={2}
        style={styles.overlineText}>
        {overline}
      </Text>
      {onPressOverline && (
        <InlineIcon name="chevron-down" size={16} color="textTertiary" />
      )}
    </OptionalPressable>
  );
  return (
    <View style={styles.header}>
      {isOverlineFullWidth && overlineRow}
      <Row gap={10}>
        <Stack flex={1}>
          {!isOverlineFullWidth && overlineRow}
          <Text role="heading" variant="display">
            {title}
          </Text>
        </Stack>
        {trailing}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: spacing.screenGutter,
    paddingTop: TOP_PADDING,
    paddingBottom: 10,
  },
  overline: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
  },
  overlineTarget: {
    zIndex: 1,
    marginTop: -TOP_PADDING,
    paddingTop: TOP_PADDING,
    marginBottom: -TITLE_OVERLAP,
    paddingBottom: TITLE_OVERLAP,
  },
  overlineText: {flexShrink: 1},
});
