import {createContext, memo, use} from 'react';
import {View} from 'react-native';
import {formatCount, formatDayDivider} from '../../../formatting';
import {createStyleHook} from '../../../theme';
import {IconLabel, LabeledDivider, Text} from '../../../ui';
import {useChatState} from '../chatHooks';
import {describeTombstone} from '../message/messageLabels';
import {MessageRow} from '../message/MessageRow';
import {AVATAR_COLUMN_WIDTH} from '../message/metrics';
import {isTombstone, type ChatRow} from './chatRows';

/** The sequence of the message that the list has just jumped to. */
export const HighlightContext = createContext<number | null>(null);

/** Rows of one type have a similar structure and height, so the list recycles them among themselves. */
export function getRowType(row: ChatRow) {
  if (row.type !== 'message') {
    return row.type;
  }
  if (isTombstone(row.message)) {
    return 'tombstone';
  }
  return row.message.image ||
    row.message.pollOptions ||
    row.outboxEntry?.content.photo
    ? 'card'
    : 'text';
}

function UnreadDivider({count}: {count: number}) {
  const styles = useStyles();
  const isCountPartial = useChatState(state => state.hasNewerMessages);
  return (
    <LabeledDivider
      highlighted
      label={
        isCountPartial ? 'New messages' : formatCount(count, 'new message')
      }
      style={styles.divider}
    />
  );
}

export const ChatListRow = memo(function ChatListRowContent({
  row,
}: {
  row: ChatRow;
}) {
  const styles = useStyles();
  if (row.type === 'day') {
    return (
      <LabeledDivider
        label={formatDayDivider(row.instant)}
        style={styles.divider}
      />
    );
  }
  if (row.type === 'unread') {
    return <UnreadDivider count={row.count} />;
  }
  const {message, groupPosition} = row;
  const startsGroup = groupPosition === 'first' || groupPosition === 'single';
  const isHighlighted = use(HighlightContext) === message.sequence;
  const style = [
    styles.row,
    startsGroup && styles.groupStart,
    isHighlighted && styles.highlighted,
  ];
  return isTombstone(message) ? (
    <View style={style}>
      <IconLabel
        icon={message.status === 'hidden' ? 'eye-off-outline' : 'cancel'}
        variant="footnote"
        style={styles.tombstone}>
        <Text style={styles.tombstoneText}>{describeTombstone(message)}</Text>
      </IconLabel>
    </View>
  ) : (
    <MessageRow row={row} style={style} />
  );
});

const useStyles = createStyleHook(({colors, spacing}) => ({
  divider: {
    paddingHorizontal: spacing.chatGutter,
    paddingTop: 12,
    paddingBottom: 2,
  },
  row: {paddingHorizontal: spacing.chatGutter, paddingVertical: 1},
  groupStart: {marginTop: 6},
  highlighted: {backgroundColor: colors.accentSubtle},
  tombstone: {marginStart: AVATAR_COLUMN_WIDTH, paddingVertical: 2},
  tombstoneText: {fontStyle: 'italic'},
}));
