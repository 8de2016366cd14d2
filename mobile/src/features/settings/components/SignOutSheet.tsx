import {useSessionManager} from '../../../services';
import {
  ConfirmSheet,
  useDeferredSheetAction,
  type SheetProps,
} from '../../../ui';

export function SignOutSheet({
  message,
  ...sheetProps
}: SheetProps & {message: string}) {
  const sessionManager = useSessionManager();
  // Signing out unmounts the screen, which must not happen under an open modal.
  const {closeAndRun, handleClosed} = useDeferredSheetAction(sheetProps);
  return (
    <ConfirmSheet
      {...sheetProps}
      title="Sign out?"
      message={message}
      confirmLabel="Sign out"
      onConfirm={() => closeAndRun(() => void sessionManager.signOut())}
      onClosed={handleClosed}
    />
  );
}
