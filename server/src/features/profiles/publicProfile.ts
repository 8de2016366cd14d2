import type {PublicProfile} from '@samewhere/contract';
import sql from 'sql-template-tag';
import type {AppContext} from '../../infrastructure/context';
import type {Queryable} from '../../infrastructure/database/database';
import type {Viewer} from '../../infrastructure/viewer';
import {
  getContactPeriodCutoff,
  listSharedEventRows,
  mapSharedEvent,
} from '../events/eventSummary';
import {
  buildVisibilityCondition,
  createUserUnavailableError,
} from '../safety/visibility';
import {findProfile} from './repository';

/**
 * SQL condition for "`viewerId` has a reason to know `userId`", whatever blocks and suspensions apply.
 * An open conversation always has a connection; a conversation's own rows outlive an unmatch.
 */
export function buildRelationshipCondition(viewerId: string, userId: string) {
  return sql`(EXISTS (SELECT FROM attendances own JOIN attendances other USING (event_id)
                     WHERE own.user_id = ${viewerId} AND other.user_id = ${userId})
         OR EXISTS (SELECT FROM tribe_members own JOIN tribe_members other USING (tribe_id)
                     WHERE own.user_id = ${viewerId} AND other.user_id = ${userId})
         OR EXISTS (SELECT FROM disclosed_connections WHERE user_id = ${viewerId} AND other_user_id = ${userId})
         OR EXISTS (SELECT FROM events WHERE host_id = ${userId} AND status = 'approved'))`;
}

async function canOpenProfile(
  queryable: Queryable,
  viewerId: string,
  userId: string,
) {
  const rowCount = await queryable.execute(sql`
    SELECT FROM users person
     WHERE person.id = ${userId} AND ${buildVisibilityCondition(viewerId, sql`person.id`)}
       AND ${buildRelationshipCondition(viewerId, userId)}`);
  return rowCount === 1;
}

/** Answers alike for a stranger and for a blocked, suspended, deleted or unknown user. Admins open any profile, to review reports. */
export async function getPublicProfile(
  context: AppContext,
  viewer: Viewer,
  userId: string,
): Promise<PublicProfile> {
  const {database, mediaUrls} = context;
  const hasAccess =
    viewer.isAdmin ||
    viewer.userId === userId ||
    (await canOpenProfile(database, viewer.userId, userId));
  const profile = hasAccess && (await findProfile(context, database, userId));
  if (!profile) {
    throw createUserUnavailableError(userId);
  }
  const now = context.getCurrentTime();
  const sharedEventRows = await listSharedEventRows(database, {
    viewerId: viewer.userId,
    userIds: [userId],
    endsAfter: getContactPeriodCutoff(now),
    now,
  });
  const {displayName, avatar, age, bio, photos, video, city} = profile;
  return {
    userId,
    displayName,
    avatar,
    age,
    bio,
    photos,
    video,
    cityName: city.name,
    sharedEvents: sharedEventRows.map(row => mapSharedEvent(mediaUrls, row)),
  };
}
