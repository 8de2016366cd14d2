import {ApiError, type ReportTargetType} from '@samewhere/contract';
import sql from 'sql-template-tag';
import type {Transaction} from '../../../infrastructure/database/database';
import {createValidationError} from '../../../infrastructure/errors';
import type {Viewer} from '../../../infrastructure/viewer';
import {lockMessage, type LockedMessage} from '../../chat/messageStatus';
import {lockEvent} from '../../events/repository';
import {buildReadableCondition} from '../../events/visibility';
import {buildRelationshipCondition} from '../../profiles/publicProfile';
import {lockActiveUser, lockUsers} from '../../profiles/userLocks';
import {getTribeAccess, lockTribe} from '../../tribes/access';
import {getFullMessageText} from './messageText';

export type Reporter = Pick<Viewer, 'userId' | 'isAdmin'>;

/** What a report copies from its target. */
export interface TargetSnapshot {
  userId: string | null;
  title: string;
  text: string;
  imageIds: string[];
  videoId?: string | null;
  message?: LockedMessage;
}

/** Locks the target and copies it. Returns null when it is unknown or the reporter has no access to it. */
type SnapshotLoader = (
  transaction: Transaction,
  reporter: Reporter,
  targetId: string,
) => Promise<TargetSnapshot | null>;

/** The target's block or suspension never changes the result, so it neither prevents a report nor is disclosed by one. */
const loadUserSnapshot: SnapshotLoader = (transaction, reporter, userId) =>
  transaction.queryOptionalRow(sql`
    SELECT user_id, display_name AS title, photo_ids AS image_ids, video_id,
           array_to_string(nullif(bio, '') || ARRAY(
             SELECT note FROM attendances WHERE user_id = ${userId} AND note <> '' ORDER BY joined_at DESC LIMIT 10
           ), chr(10)) AS text
      FROM profiles profile
     WHERE profile.user_id = ${userId}
       AND (${reporter.isAdmin} OR profile.user_id = ${reporter.userId}
         OR ${buildRelationshipCondition(reporter.userId, userId)}
         OR EXISTS (SELECT FROM conversation_participants WHERE user_id = ${reporter.userId} AND peer_id = ${userId})
         OR EXISTS (SELECT FROM blocks WHERE blocker_id = ${reporter.userId} AND blocked_id = ${userId})
         OR EXISTS (SELECT FROM blocks WHERE blocker_id = ${userId} AND blocked_id = ${reporter.userId} AND has_ended_contact)
         OR EXISTS (SELECT FROM connection_refusals WHERE kind = 'unmatch'
                       AND user_id IN (${reporter.userId}, ${userId}) AND refused_id IN (${reporter.userId}, ${userId})))`);

const loadMessageSnapshot: SnapshotLoader = async (
  transaction,
  reporter,
  messageId,
) => {
  const message = await lockMessage(transaction, messageId);
  // A message that has a hold reason was never published.
  if (!message || message.holdReason) {
    return null;
  }
  const {role} = await getTribeAccess(
    transaction,
    message.tribeId,
    reporter.userId,
  );
  if (role === null && !reporter.isAdmin) {
    return null;
  }
  const {name} = await transaction.queryRow<{name: string}>(
    sql`SELECT name FROM tribes WHERE id = ${message.tribeId}`,
  );
  return {
    userId: message.senderId,
    title: name,
    text: getFullMessageText(message),
    imageIds: message.imageId ? [message.imageId] : [],
    message,
  };
};

const loadEventSnapshot: SnapshotLoader = async (
  transaction,
  reporter,
  eventId,
) => {
  await lockEvent(transaction, eventId);
  return transaction.queryOptionalRow(sql`
    SELECT host_id AS user_id, title, concat_ws(chr(10), nullif(description, ''), venue) AS text,
           array_remove(ARRAY[cover_id], NULL) AS image_ids
      FROM events event WHERE event.id = ${eventId} AND ${buildReadableCondition(reporter)}`);
};

/** The owner of a small group is only its earliest member, so a report about the group names no user. */
const loadTribeSnapshot: SnapshotLoader = async (
  transaction,
  reporter,
  tribeId,
) => {
  await lockTribe(transaction, tribeId);
  return transaction.queryOptionalRow(sql`
    SELECT (SELECT user_id FROM tribe_members WHERE tribe_id = tribe.id AND role = 'owner' AND tribe.kind <> 'group'),
           name AS title, description AS text, array_remove(ARRAY[cover_id], NULL) AS image_ids
      FROM tribes tribe
     WHERE tribe.id = ${tribeId}
       AND (${reporter.isAdmin} OR (tribe.visibility = 'open' AND tribe.closed_at IS NULL)
         OR EXISTS (SELECT FROM tribe_members WHERE tribe_id = tribe.id AND user_id = ${reporter.userId})
         OR EXISTS (SELECT FROM tribe_restrictions WHERE tribe_id = tribe.id AND user_id = ${reporter.userId}))`);
};

const SNAPSHOT_LOADERS: Record<ReportTargetType, SnapshotLoader> = {
  user: loadUserSnapshot,
  tribe_message: loadMessageSnapshot,
  event: loadEventSnapshot,
  tribe: loadTribeSnapshot,
};

/** Locks the reporter, which serializes the rate limit, and then the target, which serializes its report count. */
export async function lockReportTarget(
  transaction: Transaction,
  reporter: Reporter,
  targetType: ReportTargetType,
  targetId: string,
) {
  if (targetType === 'user') {
    await lockUsers(transaction, [reporter.userId, targetId]);
  }
  await lockActiveUser(transaction, reporter.userId);
  const snapshot = await SNAPSHOT_LOADERS[targetType](
    transaction,
    reporter,
    targetId,
  );
  if (!snapshot) {
    throw new ApiError(
      targetType === 'user' ? 'user_unavailable' : 'not_found',
      `no ${targetType} with targetId=${targetId} is available`,
    );
  }
  if (snapshot.userId === reporter.userId) {
    throw createValidationError('targetId', 'must not belong to the caller');
  }
  return snapshot;
}
