import type {Mode} from '@samewhere/contract';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  COMPACT_MAX_FONT_SCALE,
  createStyleHook,
  type IconName,
} from '../../theme';
import {CountBadge, formatBadgeLabel} from '../labels/CountBadge';
import {Icon} from '../primitives/Icon';
import {PressableScale} from '../primitives/PressableScale';
import {Text} from '../primitives/Text';

export interface TabBarItem {
  label: string;
  /** The outline icon. */
  icon: IconName;
  /** The filled icon. */
  selectedIcon: IconName;
  selected: boolean;
  badgeCount?: number;
  /** The mode whose colour marks the selection. */
  accent?: Mode;
  onPress: () => void;
}

/** The bottom tabs, padded for the home indicator. */
export function TabBar({items}: {items: readonly TabBarItem[]}) {
  const styles = useStyles();
  const {bottom} = useSafeAreaInsets();
  return (
    <View
      role="tablist"
      aria-label="Main"
      style={[styles.bar, {paddingBottom: bottom}]}>
      {items.map(
        ({
          label,
          icon,
          selectedIcon,
          selected,
          badgeCount = 0,
          accent = 'social',
          onPress,
        }) => {
          const color = selected ? accent : 'textTertiary';
          return (
            <PressableScale
              key={label}
              role="tab"
              aria-label={formatBadgeLabel(label, badgeCount)}
              aria-selected={selected}
              onPress={() => onPress()}
              style={styles.tab}>
              <Icon
                name={selected ? selectedIcon : icon}
                size={26}
                color={color}
              />
              <Text
                weight="700"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
                style={styles.label}>
                {label}
              </Text>
              <CountBadge
                count={badgeCount}
                variant="icon"
                style={styles.badge}
              />
            </PressableScale>
          );
        },
      )}
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: 8,
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.backgroundElevated,
  },
  tab: {
    flex: 1,
    minHeight: 49,
    alignItems: 'center',
    gap: 2,
    paddingTop: 8,
    paddingBottom: 4,
  },
  label: {fontSize: 11, lineHeight: 14},
  badge: {position: 'absolute', top: 3, start: '50%', marginStart: 6},
}));
