import type {Conversation} from '@samewhere/contract';
import {isolateBidi} from '../../../formatting';
import {getDeliveryState, type PeerRecord} from '../engine/records';
import {selectPeerRecord, type MessagingState} from '../engine/state';

type PeerRecords = MessagingState['peers'];

export interface ConversationListRow {
  conversation: Conversation;
  record: PeerRecord;
  activityTime: number;
}

const OWN_PREFIX_BY_STATUS = {
  sent: 'You',
  sending: 'Sending',
  failed: 'Not sent',
};

/** Leaves out incoming requests. A queued message moves its conversation up, although the server has not seen it. */
export function buildConversationRows(
  conversations: Conversation[],
  peers: PeerRecords,
): ConversationListRow[] {
  return conversations
    .filter(({connection}) => connection.state !== 'incoming_request')
    .map(conversation => {
      const record = selectPeerRecord({peers}, conversation.peer.userId);
      const activityTime = record.lastMessage
        ? Math.max(record.lastMessage.createdAt, record.lastReceivedAt ?? 0)
        : Date.parse(conversation.lastActivityAt);
      return {conversation, record, activityTime};
    })
    .sort((first, second) => second.activityTime - first.activityTime);
}

export function getPreviewText({conversation, record}: ConversationListRow) {
  const {lastMessage, draft, keyTrust, unreadCount} = record;
  if (unreadCount === 0) {
    if (keyTrust === 'changed') {
      return 'Safety number changed';
    }
    if (conversation.hasPendingMessage) {
      return 'Has a message for you';
    }
    if (draft.trim()) {
      return `Draft: ${isolateBidi(draft)}`;
    }
  }
  if (!lastMessage) {
    return conversation.connection.state === 'accepted'
      ? "You're connected. Say hi."
      : 'Request sent';
  }
  const text = isolateBidi(lastMessage.text);
  return lastMessage.isOwn
    ? `${OWN_PREFIX_BY_STATUS[getDeliveryState(record, lastMessage).status]}: ${text}`
    : text;
}

/** The peers who wrote before `listedAt` and are missing from the complete list `conversations`, latest first. */
export function listEndedConversations(
  conversations: Conversation[],
  peers: PeerRecords,
  listedAt: number,
) {
  const openPeerIds = new Set(conversations.map(({peer}) => peer.userId));
  return Object.entries(peers)
    .flatMap(([userId, {lastReceivedAt}]) =>
      lastReceivedAt !== null &&
      lastReceivedAt < listedAt &&
      !openPeerIds.has(userId)
        ? [{userId, lastReceivedAt}]
        : [],
    )
    .sort((first, second) => second.lastReceivedAt - first.lastReceivedAt);
}
