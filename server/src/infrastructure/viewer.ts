/** The authenticated caller of a route or socket. */
export interface Viewer {
  userId: string;
  sessionId: string;
  isAdmin: boolean;
  /** Null until the user has a profile. */
  cityId: string | null;
  tokenExpiresAt: Date;
}

export interface OnboardedViewer extends Viewer {
  cityId: string;
}

/** Verifies `accessToken` against the database, or throws an `ApiError` with status 401 or 403. */
export type TokenAuthenticator = (
  accessToken: string,
  options?: {allowsSuspended?: boolean},
) => Promise<Viewer>;
