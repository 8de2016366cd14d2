import {StyleSheet} from 'react-native';
import {spacing} from '../../../theme';

export const listStyles = StyleSheet.create({
  belowNavigationBar: {paddingTop: 8},
  /** A banner or search field between the screen's header and its list. */
  fixedHeader: {
    marginHorizontal: spacing.screenGutter,
    marginBottom: spacing.cardGap,
  },
});
