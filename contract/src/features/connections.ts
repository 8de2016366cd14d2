import {z} from 'zod';
import {modeSchema} from '../common/enums';
import {createPageSchema, pageQuerySchema} from '../common/pagination';
import {
  countSchema,
  emptySchema,
  idSchema,
  instantSchema,
} from '../common/primitives';
import type {RouteTable} from '../common/route';
import {sharedEventSchema, userSummarySchema} from '../common/summaries';

export const MAX_DAILY_SOCIAL_REQUEST_COUNT = 50;

/** A connection as one of its two people sees it; the user fields describe the other person. */
const connectionSchema = userSummarySchema.extend({
  id: idSchema,
  age: countSchema,
  mode: modeSchema,
  status: z.enum(['requested', 'accepted', 'declined']),
  isIncomingRequest: z.boolean(),
  sharedEvent: sharedEventSchema.nullable(),
  createdAt: instantSchema,
});
export type Connection = z.infer<typeof connectionSchema>;

const connectionListQuerySchema = pageQuerySchema.extend({
  /** `unseen_matches`: Romantic matches whose notification is unread. */
  filter: z.enum(['all', 'incoming_requests', 'unseen_matches']).default('all'),
  /** Only connections with this person. */
  userId: idSchema.optional(),
});
export type ConnectionListQuery = z.infer<typeof connectionListQuerySchema>;

const connectionParamsSchema = z.object({connectionId: idSchema});

export const connectionRoutes = {
  createConnection: {
    method: 'POST',
    path: '/connections',
    summary: 'Send Connect to a person',
    access: 'onboarded',
    body: z.object({userId: idSchema, mode: modeSchema}),
    response: connectionSchema,
  },
  listConnections: {
    method: 'GET',
    path: '/connections',
    summary: 'List connections and requests',
    access: 'onboarded',
    query: connectionListQuerySchema,
    response: createPageSchema(connectionSchema).extend({
      totalCount: countSchema,
    }),
  },
  getConnection: {
    method: 'GET',
    path: '/connections/:connectionId',
    summary: 'Read a connection',
    access: 'onboarded',
    params: connectionParamsSchema,
    response: connectionSchema,
  },
  answerConnection: {
    method: 'PATCH',
    path: '/connections/:connectionId',
    summary: 'Accept or decline a request',
    access: 'onboarded',
    params: connectionParamsSchema,
    body: z.object({status: z.enum(['accepted', 'declined'])}),
    response: connectionSchema,
  },
  markConnectionSeen: {
    method: 'PUT',
    path: '/connections/:connectionId/seen',
    summary: "Mark a connection's notification as read",
    access: 'onboarded',
    params: connectionParamsSchema,
    response: emptySchema,
  },
  endConnection: {
    method: 'DELETE',
    path: '/connections/:connectionId',
    summary: 'Unmatch, or withdraw a request',
    access: 'onboarded',
    params: connectionParamsSchema,
    response: emptySchema,
  },
} as const satisfies RouteTable;
