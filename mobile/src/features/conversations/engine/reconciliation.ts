import type {ConversationPreview} from '@samewhere/contract';
import type {MessagingContext} from './context';
import {refreshPeerKey} from './peerKeys';

function reportUnreadCount(
  {apiClient, history}: MessagingContext,
  peerId: string,
  conversationId: string,
) {
  return apiClient.setConversationUnreadCount({
    params: {conversationId},
    body: {unreadCount: history.getPeer(peerId).unreadCount},
  });
}

export async function markConversationRead(
  context: MessagingContext,
  peerId: string,
) {
  let conversationId: string | null = null;
  await context.history.updatePeer(peerId, peer => {
    if (peer.unreadCount === 0) {
      return null;
    }
    conversationId = peer.conversationId;
    return {unreadCount: 0};
  });
  if (conversationId) {
    await reportUnreadCount(context, peerId, conversationId);
  }
}

/**
 * Compares the server's view of a conversation with this phone's. The phone's unread count is the true one:
 * the server's is wrong after a reinstall, after reading offline, or when a receipt overtook a read.
 */
export async function reconcileConversation(
  context: MessagingContext,
  {id, peer, unreadCount}: ConversationPreview,
) {
  const record = context.history.getPeer(peer.userId);
  if (
    record.pinnedKey &&
    peer.publicKey &&
    record.pinnedKey !== peer.publicKey
  ) {
    await refreshPeerKey(context, peer.userId);
  }
  if (id && unreadCount !== record.unreadCount) {
    await reportUnreadCount(context, peer.userId, id);
  }
}
