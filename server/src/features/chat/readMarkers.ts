import type {MessageReference} from '@samewhere/contract';
import sql from 'sql-template-tag';
import {createBatchedCall} from '../../infrastructure/batchQueue';
import type {AppContext} from '../../infrastructure/context';
import type {Queryable} from '../../infrastructure/database/database';
import {markSubjectNotificationsRead} from '../notifications/createNotifications';
import type {MemberKey} from '../tribes/access';
import {assertCanRead, createParticipantLoader} from './participants';

type ReadMarker = MemberKey & MessageReference;

const BATCH_DELAY_MS = 50;

/** Moves markers forward only. Returns the members whose marker moved and who have an unread mention in the tribe. */
export function advanceReadMarkers(
  queryable: Queryable,
  markers: ReadMarker[],
) {
  return queryable.queryRows<MemberKey>(sql`
    WITH marker AS MATERIALIZED (
      SELECT "tribeId", "userId",
             max((SELECT CASE WHEN tribe_id = "tribeId" THEN sequence END FROM tribe_messages WHERE id = "messageId")) AS sequence
        FROM json_to_recordset(${JSON.stringify(markers)}) request("tribeId" uuid, "userId" uuid, "messageId" uuid)
       GROUP BY "tribeId", "userId" ORDER BY "tribeId", "userId"),
    moved AS (
      UPDATE tribe_members SET last_read_sequence = marker.sequence FROM marker
       WHERE user_id = ANY(${markers.map(marker => marker.userId)})
         AND tribe_id = marker."tribeId" AND user_id = marker."userId" AND marker.sequence > last_read_sequence
      RETURNING tribe_id, user_id)
    SELECT tribe_id, user_id FROM moved
     WHERE (SELECT true FROM notifications
             WHERE user_id = moved.user_id AND type = 'tribe_message' AND ref_id = moved.tribe_id AND NOT read LIMIT 1)`);
}

/** Every open chat sends markers, so those that arrive together share one commit. */
export function createReadRecorder(context: AppContext) {
  const {database} = context;
  const loadParticipant = createParticipantLoader(database);
  const storeMarker = createBatchedCall(
    BATCH_DELAY_MS,
    async (markers: ReadMarker[]) => {
      const notifiedMembers = await advanceReadMarkers(database, markers);
      for (const {tribeId, userId} of notifiedMembers) {
        await markSubjectNotificationsRead(context, database, {
          userId,
          type: 'tribe_message',
          refId: tribeId,
        });
      }
      return markers;
    },
  );

  return async function recordRead(marker: ReadMarker) {
    assertCanRead(await loadParticipant(marker));
    await storeMarker(marker);
  };
}
