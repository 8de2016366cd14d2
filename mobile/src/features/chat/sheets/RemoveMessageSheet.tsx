import {useMutation} from '@tanstack/react-query';
import {getErrorMessage} from '../../../services';
import {ConfirmSheet, type SheetProps} from '../../../ui';
import {useChatSession} from '../contexts';

interface RemoveMessageSheetProps extends SheetProps {
  messageId: string;
  isOwn: boolean;
}

export function RemoveMessageSheet({
  messageId,
  isOwn,
  ...sheetProps
}: RemoveMessageSheetProps) {
  const removal = useMutation({
    mutationFn: useChatSession().removeMessage,
    onSuccess: sheetProps.onClose,
  });
  const verb = isOwn ? 'Delete' : 'Remove';
  return (
    <ConfirmSheet
      {...sheetProps}
      destructive
      title={`${verb} this message?`}
      message={`It disappears for everyone in the tribe${isOwn ? '' : ', and its author is told'}. This can't be undone.`}
      confirmLabel={`${verb} for everyone`}
      busy={removal.isPending}
      error={removal.error && getErrorMessage(removal.error)}
      onConfirm={() => removal.mutate(messageId)}
      onClosed={removal.reset}
    />
  );
}
