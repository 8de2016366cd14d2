import {ApiError} from '@samewhere/contract';
import sql from 'sql-template-tag';
import type {Viewer} from '../../infrastructure/viewer';
import {buildVisibilityCondition} from '../safety/visibility';

// Each condition in this file expects the `events` table under the alias `event`.

export type EventViewer = Pick<Viewer, 'userId' | 'isAdmin'>;

function buildAttendanceCondition(userId: string) {
  return sql`event.id IN (SELECT event_id FROM attendances WHERE user_id = ${userId})`;
}

/** An approved event is listed and can be joined unless its host is hidden from `userId`. Attendees keep it. */
export function buildListedCondition(userId: string) {
  return sql`(event.status = 'approved'
    AND (${buildVisibilityCondition(userId, sql`event.host_id`)} OR ${buildAttendanceCondition(userId)}))`;
}

/** The host and admins also read unreviewed content. */
export function buildHostOrAdminCondition({userId, isAdmin}: EventViewer) {
  return sql`(${isAdmin}::boolean OR event.host_id = ${userId})`;
}

export function buildReadableCondition(viewer: EventViewer) {
  return sql`(${buildHostOrAdminCondition(viewer)} OR ${buildListedCondition(viewer.userId)}
    OR ${buildAttendanceCondition(viewer.userId)})`;
}

/** Answers alike for an unknown event and one that the caller may not see. */
export function createEventNotFoundError(eventId: string) {
  return new ApiError('not_found', `eventId=${eventId} was not found`);
}
