import {randomUUID} from 'node:crypto';
import {
  APPLE_ISSUER,
  createAppleClient,
} from '@samewhere/server/infrastructure/apple';
import Fastify, {type FastifyReply, type FastifyRequest} from 'fastify';
import {
  exportJWK,
  exportPKCS8,
  generateKeyPair,
  jwtVerify,
  SignJWT,
  type JWTPayload,
} from 'jose';
import {AUTHORIZE_PATH} from './paths';

const CLIENT = {
  clientId: 'example.samewhere',
  teamId: 'LOCALTEAM1',
  keyId: 'LOCALKEY01',
};
const SIGNING_KEY_HEADER = {alg: 'RS256', kid: 'local'};
const TOKEN_LIFETIME_SECONDS = 600;

type FormRoute = {Body: string};

const readFormField = (request: FastifyRequest<FormRoute>, name: string) =>
  new URLSearchParams(request.body).get(name) ?? '';

/** Stands in for Apple's key, token and revocation endpoints on loopback. `client` is the production client, pointed at it. */
export async function startAppleIssuer() {
  const signingKeys = await generateKeyPair('RS256');
  const clientKeys = await generateKeyPair('ES256', {extractable: true});
  const identityTokenByCode = new Map<string, string>();
  const activeRefreshTokens = new Set<string>();

  /** `claims` override those of a valid token. */
  async function issueCredential(claims: JWTPayload) {
    const issuedAt = Math.floor(Date.now() / 1000);
    const identityToken = await new SignJWT({
      iss: APPLE_ISSUER,
      aud: CLIENT.clientId,
      iat: issuedAt,
      exp: issuedAt + TOKEN_LIFETIME_SECONDS,
      ...claims,
    })
      .setProtectedHeader(SIGNING_KEY_HEADER)
      .sign(signingKeys.privateKey);
    const authorizationCode = randomUUID();
    identityTokenByCode.set(authorizationCode, identityToken);
    return {identityToken, authorizationCode};
  }

  async function authenticateClient(
    request: FastifyRequest<FormRoute>,
    reply: FastifyReply,
  ) {
    await jwtVerify(
      readFormField(request, 'client_secret'),
      clientKeys.publicKey,
      {
        issuer: CLIENT.teamId,
        subject: readFormField(request, 'client_id'),
        audience: APPLE_ISSUER,
        requiredClaims: ['iat', 'exp'],
      },
    ).catch(() => reply.code(400).send({error: 'invalid_client'}));
  }

  const fastify = Fastify();
  fastify.addContentTypeParser(
    'application/x-www-form-urlencoded',
    {parseAs: 'string'},
    fastify.defaultTextParser,
  );
  fastify.post<{Body: JWTPayload}>(AUTHORIZE_PATH, request =>
    issueCredential(request.body),
  );
  fastify.get('/auth/keys', async () => ({
    keys: [
      {
        ...(await exportJWK(signingKeys.publicKey)),
        ...SIGNING_KEY_HEADER,
        use: 'sig',
      },
    ],
  }));
  fastify.post<FormRoute>(
    '/auth/token',
    {preHandler: authenticateClient},
    (request, reply) => {
      const code = readFormField(request, 'code');
      const identityToken = identityTokenByCode.get(code);
      if (!identityTokenByCode.delete(code)) {
        return reply.code(400).send({error: 'invalid_grant'});
      }
      const refreshToken = randomUUID();
      activeRefreshTokens.add(refreshToken);
      return {id_token: identityToken, refresh_token: refreshToken};
    },
  );
  fastify.post<FormRoute>(
    '/auth/revoke',
    {preHandler: authenticateClient},
    (request, reply) => {
      activeRefreshTokens.delete(readFormField(request, 'token'));
      return reply.send();
    },
  );
  const url = await fastify.listen({host: '127.0.0.1', port: 0});

  return {
    client: createAppleClient(
      {...CLIENT, privateKey: await exportPKCS8(clientKeys.privateKey)},
      url,
    ),
    proxies: {[AUTHORIZE_PATH]: url},
    activeRefreshTokens,
    issueCredential,
    stopIssuer: () => fastify.close(),
  };
}
