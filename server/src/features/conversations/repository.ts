import sql from 'sql-template-tag';
import type {Transaction} from '../../infrastructure/database/database';

/** Returns the id of the pair's conversation, creating it when there is none. */
export async function ensureConversation(
  transaction: Transaction,
  userId: string,
  peerId: string,
  now: Date,
) {
  const {id} = await transaction.queryRow<{id: string}>(sql`
    INSERT INTO conversations (first_user_id, second_user_id, last_activity_at)
    VALUES (least(${userId}::uuid, ${peerId}::uuid), greatest(${userId}::uuid, ${peerId}::uuid), ${now})
    ON CONFLICT (first_user_id, second_user_id) DO UPDATE SET last_activity_at = conversations.last_activity_at
    RETURNING id`);
  return id;
}
