import {View, type ViewProps} from 'react-native';
import {createStyleHook} from '../../theme';
import {ScrollEdgeFade} from './ScrollEdgeFade';
import {useBottomBarInsets} from './useBottomBarInsets';

interface BottomBarProps extends ViewProps {
  /** `plain` has the screen's background and no hairline, as under a form. */
  variant?: 'elevated' | 'plain';
}

/** Holds a screen's main action above the home indicator; the last child of a Screen. */
export function BottomBar({
  variant = 'elevated',
  style,
  children,
  ...viewProps
}: BottomBarProps) {
  const styles = useStyles();
  const {paddingBottom} = useBottomBarInsets();
  return (
    <View
      {...viewProps}
      style={[styles.bar, styles[variant], {paddingBottom}, style]}>
      {variant === 'plain' && <ScrollEdgeFade background="background" />}
      {children}
    </View>
  );
}

const useStyles = createStyleHook(({colors, spacing}) => ({
  bar: {gap: 8, paddingTop: 12, paddingHorizontal: spacing.screenGutter},
  elevated: {
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.backgroundElevated,
  },
  plain: {backgroundColor: colors.background},
}));
