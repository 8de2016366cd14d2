import {View} from 'react-native';
import {isolateBidi} from '../../../formatting';
import {createStyleHook, getStableTone, useTheme} from '../../../theme';
import {OptionalPressable, Text} from '../../../ui';
import {useReferencedMessage, useSender} from '../chatHooks';
import {useMessageActions} from '../contexts';
import {getInsetFill} from './bubbleColors';
import {summarizeMessage} from './messageLabels';

const TOUCH_PADDING = 9;

interface ReplyQuoteProps {
  messageId: string;
  onLongPress?(): void;
}

/** Reads the quoted message from the store by id, so it cannot outlive a removal or a block. */
export function ReplyQuote({messageId, onLongPress}: ReplyQuoteProps) {
  const styles = useStyles();
  const {tones} = useTheme();
  const {jumpToMessage} = useMessageActions();
  const message = useReferencedMessage(messageId);
  const senderId = message?.senderId ?? null;
  const name = isolateBidi(useSender(senderId).name);
  const tone = getStableTone(senderId);
  return (
    <OptionalPressable
      aria-label={
        message ? `Reply to ${name}: ${summarizeMessage(message)}` : undefined
      }
      onPress={message ? () => jumpToMessage(message) : undefined}
      onLongPress={message ? onLongPress : undefined}
      style={styles.target}>
      <View style={[styles.quote, {borderColor: tones[tone].text}]}>
        {message ? (
          <Text variant="footnote" color="textSecondary" numberOfLines={1}>
            <Text color={tone} weight="700">
              {name}
            </Text>{' '}
            {summarizeMessage(message)}
          </Text>
        ) : (
          <Text
            variant="footnote"
            color="textSecondary"
            numberOfLines={1}
            style={styles.unavailable}>
            {message === null ? 'Message not available' : 'Earlier message'}
          </Text>
        )}
      </View>
    </OptionalPressable>
  );
}

const useStyles = createStyleHook(theme => ({
  target: {paddingVertical: TOUCH_PADDING, marginVertical: 2 - TOUCH_PADDING},
  quote: {
    paddingHorizontal: 8,
    paddingVertical: 4,
    borderStartWidth: 3,
    borderRadius: theme.radii.small,
    backgroundColor: getInsetFill(theme),
  },
  unavailable: {fontStyle: 'italic'},
}));
