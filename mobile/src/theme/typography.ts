import type {TextStyle} from 'react-native';

export const typography = {
  display: {
    fontSize: 34,
    lineHeight: 40,
    fontWeight: '900',
    letterSpacing: -0.8,
  },
  title1: {
    fontSize: 28,
    lineHeight: 34,
    fontWeight: '900',
    letterSpacing: -0.6,
  },
  title2: {
    fontSize: 22,
    lineHeight: 28,
    fontWeight: '800',
    letterSpacing: -0.4,
  },
  headline: {
    fontSize: 16,
    lineHeight: 21,
    fontWeight: '800',
    letterSpacing: -0.2,
  },
  input: {fontSize: 16, lineHeight: 21, fontWeight: '400'},
  body: {fontSize: 15, lineHeight: 21, fontWeight: '400'},
  label: {fontSize: 14, lineHeight: 18, fontWeight: '700'},
  footnote: {fontSize: 13, lineHeight: 18, fontWeight: '500'},
  caption: {fontSize: 12, lineHeight: 16, fontWeight: '600'},
  overline: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '800',
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
  micro: {
    fontSize: 11,
    lineHeight: 14,
    fontWeight: '800',
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

const MAX_LARGE_TITLE_LENGTH = 40;

/** The variant for the user-written title of a detail screen. */
export function getTitleVariant(title: string): TextVariant {
  return title.length > MAX_LARGE_TITLE_LENGTH ? 'title2' : 'title1';
}
