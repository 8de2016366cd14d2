import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import {useRef, useState} from 'react';
import {ConfirmSheet, useDeferredSheetAction} from '../ui';

/** Asks before a screen with unsaved changes closes. Render `discardSheet`; call `leaveScreen` after saving. */
export function useDiscardGuard(hasUnsavedChanges: boolean) {
  const navigation = useNavigation();
  const isSavedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  const closeSheet = () => setBlockedAction(null);
  const {closeAndRun, handleClosed} = useDeferredSheetAction({
    onClose: closeSheet,
  });

  usePreventRemove(hasUnsavedChanges, ({data: {action}}) =>
    isSavedRef.current ? navigation.dispatch(action) : setBlockedAction(action),
  );

  return {
    /** Runs `navigate` without asking. */
    leaveScreen(navigate = () => navigation.goBack()) {
      isSavedRef.current = true;
      // The user may have left while the request was in flight.
      if (navigation.isFocused()) {
        navigate();
      }
    },
    discardSheet: (
      <ConfirmSheet
        visible={blockedAction !== null}
        destructive
        title="Discard your changes?"
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        onConfirm={() =>
          closeAndRun(() => blockedAction && navigation.dispatch(blockedAction))
        }
        onClose={closeSheet}
        onClosed={handleClosed}
      />
    ),
  };
}
