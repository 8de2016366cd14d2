import {View, type StyleProp, type ViewStyle} from 'react-native';
import {createStyleHook} from '../../theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
  style?: StyleProp<ViewStyle>;
}

/** Converts `progress` from 0..1 to a whole percentage. */
export function toPercent(progress: number) {
  return Math.round(Math.min(1, Math.max(0, progress)) * 100);
}

/** A determinate bar, 4 points high. */
export function ProgressBar({label, progress, style}: ProgressBarProps) {
  const styles = useStyles();
  const percent = toPercent(progress);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}>
      <View style={[styles.fill, {width: `${percent}%`}]} />
    </View>
  );
}

const useStyles = createStyleHook(({colors, radii}) => ({
  track: {
    alignSelf: 'stretch',
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
  fill: {
    height: 4,
    borderRadius: radii.full,
    backgroundColor: colors.accentText,
  },
}));
