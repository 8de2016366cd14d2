import {
  countSchema,
  idSchema,
  type PageQuery,
  type TribeSearchQuery,
} from '@samewhere/contract';
import sql, {type Sql} from 'sql-template-tag';
import {z} from 'zod';
import type {AppContext} from '../../infrastructure/context';
import {
  buildPage,
  decodeCursor,
} from '../../infrastructure/database/pagination';
import {buildTextSearchCondition} from '../../infrastructure/database/textSearch';
import type {OnboardedViewer} from '../../infrastructure/viewer';
import {buildVisibilityCondition} from '../safety/visibility';
import {buildBanCondition} from './restrictionConditions';
import {
  buildTribePreviewColumns,
  mapTribePreview,
  type TribePreviewRow,
} from './tribePreview';

const sortKeySchema = z.tuple([countSchema, idSchema]);

/** Leaves out the tribes that banned the viewer and those whose owner is hidden from the viewer. */
async function listOpenTribes(
  context: AppContext,
  viewerId: string,
  {cursor, limit}: PageQuery,
  condition: Sql,
) {
  const sortKey = decodeCursor(cursor, sortKeySchema);
  const rows = await context.database.queryRows<TribePreviewRow>(sql`
    SELECT ${buildTribePreviewColumns(viewerId, context.getCurrentTime())}
      FROM tribes tribe
      JOIN tribe_members owner ON owner.tribe_id = tribe.id AND owner.role = 'owner'
     WHERE tribe.kind = 'custom' AND tribe.visibility = 'open' AND tribe.closed_at IS NULL AND ${condition}
       AND ${buildVisibilityCondition(viewerId, sql`owner.user_id`)}
       AND NOT ${buildBanCondition(viewerId)}
       AND ${sortKey ? sql`(tribe.member_count, tribe.id) < (${sortKey[0]}, ${sortKey[1]})` : sql`TRUE`}
     ORDER BY tribe.member_count DESC, tribe.id DESC
     LIMIT ${limit + 1}`);
  return buildPage(
    rows,
    limit,
    row => [row.memberCount, row.id],
    row => mapTribePreview(context.mediaUrls, row),
  );
}

export function listDiscoverableTribes(
  context: AppContext,
  {userId, cityId}: OnboardedViewer,
  {query, ...page}: TribeSearchQuery,
) {
  return listOpenTribes(
    context,
    userId,
    page,
    sql`tribe.city_id = ${cityId}
      AND NOT EXISTS (SELECT FROM tribe_members WHERE tribe_id = tribe.id AND user_id = ${userId})
      AND ${buildTextSearchCondition(sql`tribe.search_text`, query)}`,
  );
}

export function listEventTribes(
  context: AppContext,
  viewerId: string,
  eventId: string,
  page: PageQuery,
) {
  return listOpenTribes(
    context,
    viewerId,
    page,
    sql`tribe.event_id = ${eventId}`,
  );
}
