import multipart from '@fastify/multipart';
import {routes} from '@samewhere/contract';
import type {FeatureHost} from '../../infrastructure/featureHost';
import {assertNoWait} from '../../infrastructure/rateLimits';
import {createTokenBuckets} from '../../infrastructure/tokenBuckets';
import {createUpload} from './createUpload';
import {
  assertContentLength,
  MULTIPART_OPTIONS,
  readMultipartFile,
} from './multipartFile';

const MAX_BURST_UPLOAD_COUNT = 100;
const SUSTAINED_UPLOADS_PER_MINUTE = 6;

export async function registerUploadRoute({
  fastify,
  router,
  context,
}: FeatureHost) {
  const uploadBuckets = createTokenBuckets({
    capacity: MAX_BURST_UPLOAD_COUNT,
    refillPerSecond: SUSTAINED_UPLOADS_PER_MINUTE / 60,
  });
  await fastify.register(multipart, MULTIPART_OPTIONS);

  router.handleRoute(routes.createUpload, ({viewer, request}) => {
    assertNoWait(
      uploadBuckets.takeToken(viewer.userId, context.getCurrentTime()),
      `uploads are limited to ${MAX_BURST_UPLOAD_COUNT} at once, then ${SUSTAINED_UPLOADS_PER_MINUTE} a minute`,
    );
    assertContentLength(request);
    return createUpload(context, viewer.userId, readMultipartFile(request));
  });
}
