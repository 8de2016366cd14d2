import type {Conversation} from '@samewhere/contract';
import {formatListTimestamp, isolateBidi} from '../../../formatting';
import {useAppNavigation} from '../../../navigation/types';
import {Avatar, ConversationRow, type ConversationContext} from '../../../ui';
import {useIsPeerOnline} from '../MessagingProvider';
import {getPreviewText, type ConversationListRow} from './conversationRows';

function getContext({
  connection,
  sharedEvent,
}: Conversation): ConversationContext | undefined {
  if (connection.mode === 'romantic') {
    return {label: 'You both connected', icon: 'heart', color: 'romantic'};
  }
  if (connection.state === 'outgoing_request') {
    return {label: 'Waiting for an answer', icon: 'clock-outline'};
  }
  return sharedEvent
    ? {label: isolateBidi(sharedEvent.title), icon: 'calendar-blank-outline'}
    : undefined;
}

export function ConversationListItem({row}: {row: ConversationListRow}) {
  const navigation = useAppNavigation();
  const {peer, connection} = row.conversation;
  const isOnline = useIsPeerOnline(peer.userId, connection);
  return (
    <ConversationRow
      leading={<Avatar user={peer} size={52} isOnline={isOnline} />}
      title={isolateBidi(peer.displayName)}
      preview={getPreviewText(row)}
      timestamp={formatListTimestamp(row.activityTime)}
      unreadCount={row.record.unreadCount}
      context={getContext(row.conversation)}
      onPress={() => navigation.navigate('Conversation', {userId: peer.userId})}
    />
  );
}
