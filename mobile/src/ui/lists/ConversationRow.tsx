import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {spacing, type ForegroundColor, type IconName} from '../../theme';
import {useIsLargeFontScale} from '../hooks/useIsLargeFontScale';
import {CountBadge, formatBadgeLabel} from '../labels/CountBadge';
import {Icon} from '../primitives/Icon';
import {IconLabel} from '../primitives/IconLabel';
import {
  PressableScale,
  type PressableScaleProps,
} from '../primitives/PressableScale';
import {Row} from '../primitives/Row';
import {Stack} from '../primitives/Stack';
import {Text} from '../primitives/Text';

export interface ConversationContext {
  label: string;
  icon?: IconName;
  color?: ForegroundColor;
}

interface ConversationRowProps extends Omit<PressableScaleProps, 'children'> {
  /** An Avatar of 52 points or a thumbnail of 56. */
  leading: ReactNode;
  title: string;
  /** Pass each name and message in it through `isolateBidi`. */
  preview: string;
  /** The result of `formatListTimestamp`. */
  timestamp?: string;
  unreadCount?: number;
  isMuted?: boolean;
  context?: ConversationContext;
}

/** A tribe or private conversation in a list; place it in a GroupedCard or GroupedItem. */
export function ConversationRow({
  leading,
  title,
  preview,
  timestamp,
  unreadCount = 0,
  isMuted,
  context,
  style,
  ...pressableProps
}: ConversationRowProps) {
  const isUnread = unreadCount > 0;
  const isStacked = useIsLargeFontScale();
  const maxLineCount = isStacked ? 2 : 1;
  const timestampText = timestamp ? (
    <Text variant="caption" color={isUnread ? 'accentText' : 'textTertiary'}>
      {timestamp}
    </Text>
  ) : null;
  const labelParts = [
    formatBadgeLabel(title, unreadCount),
    isMuted && 'muted',
    preview,
    timestamp,
    context?.label,
  ];
  return (
    <PressableScale
      aria-label={labelParts.filter(Boolean).join(', ')}
      {...pressableProps}
      style={[styles.row, style]}>
      {leading}
      <Stack flex={1} gap={2}>
        <Row gap={8}>
          <Row flex={1} gap={6}>
            <Text
              variant="headline"
              numberOfLines={maxLineCount}
              style={styles.title}>
              {title}
            </Text>
            {isMuted && (
              <Icon name="bell-off-outline" size={16} color="textTertiary" />
            )}
          </Row>
          {!isStacked && timestampText}
        </Row>
        <Row gap={8}>
          <Text
            variant="label"
            weight="500"
            color={isUnread ? 'textPrimary' : 'textTertiary'}
            numberOfLines={maxLineCount}
            style={styles.preview}>
            {preview}
          </Text>
          <CountBadge count={unreadCount} />
        </Row>
        {context && (
          <IconLabel
            icon={context.icon}
            color={context.color}
            numberOfLines={maxLineCount}>
            {context.label}
          </IconLabel>
        )}
        {isStacked && timestampText}
      </Stack>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 80,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: spacing.cardPadding,
    paddingVertical: 10,
  },
  title: {flexShrink: 1},
  preview: {flex: 1, lineHeight: 20, writingDirection: 'ltr'},
});
