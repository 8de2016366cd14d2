import {useRef} from 'react';
import type {SheetProps} from './BottomSheet';

/** For a sheet whose actions open another modal: pass `handleClosed` as its `onClosed`, and call `closeAndRun(action)`. */
export function useDeferredSheetAction({
  onClose,
  onClosed,
}: Omit<SheetProps, 'visible'>) {
  const pendingActionRef = useRef<(() => void) | null>(null);

  function closeAndRun(action: () => void) {
    pendingActionRef.current = action;
    onClose();
  }

  function handleClosed() {
    const action = pendingActionRef.current;
    pendingActionRef.current = null;
    onClosed?.();
    action?.();
  }

  return {closeAndRun, handleClosed};
}
