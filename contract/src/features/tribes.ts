import {z} from 'zod';
import {tribeRoleSchema} from '../common/enums';
import {createPageSchema, pageQuerySchema} from '../common/pagination';
import {
  countSchema,
  emptySchema,
  eventParamsSchema,
  idSchema,
  instantSchema,
  tribeParamsSchema,
} from '../common/primitives';
import type {RouteTable} from '../common/route';
import {
  eventSummarySchema,
  imageSchema,
  userSummarySchema,
} from '../common/summaries';
import {createLineSchema, createTextSchema} from '../common/text';
import {lastMessageSchema} from './chat';

export const TRIBE_LIMITS = {
  minNameLength: 3,
  maxNameLength: 60,
  maxDescriptionLength: 500,
  maxSearchLength: 100,
  maxOwnedTribeCount: 100,
} as const;

export const tribeKindSchema = z.enum(['event', 'group', 'custom']);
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

const newTribeInputSchema = tribeInputSchema.extend({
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

const searchQuerySchema = pageQuerySchema.extend({
  query: createTextSchema(TRIBE_LIMITS.maxSearchLength).default(''),
});
export type TribeSearchQuery = z.infer<typeof searchQuerySchema>;

export const tribeRoutes = {
  listTribes: {
    method: 'GET',
    path: '/tribes',
    summary: "List the viewer's tribes, most recently active first",
    access: 'signedIn',
    query: pageQuerySchema,
    response: createPageSchema(tribeListItemSchema),
  },
  createTribe: {
    method: 'POST',
    path: '/tribes',
    summary: 'Create a tribe',
    access: 'onboarded',
    body: newTribeInputSchema,
    response: tribeSchema,
  },
  discoverTribes: {
    method: 'GET',
    path: '/tribes/discover',
    summary: "List open tribes to join in the profile's city, largest first",
    access: 'onboarded',
    query: searchQuerySchema,
    response: createPageSchema(tribePreviewSchema),
  },
  listEventTribes: {
    method: 'GET',
    path: '/events/:eventId/tribes',
    summary: 'List open tribes linked to an event, largest first',
    access: 'onboarded',
    params: eventParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(tribePreviewSchema),
  },
  getTribe: {
    method: 'GET',
    path: '/tribes/:tribeId',
    summary: 'Read a tribe',
    access: 'signedIn',
    params: tribeParamsSchema,
    response: tribeSchema,
  },
  updateTribe: {
    method: 'PATCH',
    path: '/tribes/:tribeId',
    summary: 'Edit a custom tribe',
    access: 'onboarded',
    params: tribeParamsSchema,
    body: tribeInputSchema.partial(),
    response: tribeSchema,
  },
  closeTribe: {
    method: 'POST',
    path: '/tribes/:tribeId/close',
    summary:
      'Close a custom tribe: its history stays readable, and nobody can post or join',
    access: 'onboarded',
    params: tribeParamsSchema,
    response: emptySchema,
  },
  joinTribe: {
    method: 'PUT',
    path: '/tribes/:tribeId/membership',
    summary: 'Join a tribe',
    access: 'onboarded',
    params: tribeParamsSchema,
    body: z.object({inviteCode: inviteCodeSchema.nullish()}).nullish(),
    response: tribeSchema,
  },
  updateTribeMembership: {
    method: 'PATCH',
    path: '/tribes/:tribeId/membership',
    summary: 'Mute or unmute a tribe',
    access: 'onboarded',
    params: tribeParamsSchema,
    body: z.object({muted: z.boolean()}),
    response: emptySchema,
  },
  leaveTribe: {
    method: 'DELETE',
    path: '/tribes/:tribeId/membership',
    summary: 'Leave a tribe',
    access: 'onboarded',
    params: tribeParamsSchema,
    response: emptySchema,
  },
  listTribeMembers: {
    method: 'GET',
    path: '/tribes/:tribeId/members',
    summary: 'List or search members, by role and then by time of joining',
    access: 'signedIn',
    params: tribeParamsSchema,
    query: searchQuerySchema,
    response: createPageSchema(tribeMemberSchema),
  },
  getTribeInvite: {
    method: 'GET',
    path: '/invites/:inviteCode',
    summary: 'Preview the tribe behind an invite code',
    access: 'signedIn',
    params: z.object({inviteCode: inviteCodeSchema}),
    response: tribePreviewSchema,
  },
  resetTribeInvite: {
    method: 'POST',
    path: '/tribes/:tribeId/invite/reset',
    summary: 'Replace the invite code, which ends every earlier link',
    access: 'onboarded',
    params: tribeParamsSchema,
    response: tribeSchema,
  },
} as const satisfies RouteTable;

export const tribeServerEvents = {
  /** Carries the new values, so that thousands of members need not refetch at once. */
  'tribe:update': z.object({
    tribeId: idSchema,
    changes: tribeSchema
      .pick({
        name: true,
        description: true,
        cover: true,
        eventId: true,
        event: true,
        isEventCancelled: true,
        visibility: true,
        isClosed: true,
        slowModeSeconds: true,
        isModeratorsOnly: true,
      })
      .partial(),
  }),
};
