import {z} from 'zod';
import {emptySchema, idSchema} from '../common/primitives';
import type {RouteTable} from '../common/route';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;

/** The web pages that the app stores require, relative to the server's origin. */
export const PAGE_PATHS = {
  terms: '/terms',
  privacy: '/privacy',
  childSafety: '/child-safety',
  deleteAccount: '/delete-account',
} as const;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email());

export const signInCodeSchema = z
  .string()
  .max(64)
  .overwrite(code => code.replace(/\s/g, ''))
  .regex(/^\d*$/, 'must contain only digits')
  .length(SIGN_IN_CODE_LENGTH);

export const sessionSchema = z
  .object({accessToken: z.string(), refreshToken: z.string(), userId: idSchema})
  .meta({id: 'Session'});
export type Session = z.infer<typeof sessionSchema>;

const refreshTokenBodySchema = z.object({refreshToken: z.string().max(256)});

export const authRoutes = {
  requestEmailCode: {
    method: 'POST',
    path: '/auth/email/request',
    summary: 'Send a sign-in code',
    access: 'public',
    body: z.object({email: emailSchema}),
    response: z.object({resendAfterSeconds: z.int()}),
  },
  verifyEmailCode: {
    method: 'POST',
    path: '/auth/email/verify',
    summary: 'Exchange a sign-in code for a session',
    access: 'public',
    body: z.object({email: emailSchema, code: signInCodeSchema}),
    response: sessionSchema,
  },
  signInWithApple: {
    method: 'POST',
    path: '/auth/apple',
    summary: 'Exchange an Apple identity token for a session',
    access: 'public',
    body: z.object({
      identityToken: z.string().max(4096),
      authorizationCode: z.string().max(512),
      nonce: z.string().min(1).max(256),
    }),
    response: sessionSchema,
  },
  refreshSession: {
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Rotate the refresh token',
    access: 'public',
    body: refreshTokenBodySchema,
    response: sessionSchema,
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'Revoke the session',
    access: 'public',
    body: refreshTokenBodySchema,
    response: emptySchema,
  },
} as const satisfies RouteTable;
