import {useWindowDimensions} from 'react-native';

const LARGE_FONT_SCALE = 1.35;

/** True when text is enlarged so much that side-by-side content should stack. */
export function useIsLargeFontScale() {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
