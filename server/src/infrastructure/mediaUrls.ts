import type {ImageAsset} from '@samewhere/contract';
import type {Config} from './config';
import {HOUR_MS} from './durations';
import {computeKeyedHash} from './keyedHash';

export type MediaUrls = ReturnType<typeof createMediaUrls>;

/** Signs media URLs from upload ids alone, so that lists need no join with `uploads`. */
export function createMediaUrls(config: Config, getCurrentTime: () => Date) {
  function signUrl(
    uploadId: string,
    fileName: string,
    scope: 'view' | 'review',
  ) {
    const expiresAt =
      (Math.round(getCurrentTime().getTime() / HOUR_MS) + 1) * HOUR_MS;
    const signature = computeKeyedHash(
      config.authSecret,
      'media',
      `${uploadId}:${scope}:${expiresAt}`,
    );
    return `${config.publicUrl}/media/${uploadId}/${fileName}?token=${scope}.${expiresAt}.${signature}`;
  }

  function signImage(
    uploadId: string,
    scope: 'view' | 'review' = 'view',
  ): ImageAsset {
    return {
      id: uploadId,
      url: signUrl(uploadId, 'full.jpg', scope),
      thumbnailUrl: signUrl(uploadId, 'thumbnail.jpg', scope),
    };
  }

  return {
    signImage,
    signOptionalImage: (uploadId: string | null) =>
      uploadId ? signImage(uploadId) : null,
  };
}
