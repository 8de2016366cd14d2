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

/** Counts eligible people with an attendance `other` that meets `condition`. Each event is read only up to the cap. */
function buildPeopleCountQuery(scope: ExploreScope, condition: Sql) {
  const maxCount = DISCOVERY_LIMITS.maxExactPeopleCount + 1;
  return sql`
    SELECT least(count(DISTINCT person.user_id), ${maxCount})
      FROM own CROSS JOIN LATERAL (
        SELECT other.user_id FROM attendances other
         WHERE other.event_id = own.event_id AND ${condition}
           AND EXISTS (SELECT FROM profiles profile
                        WHERE profile.user_id = other.user_id AND ${buildEligibilityCondition(scope)} OFFSET 0)
         LIMIT ${maxCount}) person`;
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
           (${buildPeopleCountQuery(scope, sql`true`)}) AS people_count,
           (${buildPeopleCountQuery(scope, skippedCondition)}) AS skipped_count`);
  return {
    ...counts,
    events: events.map(event => mapEventSummary(mediaUrls, event)),
  };
}
