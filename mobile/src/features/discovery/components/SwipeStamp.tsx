import {memo} from 'react';
import Animated, {
  clamp,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import {createStyleHook} from '../../../theme';
import {Icon, Text} from '../../../ui';

interface SwipeStampProps {
  offset: SharedValue<number>;
  /** The offset at which the stamp is opaque: negative for Skip, positive for Connect. */
  commitOffset: number;
}

/** Names the action that releasing the card will take. */
function SwipeStampView({offset, commitOffset}: SwipeStampProps) {
  const styles = useStyles();
  const isConnect = commitOffset > 0;
  const fadeStyle = useAnimatedStyle(
    () => ({opacity: clamp(offset.get() / commitOffset, 0, 1)}),
    [commitOffset, offset],
  );
  return (
    <Animated.View
      aria-hidden
      style={[
        styles.stamp,
        isConnect ? styles.connect : styles.skip,
        fadeStyle,
      ]}>
      <Icon name={isConnect ? 'check' : 'close'} size={24} color="textOnFill" />
      <Text variant="title2" color="textOnFill">
        {isConnect ? 'Connect' : 'Skip'}
      </Text>
    </Animated.View>
  );
}

export const SwipeStamp = memo(SwipeStampView);

const useStyles = createStyleHook(({colors, radii}) => ({
  stamp: {
    position: 'absolute',
    top: 72,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 16,
    paddingVertical: 10,
    borderRadius: radii.large,
    pointerEvents: 'none',
  },
  connect: {left: 16, backgroundColor: colors.accentFill},
  skip: {right: 16, backgroundColor: colors.mediaOverlay},
}));
