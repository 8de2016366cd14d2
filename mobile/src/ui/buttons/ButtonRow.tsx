import {Children, isValidElement, type ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {useIsLargeFontScale} from '../hooks/useIsLargeFontScale';

// The row's width less its gaps. An equal share is each button's minimum, so short labels give equal widths.
const SHARED_WIDTH_PERCENT = 90;

interface ButtonRowProps {
  /** Which buttons take the free width: all of them, or only the last (the main action). */
  grow?: 'all' | 'last';
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Buttons side by side; they wrap when their labels do not fit, and stack at a large font scale. */
export function ButtonRow({grow = 'all', style, children}: ButtonRowProps) {
  const isStacked = useIsLargeFontScale();
  const buttons = Children.toArray(children).filter(isValidElement);
  const equalCellStyle: ViewStyle = {
    flexGrow: 1,
    minWidth: `${SHARED_WIDTH_PERCENT / buttons.length}%`,
  };
  return (
    <View style={[isStacked ? styles.stack : styles.row, style]}>
      {buttons.map((button, index) => (
        <View
          key={button.key}
          style={[
            styles.cell,
            grow === 'all' && equalCellStyle,
            grow === 'last' && index === buttons.length - 1 && styles.mainCell,
          ]}>
          {button}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  stack: {gap: 8},
  // A button that wraps onto a line of its own fills it.
  cell: {flexGrow: 1, maxWidth: '100%'},
  mainCell: {flexGrow: 100},
});
