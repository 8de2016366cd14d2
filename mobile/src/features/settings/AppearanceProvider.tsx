import type {PropsWithChildren} from 'react';
import {ThemeProvider} from '../../theme';

export function AppearanceProvider({children}: PropsWithChildren) {
  return <ThemeProvider>{children}</ThemeProvider>;
}
