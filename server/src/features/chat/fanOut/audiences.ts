import sql from 'sql-template-tag';
import type {Queryable} from '../../../infrastructure/database/database';
import {groupByTribe, type MessageChange} from './messageChange';

/** Who must not see whom, among the authors and mentioned users of one tribe's changes. */
export interface TribeAudience {
  tribeId: string;
  /** In revision order. */
  changes: MessageChange[];
  /** Suspended users, who are hidden from every member. */
  hiddenUserIds: Set<string>;
  /** Only for members who have a block with one of the users. Each set includes `hiddenUserIds`. */
  hiddenUserIdsByViewerId: Map<string, Set<string>>;
}

interface HiddenUserRow {
  tribeId: string;
  userId: string;
  /** Null when the user is hidden from everyone. */
  viewerId: string | null;
}

function listInvolvedUserIds(changes: MessageChange[]) {
  const userIds = new Set<string | null>();
  for (const {message, authorId} of changes) {
    userIds.add(authorId);
    message.mentions?.forEach(mention => userIds.add(mention.userId));
  }
  return [...userIds];
}

/** The inverse of `buildVisibilityCondition`: starts from the users, so its cost is independent of a tribe's size. */
function listHiddenUsers(
  queryable: Queryable,
  involvedUsers: {tribeId: string; userIds: (string | null)[]}[],
) {
  return queryable.queryRows<HiddenUserRow>(sql`
    SELECT involved."tribeId", involved_user.id AS user_id, hidden.viewer_id
      FROM json_to_recordset(${JSON.stringify(involvedUsers)}) involved("tribeId" uuid, "userIds" uuid[]),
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
 * Groups `changes` by tribe and reads the blocks that apply, in one query. Because the changes are already
 * committed, a block that this query misses commits later and makes both phones reload past these revisions.
 */
export async function loadAudiences(
  queryable: Queryable,
  allChanges: MessageChange[],
) {
  const groups = [...groupByTribe(allChanges)];
  const rowsByTribeId = groupByTribe(
    await listHiddenUsers(
      queryable,
      groups.map(([tribeId, changes]) => ({
        tribeId,
        userIds: listInvolvedUserIds(changes),
      })),
    ),
  );
  return groups.map(([tribeId, changes]): TribeAudience => {
    const rows = rowsByTribeId.get(tribeId) ?? [];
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
    changes.sort(
      (first, second) => first.message.revision - second.message.revision,
    );
    return {tribeId, changes, hiddenUserIds, hiddenUserIdsByViewerId};
  });
}
