import {View, type StyleProp, type ViewStyle} from 'react-native';
import {createStyleHook, MIN_TOUCH_SIZE, type IconName} from '../../theme';
import {useIsLargeFontScale} from '../hooks/useIsLargeFontScale';
import {CountBadge} from '../labels/CountBadge';
import {Icon} from '../primitives/Icon';
import {PressableScale} from '../primitives/PressableScale';
import {Row} from '../primitives/Row';
import {Text} from '../primitives/Text';
import {SelectionFill} from './SelectionFill';

export interface SegmentOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  count?: number;
}

interface SegmentedControlProps<Value> {
  /** Accessible name of the group. */
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** `filled` draws the selection in the accent fill, as the mode control does. */
  variant?: 'neutral' | 'filled';
  /** `tablist` switches the content below; `radiogroup` sets a value. */
  role?: 'tablist' | 'radiogroup';
  style?: StyleProp<ViewStyle>;
}

/** A single choice among two to five short options. */
export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  variant = 'neutral',
  role = 'tablist',
  style,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const isLargeFontScale = useIsLargeFontScale();
  const selectedColor = variant === 'filled' ? 'textOnFill' : 'textPrimary';
  const isTabList = role === 'tablist';
  return (
    <View role={role} aria-label={label} style={[styles.control, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? selectedColor : 'textTertiary';
        return (
          <PressableScale
            key={option.value}
            role={isTabList ? 'tab' : 'radio'}
            aria-label={
              option.count ? `${option.label}, ${option.count}` : option.label
            }
            aria-selected={isTabList ? isSelected : undefined}
            aria-checked={isTabList ? undefined : isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.target, !isLargeFontScale && styles.equalWidth]}>
            <Row gap={6} justify="center" style={styles.segment}>
              <SelectionFill
                selected={isSelected}
                style={[styles.selection, styles[variant]]}
              />
              {option.icon && (
                <Icon name={option.icon} size={18} color={color} />
              )}
              <Text
                variant="label"
                color={color}
                align="center"
                style={styles.label}>
                {option.label}
              </Text>
              <CountBadge count={option.count ?? 0} />
            </Row>
          </PressableScale>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  control: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: 3,
    borderRadius: 14,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  // The target overlaps the control's border, so that both are 44 points high.
  target: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -1,
    paddingVertical: 4,
  },
  equalWidth: {flexBasis: 0},
  segment: {
    flexGrow: 1,
    paddingHorizontal: 4,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selection: {borderRadius: 11},
  neutral: {
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfacePressed,
  },
  filled: {backgroundColor: colors.accentFill},
  label: {flexShrink: 1},
}));
