import {memo, useDeferredValue, useMemo} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {durations, spacing} from '../../../theme';
import {PersonCard, type PersonCardProps} from './PersonCard';
import {SwipeStamp} from './SwipeStamp';

/** -1 is left (Skip) and 1 is right (Connect). */
export type SwipeDirection = -1 | 1;

interface DraggableCardProps extends PersonCardProps {
  /** In card widths. */
  offset: SharedValue<number>;
  opacity: SharedValue<number>;
  onSwipe(direction: SwipeDirection): void;
}

const COMMIT_OFFSET = 0.3;
const MAX_ROTATION_DEGREES = 8;
const ACTIVATION_DISTANCE = 10;
// A flick commits when the card would pass the threshold within this time.
const PROJECTION_SECONDS = 0.05;
export const CARD_TIMING = {duration: durations.cardExit};

/** Moves a person's card with a horizontal drag. */
function DraggableCardView({
  offset,
  opacity,
  onSwipe,
  ...cardProps
}: DraggableCardProps) {
  const cardWidth = useWindowDimensions().width - 2 * spacing.screenGutter;
  // The stamps are invisible until a drag, so the card's first frame does not wait for them.
  const hasStamps = useDeferredValue(true, false);

  const pan = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
        .onUpdate(({translationX}) => offset.set(translationX / cardWidth))
        .onEnd(({translationX, velocityX}, hasFinished) => {
          const direction = translationX < 0 ? -1 : 1;
          const projectedOffset =
            (translationX + velocityX * PROJECTION_SECONDS) / cardWidth;
          if (hasFinished && projectedOffset * direction > COMMIT_OFFSET) {
            scheduleOnRN(onSwipe, direction);
          } else {
            offset.set(withTiming(0, CARD_TIMING));
          }
        }),
    [cardWidth, onSwipe, offset],
  );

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
      <Animated.View style={[StyleSheet.absoluteFill, cardStyle]}>
        <PersonCard {...cardProps} />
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

export const DraggableCard = memo(DraggableCardView);
