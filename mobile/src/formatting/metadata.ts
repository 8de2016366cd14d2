const NO_BREAK_SPACE = '\u00A0';

/** "`text` · `detail`". A line can break after the separator, but not before it or inside `detail`. */
export function appendDetail(text: string, detail: string) {
  return `${text}${NO_BREAK_SPACE}· ${detail.replaceAll(' ', NO_BREAK_SPACE)}`;
}
