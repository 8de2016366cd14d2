import {z} from 'zod';
import {modeSchema, type Mode} from '../common/enums';
import {
  countSchema,
  emptySchema,
  idSchema,
  instantSchema,
  userParamsSchema,
} from '../common/primitives';
import type {RouteTable} from '../common/route';
import {
  imageSchema,
  sharedEventSchema,
  userSummarySchema,
  videoSchema,
} from '../common/summaries';
import {createLineSchema, createTextSchema} from '../common/text';
import {cityIdSchema, citySchema} from './cities';

export const PROFILE_LIMITS = {
  minAge: 18,
  maxDisplayNameLength: 40,
  maxBioLength: 500,
  maxPhotoCount: 6,
} as const;

/** 32 bytes in standard base64. */
export const publicKeySchema = z
  .string()
  .regex(
    /^[A-Za-z0-9+/]{42}[AEIMQUYcgkosw048]=$/,
    'must be 32 bytes in standard base64',
  );

const modesSchema = z.object({social: z.boolean(), romantic: z.boolean()});
export type Modes = z.infer<typeof modesSchema>;

export const MIN_BIRTH_DATE = '1900-01-01';

/** Whole years on the UTC calendar date of `now`. Someone born on 29 February turns a year older on 1 March. */
export function computeAge(birthDate: string, now: Date) {
  const hasHadBirthday = now.toISOString().slice(5, 10) >= birthDate.slice(5);
  const yearCount = now.getUTCFullYear() - Number(birthDate.slice(0, 4));
  return hasHadBirthday ? yearCount : yearCount - 1;
}

export function isAdult(birthDate: string, now: Date) {
  return computeAge(birthDate, now) >= PROFILE_LIMITS.minAge;
}

/** Returns `requestedMode` if it is enabled, else the enabled mode. With both off, returns `social`. */
export function resolveActiveMode(modes: Modes, requestedMode: Mode): Mode {
  if (modes[requestedMode]) {
    return requestedMode;
  }
  return modes.romantic ? 'romantic' : 'social';
}

export const profileInputSchema = z.object({
  displayName: createLineSchema(PROFILE_LIMITS.maxDisplayNameLength),
  birthDate: z.iso
    .date()
    .refine(
      date => date >= MIN_BIRTH_DATE,
      `must not be before ${MIN_BIRTH_DATE}`,
    ),
  cityId: cityIdSchema,
  bio: createTextSchema(PROFILE_LIMITS.maxBioLength).default(''),
  photoIds: z
    .array(idSchema)
    .max(PROFILE_LIMITS.maxPhotoCount)
    .overwrite(ids => [...new Set(ids)])
    .default([]),
  videoId: idSchema.nullish(),
  modes: modesSchema,
  activeMode: modeSchema,
});
export type ProfileInput = z.infer<typeof profileInputSchema>;

const profileSettingsSchema = z
  .object({
    cityId: cityIdSchema,
    modes: modesSchema.partial(),
    activeMode: modeSchema,
  })
  .partial();
export type ProfileSettings = z.infer<typeof profileSettingsSchema>;

const profileContentSchema = userSummarySchema.extend({
  age: countSchema,
  bio: z.string(),
  photos: z.array(imageSchema),
  video: videoSchema.nullable(),
});

const ownProfileSchema = profileContentSchema.extend({
  birthDate: z.iso.date(),
  cityId: cityIdSchema,
  city: citySchema,
  modes: modesSchema,
  activeMode: modeSchema,
  publicKey: publicKeySchema.nullable(),
  updatedAt: instantSchema,
});
export type OwnProfile = z.infer<typeof ownProfileSchema>;

const publicProfileSchema = profileContentSchema.extend({
  cityName: z.string(),
  sharedEvents: z.array(sharedEventSchema),
});
export type PublicProfile = z.infer<typeof publicProfileSchema>;

const accountSchema = z.object({
  id: idSchema,
  role: z.enum(['user', 'admin']),
  email: z.string().nullable(),
  profile: ownProfileSchema.nullable(),
});
export type Account = z.infer<typeof accountSchema>;

export const profileRoutes = {
  getAccount: {
    method: 'GET',
    path: '/me',
    summary: 'Read the signed-in account',
    access: 'signedIn',
    response: accountSchema,
  },
  deleteAccount: {
    method: 'DELETE',
    path: '/me',
    summary: 'Delete the account',
    access: 'signedIn',
    allowsSuspended: true,
    query: z.object({eraseMessages: z.stringbool().default(false)}),
    response: emptySchema,
  },
  saveProfile: {
    method: 'PUT',
    path: '/me/profile',
    summary: 'Create or replace the profile',
    access: 'signedIn',
    body: profileInputSchema,
    response: ownProfileSchema,
  },
  updateProfileSettings: {
    method: 'PATCH',
    path: '/me/profile',
    summary: 'Change the city or modes',
    access: 'onboarded',
    body: profileSettingsSchema,
    response: ownProfileSchema,
  },
  registerPublicKey: {
    method: 'PUT',
    path: '/me/public-key',
    summary: "Register this phone's public key",
    access: 'signedIn',
    body: z.object({publicKey: publicKeySchema}),
    response: emptySchema,
  },
  getProfile: {
    method: 'GET',
    path: '/profiles/:userId',
    summary: "Read a person's profile",
    access: 'signedIn',
    params: userParamsSchema,
    response: publicProfileSchema,
  },
} as const satisfies RouteTable;
