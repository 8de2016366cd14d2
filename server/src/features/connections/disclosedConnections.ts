import {
  ApiError,
  type Connection,
  type ConnectionListQuery,
} from '@samewhere/contract';
import sql, {empty, type Sql} from 'sql-template-tag';
import type {AppContext} from '../../infrastructure/context';
import type {Queryable} from '../../infrastructure/database/database';
import {buildPage} from '../../infrastructure/database/pagination';
import {buildTimeKeyset} from '../../infrastructure/database/timeKeyset';
import {loadPrimarySharedEvents} from '../events/eventSummary';
import {
  buildAgeExpression,
  buildUserSummaryJson,
  mapUserSummary,
  type UserSummaryRow,
} from '../profiles/userSummary';
import {buildVisibilityCondition} from '../safety/visibility';

type ConnectionRow = Pick<
  Connection,
  'id' | 'mode' | 'status' | 'isIncomingRequest' | 'createdAt' | 'age'
> & {user: UserSummaryRow};

const CONDITION_BY_FILTER: Record<ConnectionListQuery['filter'], Sql> = {
  all: sql`connection.status <> 'declined'`,
  incoming_requests: sql`connection.is_incoming_request`,
  unseen_matches: sql`connection.mode = 'romantic' AND EXISTS (
    SELECT FROM notifications
     WHERE user_id = connection.user_id AND type = 'connection' AND ref_id = connection.id AND NOT read)`,
};

function buildViewerCondition(viewerId: string) {
  return sql`connection.user_id = ${viewerId} AND ${buildVisibilityCondition(viewerId, sql`connection.other_user_id`)}`;
}

async function queryConnections(
  context: AppContext,
  queryable: Queryable,
  {
    viewerId,
    condition,
    orderAndLimit = empty,
  }: {viewerId: string; condition: Sql; orderAndLimit?: Sql},
): Promise<Connection[]> {
  const now = context.getCurrentTime();
  const rows = await queryable.queryRows<ConnectionRow>(sql`
    SELECT connection.id, connection.mode, connection.status, connection.is_incoming_request, connection.created_at,
           ${buildUserSummaryJson('profile')} AS user, ${buildAgeExpression('profile', now)} AS age
      FROM disclosed_connections connection JOIN profiles profile ON profile.user_id = connection.other_user_id
     WHERE ${buildViewerCondition(viewerId)} AND ${condition}
     ${orderAndLimit}`);
  const sharedEvents = await loadPrimarySharedEvents(
    context,
    queryable,
    viewerId,
    rows.map(row => row.user.userId),
  );
  return rows.map(({user, ...connection}) => ({
    ...connection,
    ...mapUserSummary(context.mediaUrls, user),
    sharedEvent: sharedEvents.get(user.userId) ?? null,
  }));
}

/** Returns the connection as `viewerId` may know it. Answers alike for an unknown id and another user's. */
export async function getConnection(
  context: AppContext,
  queryable: Queryable,
  {viewerId, connectionId}: {viewerId: string; connectionId: string},
) {
  const [connection] = await queryConnections(context, queryable, {
    viewerId,
    condition: sql`connection.id = ${connectionId}`,
  });
  if (!connection) {
    throw new ApiError(
      'not_found',
      `no connection with connectionId=${connectionId}`,
    );
  }
  return connection;
}

export async function listConnections(
  context: AppContext,
  viewerId: string,
  {filter, userId, cursor, limit}: ConnectionListQuery,
) {
  const {cursorCondition, orderAndLimit} = buildTimeKeyset(
    {cursor, limit},
    [sql`connection.created_at`, sql`connection.id`],
    'DESC',
  );
  const filterCondition = sql`${CONDITION_BY_FILTER[filter]} ${userId ? sql`AND connection.other_user_id = ${userId}` : empty}`;
  const [connections, {totalCount}] = await Promise.all([
    queryConnections(context, context.database, {
      viewerId,
      condition: sql`${filterCondition} AND ${cursorCondition}`,
      orderAndLimit,
    }),
    context.database.queryRow<{totalCount: number}>(sql`
      SELECT count(*) AS total_count FROM disclosed_connections connection
       WHERE ${buildViewerCondition(viewerId)} AND ${filterCondition}`),
  ]);
  const page = buildPage(
    connections,
    limit,
    ({createdAt, id}) => [createdAt, id],
    connection => connection,
  );
  return {...page, totalCount};
}
