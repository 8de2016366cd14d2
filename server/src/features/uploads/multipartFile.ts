import type {FastifyMultipartBaseOptions} from '@fastify/multipart';
import type {FastifyRequest} from 'fastify';
import {MINUTE_MS} from '../../infrastructure/durations';
import {createValidationError} from '../../infrastructure/errors';
import {createTooLargeError, MAX_BYTES_BY_KIND} from './errors';

const FIELD_NAME = 'file';
const MAX_ENVELOPE_BYTES = 64 * 1024;
const IDLE_TIMEOUT_MS = MINUTE_MS;

export const MULTIPART_OPTIONS: FastifyMultipartBaseOptions = {
  // The size limit depends on the content, so `receiveFile` enforces it.
  limits: {fileSize: Infinity, parts: 20, fieldSize: 1024},
  isPartAFile: fieldName => fieldName === FIELD_NAME,
};

/** Refuses a body that is too large for any kind of file before reading it. */
export function assertContentLength(request: FastifyRequest) {
  if (
    Number(request.headers['content-length']) >
    MAX_BYTES_BY_KIND.video + MAX_ENVELOPE_BYTES
  ) {
    throw createTooLargeError('video');
  }
}

/** Yields the content of the multipart field `file`. A malformed, aborted or stalled body is the client's fault. */
export async function* readMultipartFile(
  request: FastifyRequest,
): AsyncGenerator<Uint8Array> {
  const idleTimer = setTimeout(() => request.raw.destroy(), IDLE_TIMEOUT_MS);
  try {
    // The parser would wait for ever on a request that was aborted before it started listening.
    const part = request.raw.destroyed ? undefined : await request.file();
    if (!part) {
      throw new Error('field is missing');
    }
    for await (const chunk of part.file) {
      idleTimer.refresh();
      yield chunk;
    }
  } catch (error) {
    throw createValidationError(
      FIELD_NAME,
      `must be a complete multipart/form-data field (${String(error)})`,
    );
  } finally {
    clearTimeout(idleTimer);
    // Many clients read a refusal only after they have sent the whole body, so the rest is discarded.
    request.raw.unpipe().resume();
  }
}
