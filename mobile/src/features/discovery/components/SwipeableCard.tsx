import {useDeferredValue, useEffect, type ReactNode} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {durations, spacing} from '../../../theme';
import {SwipeStamp} from './SwipeStamp';

/** -1 is left (Skip) and 1 is right (Connect). */
export type SwipeDirection = -1 | 1;

interface SwipeableCardProps {
  label: string;
  isTop: boolean;
  /** The side from which a returning card comes back. */
  entryDirection?: SwipeDirection;
  exitDirection?: SwipeDirection;
  onSwipe(direction: SwipeDirection): void;
  children: ReactNode;
}

// Offsets are in card widths.
const COMMIT_OFFSET = 0.3;
const EXIT_OFFSET = 1.3;
const MAX_ROTATION_DEGREES = 8;
const ACTIVATION_DISTANCE = 10;
// A flick commits when the card would pass the threshold within this time.
const PROJECTION_SECONDS = 0.05;
const TIMING = {duration: durations.cardExit};

/** Moves a card with a horizontal drag, and in and out of the stack. */
export function SwipeableCard({
  label,
  isTop,
  entryDirection,
  exitDirection,
  onSwipe,
  children,
}: SwipeableCardProps) {
  const cardWidth = useWindowDimensions().width - 2 * spacing.screenGutter;
  const isMotionReduced = useReducedMotion();
  const offset = useSharedValue((entryDirection ?? 0) * EXIT_OFFSET);
  const opacity = useSharedValue(entryDirection && isMotionReduced ? 0 : 1);
  // The stamps are invisible until a drag, so the card's first frame does not wait for them.
  const hasStamps = useDeferredValue(true, false);

  useEffect(() => {
    const fadesOut = isMotionReduced && exitDirection !== undefined;
    opacity.set(
      withTiming(fadesOut ? 0 : 1, {
        ...TIMING,
        reduceMotion: ReduceMotion.Never,
      }),
    );
    if (!fadesOut) {
      offset.set(withTiming((exitDirection ?? 0) * EXIT_OFFSET, TIMING));
    }
  }, [exitDirection, isMotionReduced, offset, opacity]);

  const pan = Gesture.Pan()
    .enabled(isTop)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({translationX}) => offset.set(translationX / cardWidth))
    .onEnd(({translationX, velocityX}, hasFinished) => {
      const direction = translationX < 0 ? -1 : 1;
      const projectedOffset =
        (translationX + velocityX * PROJECTION_SECONDS) / cardWidth;
      if (hasFinished && projectedOffset * direction > COMMIT_OFFSET) {
        scheduleOnRN(onSwipe, direction);
      } else {
        offset.set(withTiming(0, TIMING));
      }
    });

  const cardStyle = useAnimatedStyle(
    () => ({
      opacity: opacity.get(),
      transform: [
        {translateX: offset.get() * cardWidth},
        {rotate: `${clamp(2 * offset.get(), -1, 1) * MAX_ROTATION_DEGREES}deg`},
      ],
    }),
    [cardWidth, offset, opacity],
  );

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <Animated.View
        role="group"
        aria-label={label}
        aria-hidden={!isTop}
        style={[StyleSheet.absoluteFill, !isTop && styles.inactive, cardStyle]}>
        {children}
        {hasStamps && (
          <>
            <SwipeStamp offset={offset} commitOffset={-COMMIT_OFFSET} />
            <SwipeStamp offset={offset} commitOffset={COMMIT_OFFSET} />
          </>
        )}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({inactive: {pointerEvents: 'none'}});
