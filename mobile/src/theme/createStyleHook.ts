import {StyleSheet} from 'react-native';
import type {Theme} from './themes';
import {useTheme} from './useTheme';

/** Returns a `useStyles` hook whose style sheet is created once per theme. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (
    theme: Theme,
  ) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
) {
  const stylesByTheme = new Map<Theme, Styles>();
  return function useStyles(): Styles {
    const theme = useTheme();
    let styles = stylesByTheme.get(theme);
    if (!styles) {
      styles = StyleSheet.create<Styles>(createStyles(theme));
      stylesByTheme.set(theme, styles);
    }
    return styles;
  };
}
