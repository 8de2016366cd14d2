import type {SenderLabel, TribeMessage} from '@samewhere/contract';
import type {SocketServer} from '../../../infrastructure/realtime/realtime';
import {maskMentions} from '../mentionMasking';
import {countOpenChats} from '../subscriptions';
import {
  groupRecipients,
  type RecipientGroup,
  type TribeAudience,
} from './audiences';
import {sortByRevision, type MessageChange} from './messageChange';

interface CoalescedChange {
  change: MessageChange;
  isCountUpdate: boolean;
}

/** Keeps each message's latest revision, so that content removed while it was queued is never sent. */
function coalesceChanges(changes: MessageChange[]) {
  const latestChanges = new Map<string, CoalescedChange>();
  const supersededRevisions: number[] = [];
  const sendersByMessageId = new Map<string, SenderLabel>();
  for (const change of sortByRevision(changes)) {
    const {id, status} = change.message;
    if (change.sender) {
      sendersByMessageId.set(id, change.sender);
    }
    const earlierChange = latestChanges.get(id);
    if (earlierChange) {
      supersededRevisions.push(earlierChange.change.message.revision);
      // Inserting it again keeps the map in revision order.
      latestChanges.delete(id);
    }
    latestChanges.set(id, {
      change,
      isCountUpdate:
        change.previousStatus === status &&
        (earlierChange?.isCountUpdate ?? true),
    });
  }
  return {
    latestChanges: [...latestChanges.values()],
    supersededRevisions,
    sendersByMessageId,
  };
}

type LiveBatch = ReturnType<typeof coalesceChanges> & {
  tribeId: string;
  openChatCount: number;
};

function emitBatch(
  batch: LiveBatch,
  {sockets, viewerId, hiddenUserIds}: RecipientGroup,
) {
  const {tribeId, latestChanges, supersededRevisions, sendersByMessageId} =
    batch;
  const newMessages: TribeMessage[] = [];
  const updatedMessages: TribeMessage[] = [];
  const skippedRevisions = [...supersededRevisions];
  for (const {change, isCountUpdate} of latestChanges) {
    const {message, authorId, isAuthorOnly} = change;
    const {id: messageId, revision, status, mentions} = message;
    const isAuthor = authorId !== null && authorId === viewerId;
    if ((isAuthorOnly && !isAuthor) || hiddenUserIds.has(authorId ?? '')) {
      skippedRevisions.push(revision);
    } else if (status === 'hidden' || status === 'removed') {
      sockets.emit('tribe:remove', {tribeId, messageId, revision, message});
    } else {
      (isCountUpdate ? updatedMessages : newMessages).push(
        mentions
          ? {...message, ...maskMentions(message.text, mentions, hiddenUserIds)}
          : message,
      );
    }
  }
  const changes =
    updatedMessages.length + skippedRevisions.length > 0
      ? {messages: updatedMessages, skippedRevisions}
      : undefined;
  // Each event is a system call per recipient, so changes share the event of the new messages.
  if (newMessages.length > 0) {
    newMessages.sort((first, second) => first.sequence - second.sequence);
    sockets.emit('tribe:message', {
      tribeId,
      messages: newMessages,
      senders: newMessages.map(({id}) => sendersByMessageId.get(id) ?? null),
      openChatCount: batch.openChatCount,
      changes,
    });
  } else if (changes) {
    sockets.emit('tribe:changes', {tribeId, ...changes});
  }
}

/** Sends one common batch, and a separate one to each member whose view differs from it. */
export function emitLiveEvents(
  io: SocketServer,
  audience: TribeAudience<MessageChange>,
) {
  const {tribeId, items: changes} = audience;
  const openChatCount = countOpenChats(io, tribeId);
  const batch = {tribeId, openChatCount, ...coalesceChanges(changes)};
  const heldAuthorIds = changes
    .filter(change => change.isAuthorOnly)
    .map(change => change.message.senderId);
  for (const group of groupRecipients(io, audience, heldAuthorIds)) {
    emitBatch(batch, group);
  }
}
