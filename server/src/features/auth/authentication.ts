import {ApiError} from '@samewhere/contract';
import sql from 'sql-template-tag';
import type {AppContext} from '../../infrastructure/context';
import type {TokenAuthenticator} from '../../infrastructure/viewer';
import {recordActivity} from '../discovery/activity';
import {verifyAccessToken} from './accessTokens';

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

/** Tells a phone to erase the account's keys and history. */
export function createDeletionError() {
  return new ApiError('unauthenticated', 'the account was deleted', {
    rule: 'account_deleted',
  });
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
    if (state.lastActiveAt) {
      await recordActivity(
        database,
        {userId: claims.userId, lastActiveAt: state.lastActiveAt},
        getCurrentTime(),
      );
    }
    return {...claims, isAdmin: state.isAdmin, cityId: state.cityId};
  };
}
