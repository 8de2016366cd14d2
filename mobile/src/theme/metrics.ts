export const spacing = {
  screenGutter: 20,
  chatGutter: 12,
  cardPadding: 14,
  cardGap: 12,
} as const;

/** The steps allowed for gaps and padding, in points. */
export type SpacingStep = 0 | 2 | 4 | 6 | 8 | 10 | 12 | 14 | 16 | 20 | 24;

export const radii = {
  small: 8,
  medium: 12,
  large: 16,
  bubble: 18,
  extraLarge: 24,
  full: 999,
} as const;

/** Animation durations in milliseconds. */
export const durations = {
  press: 100,
  selection: 180,
  sheetIn: 280,
  sheetOut: 200,
  cardExit: 220,
  messageIn: 160,
  pulse: 1200,
  skeletonDelay: 150,
} as const;

export const MIN_TOUCH_SIZE = 44;

/** How far beyond each edge of the screen a list renders rows, in points. */
export const LIST_DRAW_DISTANCE = 250;

/** Font scale cap for text in a box that cannot grow: tab labels, badges and counters. */
export const COMPACT_MAX_FONT_SCALE = 1.3;
