import {createContext, useContext} from 'react';
import {THEMES} from './themes';

export const ThemeContext = createContext(THEMES.dark.social);

export function useTheme() {
  return useContext(ThemeContext);
}
