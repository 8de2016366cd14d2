import type {Session} from '@samewhere/contract';

/** One session's tokens, shared by the API client and the socket. */
export interface Credentials {
  getAccessToken(): string;
  /** Resolves to a token newer than `rejectedToken`. Concurrent callers share one refresh request. */
  renewAccessToken(rejectedToken: string): Promise<string>;
  /** Passes on any failure, so that a revoked or suspended session is noticed wherever it shows first. */
  reportRefusal(error: unknown): void;
}

interface CredentialDependencies {
  /** Rotates the refresh token and stores the result. */
  refreshSession(refreshToken: string): Promise<Session>;
  reportRefusal(error: unknown): void;
}

export function createCredentials(
  initialSession: Session,
  {refreshSession, reportRefusal}: CredentialDependencies,
) {
  let session = initialSession;
  let pendingRefresh: Promise<Session> | null = null;

  return {
    reportRefusal,
    getAccessToken: () => session.accessToken,
    getRefreshToken: () => session.refreshToken,
    async renewAccessToken(rejectedToken: string) {
      if (session.accessToken === rejectedToken) {
        pendingRefresh ??= refreshSession(session.refreshToken)
          .then(refreshedSession => (session = refreshedSession))
          .finally(() => (pendingRefresh = null));
        await pendingRefresh;
      }
      return session.accessToken;
    },
  };
}
