import {ApiError, UPLOAD_LIMITS, type UploadKind} from '@samewhere/contract';

export const MAX_BYTES_BY_KIND = {
  photo: UPLOAD_LIMITS.maxPhotoBytes,
  video: UPLOAD_LIMITS.maxVideoBytes,
};

const formatSizeLimit = (kind: UploadKind) =>
  `${MAX_BYTES_BY_KIND[kind] / 2 ** 20} MB`;

export function createTooLargeError(kind: UploadKind) {
  return new ApiError(
    'payload_too_large',
    `a ${kind} must be at most ${formatSizeLimit(kind)}`,
    {field: 'file', rule: `${kind}_size`},
  );
}

export function createUnsupportedMediaError(received: string) {
  return new ApiError(
    'unsupported_media_type',
    `file must be a JPEG or PNG photo of at most ${formatSizeLimit('photo')}, or an MP4, MOV or WebM video of at most ` +
      `${UPLOAD_LIMITS.maxVideoSeconds} s and ${formatSizeLimit('video')}, received ${received}`,
    {field: 'file'},
  );
}

/** Reports whether `error` comes from a parser rejecting its input, as opposed to a refusal or a failed system call. */
export function isParserError(error: unknown) {
  return (
    error instanceof Error &&
    !(error instanceof ApiError) &&
    !('syscall' in error)
  );
}
