import {CHAT_LIMITS, type TribeDigest} from '@samewhere/contract';
import sql from 'sql-template-tag';
import type {AppContext} from '../../../infrastructure/context';
import type {Queryable} from '../../../infrastructure/database/database';
import type {SocketServer} from '../../../infrastructure/realtime/realtime';
import {
  buildLastMessageJson,
  mapLastMessage,
  type LastMessageRow,
} from '../unread';
import {groupRecipients, type TribeAudience} from './audiences';
import {sortByRevision, type MessageChange} from './messageChange';

interface TribePreviews {
  tribeId: string;
  revision: number;
  lastMessage: LastMessageRow | null;
  /** For the members who have a block with the author of `lastMessage` or with someone it mentions. */
  lastMessageByViewerId: Record<string, LastMessageRow | null> | null;
}

/** By how much a change moves the number of visible messages: -1, 0 or 1. */
export function getVisibleCountDelta({message, previousStatus}: MessageChange) {
  return (
    Number(message.status === 'visible') - Number(previousStatus === 'visible')
  );
}

async function loadPreviews(
  queryable: Queryable,
  audiences: TribeAudience<MessageChange>[],
) {
  const tribeIds = audiences.map(audience => audience.tribeId);
  const rows = await queryable.queryRows<TribePreviews>(sql`
    WITH preview AS MATERIALIZED (
      SELECT request.tribe_id, ${buildLastMessageJson(sql`NULL::uuid`, sql`request.tribe_id`)}::jsonb AS common_message
        FROM unnest(${tribeIds}::uuid[]) request(tribe_id))
    SELECT preview.tribe_id, preview.common_message AS last_message,
           (SELECT revision FROM tribes WHERE id = preview.tribe_id),
           (SELECT json_object_agg(viewer.user_id, ${buildLastMessageJson(sql`viewer.user_id`, sql`viewer.tribe_id`)})
              FROM tribe_members viewer
             WHERE viewer.tribe_id = preview.tribe_id AND viewer.user_id = ANY(ARRAY(
               SELECT other_user_id FROM block_pairs WHERE user_id = ANY(ARRAY(
                 SELECT (preview.common_message ->> 'senderId')::uuid
                 UNION ALL
                 SELECT (mention ->> 'userId')::uuid
                   FROM jsonb_path_query(preview.common_message, '$.mentions[*]') mention))))
           ) AS last_message_by_viewer_id
      FROM preview`);
  return new Map(rows.map(row => [row.tribeId, row]));
}

function summarizeChanges(
  changes: MessageChange[],
  isExcluded: (senderId: string) => boolean,
) {
  const newSequences: number[] = [];
  const statusChanges: TribeDigest['statusChanges'] = [];
  for (const change of changes) {
    const {sequence, revision} = change.message;
    if (change.authorId && isExcluded(change.authorId)) {
      continue;
    }
    if (sequence === revision) {
      newSequences.push(sequence);
    } else {
      const delta = getVisibleCountDelta(change);
      statusChanges.push({sequence, revision, delta});
    }
  }
  return {
    newSequences: newSequences.slice(-CHAT_LIMITS.maxUnreadCount),
    statusChanges,
  };
}

/** Sends one common digest, and a separate one to each author and each member whom a block affects. */
function emitTribeDigests(
  io: SocketServer,
  audience: TribeAudience<MessageChange>,
  previews: TribePreviews,
) {
  const changes = sortByRevision(audience.items);
  const commonPreview = mapLastMessage(previews.lastMessage);
  // Unread counts are capped, so older new messages cannot change them. The margin covers a viewer's exclusions.
  const firstCountedIndex = changes.length - 2 * CHAT_LIMITS.maxUnreadCount;
  const countedChanges = changes.filter(
    ({message}, index) =>
      index >= firstCountedIndex || message.sequence !== message.revision,
  );

  const groups = groupRecipients(io, audience, [
    ...Object.keys(previews.lastMessageByViewerId ?? {}),
    ...countedChanges.map(change => change.authorId),
  ]);
  for (const {sockets, viewerId, hiddenUserIds} of groups) {
    const viewerPreview = previews.lastMessageByViewerId?.[viewerId ?? ''];
    sockets.emit('tribe:digest', {
      tribeId: audience.tribeId,
      revision: previews.revision,
      lastMessage:
        viewerPreview === undefined
          ? commonPreview
          : mapLastMessage(viewerPreview),
      ...summarizeChanges(
        countedChanges,
        senderId => senderId === viewerId || hiddenUserIds.has(senderId),
      ),
    });
  }
}

export async function emitDigests(
  {database, realtime: {io}}: AppContext,
  audiences: TribeAudience<MessageChange>[],
) {
  const previewsByTribeId = await loadPreviews(database, audiences);
  for (const audience of audiences) {
    const previews = previewsByTribeId.get(audience.tribeId);
    if (previews) {
      emitTribeDigests(io, audience, previews);
    }
  }
}
