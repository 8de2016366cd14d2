import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {durations} from '../../theme';

interface SelectionFillProps {
  selected: boolean;
  style: StyleProp<ViewStyle>;
}

/** The selected background of a control, which fades in and out. It is the first child of a parent with a 1-point border, and covers that border. */
export function SelectionFill({selected, style}: SelectionFillProps) {
  const fadeStyle = useAnimatedStyle(
    () => ({
      opacity: withTiming(selected ? 1 : 0, {duration: durations.selection}),
    }),
    [selected],
  );
  return <Animated.View style={[styles.fill, style, fadeStyle]} />;
}

const styles = StyleSheet.create({
  fill: {position: 'absolute', top: -1, bottom: -1, start: -1, end: -1},
});
