import type {TribeMessage} from '@samewhere/contract';
import {isSameDay} from 'date-fns/isSameDay';
import type {GroupPosition} from '../../../ui';
import type {OutboxEntry} from '../sync/outboxEntry';
import {findSequenceIndex} from '../sync/timeline';

const MAX_GROUP_PAUSE_MS = 5 * 60_000;

export interface MessageRowData {
  type: 'message';
  key: string;
  message: TribeMessage;
  /** Set until the server has stored the message. */
  outboxEntry?: OutboxEntry;
  groupPosition: GroupPosition;
}

export type ChatRow =
  | MessageRowData
  | {type: 'day'; key: string; instant: string}
  | {type: 'unread'; key: string; count: number};

/** The messages that were unread when the chat was opened. */
export interface UnreadRange {
  afterSequence: number;
  endSequence: number;
}

interface RowInput {
  messages: readonly TribeMessage[];
  outboxEntries: readonly OutboxEntry[];
  hasOlderMessages: boolean;
  unreadRange: UnreadRange;
}

/** How a message relates to the one before it, and the rows that were last built for it. */
interface Placement {
  previous: TribeMessage | undefined;
  continuesGroup: boolean;
  dayRow: ChatRow | null;
  row?: MessageRowData;
}

export const isTombstone = ({status}: TribeMessage) =>
  status === 'removed' || status === 'hidden';

/** An unsent message in the shape of a stored one. */
export function convertOutboxEntry(
  {messageId, content, requestedAt}: OutboxEntry,
  senderId: string,
): TribeMessage {
  return {
    id: messageId,
    senderId,
    text: content.text,
    replyToId: content.replyToId,
    mentions: content.mentions,
    pollOptions: content.pollOptions?.map(text => ({text, voteCount: 0})),
    createdAt: requestedAt,
    sequence: Infinity,
    revision: 0,
    status: 'visible',
  };
}

export function listUnreadMessages(
  messages: readonly TribeMessage[],
  unreadRange: UnreadRange,
  viewerId: string,
) {
  return messages
    .slice(
      findSequenceIndex(messages, unreadRange.afterSequence + 1),
      findSequenceIndex(messages, unreadRange.endSequence + 1),
    )
    .filter(
      ({status, senderId}) => status === 'visible' && senderId !== viewerId,
    );
}

function placeMessage(
  message: TribeMessage,
  previous: TribeMessage | undefined,
): Placement {
  const {id, senderId, createdAt, sequence} = message;
  // An unsent message has the phone's time, which can precede that of the messages above it.
  const isBackdated =
    sequence === Infinity && previous && createdAt < previous.createdAt;
  const startsDay =
    !previous || !(isBackdated || isSameDay(previous.createdAt, createdAt));
  return {
    previous,
    dayRow: startsDay
      ? {type: 'day', key: `day:${id}`, instant: createdAt}
      : null,
    continuesGroup:
      !startsDay &&
      senderId !== null &&
      previous.senderId === senderId &&
      !isTombstone(previous) &&
      !isTombstone(message) &&
      Date.parse(createdAt) - Date.parse(previous.createdAt) <
        MAX_GROUP_PAUSE_MS,
  };
}

function getGroupPosition(
  hasPrevious: boolean,
  hasNext: boolean,
): GroupPosition {
  if (hasPrevious) {
    return hasNext ? 'middle' : 'last';
  }
  return hasNext ? 'first' : 'single';
}

/** Returns a function that builds the list's rows. An unchanged row is the same object, so the list skips it. */
export function createRowBuilder(viewerId: string) {
  const placements = new WeakMap<TribeMessage, Placement>();
  const unsentMessages = new WeakMap<OutboxEntry, TribeMessage>();
  /** A message that was once the oldest loaded keeps its author's name, so that loading more does not move it. */
  const pageStartIds = new Set<string>();

  function getPlacement(
    message: TribeMessage,
    previous: TribeMessage | undefined,
  ) {
    let placement = placements.get(message);
    if (!placement || placement.previous !== previous) {
      placement = {...placeMessage(message, previous), row: placement?.row};
      placement.continuesGroup &&= !pageStartIds.has(message.id);
      placements.set(message, placement);
    }
    return placement;
  }

  function getUnsentMessage(entry: OutboxEntry) {
    const message =
      unsentMessages.get(entry) ?? convertOutboxEntry(entry, viewerId);
    unsentMessages.set(entry, message);
    return message;
  }

  return function buildRows({
    messages,
    outboxEntries,
    hasOlderMessages,
    unreadRange,
  }: RowInput) {
    const allMessages = messages.concat(outboxEntries.map(getUnsentMessage));
    const unreadMessages = listUnreadMessages(messages, unreadRange, viewerId);
    const hasUnloadedUnread =
      hasOlderMessages &&
      (messages[0]?.sequence ?? 0) > unreadRange.afterSequence + 1;
    const firstUnreadMessage = hasUnloadedUnread
      ? undefined
      : unreadMessages[0];
    if (messages[0]) {
      pageStartIds.add(messages[0].id);
    }

    const rows: ChatRow[] = [];
    allMessages.forEach((message, index) => {
      const placement = getPlacement(message, allMessages[index - 1]);
      const next = allMessages[index + 1];
      const groupPosition = getGroupPosition(
        placement.continuesGroup && message !== firstUnreadMessage,
        next !== undefined &&
          next !== firstUnreadMessage &&
          getPlacement(next, message).continuesGroup,
      );
      if (placement.dayRow && (index > 0 || !hasOlderMessages)) {
        rows.push(placement.dayRow);
      }
      if (message === firstUnreadMessage) {
        rows.push({
          type: 'unread',
          key: 'unread',
          count: unreadMessages.length,
        });
      }
      if (placement.row?.groupPosition !== groupPosition) {
        const outboxEntry = outboxEntries[index - messages.length];
        placement.row = {
          type: 'message',
          key: message.id,
          message,
          outboxEntry,
          groupPosition,
        };
      }
      rows.push(placement.row);
    });
    return {rows, unreadCount: unreadMessages.length, hasUnloadedUnread};
  };
}
