import {useRef} from 'react';
import type {ScrollViewProps} from 'react-native';

const END_TOLERANCE = 32;

/** Returns list props that keep the last message in view when the keyboard or the composer shrinks the list. */
export function useEndAnchor(scrollToEnd: () => void) {
  const scrollStateRef = useRef({offset: 0, isAtEnd: true});
  function restoreAnchor() {
    if (scrollStateRef.current.isAtEnd) {
      scrollToEnd();
    }
  }
  return {
    onLayout: restoreAnchor,
    onContentSizeChange: restoreAnchor,
    onScroll({nativeEvent: {contentOffset, contentSize, layoutMeasurement}}) {
      const previous = scrollStateRef.current;
      const offset = contentOffset.y;
      const endDistance =
        contentSize.height - layoutMeasurement.height - offset;
      scrollStateRef.current = {
        offset,
        isAtEnd:
          endDistance < END_TOLERANCE ||
          (previous.isAtEnd && offset >= previous.offset),
      };
    },
  } satisfies ScrollViewProps;
}
