import {
  ApiError,
  TRIBE_LIMITS,
  type NewTribeInput,
  type TribeInput,
} from '@samewhere/contract';
import sql from 'sql-template-tag';
import type {AppContext} from '../../infrastructure/context';
import type {Transaction} from '../../infrastructure/database/database';
import {createValidationError} from '../../infrastructure/errors';
import type {OnboardedViewer} from '../../infrastructure/viewer';
import {buildListedCondition} from '../events/visibility';
import {notifyReviewQueueChanged} from '../moderation/reviewQueue';
import {recordTribeAction} from '../moderation/tribeActions';
import {lockActiveUser} from '../profiles/userLocks';
import {attachUploads, COVER_RULE, replaceUploads} from '../uploads/service';
import {
  assertCustomTribe,
  assertTribeOpen,
  assertTribeOwner,
  lockTribe,
  type MemberKey,
} from './access';
import {generateInviteCode} from './inviteCodes';
import {broadcastTribeUpdate, closeTribe} from './lifecycle';
import {createTribe} from './membership';
import {getTribeDetails} from './tribeDetails';

/** A tribe that is linked to an event is listed in that event's city. */
async function getLinkedEventCityId(
  transaction: Transaction,
  eventId: string,
  userId: string,
) {
  const event = await transaction.queryOptionalRow<{cityId: string}>(sql`
    SELECT city_id FROM events event WHERE id = ${eventId} AND ${buildListedCondition(userId)}`);
  if (!event) {
    throw createValidationError('eventId', 'must name an approved event');
  }
  return event.cityId;
}

async function assertBelowOwnedTribeLimit(
  transaction: Transaction,
  userId: string,
) {
  const ownedCount = await transaction.execute(sql`
    SELECT FROM tribe_members member JOIN tribes tribe ON tribe.id = member.tribe_id
     WHERE member.user_id = ${userId} AND member.role = 'owner' AND tribe.kind = 'custom' AND tribe.closed_at IS NULL`);
  if (ownedCount >= TRIBE_LIMITS.maxOwnedTribeCount) {
    throw new ApiError(
      'limit_reached',
      `a user can own at most ${TRIBE_LIMITS.maxOwnedTribeCount} custom tribes`,
    );
  }
}

async function lockOwnedCustomTribe(
  transaction: Transaction,
  {tribeId, userId}: MemberKey,
) {
  await lockTribe(transaction, tribeId);
  const access = await assertTribeOwner(transaction, tribeId, userId);
  assertCustomTribe(access);
  return access;
}

/** Finds the tribe that an earlier attempt of the same request created. */
function findEarlierAttempt(
  transaction: Transaction,
  ownerId: string,
  clientTribeId: string | undefined,
) {
  return transaction.queryOptionalRow<MemberKey>(sql`
    SELECT member.tribe_id, member.user_id FROM tribe_members member JOIN tribes tribe ON tribe.id = member.tribe_id
     WHERE member.user_id = ${ownerId} AND member.role = 'owner'
       AND tribe.client_tribe_id = ${clientTribeId} AND tribe.closed_at IS NULL`);
}

export function createCustomTribe(
  context: AppContext,
  {userId: ownerId, cityId}: OnboardedViewer,
  input: NewTribeInput,
) {
  return context.database.runTransaction(async transaction => {
    await lockActiveUser(transaction, ownerId);
    const earlierAttempt = await findEarlierAttempt(
      transaction,
      ownerId,
      input.clientTribeId,
    );
    // The owner may have corrected the form after losing the response.
    if (earlierAttempt) {
      return applyTribeChanges(context, transaction, earlierAttempt, {
        eventId: null,
        coverId: null,
        ...input,
      });
    }
    await assertBelowOwnedTribeLimit(transaction, ownerId);
    await attachUploads(transaction, {
      ...COVER_RULE,
      ownerId,
      uploadIds: [input.coverId],
    });
    const tribeId = await createTribe(context, transaction, {
      ...input,
      kind: 'custom',
      ownerId,
      cityId: input.eventId
        ? await getLinkedEventCityId(transaction, input.eventId, ownerId)
        : cityId,
    });
    return getTribeDetails(context, transaction, tribeId, ownerId);
  });
}

async function applyTribeChanges(
  context: AppContext,
  transaction: Transaction,
  caller: MemberKey,
  input: Partial<TribeInput>,
) {
  const {tribeId, userId} = caller;
  assertTribeOpen(await lockOwnedCustomTribe(transaction, caller));
  const previous = await transaction.queryRow<TribeInput>(sql`
      SELECT name, description, event_id, cover_id, visibility FROM tribes WHERE id = ${tribeId}`);
  const next = {...previous, ...input};
  const newCityId =
    next.eventId && next.eventId !== previous.eventId
      ? await getLinkedEventCityId(transaction, next.eventId, userId)
      : null;
  // Anyone could obtain the code of an open tribe.
  const newInviteCode =
    previous.visibility === 'open' && next.visibility === 'invite'
      ? generateInviteCode()
      : null;
  await replaceUploads(transaction, {
    ...COVER_RULE,
    ownerId: userId,
    previousIds: [previous.coverId],
    nextIds: [next.coverId],
  });
  await transaction.execute(sql`
      UPDATE tribes
         SET name = ${next.name}, description = ${next.description}, event_id = ${next.eventId},
             cover_id = ${next.coverId}, visibility = ${next.visibility},
             city_id = coalesce(${newCityId}, city_id), invite_code = coalesce(${newInviteCode}, invite_code)
       WHERE id = ${tribeId}`);

  const tribe = await getTribeDetails(context, transaction, tribeId, userId);
  const {
    name,
    description,
    cover,
    eventId,
    event,
    isEventCancelled,
    visibility,
  } = tribe;
  broadcastTribeUpdate(context, transaction, {
    tribeId,
    changes: {
      name,
      description,
      cover,
      eventId,
      event,
      isEventCancelled,
      visibility,
    },
  });
  if (newInviteCode) {
    await notifyReviewQueueChanged(context, transaction, tribeId);
  }
  return tribe;
}

export function updateCustomTribe(
  context: AppContext,
  caller: MemberKey,
  input: Partial<TribeInput>,
) {
  return context.database.runTransaction(transaction =>
    applyTribeChanges(context, transaction, caller, input),
  );
}

export function closeCustomTribe(context: AppContext, caller: MemberKey) {
  const {tribeId, userId: actorId} = caller;
  return context.database.runTransaction(async transaction => {
    const {isClosed} = await lockOwnedCustomTribe(transaction, caller);
    if (!isClosed) {
      await closeTribe(context, transaction, tribeId, actorId);
      await recordTribeAction(context, transaction, {
        action: 'close_tribe',
        tribeId,
        actorId,
      });
    }
  });
}
