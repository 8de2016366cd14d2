import type {RankingReason} from '@samewhere/contract';
import sql, {empty} from 'sql-template-tag';
import {deriveKey} from '../../infrastructure/keyedHash';
import {buildActivityLevelExpression} from './activity';
import {
  buildDecidedUsersQuery,
  buildFilterCondition,
  buildOwnAttendancesQuery,
  buildSkippedUsersQuery,
  type ExploreScope,
} from './candidates';
import {buildEligibilityCondition} from './eligibility';

/** A person's sort key, most significant field first. Every field sorts descending. */
export interface RankingKey extends Omit<RankingReason, 'hasRelatedIntent'> {
  activityLevel: number;
  hasRelatedIntent: boolean;
  pairHash: number;
  userId: string;
}

export interface RankingRequest extends ExploreScope {
  /** The instant of the first page, at which activity is read. */
  rankedAt: Date;
  hashSeed: number;
  afterKey: RankingKey | null;
  limit: number;
}

export function deriveHashSeed(secret: string) {
  return deriveKey(secret, 'explore-order').readUIntBE(0, 6);
}

/** XOR makes the value the same for both people; the outer hash makes one viewer's order independent of another's. */
function buildPairHashExpression({viewerId, hashSeed}: RankingRequest) {
  return sql`hashint8(uuid_hash_extended(candidate.user_id, ${hashSeed}) # (SELECT uuid_hash_extended(${viewerId}, ${hashSeed})))`;
}

/** Groups attendances by person and sorts by the two leading keys, without reading any profile. */
function buildCandidatesQuery(request: RankingRequest) {
  const {afterKey} = request;
  const filterCondition = buildFilterCondition(request);
  const hasSharedIntent = sql`bool_or(other.intent = own.intent)`;
  return sql`
    SELECT other.user_id, ${hasSharedIntent} AS has_shared_intent, count(*) AS shared_event_count,
           bool_or(other.intent = own.related_intent) AS has_related_intent
      FROM own CROSS JOIN LATERAL (SELECT event_id, user_id, intent FROM attendances WHERE event_id = own.event_id OFFSET 0) other
     GROUP BY other.user_id
    HAVING true ${filterCondition ? sql`AND bool_or(${filterCondition})` : empty}
           ${afterKey ? sql`AND (${hasSharedIntent}, count(*)) <= (${afterKey.hasSharedIntent}, ${afterKey.sharedEventCount})` : empty}
     ORDER BY has_shared_intent DESC, shared_event_count DESC`;
}

function buildCursorCondition(key: RankingKey) {
  return sql`WHERE (has_shared_intent, shared_event_count, activity_level, has_related_intent, pair_hash, user_id)
    < (${key.hasSharedIntent}, ${key.sharedEventCount}, ${key.activityLevel}, ${key.hasRelatedIntent}, ${key.pairHash}, ${key.userId})`;
}

export const RANKING_ORDER = sql`
  has_shared_intent DESC, shared_event_count DESC, activity_level DESC, has_related_intent DESC, pair_hash DESC, user_id DESC`;

/**
 * SQL for the next `limit` rows of `RankingKey`. Candidates arrive sorted by the two leading keys, so
 * PostgreSQL's incremental sort reads profiles only until the page is full. `OFFSET 0` keeps the
 * planner from flattening a lateral subquery into a join that reads them all.
 */
export function buildRankingQuery(request: RankingRequest) {
  return sql`
    WITH own AS MATERIALIZED (${buildOwnAttendancesQuery(request)})
    SELECT * FROM (${buildCandidatesQuery(request)}) candidate
     CROSS JOIN LATERAL (
       SELECT ${buildActivityLevelExpression(request.rankedAt)} AS activity_level, ${buildPairHashExpression(request)} AS pair_hash
         FROM profiles profile
        WHERE profile.user_id = candidate.user_id AND ${buildEligibilityCondition(request)}
          AND profile.user_id NOT IN (${buildSkippedUsersQuery(request)} UNION ALL ${buildDecidedUsersQuery(request)})
       OFFSET 0) tie_break
     ${request.afterKey ? buildCursorCondition(request.afterKey) : empty}
     ORDER BY ${RANKING_ORDER} LIMIT ${request.limit}`;
}
