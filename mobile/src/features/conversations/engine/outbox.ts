import {messageContentSchema, type MessageContent} from '@samewhere/contract';
import {v4 as createUuid} from 'uuid';
import type {MessagingContext} from './context';
import {
  applyAttemptResult,
  createOutboxEntry,
  expireEntries,
} from './outboxRules';
import {applyAcceptance, applyProposal} from './planState';
import type {HistoryEntry, PeerRecord} from './records';
import type {MessagingState, UnsavedMessage} from './state';
import {attemptDelivery} from './transmission';

type AppendState = Pick<PeerRecord, 'endIndex' | 'outbox' | 'plans'>;

/** The change to a peer record that appends and queues an own message. */
function createAppendChange(
  {endIndex: index, outbox, plans}: AppendState,
  fields: UnsavedMessage['message'],
) {
  const message = {...fields, index};
  return {
    newEntry: message,
    lastMessage: message,
    outbox: [...outbox, createOutboxEntry(index, message.createdAt)],
    plans: applyProposal(plans, message),
  };
}

interface EnqueueDependencies extends Pick<
  MessagingContext,
  'store' | 'getCurrentTime'
> {
  loadContext(): Promise<MessagingContext>;
}

/** The message enters `unsavedMessages` synchronously, and stays there until its write has succeeded or failed. */
export async function enqueueMessage(
  {store, getCurrentTime, loadContext}: EnqueueDependencies,
  peerId: string,
  content: MessageContent,
) {
  const message: UnsavedMessage['message'] = {
    ...messageContentSchema.parse(content),
    kind: 'message',
    id: createUuid(),
    isOwn: true,
    createdAt: getCurrentTime(),
  };
  store.setState(({unsavedMessages}) => ({
    unsavedMessages: [...unsavedMessages, {peerId, message}],
  }));
  try {
    const {history} = await loadContext();
    await history.updatePeer(peerId, peer => createAppendChange(peer, message));
  } finally {
    store.setState(({unsavedMessages}) => ({
      unsavedMessages: unsavedMessages.filter(item => item.message !== message),
    }));
  }
}

/** Omits a message that has reached the timeline, which happens before `enqueueMessage` resumes. */
export function selectUnsavedMessages(
  {unsavedMessages, timelines}: MessagingState,
  peerId: string,
) {
  return unsavedMessages
    .filter(item => item.peerId === peerId)
    .map(item => item.message)
    .filter(
      ({id}) =>
        !timelines[peerId]?.entries.some(
          entry => entry.kind === 'message' && entry.id === id,
        ),
    );
}

/** The conversation as it will be once `unsavedMessages` are stored. */
export function applyUnsavedMessages(
  stored: AppendState & {entries: HistoryEntry[]},
  unsavedMessages: UnsavedMessage['message'][],
) {
  return unsavedMessages.reduce((conversation, message) => {
    const {newEntry, outbox, plans} = createAppendChange(conversation, message);
    return {
      entries: [...conversation.entries, newEntry],
      endIndex: newEntry.index + 1,
      outbox,
      plans,
    };
  }, stored);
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
