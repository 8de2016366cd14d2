import {useState} from 'react';
import {
  ActionSheet,
  Avatar,
  Card,
  Row,
  Stack,
  Text,
  type SheetProps,
} from '../../../ui';
import {useOptimisticMessage, useSender} from '../chatHooks';
import {usePostingRestriction} from '../composer/usePostingRestriction';
import {isTombstone} from '../list/chatRows';
import {describeTombstone, summarizeMessage} from '../message/messageLabels';
import {SenderLine} from '../message/SenderLine';
import {ReactionPicker} from './ReactionPicker';
import {useMenuActions, type MenuOptions} from './useMenuActions';

/** The long-press sheet: the message, reactions, actions and host tools. */
export function MessageMenuSheet({
  visible,
  onClose,
  ...options
}: SheetProps & MenuOptions) {
  const message = useOptimisticMessage(options.message);
  const {sender} = useSender(message.senderId);
  const restriction = usePostingRestriction(options.tribe);
  const {actions, hostActions} = useMenuActions(options, restriction === null);
  const [isPickerExpanded, setIsPickerExpanded] = useState(false);
  const canReact =
    message.status === 'visible' &&
    !options.outboxEntry &&
    (restriction?.allowsResponses ?? true);
  const hasActions = !isPickerExpanded && !isTombstone(message);

  return (
    <ActionSheet
      visible={visible}
      label="Message options"
      onClose={onClose}
      onClosed={() => setIsPickerExpanded(false)}
      actions={hasActions ? actions : []}
      sections={
        hasActions
          ? [
              {
                title: 'Host tools',
                icon: 'shield-star-outline',
                actions: hostActions,
              },
            ]
          : []
      }>
      <Card>
        <Row gap={12} align="flex-start">
          <Avatar user={sender} size={36} />
          <Stack flex={1} gap={2}>
            <SenderLine message={message} />
            <Text numberOfLines={3}>
              {isTombstone(message)
                ? describeTombstone(message)
                : summarizeMessage(message)}
            </Text>
          </Stack>
        </Row>
      </Card>
      {canReact && (
        <ReactionPicker
          message={message}
          isExpanded={isPickerExpanded}
          onExpand={() => setIsPickerExpanded(true)}
          onPicked={onClose}
        />
      )}
    </ActionSheet>
  );
}
