import type {
  ActionLogScope,
  LoggedAction,
  ModerationActionType,
  PageQuery,
} from '@samewhere/contract';
import sql, {type Sql} from 'sql-template-tag';
import type {AppContext} from '../../../infrastructure/context';
import {buildPage} from '../../../infrastructure/database/pagination';
import {buildTimeKeyset} from '../../../infrastructure/database/timeKeyset';
import {
  buildUserLookup,
  mapOptionalUser,
  type UserSummaryRow,
} from '../../profiles/userSummary';

const MAX_LISTED_SANCTION_COUNT = 10;
const SANCTION_ACTIONS: ModerationActionType[] = [
  'reject_event',
  'cancel_event',
  'close_tribe',
  'clear_profile',
  'suspend_user',
  'lift_suspension',
  'remove_message',
  'ban_member',
  'time_out_member',
];

const CONDITION_BY_SCOPE: Record<ActionLogScope, Sql> = {
  // Only admins act outside a tribe, so those entries stay listed after the actor loses the role.
  admins: sql`(entry.tribe_id IS NULL OR entry.actor_id IN (SELECT id FROM users WHERE role = 'admin'))`,
  all: sql`true`,
};

interface LoggedActionRow extends Omit<LoggedAction, 'actor' | 'targetUser'> {
  actor: UserSummaryRow | null;
  targetUser: UserSummaryRow | null;
}

async function queryActionPage(
  {database, mediaUrls}: AppContext,
  query: PageQuery,
  condition: Sql,
) {
  const keyset = buildTimeKeyset(
    query,
    [sql`entry.created_at`, sql`entry.id`],
    'DESC',
  );
  const rows = await database.queryRows<LoggedActionRow>(sql`
    SELECT id, action, detail, created_at, (SELECT name FROM tribes WHERE id = entry.tribe_id) AS tribe_name,
           ${buildUserLookup(sql`entry.actor_id`)} AS actor, ${buildUserLookup(sql`entry.target_user_id`)} AS target_user
      FROM moderation_actions entry WHERE ${condition} AND ${keyset.cursorCondition} ${keyset.orderAndLimit}`);
  return buildPage(
    rows,
    query.limit,
    row => [row.createdAt, row.id],
    (row): LoggedAction => ({
      ...row,
      actor: mapOptionalUser(mediaUrls, row.actor),
      targetUser: mapOptionalUser(mediaUrls, row.targetUser),
    }),
  );
}

export function listLoggedActions(
  context: AppContext,
  query: PageQuery & {scope: ActionLogScope},
) {
  return queryActionPage(context, query, CONDITION_BY_SCOPE[query.scope]);
}

export async function listUserSanctions(context: AppContext, userId: string) {
  const {items} = await queryActionPage(
    context,
    {limit: MAX_LISTED_SANCTION_COUNT},
    sql`entry.target_user_id = ${userId} AND entry.action = ANY(${SANCTION_ACTIONS})`,
  );
  return items;
}
