import sql from 'sql-template-tag';
import type {AppContext} from '../../infrastructure/context';
import type {
  Queryable,
  Transaction,
} from '../../infrastructure/database/database';
import {placeWaitingUsers} from '../groups/placement';

/** Makes the phones of `userIds` drop their cached people after the commit. */
export function announceVisibilityChange(
  {realtime}: AppContext,
  transaction: Transaction,
  userIds: string[],
) {
  transaction.runAfterCommit(() =>
    realtime.emitToUsers(userIds, 'visibility:change', {}),
  );
}

/** The ids of everyone who can have `userId` in a list of people. There can be tens of thousands, and JSON parses faster than an array. */
export async function listRelatedUserIds(queryable: Queryable, userId: string) {
  const {userIds} = await queryable.queryRow<{userIds: string[]}>(sql`
    SELECT to_json(ARRAY(
      SELECT other.user_id FROM attendances own JOIN attendances other USING (event_id) WHERE own.user_id = ${userId}
      UNION SELECT other.user_id FROM tribe_members own JOIN tribe_members other USING (tribe_id) WHERE own.user_id = ${userId}
      UNION SELECT user_id FROM tribe_members WHERE tribe_id IN (SELECT tribe_id FROM tribe_messages WHERE sender_id = ${userId})
      UNION SELECT user_id FROM disclosed_connections WHERE other_user_id = ${userId}
      UNION SELECT peer_id FROM conversation_participants WHERE user_id = ${userId}
      UNION SELECT blocker_id FROM blocks WHERE blocked_id = ${userId}
      EXCEPT SELECT ${userId}::uuid)) AS user_ids`);
  return userIds;
}

/** Forms the small groups that an unblock or a lifted suspension allows. Runs after the commit, to keep the lock order. */
export function refreshWaitingLists(
  context: AppContext,
  transaction: Transaction,
  userIds: string[],
) {
  const {database} = context;
  transaction.runAfterCommit(async () => {
    const requests = await database.queryRows<{eventId: string}>(
      sql`SELECT DISTINCT event_id FROM group_requests WHERE user_id = ANY(${userIds})`,
    );
    for (const {eventId} of requests) {
      await database.runTransaction(placement =>
        placeWaitingUsers(context, placement, {eventId, hasListChanged: true}),
      );
    }
  });
}
