import {useWindowDimensions} from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** True when a line holds less text than `minWidth` points do at font scale 1. */
export function useIsNarrowLayout(minWidth = MIN_REGULAR_WIDTH) {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < minWidth;
}
