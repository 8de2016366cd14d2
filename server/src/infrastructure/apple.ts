export interface AppleClient {
  verifyIdentityToken(
    identityToken: string,
    nonce: string,
  ): Promise<{subject: string; verifiedEmail: string | null}>;
}
