import {useEffect} from 'react';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {createStyleHook, durations, MIN_TOUCH_SIZE} from '../../theme';
import {TextLink, type Action} from '../buttons/TextLink';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {Icon} from '../primitives/Icon';
import {Text} from '../primitives/Text';

const ICONS = {
  success: 'check-circle',
  danger: 'alert-circle',
  neutral: 'information',
} as const;

export interface ToastOptions {
  /** `success` by default. */
  tone?: keyof typeof ICONS;
  action?: Action;
}

export interface ToastProps extends ToastOptions {
  message: string;
}

/** The card that ToastProvider shows. Only its action receives touches. */
export function Toast({message, tone = 'success', action}: ToastProps) {
  const styles = useStyles();
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(
    () => ({opacity: opacity.get()}),
    [opacity],
  );
  useEffect(
    () => opacity.set(withTiming(1, {duration: durations.selection})),
    [opacity],
  );
  useAnnouncement(message);
  return (
    <Animated.View role="status" style={[styles.toast, fadeStyle]}>
      <View style={styles.content}>
        <Icon name={ICONS[tone]} color={tone} />
        <Text variant="label" weight="600" style={styles.message}>
          {message}
        </Text>
      </View>
      {action && <TextLink {...action} />}
    </Animated.View>
  );
}

const useStyles = createStyleHook(({colors, radii, scheme}) => ({
  toast: {
    pointerEvents: 'box-none',
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    borderRadius: radii.large,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: scheme === 'dark' ? colors.surfacePressed : colors.surface,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.25)',
  },
  content: {
    pointerEvents: 'none',
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 12,
  },
  message: {flexShrink: 1},
}));
