import type {SenderLabel, TribeMessage} from '@samewhere/contract';
import type {SocketServer} from '../../../infrastructure/realtime/realtime';
import {maskMentions} from '../mentionMasking';
import {countOpenChats, getLiveRoom, getUserLiveRoom} from '../subscriptions';
import type {TribeAudience} from './audiences';
import type {MessageChange} from './messageChange';

interface Recipient {
  sockets: ReturnType<SocketServer['to']>;
  /** Null for the members who share the common batch. */
  viewerId: string | null;
  hiddenUserIds: ReadonlySet<string>;
}

interface CoalescedChange extends MessageChange {
  isCountUpdate: boolean;
}

/** Keeps each message's latest revision, so that content removed while it was queued is never sent. */
function coalesceChanges(changes: MessageChange[]) {
  const latestChanges = new Map<string, CoalescedChange>();
  const supersededRevisions: number[] = [];
  const sendersByMessageId = new Map<string, SenderLabel>();
  for (const change of changes) {
    const {id, status} = change.message;
    if (change.sender) {
      sendersByMessageId.set(id, change.sender);
    }
    const earlierChange = latestChanges.get(id);
    if (earlierChange) {
      supersededRevisions.push(earlierChange.message.revision);
      // Inserting it again keeps the map in revision order.
      latestChanges.delete(id);
    }
    latestChanges.set(id, {
      ...change,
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
  {sockets, viewerId, hiddenUserIds}: Recipient,
) {
  const {tribeId, latestChanges, supersededRevisions, sendersByMessageId} =
    batch;
  const newMessages: TribeMessage[] = [];
  const updatedMessages: TribeMessage[] = [];
  const skippedRevisions = [...supersededRevisions];
  for (const {
    message,
    authorId,
    isAuthorOnly,
    isCountUpdate,
  } of latestChanges) {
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

/** Sends one batch to the live room, and a separate one to each member whose view differs from it. */
export function emitLiveEvents(
  io: SocketServer,
  {tribeId, changes, hiddenUserIds, hiddenUserIdsByViewerId}: TribeAudience,
) {
  const openChatCount = countOpenChats(io, tribeId);
  const batch = {tribeId, openChatCount, ...coalesceChanges(changes)};
  const viewerIds = new Set(hiddenUserIdsByViewerId.keys());
  for (const {isAuthorOnly, message} of changes) {
    if (isAuthorOnly && message.senderId) {
      viewerIds.add(message.senderId);
    }
  }
  emitBatch(batch, {
    sockets: io
      .to(getLiveRoom(tribeId))
      .except([...viewerIds].map(userId => getUserLiveRoom(tribeId, userId))),
    viewerId: null,
    hiddenUserIds,
  });
  for (const viewerId of viewerIds) {
    emitBatch(batch, {
      sockets: io.to(getUserLiveRoom(tribeId, viewerId)),
      viewerId,
      hiddenUserIds: hiddenUserIdsByViewerId.get(viewerId) ?? hiddenUserIds,
    });
  }
}
