import sql from 'sql-template-tag';
import type {AppContext} from '../../infrastructure/context';
import type {Transaction} from '../../infrastructure/database/database';

/**
 * Refreshes the event on the phones of its attendees and host, and returns their ids. Explore is left out: it is
 * the costliest query, and reloads on focus.
 */
export async function invalidateEventForParticipants(
  context: AppContext,
  transaction: Transaction,
  eventId: string,
) {
  const {userIds} = await transaction.queryRow<{userIds: string[]}>(sql`
    SELECT ARRAY(SELECT user_id FROM attendances WHERE event_id = ${eventId}
                 UNION SELECT host_id FROM events WHERE id = ${eventId} AND host_id IS NOT NULL) AS user_ids`);
  transaction.runAfterCommit(() =>
    context.realtime.invalidateResources(userIds, [
      'events',
      'groups',
      'tribes',
    ]),
  );
  return userIds;
}
