import {z} from 'zod';
import {categoryIdSchema, intentSchema} from '../../common/enums';
import {
  countSchema,
  idSchema,
  instantSchema,
  localDateTimeSchema,
} from '../../common/primitives';
import {
  eventSummarySchema,
  imageSchema,
  userSummarySchema,
} from '../../common/summaries';
import {
  collapseWhitespace,
  createLineSchema,
  createRequiredTextSchema,
  createTextSchema,
} from '../../common/text';
import {cityIdSchema, citySchema} from '../cities';

export const EVENT_LIMITS = {
  maxTitleLength: 80,
  maxVenueLength: 120,
  maxDescriptionLength: 2000,
  minCapacity: 2,
  maxCapacity: 5000,
  maxDurationDays: 366,
  maxNoteLength: 140,
  maxRejectReasonLength: 500,
  maxSearchLength: 100,
  maxPendingEventsPerHost: 50,
  /** Who's going and first messages stay open for this long after the end. */
  contactPeriodDays: 7,
} as const;

const MAX_DURATION_MS = EVENT_LIMITS.maxDurationDays * 24 * 60 * 60 * 1000;

function getWallClockDurationMs(times: {startLocal: string; endLocal: string}) {
  return Date.parse(`${times.endLocal}Z`) - Date.parse(`${times.startLocal}Z`);
}

const eventTimesSchema = z.object({
  startLocal: localDateTimeSchema,
  endLocal: localDateTimeSchema,
});

/** Checks the duration even while other fields are invalid, so that a form shows every error at once. */
function createDurationCheckOptions(message: string, userMessage: string) {
  return {
    path: ['endLocal'],
    message,
    params: {userMessage},
    when: ({value}: {value: unknown}) =>
      eventTimesSchema.safeParse(value).success,
  };
}

export const eventInputSchema = z
  .object({
    title: createLineSchema(EVENT_LIMITS.maxTitleLength),
    categoryId: categoryIdSchema,
    cityId: cityIdSchema,
    ...eventTimesSchema.shape,
    venue: createLineSchema(EVENT_LIMITS.maxVenueLength),
    description: createTextSchema(EVENT_LIMITS.maxDescriptionLength),
    capacity: z
      .int()
      .min(EVENT_LIMITS.minCapacity)
      .max(EVENT_LIMITS.maxCapacity)
      .nullish(),
    coverId: idSchema.nullish(),
  })
  .refine(
    times => getWallClockDurationMs(times) > 0,
    createDurationCheckOptions(
      'must be after startLocal',
      'The end must be after the start.',
    ),
  )
  .refine(
    times => getWallClockDurationMs(times) <= MAX_DURATION_MS,
    createDurationCheckOptions(
      `must be at most ${EVENT_LIMITS.maxDurationDays} days after startLocal`,
      'An event can last up to a year.',
    ),
  );
export type EventInput = z.infer<typeof eventInputSchema>;

export const newEventInputSchema = eventInputSchema.safeExtend({
  /** Idempotency key: a retry with the same value creates no second event. */
  clientEventId: idSchema.optional(),
});
export type NewEventInput = z.infer<typeof newEventInputSchema>;

export const attendanceInputSchema = z.object({
  intent: intentSchema,
  note: createTextSchema(EVENT_LIMITS.maxNoteLength)
    .overwrite(collapseWhitespace)
    .default(''),
});
export type AttendanceInput = z.infer<typeof attendanceInputSchema>;

export const eventApprovalSchema = z.object({
  /** The `revision` that the admin saw. Any other value is refused with `changed_since_viewed`. */
  revision: countSchema.optional(),
});

export const eventRejectionSchema = eventApprovalSchema.extend({
  reason: createRequiredTextSchema(EVENT_LIMITS.maxRejectReasonLength),
});

export const dateRangeSchema = z.enum(['today', 'week', 'any']);
export type DateRange = z.infer<typeof dateRangeSchema>;

export const ownEventsFilterSchema = z.enum(['going', 'hosting', 'past']);
export type OwnEventsFilter = z.infer<typeof ownEventsFilterSchema>;

/** A change to the reviewed fields of an approved event. */
const eventEditSchema = z.object({
  title: z.string(),
  categoryId: categoryIdSchema,
  description: z.string(),
  cover: imageSchema.nullable(),
  status: z.enum(['pending', 'rejected']),
  rejectReason: z.string().nullable(),
});
export type EventEdit = z.infer<typeof eventEditSchema>;

export const eventListItemSchema = eventSummarySchema
  .extend({
    /** Null, like `host`, when the host is deleted, suspended or hidden by a block. */
    hostId: idSchema.nullable(),
    host: userSummarySchema.nullable(),
    cityId: cityIdSchema,
    city: citySchema,
    startAt: instantSchema,
    endAt: instantSchema,
    venue: z.string(),
    description: z.string(),
    capacity: countSchema.nullable(),
    coverUrl: z.string().nullable(),
    status: z.enum(['pending', 'approved', 'rejected', 'cancelled']),
    rejectReason: z.string().nullable(),
    /** Only for the host and admins. */
    edit: eventEditSchema.nullable(),
    attendeeCount: countSchema,
    /** The first attendees, without ids or names, because they are shown before joining. */
    attendeePreviews: z.array(
      z.object({initial: z.string(), avatar: imageSchema.nullable()}),
    ),
    tribeId: idSchema.nullable(),
    viewerAttendance: z
      .object({intent: intentSchema, note: z.string()})
      .nullable(),
    viewerTribeStatus: z.enum(['member', 'not_member', 'banned', 'closed']),
    /** The public page; null while the event is not public. */
    shareUrl: z.string().nullable(),
    calendarUrl: z.string().nullable(),
  })
  .meta({id: 'Event'});
export type EventListItem = z.infer<typeof eventListItemSchema>;
export type EventStatus = EventListItem['status'];

const intentCountsSchema = z.record(intentSchema, countSchema);
export type IntentCounts = z.infer<typeof intentCountsSchema>;

export const eventSchema = eventListItemSchema
  .extend({
    /** Counts the attendees whom the viewer may see. Before joining, null while there are fewer than three. */
    intentCounts: intentCountsSchema.nullable(),
  })
  .meta({id: 'EventDetails'});
export type EventDetails = z.infer<typeof eventSchema>;

export const pendingEventSchema = eventListItemSchema.extend({
  revision: countSchema,
  reviewRequestedAt: instantSchema,
  hostApprovedEventCount: countSchema,
});
export type PendingEvent = z.infer<typeof pendingEventSchema>;

export const attendeeSchema = userSummarySchema.extend({
  age: countSchema,
  intent: intentSchema,
  note: z.string(),
});
export type Attendee = z.infer<typeof attendeeSchema>;
