import {useSafeAreaInsets} from 'react-native-safe-area-context';

const MIN_PADDING = 12;

/** Returns a bottom bar's padding, and how much of it the keyboard may cover once it hides the home indicator. */
export function useBottomBarInsets() {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, MIN_PADDING);
  return {paddingBottom, keyboardOverlap: paddingBottom - MIN_PADDING};
}
