/** Precedes leading right-to-left text that must not set the direction of its whole line. */
export const LEFT_TO_RIGHT_MARK = '\u200E';
const FIRST_STRONG_ISOLATE = '\u2068';
const POP_DIRECTIONAL_ISOLATE = '\u2069';
// Embeddings and overrides (U+202A to U+202E) and isolates (U+2066 to U+2069).
const DIRECTIONAL_CONTROLS = /[\u202A-\u202E\u2066-\u2069]/g;
// A paragraph separator terminates every open isolate. All but U+2029 are control characters.
const LINE_BREAKS = /[\p{Cc}\u2028\u2029]+/gu;
// The Hebrew to Arabic Extended blocks, and their presentation forms.
const RIGHT_TO_LEFT_CHARACTER = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

export function hasRightToLeftText(text: string) {
  return RIGHT_TO_LEFT_CHARACTER.test(text);
}

/** Removes the characters that override the direction of the text after them. */
export function stripBidiControls(text: string) {
  return text.replace(DIRECTIONAL_CONTROLS, '');
}

/** Prepares user text for embedding in a line, so that its direction cannot reorder adjacent text. */
export function isolateBidi(text: string) {
  const line = stripBidiControls(text).replace(LINE_BREAKS, ' ');
  return `${FIRST_STRONG_ISOLATE}${line}${POP_DIRECTIONAL_ISOLATE}`;
}
