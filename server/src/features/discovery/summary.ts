import {DISCOVERY_LIMITS, type ExploreSummary} from '@samewhere/contract';
import sql, {type Sql} from 'sql-template-tag';
import type {AppContext} from '../../infrastructure/context';
import {
  buildEventSummaryJson,
  mapEventSummary,
  type EventSummaryRow,
} from '../events/eventSummary';
import {
  buildDecidedUsersQuery,
  buildFilterCondition,
  buildOwnAttendancesQuery,
  buildSkippedUsersQuery,
  type ExploreScope,
} from './candidates';
import {assertModeEnabled, buildEligibilityCondition} from './eligibility';

/** SQL for the eligible people whose attendance `other` at the event of the row `own` meets `condition`. */
function buildEventPeopleQuery(scope: ExploreScope, condition: Sql) {
  return sql`
    SELECT other.user_id FROM attendances other
     WHERE other.event_id = own.event_id AND ${condition}
       AND EXISTS (SELECT FROM profiles profile
                    WHERE profile.user_id = other.user_id AND ${buildEligibilityCondition(scope)} OFFSET 0)`;
}

/** Stops at the first event that exceeds the cap by itself, so that the cost does not grow with event size. */
function buildPeopleCountExpression(scope: ExploreScope) {
  const {maxExactPeopleCount} = DISCOVERY_LIMITS;
  const people = buildEventPeopleQuery(scope, sql`true`);
  return sql`least(
    ${maxExactPeopleCount + 1},
    CASE WHEN NOT EXISTS (SELECT FROM own, LATERAL (${people} OFFSET ${maxExactPeopleCount}) person)
         THEN (SELECT count(DISTINCT user_id) FROM own, LATERAL (${people}) person) END)`;
}

export async function getExploreSummary(
  {database, mediaUrls}: AppContext,
  scope: ExploreScope,
): Promise<ExploreSummary> {
  await assertModeEnabled(database, scope.viewerId, scope.mode);
  const skippedCondition = sql`
    other.user_id IN (${buildSkippedUsersQuery(scope)}) AND other.user_id NOT IN (${buildDecidedUsersQuery(scope)})
    AND ${buildFilterCondition(scope) ?? sql`true`}`;
  const {events, ...counts} = await database.queryRow<
    Omit<ExploreSummary, 'events'> & {events: EventSummaryRow[]}
  >(sql`
    WITH own AS MATERIALIZED (${buildOwnAttendancesQuery(scope)})
    SELECT ARRAY(SELECT ${buildEventSummaryJson('event', scope.now)} FROM own JOIN events event ON event.id = own.event_id
                  ORDER BY event.start_at, event.id) AS events,
           ${buildPeopleCountExpression(scope)} AS people_count,
           EXISTS (SELECT FROM own, LATERAL (${buildEventPeopleQuery(scope, skippedCondition)}) person) AS has_skipped_people`);
  return {
    ...counts,
    events: events.map(event => mapEventSummary(mediaUrls, event)),
  };
}
