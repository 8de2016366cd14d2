import {
  ApiError,
  TRIBE_MODERATION_LIMITS,
  type BanInput,
  type TimeoutInput,
} from '@samewhere/contract';
import sql from 'sql-template-tag';
import type {AppContext} from '../../infrastructure/context';
import type {Transaction} from '../../infrastructure/database/database';
import {
  addMilliseconds,
  DAY_MS,
  MINUTE_MS,
} from '../../infrastructure/durations';
import {lockMessage} from '../chat/messageStatus';
import {
  assertOutranksUser,
  runAsTribeModerator,
  type MemberKey,
  type TribeAccess,
} from '../tribes/access';
import {removeTribeMember} from '../tribes/membership';
import {applyMessageRemoval} from './messageDecisions';
import {resolveRestrictionTarget} from './restrictionTarget';
import {buildHostReviewCondition} from './reviewQueue';
import {recordTribeAction} from './tribeActions';

/** A null `expiresAt` is a ban. Replaces a timeout but never a ban; returns whether it was stored. */
async function storeRestriction(
  transaction: Transaction,
  {tribeId, userId}: MemberKey,
  {reason, expiresAt, now}: {reason: string; expiresAt: Date | null; now: Date},
) {
  // The new id keeps a late "end timeout" request from lifting the ban that replaced the timeout.
  const storedCount = await transaction.execute(sql`
    INSERT INTO tribe_restrictions AS stored (tribe_id, user_id, kind, reason, expires_at, created_at)
    VALUES (${tribeId}, ${userId}, ${expiresAt ? 'timeout' : 'ban'}, ${reason}, ${expiresAt}, ${now})
    ON CONFLICT (tribe_id, user_id) DO UPDATE
      SET id = excluded.id, kind = excluded.kind, reason = excluded.reason,
          expires_at = excluded.expires_at, created_at = excluded.created_at
      WHERE stored.kind = 'timeout'`);
  return storedCount === 1;
}

async function purgeRecentMessages(
  context: AppContext,
  transaction: Transaction,
  actor: TribeAccess,
  authorId: string,
) {
  // Where only admins review, removing a held message would erase it before they saw it.
  const rows = await transaction.queryRows<{id: string}>(sql`
    SELECT id FROM tribe_messages message
     WHERE sender_id = ${authorId} AND tribe_id = ${actor.tribeId}
       AND created_at > ${addMilliseconds(context.getCurrentTime(), -DAY_MS)}
       AND status <> 'removed' AND (status <> 'held' OR ${actor.isAdmin} OR ${buildHostReviewCondition('message')})
     ORDER BY created_at DESC
     LIMIT ${TRIBE_MODERATION_LIMITS.maxPurgedMessageCount}`);
  for (const {id} of rows) {
    const message = await lockMessage(transaction, id);
    if (message) {
      await applyMessageRemoval(context, transaction, actor, message);
    }
  }
  if (rows.length > 0) {
    await recordTribeAction(context, transaction, {
      action: 'purge_messages',
      tribeId: actor.tribeId,
      actorId: actor.userId,
      targetUserId: authorId,
      detail: String(rows.length),
    });
  }
}

export function banMember(
  context: AppContext,
  caller: MemberKey,
  {target, reason, removeRecentMessages}: BanInput,
) {
  return runAsTribeModerator(
    context.database,
    caller,
    async (transaction, actor) => {
      const member = await resolveRestrictionTarget(transaction, actor, target);
      if (removeRecentMessages) {
        await purgeRecentMessages(context, transaction, actor, member.userId);
      }
      if (
        await storeRestriction(transaction, member, {
          reason,
          expiresAt: null,
          now: context.getCurrentTime(),
        })
      ) {
        await removeTribeMember(context, transaction, member);
        await recordTribeAction(context, transaction, {
          action: 'ban_member',
          tribeId: actor.tribeId,
          actorId: actor.userId,
          targetUserId: member.userId,
          detail: reason,
        });
      }
    },
  );
}

/** "45 minutes", "1 hour", "7 days" */
function formatMinutes(minutes: number) {
  const [unit, unitMinutes] = Object.entries({day: 24 * 60, hour: 60}).find(
    ([, length]) => minutes % length === 0,
  ) ?? ['minute', 1];
  return (minutes / unitMinutes).toLocaleString('en', {
    style: 'unit',
    unit,
    unitDisplay: 'long',
  });
}

export function timeOutMember(
  context: AppContext,
  caller: MemberKey,
  {target, reason, durationMinutes}: TimeoutInput,
) {
  return runAsTribeModerator(
    context.database,
    caller,
    async (transaction, actor) => {
      const member = await resolveRestrictionTarget(transaction, actor, target);
      const now = context.getCurrentTime();
      const expiresAt = addMilliseconds(now, durationMinutes * MINUTE_MS);
      if (
        !(await storeRestriction(transaction, member, {reason, expiresAt, now}))
      ) {
        throw new ApiError(
          'changed_since_viewed',
          `target is already banned from tribeId=${actor.tribeId}`,
        );
      }
      await recordTribeAction(context, transaction, {
        action: 'time_out_member',
        tribeId: actor.tribeId,
        actorId: actor.userId,
        targetUserId: member.userId,
        detail: [formatMinutes(durationMinutes), reason]
          .filter(Boolean)
          .join(' · '),
      });
    },
  );
}

/** Succeeds without effect when the restriction no longer exists. */
export function liftRestriction(
  context: AppContext,
  caller: MemberKey,
  restrictionId: string,
) {
  return runAsTribeModerator(
    context.database,
    caller,
    async (transaction, actor) => {
      const restriction = await transaction.queryOptionalRow<{
        userId: string;
        isBan: boolean;
      }>(sql`
      DELETE FROM tribe_restrictions WHERE id = ${restrictionId} AND tribe_id = ${actor.tribeId}
      RETURNING user_id, kind = 'ban' AS is_ban`);
      if (restriction) {
        await assertOutranksUser(transaction, actor, restriction.userId);
        await recordTribeAction(context, transaction, {
          action: restriction.isBan ? 'lift_ban' : 'end_timeout',
          tribeId: actor.tribeId,
          actorId: actor.userId,
          targetUserId: restriction.userId,
        });
      }
    },
  );
}
