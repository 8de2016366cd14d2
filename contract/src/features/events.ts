import {z} from 'zod';
import {categoryIdSchema, intentSchema} from '../common/enums';
import {createPageSchema, pageQuerySchema} from '../common/pagination';
import {
  countSchema,
  createCommaListSchema,
  eventParamsSchema,
  idSchema,
  instantSchema,
  localDateTimeSchema,
} from '../common/primitives';
import type {RouteTable} from '../common/route';
import {eventSummarySchema, userSummarySchema} from '../common/summaries';
import {createRequiredTextSchema, createTextSchema} from '../common/text';
import {cityIdSchema} from './cities';

export const EVENT_LIMITS = {
  maxTitleLength: 80,
  maxVenueLength: 120,
  maxDescriptionLength: 2000,
  minCapacity: 2,
  maxCapacity: 5000,
  maxNoteLength: 140,
  maxRejectReasonLength: 500,
} as const;

export const eventInputSchema = z.object({
  title: createRequiredTextSchema(EVENT_LIMITS.maxTitleLength),
  categoryId: categoryIdSchema,
  cityId: cityIdSchema,
  startLocal: localDateTimeSchema,
  endLocal: localDateTimeSchema,
  venue: createRequiredTextSchema(EVENT_LIMITS.maxVenueLength),
  description: createTextSchema(EVENT_LIMITS.maxDescriptionLength),
  capacity: z
    .int()
    .min(EVENT_LIMITS.minCapacity)
    .max(EVENT_LIMITS.maxCapacity)
    .nullish(),
  coverId: idSchema.nullish(),
});
export type EventInput = z.infer<typeof eventInputSchema>;

export const attendanceInputSchema = z.object({
  intent: intentSchema,
  note: createTextSchema(EVENT_LIMITS.maxNoteLength).default(''),
});

export const eventSchema = eventSummarySchema.extend({
  hostId: idSchema.nullable(),
  cityId: cityIdSchema,
  startAt: instantSchema,
  endAt: instantSchema,
  venue: z.string(),
  description: z.string(),
  capacity: countSchema.nullable(),
  coverUrl: z.string().nullable(),
  status: z.enum(['pending', 'approved', 'rejected', 'cancelled']),
  rejectReason: z.string().nullable(),
  attendeeCount: countSchema,
  tribeId: idSchema.nullable(),
});
export type EventDetails = z.infer<typeof eventSchema>;

export const attendeeSchema = userSummarySchema.extend({
  age: countSchema,
  intent: intentSchema,
  note: z.string(),
});
export type Attendee = z.infer<typeof attendeeSchema>;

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
    query: pageQuerySchema.extend({
      categoryIds: createCommaListSchema(categoryIdSchema, 11).optional(),
      dateRange: z.enum(['today', 'week', 'any']).default('any'),
    }),
    response: createPageSchema(eventSchema),
  },
  createEvent: {
    method: 'POST',
    path: '/events',
    summary: 'Submit an event for review',
    access: 'onboarded',
    body: eventInputSchema,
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
  joinEvent: {
    method: 'PUT',
    path: '/events/:eventId/attendance',
    summary: 'Join an event, or change the intent and note',
    access: 'onboarded',
    params: eventParamsSchema,
    body: attendanceInputSchema,
    response: eventSchema,
  },
  leaveEvent: {
    method: 'DELETE',
    path: '/events/:eventId/attendance',
    summary: 'Leave an event',
    access: 'onboarded',
    params: eventParamsSchema,
    response: eventSchema,
  },
  listAttendees: {
    method: 'GET',
    path: '/events/:eventId/attendees',
    summary: "List attendees, the viewer's intent first",
    access: 'onboarded',
    params: eventParamsSchema,
    query: pageQuerySchema,
    response: createPageSchema(attendeeSchema),
  },
  listPendingEvents: {
    method: 'GET',
    path: '/admin/events',
    summary: 'List events waiting for review',
    access: 'admin',
    query: pageQuerySchema,
    response: createPageSchema(eventSchema),
  },
  approveEvent: {
    method: 'POST',
    path: '/admin/events/:eventId/approve',
    summary: 'Approve an event',
    access: 'admin',
    params: eventParamsSchema,
    response: eventSchema,
  },
  rejectEvent: {
    method: 'POST',
    path: '/admin/events/:eventId/reject',
    summary: 'Reject an event',
    access: 'admin',
    params: eventParamsSchema,
    body: z.object({
      reason: createRequiredTextSchema(EVENT_LIMITS.maxRejectReasonLength),
    }),
    response: eventSchema,
  },
} as const satisfies RouteTable;
