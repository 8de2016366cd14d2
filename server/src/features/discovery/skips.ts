import type {Mode} from '@samewhere/contract';
import sql from 'sql-template-tag';
import type {Queryable} from '../../infrastructure/database/database';

interface SkipKey {
  viewerId: string;
  mode: Mode;
  userId: string;
}

/** Succeeds for an unknown or hidden `userId` too, so that the answer tells nothing about that person. */
export async function createSkip(
  queryable: Queryable,
  {viewerId, mode, userId}: SkipKey,
) {
  await queryable.execute(sql`
    INSERT INTO skips (user_id, mode, skipped_id)
    SELECT ${viewerId}, ${mode}, id FROM users WHERE id = ${userId} FOR KEY SHARE
    ON CONFLICT DO NOTHING`);
}

export async function deleteSkip(
  queryable: Queryable,
  {viewerId, mode, userId}: SkipKey,
) {
  await queryable.execute(
    sql`DELETE FROM skips WHERE user_id = ${viewerId} AND mode = ${mode} AND skipped_id = ${userId}`,
  );
}

export async function deleteAllSkips(
  queryable: Queryable,
  {viewerId, mode}: Omit<SkipKey, 'userId'>,
) {
  await queryable.execute(
    sql`DELETE FROM skips WHERE user_id = ${viewerId} AND mode = ${mode}`,
  );
}
