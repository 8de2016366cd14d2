import {useMemo, useState} from 'react';
import type {ChatRow} from './chatRows';

/** More than fill a screen. */
const SLIDING_ROW_COUNT = 40;

/**
 * While `isSliding`, returns a fixed number of the latest rows, so that those on screen are replaced in place. A
 * growing list would scroll to rows that are not rendered yet, and show an empty frame for every large batch.
 * `remountList` runs during the first such render, because FlashList would answer the shorter data by scrolling back.
 */
export function useSlidingRows(
  rows: readonly ChatRow[],
  isSliding: boolean,
  remountList: () => void,
) {
  const [wasSliding, setWasSliding] = useState(false);
  if (isSliding !== wasSliding) {
    setWasSliding(isSliding);
    if (isSliding) {
      remountList();
    }
  }
  return useMemo(
    () => (isSliding ? rows.slice(-SLIDING_ROW_COUNT) : rows),
    [isSliding, rows],
  );
}
