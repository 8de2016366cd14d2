import {
  EVENT_LIMITS,
  type CategoryId,
  type DateRange,
  type EventListQuery,
  type OwnEventsFilter,
  type OwnEventsQuery,
  type PageQuery,
  type PendingEvent,
} from '@samewhere/contract';
import sql, {empty, type Sql} from 'sql-template-tag';
import type {AppContext} from '../../infrastructure/context';
import type {Queryable} from '../../infrastructure/database/database';
import {buildPage} from '../../infrastructure/database/pagination';
import {buildTimeKeyset} from '../../infrastructure/database/timeKeyset';
import {addMilliseconds, DAY_MS} from '../../infrastructure/durations';
import type {OnboardedViewer} from '../../infrastructure/viewer';
import {buildEventColumns, mapEventRow, type EventRow} from './eventRows';
import {buildListedCondition, type EventViewer} from './visibility';

interface EventSelection {
  condition: Sql;
  sortColumn?: Sql;
  direction?: 'ASC' | 'DESC';
  /** Appended to the select list, starting with a comma. */
  extraColumns?: Sql;
}

const DAY_COUNT_BY_DATE_RANGE = {today: 1, week: 7};

/** Selects the page first, so that the columns are computed for its rows only. */
async function queryEventPage<ExtraFields>(
  context: AppContext,
  viewer: EventViewer,
  query: PageQuery,
  {
    condition,
    sortColumn = sql`event.start_at`,
    direction = 'ASC',
    extraColumns = empty,
  }: EventSelection,
) {
  const {cursorCondition, orderAndLimit} = buildTimeKeyset(
    query,
    [sortColumn, sql`event.id`],
    direction,
  );
  const rows = await context.database.queryRows<
    EventRow & ExtraFields & {sortTime: string}
  >(sql`
    SELECT ${sortColumn} AS sort_time, ${buildEventColumns(viewer, context.getCurrentTime())} ${extraColumns}
      FROM (SELECT * FROM events event WHERE ${condition} AND ${cursorCondition} ${orderAndLimit}) event
     ${orderAndLimit}`);
  return buildPage(
    rows,
    query.limit,
    row => [row.sortTime, row.summary.id],
    row => row,
  );
}

async function listEventPage(
  context: AppContext,
  viewer: EventViewer,
  query: PageQuery,
  selection: EventSelection,
) {
  const {items, nextCursor} = await queryEventPage(
    context,
    viewer,
    query,
    selection,
  );
  return {items: items.map(row => mapEventRow(context, row)), nextCursor};
}

/** Every range starts today, so an event that has not ended overlaps it exactly when it starts before the range ends. */
function buildDateRangeCondition(
  dateRange: DateRange,
  cityId: string,
  now: Date,
) {
  if (dateRange === 'any') {
    return empty;
  }
  return sql`AND event.start_at < (
    SELECT ((${now}::timestamptz AT TIME ZONE timezone)::date + ${DAY_COUNT_BY_DATE_RANGE[dateRange]}::int)::timestamp
           AT TIME ZONE timezone
      FROM cities WHERE id = ${cityId})`;
}

export function listCityEvents(
  context: AppContext,
  viewer: OnboardedViewer,
  {
    cityId = viewer.cityId,
    categoryIds = [],
    dateRange,
    ...query
  }: EventListQuery,
) {
  const now = context.getCurrentTime();
  // Implied by `end_at > now`; it bounds the index scan. The extra day covers clock changes.
  const earliestStart = addMilliseconds(
    now,
    -(EVENT_LIMITS.maxDurationDays + 1) * DAY_MS,
  );
  return listEventPage(context, viewer, query, {
    condition: sql`
      event.city_id = ${cityId} AND event.end_at > ${now} AND event.start_at > ${earliestStart}
      AND ${buildListedCondition(viewer.userId)}
      ${categoryIds.length > 0 ? sql`AND event.category_id = ANY(${categoryIds})` : empty}
      ${buildDateRangeCondition(dateRange, cityId, now)}`,
  });
}

export function listOwnEvents(
  context: AppContext,
  viewer: EventViewer,
  {filter, ...query}: OwnEventsQuery,
) {
  const attendedIds = sql`SELECT event_id FROM attendances WHERE user_id = ${viewer.userId}`;
  const hostedIds = sql`SELECT id FROM events WHERE host_id = ${viewer.userId}`;
  // An event that was never approved did not take place, and its host can still give it a new date.
  const isPast = sql`(event.end_at <= ${context.getCurrentTime()} AND event.status IN ('approved', 'cancelled'))`;
  const conditionByFilter: Record<OwnEventsFilter, Sql> = {
    going: sql`event.id = ANY(ARRAY(${attendedIds})) AND NOT ${isPast}`,
    hosting: sql`event.host_id = ${viewer.userId} AND NOT ${isPast}`,
    past: sql`event.id = ANY(ARRAY(${attendedIds} UNION ${hostedIds})) AND ${isPast}`,
  };
  return listEventPage(context, viewer, query, {
    condition: conditionByFilter[filter],
    direction: filter === 'past' ? 'DESC' : 'ASC',
  });
}

/** Leaves out what cannot be approved: events that have ended and events of suspended hosts. */
function buildReviewQueueCondition(now: Date) {
  return sql`event.review_requested_at IS NOT NULL AND event.end_at > ${now}
    AND NOT EXISTS (SELECT FROM users WHERE id = event.host_id AND suspended_at IS NOT NULL)`;
}

export async function countPendingEvents(queryable: Queryable, now: Date) {
  const {count} = await queryable.queryRow<{count: number}>(
    sql`SELECT count(*) FROM events event WHERE ${buildReviewQueueCondition(now)}`,
  );
  return count;
}

export async function listPendingEvents(
  context: AppContext,
  viewer: EventViewer,
  query: PageQuery,
) {
  const now = context.getCurrentTime();
  const [page, totalCount] = await Promise.all([
    queryEventPage<Pick<PendingEvent, 'revision' | 'hostApprovedEventCount'>>(
      context,
      viewer,
      query,
      {
        condition: buildReviewQueueCondition(now),
        sortColumn: sql`event.review_requested_at`,
        extraColumns: sql`, event.revision,
        (SELECT count(*) FROM events WHERE host_id = event.host_id AND status = 'approved') AS host_approved_event_count`,
      },
    ),
    countPendingEvents(context.database, now),
  ]);
  const items = page.items.map(row => ({
    ...mapEventRow(context, row),
    revision: row.revision,
    reviewRequestedAt: row.sortTime,
    hostApprovedEventCount: row.hostApprovedEventCount,
  }));
  return {...page, items, totalCount};
}

export async function listCategories(queryable: Queryable) {
  const items = await queryable.queryRows<{
    id: CategoryId;
    name: string;
    order: number;
  }>(
    sql`SELECT id, name, sort_order AS "order" FROM categories ORDER BY sort_order`,
  );
  return {items, nextCursor: null};
}
