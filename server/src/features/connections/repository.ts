import type {Connection, Mode} from '@samewhere/contract';
import sql from 'sql-template-tag';
import type {
  Queryable,
  Transaction,
} from '../../infrastructure/database/database';
import type {UserPair} from '../profiles/userPair';

export interface ConnectRequest extends UserPair {
  mode: Mode;
}

/** A stored connection. Its `status` may be one that the requester must not learn. */
export interface ConnectionRecord {
  id: string;
  requesterId: string;
  recipientId: string;
  status: Connection['status'];
}

function buildPairCondition({viewerId, userId}: UserPair) {
  return sql`(requester_id, recipient_id) IN ((${viewerId}::uuid, ${userId}::uuid), (${userId}::uuid, ${viewerId}::uuid))`;
}

export function findConnectionRecord(
  queryable: Queryable,
  request: ConnectRequest,
) {
  return queryable.queryOptionalRow<ConnectionRecord>(sql`
    SELECT id, requester_id, recipient_id, status FROM connections
     WHERE ${buildPairCondition(request)} AND mode = ${request.mode}`);
}

export async function insertConnection(
  transaction: Transaction,
  {id, requesterId, recipientId, status}: ConnectionRecord,
  mode: Mode,
  now: Date,
) {
  await transaction.execute(sql`
    INSERT INTO connections (id, requester_id, recipient_id, mode, status, created_at)
    VALUES (${id}, ${requesterId}, ${recipientId}, ${mode}, ${status}, ${now})`);
}

export async function updateConnectionStatus(
  transaction: Transaction,
  connectionId: string,
  status: Connection['status'],
) {
  await transaction.execute(
    sql`UPDATE connections SET status = ${status} WHERE id = ${connectionId}`,
  );
}

/** Deletes the pair's connections with their notifications: one `mode`, or both when it is null. */
export async function deleteConnections(
  transaction: Transaction,
  pair: UserPair,
  mode: Mode | null,
) {
  await transaction.execute(sql`
    WITH deleted AS (
      DELETE FROM connections WHERE ${buildPairCondition(pair)} AND mode = coalesce(${mode}, mode) RETURNING id)
    DELETE FROM notifications
     WHERE user_id IN (${pair.viewerId}, ${pair.userId}) AND type = 'connection' AND ref_id IN (SELECT id FROM deleted)`);
}

/** Returns the id of the viewer's interest in `userId`, which is the same on every call. */
export async function upsertRomanticInterest(
  transaction: Transaction,
  {viewerId, userId}: UserPair,
  now: Date,
) {
  const {id} = await transaction.queryRow<{id: string}>(sql`
    INSERT INTO romantic_interests (user_id, target_id, created_at) VALUES (${viewerId}, ${userId}, ${now})
    ON CONFLICT (user_id, target_id) DO UPDATE SET created_at = romantic_interests.created_at
    RETURNING id`);
  return id;
}

export function deleteRomanticInterest(
  transaction: Transaction,
  userId: string,
  targetId: string,
) {
  return transaction.queryOptionalRow<{id: string}>(
    sql`DELETE FROM romantic_interests WHERE user_id = ${userId} AND target_id = ${targetId} RETURNING id`,
  );
}

export async function upsertRefusal(
  transaction: Transaction,
  {viewerId, userId}: UserPair,
  kind: 'decline' | 'unmatch',
) {
  await transaction.execute(sql`
    INSERT INTO connection_refusals (user_id, refused_id, kind) VALUES (${viewerId}, ${userId}, ${kind})
    ON CONFLICT (user_id, refused_id) DO UPDATE SET kind = excluded.kind`);
}

export async function deleteRefusal(
  transaction: Transaction,
  {viewerId, userId}: UserPair,
) {
  await transaction.execute(
    sql`DELETE FROM connection_refusals WHERE user_id = ${viewerId} AND refused_id = ${userId}`,
  );
}

export async function deleteRequestNotification(
  transaction: Transaction,
  recipientId: string,
  connectionId: string,
) {
  await transaction.execute(
    sql`DELETE FROM notifications WHERE user_id = ${recipientId} AND type = 'connection' AND ref_id = ${connectionId}`,
  );
}
