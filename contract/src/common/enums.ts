import {z} from 'zod';

export const INTENTS = [
  'friends',
  'activity_partners',
  'group',
  'explore',
] as const;
export const intentSchema = z.enum(INTENTS);
export type Intent = z.infer<typeof intentSchema>;

export const MODES = ['social', 'romantic'] as const;
export const modeSchema = z.enum(MODES);
export type Mode = z.infer<typeof modeSchema>;

export const CATEGORY_IDS = [
  'music',
  'fitness',
  'food',
  'travel',
  'workshops',
  'networking',
  'outdoor',
  'art',
  'comedy',
  'nightlife',
  'other',
] as const;
export const categoryIdSchema = z.enum(CATEGORY_IDS);
export type CategoryId = z.infer<typeof categoryIdSchema>;

/** Why automatic moderation held a tribe message for review. */
export const holdReasonSchema = z.enum([
  'slur',
  'threat',
  'insult',
  'sexual',
  'blocked_word',
  'link',
  'phone',
  'payment',
]);
export type HoldReason = z.infer<typeof holdReasonSchema>;

export const reportReasonSchema = z.enum([
  'spam',
  'harassment',
  'inappropriate',
  'fake',
  'other',
]);
export type ReportReason = z.infer<typeof reportReasonSchema>;

export const tribeRoleSchema = z.enum(['owner', 'moderator', 'member']);
export type TribeRole = z.infer<typeof tribeRoleSchema>;
