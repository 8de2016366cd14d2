import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {durations} from '../../theme';
import {useIsFocusable} from './FocusScope';

const SCALE_REDUCTION = 0.03;
const OPACITY_REDUCTION = 0.2;

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface PressableScaleProps extends Omit<
  PressableProps,
  'style' | 'onPressIn' | 'onPressOut'
> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: role `button` by default; shrinks and fades while pressed. */
export function PressableScale({
  style,
  ...pressableProps
}: PressableScaleProps) {
  const scaleReduction = useReducedMotion() ? 0 : SCALE_REDUCTION;
  const isFocusable = useIsFocusable();
  const progress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(
    () => ({
      opacity: 1 - progress.get() * OPACITY_REDUCTION,
      transform: [{scale: 1 - progress.get() * scaleReduction}],
    }),
    [progress, scaleReduction],
  );
  const animateProgress = (target: number) =>
    progress.set(withTiming(target, {duration: durations.press}));
  return (
    <AnimatedPressable
      role="button"
      tabIndex={isFocusable ? undefined : -1}
      {...pressableProps}
      onPressIn={() => animateProgress(1)}
      onPressOut={() => animateProgress(0)}
      style={[style, pressStyle]}
    />
  );
}
