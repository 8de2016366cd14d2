import {createStyleHook, MIN_TOUCH_SIZE} from '../../../theme';
import {Icon, PressableScale, Text} from '../../../ui';
import {useChatState, useReferencedMessage} from '../chatHooks';
import {useMessageActions} from '../contexts';
import {summarizeMessage} from '../message/messageLabels';

function PinnedMessage({messageId}: {messageId: string}) {
  const styles = useStyles();
  const {jumpToMessage, openMenu} = useMessageActions();
  const message = useReferencedMessage(messageId);
  if (!message) {
    return null;
  }
  return (
    <PressableScale
      accessibilityHint="Shows the message in the chat"
      onPress={() => jumpToMessage(message)}
      onLongPress={() => openMenu(messageId)}
      style={styles.bar}>
      <Icon name="pin" size={18} color="accentText" />
      <Text variant="footnote" weight="700" color="accentText">
        Pinned
      </Text>
      <Text variant="footnote" numberOfLines={1} style={styles.summary}>
        {summarizeMessage(message)}
      </Text>
      <Icon name="chevron-right" size={20} color="textTertiary" />
    </PressableScale>
  );
}

export function PinnedMessageBar() {
  const messageId = useChatState(state => state.pinnedMessageId);
  return messageId ? <PinnedMessage messageId={messageId} /> : null;
}

const useStyles = createStyleHook(({colors}) => ({
  bar: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 16,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.backgroundElevated,
  },
  summary: {flex: 1},
}));
