import type {Mode} from '@samewhere/contract';
import {useDeferredValue, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {ModeAccent} from '../../../theme';
import {FocusScope, Stack} from '../../../ui';

interface StackPageProps {
  mode: Mode;
  isActive: boolean;
  children: ReactNode;
}

/** An inactive page stays laid out, invisible below the active one, so that a mode switch mounts no card. */
export function StackPage({mode, isActive, children}: StackPageProps) {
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

const styles = StyleSheet.create({
  active: {flexGrow: 1, zIndex: 1},
  inactive: {opacity: 0, pointerEvents: 'none'},
});
