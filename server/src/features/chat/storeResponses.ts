import {
  applyResponse,
  type MessageReference,
  type MessageResponse,
  type TribeMessage,
} from '@samewhere/contract';
import sql from 'sql-template-tag';
import type {AppContext} from '../../infrastructure/context';
import type {Transaction} from '../../infrastructure/database/database';
import {createValidationError} from '../../infrastructure/errors';
import {getUserRoom} from '../../infrastructure/realtime/realtime';
import {getBroadcaster} from './fanOut/broadcaster';
import {createMessageUnavailableError} from './messageActions';
import type {MessageRow} from './messageRows';
import {
  buildViewerMessageQuery,
  mapViewerMessage,
  type ViewerMessageRow,
} from './repository';

export type ResponseRequest = MessageReference &
  MessageResponse & {userId: string};

/** A response that changed its message. */
interface ResponseChange {
  userId: string;
  row: MessageRow;
  /** As `userId` sees it. */
  message: TribeMessage;
}

/** Every change to a message takes its tribe's lock first, so the messages need no locks of their own. */
async function lockTribeRevisions(
  transaction: Transaction,
  requests: ResponseRequest[],
) {
  const tribeIds = [...new Set(requests.map(request => request.tribeId))];
  const rows = await transaction.queryRows<{id: string; revision: number}>(sql`
    SELECT id, revision FROM tribes WHERE id = ANY(${tribeIds}) ORDER BY id FOR NO KEY UPDATE`);
  return new Map(rows.map(row => [row.id, row.revision]));
}

/** Keyed by request index. Has no row for a user who was removed from the tribe while the request waited. */
async function loadViewerRows(
  transaction: Transaction,
  requests: ResponseRequest[],
) {
  const records = requests.map((request, index) => ({...request, index}));
  const viewer = {
    tribeId: sql`request."tribeId"`,
    viewerId: sql`request."userId"`,
  };
  const rows = await transaction.queryRows<
    ViewerMessageRow & {index: number}
  >(sql`
    SELECT request.index, viewer_message.*
      FROM json_to_recordset(${JSON.stringify(records)}) request(index int, "tribeId" uuid, "userId" uuid, "messageId" uuid),
           LATERAL (${buildViewerMessageQuery(viewer, sql`(SELECT * FROM tribe_messages WHERE id = request."messageId" LIMIT 1)`)}) viewer_message
     WHERE (SELECT true FROM tribe_members WHERE tribe_id = ${viewer.tribeId} AND user_id = ${viewer.viewerId})`);
  return new Map(rows.map(row => [row.index, row]));
}

/** Takes at most one change per user and message, and one row per message. */
function writeChanges(
  transaction: Transaction,
  changes: ResponseChange[],
  rows: MessageRow[],
) {
  const responses = changes.map(({userId, message: {id, viewerState}}) => ({
    id,
    userId,
    ...viewerState,
  }));
  return transaction.execute(sql`
    WITH changed AS (
      SELECT * FROM json_to_recordset(${JSON.stringify(rows)})
               changed(id uuid, "tribeId" uuid, revision bigint, reactions jsonb, "pollOptions" jsonb)),
    response AS (
      INSERT INTO tribe_message_responses (message_id, user_id, emojis, option_index)
      SELECT * FROM json_to_recordset(${JSON.stringify(responses)}) response(id uuid, "userId" uuid, emojis text[], "optionIndex" int)
      ON CONFLICT (message_id, user_id) DO UPDATE SET emojis = excluded.emojis, option_index = excluded.option_index),
    tribe AS (
      UPDATE tribes SET revision = (SELECT max(revision) FROM changed WHERE "tribeId" = tribes.id)
       WHERE id = ANY(ARRAY(SELECT "tribeId" FROM changed)))
    UPDATE tribe_messages message SET (revision, reactions, poll_options) =
           (SELECT revision, reactions, "pollOptions" FROM changed WHERE id = message.id)
     WHERE id = ANY(ARRAY(SELECT id FROM changed))`);
}

function findOptionError({pollOptions}: MessageRow, request: ResponseRequest) {
  return 'optionIndex' in request && !pollOptions?.[request.optionIndex ?? 0]
    ? createValidationError(
        'optionIndex',
        `must be below the message's option count of ${pollOptions?.length ?? 0}`,
      )
    : null;
}

function publishResponse(
  context: AppContext,
  {userId, row, message}: ResponseChange,
) {
  const {tribeId} = row;
  // The broadcast has no `viewerState`, and the acknowledgement can be lost.
  context.realtime.io.to(getUserRoom(userId)).emit('tribe:changes', {
    tribeId,
    messages: [message],
    skippedRevisions: [],
  });
  getBroadcaster(context).publishChange(row, row.status);
}

/** Applies `requests` in order, with three statements for any number. Returns a message or a refusal for each. */
export async function storeResponses(
  context: AppContext,
  transaction: Transaction,
  requests: ResponseRequest[],
) {
  const revisionsByTribeId = await lockTribeRevisions(transaction, requests);
  const storedRows = await loadViewerRows(transaction, requests);
  const latestRows = new Map<string, MessageRow>();
  const latestChanges = new Map<string, ResponseChange>();

  function applyRequest(request: ResponseRequest, storedRow: ViewerMessageRow) {
    const {id, tribeId} = storedRow;
    const changeKey = `${id}:${request.userId}`;
    const {revision, reactions, pollOptions} = latestRows.get(id) ?? storedRow;
    const {viewerState = null} =
      latestChanges.get(changeKey)?.message ?? storedRow;
    const currentMessage = mapViewerMessage(context.mediaUrls, {
      ...storedRow,
      revision,
      reactions,
      pollOptions,
      viewerState,
    });
    const updatedMessage = applyResponse(currentMessage, request);
    if (updatedMessage === currentMessage) {
      return currentMessage;
    }
    const row = {
      ...storedRow,
      revision: (revisionsByTribeId.get(tribeId) ?? 0) + 1,
      reactions: updatedMessage.reactions ?? null,
      pollOptions: updatedMessage.pollOptions ?? null,
    };
    const message = {...updatedMessage, revision: row.revision};
    const change = {userId: request.userId, row, message};
    revisionsByTribeId.set(tribeId, row.revision);
    latestRows.set(id, row);
    latestChanges.set(changeKey, change);
    transaction.runAfterCommit(() => publishResponse(context, change));
    return message;
  }

  const results = requests.map((request, index) => {
    const storedRow = storedRows.get(index);
    return storedRow?.status === 'visible'
      ? (findOptionError(storedRow, request) ??
          applyRequest(request, storedRow))
      : createMessageUnavailableError(request.messageId);
  });
  if (latestRows.size > 0) {
    await writeChanges(
      transaction,
      [...latestChanges.values()],
      [...latestRows.values()],
    );
  }
  return results;
}
