import type {ReactNode} from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {createStyleHook} from '../../theme';

export const MAX_BUBBLE_WIDTH = 280;
const SENDER_CORNER_RADIUS = 6;
const LONG_PRESS_DELAY_MS = 350;
const LONG_PRESS_ACTIONS = [{name: 'longpress', label: 'Message options'}];

export type MessageStatus = 'sent' | 'sending' | 'failed' | 'held';

/** A message's position among consecutive messages from one sender. */
export type GroupPosition = 'single' | 'first' | 'middle' | 'last';

interface MessageBubbleProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onLongPress'
> {
  isOwn: boolean;
  groupPosition?: GroupPosition;
  status?: MessageStatus;
  /** Removes the padding, for an image. */
  isMedia?: boolean;
  /** Also exposed as an accessibility action. Set `accessible={false}` when the bubble contains controls. */
  onLongPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The shell of a chat message, aligned to its sender's side. The list sets the gap: 2 in a group, 8 between groups. */
export function MessageBubble({
  isOwn,
  groupPosition = 'single',
  status = 'sent',
  isMedia,
  onLongPress,
  style,
  children,
  ...pressableProps
}: MessageBubbleProps) {
  const styles = useStyles();
  const isContinuation = groupPosition === 'middle' || groupPosition === 'last';
  const isInteractive = Boolean(onLongPress ?? pressableProps.onPress);
  return (
    <Pressable
      tabIndex={isInteractive ? 0 : -1}
      delayLongPress={LONG_PRESS_DELAY_MS}
      accessibilityActions={onLongPress && LONG_PRESS_ACTIONS}
      onAccessibilityAction={onLongPress}
      {...pressableProps}
      onLongPress={onLongPress}
      style={({pressed}) => [
        styles.bubble,
        isOwn ? styles.own : styles.other,
        isContinuation &&
          (isOwn ? styles.ownContinuation : styles.otherContinuation),
        status !== 'sent' && [styles.outlined, styles[status]],
        isMedia && [styles.outlined, styles.media],
        pressed && isInteractive && styles.pressed,
        style,
      ]}>
      {children}
    </Pressable>
  );
}

const useStyles = createStyleHook(({colors, radii, scheme}) => {
  const otherFill = scheme === 'dark' ? colors.surfaceRaised : colors.surface;
  return {
    bubble: {
      maxWidth: MAX_BUBBLE_WIDTH,
      flexShrink: 1,
      gap: 2,
      paddingHorizontal: 12,
      paddingVertical: 7,
      borderRadius: radii.bubble,
    },
    // The border replaces padding, so that a change of status does not resize the bubble.
    outlined: {borderWidth: 1, paddingHorizontal: 11, paddingVertical: 6},
    own: {
      alignSelf: 'flex-end',
      borderBottomEndRadius: SENDER_CORNER_RADIUS,
      borderColor: colors.accentFill,
      backgroundColor: colors.accentFill,
    },
    other: {
      alignSelf: 'flex-start',
      borderBottomStartRadius: SENDER_CORNER_RADIUS,
      borderColor: otherFill,
      backgroundColor: otherFill,
    },
    ownContinuation: {borderTopEndRadius: SENDER_CORNER_RADIUS},
    otherContinuation: {borderTopStartRadius: SENDER_CORNER_RADIUS},
    sending: {
      borderColor: colors.accentFill,
      backgroundColor: colors.accentSubtle,
    },
    failed: {
      borderColor: colors.dangerText,
      backgroundColor: colors.dangerSubtle,
    },
    held: {
      borderColor: colors.warningText,
      backgroundColor: colors.warningSubtle,
    },
    media: {overflow: 'hidden', paddingHorizontal: 0, paddingVertical: 0},
    pressed: {opacity: 0.8},
  };
});
