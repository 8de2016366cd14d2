import {ApiError, type TribeRole} from '@samewhere/contract';
import sql, {type Sql} from 'sql-template-tag';
import {createBatchedCall} from '../../infrastructure/batchQueue';
import type {Queryable} from '../../infrastructure/database/database';
import {getSecondsUntil} from '../../infrastructure/durations';
import {createSuspensionError} from '../auth/authentication';
import type {MemberKey} from '../tribes/access';

const LOADER_DELAY_MS = 20;

/** What authorizes one user's chat events in one tribe. Read from the database for every event. */
export interface Participant {
  /** Null for a non-member, and when the tribe does not exist. */
  role: TribeRole | null;
  isSuspended: boolean;
  suspensionReason: string | null;
  timeoutExpiresAt: string | null;
  isClosed: boolean;
  isModeratorsOnly: boolean;
  revision: number;
}

export const PARTICIPANT_COLUMNS = sql`
  member.role, account.suspended_at IS NOT NULL AS is_suspended, account.suspension_reason,
  (SELECT expires_at FROM tribe_restrictions WHERE tribe_id = tribe.id AND user_id = account.id) AS timeout_expires_at,
  tribe.closed_at IS NOT NULL AS is_closed, tribe.is_moderators_only, tribe.revision`;

/** Joins `account`, `tribe` and `member`. Each `LIMIT` forces a key lookup, whatever the planner assumes about the batch. */
export function buildParticipantJoins(
  tribeId: string | Sql,
  userId: string | Sql,
) {
  return sql`
    LEFT JOIN LATERAL (SELECT * FROM users WHERE id = ${userId} LIMIT 1) account ON true
    LEFT JOIN LATERAL (SELECT * FROM tribes WHERE id = ${tribeId} LIMIT 1) tribe ON true
    LEFT JOIN LATERAL (SELECT * FROM tribe_members WHERE tribe_id = ${tribeId} AND user_id = ${userId} LIMIT 1) member ON true`;
}

function buildParticipantQuery(keys: MemberKey[]) {
  const requests = keys.map(({tribeId, userId}, index) => ({
    index,
    tribeId,
    userId,
  }));
  return sql`
    SELECT ${PARTICIPANT_COLUMNS}
      FROM json_to_recordset(${JSON.stringify(requests)}) request(index int, "tribeId" uuid, "userId" uuid)
      ${buildParticipantJoins(sql`request."tribeId"`, sql`request."userId"`)}
     ORDER BY request.index`;
}

export function getParticipant(
  queryable: Queryable,
  tribeId: string,
  userId: string,
) {
  return queryable.queryRow<Participant>(
    buildParticipantQuery([{tribeId, userId}]),
  );
}

/** For events that every open chat sends: concurrent calls share a statement. Nothing is cached. */
export function createParticipantLoader(queryable: Queryable) {
  return createBatchedCall(LOADER_DELAY_MS, (keys: MemberKey[]) =>
    queryable.queryRows<Participant>(buildParticipantQuery(keys)),
  );
}

export function assertNotSuspended(participant: Participant) {
  if (participant.isSuspended) {
    throw createSuspensionError(participant.suspensionReason);
  }
}

export function createNonMemberError() {
  return new ApiError('forbidden', 'caller must be a member of tribeId');
}

export function assertCanRead(participant: Participant) {
  assertNotSuspended(participant);
  if (participant.role === null) {
    throw createNonMemberError();
  }
}

/** Reacting and voting stay open while only moderators may post. */
export function assertCanRespond(participant: Participant, now: Date) {
  assertCanRead(participant);
  const {isClosed, timeoutExpiresAt} = participant;
  if (isClosed) {
    throw new ApiError('tribe_closed', 'tribeId names a closed tribe');
  }
  if (timeoutExpiresAt && new Date(timeoutExpiresAt) > now) {
    throw new ApiError(
      'timed_out',
      `caller is timed out until ${timeoutExpiresAt}`,
      {retryAfterSeconds: getSecondsUntil(timeoutExpiresAt, now)},
    );
  }
}

export function assertCanPost(participant: Participant, now: Date) {
  assertCanRespond(participant, now);
  if (participant.isModeratorsOnly && participant.role === 'member') {
    throw new ApiError(
      'posting_restricted',
      'role=member cannot post while isModeratorsOnly is set',
    );
  }
}
