import {useEffect, useState} from 'react';
import type {ViewProps} from 'react-native';
import Animated from 'react-native-reanimated';
import {durations} from '../../theme';
import {usePulseStyle} from '../hooks/usePulseStyle';

/** Wraps a layout of SkeletonBlocks: invisible for 150 ms, so that a fast response shows no flash, then pulsing. */
export function Skeleton({
  style,
  children,
}: Pick<ViewProps, 'style' | 'children'>) {
  const [isVisible, setIsVisible] = useState(false);
  const pulseStyle = usePulseStyle(durations.skeletonDelay);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), durations.skeletonDelay);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[style, pulseStyle]}>
      {isVisible && children}
    </Animated.View>
  );
}
