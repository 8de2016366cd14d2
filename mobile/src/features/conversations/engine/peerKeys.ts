import type {ConversationPreview} from '@samewhere/contract';
import {computeSafetyNumber} from '../crypto/safetyNumber';
import type {MessagingContext} from './context';

/**
 * Pins the peer's key on first use; a different key adds a notice and pauses sending.
 * `conversation` must be a fresh response, since a cached one could restore a replaced key.
 */
export function pinPeerKey(
  {history, getCurrentTime}: MessagingContext,
  {id, peer: {userId, publicKey}}: ConversationPreview,
) {
  return history.updatePeer(userId, record => {
    const pinnedKey = publicKey ?? record.pinnedKey;
    const fields = {conversationId: id ?? record.conversationId, pinnedKey};
    if (record.pinnedKey === null || record.pinnedKey === pinnedKey) {
      return fields;
    }
    return {
      ...fields,
      keyTrust: 'changed',
      newEntry: {
        kind: 'key_change',
        index: record.endIndex,
        createdAt: getCurrentTime(),
      },
      // The peer's new installation has no history, so its acceptances count from 1 again.
      plans: {
        ...record.plans,
        acceptedPlan: record.plans.acceptedPlan && {
          ...record.plans.acceptedPlan,
          revision: 0,
        },
        peerProposalId: null,
      },
    };
  });
}

export async function refreshPeerKey(
  context: MessagingContext,
  peerId: string,
) {
  await pinPeerKey(
    context,
    await context.apiClient.previewConversation({params: {userId: peerId}}),
  );
}

/** Applies the user's decision about `publicKey`, unless the key has changed again since it was shown. */
export function setKeyTrust(
  {history}: MessagingContext,
  peerId: string,
  publicKey: string,
  keyTrust: 'pinned' | 'verified',
) {
  return history.updatePeer(peerId, ({pinnedKey}) =>
    pinnedKey === publicKey ? {keyTrust} : null,
  );
}

export function getSafetyNumber(
  {sodium, userId, publicKey}: MessagingContext,
  peerId: string,
  peerKey: string,
) {
  return computeSafetyNumber(
    sodium,
    {userId, publicKey},
    {userId: peerId, publicKey: peerKey},
  );
}
