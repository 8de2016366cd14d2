import {subscribe, unsubscribe} from 'node:diagnostics_channel';
import {ApiError} from '@samewhere/contract';
import type {FastifyInstance} from 'fastify';
import {afterAll, vi} from 'vitest';
import type {AppleClient} from '../../src/infrastructure/apple';
import {MINUTE_MS} from '../../src/infrastructure/durations';
import {startTestServer} from '../testServer';

export type GuardServer = Awaited<ReturnType<typeof startGuardServer>>;

export const APPLE_CREDENTIAL = {
  identityToken: 'apple-identity-token',
  authorizationCode: 'apple-authorization-code',
  nonce: 'apple-nonce',
};

/** Accepts only `APPLE_CREDENTIAL`. The real verifier is tested against the local issuer in `dev/`. */
const appleClient: AppleClient = {
  async verifyIdentityToken(identityToken) {
    if (identityToken !== APPLE_CREDENTIAL.identityToken) {
      throw new ApiError('unauthenticated', 'identityToken is unknown');
    }
    return {subject: 'apple-user', verifiedEmail: null, expiresAt: new Date()};
  },
  exchangeAuthorizationCode: async () => 'apple-refresh-token',
  revokeRefreshToken: async () => {},
};

/** Starts one server for a test file, at the most verbose log level, and records everything that it registers. */
export async function startGuardServer() {
  const routeNames = new Set<string>();
  function recordRoutes(message: unknown) {
    const {fastify} = message as {fastify: FastifyInstance};
    fastify.addHook('onRoute', ({method: methods, url}) => {
      // Fastify derives a HEAD route, with the same hooks, from each GET route.
      for (const method of [methods].flat()) {
        routeNames.add(`${method === 'HEAD' ? 'GET' : method} ${url}`);
      }
    });
  }
  subscribe('fastify.initialization', recordRoutes);
  const server = await startTestServer({
    appleClient,
    environment: {LOG_LEVEL: 'trace'},
  });
  unsubscribe('fastify.initialization', recordRoutes);
  afterAll(server.stopServer);
  // A job could delete files that a restored database snapshot refers to.
  await server.app.jobRunner.stopPolling();

  return {
    ...server,
    /** Every route, as `METHOD /path`, and every socket event that has a handler. */
    operationNames: [
      ...routeNames,
      ...server.app.socketRouter.listEventNames(),
    ],
    /**
     * Starts a new window of the HTTP rate limit, which reads the system time, and freezes `server.clock`.
     * An open client socket treats the change as a ping timeout.
     */
    resetRequestLimit() {
      vi.setSystemTime(Date.now() + MINUTE_MS);
      server.clock.advanceTime(-MINUTE_MS);
    },
  };
}
