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

export function groupByTribe<Item extends {tribeId: string}>(items: Item[]) {
  const itemsByTribeId = new Map<string, Item[]>();
  for (const item of items) {
    const group = itemsByTribeId.get(item.tribeId) ?? [];
    group.push(item);
    itemsByTribeId.set(item.tribeId, group);
  }
  return itemsByTribeId;
}
