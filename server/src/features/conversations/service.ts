import type {
  Conversation,
  ConversationPreview,
  PageQuery,
} from '@samewhere/contract';
import sql from 'sql-template-tag';
import type {AppContext} from '../../infrastructure/context';
import type {Queryable} from '../../infrastructure/database/database';
import {buildPage} from '../../infrastructure/database/pagination';
import {buildTimeKeyset} from '../../infrastructure/database/timeKeyset';
import {authorizeConnect} from '../connections/permissions';
import {requestConnection} from '../connections/service';
import {lockUserPair} from '../profiles/userLocks';
import {assertDifferentUsers, type UserPair} from '../profiles/userPair';
import {assertUserVisible} from '../safety/visibility';
import {
  buildConnectionQuery,
  buildOpenConversationsSource,
  hasConnection,
} from './access';
import {
  buildConversationColumns,
  createConversationMapper,
  type ConversationRow,
} from './conversationRows';
import {ensureConversation} from './repository';

async function assertPeerAvailable(queryable: Queryable, pair: UserPair) {
  assertDifferentUsers(pair);
  await assertUserVisible(queryable, pair.viewerId, pair.userId);
}

async function getPairConversation<Result extends ConversationPreview>(
  context: AppContext,
  queryable: Queryable,
  {viewerId, userId}: UserPair,
) {
  const row = await queryable.queryRow<ConversationRow<Result>>(sql`
    SELECT ${buildConversationColumns(sql`peer.id`, context.getCurrentTime())}
      FROM (SELECT ${userId}::uuid AS id) peer
      LEFT JOIN LATERAL ${buildConnectionQuery(viewerId, sql`peer.id`)} connection ON true
      LEFT JOIN conversation_participants participant
        ON participant.user_id = ${viewerId} AND participant.peer_id = peer.id AND connection.id IS NOT NULL`);
  const mapRow = await createConversationMapper(context, queryable, viewerId, [
    userId,
  ]);
  return mapRow(row);
}

/** Writes nothing, and refuses a person whom `createConversation` would refuse. */
export function previewConversation(context: AppContext, pair: UserPair) {
  return context.database.runTransaction(async transaction => {
    // One snapshot, so that the peer cannot be deleted between the check and the read.
    await transaction.execute(
      sql`SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY`,
    );
    await assertPeerAvailable(transaction, pair);
    if (!(await hasConnection(transaction, pair))) {
      await authorizeConnect(
        transaction,
        {...pair, mode: 'social'},
        context.getCurrentTime(),
      );
    }
    return getPairConversation<ConversationPreview>(context, transaction, pair);
  });
}

/** Idempotent. Without a connection it sends a Social request: the caller cannot choose the mode. */
export function createConversation(context: AppContext, pair: UserPair) {
  const {viewerId, userId} = pair;
  return context.database.runTransaction(async transaction => {
    await lockUserPair(transaction, pair);
    await assertPeerAvailable(transaction, pair);
    if (!(await hasConnection(transaction, pair))) {
      await requestConnection(context, transaction, {...pair, mode: 'social'});
    }
    await ensureConversation(
      transaction,
      viewerId,
      userId,
      context.getCurrentTime(),
    );
    transaction.runAfterCommit(() =>
      context.realtime.invalidateResources([viewerId], ['conversations']),
    );
    return getPairConversation<Conversation>(context, transaction, pair);
  });
}

export async function listConversations(
  context: AppContext,
  viewerId: string,
  query: PageQuery,
) {
  const {database, getCurrentTime} = context;
  const {cursorCondition, orderAndLimit} = buildTimeKeyset(
    query,
    [sql`participant.last_activity_at`, sql`participant.conversation_id`],
    'DESC',
  );
  const rows = await database.queryRows<ConversationRow<Conversation>>(sql`
    SELECT ${buildConversationColumns(sql`participant.peer_id`, getCurrentTime())}
    ${buildOpenConversationsSource(viewerId)} AND ${cursorCondition} ${orderAndLimit}`);
  const mapRow = await createConversationMapper(
    context,
    database,
    viewerId,
    rows.map(row => row.user.userId),
  );
  return buildPage(
    rows,
    query.limit,
    row => [row.lastActivityAt, row.id],
    mapRow,
  );
}
