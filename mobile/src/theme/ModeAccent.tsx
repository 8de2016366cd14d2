import type {Mode} from '@samewhere/contract';
import type {ReactNode} from 'react';
import {THEMES} from './themes';
import {ThemeContext, useTheme} from './useTheme';

interface ModeAccentProps {
  mode: Mode;
  children: ReactNode;
}

/** Replaces the `accent*` tokens of its subtree with the colours of `mode`. */
export function ModeAccent({mode, children}: ModeAccentProps) {
  const {scheme} = useTheme();
  return <ThemeContext value={THEMES[scheme][mode]}>{children}</ThemeContext>;
}
