import sql from 'sql-template-tag';
import type {Queryable} from '../../infrastructure/database/database';
import {buildEventSummaryJson, type EventSummaryRow} from './eventSummary';
import type {StoredEvent} from './repository';

/** What anyone with the link may read. It names no host and no attendee. */
export interface PublicEvent extends Pick<
  StoredEvent,
  'startAt' | 'endAt' | 'venue' | 'description' | 'revision'
> {
  summary: EventSummaryRow;
  categoryName: string;
  cityName: string;
  isHostSuspended: boolean;
}

export function findPublicEvent(
  queryable: Queryable,
  eventId: string,
  now: Date,
) {
  return queryable.queryOptionalRow<PublicEvent>(sql`
    SELECT ${buildEventSummaryJson('event', now)} AS summary, start_at, end_at, venue, description, revision,
           (SELECT name FROM categories WHERE id = event.category_id) AS category_name,
           (SELECT name FROM cities WHERE id = event.city_id) AS city_name,
           EXISTS (SELECT FROM users WHERE id = event.host_id AND suspended_at IS NOT NULL) AS is_host_suspended
      FROM events event WHERE id = ${eventId} AND status = 'approved'`);
}
