import {messageContentSchema, type MessageContent} from '@samewhere/contract';
import {v4 as createUuid} from 'uuid';
import type {MessagingContext} from './context';
import {
  applyAttemptResult,
  createOutboxEntry,
  expireEntries,
} from './outboxRules';
import {applyAcceptance, applyProposal} from './planState';
import type {LocalMessage} from './records';
import {attemptDelivery} from './transmission';

export function enqueueMessage(
  {history, getCurrentTime}: MessagingContext,
  peerId: string,
  content: MessageContent,
) {
  return history.updatePeer(peerId, ({endIndex: index, outbox, plans}) => {
    const createdAt = getCurrentTime();
    const message: LocalMessage = {
      ...messageContentSchema.parse(content),
      kind: 'message',
      index,
      id: createUuid(),
      isOwn: true,
      createdAt,
    };
    return {
      newEntry: message,
      lastMessage: message,
      outbox: [...outbox, createOutboxEntry(index, createdAt)],
      plans: applyProposal(plans, message),
    };
  });
}

/** Queues a failed message again under the same id, with a new deadline. */
export function requeueMessage(
  {history, getCurrentTime}: MessagingContext,
  peerId: string,
  index: number,
) {
  return history.updatePeer(peerId, ({outbox}) => ({
    outbox: outbox.map(entry =>
      entry.index === index
        ? createOutboxEntry(index, getCurrentTime())
        : entry,
    ),
  }));
}

/** Attempts the oldest queued message. Returns whether the next one can be attempted at once. */
export async function sendNextMessage(
  context: MessagingContext,
  peerId: string,
) {
  const {history, getCurrentTime} = context;
  await history.updatePeer(peerId, peer => {
    const outbox = expireEntries(peer.outbox, getCurrentTime());
    return outbox === peer.outbox ? null : {outbox};
  });
  const entry = history.getPeer(peerId).outbox.find(({failure}) => !failure);
  if (!entry) {
    return false;
  }
  const message = await history.readMessage(peerId, entry.index);
  const result = message
    ? await attemptDelivery(context, peerId, message, entry.isFirstAttempt)
    : 'undecryptable';
  await history.updatePeer(peerId, peer => {
    const outbox = applyAttemptResult(peer.outbox, entry.index, result);
    const plans =
      message && result === 'delivered'
        ? applyAcceptance(peer.plans, message)
        : peer.plans;
    return outbox === peer.outbox ? null : {outbox, plans};
  });
  return result === 'delivered' || result === 'undecryptable';
}
