import sql from 'sql-template-tag';
import type {ModerationActionType} from '@samewhere/contract';
import type {AppContext} from '../../infrastructure/context';
import type {Transaction} from '../../infrastructure/database/database';

export interface NewModerationAction {
  action: ModerationActionType;
  /** Null for an automatic action. */
  actorId: string | null;
  tribeId?: string | null;
  targetUserId?: string | null;
  /** A reason, a title or a setting's new value; never the content of a message. */
  detail?: string;
}

export async function recordModerationAction(
  context: AppContext,
  transaction: Transaction,
  {action, actorId, tribeId, targetUserId, detail = ''}: NewModerationAction,
) {
  await transaction.execute(sql`
    INSERT INTO moderation_actions (tribe_id, actor_id, target_user_id, action, detail, created_at)
    VALUES (${tribeId}, ${actorId}, ${targetUserId}, ${action}, ${detail}, ${context.getCurrentTime()})`);
}
