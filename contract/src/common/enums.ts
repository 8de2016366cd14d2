import {z} from 'zod';

export const INTENTS = [
  'friends',
  'activity_partners',
  'group',
  'explore',
] as const;
export const intentSchema = z.enum(INTENTS);
export type Intent = z.infer<typeof intentSchema>;

export const MODES = ['social', 'romantic'] as const;
export const modeSchema = z.enum(MODES);
export type Mode = z.infer<typeof modeSchema>;

export const CATEGORY_IDS = [
  'music',
  'fitness',
  'food',
  'travel',
  'workshops',
  'networking',
  'outdoor',
  'art',
  'comedy',
  'nightlife',
  'other',
] as const;
export const categoryIdSchema = z.enum(CATEGORY_IDS);
export type CategoryId = z.infer<typeof categoryIdSchema>;
