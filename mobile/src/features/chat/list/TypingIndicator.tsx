import Animated from 'react-native-reanimated';
import {isolateBidi} from '../../../formatting';
import {createStyleHook} from '../../../theme';
import {Avatar, Row, Text, usePulseStyle} from '../../../ui';
import {useSender} from '../chatHooks';
import {useChatSession} from '../contexts';
import {getBubbleFill} from '../message/bubbleColors';
import {AVATAR_SIZE} from '../message/metrics';
import {useTypingUserIds} from './useTypingUserIds';

const DOT_DELAYS_MS = [0, 200, 400];

function TypingDot({delayMs}: {delayMs: number}) {
  return <Animated.View style={[useStyles().dot, usePulseStyle(delayMs)]} />;
}

export function TypingIndicator() {
  const styles = useStyles();
  const userIds = useTypingUserIds(useChatSession().tribeId);
  const first = useSender(userIds[0] ?? null);
  const second = useSender(userIds[1] ?? null);
  if (!first.sender) {
    return null;
  }
  const namedLabel = second.sender
    ? `${isolateBidi(first.name)} and ${isolateBidi(second.name)} are typing`
    : `${isolateBidi(first.name)} is typing`;
  return (
    <Row gap={8} style={styles.row}>
      <Avatar user={first.sender} size={AVATAR_SIZE} />
      <Row gap={4} style={styles.bubble}>
        {DOT_DELAYS_MS.map(delayMs => (
          <TypingDot key={delayMs} delayMs={delayMs} />
        ))}
      </Row>
      <Text
        variant="caption"
        color="textTertiary"
        numberOfLines={1}
        style={styles.label}>
        {userIds.length > 2 ? 'Several people are typing' : namedLabel}
      </Text>
    </Row>
  );
}

const useStyles = createStyleHook(theme => ({
  row: {paddingHorizontal: theme.spacing.chatGutter, paddingTop: 8},
  bubble: {
    height: AVATAR_SIZE,
    paddingHorizontal: 10,
    borderRadius: theme.radii.full,
    backgroundColor: getBubbleFill(theme),
  },
  dot: {
    width: 6,
    height: 6,
    borderRadius: theme.radii.full,
    backgroundColor: theme.colors.textSecondary,
  },
  label: {flexShrink: 1},
}));
