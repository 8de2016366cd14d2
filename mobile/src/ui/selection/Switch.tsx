import {StyleSheet} from 'react-native';
import {MIN_TOUCH_SIZE} from '../../theme';
import {PressableScale} from '../primitives/PressableScale';
import {SwitchIndicator} from './SwitchIndicator';

interface SwitchProps {
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
}

/** A standalone switch. In a list use SwitchRow, whose whole row is the target. */
export function Switch({label, value, onValueChange, disabled}: SwitchProps) {
  return (
    <PressableScale
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      style={styles.target}>
      <SwitchIndicator value={value} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  target: {minHeight: MIN_TOUCH_SIZE, justifyContent: 'center'},
});
