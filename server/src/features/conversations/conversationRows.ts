import type {ConversationPreview} from '@samewhere/contract';
import sql, {type Sql} from 'sql-template-tag';
import type {AppContext} from '../../infrastructure/context';
import type {Queryable} from '../../infrastructure/database/database';
import {loadPrimarySharedEvents} from '../events/eventSummary';
import {
  buildUserLookup,
  mapUserSummary,
  type UserSummaryRow,
} from '../profiles/userSummary';
import {buildPendingMessageCondition} from './repository';

interface PeerColumns {
  user: UserSummaryRow;
  publicKey: string | null;
}

export type ConversationRow<Result extends ConversationPreview> = Omit<
  Result,
  'peer' | 'sharedEvent'
> &
  PeerColumns;

/** SQL for a `ConversationRow` from the rows `participant` and `connection`, either of which may be null. */
export function buildConversationColumns(peerId: Sql, now: Date) {
  return sql`
    participant.conversation_id AS id, coalesce(participant.unread_count, 0) AS unread_count,
    participant.last_activity_at, ${buildPendingMessageCondition(now)} AS has_pending_message,
    ${buildUserLookup(peerId)} AS user, (SELECT public_key FROM users WHERE users.id = ${peerId}),
    CASE WHEN connection.id IS NOT NULL
         THEN json_build_object('id', connection.id, 'mode', connection.mode, 'state', connection.state) END AS connection`;
}

/** Loads the shared events of all `peerIds` in one query, and returns the function that completes their rows. */
export async function createConversationMapper(
  context: AppContext,
  queryable: Queryable,
  viewerId: string,
  peerIds: string[],
) {
  const sharedEvents = await loadPrimarySharedEvents(
    context,
    queryable,
    viewerId,
    peerIds,
  );
  return <Row extends PeerColumns>({
    user,
    publicKey,
    ...conversation
  }: Row) => ({
    ...conversation,
    peer: {...mapUserSummary(context.mediaUrls, user), publicKey},
    sharedEvent: sharedEvents.get(user.userId) ?? null,
  });
}
