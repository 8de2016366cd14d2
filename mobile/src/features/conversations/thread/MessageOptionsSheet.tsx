import {useSystemActions} from '../../../platform';
import {ActionSheet, type SheetAction, type SheetProps} from '../../../ui';
import {getDeliveryState, type LocalMessage} from '../engine/records';
import {usePeerRecord} from '../MessagingProvider';
import {useLocalWrite} from '../useLocalWrite';

interface MessageOptionsSheetProps extends SheetProps {
  peerId: string;
  message: LocalMessage;
}

export function MessageOptionsSheet({
  peerId,
  message,
  ...sheetProps
}: MessageOptionsSheetProps) {
  const {copyText} = useSystemActions();
  const runWrite = useLocalWrite();
  const {failure} = getDeliveryState(usePeerRecord(peerId), message);
  const actions: SheetAction[] = [
    {
      title: 'Copy text',
      icon: 'content-copy',
      onPress: () => copyText(message.text),
    },
  ];
  // A plan message has changed the state of other plan cards, so it can only be retried or superseded.
  if (failure && !message.plan) {
    actions.push({
      title: 'Delete unsent message',
      icon: 'delete-outline',
      tone: 'danger',
      onPress: () =>
        runWrite(engine => engine.deleteFailedMessage(peerId, message.index)),
    });
  }
  return (
    <ActionSheet {...sheetProps} label="Message options" actions={actions} />
  );
}
