import type {TribeMessage} from '@samewhere/contract';
import {isSameDay} from 'date-fns/isSameDay';
import type {GroupPosition} from '../../../ui';
import type {OutboxEntry} from '../sync/outboxEntry';
import {
  convertOutboxEntry,
  isTombstone,
  listUnreadMessages,
  type ChatRow,
  type MessageRowData,
  type UnreadRange,
} from './chatRows';

const MAX_GROUP_PAUSE_MS = 5 * 60_000;

interface RowInput {
  messages: readonly TribeMessage[];
  outboxEntries: readonly OutboxEntry[];
  hasOlderMessages: boolean;
  unreadRange: UnreadRange;
}

function startsDay(
  previous: TribeMessage,
  {createdAt, sequence}: TribeMessage,
) {
  // An unsent message has the phone's time, which can precede that of the messages above it.
  const isBackdated = sequence === Infinity && createdAt < previous.createdAt;
  return !isBackdated && !isSameDay(previous.createdAt, createdAt);
}

function areGrouped(
  first: TribeMessage | undefined,
  second: TribeMessage | undefined,
) {
  if (!first?.senderId || first.senderId !== second?.senderId) {
    return false;
  }
  return (
    !isTombstone(first) &&
    !isTombstone(second) &&
    Date.parse(second.createdAt) - Date.parse(first.createdAt) <
      MAX_GROUP_PAUSE_MS &&
    !startsDay(first, second)
  );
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

/** The lengths of the common start and end of two lists, less the element next to a difference, whose grouping can change. */
function countReusableItems<Item>(
  previous: readonly Item[],
  next: readonly Item[],
) {
  const maxCount = Math.min(previous.length, next.length);
  let startCount = 0;
  while (startCount < maxCount && previous[startCount] === next[startCount]) {
    startCount++;
  }
  let endCount = 0;
  while (
    startCount + endCount < maxCount &&
    previous.at(-1 - endCount) === next.at(-1 - endCount)
  ) {
    endCount++;
  }
  return {
    startCount: Math.max(0, startCount - 1),
    endCount: Math.max(0, endCount - 1),
  };
}

/**
 * Returns a function that builds the list's rows. It rebuilds only the span that changed, and an unchanged row is
 * the same object, so the list skips it.
 */
export function createRowBuilder(viewerId: string) {
  const messageRows = new WeakMap<TribeMessage, MessageRowData>();
  const unsentMessages = new WeakMap<OutboxEntry, TribeMessage>();
  /** A message that was once the oldest loaded keeps its author's name, so that loading more does not move it. */
  const pageStartIds = new Set<string | undefined>();
  let lastBuild = {
    layoutKey: '',
    messages: [] as TribeMessage[],
    rows: [] as ChatRow[],
  };

  function getUnsentMessage(entry: OutboxEntry) {
    const message =
      unsentMessages.get(entry) ?? convertOutboxEntry(entry, viewerId);
    unsentMessages.set(entry, message);
    return message;
  }

  function getMessageRow(
    message: TribeMessage,
    groupPosition: GroupPosition,
    outboxEntry?: OutboxEntry,
  ) {
    let row = messageRows.get(message);
    if (row?.groupPosition !== groupPosition) {
      row = {
        type: 'message',
        key: message.id,
        message,
        outboxEntry,
        groupPosition,
      };
      messageRows.set(message, row);
    }
    return row;
  }

  /** The number of rows in the last build up to and including that of its first `messageCount` messages. */
  function countRows(messageCount: number) {
    const message = lastBuild.messages[messageCount - 1];
    const row = message && messageRows.get(message);
    return row ? lastBuild.rows.indexOf(row, messageCount - 1) + 1 : 0;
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
    const firstUnreadId = hasUnloadedUnread ? undefined : unreadMessages[0]?.id;
    pageStartIds.add(messages[0]?.id);

    function continuesGroup(index: number) {
      const message = allMessages[index];
      return (
        message?.id !== firstUnreadId &&
        !pageStartIds.has(message?.id) &&
        areGrouped(allMessages[index - 1], message)
      );
    }

    function listRows(message: TribeMessage, index: number) {
      const previous = allMessages[index - 1];
      const rows: ChatRow[] = [];
      if (previous ? startsDay(previous, message) : !hasOlderMessages) {
        rows.push({
          type: 'day',
          key: `day:${message.id}`,
          instant: message.createdAt,
        });
      }
      if (message.id === firstUnreadId) {
        rows.push({
          type: 'unread',
          key: 'unread',
          count: unreadMessages.length,
        });
      }
      const groupPosition = getGroupPosition(
        continuesGroup(index),
        continuesGroup(index + 1),
      );
      return [
        ...rows,
        getMessageRow(
          message,
          groupPosition,
          outboxEntries[index - messages.length],
        ),
      ];
    }

    const layoutKey = [
      hasOlderMessages,
      firstUnreadId,
      firstUnreadId && unreadMessages.length,
    ].join();
    const {startCount, endCount} = countReusableItems(
      layoutKey === lastBuild.layoutKey ? lastBuild.messages : [],
      allMessages,
    );
    const startRows = lastBuild.rows.slice(0, countRows(startCount));
    const endRows = lastBuild.rows.slice(
      countRows(lastBuild.messages.length - endCount),
    );
    const rows = startRows.concat(
      allMessages
        .slice(startCount, allMessages.length - endCount)
        .flatMap((message, offset) => listRows(message, startCount + offset)),
      endRows,
    );
    lastBuild = {layoutKey, messages: allMessages, rows};
    return {rows, unreadCount: unreadMessages.length, hasUnloadedUnread};
  };
}
