import {z} from 'zod';
import {errorBodySchema} from '../common/errors';
import type {RouteTable} from '../common/route';

/** Groups of cached data. The first segment of every query key in the app is one of these. */
export const resourceSchema = z.enum([
  'account',
  'admin',
  'badges',
  'blocks',
  'chat',
  'cities',
  'connections',
  'conversations',
  'events',
  'explore',
  'groups',
  'moderation',
  'notifications',
  'profiles',
  'system',
  'tribes',
]);
export type Resource = z.infer<typeof resourceSchema>;

export const systemRoutes = {
  checkHealth: {
    method: 'GET',
    path: '/health',
    summary: 'Report whether the server is ready',
    access: 'public',
    response: z.object({status: z.literal('ok')}),
  },
  getServerInfo: {
    method: 'GET',
    path: '/server-info',
    summary: 'Read the settings that the app shows',
    access: 'public',
    response: z.object({
      supportEmail: z.string(),
      supportsAppleSignIn: z.boolean(),
    }),
  },
} as const satisfies RouteTable;

export const systemServerEvents = {
  /** Cached data of these resources is out of date. */
  'cache:invalidate': z.object({
    resources: z.array(resourceSchema),
    /** About how many users receive this event, when they are enough that phones should spread their refetches. */
    audienceSize: z.int().optional(),
  }),
  /** Somebody became hidden or visible to this user, so cached content must be dropped. Never says who. */
  'visibility:change': z.object({}),
  /** Sent just before the server closes the socket of a revoked or suspended session. */
  'session:end': errorBodySchema,
};
