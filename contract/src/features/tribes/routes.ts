import {z} from 'zod';
import {createPageSchema, pageQuerySchema} from '../../common/pagination';
import {
  emptySchema,
  eventParamsSchema,
  idSchema,
  tribeParamsSchema,
} from '../../common/primitives';
import type {RouteTable} from '../../common/route';
import {
  inviteCodeSchema,
  newTribeInputSchema,
  searchQuerySchema,
  tribeInputSchema,
  tribeListItemSchema,
  tribeMemberSchema,
  tribePreviewSchema,
  tribeSchema,
} from './schemas';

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
