import type {EventEdit, EventListItem} from '@samewhere/contract';
import sql from 'sql-template-tag';
import type {AppContext} from '../../infrastructure/context';
import {truncateGraphemes} from '../../infrastructure/graphemes';
import type {MediaUrls} from '../../infrastructure/mediaUrls';
import {buildCityJson} from '../cities/repository';
import {
  buildUserLookup,
  buildUserSummaryJson,
  mapUserSummary,
  type UserSummaryRow,
} from '../profiles/userSummary';
import {buildVisibilityCondition} from '../safety/visibility';
import {buildBanCondition} from '../tribes/restrictionConditions';
import {
  buildEventSummaryJson,
  mapEventSummary,
  type EventSummaryRow,
} from './eventSummary';
import {buildPublicEventUrls} from './publicUrls';
import {EVENT_EDIT_JSON, EVENT_TRIBE_ID, type StoredEdit} from './repository';
import {buildHostOrAdminCondition, type EventViewer} from './visibility';

export interface EventRow extends Pick<
  EventListItem,
  | 'city'
  | 'startAt'
  | 'endAt'
  | 'venue'
  | 'description'
  | 'capacity'
  | 'status'
  | 'rejectReason'
  | 'attendeeCount'
  | 'tribeId'
  | 'viewerAttendance'
  | 'viewerTribeStatus'
> {
  summary: EventSummaryRow;
  host: UserSummaryRow | null;
  edit: StoredEdit | null;
  firstAttendees: UserSummaryRow[];
}

const ATTENDEE_PREVIEW_COUNT = sql`4`;

/** Stops after the first visible attendees, so its cost does not depend on the attendee count. */
function buildFirstAttendeesJson(viewerId: string) {
  return sql`to_json(ARRAY(
    SELECT ${buildUserLookup(sql`attendance.user_id`)}
      FROM attendances attendance
     WHERE attendance.event_id = event.id AND ${buildVisibilityCondition(viewerId, sql`attendance.user_id`)}
     ORDER BY attendance.joined_at, attendance.user_id LIMIT ${ATTENDEE_PREVIEW_COUNT}))`;
}

function buildTribeStatusExpression(viewerId: string) {
  return sql`coalesce((
    SELECT CASE
      WHEN tribe.closed_at IS NOT NULL THEN 'closed'
      WHEN EXISTS (SELECT FROM tribe_members WHERE tribe_id = tribe.id AND user_id = ${viewerId}) THEN 'member'
      WHEN ${buildBanCondition(viewerId)} THEN 'banned' END
      FROM tribes tribe WHERE tribe.event_id = event.id AND tribe.kind = 'event'), 'not_member')`;
}

/** The select list of an `EventRow`, for the `events` table under the alias `event`. */
export function buildEventColumns(viewer: EventViewer, now: Date) {
  const {userId} = viewer;
  return sql`
    ${buildEventSummaryJson('event', now)} AS summary,
    event.start_at, event.end_at, event.venue, event.description, event.capacity,
    event.status, event.reject_reason, event.attendee_count,
    ${buildCityJson(sql`event.city_id`)} AS city,
    (SELECT ${buildUserSummaryJson('host')} FROM profiles host
      WHERE host.user_id = event.host_id AND ${buildVisibilityCondition(userId, sql`host.user_id`)}) AS host,
    CASE WHEN ${buildHostOrAdminCondition(viewer)} THEN ${EVENT_EDIT_JSON} END AS edit,
    ${buildFirstAttendeesJson(userId)} AS first_attendees,
    (SELECT json_build_object('intent', intent, 'note', note)
       FROM attendances WHERE event_id = event.id AND user_id = ${userId}) AS viewer_attendance,
    ${EVENT_TRIBE_ID} AS tribe_id,
    ${buildTribeStatusExpression(userId)} AS viewer_tribe_status`;
}

function mapEdit(
  mediaUrls: MediaUrls,
  {coverId, ...edit}: StoredEdit,
): EventEdit {
  return {
    ...edit,
    cover: mediaUrls.signOptionalImage(coverId),
    status: edit.rejectReason === null ? 'pending' : 'rejected',
  };
}

export function mapEventRow(
  {config, mediaUrls}: AppContext,
  {summary: summaryRow, host, edit, firstAttendees, ...fields}: EventRow,
): EventListItem {
  const summary = mapEventSummary(mediaUrls, summaryRow);
  return {
    ...summary,
    ...fields,
    ...(fields.status === 'approved'
      ? buildPublicEventUrls(config, summary.id)
      : {shareUrl: null, calendarUrl: null}),
    cityId: fields.city.id,
    coverUrl: summary.cover?.url ?? null,
    hostId: host?.userId ?? null,
    host: host && mapUserSummary(mediaUrls, host),
    edit: edit && mapEdit(mediaUrls, edit),
    attendeePreviews: firstAttendees.map(({displayName, avatarId}) => ({
      initial: truncateGraphemes(displayName, 1),
      avatar: mediaUrls.signOptionalImage(avatarId),
    })),
  };
}
