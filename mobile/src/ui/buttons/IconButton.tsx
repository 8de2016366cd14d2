import {ActivityIndicator} from 'react-native';
import {
  createStyleHook,
  MIN_TOUCH_SIZE,
  resolveForegroundColor,
  useTheme,
  type IconName,
} from '../../theme';
import {CountBadge, formatBadgeLabel} from '../labels/CountBadge';
import {Icon} from '../primitives/Icon';
import {
  PressableScale,
  type PressableScaleProps,
} from '../primitives/PressableScale';

const VARIANTS = {
  surface: {color: 'textPrimary', size: MIN_TOUCH_SIZE, iconSize: 22},
  plain: {color: 'textPrimary', size: MIN_TOUCH_SIZE, iconSize: 22},
  onMedia: {color: 'textOnFill', size: MIN_TOUCH_SIZE, iconSize: 22},
  accent: {color: 'textOnFill', size: 48, iconSize: 26},
} as const;

interface IconButtonProps extends Omit<
  PressableScaleProps,
  'children' | 'onPress'
> {
  icon: IconName;
  /** Accessible name; a badge is appended to it: "Notifications, 3 unread". */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: number;
  iconSize?: number;
  badgeCount?: number;
  /** What the badge counts; "unread" by default. */
  badgeDescription?: string;
  busy?: boolean;
}

/** A round icon-only button with an optional count badge. */
export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  size = VARIANTS[variant].size,
  iconSize = VARIANTS[variant].iconSize,
  badgeCount = 0,
  badgeDescription,
  busy,
  disabled,
  style,
  ...pressableProps
}: IconButtonProps) {
  const theme = useTheme();
  const styles = useStyles();
  const color = disabled ? 'textTertiary' : VARIANTS[variant].color;
  return (
    <PressableScale
      aria-label={formatBadgeLabel(label, badgeCount, badgeDescription)}
      aria-busy={busy}
      {...pressableProps}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[
        styles.button,
        {width: size, height: size},
        variant !== 'plain' && styles[disabled ? 'surface' : variant],
        style,
      ]}>
      {busy ? (
        <ActivityIndicator
          aria-hidden
          color={resolveForegroundColor(theme, color)}
        />
      ) : (
        <Icon name={icon} size={iconSize} color={color} />
      )}
      <CountBadge count={badgeCount} variant="icon" style={styles.badge} />
    </PressableScale>
  );
}

const useStyles = createStyleHook(({colors, radii}) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  surface: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  accent: {backgroundColor: colors.accentFill},
  onMedia: {backgroundColor: colors.mediaOverlay},
  badge: {position: 'absolute', top: -3, end: -3},
}));
