import type {CategoryId, Intent, Mode} from '@samewhere/contract';
import {radii, spacing} from './metrics';
import {
  PALETTES,
  type ColorScheme,
  type ColorToken,
  type ToneColors,
} from './palettes';
import {typography} from './typography';

/** A named pair of text and subtle colours. Every mode, intent and category id is a tone. */
export type Tone =
  | 'neutral'
  | 'accent'
  | 'danger'
  | 'success'
  | 'warning'
  | Mode
  | Intent
  | CategoryId;

/** A colour for text or an icon: a text token, or a tone, which gives its text colour. Fills are excluded. */
export type ForegroundColor =
  Extract<ColorToken, `text${string}` | `${string}Text`> | Tone;

export interface Theme {
  scheme: ColorScheme;
  colors: Record<ColorToken, string>;
  tones: Record<Tone, ToneColors>;
  spacing: typeof spacing;
  radii: typeof radii;
  typography: typeof typography;
}

function createTheme(scheme: ColorScheme, mode: Mode): Theme {
  const {colors, intents, categories} = PALETTES[scheme];
  const modeTones = {
    social: {text: colors.accentText, subtle: colors.accentSubtle},
    romantic: {text: colors.romanticText, subtle: colors.romanticSubtle},
  };
  const accent = modeTones[mode];
  return {
    scheme,
    colors: {
      ...colors,
      accentFill: mode === 'romantic' ? colors.romanticFill : colors.accentFill,
      accentText: accent.text,
      accentSubtle: accent.subtle,
    },
    tones: {
      neutral: {text: colors.textSecondary, subtle: colors.surfacePressed},
      accent,
      danger: {text: colors.dangerText, subtle: colors.dangerSubtle},
      success: {text: colors.successText, subtle: colors.successSubtle},
      warning: {text: colors.warningText, subtle: colors.warningSubtle},
      ...modeTones,
      ...intents,
      ...categories,
    },
    spacing,
    radii,
    typography,
  };
}

/** Created once, because style sheets are cached by theme identity. */
export const THEMES: Record<ColorScheme, Record<Mode, Theme>> = {
  dark: {
    social: createTheme('dark', 'social'),
    romantic: createTheme('dark', 'romantic'),
  },
  light: {
    social: createTheme('light', 'social'),
    romantic: createTheme('light', 'romantic'),
  },
};

function isTone(theme: Theme, color: ForegroundColor): color is Tone {
  return color in theme.tones;
}

export function resolveForegroundColor(theme: Theme, color: ForegroundColor) {
  return isTone(theme, color) ? theme.tones[color].text : theme.colors[color];
}
