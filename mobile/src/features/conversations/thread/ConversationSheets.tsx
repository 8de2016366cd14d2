import type {
  ConversationConnection,
  ConversationPreview,
} from '@samewhere/contract';
import {useAppNavigation} from '../../../navigation/types';
import {ActionSheet, ConfirmSheet, type SheetAction} from '../../../ui';
import {
  SafetySheets,
  type SafetySheetName,
} from '../../safety/components/SafetySheets';
import {usePeerRecord} from '../MessagingProvider';
import {useLocalWrite} from '../useLocalWrite';
import {EndConnectionSheet, getEndConnectionText} from './EndConnectionSheet';

export type ConversationSheetName = SafetySheetName | 'menu' | 'end' | 'delete';

interface ConversationSheetsProps {
  userId: string;
  /** Undefined when the person is not available; they can still be reported and blocked. */
  conversation?: ConversationPreview;
  visibleSheet: ConversationSheetName | null;
  onChangeSheet(name: ConversationSheetName | null): void;
}

function useMenuActions({
  userId,
  conversation,
  onChangeSheet,
}: ConversationSheetsProps): SheetAction[] {
  const navigation = useAppNavigation();
  const {keyTrust, lastMessage} = usePeerRecord(userId);
  const connection = conversation?.connection;
  const links: SheetAction[] = [
    {
      title: 'View profile',
      icon: 'account-outline',
      onPress: () => navigation.navigate('Profile', {userId}),
    },
    {
      title: 'Safety number',
      icon: 'shield-key-outline',
      value: keyTrust === 'verified' ? 'Verified' : undefined,
      onPress: () => navigation.navigate('SafetyNumber', {userId}),
    },
  ];
  const deleteAction: SheetAction = {
    title: 'Delete messages',
    icon: 'delete-outline',
    onPress: () => onChangeSheet('delete'),
  };
  const createEndAction = (
    endedConnection: ConversationConnection,
  ): SheetAction => ({
    title: getEndConnectionText(endedConnection).confirmLabel,
    icon: 'account-minus-outline',
    tone: 'danger',
    onPress: () => onChangeSheet('end'),
  });
  return [
    ...(conversation ? links : []),
    ...(lastMessage ? [deleteAction] : []),
    ...(connection && connection.state !== 'incoming_request'
      ? [createEndAction(connection)]
      : []),
    {
      title: 'Block',
      icon: 'cancel',
      tone: 'danger',
      onPress: () => onChangeSheet('block'),
    },
    {
      title: 'Report',
      subtitle: "We can't read your messages, so tell us what happened",
      icon: 'flag-outline',
      onPress: () => onChangeSheet('report'),
    },
  ];
}

/** The conversation's menu and the sheets that it opens. */
export function ConversationSheets(props: ConversationSheetsProps) {
  const {userId, conversation, visibleSheet, onChangeSheet} = props;
  const navigation = useAppNavigation();
  const runWrite = useLocalWrite();
  const actions = useMenuActions(props);
  const closeSheet = () => onChangeSheet(null);

  function deleteMessages() {
    closeSheet();
    runWrite(engine => engine.deleteHistory(userId));
  }

  return (
    <>
      <ActionSheet
        visible={visibleSheet === 'menu'}
        label="Conversation options"
        actions={actions}
        onClose={closeSheet}
      />
      <SafetySheets
        visibleSheet={
          visibleSheet === 'block' || visibleSheet === 'report'
            ? visibleSheet
            : null
        }
        person={
          conversation?.peer ?? {
            userId,
            displayName: 'this person',
            avatar: null,
          }
        }
        onClose={closeSheet}
        onBlocked={navigation.popToTop}
      />
      <ConfirmSheet
        visible={visibleSheet === 'delete'}
        title="Delete these messages?"
        message="They are erased from this phone and can't be restored. The other person keeps their copy."
        confirmLabel="Delete from this phone"
        destructive
        onConfirm={deleteMessages}
        onClose={closeSheet}
      />
      {conversation?.connection && (
        <EndConnectionSheet
          visible={visibleSheet === 'end'}
          connection={conversation.connection}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
