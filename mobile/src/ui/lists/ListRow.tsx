import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {spacing, type IconName, type Tone} from '../../theme';
import {useIsLargeFontScale} from '../hooks/useIsLargeFontScale';
import {CountBadge} from '../labels/CountBadge';
import {IconTile} from '../labels/IconTile';
import {Icon} from '../primitives/Icon';
import {OptionalPressable} from '../primitives/OptionalPressable';
import type {PressableScaleProps} from '../primitives/PressableScale';
import {Row} from '../primitives/Row';
import {Stack} from '../primitives/Stack';
import {Text} from '../primitives/Text';

export interface ListRowProps extends Omit<PressableScaleProps, 'children'> {
  /** A string, or nested Text. */
  title: ReactNode;
  /** A string, or an element such as an IconLabel. */
  subtitle?: ReactNode;
  icon?: IconName;
  /** Colours the icon tile; `danger` also colours the title. */
  tone?: Tone;
  /** Shown instead of an icon tile, such as an EventThumbnail. */
  leading?: ReactNode;
  /** The current setting, shown before the chevron. */
  value?: string;
  badgeCount?: number;
  /** Must not be interactive when the row has `onPress`. */
  trailing?: ReactNode;
  /** A trailing tag or link; at a large font scale it moves below the text. */
  accessory?: ReactNode;
  hasChevron?: boolean;
}

/** A settings or menu row; place it in a GroupedCard or GroupedItem. */
export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  value,
  badgeCount = 0,
  trailing,
  accessory,
  hasChevron,
  style,
  ...pressableProps
}: ListRowProps) {
  const titleColor = tone === 'danger' ? 'dangerText' : 'textPrimary';
  const isStacked = useIsLargeFontScale();
  const valueText = value ? (
    <Text
      variant="footnote"
      color="textTertiary"
      align={isStacked ? 'left' : 'right'}
      numberOfLines={2}
      style={styles.value}>
      {value}
    </Text>
  ) : null;
  return (
    <OptionalPressable {...pressableProps} style={[styles.row, style]}>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <Stack flex={1} gap={2}>
        <Text
          weight="600"
          color={pressableProps.disabled ? 'textTertiary' : titleColor}>
          {title}
        </Text>
        {typeof subtitle === 'string' ? (
          <Text variant="caption" weight="500" color="textTertiary">
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
        {isStacked && valueText}
        {isStacked && accessory ? <Row>{accessory}</Row> : null}
      </Stack>
      <Row gap={4} style={styles.accessories}>
        {!isStacked && valueText}
        <CountBadge count={badgeCount} />
        {!isStacked && accessory}
        {trailing}
        {hasChevron && <Icon name="chevron-right" color="textTertiary" />}
      </Row>
    </OptionalPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: spacing.cardPadding,
    paddingVertical: 9,
  },
  accessories: {maxWidth: '50%'},
  value: {flexShrink: 1},
});
