import {
  ApiError,
  canModerateRole,
  type TribeKind,
  type TribeRole,
} from '@samewhere/contract';
import sql from 'sql-template-tag';
import type {
  Database,
  Queryable,
  Transaction,
} from '../../infrastructure/database/database';

export interface MemberKey {
  tribeId: string;
  userId: string;
}

/** One user's relation to one tribe. */
export interface TribeAccess extends MemberKey {
  kind: TribeKind;
  isClosed: boolean;
  role: TribeRole | null;
  isAdmin: boolean;
  /** Null unless the user is banned; empty when the moderator gave no reason. */
  banReason: string | null;
}

export function getCallerKey({
  viewer,
  params,
}: {
  viewer: {userId: string};
  params: {tribeId: string};
}): MemberKey {
  return {tribeId: params.tribeId, userId: viewer.userId};
}

export function createTribeNotFoundError(tribeId: string) {
  return new ApiError('not_found', `no tribe with tribeId=${tribeId}`);
}

/**
 * Serializes changes to a tribe's members, restrictions and messages. Check access in a later
 * statement: one that waits for the lock still reads other tables from its earlier snapshot.
 */
export async function lockTribe(transaction: Transaction, tribeId: string) {
  await transaction.execute(
    sql`SELECT FROM tribes WHERE id = ${tribeId} FOR NO KEY UPDATE`,
  );
}

export async function getTribeAccess(
  queryable: Queryable,
  tribeId: string,
  userId: string,
) {
  const access = await queryable.queryOptionalRow<TribeAccess>(sql`
    SELECT tribe.id AS tribe_id, ${userId}::uuid AS user_id, tribe.kind, tribe.closed_at IS NOT NULL AS is_closed,
           (SELECT role FROM tribe_members WHERE tribe_id = tribe.id AND user_id = ${userId}) AS role,
           EXISTS (SELECT FROM users WHERE id = ${userId} AND role = 'admin') AS is_admin,
           (SELECT reason FROM tribe_restrictions
             WHERE tribe_id = tribe.id AND user_id = ${userId} AND kind = 'ban') AS ban_reason
      FROM tribes tribe WHERE tribe.id = ${tribeId}`);
  if (!access) {
    throw createTribeNotFoundError(tribeId);
  }
  return access;
}

export function canModerateTribe(access: TribeAccess) {
  return canModerateRole(access, 'member');
}

export function assertNotBanned({tribeId, banReason}: TribeAccess) {
  if (banReason !== null) {
    throw new ApiError('banned', `caller is banned from tribeId=${tribeId}`, {
      reason: banReason || undefined,
    });
  }
}

export function assertTribeOpen({tribeId, isClosed}: TribeAccess) {
  if (isClosed) {
    throw new ApiError('tribe_closed', `tribeId=${tribeId} is closed`);
  }
}

function createAccessAssertion(
  requirement: string,
  isAllowed: (access: TribeAccess) => boolean,
) {
  return async (queryable: Queryable, tribeId: string, userId: string) => {
    const access = await getTribeAccess(queryable, tribeId, userId);
    if (!isAllowed(access)) {
      throw new ApiError(
        'forbidden',
        `caller must be ${requirement} of tribeId=${tribeId}`,
      );
    }
    return access;
  };
}

export const assertTribeMember = createAccessAssertion(
  'a member',
  ({role}) => role !== null,
);

// An admin passes the next three without being a member.
export const assertTribeReader = createAccessAssertion(
  'a member',
  ({role, isAdmin}) => role !== null || isAdmin,
);
export const assertTribeModerator = createAccessAssertion(
  'a moderator',
  canModerateTribe,
);
export const assertTribeOwner = createAccessAssertion('the owner', access =>
  canModerateRole(access, 'moderator'),
);

/** Returns the target's access after checking that `actor` has a higher role. */
export async function assertOutranksUser(
  queryable: Queryable,
  actor: TribeAccess,
  targetUserId: string,
) {
  const target = await getTribeAccess(queryable, actor.tribeId, targetUserId);
  if (!canModerateRole(actor, target.role)) {
    throw new ApiError(
      'forbidden',
      `role=${actor.role} cannot moderate an equal or higher role`,
      {rule: 'rank'},
    );
  }
  return target;
}

export function assertCustomTribe({kind}: TribeAccess) {
  if (kind !== 'custom') {
    throw new ApiError(
      'forbidden',
      `requires a tribe of kind=custom, received kind=${kind}`,
    );
  }
}

/** Runs `work` under the tribe's lock, so that the caller's role cannot change before the commit. */
export function runAsTribeModerator<Result>(
  database: Database,
  {tribeId, userId}: MemberKey,
  work: (transaction: Transaction, actor: TribeAccess) => Promise<Result>,
) {
  return database.runTransaction(async transaction => {
    await lockTribe(transaction, tribeId);
    return work(
      transaction,
      await assertTribeModerator(transaction, tribeId, userId),
    );
  });
}
