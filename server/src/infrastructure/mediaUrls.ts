import type {ImageAsset} from '@samewhere/contract';
import type {Config} from './config';
import {HOUR_MS} from './durations';
import {areHashesEqual, computeKeyedHash} from './keyedHash';

export const MEDIA_FILE_NAMES = {
  full: 'full.jpg',
  thumbnail: 'thumbnail.jpg',
  video: 'video.mp4',
} as const;

/** `review` also opens restricted uploads. */
type MediaScope = 'view' | 'review';

export type MediaUrls = ReturnType<typeof createMediaUrls>;

/** Signs media URLs from upload ids alone, so that lists need no join with `uploads`. */
export function createMediaUrls(config: Config, getCurrentTime: () => Date) {
  function buildToken(uploadId: string, scope: MediaScope, expiryHour: number) {
    const claims = `${scope}.${expiryHour}`;
    return `${claims}.${computeKeyedHash(config.authSecret, 'media', `${uploadId}.${claims}`)}`;
  }

  /** A token stays the same for an hour, so that caches can reuse the URL, and is valid for 30 to 90 minutes. */
  function issueToken(uploadId: string, scope: MediaScope) {
    return buildToken(
      uploadId,
      scope,
      Math.round(getCurrentTime().getTime() / HOUR_MS) + 1,
    );
  }

  function verifyToken(uploadId: string, token: string) {
    const [scopeClaim, expiryClaim] = token.split('.');
    const scope: MediaScope = scopeClaim === 'review' ? 'review' : 'view';
    const expiryHour = Number(expiryClaim);
    const expiresAt = new Date(expiryHour * HOUR_MS);
    const isValid =
      areHashesEqual(token, buildToken(uploadId, scope, expiryHour)) &&
      expiresAt > getCurrentTime();
    return isValid ? {scope, expiresAt} : null;
  }

  function buildUrl(uploadId: string, fileName: string, token: string) {
    return `${config.publicUrl}/media/${uploadId}/${fileName}?token=${token}`;
  }

  function signImage(uploadId: string, scope: MediaScope = 'view'): ImageAsset {
    const token = issueToken(uploadId, scope);
    return {
      id: uploadId,
      url: buildUrl(uploadId, MEDIA_FILE_NAMES.full, token),
      thumbnailUrl: buildUrl(uploadId, MEDIA_FILE_NAMES.thumbnail, token),
    };
  }

  return {
    signImage,
    signOptionalImage: (uploadId: string | null, scope?: MediaScope) =>
      uploadId ? signImage(uploadId, scope) : null,
    signVideo: (uploadId: string, scope: MediaScope = 'view') => ({
      id: uploadId,
      url: buildUrl(
        uploadId,
        MEDIA_FILE_NAMES.video,
        issueToken(uploadId, scope),
      ),
    }),
    verifyToken,
  };
}
