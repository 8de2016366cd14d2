import {randomUUID} from 'node:crypto';
import type {Session} from '@samewhere/contract';
import sql, {type Sql} from 'sql-template-tag';
import type {AppContext} from '../../infrastructure/context';
import type {
  Queryable,
  Transaction,
} from '../../infrastructure/database/database';
import {
  addMilliseconds,
  DAY_MS,
  MINUTE_MS,
} from '../../infrastructure/durations';
import {areHashesEqual} from '../../infrastructure/keyedHash';
import type {Viewer} from '../../infrastructure/viewer';
import {signAccessToken} from './accessTokens';
import {createDeletionError, createRevocationError} from './authentication';
import {
  deriveNextRefreshToken,
  generateRefreshToken,
  hashRefreshToken,
  readRefreshClaims,
  type RefreshClaims,
} from './refreshTokens';

export const SESSION_IDLE_TIMEOUT_DAYS = 90;
const REFRESH_GRACE_PERIOD_MS = MINUTE_MS;

type RevocationReason = 'signed_out' | 'token_reused' | 'signed_in_elsewhere';

interface SessionRow {
  refreshTokenHash: string;
  rotatedAt: string;
  revocationReason: RevocationReason | null;
}

const getIdleCutoff = (now: Date) =>
  addMilliseconds(now, -SESSION_IDLE_TIMEOUT_DAYS * DAY_MS);

export async function createSession(
  context: Pick<AppContext, 'config' | 'getCurrentTime'>,
  queryable: Queryable,
  userId: string,
): Promise<Session> {
  const {authSecret} = context.config;
  const sessionId = randomUUID();
  const refreshToken = generateRefreshToken(authSecret, {userId, sessionId});
  await queryable.execute(sql`
    INSERT INTO sessions (id, user_id, refresh_token_hash, rotated_at)
    VALUES (${sessionId}, ${userId}, ${hashRefreshToken(authSecret, refreshToken)}, ${context.getCurrentTime()})`);
  return {
    userId,
    refreshToken,
    accessToken: await signAccessToken(context, {userId, sessionId}),
  };
}

async function lockActiveSession(
  transaction: Transaction,
  {userId, sessionId}: RefreshClaims,
  now: Date,
) {
  const session = await transaction.queryOptionalRow<SessionRow>(sql`
    SELECT refresh_token_hash, rotated_at, revocation_reason
      FROM sessions WHERE id = ${sessionId} AND rotated_at > ${getIdleCutoff(now)} FOR NO KEY UPDATE`);
  if (!session) {
    const userCount = await transaction.execute(
      sql`SELECT FROM users WHERE id = ${userId}`,
    );
    throw userCount === 0 ? createDeletionError() : createRevocationError(null);
  }
  if (session.revocationReason) {
    throw createRevocationError(session.revocationReason);
  }
  return session;
}

async function revokeSessions(
  {realtime}: AppContext,
  transaction: Transaction,
  condition: Sql,
  reason: RevocationReason,
) {
  const sessions = await transaction.queryRows<{id: string}>(sql`
    UPDATE sessions SET revocation_reason = ${reason} WHERE ${condition} AND revocation_reason IS NULL RETURNING id`);
  for (const {id} of sessions) {
    transaction.runAfterCommit(() =>
      realtime.disconnectSession(id, createRevocationError(reason)),
    );
  }
}

/** Call under the user's row lock. Refuses a caller whose own session a concurrent call has just revoked. */
export async function revokeOtherSessions(
  context: AppContext,
  transaction: Transaction,
  {userId, sessionId}: Viewer,
) {
  const {revocationReason} = await transaction.queryRow<
    Pick<SessionRow, 'revocationReason'>
  >(sql`SELECT revocation_reason FROM sessions WHERE id = ${sessionId}`);
  if (revocationReason) {
    throw createRevocationError(revocationReason);
  }
  await revokeSessions(
    context,
    transaction,
    sql`user_id = ${userId} AND id <> ${sessionId}`,
    'signed_in_elsewhere',
  );
}

/** A suspended user may refresh too: their token opens nothing but account deletion. */
export async function refreshSession(
  context: AppContext,
  refreshToken: string,
): Promise<Session> {
  const {authSecret} = context.config;
  const claims = readRefreshClaims(authSecret, refreshToken);
  if (!claims) {
    throw createRevocationError(null);
  }
  const {userId, sessionId} = claims;
  const nextToken = deriveNextRefreshToken(authSecret, claims, refreshToken);
  const nextTokenHash = hashRefreshToken(authSecret, nextToken);

  const isAccepted = await context.database.runTransaction(
    async transaction => {
      const now = context.getCurrentTime();
      const session = await lockActiveSession(transaction, claims, now);
      if (
        areHashesEqual(
          hashRefreshToken(authSecret, refreshToken),
          session.refreshTokenHash,
        )
      ) {
        await transaction.execute(sql`
        UPDATE sessions SET refresh_token_hash = ${nextTokenHash}, rotated_at = ${now} WHERE id = ${sessionId}`);
        return true;
      }
      const isRecentRepeat =
        areHashesEqual(nextTokenHash, session.refreshTokenHash) &&
        now <= addMilliseconds(session.rotatedAt, REFRESH_GRACE_PERIOD_MS);
      if (isRecentRepeat) {
        return true;
      }
      // Throwing here would roll the revocation back.
      await revokeSessions(
        context,
        transaction,
        sql`id = ${sessionId}`,
        'token_reused',
      );
      return false;
    },
  );
  if (!isAccepted) {
    throw createRevocationError('token_reused');
  }
  return {
    userId,
    refreshToken: nextToken,
    accessToken: await signAccessToken(context, {userId, sessionId}),
  };
}

/** Accepts any token that the session ever had, and ignores an unknown one. */
export async function signOut(context: AppContext, refreshToken: string) {
  const sessionId = readRefreshClaims(
    context.config.authSecret,
    refreshToken,
  )?.sessionId;
  if (sessionId) {
    await context.database.runTransaction(transaction =>
      revokeSessions(
        context,
        transaction,
        sql`id = ${sessionId}`,
        'signed_out',
      ),
    );
  }
}

/** A revoked session stays until it expires, so that its phone can still learn why it ended. */
export function deleteExpiredSessions({database, getCurrentTime}: AppContext) {
  return database.execute(
    sql`DELETE FROM sessions WHERE rotated_at <= ${getIdleCutoff(getCurrentTime())}`,
  );
}
