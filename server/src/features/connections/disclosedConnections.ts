import {
  ApiError,
  idSchema,
  type Connection,
  type PageQuery,
} from '@samewhere/contract';
import sql, {empty, type Sql} from 'sql-template-tag';
import {z} from 'zod';
import type {AppContext} from '../../infrastructure/context';
import type {Queryable} from '../../infrastructure/database/database';
import {
  buildPage,
  cursorInstantSchema,
  decodeCursor,
} from '../../infrastructure/database/pagination';
import {listSharedEventRows, mapSharedEvent} from '../events/eventSummary';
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

const sortKeySchema = z.tuple([cursorInstantSchema, idSchema]);

function buildViewerCondition(viewerId: string) {
  return sql`connection.user_id = ${viewerId} AND ${buildVisibilityCondition(viewerId, sql`connection.other_user_id`)}`;
}

async function queryConnections(
  {mediaUrls, getCurrentTime}: AppContext,
  queryable: Queryable,
  {
    viewerId,
    condition,
    limit,
  }: {viewerId: string; condition: Sql; limit: number},
): Promise<Connection[]> {
  const now = getCurrentTime();
  const rows = await queryable.queryRows<ConnectionRow>(sql`
    SELECT connection.id, connection.mode, connection.status, connection.is_incoming_request, connection.created_at,
           ${buildUserSummaryJson('profile')} AS user, ${buildAgeExpression('profile', now)} AS age
      FROM disclosed_connections connection JOIN profiles profile ON profile.user_id = connection.other_user_id
     WHERE ${buildViewerCondition(viewerId)} AND ${condition}
     ORDER BY connection.created_at DESC, connection.id DESC LIMIT ${limit}`);
  const sharedEventRows = await listSharedEventRows(queryable, {
    viewerId,
    userIds: rows.map(row => row.user.userId),
    endsAfter: new Date(0),
    now,
  });
  return rows.map(({user, ...connection}) => {
    const eventRow = sharedEventRows.find(row => row.userId === user.userId);
    return {
      ...connection,
      ...mapUserSummary(mediaUrls, user),
      sharedEvent: eventRow ? mapSharedEvent(mediaUrls, eventRow) : null,
    };
  });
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
    limit: 1,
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
  {filter, cursor, limit}: PageQuery & {filter: 'all' | 'incoming_requests'},
) {
  const sortKey = decodeCursor(cursor, sortKeySchema);
  const filterCondition =
    filter === 'all'
      ? sql`connection.status <> 'declined'`
      : sql`connection.is_incoming_request`;
  const cursorCondition = sortKey
    ? sql`AND (connection.created_at, connection.id) < (${sortKey[0]}, ${sortKey[1]})`
    : empty;
  const [connections, {totalCount}] = await Promise.all([
    queryConnections(context, context.database, {
      viewerId,
      condition: sql`${filterCondition} ${cursorCondition}`,
      limit: limit + 1,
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
