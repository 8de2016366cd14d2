import type {
  MessageStatus,
  SenderLabel,
  TribeMessage,
} from '@samewhere/contract';

/** One committed revision of a message. */
export interface MessageChange {
  tribeId: string;
  message: TribeMessage;
  /** Whose blocks apply. Unlike `message.senderId`, it can be set for a deleted user. */
  authorId: string | null;
  /** Null for a new message. Equal to the message's status when only its counts changed. */
  previousStatus: MessageStatus | null;
  /** The message is held, or was removed while held. */
  isAuthorOnly: boolean;
  /** Set for a message that was just sent. */
  sender: SenderLabel | null;
}

/** Instances and transactions publish their changes in any order. */
export function sortByRevision(changes: MessageChange[]) {
  return changes.sort(
    (first, second) => first.message.revision - second.message.revision,
  );
}
