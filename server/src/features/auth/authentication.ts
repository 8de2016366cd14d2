import {ApiError} from '@samewhere/contract';
import sql from 'sql-template-tag';
import type {AppContext} from '../../infrastructure/context';
import {addMilliseconds, HOUR_MS} from '../../infrastructure/durations';
import type {TokenAuthenticator} from '../../infrastructure/viewer';
import {verifyAccessToken} from './accessTokens';

const ACTIVITY_RESOLUTION_MS = HOUR_MS;

interface SessionState {
  revocationReason: string | null;
  isAdmin: boolean;
  isSuspended: boolean;
  suspensionReason: string | null;
  cityId: string | null;
  lastActiveAt: string | null;
}

export function createSuspensionError(reason: string | null) {
  return new ApiError(
    'suspended',
    'the account is suspended',
    reason ? {reason} : {},
  );
}

export function createRevocationError(revocationReason: string | null) {
  return revocationReason === 'signed_in_elsewhere'
    ? new ApiError(
        'signed_in_elsewhere',
        'another device registered a different public key',
      )
    : new ApiError('unauthenticated', 'the session has ended');
}

export function createTokenAuthenticator(
  context: AppContext,
): TokenAuthenticator {
  const {database, getCurrentTime} = context;
  return async (accessToken, {allowsSuspended = false} = {}) => {
    const claims = await verifyAccessToken(context, accessToken);
    const state = await database.queryOptionalRow<SessionState>(sql`
      SELECT session.revocation_reason, users.role = 'admin' AS is_admin,
             users.suspended_at IS NOT NULL AS is_suspended, users.suspension_reason,
             profile.city_id, profile.last_active_at
        FROM sessions session
        JOIN users ON users.id = session.user_id
        LEFT JOIN profiles profile ON profile.user_id = session.user_id
       WHERE session.id = ${claims.sessionId}`);
    if (!state || state.revocationReason) {
      throw createRevocationError(state?.revocationReason ?? null);
    }
    if (state.isSuspended && !allowsSuspended) {
      throw createSuspensionError(state.suspensionReason);
    }
    const now = getCurrentTime();
    if (
      state.lastActiveAt &&
      addMilliseconds(state.lastActiveAt, ACTIVITY_RESOLUTION_MS) < now
    ) {
      await database.execute(
        sql`UPDATE profiles SET last_active_at = ${now} WHERE user_id = ${claims.userId}`,
      );
    }
    return {...claims, isAdmin: state.isAdmin, cityId: state.cityId};
  };
}
