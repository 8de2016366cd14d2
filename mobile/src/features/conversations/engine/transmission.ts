import {ApiError, hasErrorCode} from '@samewhere/contract';
import {isRetryableError} from '../../../services/api/isRetryableError';
import {NetworkError} from '../../../services/api/NetworkError';
import {encryptPayload} from '../crypto/envelope';
import type {MessagingContext} from './context';
import {pinPeerKey, refreshPeerKey} from './peerKeys';
import type {LocalMessage, SendFailure} from './records';

export type AttemptResult =
  'delivered' | 'deferred' | Exclude<SendFailure, 'expired'>;

/** Encrypts on every attempt, so that a queued message always uses the current key and conversation id. */
async function emitMessage(
  context: MessagingContext,
  peerId: string,
  {id: messageId, createdAt, text, plan}: LocalMessage,
): Promise<AttemptResult> {
  const {history, sodium, keyPair, realtime, userId} = context;
  const {conversationId, pinnedKey, keyTrust} = history.getPeer(peerId);
  if (!conversationId || !pinnedKey || keyTrust === 'changed') {
    return 'deferred';
  }
  const ciphertext = encryptPayload(sodium, keyPair, pinnedKey, {
    version: 1,
    messageId,
    conversationId,
    senderId: userId,
    recipientId: peerId,
    sentAt: new Date(createdAt).toISOString(),
    text,
    plan,
  });
  if (!ciphertext) {
    return 'undecryptable';
  }
  try {
    await realtime.sendEvent('dm:send', {
      conversationId,
      messageId,
      recipientPublicKey: pinnedKey,
      ciphertext,
    });
    return 'delivered';
  } catch (error) {
    if (!hasErrorCode(error, 'key_changed')) {
      throw error;
    }
    await refreshPeerKey(context, peerId);
    return 'deferred';
  }
}

/** Starting a conversation can send a request, so an automatic retry never does: it would undo a withdrawal or an unmatch. */
async function transmitMessage(
  context: MessagingContext,
  peerId: string,
  message: LocalMessage,
  isFirstAttempt: boolean,
) {
  async function startConversation() {
    await pinPeerKey(
      context,
      await context.apiClient.createConversation({body: {userId: peerId}}),
    );
    return emitMessage(context, peerId, message);
  }

  await context.ensureKeyRegistered();
  const {conversationId, pinnedKey} = context.history.getPeer(peerId);
  if (!conversationId || (isFirstAttempt && !pinnedKey)) {
    return startConversation();
  }
  if (!pinnedKey) {
    await refreshPeerKey(context, peerId);
  }
  try {
    return await emitMessage(context, peerId, message);
  } catch (error) {
    if (isFirstAttempt && hasErrorCode(error, 'forbidden')) {
      return startConversation();
    }
    throw error;
  }
}

function classifyRefusal(error: ApiError): AttemptResult {
  if (error.code === 'undecryptable') {
    return 'undecryptable';
  }
  if (error.details.rule === 'daily_requests') {
    return 'daily_limit';
  }
  const isTemporary =
    error.code === 'recipient_offline' ||
    error.statusCode === 401 ||
    isRetryableError(error);
  return isTemporary ? 'deferred' : 'refused';
}

/** Makes one delivery attempt. Rejects only when the phone's storage fails. */
export async function attemptDelivery(
  context: MessagingContext,
  peerId: string,
  message: LocalMessage,
  isFirstAttempt: boolean,
): Promise<AttemptResult> {
  try {
    return await transmitMessage(context, peerId, message, isFirstAttempt);
  } catch (error) {
    if (error instanceof ApiError) {
      return classifyRefusal(error);
    }
    if (error instanceof NetworkError) {
      // On a live socket this is a timeout, and the message may have arrived.
      return context.realtime.statusStore.getState() === 'connected'
        ? 'deferred'
        : 'offline';
    }
    throw error;
  }
}
