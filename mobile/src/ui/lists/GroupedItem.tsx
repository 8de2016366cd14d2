import {View, type ViewProps} from 'react-native';
import {createStyleHook} from '../../theme';
import {Divider} from '../primitives/Divider';

interface GroupedItemProps extends ViewProps {
  isFirst: boolean;
  isLast: boolean;
}

/** One row's slice of a grouped card, for the items of a FlashList. */
export function GroupedItem({
  isFirst,
  isLast,
  style,
  children,
  ...viewProps
}: GroupedItemProps) {
  const styles = useStyles();
  return (
    <View
      {...viewProps}
      style={[
        styles.item,
        isFirst && styles.first,
        isLast && styles.last,
        style,
      ]}>
      {!isFirst && <Divider style={styles.divider} />}
      {children}
    </View>
  );
}

const useStyles = createStyleHook(({colors, radii, spacing}) => ({
  item: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.large,
    borderTopRightRadius: radii.large,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.large,
    borderBottomRightRadius: radii.large,
  },
  divider: {marginHorizontal: spacing.cardPadding},
}));
