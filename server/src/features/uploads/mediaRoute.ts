import path from 'node:path';
import fastifyStatic from '@fastify/static';
import {ApiError, idSchema} from '@samewhere/contract';
import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';
import type {ZodTypeProvider} from 'fastify-type-provider-zod';
import {z} from 'zod';
import {getSecondsUntil} from '../../infrastructure/durations';
import type {FeatureHost} from '../../infrastructure/featureHost';
import {MEDIA_FILE_NAMES} from '../../infrastructure/mediaUrls';
import {findUploadRestriction} from './repository';
import {getUploadDirectory} from './storage';

const mediaRouteSchema = {
  summary: 'Download a photo or video through a signed URL',
  params: z.object({uploadId: idSchema, fileName: z.enum(MEDIA_FILE_NAMES)}),
  querystring: z.object({token: z.string().default('')}),
};

/** Players act on 412 and 416 and their headers, which the API's error format has no code for. */
function sendConditionalRequestError(
  error: FastifyError & {headers?: Record<string, string>},
  _request: FastifyRequest,
  reply: FastifyReply,
) {
  if (error.statusCode !== 412 && error.statusCode !== 416) {
    throw error;
  }
  reply
    .code(error.statusCode)
    .headers(error.headers ?? {})
    .send();
}

export async function registerMediaRoute({fastify, context}: FeatureHost) {
  const {config, database, mediaUrls, getCurrentTime} = context;
  await fastify.register(fastifyStatic, {
    root: path.resolve(config.mediaDirectory),
    serve: false,
    cacheControl: false,
  });

  fastify.withTypeProvider<ZodTypeProvider>().route({
    method: 'GET',
    url: '/media/:uploadId/:fileName',
    schema: mediaRouteSchema,
    // These requests carry no access token, so a venue's images would use up its address's allowance for signing in.
    config: {rateLimit: false},
    errorHandler: sendConditionalRequestError,
    async handler({params: {uploadId, fileName}, query}, reply) {
      const grant = mediaUrls.verifyToken(uploadId, query.token);
      if (!grant) {
        throw new ApiError(
          'forbidden',
          'token: is missing, invalid or expired',
        );
      }
      const upload = await findUploadRestriction(database, uploadId);
      if (!upload || (upload.isRestricted && grant.scope !== 'review')) {
        throw new ApiError('not_found', `no upload with id=${uploadId}`);
      }
      return reply
        .header(
          'Cache-Control',
          `private, max-age=${getSecondsUntil(grant.expiresAt, getCurrentTime())}, immutable`,
        )
        .header('Cross-Origin-Resource-Policy', 'cross-origin')
        .sendFile(`${getUploadDirectory(uploadId)}/${fileName}`);
    },
  });
}
