import type {TribePreview} from '@samewhere/contract';
import sql from 'sql-template-tag';
import type {MediaUrls} from '../../infrastructure/mediaUrls';
import {
  buildEventSummaryJson,
  mapEventSummary,
  type EventSummaryRow,
} from '../events/eventSummary';
import {buildReadableCondition} from '../events/visibility';
import {
  buildUserSummaryJson,
  mapUserSummary,
  type UserSummaryRow,
} from '../profiles/userSummary';
import {buildVisibilityCondition} from '../safety/visibility';

export interface TribePreviewRow extends Omit<
  TribePreview,
  'cover' | 'event' | 'groupMembers'
> {
  coverId: string | null;
  event: EventSummaryRow | null;
  groupMembers: UserSummaryRow[];
}

/** SQL for the columns of a `TribePreviewRow`, for the alias `tribe`. */
export function buildTribePreviewColumns(viewerId: string, now: Date) {
  return sql`
    tribe.id, tribe.kind, tribe.name, tribe.description, tribe.cover_id, tribe.event_id, tribe.visibility,
    tribe.member_count, tribe.closed_at IS NOT NULL AS is_closed,
    (SELECT role FROM tribe_members WHERE tribe_id = tribe.id AND user_id = ${viewerId}) AS role,
    (SELECT ${buildEventSummaryJson('event', now)} FROM events event
      WHERE event.id = tribe.event_id
        AND (tribe.kind <> 'custom' OR ${buildReadableCondition({userId: viewerId, isAdmin: false})})) AS event,
    (SELECT status = 'cancelled' FROM events WHERE id = tribe.event_id) IS TRUE AS is_event_cancelled,
    ARRAY(SELECT ${buildUserSummaryJson('profile')}
            FROM tribe_members group_member JOIN profiles profile USING (user_id)
           WHERE tribe.kind = 'group' AND group_member.tribe_id = tribe.id
             AND ${buildVisibilityCondition(viewerId, sql`group_member.user_id`)}
           ORDER BY group_member.user_id = ${viewerId}, group_member.joined_at, group_member.user_id
           LIMIT 4) AS group_members`;
}

/** Maps the preview's columns and passes any others through. */
export function mapTribePreview<Row extends TribePreviewRow>(
  mediaUrls: MediaUrls,
  {coverId, event, groupMembers, ...fields}: Row,
) {
  return {
    ...fields,
    cover: mediaUrls.signOptionalImage(coverId),
    event: event && mapEventSummary(mediaUrls, event),
    groupMembers: groupMembers.map(member => mapUserSummary(mediaUrls, member)),
  };
}
