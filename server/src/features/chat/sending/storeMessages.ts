import sql from 'sql-template-tag';
import type {AppContext} from '../../../infrastructure/context';
import type {
  Queryable,
  Transaction,
} from '../../../infrastructure/database/database';
import {notifyReviewQueueChanged} from '../../moderation/reviewQueue';
import {attachUploads, setUploadsRestricted} from '../../uploads/service';
import {notifyMentionedMembers} from '../mentionNotifications';
import type {MessageRow} from '../messageRows';
import type {DraftMessage} from './draftMessage';

type MessagePosition = Pick<
  MessageRow,
  'id' | 'sequence' | 'revision' | 'createdAt'
>;

/**
 * One statement for any number of tribes: locks them in id order, advances each revision by its message count and
 * inserts. Locking the membership after the tribe skips a sender who was removed while the statement waited.
 */
function insertMessages(
  queryable: Queryable,
  drafts: DraftMessage[],
  now: Date,
) {
  const tribeIds = [...new Set(drafts.map(draft => draft.tribeId))];
  const records = drafts.map((draft, index) => ({
    index,
    id: draft.id,
    tribeId: draft.tribeId,
    senderId: draft.senderId,
    text: draft.text,
    status: draft.status,
    imageId: draft.imageId ?? undefined,
    replyToId: draft.replyToId ?? undefined,
    mentions: draft.mentions ?? undefined,
    pollOptions: draft.pollOptions ?? undefined,
    holdReason: draft.holdReason ?? undefined,
  }));
  return queryable.queryRows<MessagePosition>(sql`
    WITH locked_tribe AS MATERIALIZED (SELECT id FROM tribes WHERE id = ANY(${tribeIds}) ORDER BY id FOR NO KEY UPDATE),
    accepted AS MATERIALIZED (
      SELECT draft.*, row_number() OVER (PARTITION BY draft."tribeId" ORDER BY draft.index DESC) - 1 AS later_count
        FROM json_to_recordset(${JSON.stringify(records)}) draft(
               index int, id uuid, "tribeId" uuid, "senderId" uuid, text text, status text, "imageId" uuid,
               "replyToId" uuid, mentions jsonb, "pollOptions" jsonb, "holdReason" text)
       WHERE (SELECT count(*) FROM locked_tribe) > 0
         AND (SELECT true FROM tribe_members WHERE tribe_id = draft."tribeId" AND user_id = draft."senderId" FOR KEY SHARE)),
    tribe AS (
      UPDATE tribes SET revision = revision + counts.message_count, last_message_at = greatest(last_message_at, ${now})
        FROM (SELECT "tribeId", count(*) AS message_count FROM accepted GROUP BY "tribeId") counts
       WHERE tribes.id = ANY(${tribeIds}) AND tribes.id = counts."tribeId"
      RETURNING tribes.id, tribes.revision, tribes.last_message_at)
    INSERT INTO tribe_messages (id, tribe_id, sender_id, sequence, revision, text, status, image_id, reply_to_id,
                                mentions, poll_options, hold_reason, sent_at, created_at)
    SELECT accepted.id, tribe.id, "senderId", tribe.revision - later_count, tribe.revision - later_count, text, status,
           "imageId", "replyToId", mentions, "pollOptions", "holdReason", ${now}, tribe.last_message_at
      FROM accepted JOIN tribe ON tribe.id = accepted."tribeId"
    ON CONFLICT (id) DO NOTHING
    RETURNING id, sequence, revision, created_at`);
}

function hasRelatedWrites({imageId, mentions, holdReason}: DraftMessage) {
  return Boolean(imageId ?? mentions ?? holdReason);
}

async function applyRelatedWrites(
  context: AppContext,
  transaction: Transaction,
  draft: DraftMessage,
) {
  await attachUploads(transaction, {
    uploadIds: [draft.imageId],
    ownerId: draft.senderId,
    kind: 'photo',
    field: 'imageId',
  });
  if (!draft.holdReason) {
    return notifyMentionedMembers(context, transaction, draft);
  }
  if (draft.imageId) {
    await setUploadsRestricted(transaction, [draft.imageId], true);
  }
  await notifyReviewQueueChanged(context, transaction, draft.tribeId);
}

/** Commits `drafts`. One that is already stored, or whose sender is no longer a member, is missing from the result. */
export function storeMessages(
  context: AppContext,
  drafts: DraftMessage[],
  now: Date,
) {
  const draftsWithRelatedWrites = drafts.filter(hasRelatedWrites);
  // A lone statement commits by itself, which saves two round trips with the tribes locked.
  if (draftsWithRelatedWrites.length === 0) {
    return insertMessages(context.database, drafts, now);
  }
  return context.database.runTransaction(async transaction => {
    const positions = await insertMessages(transaction, drafts, now);
    const insertedIds = new Set(positions.map(position => position.id));
    for (const draft of draftsWithRelatedWrites) {
      if (insertedIds.has(draft.id)) {
        await applyRelatedWrites(context, transaction, draft);
      }
    }
    return positions;
  });
}
