import {
  createStyleHook,
  MIN_TOUCH_SIZE,
  type ForegroundColor,
  type IconName,
} from '../../theme';
import {InlineIcon} from '../primitives/InlineIcon';
import {
  PressableScale,
  type PressableScaleProps,
} from '../primitives/PressableScale';
import {Row} from '../primitives/Row';
import {Text} from '../primitives/Text';
import {SelectionFill} from './SelectionFill';

interface FilterChipProps extends Omit<
  PressableScaleProps,
  'children' | 'style'
> {
  label: string;
  /** Replaced by a check while selected. */
  icon?: IconName;
  iconColor?: ForegroundColor;
  selected?: boolean;
  /** `checkbox` by default; `radio` needs a ChipRow with `role="radiogroup"`. */
  role?: 'checkbox' | 'radio' | 'button';
}

/** A selectable pill, 38 points high inside a 44-point target. */
export function FilterChip({
  label,
  icon,
  iconColor = 'textSecondary',
  selected = false,
  role = 'checkbox',
  ...pressableProps
}: FilterChipProps) {
  const styles = useStyles();
  return (
    <PressableScale
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : selected}
      {...pressableProps}
      style={styles.target}>
      <Row gap={6} style={styles.chip}>
        <SelectionFill selected={selected} style={styles.selected} />
        {icon && (
          <InlineIcon
            name={selected ? 'check' : icon}
            size={16}
            color={selected ? 'textOnFill' : iconColor}
          />
        )}
        <Text
          variant="label"
          color={selected ? 'textOnFill' : 'textSecondary'}
          style={styles.label}>
          {label}
        </Text>
      </Row>
    </PressableScale>
  );
}

const useStyles = createStyleHook(({colors, radii}) => ({
  target: {minHeight: MIN_TOUCH_SIZE, justifyContent: 'center'},
  chip: {
    minHeight: 38,
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: {
    borderRadius: radii.full,
    backgroundColor: colors.accentFill,
  },
  label: {flexShrink: 1},
}));
