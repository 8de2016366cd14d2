import {useEffect} from 'react';
import {
  cancelAnimation,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {durations} from '../../theme';

const MIN_OPACITY = 0.45;

/** Returns an animated style whose opacity pulses; it stays constant under Reduce Motion. */
export function usePulseStyle(delayMs = 0) {
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  useEffect(() => {
    if (!isMotionReduced) {
      const fade = withTiming(MIN_OPACITY, {duration: durations.pulse / 2});
      opacity.set(withDelay(delayMs, withRepeat(fade, -1, true)));
    }
    return () => cancelAnimation(opacity);
  }, [delayMs, isMotionReduced, opacity]);
  return useAnimatedStyle(() => ({opacity: opacity.get()}), [opacity]);
}
