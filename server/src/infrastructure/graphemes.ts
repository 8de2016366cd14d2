const graphemeSegmenter = new Intl.Segmenter();

/** Returns the first `maxCount` grapheme clusters of `text`. */
export function truncateGraphemes(text: string, maxCount: number) {
  if (text.length <= maxCount) {
    return text;
  }
  let graphemeCount = 0;
  for (const {index} of graphemeSegmenter.segment(text)) {
    if (++graphemeCount > maxCount) {
      return text.slice(0, index);
    }
  }
  return text;
}
