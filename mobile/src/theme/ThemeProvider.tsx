import type {ReactNode} from 'react';
import {useColorScheme} from 'react-native';
import type {ColorScheme} from './palettes';
import {THEMES} from './themes';
import {ThemeContext} from './useTheme';

export type Appearance = 'system' | ColorScheme;

interface ThemeProviderProps {
  appearance?: Appearance;
  children: ReactNode;
}

/** Provides the light or dark theme; `system` follows the device setting. */
export function ThemeProvider({
  appearance = 'system',
  children,
}: ThemeProviderProps) {
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return <ThemeContext value={THEMES[scheme].social}>{children}</ThemeContext>;
}
