import {GROUP_LIMITS} from '@samewhere/contract';
import sql, {type Sql} from 'sql-template-tag';
import type {
  Queryable,
  Transaction,
} from '../../infrastructure/database/database';
import type {OpenGroup, WaitingUser} from './planPlacements';

export interface UpcomingEvent {
  id: string;
  title: string;
  cityId: string;
}

/** SQL for the id of the open small group that `userId` belongs to at `eventId`. */
export function buildCurrentGroupQuery(eventId: string, userId: string | Sql) {
  return sql`
    SELECT tribe.id FROM tribe_members member JOIN tribes tribe ON tribe.id = member.tribe_id
     WHERE member.user_id = ${userId} AND tribe.event_id = ${eventId} AND tribe.kind = 'group' AND tribe.closed_at IS NULL`;
}

/** Serializes placement at one event. Returns null once the event has ended or is cancelled. */
export function lockUpcomingEvent(
  transaction: Transaction,
  eventId: string,
  now: Date,
) {
  return transaction.queryOptionalRow<UpcomingEvent>(sql`
    SELECT id, title, city_id FROM events
     WHERE id = ${eventId} AND status = 'approved' AND end_at > ${now} FOR NO KEY UPDATE`);
}

/** Omits a user who is waiting or in a group already, or who has another intent. */
export async function insertGroupRequests(
  transaction: Transaction,
  eventId: string,
  userIds: string[],
) {
  await transaction.execute(sql`
    INSERT INTO group_requests (event_id, user_id)
    SELECT event_id, user_id FROM attendances attendance
     WHERE event_id = ${eventId} AND user_id = ANY(${userIds}::uuid[]) AND intent = 'group'
       AND NOT EXISTS (${buildCurrentGroupQuery(eventId, sql`attendance.user_id`)})
     ORDER BY array_position(${userIds}::uuid[], user_id)
    ON CONFLICT DO NOTHING`);
}

export async function deleteGroupRequests(
  transaction: Transaction,
  eventId: string,
  userIds: string[],
) {
  await transaction.execute(
    sql`DELETE FROM group_requests WHERE event_id = ${eventId} AND user_id = ANY(${userIds}::uuid[])`,
  );
}

export async function deleteExpiredGroupRequests(
  queryable: Queryable,
  now: Date,
) {
  await queryable.execute(sql`
    DELETE FROM group_requests request USING events event
     WHERE event.id = request.event_id AND (event.status <> 'approved' OR event.end_at <= ${now})`);
}

export function listEventsWithRequests(queryable: Queryable) {
  return queryable.queryRows<{eventId: string}>(
    sql`SELECT DISTINCT event_id FROM group_requests`,
  );
}

export function listWaitingUsers(queryable: Queryable, eventId: string) {
  return queryable.queryRows<WaitingUser>(sql`
    SELECT request.user_id,
           ARRAY(SELECT other_user_id FROM block_pairs WHERE user_id = request.user_id) AS blocked_user_ids,
           ARRAY(SELECT tribe_id FROM group_placements WHERE user_id = request.user_id) AS former_tribe_ids
      FROM group_requests request JOIN users ON users.id = request.user_id AND users.suspended_at IS NULL
     WHERE request.event_id = ${eventId}
     ORDER BY request.sequence`);
}

const OPEN_GROUP_CONDITION = sql`
  tribe.kind = 'group' AND tribe.closed_at IS NULL AND tribe.member_count < ${GROUP_LIMITS.maxSize}`;

/** Locks the event's tribe and its groups with room together, in the id order in which a chat batch locks them. */
export async function lockJoinableTribes(
  transaction: Transaction,
  eventId: string,
) {
  await transaction.execute(sql`
    SELECT FROM tribes tribe
     WHERE tribe.event_id = ${eventId} AND (tribe.kind = 'event' OR ${OPEN_GROUP_CONDITION})
     ORDER BY tribe.id FOR NO KEY UPDATE`);
}

/** Oldest first. */
export function listOpenGroups(queryable: Queryable, eventId: string) {
  return queryable.queryRows<OpenGroup>(sql`
    SELECT tribe.id AS tribe_id, ARRAY(SELECT user_id FROM tribe_members WHERE tribe_id = tribe.id) AS member_ids
      FROM tribes tribe
     WHERE tribe.event_id = ${eventId} AND ${OPEN_GROUP_CONDITION}
     ORDER BY tribe.created_at, tribe.id`);
}

export async function insertPlacements(
  transaction: Transaction,
  tribeId: string,
  userIds: string[],
) {
  await transaction.execute(sql`
    INSERT INTO group_placements (user_id, tribe_id) SELECT unnest(${userIds}::uuid[]), ${tribeId}`);
}
