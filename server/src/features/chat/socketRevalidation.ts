import sql from 'sql-template-tag';
import type {AppContext} from '../../infrastructure/context';
import type {Queryable} from '../../infrastructure/database/database';
import type {ServerSocket} from '../../infrastructure/realtime/realtime';
import type {RedisLink} from '../../infrastructure/realtime/redisAdapter';
import {closeTransport} from '../../infrastructure/realtime/transportClosing';
import {getMemberRoom} from './subscriptions';

const OUTAGE_INTERVAL_MS = 1000;
/** Covers what this instance cannot detect: another one losing Redis, or dying right after a commit. */
export const REVALIDATION_INTERVAL_MS = 30_000;
const SOCKETS_PER_QUERY = 500;

function listSubscribedTribeIds({rooms}: ServerSocket) {
  const prefix = getMemberRoom('');
  return [...rooms]
    .filter(room => room.startsWith(prefix))
    .map(room => room.slice(prefix.length));
}

/** Returns those of `sockets` whose session has ended, or that are in the room of a tribe without being a member. */
function listUnauthorizedSockets(
  queryable: Queryable,
  sockets: ServerSocket[],
) {
  const requests = sockets.map(socket => ({
    id: socket.id,
    sessionId: socket.data.sessionId,
    tribeIds: listSubscribedTribeIds(socket),
  }));
  return queryable.queryRows<{id: string}>(sql`
    SELECT socket.id
      FROM json_to_recordset(${JSON.stringify(requests)}) socket(id text, "sessionId" uuid, "tribeIds" uuid[])
     WHERE (SELECT session.revocation_reason IS NULL AND account.suspended_at IS NULL
                   AND socket."tribeIds" <@ ARRAY(SELECT tribe_id FROM tribe_members WHERE user_id = account.id)
              FROM sessions session JOIN users account ON account.id = session.user_id
             WHERE session.id = socket."sessionId") IS NOT TRUE`);
}

/** A closed client reconnects, and learns the reason from the handshake or from `tribe:join`. */
async function closeUnauthorizedSockets({database, realtime}: AppContext) {
  const socketsById = realtime.io.sockets.sockets;
  const pendingSockets = [...socketsById.values()];
  while (pendingSockets.length > 0) {
    const batch = pendingSockets.splice(0, SOCKETS_PER_QUERY);
    for (const {id} of await listUnauthorizedSockets(database, batch)) {
      const socket = socketsById.get(id);
      if (socket) {
        closeTransport(socket.conn);
      }
    }
  }
}

/**
 * Redis can lose another instance's eviction, so this checks the local sockets against the database periodically.
 * Returns a function that stops the checks.
 */
export function startSocketRevalidation(
  context: AppContext,
  redisLink: RedisLink,
) {
  const getTimeMs = () => context.getCurrentTime().getTime();
  let lastCheckAtMs = getTimeMs();
  let activeCheck: Promise<void> | undefined;

  const timer = setInterval(() => {
    const isDue =
      !redisLink.isConnected() ||
      getTimeMs() - lastCheckAtMs >= REVALIDATION_INTERVAL_MS;
    if (isDue && !activeCheck) {
      lastCheckAtMs = getTimeMs();
      activeCheck = closeUnauthorizedSockets(context)
        .catch(error =>
          context.logger.warn({err: error}, 'socket revalidation failed'),
        )
        .finally(() => (activeCheck = undefined));
    }
  }, OUTAGE_INTERVAL_MS);

  return async function stopRevalidation() {
    clearInterval(timer);
    await activeCheck;
  };
}
