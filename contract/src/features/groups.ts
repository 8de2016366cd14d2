import {z} from 'zod';
import {countSchema, eventParamsSchema, idSchema} from '../common/primitives';
import type {RouteTable} from '../common/route';
import {eventSummarySchema, userSummarySchema} from '../common/summaries';

export const GROUP_LIMITS = {minSize: 3, maxSize: 6} as const;

const groupMemberSchema = userSummarySchema.extend({
  age: countSchema,
  note: z.string(),
});
const smallGroupSchema = z.discriminatedUnion('status', [
  z.object({
    /** `left`: the viewer has the `group` intent, left their group and may ask for another. */
    status: z.enum(['none', 'left']),
    event: eventSummarySchema,
  }),
  z.object({
    status: z.literal('waiting'),
    event: eventSummarySchema,
    /** How many more people must choose `group` before a group opens. */
    neededCount: countSchema,
  }),
  z.object({
    status: z.literal('placed'),
    event: eventSummarySchema,
    tribeId: idSchema,
    /** The members whom the viewer may see, without the viewer, earliest first. */
    otherMembers: z.array(groupMemberSchema),
    openSpotCount: countSchema,
  }),
]);
export type SmallGroup = z.infer<typeof smallGroupSchema>;

export const groupRoutes = {
  getSmallGroup: {
    method: 'GET',
    path: '/events/:eventId/group',
    summary: "Read the viewer's small group or waiting state at an event",
    access: 'onboarded',
    params: eventParamsSchema,
    response: smallGroupSchema,
  },
  requestSmallGroup: {
    method: 'PUT',
    path: '/events/:eventId/group',
    summary: 'Ask for another small group after leaving one',
    access: 'onboarded',
    params: eventParamsSchema,
    response: smallGroupSchema,
  },
  leaveSmallGroup: {
    method: 'DELETE',
    path: '/events/:eventId/group',
    summary: 'Leave the small group',
    access: 'onboarded',
    params: eventParamsSchema,
    response: smallGroupSchema,
  },
} as const satisfies RouteTable;
