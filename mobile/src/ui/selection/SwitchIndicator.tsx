import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {createStyleHook, durations} from '../../theme';

const THUMB_TRAVEL = 20;

/** The track and thumb of a switch; the enclosing control carries the role and state. */
export function SwitchIndicator({value}: {value: boolean}) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(
    () => ({
      transform: [
        {
          translateX: withTiming(value ? THUMB_TRAVEL : 0, {
            duration: durations.selection,
          }),
        },
      ],
    }),
    [value],
  );
  return (
    <View style={[styles.track, value && styles.checkedTrack]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

const useStyles = createStyleHook(({colors, radii}) => ({
  track: {
    width: 50,
    padding: 3,
    borderRadius: radii.full,
    backgroundColor: colors.borderControl,
  },
  checkedTrack: {backgroundColor: colors.accentFill},
  thumb: {
    width: 24,
    height: 24,
    borderRadius: radii.full,
    backgroundColor: colors.textOnFill,
  },
}));
