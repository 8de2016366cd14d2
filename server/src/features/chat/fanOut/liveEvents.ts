import type {TribeMessage} from '@samewhere/contract';
import type {SocketServer} from '../../../infrastructure/realtime/realtime';
import {maskMentions} from '../mentionMasking';
import {getLiveRoom, getUserLiveRoom} from '../subscriptions';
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
  for (const change of changes) {
    const {id, status} = change.message;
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
  return {latestChanges: [...latestChanges.values()], supersededRevisions};
}

function emitBatch(
  tribeId: string,
  {latestChanges, supersededRevisions}: ReturnType<typeof coalesceChanges>,
  {sockets, viewerId, hiddenUserIds}: Recipient,
) {
  const newMessages: TribeMessage[] = [];
  const updatedMessages: TribeMessage[] = [];
  const skippedRevisions = [...supersededRevisions];
  for (const {message, isAuthorOnly, isCountUpdate} of latestChanges) {
    const {id: messageId, senderId, revision, status, mentions} = message;
    const isAuthor = senderId !== null && senderId === viewerId;
    if ((isAuthorOnly && !isAuthor) || hiddenUserIds.has(senderId ?? '')) {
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
  if (newMessages.length > 0) {
    newMessages.sort((first, second) => first.sequence - second.sequence);
    sockets.emit('tribe:message', {tribeId, messages: newMessages});
  }
  if (updatedMessages.length > 0 || skippedRevisions.length > 0) {
    sockets.emit('tribe:changes', {
      tribeId,
      messages: updatedMessages,
      skippedRevisions,
    });
  }
}

/** Sends one batch to the live room, and a separate one to each member whose view differs from it. */
export function emitLiveEvents(
  io: SocketServer,
  {tribeId, changes, hiddenUserIds, hiddenUserIdsByViewerId}: TribeAudience,
) {
  const batch = coalesceChanges(changes);
  const viewerIds = new Set(hiddenUserIdsByViewerId.keys());
  for (const {isAuthorOnly, message} of changes) {
    if (isAuthorOnly && message.senderId) {
      viewerIds.add(message.senderId);
    }
  }
  emitBatch(tribeId, batch, {
    sockets: io
      .to(getLiveRoom(tribeId))
      .except([...viewerIds].map(userId => getUserLiveRoom(tribeId, userId))),
    viewerId: null,
    hiddenUserIds,
  });
  for (const viewerId of viewerIds) {
    emitBatch(tribeId, batch, {
      sockets: io.to(getUserLiveRoom(tribeId, viewerId)),
      viewerId,
      hiddenUserIds: hiddenUserIdsByViewerId.get(viewerId) ?? hiddenUserIds,
    });
  }
}
