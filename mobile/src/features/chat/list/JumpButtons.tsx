import {memo, useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {formatCount} from '../../../formatting';
import {useAccountSession} from '../../../services';
import {radii, spacing} from '../../../theme';
import {Button, IconButton} from '../../../ui';
import {useChatState} from '../chatHooks';
import {useChatClient, useChatSession} from '../contexts';
import {listUnreadMessages} from './chatRows';

/** Longer than the list takes to report that the divider is already on screen. */
const APPEARANCE_DELAY_MS = 700;

interface FirstUnreadButtonProps {
  count: number;
  isLowerBound: boolean;
  onPress(): void;
}

export const FirstUnreadButton = memo(function FirstUnreadButtonContent({
  count,
  isLowerBound,
  onPress,
}: FirstUnreadButtonProps) {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), APPEARANCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    isVisible && (
      <Button
        small
        icon="arrow-up"
        label={
          isLowerBound
            ? `${count}+ new messages`
            : formatCount(count, 'new message')
        }
        accessibilityHint="Shows the first new message"
        onPress={onPress}
        style={styles.firstUnread}
      />
    )
  );
});

/** Counts the messages that have arrived since the user scrolled up. */
export function LatestMessageButton({onPress}: {onPress(): void}) {
  const {userId} = useAccountSession();
  const afterSequence = useChatClient().readMarkers.getReadSequence(
    useChatSession().tribeId,
  );
  const unreadCount = useChatState(({messages}) =>
    afterSequence > 0
      ? listUnreadMessages(
          messages,
          {afterSequence, endSequence: Infinity},
          userId,
        ).length
      : 0,
  );
  return (
    <View style={styles.latest}>
      <IconButton
        icon="chevron-down"
        iconSize={26}
        label="Jump to latest"
        badgeCount={unreadCount}
        onPress={onPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  firstUnread: {
    position: 'absolute',
    top: 8,
    alignSelf: 'center',
    borderRadius: radii.full,
  },
  latest: {position: 'absolute', bottom: 12, end: spacing.chatGutter},
});
