import {
  PRIVATE_MESSAGE_LIMITS,
  type DeliveryReceipt,
  type PrivatePayload,
  type ServerEventPayload,
} from '@samewhere/contract';
import {decryptPayload} from '../crypto/envelope';
import type {MessagingContext} from './context';
import {refreshPeerKey} from './peerKeys';
import {applyAcceptance, applyProposal} from './planState';
import type {LocalMessage} from './records';

type Envelope = ServerEventPayload<'dm:deliver'>;

/** Both directions of a box share one key, so only these ids prevent reflection and redirection. */
function isAddressedAsDelivered(
  payload: PrivatePayload,
  envelope: Envelope,
  userId: string,
) {
  return (
    payload.recipientId === userId &&
    payload.senderId === envelope.senderId &&
    payload.conversationId === envelope.conversationId &&
    payload.messageId === envelope.messageId
  );
}

/** A key other than the pinned one counts only if the sender has registered it, which also shows a notice. */
async function isSenderKey(
  context: MessagingContext,
  senderId: string,
  publicKey: string,
) {
  const isPinned = () =>
    context.history.getPeer(senderId).pinnedKey === publicKey;
  if (!isPinned()) {
    await refreshPeerKey(context, senderId);
  }
  return isPinned();
}

/** An acceptance must repeat a proposal of this user; otherwise a peer could pin any plan as agreed. */
async function isPlanValid(
  {history}: MessagingContext,
  {senderId, plan}: PrivatePayload,
) {
  if (plan?.action !== 'accept') {
    return true;
  }
  const message = await history.findMessage(senderId, {
    id: plan.proposalId,
    isOwn: true,
  });
  const proposal = message === 'deleted' ? undefined : message?.plan;
  return (
    proposal?.localTime === plan.localTime &&
    proposal.meetingPoint === plan.meetingPoint
  );
}

function storeMessage(
  {history, store, getCurrentTime}: MessagingContext,
  {messageId: id, conversationId, senderId, sentAt, text, plan}: PrivatePayload,
) {
  return history.updatePeer(senderId, async peer => {
    if (await history.findMessage(senderId, {id, isOwn: false})) {
      return null;
    }
    const now = getCurrentTime();
    const createdAt = Math.min(Date.parse(sentAt), now);
    const message: LocalMessage = {
      kind: 'message',
      index: peer.endIndex,
      id,
      isOwn: false,
      createdAt,
      text,
      plan,
    };
    const isOnScreen = store.getState().focusedPeerId === senderId;
    return {
      conversationId,
      newEntry: message,
      lastMessage: message,
      lastReceivedAt: now,
      unreadCount: isOnScreen
        ? 0
        : Math.min(peer.unreadCount + 1, PRIVATE_MESSAGE_LIMITS.maxUnreadCount),
      plans: applyAcceptance(applyProposal(peer.plans, message), message),
    };
  });
}

/**
 * Validates and stores a message; a duplicate is acknowledged without being stored again.
 * Rejects when the storage or the network fails: without a receipt, the sender tries again.
 */
export async function receiveMessage(
  context: MessagingContext,
  envelope: Envelope,
): Promise<DeliveryReceipt> {
  const {sodium, keyPair, userId, history} = context;
  const decrypted = decryptPayload(sodium, keyPair, envelope.ciphertext);
  if (!decrypted) {
    // The message may be for this account's previous key; once the new one is registered, the relay tells the sender so.
    await context.ensureKeyRegistered();
  }
  const isValid =
    decrypted !== null &&
    isAddressedAsDelivered(decrypted.payload, envelope, userId) &&
    (await isSenderKey(
      context,
      envelope.senderId,
      decrypted.senderPublicKey,
    )) &&
    (await isPlanValid(context, decrypted.payload));
  if (!isValid) {
    return {ok: false, code: 'undecryptable'};
  }
  await storeMessage(context, decrypted.payload);
  return {
    ok: true,
    unreadCount: history.getPeer(envelope.senderId).unreadCount,
  };
}
