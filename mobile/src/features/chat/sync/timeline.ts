import type {ChatSyncState, TribeMessage} from '@samewhere/contract';

/** The newest messages of a tribe as of `revision`, from the server or from the cache. */
export interface TimelineSnapshot extends ChatSyncState {
  /** `messages` is complete from this sequence on. Earlier ones are quoted or pinned. */
  startSequence: number;
  messages: TribeMessage[];
}

/** Inclusive bounds. A `start` of 0 is the beginning of the chat; an `end` of Infinity follows new messages. */
export interface SequenceRange {
  start: number;
  end: number;
}

export type Timeline = ReturnType<typeof createTimeline>;

/** The index of the first of the ordered `messages` whose sequence is at least `sequence`. */
export function findSequenceIndex(
  messages: readonly TribeMessage[],
  sequence: number,
) {
  let lowIndex = 0;
  let highIndex = messages.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if ((messages[middleIndex]?.sequence ?? Infinity) < sequence) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex;
    }
  }
  return lowIndex;
}

/** Within one revision, an image URL is renewed, and a block masks a mention that the acknowledgement still had. */
function isFresherCopy(incoming: TribeMessage, known: TribeMessage) {
  return (
    incoming.image?.url !== known.image?.url ||
    (incoming.mentions?.length ?? 0) < (known.mentions?.length ?? 0)
  );
}

/**
 * The one store of a tribe's messages. It keeps the highest revision of every message that it has seen, so responses
 * and live events can arrive in any order, and displays one range that is known to have no gaps.
 */
export function createTimeline(snapshot: TimelineSnapshot) {
  const messagesById = new Map<string, TribeMessage>();
  const viewerStateRevisions = new Map<string, number>();
  /** Revisions above the cursor that have arrived live. */
  const earlyRevisions = new Set<number>();
  let cursor = snapshot.revision;
  let latestRangeStart = snapshot.startSequence;
  let range: SequenceRange = {start: latestRangeStart, end: Infinity};
  let displayedMessages: TribeMessage[] = [];

  const isInRange = ({sequence}: TribeMessage, {start, end} = range) =>
    sequence >= start && sequence <= end;

  const listMessagesIn = (bounds: SequenceRange) =>
    [...messagesById.values()]
      .filter(message => isInRange(message, bounds))
      .sort((first, second) => first.sequence - second.sequence);

  /** Returns `known` itself when nothing changes, so that its row does not render again. */
  function combineVersions(incoming: TribeMessage, known = incoming) {
    const isReplacement =
      incoming.revision > known.revision ||
      (incoming.revision === known.revision && isFresherCopy(incoming, known));
    const latest = isReplacement ? incoming : known;
    let {viewerState} = known;
    if (
      incoming.viewerState &&
      incoming.revision > (viewerStateRevisions.get(incoming.id) ?? 0)
    ) {
      viewerStateRevisions.set(incoming.id, incoming.revision);
      viewerState = incoming.viewerState;
    }
    if (latest.status === 'removed') {
      viewerState = undefined;
    }
    return latest.viewerState === viewerState
      ? latest
      : {...latest, viewerState};
  }

  function mergeMessages(messages: readonly TribeMessage[]) {
    let nextMessages: TribeMessage[] | undefined;
    for (const incoming of messages) {
      const known = messagesById.get(incoming.id);
      const message = combineVersions(incoming, known);
      if (message === known) {
        continue;
      }
      messagesById.set(message.id, message);
      nextMessages ??= [...displayedMessages];
      // Approval changes a message's sequence, so its old and new positions can differ.
      if (known && isInRange(known)) {
        nextMessages.splice(findSequenceIndex(nextMessages, known.sequence), 1);
      }
      if (isInRange(message)) {
        const index = findSequenceIndex(nextMessages, message.sequence);
        nextMessages.splice(index, 0, message);
      }
    }
    displayedMessages = nextMessages ?? displayedMessages;
  }

  function advanceCursor(revision: number) {
    cursor = Math.max(cursor, revision);
    while (earlyRevisions.has(cursor + 1)) {
      cursor++;
    }
    for (const earlyRevision of earlyRevisions) {
      if (earlyRevision <= cursor) {
        earlyRevisions.delete(earlyRevision);
      }
    }
  }

  function displayRange(nextRange: SequenceRange) {
    // A range that reaches the latest one continues it.
    if (nextRange.end >= latestRangeStart) {
      latestRangeStart = Math.min(latestRangeStart, nextRange.start);
      range = {start: latestRangeStart, end: Infinity};
    } else {
      range = nextRange;
    }
    displayedMessages = listMessagesIn(range);
  }

  /** The latest `maxCount` messages, with the messages that they quote and the pinned one. */
  function createSnapshot(
    maxCount: number,
    pinnedMessageId: string | null,
  ): TimelineSnapshot {
    const latestMessages =
      range.end === Infinity
        ? displayedMessages
        : listMessagesIn({start: latestRangeStart, end: Infinity});
    const keptMessages = latestMessages.slice(-maxCount);
    const referencedMessages = [
      pinnedMessageId,
      ...keptMessages.map(message => message.replyToId),
    ].flatMap(id => messagesById.get(id ?? '') ?? []);
    const lastOmittedMessage = latestMessages.at(-maxCount - 1);
    return {
      revision: cursor,
      visibilityKey: snapshot.visibilityKey,
      pinnedMessageId,
      startSequence: lastOmittedMessage
        ? lastOmittedMessage.sequence + 1
        : latestRangeStart,
      messages: [...new Set([...referencedMessages, ...keptMessages])],
    };
  }

  mergeMessages(snapshot.messages);

  return {
    visibilityKey: snapshot.visibilityKey,
    mergeMessages,
    /** Records that a fetch has returned every change up to `revision`. */
    advanceCursor,
    /** Records revisions that arrived live. The cursor follows them only while none is missing. */
    recordRevisions(revisions: readonly number[]) {
      revisions.forEach(revision => earlyRevisions.add(revision));
      advanceCursor(cursor);
    },
    displayRange,
    displayLatestRange: () =>
      displayRange({start: latestRangeStart, end: Infinity}),
    createSnapshot,
    getCursor: () => cursor,
    hasRevisionGap: () => earlyRevisions.size > 0,
    getRange: () => range,
    getMessage: (id: string) => messagesById.get(id),
    getDisplayedMessages: (): readonly TribeMessage[] => displayedMessages,
  };
}
