import {z} from 'zod';
import {
  holdReasonSchema,
  reportReasonSchema,
  type TribeRole,
} from '../../common/enums';
import {countSchema, idSchema, instantSchema} from '../../common/primitives';
import {imageSchema, userSummarySchema} from '../../common/summaries';
import {createRequiredTextSchema, createTextSchema} from '../../common/text';

export const TRIBE_MODERATION_LIMITS = {
  maxReasonLength: 200,
  maxTimeoutMinutes: 7 * 24 * 60,
  maxBlockedWordCount: 200,
  maxBlockedWordLength: 40,
  /** A ban can also remove this many of the member's messages from the last 24 hours. */
  maxPurgedMessageCount: 100,
} as const;

export const SLOW_MODE_SECONDS = [0, 10, 30, 60, 300] as const;

const RANK_BY_ROLE = {member: 0, moderator: 1, owner: 2};

/** Nobody moderates an equal or higher role; admins moderate everyone. A null role is a non-member. */
export function canModerateRole(
  actor: {role: TribeRole | null; isAdmin: boolean},
  targetRole: TribeRole | null,
) {
  return (
    actor.isAdmin ||
    RANK_BY_ROLE[actor.role ?? 'member'] > RANK_BY_ROLE[targetRole ?? 'member']
  );
}

export const moderationActionTypeSchema = z.enum([
  'approve_event',
  'reject_event',
  'cancel_event',
  'close_tribe',
  'clear_profile',
  'suspend_user',
  'lift_suspension',
  'dismiss_reports',
  'approve_message',
  'hide_message',
  'remove_message',
  'purge_messages',
  'pin_message',
  'unpin_message',
  'ban_member',
  'lift_ban',
  'time_out_member',
  'end_timeout',
  'promote_member',
  'demote_member',
  'transfer_ownership',
  'reset_invite',
  'set_slow_mode',
  'set_moderators_only',
  'set_blocked_words',
]);
export type ModerationActionType = z.infer<typeof moderationActionTypeSchema>;

/** A user as a moderator sees them. `hidden` covers blocks and suspensions and carries no id. */
const moderatedUserSchema = z
  .discriminatedUnion('status', [
    userSummarySchema.extend({status: z.literal('visible')}),
    z.object({status: z.enum(['hidden', 'deleted'])}),
  ])
  .meta({id: 'ModeratedUser'});
export type ModeratedUser = z.infer<typeof moderatedUserSchema>;

/** A member, named directly or as the author of a message. */
const memberTargetSchema = z.union([
  z.strictObject({userId: idSchema}),
  z.strictObject({messageId: idSchema}),
]);
export type MemberTarget = z.infer<typeof memberTargetSchema>;

export const restrictionReasonSchema = createTextSchema(
  TRIBE_MODERATION_LIMITS.maxReasonLength,
);

const restrictionInputSchema = z.object({
  target: memberTargetSchema,
  reason: restrictionReasonSchema.default(''),
});

export const banInputSchema = restrictionInputSchema.extend({
  removeRecentMessages: z.boolean().default(false),
});
export type BanInput = z.infer<typeof banInputSchema>;

export const timeoutInputSchema = restrictionInputSchema.extend({
  durationMinutes: z
    .int()
    .min(1)
    .max(TRIBE_MODERATION_LIMITS.maxTimeoutMinutes),
});
export type TimeoutInput = z.infer<typeof timeoutInputSchema>;

export const tribeRestrictionSchema = z.object({
  id: idSchema,
  kind: z.enum(['ban', 'timeout']),
  user: moderatedUserSchema,
  reason: z.string(),
  expiresAt: instantSchema.nullable(),
  createdAt: instantSchema,
  canLift: z.boolean(),
});
export type TribeRestriction = z.infer<typeof tribeRestrictionSchema>;

/** Returns the stored form of a list: lowercase, single spaces, no repeats. */
export function normalizeBlockedWords(words: string[]) {
  return [
    ...new Set(
      words.map(word =>
        word.trim().normalize('NFC').toLowerCase().replace(/\s+/g, ' '),
      ),
    ),
  ];
}

export const postingRulesSchema = z.object({
  slowModeSeconds: z.literal(SLOW_MODE_SECONDS),
  isModeratorsOnly: z.boolean(),
  blockedWords: z.array(z.string()),
});
export type TribePostingRules = z.infer<typeof postingRulesSchema>;

export const postingRulesInputSchema = postingRulesSchema
  .extend({
    blockedWords: z
      .array(
        createRequiredTextSchema(TRIBE_MODERATION_LIMITS.maxBlockedWordLength),
      )
      .max(TRIBE_MODERATION_LIMITS.maxBlockedWordCount),
  })
  .partial();
export type PostingRulesInput = z.infer<typeof postingRulesInputSchema>;

export const reviewKindSchema = z.enum(['reported', 'held']);
export type ReviewKind = z.infer<typeof reviewKindSchema>;

export const reviewDecisionSchema = z.enum(['keep', 'approve', 'remove']);
export type ReviewDecision = z.infer<typeof reviewDecisionSchema>;

/** Holds nothing that could identify a reporter: no id, description or time of a report. */
export const reviewItemSchema = z.object({
  messageId: idSchema,
  author: moderatedUserSchema,
  /** Null for a former or hidden member. */
  authorJoinedAt: instantSchema.nullable(),
  authorRestriction: tribeRestrictionSchema.shape.kind.nullable(),
  text: z.string(),
  pollOptions: z.array(z.string()),
  image: imageSchema.nullable(),
  createdAt: instantSchema,
  isAutoHidden: z.boolean(),
  holdReason: holdReasonSchema.nullable(),
  reportCount: countSchema,
  /** The most frequent reason. */
  reportReason: reportReasonSchema.nullable(),
});
export type ReviewItem = z.infer<typeof reviewItemSchema>;

export const tribeActionSchema = z.object({
  id: idSchema,
  action: moderationActionTypeSchema,
  actor: moderatedUserSchema,
  target: moderatedUserSchema,
  detail: z.string(),
  createdAt: instantSchema,
});
export type TribeAction = z.infer<typeof tribeActionSchema>;
