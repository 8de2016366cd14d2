import type {ImageAsset} from '@samewhere/contract';
import {StyleSheet, useWindowDimensions} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {RemoteImage} from './RemoteImage';

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 80;

interface ZoomableImageProps {
  image: ImageAsset;
  label: string;
  /** `step` is 1 towards the next image and -1 towards the previous one. */
  onSwipeHorizontal: (step: number) => void;
  onSwipeDown: () => void;
}

/** A full-screen image with pinch and double-tap zoom. A drag pans while zoomed, and is otherwise a swipe. */
export function ZoomableImage({
  image,
  label,
  onSwipeHorizontal,
  onSwipeDown,
}: ZoomableImageProps) {
  const {width, height} = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const constrainOffset = (targetScale: number) => {
    'worklet';
    const overflowRatio = (targetScale - 1) / 2;
    offsetX.set(
      withTiming(
        clamp(offsetX.get(), -width * overflowRatio, width * overflowRatio),
      ),
    );
    offsetY.set(
      withTiming(
        clamp(offsetY.get(), -height * overflowRatio, height * overflowRatio),
      ),
    );
  };

  const pinch = Gesture.Pinch()
    .onChange(({scaleChange}) =>
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)),
    )
    .onEnd(() => constrainOffset(scale.get()));
  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange(({changeX, changeY}) => {
      offsetX.set(offsetX.get() + changeX);
      offsetY.set(offsetY.get() + changeY);
    })
    .onEnd(({translationX, translationY}, isCompleted) => {
      constrainOffset(scale.get());
      if (!isCompleted || scale.get() > 1) {
        return;
      }
      if (translationY > Math.max(SWIPE_DISTANCE, Math.abs(translationX))) {
        scheduleOnRN(onSwipeDown);
      } else if (Math.abs(translationX) > SWIPE_DISTANCE) {
        scheduleOnRN(onSwipeHorizontal, -Math.sign(translationX));
      }
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(SWIPE_DISTANCE / 2)
    .onStart(() => {
      const targetScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      scale.set(withTiming(targetScale));
      constrainOffset(targetScale);
    });

  const transformStyle = useAnimatedStyle(
    () => ({
      transform: [
        {translateX: offsetX.get()},
        {translateY: offsetY.get()},
        {scale: scale.get()},
      ],
    }),
    [offsetX, offsetY, scale],
  );

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <Animated.View style={styles.viewport}>
        <Animated.View style={[StyleSheet.absoluteFill, transformStyle]}>
          <RemoteImage
            image={image}
            label={label}
            contentFit="contain"
            style={styles.image}
          />
        </Animated.View>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: {flex: 1, overflow: 'hidden'},
  image: {flex: 1, backgroundColor: 'transparent'},
});
