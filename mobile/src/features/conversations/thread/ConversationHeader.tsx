import type {ConversationPreview} from '@samewhere/contract';
import {isolateBidi} from '../../../formatting';
import {useAppNavigation} from '../../../navigation/types';
import {useIsOffline} from '../../../services';
import {Avatar, ChatHeader, IconButton} from '../../../ui';
import {useIsPeerOnline} from '../MessagingProvider';

const SUBTITLE_BY_STATUS = {
  disconnected: {subtitle: "You're offline", subtitleColor: 'warningText'},
  online: {subtitle: 'Online', subtitleColor: 'successText'},
  accepted: {subtitle: 'Offline'},
  incoming_request: {subtitle: 'Wants to connect'},
  outgoing_request: {subtitle: 'Request sent'},
} as const;

interface ConversationHeaderProps {
  userId: string;
  /** Undefined while loading, and when the person is not available. */
  conversation?: ConversationPreview;
  onOpenMenu(): void;
}

export function ConversationHeader({
  userId,
  conversation,
  onOpenMenu,
}: ConversationHeaderProps) {
  const navigation = useAppNavigation();
  const peerStatus = useIsPeerOnline(userId, conversation?.connection)
    ? 'online'
    : conversation?.connection?.state;
  const status = useIsOffline() ? 'disconnected' : peerStatus;
  return (
    <ChatHeader
      leading={<Avatar user={conversation?.peer ?? null} size={40} />}
      title={
        conversation
          ? isolateBidi(conversation.peer.displayName)
          : 'Conversation'
      }
      {...(status && SUBTITLE_BY_STATUS[status])}
      onBack={navigation.goBack}
      onPressTitle={
        conversation && (() => navigation.navigate('Profile', {userId}))
      }
      trailing={
        <IconButton
          icon="dots-horizontal"
          label="Conversation options"
          onPress={onOpenMenu}
        />
      }
    />
  );
}
