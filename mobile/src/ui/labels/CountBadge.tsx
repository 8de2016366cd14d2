import {View, type StyleProp, type ViewStyle} from 'react-native';
import {formatBadgeCount} from '../../formatting';
import {COMPACT_MAX_FONT_SCALE, createStyleHook} from '../../theme';
import {Text} from '../primitives/Text';

interface CountBadgeProps {
  count: number;
  /** `row` is the accent badge of a list row; `icon` is the red badge on an icon. */
  variant?: 'row' | 'icon';
  style?: StyleProp<ViewStyle>;
}

/** Returns the accessible name of a control with a badge: "Notifications, 3 unread". */
export function formatBadgeLabel(
  label: string,
  count: number,
  description = 'unread',
) {
  return count > 0
    ? `${label}, ${formatBadgeCount(count)} ${description}`
    : label;
}

/** A count in a pill, capped at "99+". Renders nothing for 0. */
export function CountBadge({count, variant = 'row', style}: CountBadgeProps) {
  const styles = useStyles();
  if (count <= 0) {
    return null;
  }
  return (
    <View style={[styles.badge, styles[variant], style]}>
      <Text
        variant="micro"
        color="textOnFill"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.count}>
        {formatBadgeCount(count)}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(({colors, radii}) => ({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: radii.full,
  },
  row: {minWidth: 20, minHeight: 20, backgroundColor: colors.accentFill},
  icon: {minWidth: 18, minHeight: 18, backgroundColor: colors.dangerFill},
  count: {letterSpacing: 0},
}));
