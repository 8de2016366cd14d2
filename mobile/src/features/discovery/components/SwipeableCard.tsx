import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  ReduceMotion,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import useLatestCallback from 'use-latest-callback';
import {FocusScope} from '../../../ui';
import {CARD_TIMING, DraggableCard, type SwipeDirection} from './DraggableCard';
import type {PersonCardProps} from './PersonCard';

interface SwipeableCardProps extends PersonCardProps {
  isTop: boolean;
  /** The side from which a returning card comes back. */
  entryDirection?: SwipeDirection;
  exitDirection?: SwipeDirection;
  onSwipe(direction: SwipeDirection): void;
}

/** In card widths. */
const EXIT_OFFSET = 1.3;

/** Moves a card in and out of the stack, without rendering its content again. */
export function SwipeableCard({
  isTop,
  entryDirection,
  exitDirection,
  onSwipe,
  ...cardProps
}: SwipeableCardProps) {
  const {displayName, age} = cardProps.card;
  const isMotionReduced = useReducedMotion();
  const offset = useSharedValue((entryDirection ?? 0) * EXIT_OFFSET);
  const opacity = useSharedValue(entryDirection && isMotionReduced ? 0 : 1);

  useEffect(() => {
    const fadesOut = isMotionReduced && exitDirection !== undefined;
    opacity.set(
      withTiming(fadesOut ? 0 : 1, {
        ...CARD_TIMING,
        reduceMotion: ReduceMotion.Never,
      }),
    );
    if (!fadesOut) {
      offset.set(withTiming((exitDirection ?? 0) * EXIT_OFFSET, CARD_TIMING));
    }
  }, [exitDirection, isMotionReduced, offset, opacity]);

  // A refetch can replace the top card during a drag, and a second finger can reach the next one.
  const finishSwipe = useLatestCallback((direction: SwipeDirection) => {
    if (isTop) {
      onSwipe(direction);
    } else if (!exitDirection) {
      offset.set(withTiming(0, CARD_TIMING));
    }
  });

  return (
    <View
      role="group"
      aria-label={`${displayName}, ${age}`}
      aria-hidden={!isTop}
      collapsable={false}
      style={[StyleSheet.absoluteFill, exitDirection && styles.leaving]}>
      <FocusScope isFocusable={isTop}>
        <DraggableCard
          {...cardProps}
          offset={offset}
          opacity={opacity}
          onSwipe={finishSwipe}
        />
      </FocusScope>
    </View>
  );
}

const styles = StyleSheet.create({leaving: {pointerEvents: 'none'}});
