import {z} from 'zod';
import {CATEGORY_IDS, categoryIdSchema, intentSchema} from '../../common/enums';
import {createPageSchema, pageQuerySchema} from '../../common/pagination';
import {
  countSchema,
  createCommaListSchema,
  emptySchema,
  eventParamsSchema,
} from '../../common/primitives';
import type {RouteTable} from '../../common/route';
import {createTextSchema} from '../../common/text';
import {cityIdSchema} from '../cities';
import {
  attendanceInputSchema,
  attendeeSchema,
  dateRangeSchema,
  EVENT_LIMITS,
  eventApprovalSchema,
  eventInputSchema,
  eventListItemSchema,
  eventRejectionSchema,
  eventSchema,
  newEventInputSchema,
  ownEventsFilterSchema,
  pendingEventSchema,
} from './schemas';

const eventListQuerySchema = pageQuerySchema.extend({
  /** Defaults to the profile's city. */
  cityId: cityIdSchema.optional(),
  categoryIds: createCommaListSchema(
    categoryIdSchema,
    CATEGORY_IDS.length,
  ).optional(),
  dateRange: dateRangeSchema.default('any'),
});
export type EventListQuery = z.infer<typeof eventListQuerySchema>;

const ownEventsQuerySchema = pageQuerySchema.extend({
  filter: ownEventsFilterSchema.default('going'),
});
export type OwnEventsQuery = z.infer<typeof ownEventsQuerySchema>;

const attendeeListQuerySchema = pageQuerySchema.extend({
  intent: intentSchema.optional(),
  search: createTextSchema(EVENT_LIMITS.maxSearchLength).default(''),
});
export type AttendeeListQuery = z.infer<typeof attendeeListQuerySchema>;

export const eventRoutes = {
  listCategories: {
    method: 'GET',
    path: '/categories',
    summary: 'List event categories',
    access: 'public',
    response: createPageSchema(
      z.object({id: categoryIdSchema, name: z.string(), order: z.int()}),
    ),
  },
  listEvents: {
    method: 'GET',
    path: '/events',
    summary: "List upcoming events in the profile's city",
    access: 'onboarded',
    query: eventListQuerySchema,
    response: createPageSchema(eventListItemSchema),
  },
  listOwnEvents: {
    method: 'GET',
    path: '/me/events',
    summary: 'List the events that the viewer attends or hosts',
    access: 'onboarded',
    query: ownEventsQuerySchema,
    response: createPageSchema(eventListItemSchema),
  },
  createEvent: {
    method: 'POST',
    path: '/events',
    summary: 'Submit an event for review',
    access: 'onboarded',
    body: newEventInputSchema,
    response: eventSchema,
  },
  getEvent: {
    method: 'GET',
    path: '/events/:eventId',
    summary: 'Read an event',
    access: 'signedIn',
    params: eventParamsSchema,
    response: eventSchema,
  },
  updateEvent: {
    method: 'PUT',
    path: '/events/:eventId',
    summary: 'Edit an event as its host, or resubmit a rejected one',
    access: 'onboarded',
    params: eventParamsSchema,
    body: eventInputSchema,
    response: eventSchema,
  },
  cancelEvent: {
    method: 'POST',
    path: '/events/:eventId/cancel',
    summary: 'Cancel an event as its host',
    access: 'onboarded',
    params: eventParamsSchema,
    response: eventSchema,
  },
  joinEvent: {
    method: 'PUT',
    path: '/events/:eventId/attendance',
    summary: 'Join an event and its tribe, or change the intent and note',
    access: 'onboarded',
    params: eventParamsSchema,
    body: attendanceInputSchema,
    response: eventSchema,
  },
  leaveEvent: {
    method: 'DELETE',
    path: '/events/:eventId/attendance',
    summary: 'Leave an event and stay in its tribe',
    access: 'onboarded',
    params: eventParamsSchema,
    response: emptySchema,
  },
  listAttendees: {
    method: 'GET',
    path: '/events/:eventId/attendees',
    summary: "List attendees, the viewer's intent first",
    access: 'onboarded',
    params: eventParamsSchema,
    query: attendeeListQuerySchema,
    response: createPageSchema(attendeeSchema),
  },
  listPendingEvents: {
    method: 'GET',
    path: '/admin/events',
    summary: 'List events and edits waiting for review, oldest first',
    access: 'admin',
    query: pageQuerySchema,
    response: createPageSchema(pendingEventSchema).extend({
      totalCount: countSchema,
    }),
  },
  approveEvent: {
    method: 'POST',
    path: '/admin/events/:eventId/approve',
    summary: 'Approve an event or its pending edit',
    access: 'admin',
    params: eventParamsSchema,
    body: eventApprovalSchema,
    response: eventSchema,
  },
  rejectEvent: {
    method: 'POST',
    path: '/admin/events/:eventId/reject',
    summary: 'Reject an event or its pending edit',
    access: 'admin',
    params: eventParamsSchema,
    body: eventRejectionSchema,
    response: eventSchema,
  },
} as const satisfies RouteTable;
