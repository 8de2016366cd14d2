import {z} from 'zod';
import {tribeRoleSchema} from '../../common/enums';
import {pageQuerySchema} from '../../common/pagination';
import {countSchema, idSchema, instantSchema} from '../../common/primitives';
import {
  eventSummarySchema,
  imageSchema,
  userSummarySchema,
} from '../../common/summaries';
import {createLineSchema, createTextSchema} from '../../common/text';
import {lastMessageSchema} from '../chat';

export const TRIBE_LIMITS = {
  minNameLength: 3,
  maxNameLength: 60,
  maxDescriptionLength: 500,
  maxSearchLength: 100,
  maxOwnedTribeCount: 100,
} as const;

const tribeKindSchema = z.enum(['event', 'group', 'custom']);
export type TribeKind = z.infer<typeof tribeKindSchema>;

export const tribeVisibilitySchema = z.enum(['open', 'invite']);
export type TribeVisibility = z.infer<typeof tribeVisibilitySchema>;

export const inviteCodeSchema = z
  .string()
  .regex(/^[\w-]{1,64}$/, 'must be 1 to 64 URL-safe characters');

export const tribeInputSchema = z.object({
  name: createLineSchema(
    TRIBE_LIMITS.maxNameLength,
    TRIBE_LIMITS.minNameLength,
  ),
  description: createTextSchema(TRIBE_LIMITS.maxDescriptionLength),
  eventId: idSchema.nullish(),
  coverId: idSchema.nullish(),
  visibility: tribeVisibilitySchema,
});
export type TribeInput = z.infer<typeof tribeInputSchema>;

export const newTribeInputSchema = tribeInputSchema.extend({
  /** A repeated id updates the tribe that it created, so a retry creates no second one. */
  clientTribeId: idSchema.optional(),
});
export type NewTribeInput = z.infer<typeof newTribeInputSchema>;

/** What someone may see before joining. */
export const tribePreviewSchema = z.object({
  id: idSchema,
  kind: tribeKindSchema,
  name: z.string(),
  description: z.string(),
  /** The tribe's own cover; without one, the app shows the linked event's. */
  cover: imageSchema.nullable(),
  eventId: idSchema.nullable(),
  event: eventSummarySchema.nullable(),
  isEventCancelled: z.boolean(),
  visibility: tribeVisibilitySchema,
  memberCount: countSchema,
  isClosed: z.boolean(),
  /** The viewer's role; null for a non-member. */
  role: tribeRoleSchema.nullable(),
  /** Up to four members of a small group, for its picture. Empty for other kinds. */
  groupMembers: z.array(userSummarySchema),
});
export type TribePreview = z.infer<typeof tribePreviewSchema>;

const membershipFields = {
  muted: z.boolean(),
  lastReadSequence: z.int(),
  /** Reported and held messages that wait for the viewer; 0 unless they moderate. */
  reviewCount: countSchema,
};

export const tribeListItemSchema = tribePreviewSchema.extend({
  ...membershipFields,
  role: tribeRoleSchema,
  joinedAt: instantSchema,
  /** The tribe's revision when `unreadCount` and `lastMessage` were read. */
  revision: z.int(),
  unreadCount: countSchema,
  lastMessage: lastMessageSchema.nullable(),
});
export type TribeListItem = z.infer<typeof tribeListItemSchema>;

export const tribeSchema = tribePreviewSchema
  .extend({
    ...membershipFields,
    /** Null when the owner is hidden from the viewer, or the viewer is not a member. */
    ownerId: idSchema.nullable(),
    /** Given to every member of an open tribe, and to the moderators of an invite-only one. */
    inviteCode: z.string().nullable(),
    inviteUrl: z.string().nullable(),
    canModerate: z.boolean(),
    /** Moderators who are missing from the viewer's member list; 0 unless the viewer is the owner. */
    hiddenModeratorCount: countSchema,
    /** Whether a non-member can join without an invite code. */
    canJoin: z.boolean(),
    slowModeSeconds: countSchema,
    isModeratorsOnly: z.boolean(),
    pinnedMessageId: idSchema.nullable(),
    /** The viewer's running timeout. */
    timeout: z
      .object({expiresAt: instantSchema, reason: z.string()})
      .nullable(),
  })
  .meta({id: 'Tribe'});
export type Tribe = z.infer<typeof tribeSchema>;

export const tribeMemberSchema = userSummarySchema.extend({
  role: tribeRoleSchema,
  joinedAt: instantSchema,
  /** The running timeout, shown to moderators only. */
  timeout: z.object({id: idSchema, expiresAt: instantSchema}).nullable(),
});
export type TribeMember = z.infer<typeof tribeMemberSchema>;

export const searchQuerySchema = pageQuerySchema.extend({
  query: createTextSchema(TRIBE_LIMITS.maxSearchLength).default(''),
});
export type TribeSearchQuery = z.infer<typeof searchQuerySchema>;
