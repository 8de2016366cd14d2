import type {ExploreCard, Page, PageQuery} from '@samewhere/contract';
import sql from 'sql-template-tag';
import type {AppContext} from '../../infrastructure/context';
import type {MediaUrls} from '../../infrastructure/mediaUrls';
import {
  buildEventSummaryJson,
  mapSharedEvent,
  type SharedEventRow,
} from '../events/eventSummary';
import {buildAgeExpression, mapUserSummary} from '../profiles/userSummary';
import {
  buildFilterCondition,
  buildOwnAttendancesQuery,
  type ExploreScope,
} from './candidates';
import {createCursorCodec} from './cursor';
import {assertModeEnabled} from './eligibility';
import {
  buildRankingQuery,
  deriveHashSeed,
  RANKING_ORDER,
  type RankingKey,
  type RankingRequest,
} from './ranking';

interface CardRow extends RankingKey {
  displayName: string;
  age: number;
  bio: string;
  photoIds: string[];
  sharedEvents: SharedEventRow[];
}

/** One statement ranks and describes the cards, so that a card's reason and events come from the same snapshot. */
function buildCardsQuery(request: RankingRequest) {
  const {now} = request;
  return sql`
    WITH own AS MATERIALIZED (
      SELECT attendance.*, event.start_at, ${buildEventSummaryJson('event', now)} AS event
        FROM (${buildOwnAttendancesQuery(request)}) attendance JOIN events event ON event.id = attendance.event_id)
    SELECT ranked.*, profile.display_name, ${buildAgeExpression('profile', now)} AS age, profile.bio, profile.photo_ids,
           (SELECT json_agg(
                     json_build_object('userId', other.user_id, 'event', own.event, 'viewerIntent', own.intent,
                                       'intent', other.intent, 'note', other.note)
                     ORDER BY (${buildFilterCondition(request) ?? sql`true`}) DESC, other.intent = own.intent DESC,
                              other.intent = own.related_intent DESC, own.start_at, own.event_id)
              FROM attendances other JOIN own USING (event_id) WHERE other.user_id = ranked.user_id) AS shared_events
      FROM (${buildRankingQuery(request)}) ranked JOIN profiles profile USING (user_id)
     ORDER BY ${RANKING_ORDER}`;
}

function mapCard(mediaUrls: MediaUrls, row: CardRow): ExploreCard {
  const {hasSharedIntent, sharedEventCount, hasRelatedIntent} = row;
  return {
    ...mapUserSummary(mediaUrls, {...row, avatarId: row.photoIds[0] ?? null}),
    age: row.age,
    bio: row.bio,
    photos: row.photoIds.map(photoId => mediaUrls.signImage(photoId)),
    sharedEvents: row.sharedEvents.map(event =>
      mapSharedEvent(mediaUrls, event),
    ),
    reason: {hasSharedIntent, sharedEventCount, hasRelatedIntent},
  };
}

export async function listExploreCards(
  {config, database, mediaUrls}: AppContext,
  scope: ExploreScope,
  {cursor, limit}: PageQuery,
): Promise<Page<ExploreCard>> {
  const codec = createCursorCodec(config.authSecret, scope.viewerId);
  const position = cursor ? await codec.decodeCursor(cursor) : null;
  const rankedAt = position?.rankedAt ?? scope.now.toISOString();
  await assertModeEnabled(database, scope.viewerId, scope.mode);
  const rows = await database.queryRows<CardRow>(
    buildCardsQuery({
      ...scope,
      rankedAt: new Date(rankedAt),
      hashSeed: deriveHashSeed(config.authSecret),
      afterKey: position?.afterKey ?? null,
      limit: limit + 1,
    }),
  );
  const afterKey = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(row => mapCard(mediaUrls, row)),
    nextCursor: afterKey
      ? await codec.encodeCursor({rankedAt, afterKey})
      : null,
  };
}
