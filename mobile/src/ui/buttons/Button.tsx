import {ActivityIndicator, StyleSheet} from 'react-native';
import {
  createStyleHook,
  MIN_TOUCH_SIZE,
  resolveForegroundColor,
  useTheme,
  type ForegroundColor,
  type IconName,
} from '../../theme';
import {useIsLargeFontScale} from '../hooks/useIsLargeFontScale';
import {Icon} from '../primitives/Icon';
import {
  PressableScale,
  type PressableScaleProps,
} from '../primitives/PressableScale';
import {Row} from '../primitives/Row';
import {Text} from '../primitives/Text';

const LABEL_COLORS = {
  primary: 'textOnFill',
  secondary: 'textPrimary',
  tonal: 'accentText',
  destructive: 'dangerText',
  text: 'accentText',
  onMedia: 'textOnFill',
} as const satisfies Record<string, ForegroundColor>;

export type ButtonVariant = keyof typeof LABEL_COLORS;

export interface ButtonProps extends Omit<
  PressableScaleProps,
  'children' | 'onPress'
> {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  small?: boolean;
  /** Shows a spinner at the same width and ignores presses. */
  busy?: boolean;
}

/** A labelled button, 52 points high, or 44 when `small`. */
export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  small,
  busy,
  disabled,
  style,
  ...pressableProps
}: ButtonProps) {
  const theme = useTheme();
  const styles = useStyles();
  // Enlarged labels need the whole width.
  const isIconHidden = useIsLargeFontScale();
  const color = disabled ? 'textTertiary' : LABEL_COLORS[variant];
  return (
    <PressableScale
      aria-label={pressableProps.accessibilityLabel ?? label}
      aria-busy={busy}
      {...pressableProps}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[
        styles.button,
        small && styles.small,
        styles[variant],
        disabled && variant !== 'text' && styles.disabled,
        style,
      ]}>
      <Row gap={small ? 6 : 8} justify="center" style={busy && styles.hidden}>
        {icon && !isIconHidden && (
          <Icon name={icon} size={small ? 18 : 20} color={color} />
        )}
        <Text
          variant={small ? 'label' : 'headline'}
          weight={variant === 'text' ? '700' : undefined}
          color={color}
          align="center"
          style={styles.label}>
          {label}
        </Text>
      </Row>
      {busy && (
        <ActivityIndicator
          aria-hidden
          color={resolveForegroundColor(theme, color)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </PressableScale>
  );
}

const useStyles = createStyleHook(({colors, radii}) => ({
  button: {
    minHeight: 52,
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: radii.large,
  },
  small: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 10,
    borderRadius: radii.medium,
  },
  primary: {backgroundColor: colors.accentFill},
  secondary: {
    backgroundColor: colors.surfaceRaised,
    borderWidth: 1,
    borderColor: colors.border,
  },
  tonal: {backgroundColor: colors.accentSubtle},
  destructive: {backgroundColor: colors.dangerSubtle},
  text: {minHeight: MIN_TOUCH_SIZE},
  onMedia: {backgroundColor: colors.mediaOverlay, borderRadius: radii.full},
  disabled: {backgroundColor: colors.surfacePressed},
  label: {flexShrink: 1},
  hidden: {opacity: 0},
}));
