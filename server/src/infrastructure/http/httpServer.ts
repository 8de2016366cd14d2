import {randomUUID} from 'node:crypto';
import helmet from '@fastify/helmet';
import rateLimit, {normalizeIP} from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import {ApiError} from '@samewhere/contract';
import Fastify, {
  type FastifyBaseLogger,
  type FastifyReply,
  type FastifyRequest,
} from 'fastify';
import {
  jsonSchemaTransform,
  jsonSchemaTransformObject,
} from 'fastify-type-provider-zod';
import {z} from 'zod';
import type {Config} from '../config';
import {convertToApiError, convertZodError} from '../errors';

const MAX_JSON_BODY_BYTES = 64 * 1024;
const MAX_USER_REQUESTS_PER_MINUTE = 1200;
// A whole venue can share one address.
const MAX_ANONYMOUS_REQUESTS_PER_MINUTE = 30_000;

function sendError(
  error: unknown,
  request: FastifyRequest,
  reply: FastifyReply,
) {
  const apiError = convertToApiError(error, request.log);
  if (apiError.details.retryAfterSeconds) {
    reply.header('Retry-After', apiError.details.retryAfterSeconds);
  }
  reply
    .code(apiError.statusCode)
    .type('application/json')
    .send(apiError.toBody());
}

/** The serializer validates a response and drops the fields that `schema` does not name. */
function createSerializer(schema: z.ZodType) {
  let compiledSchema: z.ZodType | undefined;
  return function serializeResponse(response: unknown) {
    compiledSchema ??= z.compile(schema);
    return JSON.stringify(compiledSchema.parse(response));
  };
}

/** Creates the Fastify instance with everything that applies to all routes. */
export async function createHttpServer(
  config: Config,
  logger: FastifyBaseLogger,
) {
  const fastify = Fastify({
    loggerInstance: logger,
    genReqId: () => randomUUID(),
    trustProxy: config.trustedProxies,
    bodyLimit: MAX_JSON_BODY_BYTES,
    frameworkErrors: sendError,
  });

  fastify.setValidatorCompiler<z.ZodType>(
    ({schema, httpPart = 'request'}) =>
      input => {
        // An absent body is an empty object, so that a body of optional fields may be omitted.
        const result = schema.safeParse(input ?? {});
        return result.success
          ? {value: result.data}
          : {error: convertZodError(result.error, httpPart)};
      },
  );
  fastify.setSerializerCompiler<z.ZodType>(({schema}) =>
    createSerializer(schema),
  );
  fastify.setErrorHandler(sendError);
  fastify.setNotFoundHandler(request => {
    throw new ApiError('not_found', `no ${request.method} route at this path`);
  });

  // Many HTTP clients declare JSON on every request, with or without a body.
  const parseJson = fastify.getDefaultJsonParser('error', 'error');
  fastify.addContentTypeParser<string>(
    'application/json',
    {parseAs: 'string'},
    (request, body, done) => parseJson(request, body || '{}', done),
  );
  fastify.addHook('onRequest', async (request, reply) => {
    reply.header('X-Request-Id', request.id);
    // Otherwise a phone's HTTP cache may keep an account's responses on disk after sign-out. A route can override it.
    reply.header('Cache-Control', 'no-store');
  });

  await fastify.register(helmet);
  await fastify.register(rateLimit, {
    // Runs after authentication, so that signed-in users are counted one by one.
    hook: 'preParsing',
    keyGenerator: request => request.viewer?.userId ?? normalizeIP(request.ip),
    max: request =>
      request.viewer
        ? MAX_USER_REQUESTS_PER_MINUTE
        : MAX_ANONYMOUS_REQUESTS_PER_MINUTE,
    errorResponseBuilder: (_request, {max, ttl}) =>
      new ApiError('rate_limited', `more than ${max} requests in a minute`, {
        retryAfterSeconds: Math.ceil(ttl / 1000),
      }),
  });
  await fastify.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {title: 'Samewhere API', version: '1.0.0'},
      components: {
        securitySchemes: {accessToken: {type: 'http', scheme: 'bearer'}},
      },
    },
    transform: jsonSchemaTransform,
    transformObject: jsonSchemaTransformObject,
  });

  return fastify;
}
