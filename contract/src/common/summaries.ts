import {z} from 'zod';
import {categoryIdSchema, intentSchema} from './enums';
import {countSchema, idSchema, localDateTimeSchema} from './primitives';

/** URLs are signed and expire, so clients cache images by `id`. */
export const imageSchema = z
  .object({id: idSchema, url: z.string(), thumbnailUrl: z.string()})
  .meta({id: 'Image'});
export type ImageAsset = z.infer<typeof imageSchema>;

export const videoSchema = z
  .object({
    id: idSchema,
    url: z.string(),
    width: countSchema,
    height: countSchema,
    durationSeconds: z.number(),
  })
  .meta({id: 'Video'});
export type VideoAsset = z.infer<typeof videoSchema>;

export const userSummarySchema = z
  .object({
    userId: idSchema,
    displayName: z.string(),
    avatar: imageSchema.nullable(),
  })
  .meta({id: 'UserSummary'});
export type UserSummary = z.infer<typeof userSummarySchema>;

export const eventSummarySchema = z
  .object({
    id: idSchema,
    title: z.string(),
    categoryId: categoryIdSchema,
    cover: imageSchema.nullable(),
    startLocal: localDateTimeSchema,
    endLocal: localDateTimeSchema,
    /** The city's current offset from UTC, from which the app derives the city's "today". */
    utcOffsetMinutes: z.int(),
  })
  .meta({id: 'EventSummary'});
export type EventSummary = z.infer<typeof eventSummarySchema>;

/** An event that the viewer and another person both attend. `intent` and `note` are the other person's. */
export const sharedEventSchema = eventSummarySchema
  .extend({viewerIntent: intentSchema, intent: intentSchema, note: z.string()})
  .meta({id: 'SharedEvent'});
export type SharedEvent = z.infer<typeof sharedEventSchema>;
