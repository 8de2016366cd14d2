import {z} from 'zod';
import {intentSchema, modeSchema, type Intent} from '../common/enums';
import {createPageSchema, pageQuerySchema} from '../common/pagination';
import {
  countSchema,
  emptySchema,
  idSchema,
  instantSchema,
  userParamsSchema,
} from '../common/primitives';
import type {RouteTable} from '../common/route';
import {
  eventSummarySchema,
  imageSchema,
  sharedEventSchema,
  userSummarySchema,
} from '../common/summaries';
import {PROFILE_LIMITS} from './profiles';

export const DISCOVERY_LIMITS = {
  /** Counts of people stop one above this value. */
  maxExactPeopleCount: 99,
  maxPreferredAge: 120,
  genderChangeIntervalDays: 30,
} as const;

/** Intents that differ but go well together. The relation is symmetric. */
export const RELATED_INTENTS = {
  friends: 'group',
  group: 'friends',
  activity_partners: 'explore',
  explore: 'activity_partners',
} as const satisfies Record<Intent, Intent>;

const modeQuerySchema = z.object({mode: modeSchema});

const exploreFilterSchema = z.object({
  /** Only people who attend this event. */
  eventId: idSchema.optional(),
  /** Only people with this intent at a shared event, or at `eventId`. */
  intent: intentSchema.optional(),
});
export type ExploreFilter = z.infer<typeof exploreFilterSchema>;

/** The values that ranked a card. Activity also ranks, but is never disclosed. */
const rankingReasonSchema = z.object({
  hasSharedIntent: z.boolean(),
  sharedEventCount: countSchema,
  hasRelatedIntent: z.boolean(),
});
export type RankingReason = z.infer<typeof rankingReasonSchema>;

const exploreCardSchema = userSummarySchema.extend({
  age: countSchema,
  bio: z.string(),
  photos: z.array(imageSchema),
  /** The first one is the event to show: it matches the filter, then the viewer's intent. */
  sharedEvents: z.array(sharedEventSchema),
  reason: rankingReasonSchema,
});
export type ExploreCard = z.infer<typeof exploreCardSchema>;

const exploreSummarySchema = z.object({
  /** The viewer's upcoming events in their city, earliest first. */
  events: z.array(eventSummarySchema),
  /** Eligible people at those events, including those already skipped or sent Connect. */
  peopleCount: countSchema,
  /** Whether clearing the skips would show anyone who matches the filter. */
  hasSkippedPeople: z.boolean(),
});
export type ExploreSummary = z.infer<typeof exploreSummarySchema>;

export const GENDERS = ['woman', 'man', 'nonbinary'] as const;
const genderSchema = z.enum(GENDERS);
export type Gender = z.infer<typeof genderSchema>;

const ageBoundSchema = z
  .int()
  .min(PROFILE_LIMITS.minAge)
  .max(DISCOVERY_LIMITS.maxPreferredAge)
  .nullable();

export const romanticPreferencesInputSchema = z
  .object({
    gender: genderSchema.nullable().default(null),
    /** Empty means everyone. */
    shownGenders: z.array(genderSchema).max(GENDERS.length).default([]),
    minAge: ageBoundSchema.default(null),
    maxAge: ageBoundSchema.default(null),
  })
  .refine(({minAge, maxAge}) => !minAge || !maxAge || minAge <= maxAge, {
    path: ['maxAge'],
    message: 'must not be less than minAge',
    params: {userMessage: "This can't be below the youngest age."},
  });
export type RomanticPreferencesInput = z.infer<
  typeof romanticPreferencesInputSchema
>;

const romanticPreferencesSchema = z.object({
  gender: genderSchema.nullable(),
  shownGenders: z.array(genderSchema),
  minAge: ageBoundSchema,
  maxAge: ageBoundSchema,
  /** Null when `gender` can be changed now. */
  genderLockedUntil: instantSchema.nullable(),
});
export type RomanticPreferences = z.infer<typeof romanticPreferencesSchema>;

export const discoveryRoutes = {
  listExploreCards: {
    method: 'GET',
    path: '/explore',
    summary: "List people at the viewer's events, in ranking order",
    access: 'onboarded',
    query: pageQuerySchema.extend({
      ...modeQuerySchema.shape,
      ...exploreFilterSchema.shape,
    }),
    response: createPageSchema(exploreCardSchema),
  },
  getExploreSummary: {
    method: 'GET',
    path: '/explore/summary',
    summary: "Read the viewer's events and the counts of people at them",
    access: 'onboarded',
    query: modeQuerySchema.extend(exploreFilterSchema.shape),
    response: exploreSummarySchema,
  },
  createSkip: {
    method: 'PUT',
    path: '/explore/skips/:userId',
    summary: 'Skip a person in one mode',
    access: 'onboarded',
    params: userParamsSchema,
    query: modeQuerySchema,
    response: emptySchema,
  },
  deleteSkip: {
    method: 'DELETE',
    path: '/explore/skips/:userId',
    summary: 'Undo a skip',
    access: 'onboarded',
    params: userParamsSchema,
    query: modeQuerySchema,
    response: emptySchema,
  },
  deleteAllSkips: {
    method: 'DELETE',
    path: '/explore/skips',
    summary: 'Show all people skipped in one mode again',
    access: 'onboarded',
    query: modeQuerySchema,
    response: emptySchema,
  },
  getRomanticPreferences: {
    method: 'GET',
    path: '/me/romantic-preferences',
    summary: 'Read the Romantic preferences',
    access: 'onboarded',
    response: romanticPreferencesSchema,
  },
  saveRomanticPreferences: {
    method: 'PUT',
    path: '/me/romantic-preferences',
    summary: 'Replace the Romantic preferences',
    access: 'onboarded',
    body: romanticPreferencesInputSchema,
    response: romanticPreferencesSchema,
  },
} as const satisfies RouteTable;
