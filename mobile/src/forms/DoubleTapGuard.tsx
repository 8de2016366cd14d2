import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDebouncedValue} from '../services';

const DOUBLE_TAP_INTERVAL_MS = 350;

interface DoubleTapGuardProps {
  /** Changes when a press puts another control in the same position, such as the next step or the next item of a queue. */
  contentKey: string | number;
  /** Takes the parent's free height, for a screen or a list. */
  fillsParent?: boolean;
  children: ReactNode;
}

/** Ignores touches just after the content changes, so that a double tap cannot act on something that the user has not seen. */
export function DoubleTapGuard({
  contentKey,
  fillsParent,
  children,
}: DoubleTapGuardProps) {
  const hasJustChanged =
    useDebouncedValue(contentKey, DOUBLE_TAP_INTERVAL_MS) !== contentKey;
  return (
    <View
      collapsable={false}
      style={[fillsParent && styles.filled, hasJustChanged && styles.inert]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  filled: {flex: 1},
  inert: {pointerEvents: 'none'},
});
