import type {ReactNode} from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {spacing, type ForegroundColor, type IconName} from '../../theme';
import {Icon} from '../primitives/Icon';
import {IconLabel} from '../primitives/IconLabel';
import {OptionalPressable} from '../primitives/OptionalPressable';
import {Row} from '../primitives/Row';
import {Stack} from '../primitives/Stack';
import {Text} from '../primitives/Text';
import {Avatar, type AvatarUser} from './Avatar';
import {PersonName} from './PersonName';

// The width, at font scale 1, below which `trailing` moves to a line of its own.
const MIN_CONTENT_WIDTH = 120;

interface PersonRowProps {
  user: AvatarUser;
  age?: number | null;
  /** A short status line, such as "Timed out · 42 min left". */
  subtitle?: string;
  subtitleIcon?: IconName;
  subtitleColor?: ForegroundColor;
  /** The person's own words; wraps. */
  note?: string;
  /** A non-interactive tag on the name line, such as an IntentTag. */
  tag?: ReactNode;
  /** Controls at the end of the row, outside its pressable area. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  /** Uses a 36-point avatar instead of 48. */
  compact?: boolean;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A person in a list (attendee, member, blocked user); place it in a GroupedCard or GroupedItem. */
export function PersonRow({
  user,
  age,
  subtitle,
  subtitleIcon,
  subtitleColor,
  note,
  tag,
  trailing,
  hasChevron,
  compact,
  onPress,
  style,
}: PersonRowProps) {
  const flexBasis = MIN_CONTENT_WIDTH * useWindowDimensions().fontScale;
  return (
    <Row wrap justify="flex-end" style={[styles.row, style]}>
      <OptionalPressable
        onPress={onPress}
        style={[styles.content, compact && styles.compactContent, {flexBasis}]}>
        <Avatar
          user={user}
          size={compact ? 36 : 48}
          style={!compact && styles.avatar}
        />
        <Stack flex={1} gap={compact ? 0 : 2}>
          <Row wrap justify="space-between" style={styles.nameLine}>
            <PersonName
              name={user.displayName}
              age={age}
              variant={compact ? 'label' : 'headline'}
              numberOfLines={2}
              style={styles.name}
            />
            {tag}
          </Row>
          {subtitle ? (
            <IconLabel icon={subtitleIcon} color={subtitleColor}>
              {subtitle}
            </IconLabel>
          ) : null}
          {note ? (
            <Text variant="footnote" color="textSecondary">
              {note}
            </Text>
          ) : null}
        </Stack>
        {hasChevron && <Icon name="chevron-right" color="textTertiary" />}
      </OptionalPressable>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {columnGap: 8, paddingHorizontal: spacing.cardPadding},
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 12,
  },
  compactContent: {paddingVertical: 10},
  avatar: {alignSelf: 'flex-start'},
  nameLine: {columnGap: 8, rowGap: 2},
  name: {flexShrink: 1},
});
