export * from './createStyleHook';
export * from './descriptors';
export * from './memoizeStyle';
export * from './metrics';
export * from './ModeAccent';
export type {ColorScheme, ColorToken, ToneColors} from './palettes';
export * from './ThemeProvider';
export {
  resolveForegroundColor,
  type ForegroundColor,
  type Theme,
  type Tone,
} from './themes';
export * from './typography';
export {useTheme} from './useTheme';
