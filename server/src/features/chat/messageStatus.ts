import type {MessageRemover, MessageStatus} from '@samewhere/contract';
import sql, {type Sql} from 'sql-template-tag';
import type {AppContext} from '../../infrastructure/context';
import type {Transaction} from '../../infrastructure/database/database';
import {deleteUploads, setUploadsRestricted} from '../uploads/service';
import {getBroadcaster} from './fanOut/broadcaster';
import {notifyMentionedMembers} from './mentionNotifications';
import {
  ERASE_CONTENT_ASSIGNMENTS,
  MESSAGE_COLUMNS,
  type MessageRow,
} from './messageRows';
import {getLiveRoom} from './subscriptions';

export type LockedMessage = MessageRow;

interface StatusChange {
  message: LockedMessage;
  status: Exclude<MessageStatus, 'held'>;
  /** Applies to `removed`. Defaults to `moderator`. */
  removedBy?: MessageRemover;
}

/** Locks the message's tribe and then the message, until `transaction` ends. */
export async function lockMessage(transaction: Transaction, messageId: string) {
  await transaction.execute(sql`
    SELECT FROM tribes WHERE id = (SELECT tribe_id FROM tribe_messages WHERE id = ${messageId}) FOR NO KEY UPDATE`);
  return transaction.queryOptionalRow<LockedMessage>(sql`
    SELECT ${MESSAGE_COLUMNS} FROM tribe_messages message WHERE message.id = ${messageId} FOR NO KEY UPDATE`);
}

/** Applies `assignments` under the tribe's next revision. They may refer to the updated `tribe` row. */
export function reviseMessage(
  transaction: Transaction,
  message: LockedMessage,
  assignments: Sql,
  publishedAt: Date | null = null,
) {
  return transaction.queryRow<MessageRow>(sql`
    WITH tribe AS (
      UPDATE tribes SET revision = revision + 1, last_message_at = greatest(last_message_at, ${publishedAt})
       WHERE id = ${message.tribeId} RETURNING revision, last_message_at)
    UPDATE tribe_messages message SET revision = tribe.revision, ${assignments}
      FROM tribe WHERE message.id = ${message.id}
    RETURNING ${MESSAGE_COLUMNS}`);
}

export function announcePin(
  {realtime: {io}}: AppContext,
  transaction: Transaction,
  pin: {tribeId: string; messageId: string | null},
) {
  transaction.runAfterCommit(() =>
    io.to(getLiveRoom(pin.tribeId)).emit('tribe:pin', pin),
  );
}

/** Moves the message to the end of the conversation, so that it is new and unread for the other members. */
async function publishHeldMessage(
  context: AppContext,
  transaction: Transaction,
  message: LockedMessage,
) {
  await transaction.execute(sql`
    UPDATE tribe_members SET has_approved_message = true
     WHERE tribe_id = ${message.tribeId} AND user_id = ${message.senderId}`);
  await notifyMentionedMembers(context, transaction, message);
  return reviseMessage(
    transaction,
    message,
    sql`status = 'visible', hold_reason = NULL, sequence = tribe.revision, created_at = tribe.last_message_at`,
    context.getCurrentTime(),
  );
}

async function eraseMessage(
  context: AppContext,
  transaction: Transaction,
  {message, removedBy = 'moderator'}: StatusChange,
) {
  const {tribeId} = message;
  const row = await reviseMessage(
    transaction,
    message,
    sql`status = 'removed', removed_by = ${removedBy}, ${ERASE_CONTENT_ASSIGNMENTS}`,
  );
  await transaction.execute(
    sql`DELETE FROM tribe_message_responses WHERE message_id = ${message.id}`,
  );
  await deleteUploads(transaction, [message.imageId]);
  const unpinnedCount = await transaction.execute(sql`
    UPDATE tribes SET pinned_message_id = NULL WHERE id = ${tribeId} AND pinned_message_id = ${message.id}`);
  if (unpinnedCount > 0) {
    announcePin(context, transaction, {tribeId, messageId: null});
  }
  return row;
}

function writeStatus(
  context: AppContext,
  transaction: Transaction,
  change: StatusChange,
) {
  const {message, status} = change;
  if (status === 'removed') {
    return eraseMessage(context, transaction, change);
  }
  return message.status === 'held'
    ? publishHeldMessage(context, transaction, message)
    : reviseMessage(transaction, message, sql`status = ${status}`);
}

const NEXT_STATUSES: Record<MessageStatus, MessageStatus[]> = {
  visible: ['hidden', 'removed'],
  held: ['visible', 'removed'],
  hidden: ['visible', 'removed'],
  removed: [],
};

/**
 * Removes, hides, restores or approves a locked message, and broadcasts the change after the commit.
 * Returns false, having changed nothing, when `status` cannot follow the message's status.
 */
export async function changeMessageStatus(
  context: AppContext,
  transaction: Transaction,
  change: StatusChange,
) {
  const {message, status} = change;
  if (!NEXT_STATUSES[message.status].includes(status)) {
    return false;
  }
  // An author's own deletion only ends this use of the image, which may also be their profile photo.
  if (message.imageId && change.removedBy !== 'author') {
    await setUploadsRestricted(
      transaction,
      [message.imageId],
      status !== 'visible',
    );
  }
  const row = await writeStatus(context, transaction, change);
  transaction.runAfterCommit(() =>
    getBroadcaster(context).publishChange(row, message.status),
  );
  return true;
}
