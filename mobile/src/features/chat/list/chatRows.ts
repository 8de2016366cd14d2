import type {TribeMessage} from '@samewhere/contract';
import type {GroupPosition} from '../../../ui';
import type {OutboxEntry} from '../sync/outboxEntry';
import {findSequenceIndex} from '../sync/timeline';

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
