import {View, type ViewProps} from 'react-native';
import {formatCount} from '../../../formatting';
import {useAccountSession} from '../../../services';
import {createStyleHook} from '../../../theme';
import {IconLabel, MAX_BUBBLE_WIDTH, MessageBubble, Row} from '../../../ui';
import {useOptimisticMessage} from '../chatHooks';
import type {MessageRowData} from '../list/chatRows';
import {getBubbleFill} from './bubbleColors';
import {DeliveryStatus} from './DeliveryStatus';
import {MessageImage} from './MessageImage';
import {MessageText} from './MessageText';
import {AVATAR_COLUMN_WIDTH, AVATAR_SIZE} from './metrics';
import {countVotes, PollOptions} from './PollOptions';
import {ReactionChips} from './ReactionChips';
import {ReplyQuote} from './ReplyQuote';
import {SenderAvatar} from './SenderAvatar';
import {SenderLine} from './SenderLine';
import {useMenuProps} from './useMenuProps';

interface MessageRowProps extends Pick<ViewProps, 'style'> {
  row: MessageRowData;
}

/** A message that has content. A group shows its author's name first and avatar last. */
export function MessageRow({row, style}: MessageRowProps) {
  const styles = useStyles();
  const {outboxEntry, groupPosition} = row;
  const message = useOptimisticMessage(row.message);
  const {onLongPress} = useMenuProps(message.id);
  const isOwn = message.senderId === useAccountSession().userId;
  const isPoll = message.pollOptions !== undefined;
  const status =
    outboxEntry?.status ?? (message.status === 'held' ? 'held' : 'sent');
  const startsGroup = groupPosition === 'first' || groupPosition === 'single';
  const endsGroup = groupPosition === 'last' || groupPosition === 'single';
  const hasAvatar = !isOwn && endsGroup;
  const senderLine = !isOwn && startsGroup && <SenderLine message={message} />;

  return (
    <View style={[styles.row, isOwn && styles.ownRow, style]}>
      {hasAvatar && <SenderAvatar senderId={message.senderId} />}
      <View style={[styles.content, !hasAvatar && styles.indented]}>
        {message.text || message.replyToId ? (
          <MessageBubble
            accessible={false}
            isOwn={isOwn}
            status={status}
            groupPosition={groupPosition}
            onLongPress={onLongPress}
            style={[
              styles.bubble,
              isPoll && styles.poll,
              isPoll && status === 'sent' && styles.sentPoll,
            ]}>
            {isPoll ? (
              <Row wrap justify="space-between" style={styles.pollHeader}>
                {senderLine}
                <IconLabel icon="poll">
                  Poll · {formatCount(countVotes(message), 'vote')}
                </IconLabel>
              </Row>
            ) : (
              senderLine
            )}
            {message.replyToId ? (
              <ReplyQuote
                messageId={message.replyToId}
                onLongPress={onLongPress}
              />
            ) : null}
            {message.text ? (
              <MessageText
                message={message}
                variant={isPoll ? 'headline' : 'body'}
                isOnFill={isOwn && status === 'sent' && !isPoll}
              />
            ) : null}
            {isPoll && (
              <PollOptions message={message} disabled={status !== 'sent'} />
            )}
          </MessageBubble>
        ) : (
          senderLine
        )}
        {(message.image ?? outboxEntry?.content.photo) && (
          <MessageImage row={row} status={status} />
        )}
        {message.reactions && <ReactionChips message={message} isOwn={isOwn} />}
        {isOwn && (endsGroup || status === 'failed' || status === 'held') && (
          <DeliveryStatus row={row} status={status} />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(theme => {
  const cardFill = getBubbleFill(theme);
  return {
    row: {
      flexDirection: 'row',
      alignItems: 'flex-end',
      gap: AVATAR_COLUMN_WIDTH - AVATAR_SIZE,
    },
    ownRow: {justifyContent: 'flex-end'},
    indented: {marginStart: AVATAR_COLUMN_WIDTH},
    content: {flex: 1, maxWidth: MAX_BUBBLE_WIDTH, gap: 2},
    bubble: {maxWidth: '100%'},
    poll: {width: '100%'},
    sentPoll: {borderColor: cardFill, backgroundColor: cardFill},
    pollHeader: {columnGap: 8},
  };
});
