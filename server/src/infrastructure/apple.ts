import {ApiError} from '@samewhere/contract';
import {
  createRemoteJWKSet,
  decodeJwt,
  errors,
  importPKCS8,
  jwtVerify,
  SignJWT,
  type JWTVerifyGetKey,
} from 'jose';
import {z} from 'zod';
import type {Config} from './config';

type AppleConfig = NonNullable<Config['apple']>;

interface AppleIdentity {
  subject: string;
  verifiedEmail: string | null;
  expiresAt: Date;
}

/** Rejects with `unauthenticated` for bad credentials and `service_unavailable` when Apple cannot be reached. */
export interface AppleClient {
  /** `nonce` must equal the token's claim: the app's library passes it to Apple unhashed. */
  verifyIdentityToken(
    identityToken: string,
    nonce: string,
  ): Promise<AppleIdentity>;
  /** Returns Apple's refresh token, provided that the code was issued to `subject`. */
  exchangeAuthorizationCode(
    authorizationCode: string,
    subject: string,
  ): Promise<string>;
  revokeRefreshToken(refreshToken: string): Promise<void>;
}

export const APPLE_ISSUER = 'https://appleid.apple.com';
const REQUEST_TIMEOUT_MS = 10_000;

const identityClaimsSchema = z.object({
  sub: z.string().min(1),
  exp: z.number(),
  nonce: z.string(),
  email: z.string().toLowerCase().optional(),
  email_verified: z.union([z.boolean(), z.string()]).optional(),
});
const tokenResponseSchema = z.object({
  refresh_token: z.string(),
  id_token: z.string(),
});

const createCredentialError = (field: string) =>
  new ApiError(
    'unauthenticated',
    `${field} was not issued by Apple for this sign-in`,
    {field},
  );

const createUnavailableError = () =>
  new ApiError('service_unavailable', 'Apple is unavailable');

/** `baseUrl` locates the key, token and revocation endpoints. */
export function createAppleClient(
  config: AppleConfig,
  baseUrl = APPLE_ISSUER,
): AppleClient {
  const getRemoteKey = createRemoteJWKSet(new URL(`${baseUrl}/auth/keys`), {
    timeoutDuration: REQUEST_TIMEOUT_MS,
  });
  const getSigningKey: JWTVerifyGetKey = (header, token) =>
    getRemoteKey(header, token).catch((error: unknown) => {
      throw error instanceof errors.JWKSNoMatchingKey ||
        error instanceof errors.JWKSMultipleMatchingKeys
        ? createCredentialError('identityToken')
        : createUnavailableError();
    });

  async function signClientSecret() {
    return new SignJWT()
      .setProtectedHeader({alg: 'ES256', kid: config.keyId})
      .setIssuer(config.teamId)
      .setSubject(config.clientId)
      .setAudience(APPLE_ISSUER)
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(await importPKCS8(config.privateKey, 'ES256'));
  }

  /** Returns the response body, or null when Apple answers `invalid_grant`. */
  async function postForm(path: string, fields: Record<string, string>) {
    const response = await fetch(baseUrl + path, {
      method: 'POST',
      body: new URLSearchParams({
        client_id: config.clientId,
        client_secret: await signClientSecret(),
        ...fields,
      }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    }).catch(() => null);
    if (!response || response.status >= 500) {
      throw createUnavailableError();
    }
    const body = await response.text();
    if (response.ok) {
      return body;
    }
    if (body.includes('invalid_grant')) {
      return null;
    }
    throw new Error(
      `Apple refused ${path} with status=${response.status} body=${body}; check the APPLE_* variables`,
    );
  }

  return {
    async verifyIdentityToken(identityToken, nonce) {
      const {payload} = await jwtVerify(identityToken, getSigningKey, {
        algorithms: ['RS256'],
        issuer: APPLE_ISSUER,
        audience: config.clientId,
      }).catch((error: unknown) => {
        throw error instanceof ApiError
          ? error
          : createCredentialError('identityToken');
      });
      const claims = identityClaimsSchema.safeParse(payload).data;
      if (claims?.nonce !== nonce) {
        throw createCredentialError('identityToken');
      }
      const isEmailVerified = String(claims.email_verified) === 'true';
      return {
        subject: claims.sub,
        verifiedEmail: (isEmailVerified && claims.email) || null,
        expiresAt: new Date(claims.exp * 1000),
      };
    },

    async exchangeAuthorizationCode(authorizationCode, subject) {
      const body = await postForm('/auth/token', {
        grant_type: 'authorization_code',
        code: authorizationCode,
      });
      const tokens =
        body === null ? null : tokenResponseSchema.parse(JSON.parse(body));
      // This token came directly from Apple over TLS, so its signature adds nothing.
      if (!tokens || decodeJwt(tokens.id_token).sub !== subject) {
        throw createCredentialError('authorizationCode');
      }
      return tokens.refresh_token;
    },

    async revokeRefreshToken(refreshToken) {
      await postForm('/auth/revoke', {
        token: refreshToken,
        token_type_hint: 'refresh_token',
      });
    },
  };
}
