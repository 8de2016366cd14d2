import {MutationSheet} from '../../../queryViews';
import type {SheetProps} from '../../../ui';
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
  const {removeMessage} = useChatSession();
  const verb = isOwn ? 'Delete' : 'Remove';
  return (
    <MutationSheet
      {...sheetProps}
      destructive
      title={`${verb} this message?`}
      message={`It disappears for everyone in the tribe${isOwn ? '' : ', and its author is told'}. This can't be undone.`}
      confirmLabel={`${verb} for everyone`}
      onConfirm={() => removeMessage(messageId)}
    />
  );
}
