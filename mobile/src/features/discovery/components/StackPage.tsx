import type {Mode} from '@samewhere/contract';
import {useDeferredValue, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {createStyleHook, ModeAccent} from '../../../theme';
import {FocusScope, Stack} from '../../../ui';

interface StackPageProps {
  mode: Mode;
  isActive: boolean;
  children: ReactNode;
}

/** An inactive page stays laid out, invisible below the active one, so that a mode switch mounts no card. */
export function StackPage({mode, isActive, children}: StackPageProps) {
  const styles = useStyles();
  const isPreloaded = useDeferredValue(true, false);
  return (
    <Stack
      aria-hidden={!isActive}
      gap={10}
      collapsable={false}
      style={
        isActive ? styles.active : [StyleSheet.absoluteFill, styles.inactive]
      }>
      <ModeAccent mode={mode}>
        <FocusScope isFocusable={isActive}>
          {(isActive || isPreloaded) && children}
        </FocusScope>
      </ModeAccent>
    </Stack>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  // On Android, gestures would pass through a view without a background.
  active: {flexGrow: 1, zIndex: 1, backgroundColor: colors.background},
  inactive: {opacity: 0},
}));
