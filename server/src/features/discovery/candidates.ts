import {
  INTENTS,
  RELATED_INTENTS,
  type ExploreFilter,
} from '@samewhere/contract';
import sql, {empty} from 'sql-template-tag';
import type {EligibilityScope} from './eligibility';

export interface ExploreScope extends EligibilityScope, ExploreFilter {
  cityId: string;
}

const RELATED_INTENT_LIST = INTENTS.map(intent => RELATED_INTENTS[intent]);

/** SQL for the viewer's attendances at approved events in their city that have not ended. */
export function buildOwnAttendancesQuery({
  viewerId,
  cityId,
  now,
}: ExploreScope) {
  return sql`
    SELECT attendance.event_id, attendance.intent,
           (${RELATED_INTENT_LIST}::intent[])[array_position(${INTENTS}::intent[], attendance.intent)] AS related_intent
      FROM attendances attendance JOIN events event ON event.id = attendance.event_id
     WHERE attendance.user_id = ${viewerId} AND event.city_id = ${cityId}
       AND event.status = 'approved' AND event.end_at > ${now}`;
}

/** SQL condition on the attendance row `other`, or null without a filter. */
export function buildFilterCondition({eventId, intent}: ExploreFilter) {
  if (!eventId && !intent) {
    return null;
  }
  return sql`other.event_id = coalesce(${eventId}, other.event_id) AND other.intent = coalesce(${intent}, other.intent)`;
}

export function buildSkippedUsersQuery({viewerId, mode}: ExploreScope) {
  return sql`SELECT skipped_id FROM skips WHERE user_id = ${viewerId} AND mode = ${mode}`;
}

/** SQL for the people whom the viewer has sent Connect to, connected with or declined, and for unmatched pairs. */
export function buildDecidedUsersQuery({viewerId, mode}: ExploreScope) {
  return sql`
    SELECT other_user_id FROM disclosed_connections
     WHERE user_id = ${viewerId} AND mode = ${mode} AND NOT is_incoming_request
    UNION ALL
    SELECT refused_id FROM connection_refusals
     WHERE user_id = ${viewerId} ${mode === 'romantic' ? sql`AND kind = 'unmatch'` : empty}
    UNION ALL
    SELECT user_id FROM connection_refusals WHERE refused_id = ${viewerId} AND kind = 'unmatch'`;
}
