import {
  idSchema,
  type Page,
  type TribeMember,
  type TribeSearchQuery,
} from '@samewhere/contract';
import sql from 'sql-template-tag';
import {z} from 'zod';
import type {AppContext} from '../../infrastructure/context';
import {
  buildPage,
  cursorInstantSchema,
  decodeCursor,
} from '../../infrastructure/database/pagination';
import {
  buildNameSearchCondition,
  mapUserSummary,
  type UserSummaryRow,
} from '../profiles/userSummary';
import {buildVisibilityCondition} from '../safety/visibility';
import {assertTribeReader, canModerateTribe, type MemberKey} from './access';

interface MemberRow
  extends UserSummaryRow, Pick<TribeMember, 'role' | 'joinedAt' | 'timeout'> {
  roleOrder: number;
}

const sortKeySchema = z.tuple([
  z.literal([0, 1, 2]),
  cursorInstantSchema,
  idSchema,
]);

export async function listTribeMembers(
  context: AppContext,
  {tribeId, userId: viewerId}: MemberKey,
  {query, cursor, limit}: TribeSearchQuery,
): Promise<Page<TribeMember>> {
  const access = await assertTribeReader(context.database, tribeId, viewerId);
  const sortKey = decodeCursor(cursor, sortKeySchema);
  const sortColumns = sql`member.role_order, member.joined_at, member.user_id`;
  const rows = await context.database.queryRows<MemberRow>(sql`
    SELECT ${sortColumns}, member.role, profile.display_name, profile.photo_ids[1] AS avatar_id,
           (SELECT json_build_object('id', id, 'expiresAt', expires_at) FROM tribe_restrictions
             WHERE ${canModerateTribe(access)} AND tribe_id = member.tribe_id AND user_id = member.user_id
               AND expires_at > ${context.getCurrentTime()}) AS timeout
      FROM (SELECT tribe_id, user_id FROM tribe_members member
             WHERE tribe_id = ${tribeId}
               AND ${buildVisibilityCondition(viewerId, sql`member.user_id`)}
               AND ${buildNameSearchCondition(sql`member.user_id`, query)}
               AND ${sortKey ? sql`(${sortColumns}) > (${sortKey[0]}, ${sortKey[1]}, ${sortKey[2]})` : sql`TRUE`}
             ORDER BY ${sortColumns} LIMIT ${limit + 1}) page
      JOIN tribe_members member USING (tribe_id, user_id)
      JOIN profiles profile USING (user_id)
     ORDER BY ${sortColumns}`);
  return buildPage(
    rows,
    limit,
    row => [row.roleOrder, row.joinedAt, row.userId],
    ({role, joinedAt, timeout, ...user}) => ({
      ...mapUserSummary(context.mediaUrls, user),
      role,
      joinedAt,
      timeout: timeout && {
        id: timeout.id,
        expiresAt: new Date(timeout.expiresAt).toISOString(),
      },
    }),
  );
}
