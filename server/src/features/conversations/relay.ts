import {
  ApiError,
  deliveryReceiptSchema,
  type ClientEventPayload,
  type ServerEventPayload,
} from '@samewhere/contract';
import type {AppContext} from '../../infrastructure/context';
import {acceptConnection} from '../connections/service';
import {findRecipient} from './access';
import {recordDelivery, recordPendingMessage} from './deliveryRecords';
import {listUserSockets} from './userSockets';

// Well below the 10 seconds that the sender's app waits for its acknowledgement.
const RECEIPT_TIMEOUT_MS = 5000;

function createOfflineError() {
  return new ApiError(
    'recipient_offline',
    'the recipient did not acknowledge the message',
  );
}

/** Resolves to the first valid receipt, so that a dead socket does not delay a live one, or to null without any. */
async function requestReceipt(
  context: AppContext,
  recipientId: string,
  envelope: ServerEventPayload<'dm:deliver'>,
) {
  const sockets = await listUserSockets(context, [recipientId]);
  const receipts = sockets.map(async socket =>
    deliveryReceiptSchema.parse(
      await socket
        .timeout(RECEIPT_TIMEOUT_MS)
        .emitWithAck('dm:deliver', envelope),
    ),
  );
  return Promise.any(receipts).catch(() => null);
}

async function authorizeSend(
  context: AppContext,
  senderId: string,
  {conversationId, recipientPublicKey}: ClientEventPayload<'dm:send'>,
) {
  const recipient = await findRecipient(
    context.database,
    senderId,
    conversationId,
  );
  if (!recipient) {
    throw new ApiError(
      'forbidden',
      `the caller cannot write in conversationId=${conversationId}`,
    );
  }
  if (recipient.publicKey !== recipientPublicKey) {
    throw new ApiError(
      'key_changed',
      "recipientPublicKey is not the recipient's current key",
    );
  }
  // Checked after the key, so that a decline answers exactly as an offline recipient does.
  if (recipient.hasDeclined) {
    throw createOfflineError();
  }
  return recipient;
}

/** Resolves once the recipient's phone has stored the message. The ciphertext exists only in memory. */
export async function relayMessage(
  context: AppContext,
  senderId: string,
  payload: ClientEventPayload<'dm:send'>,
) {
  const {conversationId, messageId, ciphertext} = payload;
  const {userId, connectionState} = await authorizeSend(
    context,
    senderId,
    payload,
  );
  if (connectionState === 'incoming_request') {
    await context.database.runTransaction(transaction =>
      acceptConnection(context, transaction, {viewerId: senderId, userId}),
    );
  }

  const delivery = {conversationId, userId, senderId};
  const receipt = await requestReceipt(context, userId, {
    conversationId,
    messageId,
    senderId,
    ciphertext,
  });
  if (!receipt) {
    await recordPendingMessage(context, delivery);
    throw createOfflineError();
  }
  if (!receipt.ok) {
    // A reinstalled app connects before it registers its key, so the refusal may be `key_changed` by now.
    await authorizeSend(context, senderId, payload);
    throw new ApiError(
      'undecryptable',
      'the recipient could not decrypt or validate the message',
    );
  }
  await recordDelivery(context, delivery, receipt.unreadCount);
}
