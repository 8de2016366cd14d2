import {CHAT_LIMITS, type TribeDigest} from '@samewhere/contract';
import sql from 'sql-template-tag';
import type {Queryable} from '../../../infrastructure/database/database';
import {
  getUserRoom,
  type SocketServer,
} from '../../../infrastructure/realtime/realtime';
import {getMemberRoom} from '../subscriptions';
import {
  buildLastMessageJson,
  mapLastMessage,
  type LastMessageRow,
} from '../unread';
import type {TribeAudience} from './audiences';
import type {MessageChange} from './messageChange';

export interface TribePreviews {
  tribeId: string;
  revision: number;
  lastMessage: LastMessageRow | null;
  /** For the members who have a block with the author of `lastMessage` or with someone it mentions. */
  lastMessageByViewerId: Record<string, LastMessageRow | null> | null;
  /** The authors of the changes who are still members. */
  memberAuthorIds: string[] | null;
}

/** By how much a change moves the number of visible messages: -1, 0 or 1. */
export function getVisibleCountDelta({message, previousStatus}: MessageChange) {
  return (
    Number(message.status === 'visible') - Number(previousStatus === 'visible')
  );
}

export async function loadPreviews(
  queryable: Queryable,
  audiences: TribeAudience[],
) {
  const requests = audiences.map(({tribeId, changes}) => ({
    tribeId,
    authorIds: [...new Set(changes.map(change => change.authorId))],
  }));
  const rows = await queryable.queryRows<TribePreviews>(sql`
    WITH preview AS MATERIALIZED (
      SELECT request."tribeId" AS tribe_id, request."authorIds" AS author_ids,
             ${buildLastMessageJson(sql`NULL::uuid`, sql`request."tribeId"`)}::jsonb AS common_message
        FROM json_to_recordset(${JSON.stringify(requests)}) request("tribeId" uuid, "authorIds" uuid[]))
    SELECT preview.tribe_id, preview.common_message AS last_message,
           (SELECT revision FROM tribes WHERE id = preview.tribe_id),
           (SELECT json_agg(user_id) FROM tribe_members
             WHERE tribe_id = preview.tribe_id AND user_id = ANY(preview.author_ids)) AS member_author_ids,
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

/** Sends one digest to the member room, and a separate one to each author and each member whom a block affects. */
export function emitDigests(
  io: SocketServer,
  {tribeId, changes, hiddenUserIds, hiddenUserIdsByViewerId}: TribeAudience,
  previews: TribePreviews,
) {
  const commonPreview = mapLastMessage(previews.lastMessage);
  // Unread counts are capped, so older new messages cannot change them. The margin covers a viewer's exclusions.
  const firstCountedIndex = changes.length - 2 * CHAT_LIMITS.maxUnreadCount;
  const countedChanges = changes.filter(
    ({message}, index) =>
      index >= firstCountedIndex || message.sequence !== message.revision,
  );

  function buildDigest(viewerId = ''): TribeDigest {
    const viewerPreview = previews.lastMessageByViewerId?.[viewerId];
    const hiddenIds = hiddenUserIdsByViewerId.get(viewerId) ?? hiddenUserIds;
    return {
      tribeId,
      revision: previews.revision,
      lastMessage:
        viewerPreview === undefined
          ? commonPreview
          : mapLastMessage(viewerPreview),
      ...summarizeChanges(
        countedChanges,
        senderId => senderId === viewerId || hiddenIds.has(senderId),
      ),
    };
  }

  const viewerIds = new Set([
    ...hiddenUserIdsByViewerId.keys(),
    ...Object.keys(previews.lastMessageByViewerId ?? {}),
    ...(previews.memberAuthorIds ?? []),
  ]);
  io.to(getMemberRoom(tribeId))
    .except([...viewerIds].map(getUserRoom))
    .emit('tribe:digest', buildDigest());
  for (const viewerId of viewerIds) {
    io.to(getUserRoom(viewerId)).emit('tribe:digest', buildDigest(viewerId));
  }
}
