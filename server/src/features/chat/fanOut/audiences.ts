import type {TribeMessage} from '@samewhere/contract';
import sql from 'sql-template-tag';
import type {Queryable} from '../../../infrastructure/database/database';
import type {SocketServer} from '../../../infrastructure/realtime/realtime';

export interface FanOutItem {
  tribeId: string;
  authorId: string | null;
  message?: TribeMessage;
}

/** One tribe's items for some of its sockets. */
interface Delivery<Item> {
  tribeId: string;
  /** A live view: a socket that is evicted during the block query is no longer in it. */
  socketIds: ReadonlySet<string>;
  items: Item[];
}

/** Who must not see whom, among the authors and mentioned users of `items`. */
export interface TribeAudience<Item> extends Delivery<Item> {
  /** Suspended users, who are hidden from every member. */
  hiddenUserIds: Set<string>;
  /** Only for members who have a block with one of the users. Each set includes `hiddenUserIds`. */
  hiddenUserIdsByViewerId: Map<string | null, Set<string>>;
}

/** Sockets that receive the same events. */
export interface RecipientGroup {
  sockets: ReturnType<SocketServer['to']>;
  /** Null for the members who share the common view. */
  viewerId: string | null;
  hiddenUserIds: ReadonlySet<string>;
}

interface HiddenUserRow {
  deliveryIndex: number;
  userId: string;
  /** Null when the user is hidden from everyone. */
  viewerId: string | null;
}

function listInvolvedUserIds(items: FanOutItem[]) {
  const userIds = new Set<string | null>();
  for (const {message, authorId} of items) {
    userIds.add(authorId);
    message?.mentions?.forEach(mention => userIds.add(mention.userId));
  }
  return [...userIds];
}

/** The inverse of `buildVisibilityCondition`: starts from the users, so its cost is independent of a tribe's size. */
function listHiddenUsers(
  queryable: Queryable,
  deliveries: Delivery<FanOutItem>[],
) {
  const involvedUsers = deliveries.map(({tribeId, items}, index) => ({
    index,
    tribeId,
    userIds: listInvolvedUserIds(items),
  }));
  return queryable.queryRows<HiddenUserRow>(sql`
    SELECT involved.index AS delivery_index, involved_user.id AS user_id, hidden.viewer_id
      FROM json_to_recordset(${JSON.stringify(involvedUsers)}) involved(index int, "tribeId" uuid, "userIds" uuid[]),
           unnest(involved."userIds") involved_user(id),
           LATERAL (
             SELECT pair.other_user_id AS viewer_id FROM block_pairs pair
              WHERE pair.user_id = involved_user.id
                AND (SELECT true FROM tribe_members WHERE tribe_id = involved."tribeId" AND user_id = pair.other_user_id)
             UNION ALL
             SELECT NULL FROM users WHERE id = involved_user.id AND suspended_at IS NOT NULL
             OFFSET 0) hidden`);
}

/**
 * Reads the blocks that apply to `deliveries`, in one query. Because their messages are already committed, a block
 * that this query misses commits later and makes both phones reload past these revisions.
 */
export async function loadAudiences<Item extends FanOutItem>(
  queryable: Queryable,
  deliveries: Delivery<Item>[],
) {
  const allRows = await listHiddenUsers(queryable, deliveries);
  return deliveries.map(
    ({tribeId, socketIds, items}, index): TribeAudience<Item> => {
      const rows = allRows.filter(row => row.deliveryIndex === index);
      const hiddenUserIds = new Set(
        rows.filter(row => !row.viewerId).map(row => row.userId),
      );
      const hiddenUserIdsByViewerId = new Map<string, Set<string>>();
      for (const {viewerId, userId} of rows) {
        if (viewerId) {
          const userIds =
            hiddenUserIdsByViewerId.get(viewerId) ?? new Set(hiddenUserIds);
          hiddenUserIdsByViewerId.set(viewerId, userIds.add(userId));
        }
      }
      return {
        tribeId,
        socketIds,
        items,
        hiddenUserIds,
        hiddenUserIdsByViewerId,
      };
    },
  );
}

/** Each member whom a block affects, and each of `separateViewerIds`, is a group. The other members form one. */
export function groupRecipients(
  io: SocketServer,
  {socketIds, hiddenUserIds, hiddenUserIdsByViewerId}: TribeAudience<unknown>,
  separateViewerIds: (string | null)[],
) {
  const viewerIds = new Set([
    ...hiddenUserIdsByViewerId.keys(),
    ...separateViewerIds,
  ]);
  const socketIdsByViewerId = new Map<string | null, string[]>();
  for (const socketId of socketIds) {
    const userId = io.sockets.sockets.get(socketId)?.data.userId ?? null;
    const viewerId = viewerIds.has(userId) ? userId : null;
    const group = socketIdsByViewerId.get(viewerId) ?? [];
    group.push(socketId);
    socketIdsByViewerId.set(viewerId, group);
  }
  return [...socketIdsByViewerId].map(([viewerId, group]): RecipientGroup => ({
    sockets: io.local.to(group),
    viewerId,
    hiddenUserIds: hiddenUserIdsByViewerId.get(viewerId) ?? hiddenUserIds,
  }));
}
