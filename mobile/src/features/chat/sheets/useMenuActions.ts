import {
  canModerateRole,
  type Tribe,
  type TribeMessage,
} from '@samewhere/contract';
import {isolateBidi} from '../../../formatting';
import {useSystemActions} from '../../../platform';
import {useRunWithRetry} from '../../../queryViews';
import {useAccountQuery, useAccountSession} from '../../../services';
import type {SheetAction} from '../../../ui';
import {useChatState, useSender} from '../chatHooks';
import {useChatClient, useChatSession} from '../contexts';
import type {MessageContent, OutboxEntry} from '../sync/outboxEntry';

export type SheetName =
  'menu' | 'reactors' | 'image' | 'report' | 'remove' | 'timeout' | 'ban';

export interface MenuOptions {
  tribe: Tribe;
  message: TribeMessage;
  outboxEntry: OutboxEntry | undefined;
  onOpenSheet(name: SheetName): void;
  onCompose(content: MessageContent): void;
}

const listAvailableActions = (...actions: (SheetAction | false)[]) =>
  actions.filter(action => action !== false);

/** The rows of a message's menu: those of every member, and the host tools that the viewer's rank allows. */
export function useMenuActions(
  {tribe, message, outboxEntry, onOpenSheet, onCompose}: MenuOptions,
  canPost: boolean,
) {
  const {userId} = useAccountSession();
  const isAdmin = useAccountQuery().data?.role === 'admin';
  const {outbox} = useChatClient();
  const {pinMessage} = useChatSession();
  const {copyText} = useSystemActions();
  const runWithRetry = useRunWithRetry();
  const {sender, name} = useSender(message.senderId);
  const isPinned = useChatState(state => state.pinnedMessageId === message.id);
  const isOwn = message.senderId === userId;
  const isPublished = message.status === 'visible';
  const outranksAuthor =
    !isOwn &&
    canModerateRole({role: tribe.role, isAdmin}, sender?.role ?? null);
  const canRestrictAuthor = outranksAuthor && sender !== null;

  const copyAction: SheetAction | false = message.text !== '' && {
    title: 'Copy text',
    icon: 'content-copy',
    onPress: () => copyText(message.text),
  };
  const deleteAction = {
    title: 'Delete',
    icon: 'trash-can-outline',
    tone: 'danger',
  } as const;

  if (outboxEntry) {
    const {status, content, imageId} = outboxEntry;
    const hasFailed = status === 'failed';
    // A message that is being sent may be stored already; a photo that is still uploading cannot be.
    const canDiscard = hasFailed || (content.photo !== undefined && !imageId);
    const discardEntry = () => outbox.removeEntry(message.id);
    const editEntry = () => {
      discardEntry();
      onCompose(content);
    };
    return {
      hostActions: [],
      actions: listAvailableActions(
        hasFailed && {
          title: 'Send again',
          icon: 'refresh',
          onPress: () => outbox.retryEntry(message.id),
        },
        hasFailed &&
          canPost &&
          !content.pollOptions && {
            title: 'Edit',
            icon: 'pencil-outline',
            onPress: editEntry,
          },
        copyAction,
        canDiscard && {...deleteAction, onPress: discardEntry},
      ),
    };
  }

  return {
    actions: listAvailableActions(
      isPublished &&
        canPost && {
          title: 'Reply',
          icon: 'reply',
          onPress: () => onCompose({text: '', replyToId: message.id}),
        },
      copyAction,
      message.reactions !== undefined && {
        title: 'See who reacted',
        icon: 'emoticon-outline',
        hasChevron: true,
        onPress: () => onOpenSheet('reactors'),
      },
      isOwn
        ? {...deleteAction, onPress: () => onOpenSheet('remove')}
        : {
            title: 'Report',
            icon: 'flag-outline',
            hasChevron: true,
            onPress: () => onOpenSheet('report'),
          },
    ),
    hostActions: listAvailableActions(
      tribe.canModerate &&
        isPublished &&
        !tribe.isClosed && {
          title: isPinned ? 'Unpin message' : 'Pin message',
          icon: isPinned ? 'pin-off-outline' : 'pin-outline',
          onPress: () =>
            runWithRetry(() => pinMessage(isPinned ? null : message.id)),
        },
      canRestrictAuthor &&
        sender.role !== null && {
          title: `Time out ${isolateBidi(name)}`,
          subtitle: 'Can read but not post',
          icon: 'timer-outline',
          tone: 'warning',
          hasChevron: true,
          onPress: () => onOpenSheet('timeout'),
        },
      outranksAuthor && {
        ...deleteAction,
        title: 'Remove message',
        onPress: () => onOpenSheet('remove'),
      },
      canRestrictAuthor && {
        title: `Remove or ban ${isolateBidi(name)}`,
        icon: 'account-cancel-outline',
        tone: 'danger',
        hasChevron: true,
        onPress: () => onOpenSheet('ban'),
      },
    ),
  };
}
