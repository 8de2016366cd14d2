import {useMemo} from 'react';
import {PanResponder, View} from 'react-native';
import {withTiming, type SharedValue} from 'react-native-reanimated';
import {createStyleHook, durations} from '../../theme';

const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 0.8;

interface SheetHandleProps {
  dragOffset: SharedValue<number>;
  onDismiss: () => void;
}

/** The handle of a BottomSheet. Dragging it down dismisses the sheet. */
export function SheetHandle({dragOffset, onDismiss}: SheetHandleProps) {
  const styles = useStyles();
  const {panHandlers} = useMemo(() => {
    const resetOffset = () =>
      dragOffset.set(withTiming(0, {duration: durations.sheetIn}));
    return PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderMove: (_, {dy}) => dragOffset.set(Math.max(0, dy)),
      onPanResponderTerminationRequest: () => false,
      onPanResponderTerminate: resetOffset,
      onPanResponderRelease: (_, {dy, vy}) => {
        // Reset in both cases, because `onDismiss` may keep the sheet open.
        resetOffset();
        if (dy > DISMISS_DISTANCE || vy > DISMISS_VELOCITY) {
          onDismiss();
        }
      },
    });
  }, [dragOffset, onDismiss]);
  return (
    <View {...panHandlers} style={styles.target}>
      <View style={styles.handle} />
    </View>
  );
}

const useStyles = createStyleHook(({colors, radii}) => ({
  target: {height: 24, alignItems: 'center', paddingTop: 8},
  handle: {
    width: 40,
    height: 4,
    borderRadius: radii.full,
    backgroundColor: colors.borderControl,
  },
}));
