import type {ConversationConnection} from '@samewhere/contract';
import {useAppNavigation} from '../../../navigation/types';
import {MutationSheet} from '../../../queryViews';
import type {SheetProps} from '../../../ui';
import {useEndConnectionMutation} from '../../connections/queries';

const UNMATCH_TEXT = {
  title: 'Unmatch?',
  message:
    "This conversation ends for both of you, and they can't message you or connect again. They get no notification.",
  confirmLabel: 'Unmatch',
};
const WITHDRAWAL_TEXT = {
  title: 'Withdraw your request?',
  message:
    "It disappears from their Requests, and messages that are still waiting won't be sent.",
  confirmLabel: 'Withdraw request',
};

export function getEndConnectionText({state}: ConversationConnection) {
  return state === 'accepted' ? UNMATCH_TEXT : WITHDRAWAL_TEXT;
}

export function EndConnectionSheet({
  connection,
  ...sheetProps
}: SheetProps & {connection: ConversationConnection}) {
  const navigation = useAppNavigation();
  const mutation = useEndConnectionMutation();

  return (
    <MutationSheet
      {...sheetProps}
      {...getEndConnectionText(connection)}
      destructive
      onConfirm={() => mutation.mutateAsync(connection.id)}
      onCompleted={navigation.goBack}
    />
  );
}
