import {UPLOAD_LIMITS} from '@samewhere/contract';
import type {MediaSource, PickedFile, PickMediaResult} from '../../platform';
import {getErrorCodeMessage} from '../../services/api/errorMessages';

export interface PickProblem {
  message: string;
  isDenial?: boolean;
}

const DENIAL_MESSAGES: Record<MediaSource, string> = {
  camera: 'Allow camera access in Settings, then try again.',
  library: 'Allow photo access in Settings, then try again.',
};

function findLimitMessage({kind, sizeBytes, durationSeconds}: PickedFile) {
  // A recording that stops at the limit runs a few frames past it.
  if (Math.floor(durationSeconds ?? 0) > UPLOAD_LIMITS.maxVideoSeconds) {
    return getErrorCodeMessage('video_too_long');
  }
  const maxBytes =
    kind === 'video'
      ? UPLOAD_LIMITS.maxVideoBytes
      : UPLOAD_LIMITS.maxPhotoBytes;
  return (sizeBytes ?? 0) > maxBytes
    ? getErrorCodeMessage('payload_too_large')
    : null;
}

/** Separates the files that may be uploaded from what the user must be told. `result` is null when picking failed. */
export function checkPickResult(
  result: PickMediaResult | null,
  source: MediaSource,
): {files: PickedFile[]; problem: PickProblem | null} {
  switch (result?.status) {
    case 'picked': {
      const message = result.files.map(findLimitMessage).find(Boolean);
      return {
        files: result.files.filter(file => !findLimitMessage(file)),
        problem: message ? {message} : null,
      };
    }
    case 'cancelled':
      return {files: [], problem: null};
    case 'permission_denied':
      return {
        files: [],
        problem: {message: DENIAL_MESSAGES[source], isDenial: true},
      };
    case 'camera_unavailable':
      return {
        files: [],
        problem: {
          message:
            "The camera isn't available. Choose from your library instead.",
        },
      };
    case undefined:
      return {
        files: [],
        problem: {message: "We couldn't open that file. Try another one."},
      };
  }
}
